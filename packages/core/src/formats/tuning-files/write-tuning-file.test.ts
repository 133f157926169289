import fc from 'fast-check';

import { pitchContextArbitrary } from '../../../test-support/arbitraries';
import { buildScale } from '../../../test-support/builders';
import { TRIAD_SCALE } from '../../../test-support/example-scales';
import { buildPatternSequence } from '../../../test-support/pattern-sequence';
import { readMidiNotes } from '../../../test-support/read-midi';
import { getBuiltInScale } from '../../scales';
import { getFrequencyHz, getSoundingCents } from '../../tuning';
import { writeMidiFile } from '../midi';
import { parseScalaScale } from './parse-scala-scale';
import { writeTuningFile } from './write-tuning-file';

const TRIAD_CONTEXT = { scale: TRIAD_SCALE, tuningId: 'ji', rootHz: 261.63 };

function writeText(format, contextFields = {}) {
  const { bytes } = writeTuningFile({ ...TRIAD_CONTEXT, ...contextFields }, format, 'Fallback');
  return new TextDecoder().decode(bytes);
}

/** Returns the lines that are neither blank nor comments. */
function listValueLines(text) {
  return text.match(/^[^!;\n].*/gm).map((line) => line.trim());
}

function listExactTuningLines(text) {
  return listValueLines(text.split('[Exact Tuning]')[1]);
}

test('the file is named after the scale', () => {
  const context = { ...TRIAD_CONTEXT, scale: { ...TRIAD_SCALE, name: '1/4-comma' } };

  expect(writeTuningFile(context, 'ascl', 'Fallback').fileName).toBe('1 4-comma.ascl');
});

describe('.scl', () => {
  test('ratios are kept where they sound', () => {
    expect(writeText('scl')).toBe('! Triad.scl\n!\nTriad\n 3\n!\n 5/4\n 3/2\n 2/1\n');
  });

  test('snapped degrees are written as the cents that sound', () => {
    const lines = listValueLines(writeText('scl', { tuningId: '12tet' }));

    expect(lines.slice(2)).toEqual(['400.000000', '700.000000', '2/1']);
  });

  test('degrees that snap to one pitch keep a line each', () => {
    const scale = buildScale({ pitches: [10, 390, 410] });

    const lines = listValueLines(writeText('scl', { scale, tuningId: '12tet' }));

    expect(lines.slice(1)).toEqual(['4', '0.000000', '400.000000', '400.000000', '2/1']);
  });

  test('a ratio with a term above 2^31-1 is written as cents', () => {
    const scale = buildScale({ pitches: [[10_460_353_203, 8_589_934_592]] });

    expect(listValueLines(writeText('scl', { scale }))[2]).toBe('341.055018');
  });

  test.each(['!Triad', ' ! ! ', 'a\n7\r\nb', 'a\u2028b', '@ABL REFERENCE_PITCH 3 0 99', '12'])(
    'the name %j does not corrupt the file',
    (name) => {
      const imported = parseScalaScale(writeText('scl', { scale: { ...TRIAD_SCALE, name } }));

      expect(imported).toMatchObject({
        degrees: TRIAD_SCALE.degrees,
        referenceRootHz: null,
        adjustments: [],
      });
    },
  );
});

test('a .kbm file maps the root frequency to note 60 and one degree to each key', () => {
  expect(listValueLines(writeText('kbm')).join(' ')).toBe('3 0 127 60 60 261.630000 3 0 1 2');
});

describe('.ascl', () => {
  test('middle C is the reference pitch in octave 3', () => {
    expect(writeText('ascl')).toContain('\n! @ABL REFERENCE_PITCH 3 0 261.630000\n');
  });

  test('an unlabelled degree is named after its nearest note', () => {
    expect(writeText('ascl')).toContain('\n! @ABL NOTE_NAMES "C" "E-14¢" "G+2¢"\n');
  });

  test('labels with quotes and line breaks stay one name each', () => {
    const labels = ['Sa', 'low "Ga"', '!Pa\nPa'];
    const degrees = TRIAD_SCALE.degrees.map((degree, index) => ({
      ...degree,
      label: labels[index],
    }));

    const imported = parseScalaScale(writeText('ascl', { scale: { ...TRIAD_SCALE, degrees } }));

    expect(imported.degrees.map((degree) => degree.label)).toEqual(['Sa', "low 'Ga'", '!Pa Pa']);
  });
});

describe('.tun', () => {
  test('note 69 at 432 Hz is 6868.233346 cents', () => {
    const scale = getBuiltInScale('12-tet-chromatic');

    const text = writeText('tun', { scale, rootHz: 432 * 2 ** (-9 / 12) });

    expect(listExactTuningLines(text)).toContain('note 69=6868.233346');
  });

  test('both tables list all 128 keys', () => {
    expect(writeText('tun')).toMatch(
      /\n\[Tuning]\n(note \d+=-?\d+\n){128}\n\[Exact Tuning]\nBaseFreq=8\.1757989156\n(note \d+=-?\d+\.\d{6}\n){128}$/,
    );
  });

  test.each(['word ', 'x', '𝄞'])('600 repeats of %j give no line over 255 bytes', (unit) => {
    const scale = { ...TRIAD_SCALE, name: unit.repeat(600), reference: unit.repeat(600) };

    const lines = writeText('tun', { scale }).split('\n');

    expect(Math.max(...lines.map((line) => Buffer.byteLength(line)))).toBeLessThanOrEqual(255);
  });

  test('a name with line breaks stays a comment', () => {
    const scale = { ...TRIAD_SCALE, name: 'a\n[Tuning]\rnote 0=1' };

    expect(listValueLines(writeText('tun', { scale }))).toEqual(listValueLines(writeText('tun')));
  });

  test('a key of the scale steps MIDI layout has the frequency of playback', () => {
    const context = { ...TRIAD_CONTEXT, tuningId: '19tet', rootHz: 300 };
    const sequence = buildPatternSequence({ notes: [{ degree: 1, octave: -2 }] }, context);
    const [note] = readMidiNotes(
      writeMidiFile(sequence, { repeatCount: 1, midiLayout: 'scaleSteps' }),
    );

    const [baseHz, ...keyCents] = listExactTuningLines(writeText('tun', context)).map((line) =>
      Number(line.split('=')[1]),
    );

    expect(baseHz * 2 ** (keyCents[note.noteNumber] / 1200)).toBeCloseTo(
      getFrequencyHz(context, 1, -2),
      5,
    );
  });
});

test.each(['scl', 'ascl'])('export as .%s then import keeps the distinct pitches', (format) => {
  /** Returns the members of `centsList` that are not within 0.001 cent of one of `otherList`. */
  function listUnmatchedCents(centsList, otherList, periodCents) {
    const isMatch = (distanceCents) =>
      Math.abs(distanceCents - Math.round(distanceCents / periodCents) * periodCents) < 0.001;
    return centsList.filter((cents) => !otherList.some((other) => isMatch(cents - other)));
  }

  fc.assert(
    fc.property(pitchContextArbitrary, (context) => {
      const { degrees, periodCents } = parseScalaScale(writeText(format, context));

      const importedCents = degrees.map((degree) => degree.cents);
      const soundingCents = context.scale.degrees.map((_, index) =>
        getSoundingCents(context, index),
      );
      expect(periodCents).toBeCloseTo(context.scale.periodCents, 3);
      expect(listUnmatchedCents(soundingCents, importedCents, periodCents)).toEqual([]);
      expect(listUnmatchedCents(importedCents, soundingCents, periodCents)).toEqual([]);
    }),
    { numRuns: 300 },
  );
});
