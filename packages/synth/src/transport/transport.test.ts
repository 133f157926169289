import { listIndices } from '@kleisma/core';

import { buildSequence } from '../../test-support/builders';
import { detectNotes } from '../../test-support/detect-notes';
import { measureLevelDb, measurePeakDb } from '../../test-support/levels';
import { renderCommands, SAMPLE_RATE_HZ } from '../../test-support/render-commands';
import { listAudiblePartialsHz } from '../../test-support/spectrum';
import { TICK_SECONDS } from '../page/audio-output';
import { START_DELAY_SECONDS } from './player';

const MELODY_HZ = [300, 400, 500, 600];

/** Step 0 starts at time 0, and step n at n / 2 seconds. */
function startSequence(fields = {}) {
  const sequence = buildSequence({ stepsHz: MELODY_HZ, ...fields });
  return [-START_DELAY_SECONDS, { type: 'startSequence', sequence }];
}

function updateSequence(time, fields) {
  return [
    time,
    { type: 'updateSequence', sequence: buildSequence({ stepsHz: MELODY_HZ, ...fields }) },
  ];
}

/** Returns `[startSeconds, frequencyHz]` for each note, rounded to 0.02 s and 1 Hz. */
async function renderNotes(commands, settings) {
  const { getSamples } = await renderCommands(commands, settings);
  return detectNotes(getSamples(0), SAMPLE_RATE_HZ).map((note) => [
    Math.round(note.startSeconds * 50) / 50,
    Math.round(note.frequencyHz),
  ]);
}

test('steps loop at the tempo, and a rest is silent', async () => {
  const notes = await renderNotes([startSequence({ stepsHz: [300, null, 500] })], { seconds: 2 });

  expect(notes).toEqual([
    [0, 300],
    [1, 500],
    [1.5, 300],
  ]);
});

test('every note of a 24-note column sounds', async () => {
  const columnHz = listIndices(24).map((index) => 500 + 19 * index);
  const commands = [startSequence({ stepsHz: [null], columnsHz: [columnHz] })];

  const { getSamples } = await renderCommands(commands, { seconds: 0.45, sound: 'organ' });

  expect(listAudiblePartialsHz(getSamples(0), SAMPLE_RATE_HZ, columnHz)).toEqual(columnHz);
});

describe('a change while the next step is already scheduled', () => {
  test('of pitches is heard on that step, without a restart', async () => {
    const commands = [startSequence(), updateSequence(0.45, { stepsHz: [350, 450, 550, 650] })];

    const notes = await renderNotes(commands, { seconds: 1.5 });

    expect(notes).toEqual([
      [0, 300],
      [0.5, 450],
      [1, 550],
    ]);
  });

  test('of tempo applies from that step', async () => {
    const commands = [startSequence(), updateSequence(0.45, { tempoBpm: 60 })];

    const notes = await renderNotes(commands, { seconds: 2.5 });

    expect(notes).toEqual([
      [0, 300],
      [0.5, 400],
      [1.5, 500],
    ]);
  });

  test('of sound is heard on that step', async () => {
    const commands = [startSequence(), [0.45, { type: 'setSound', sound: 'organ' }]];

    const { getSamples } = await renderCommands(commands, { seconds: 0.9 });

    expect(listAudiblePartialsHz(getSamples(0.6), SAMPLE_RATE_HZ, [400, 800])).toEqual([400, 800]);
  });
});

test('updates every 7 ms neither double nor drop a note', async () => {
  const fields = { stepLength: '1/16', tempoBpm: 240 };
  const updates = listIndices(140).map((index) => updateSequence(0.007 * index, fields));

  const expected = (await renderCommands([startSequence(fields)], { seconds: 1 })).getSamples();
  const actual = (
    await renderCommands([startSequence(fields), ...updates], { seconds: 1 })
  ).getSamples();

  expect(measurePeakDb(actual.map((sample, index) => sample - expected[index]))).toBeLessThan(-90);
});

test('updateSequence does not start a stopped transport', async () => {
  const { events } = await renderCommands([updateSequence(0, {})], { seconds: 0.5 });

  expect(events).toEqual([]);
});

test('stopSequence silences the current step and the scheduled one', async () => {
  const commands = [startSequence(), [0.35, { type: 'stopSequence' }]];

  const { getSamples } = await renderCommands(commands, { seconds: 1 });

  expect(measureLevelDb(getSamples(0.42))).toBeLessThan(-90);
});

test('steps that were missed while the page was blocked are skipped', async () => {
  const notes = await renderNotes([startSequence()], { seconds: 2, blockedInterval: [0.2, 1.47] });

  expect(notes).toEqual([
    [0, 300],
    [1.5, 600],
  ]);
});

test('a step event is emitted when the step reaches the speaker', async () => {
  const outputLatencySeconds = 0.15;

  const { events } = await renderCommands([startSequence()], {
    seconds: 1.4,
    outputLatencySeconds,
  });

  expect(events.map((event) => event.stepIndex)).toEqual([0, 1, 2]);
  for (const { stepIndex, time } of events) {
    expect(Math.abs(time - (stepIndex / 2 + outputLatencySeconds))).toBeLessThan(TICK_SECONDS);
  }
});

describe('preview', () => {
  function startPreview(time, previewId, frequenciesHz) {
    const preview = { previewId, frequenciesHz, noteMs: 500, velocity: 100 };
    return [time - START_DELAY_SECONDS, { type: 'startPreview', preview }];
  }

  test('plays its notes once', async () => {
    const notes = await renderNotes([startPreview(0, 'rast', [300, 400])], { seconds: 2 });

    expect(notes).toEqual([
      [0, 300],
      [0.5, 400],
    ]);
  });

  test('reports each note and then its end', async () => {
    const { events } = await renderCommands([startPreview(0, 'rast', [300, 400])], { seconds: 2 });

    expect(events).toMatchObject([
      { type: 'previewNote', previewId: 'rast', noteIndex: 0 },
      { type: 'previewNote', previewId: 'rast', noteIndex: 1 },
      { type: 'previewEnd', previewId: 'rast' },
    ]);
  });

  test('replaces the preview that is playing', async () => {
    const commands = [startPreview(0, 'rast', [300, 400]), startPreview(0.4, 'saba', [700])];

    expect(await renderNotes(commands, { seconds: 1.5 })).toEqual([
      [0, 300],
      [0.4, 700],
    ]);
  });
});
