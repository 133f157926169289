import { convertRatioToCents, listIndices } from '@kleisma/core';

import { buildGlide, buildNoteOff, buildNoteOn, buildSequence } from '../../test-support/builders';
import { measureClickDb, measureLevelDb } from '../../test-support/levels';
import { renderCommands, SAMPLE_RATE_HZ } from '../../test-support/render-commands';
import { listAudiblePartialsHz, measureFrequencyHz } from '../../test-support/spectrum';

const MAX_CLICK_DB = -60;
const SILENCE_DB = -90;
const NINE_FREQUENCIES_HZ = listIndices(9).map((index) => 300 + 73 * index);
/** A render quantum is 2.4 cycles at 900 Hz, so each of these is a different phase. */
const PHASE_OFFSETS_SECONDS = listIndices(4).map((index) => (index * 128) / SAMPLE_RATE_HZ);

/** Presses one key every 0.02 s. Each voice id is the key's frequency. */
function pressKeys(frequenciesHz, velocity = 40) {
  return frequenciesHz.map((hz, index) => [0.02 * index, buildNoteOn(hz, String(hz), velocity)]);
}

describe('polyphony', () => {
  test('a ninth note steals the oldest voice', async () => {
    const { getSamples } = await renderCommands(pressKeys(NINE_FREQUENCIES_HZ), { seconds: 1 });

    const audibleHz = listAudiblePartialsHz(getSamples(0.5), SAMPLE_RATE_HZ, NINE_FREQUENCIES_HZ);

    expect(audibleHz).toEqual(NINE_FREQUENCIES_HZ.slice(1));
  });

  test('a stolen voice is reported by its id', async () => {
    const { events } = await renderCommands(pressKeys(NINE_FREQUENCIES_HZ), { seconds: 0.3 });

    expect(events).toMatchObject([{ type: 'voiceStolen', voiceId: '300' }]);
  });

  test('a piano note that a glide retriggers steals no voice', async () => {
    const commands = [
      [0, buildNoteOn(220)],
      ...pressKeys(NINE_FREQUENCIES_HZ.slice(0, 7)),
      [0.2, buildGlide(230, 30)],
    ];

    const { events } = await renderCommands(commands, { seconds: 0.3, sound: 'jazzPiano' });

    expect(events).toEqual([]);
  });

  test('a new note leaves a releasing voice to finish', async () => {
    const commands = [
      [0, buildNoteOn(300)],
      [0.5, buildNoteOff()],
      [0.51, buildNoteOn(470)],
    ];

    const { getSamples } = await renderCommands(commands, { seconds: 0.9, sound: 'pad' });

    expect(listAudiblePartialsHz(getSamples(0.7), SAMPLE_RATE_HZ, [300, 470])).toEqual([300, 470]);
  });

  test('the drone and the pattern take none of the eight live voices', async () => {
    const keysHz = NINE_FREQUENCIES_HZ.slice(0, 8);
    const commands = [
      ...pressKeys(keysHz),
      [0.2, { type: 'setDrone', freqHz: 150 }],
      [0.2, { type: 'startSequence', sequence: buildSequence({ stepsHz: [1200] }) }],
    ];

    const { getSamples } = await renderCommands(commands, { seconds: 0.65 });

    const expectedHz = [150, ...keysHz, 1200];
    expect(listAudiblePartialsHz(getSamples(0.35), SAMPLE_RATE_HZ, expectedHz)).toEqual(expectedHz);
  });

  test('a reused voice id leaves no voice behind', async () => {
    const commands = [
      [0, buildNoteOn(300)],
      [0.1, buildNoteOn(400)],
      [0.2, buildNoteOff()],
    ];

    const { getSamples } = await renderCommands(commands, { seconds: 0.6 });

    expect(measureLevelDb(getSamples(0.5))).toBeLessThan(SILENCE_DB);
  });

  test('a note is audible when note-on and note-off arrive together', async () => {
    const commands = [
      [0, buildNoteOn(300)],
      [0, buildNoteOff()],
    ];

    const { getSamples } = await renderCommands(commands, { seconds: 0.06 });

    expect(measureLevelDb(getSamples(0))).toBeGreaterThan(-20);
  });

  test.each([0, -440, 2.5, 30_000])('a note at %d Hz is dropped', async (frequencyHz) => {
    const { getSamples } = await renderCommands([[0, buildNoteOn(frequencyHz)]], { seconds: 0.2 });

    expect(measureLevelDb(getSamples())).toBeLessThan(SILENCE_DB);
  });
});

describe('glide', () => {
  test('is at the geometric mean halfway', async () => {
    const commands = [
      [0, buildNoteOn(220)],
      [0.2, buildGlide(880, 1000)],
    ];
    const { getSamples } = await renderCommands(commands, { seconds: 1 });

    const halfwayHz = measureFrequencyHz(getSamples(0.68, 0.72), SAMPLE_RATE_HZ);

    expect(Math.abs(convertRatioToCents(halfwayHz, 440))).toBeLessThan(2);
  });

  test('ends on the target frequency', async () => {
    const commands = [
      [0, buildNoteOn(220)],
      [0.1, buildGlide(331.7, 100)],
    ];

    const { getSamples } = await renderCommands(commands, { seconds: 1 });

    expect(measureFrequencyHz(getSamples(0.3), SAMPLE_RATE_HZ)).toBeCloseTo(331.7, 3);
  });

  test('that is interrupted continues from the pitch it had reached', async () => {
    const commands = [
      [0, buildNoteOn(220)],
      [0, buildGlide(880, 800)],
      [0.4, buildGlide(110, 1000)],
    ];
    const { getSamples } = await renderCommands(commands, { seconds: 1.2 });

    const halfwayHz = measureFrequencyHz(getSamples(0.87, 0.93), SAMPLE_RATE_HZ);

    expect(Math.abs(convertRatioToCents(halfwayHz, 220))).toBeLessThan(2);
  });

  test('retriggers a piano note that has decayed', async () => {
    const commands = [
      [0, buildNoteOn(880)],
      [4, buildGlide(660, 100)],
    ];

    const { getSamples } = await renderCommands(commands, { seconds: 4.3, sound: 'jazzPiano' });

    expect(measureLevelDb(getSamples(4.1))).toBeGreaterThan(-20);
  });

  test('to an unplayable frequency releases the note', async () => {
    const commands = [
      [0, buildNoteOn(440)],
      [0.1, buildGlide(30_000, 100)],
    ];

    const { getSamples } = await renderCommands(commands, { seconds: 0.5 });

    expect(measureLevelDb(getSamples(0.4))).toBeLessThan(SILENCE_DB);
  });
});

describe.each(PHASE_OFFSETS_SECONDS)('a sine at phase %# does not click', (offsetSeconds) => {
  const time = 0.5 + offsetSeconds;
  const heldNote = [0, buildNoteOn(900)];

  test.each([
    ['on note-on', [[time, buildNoteOn(900)]]],
    ['on note-off', [heldNote, [time, buildNoteOff()]]],
    ['on note-on during a release', [heldNote, [0.49, buildNoteOff()], [time, buildNoteOn(900)]]],
    [
      'on voice stealing',
      [
        heldNote,
        ...pressKeys(NINE_FREQUENCIES_HZ.slice(0, 7), 100),
        [time, buildNoteOn(850, 'ninth')],
      ],
    ],
    ['on a glide of 0 ms', [heldNote, [time, buildGlide(300, 0)]]],
    ['on stopAll', [heldNote, [time, { type: 'stopAll' }]]],
    ['on a change of volume', [heldNote, [time, { type: 'setMasterVolume', volume: 0.1 }]]],
  ])('%s', async (_, commands) => {
    const { getSamples } = await renderCommands(commands, { seconds: 0.8 });

    expect(measureClickDb(getSamples(), SAMPLE_RATE_HZ)).toBeLessThan(MAX_CLICK_DB);
  });
});
