import { parseMidi } from 'midi-file';

import { buildScale } from '../../../test-support/builders';
import { TRIAD_SCALE } from '../../../test-support/example-scales';
import { buildPatternSequence } from '../../../test-support/pattern-sequence';
import { readMidiEvents, readMidiNotes } from '../../../test-support/read-midi';
import { listIndices } from '../../common/numbers';
import { writeMidiFile } from './write-midi-file';

const BOTH_LAYERS = buildPatternSequence({ notes: [1], cells: [[2, 0]] }, { scale: TRIAD_SCALE });
const SIXTEEN_NOTES = buildPatternSequence({ notes: new Array(16).fill(0) });

function writeFile(sequence, options = {}) {
  return writeMidiFile(sequence, { repeatCount: 1, midiLayout: 'standard', ...options });
}

function listEvents(bytes, type) {
  return readMidiEvents(bytes).filter((event) => event.type === type);
}

/** Returns `[controller, value]` for a control change and the type for any other event. */
function listChannelMessages(bytes, channelIndex) {
  return readMidiEvents(bytes)
    .filter((event) => event.channel === channelIndex)
    .map((event) =>
      event.type === 'controller' ? [event.controllerType, event.value] : event.type,
    );
}

describe('file structure', () => {
  test('the header declares format 1 at 480 PPQ', () => {
    const { header } = parseMidi(writeFile(BOTH_LAYERS));

    expect(header).toEqual({ format: 1, numTracks: 3, ticksPerBeat: 480 });
  });

  test.each([
    ['standard', ['Tempo', 'Steps', 'Grid']],
    ['scaleSteps', ['Tempo', 'Steps', 'Grid']],
    ['mpe', ['Tempo', 'Steps and grid']],
  ])('the %s layout has the tracks %j', (midiLayout, expectedNames) => {
    const bytes = writeFile(BOTH_LAYERS, { midiLayout });

    expect(listEvents(bytes, 'trackName').map((event) => event.text)).toEqual(expectedNames);
  });

  test.each([
    ['standard', [1, 2]],
    ['scaleSteps', [1, 2]],
    ['mpe', [1, 1]],
  ])(
    'the %s layout writes the steps and the grid to the tracks %j',
    (midiLayout, expectedIndices) => {
      const [stepNote, gridNote] = readMidiNotes(writeFile(BOTH_LAYERS, { midiLayout }));

      expect([stepNote.trackIndex, gridNote.trackIndex]).toEqual(expectedIndices);
    },
  );

  test('the first track sets 4/4 and the tempo', () => {
    const bytes = writeFile(buildPatternSequence({ notes: [0] }, { tempoBpm: 40 }));

    expect(parseMidi(bytes).tracks[0].slice(1, 3)).toMatchObject([
      { type: 'timeSignature', numerator: 4, denominator: 4 },
      { type: 'setTempo', microsecondsPerBeat: 1_500_000 },
    ]);
  });

  test('every track ends at the end of the last repeat, after trailing rests', () => {
    const sequence = buildPatternSequence({ notes: [0], stepCount: 32, stepLength: '1/4' });

    const endEvents = listEvents(writeFile(sequence, { repeatCount: 16 }), 'endOfTrack');

    expect(endEvents.map((event) => event.tick)).toEqual([245_760, 245_760, 245_760]);
  });

  test('a shorter layer does not restart at a repeat', () => {
    const sequence = buildPatternSequence({ notes: [0], stepCount: 3, cells: [[0, 0]] });

    const notes = readMidiNotes(writeFile(sequence, { repeatCount: 2 }));

    const stepNotes = notes.filter((note) => note.trackIndex === 1);
    expect(stepNotes.map((note) => note.startTick / 120)).toEqual([0, 3, 6, 9, 12, 15]);
  });
});

describe('standard layout', () => {
  test.each([
    [50, 261.63, 60, 10_240],
    [350, 440, 72, 10_240],
    [50.1, 261.63, 61, 6148],
    [100, 432, 70, 6891],
  ])('%d cents above %d Hz is note %d with bend %d', (cents, rootHz, noteNumber, bendValue) => {
    const scale = buildScale({ pitches: [cents] });

    const notes = readMidiNotes(writeFile(buildPatternSequence({ notes: [1] }, { scale, rootHz })));

    expect(notes).toMatchObject([{ noteNumber, bendValue }]);
  });

  test('the notes of a chord are bent on separate channels', () => {
    expect(readMidiNotes(writeFile(BOTH_LAYERS)).slice(0, 2)).toMatchObject([
      { noteNumber: 64, bendValue: 7631, channelNumber: 1, startTick: 0 },
      { noteNumber: 67, bendValue: 8272, channelNumber: 2, startTick: 0 },
    ]);
  });

  test('the bend range and the bend precede each note-on', () => {
    // prettier-ignore
    const noteMessages = [
      [101, 0], [100, 0], [6, 2], [38, 0], [101, 127], [100, 127], 'pitchBend', 'noteOn', 'noteOff',
    ];

    expect(listChannelMessages(writeFile(SIXTEEN_NOTES), 0)).toEqual([
      ...noteMessages,
      ...noteMessages,
    ]);
  });

  test('channels rotate from 1 to 16 and skip 10', () => {
    const channelNumbers = readMidiNotes(writeFile(SIXTEEN_NOTES)).map(
      (note) => note.channelNumber,
    );

    expect(channelNumbers).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9, 11, 12, 13, 14, 15, 16, 1]);
  });

  test('a 15-note chord in mid-rotation uses each channel once', () => {
    const scale = buildScale({ pitches: listIndices(14).map((index) => 50 * (index + 1)) });
    const cells = listIndices(15).map((degreeIndex) => [degreeIndex, 1]);
    const sequence = buildPatternSequence({ notes: [0], stepCount: 8, cells }, { scale });

    const chordNotes = readMidiNotes(writeFile(sequence)).slice(1);

    expect(new Set(chordNotes.map((note) => note.channelNumber)).size).toBe(15);
  });

  test('a released note is not bent again', () => {
    const scale = buildScale({ pitches: [25, 700] });

    const bytes = writeFile(buildPatternSequence({ notes: [1, 2] }, { scale }));

    expect(listEvents(bytes, 'pitchBend')).toMatchObject([
      { tick: 0, channel: 0, value: 1024 },
      { tick: 120, channel: 1, value: 0 },
    ]);
  });
});

describe('MPE layout', () => {
  test('a bend is scaled to 48 semitones', () => {
    const [note] = readMidiNotes(writeFile(BOTH_LAYERS, { midiLayout: 'mpe' }));

    expect(note).toMatchObject({ noteNumber: 64, bendValue: 8169, channelNumber: 2 });
  });

  test('the master channel declares 15 members and has no note or bend', () => {
    const bytes = writeFile(SIXTEEN_NOTES, { midiLayout: 'mpe' });

    // prettier-ignore
    expect(listChannelMessages(bytes, 0)).toEqual([[101, 0], [100, 6], [6, 15], [101, 127], [100, 127]]);
  });

  test('the bend range has no data entry LSB', () => {
    const events = listEvents(writeFile(BOTH_LAYERS, { midiLayout: 'mpe' }), 'controller');

    expect(events.map((event) => event.controllerType)).not.toContain(38);
  });
});

describe('scale steps layout', () => {
  const notes = [0, 2, { degree: 0, octave: 1 }, { degree: 2, octave: -1 }];
  const sequence = buildPatternSequence({ notes }, { scale: TRIAD_SCALE, rootHz: 440 });
  const bytes = writeFile(sequence, { midiLayout: 'scaleSteps' });

  test('the root is note 60 and each degree is the next key', () => {
    expect(readMidiNotes(bytes).map((note) => note.noteNumber)).toEqual([60, 62, 63, 59]);
  });

  test('there are no bends or control changes', () => {
    expect([...listEvents(bytes, 'pitchBend'), ...listEvents(bytes, 'controller')]).toEqual([]);
  });
});
