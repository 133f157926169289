import fc from 'fast-check';

import { patternArbitrary, pitchContextArbitrary } from '../../../test-support/arbitraries';
import { readMidiEvents, readMidiNotes } from '../../../test-support/read-midi';
import { listIndices } from '../../common/numbers';
import { compileSequence, getStepDurationSeconds, getStepNotes } from '../../patterns';
import { TEMPO_BPM_RANGE } from '../../settings';
import { getExportLength } from '../sequence-export';
import { findMidiExportError } from './midi-export-error';
import { writeMidiFile } from './write-midi-file';

function createExportArbitrary(midiLayout) {
  return fc
    .record({
      sequence: fc
        .tuple(patternArbitrary, pitchContextArbitrary, fc.integer(TEMPO_BPM_RANGE))
        .map((args) => compileSequence(...args)),
      options: fc.integer({ min: 1, max: 3 }).map((repeatCount) => ({ repeatCount, midiLayout })),
    })
    .filter(({ sequence, options }) => findMidiExportError(sequence, options) === null);
}

/** Lists the notes that the transport plays, with their times converted to ticks. */
function listPlayedNotes(sequence, repeatCount) {
  const stepTicks = (getStepDurationSeconds(sequence) * sequence.tempoBpm * 480) / 60;
  return listIndices(getExportLength(sequence, repeatCount).stepCount).flatMap((stepIndex) =>
    getStepNotes(sequence, stepIndex).map((note) => ({
      ...note,
      frequencyHz: sequence.rootHz * 2 ** (note.centsAboveRoot / 1200),
      startTick: Math.round(stepIndex * stepTicks),
      endTick: Math.round((stepIndex + 0.9) * stepTicks),
    })),
  );
}

function assertForRandomExports(midiLayout, assertExport) {
  fc.assert(
    fc.property(createExportArbitrary(midiLayout), ({ sequence, options }) => {
      assertExport(
        writeMidiFile(sequence, options),
        listPlayedNotes(sequence, options.repeatCount),
      );
    }),
  );
}

test.each(['standard', 'mpe', 'scaleSteps'])(
  'every %s note starts and is released at the ticks of playback, with its velocity',
  (midiLayout) => {
    const pickTiming = ({ startTick, endTick, velocity }) => [startTick, endTick, velocity];

    assertForRandomExports(midiLayout, (bytes, playedNotes) => {
      expect(readMidiNotes(bytes).map(pickTiming)).toEqual(playedNotes.map(pickTiming));
    });
  },
);

test.each([
  ['standard', 0.1],
  ['mpe', 0.4],
])('every %s note is within %d cent of playback', (midiLayout, toleranceCents) => {
  assertForRandomExports(midiLayout, (bytes, playedNotes) => {
    const errorsCents = readMidiNotes(bytes).map((note, noteIndex) => {
      const frequencyHz = 440 * 2 ** ((note.midiPitch - 69) / 12);
      return Math.abs(1200 * Math.log2(frequencyHz / playedNotes[noteIndex].frequencyHz));
    });

    expect(errorsCents).toHaveLength(playedNotes.length);
    expect(Math.max(...errorsCents)).toBeLessThanOrEqual(toleranceCents);
  });
});

test('every scale steps note is on the key of its scale step', () => {
  assertForRandomExports('scaleSteps', (bytes, playedNotes) => {
    expect(readMidiNotes(bytes).map((note) => note.noteNumber - 60)).toEqual(
      playedNotes.map((note) => note.scaleStepIndex),
    );
  });
});

test.each(['standard', 'mpe'])('no two simultaneous %s notes share a channel', (midiLayout) => {
  assertForRandomExports(midiLayout, (bytes, playedNotes) => {
    const slots = readMidiNotes(bytes).map((note) => `${note.startTick}:${note.channelNumber}`);

    expect(new Set(slots).size).toBe(playedNotes.length);
  });
});

test('the standard layout sends nothing on channel 10', () => {
  assertForRandomExports('standard', (bytes) => {
    expect(readMidiEvents(bytes).filter((event) => event.channel === 9)).toEqual([]);
  });
});
