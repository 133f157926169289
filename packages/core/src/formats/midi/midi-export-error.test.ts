import { buildPatternSequence } from '../../../test-support/pattern-sequence';
import { listIndices } from '../../common/numbers';
import { getBuiltInScale } from '../../scales/built-in-scales';
import { ExportError } from '../sequence-export';
import { findMidiExportError } from './midi-export-error';
import { writeMidiFile } from './write-midi-file';

const scale = getBuiltInScale('72-tet-chromatic');

const SIXTEEN_NOTE_CHORD = buildPatternSequence(
  { notes: [null, null, 0], cells: listIndices(15).map((degreeIndex) => [degreeIndex, 2]) },
  { scale },
);

function findError(sequence, midiLayout = 'standard') {
  return findMidiExportError(sequence, { repeatCount: 1, midiLayout });
}

test('a pattern with all steps off has nothing to export', () => {
  expect(findError(buildPatternSequence({}))?.code).toBe('nothingToExport');
});

test('a random order that picks only rests has nothing to export', () => {
  // This seed picks the second step twice.
  const sequence = buildPatternSequence({
    notes: [0],
    stepCount: 2,
    mode: 'random',
    randomSeed: 3,
  });

  expect(findError(sequence)?.code).toBe('nothingToExport');
});

test.each(['standard', 'mpe'])('16 simultaneous notes name their column in %s', (midiLayout) => {
  expect(findError(SIXTEEN_NOTE_CHORD, midiLayout)).toMatchObject({
    code: 'tooManyNotes',
    values: { columnNumber: 3, noteCount: 16, maxNoteCount: 15 },
  });
});

test('the scale steps layout has no polyphony limit', () => {
  expect(findError(SIXTEEN_NOTE_CHORD, 'scaleSteps')).toBeNull();
});

test('a note above 127 names its pattern step, not its playback position', () => {
  const notes = [0, { degree: 11, octave: 2 }];

  const error = findError(buildPatternSequence({ notes, mode: 'reverse' }, { rootHz: 2000 }));

  expect(error).toMatchObject({ code: 'stepOutOfRange', values: { stepNumber: 2 } });
});

test('a note below 0 is an error', () => {
  const error = findError(buildPatternSequence({ notes: [{ octave: -2 }] }, { rootHz: 20 }));

  expect(error?.code).toBe('stepOutOfRange');
});

test('a grid note above key 127 names its column', () => {
  const error = findError(buildPatternSequence({ cells: [[68, 4]] }, { scale }), 'scaleSteps');

  expect(error).toMatchObject({ code: 'columnOutOfRange', values: { columnNumber: 5 } });
});

test('writeMidiFile throws the error instead of writing', () => {
  const options = { repeatCount: 1, midiLayout: 'standard' };

  expect(() => writeMidiFile(SIXTEEN_NOTE_CHORD, options)).toThrow(ExportError);
});
