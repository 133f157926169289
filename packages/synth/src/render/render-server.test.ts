import { RENDER_SAMPLE_RATE_HZ } from '@kleisma/core';

import { buildSequence } from '../../test-support/builders';
import { callInBrowser } from '../../test-support/call-in-browser';
import { detectNotes } from '../../test-support/detect-notes';
import { DRY_FX } from '../../test-support/dry-fx';
import { measureLevelDb, measurePeakDb } from '../../test-support/levels';
import { renderCommands } from '../../test-support/render-commands';
import { START_DELAY_SECONDS } from '../transport/player';

function buildRequest({ fx, ...fields } = {}) {
  const sequence = buildSequence({ stepsHz: [300, null, 449.95] });
  return { sequence, stepCount: 4, sound: 'sine', fx: { ...DRY_FX, ...fx }, ...fields };
}

/** Returns a function that slices the decoded left channel; negative times count from the end. */
async function renderLeftChannel(request) {
  const messages = await callInBrowser('collectRenderMessages', request);
  const chunks = messages.filter((message) => message.type === 'renderChunk');
  const pcm = Buffer.concat(chunks.map((chunk) => Buffer.from(chunk.pcmBase64, 'base64')));
  const samples = new Float32Array(pcm.length / 4).map(
    (_, index) => pcm.readInt16LE(4 * index) / 0x7fff,
  );
  return (startTime = 0, endTime = Infinity) =>
    samples.subarray(startTime * RENDER_SAMPLE_RATE_HZ, endTime * RENDER_SAMPLE_RATE_HZ);
}

test('the chunks hold the pitches of stepCount steps', async () => {
  const getSamples = await renderLeftChannel(buildRequest());

  const notes = detectNotes(getSamples(), RENDER_SAMPLE_RATE_HZ);

  expect(notes.map((note) => note.frequencyHz.toFixed(2))).toEqual(['300.00', '449.95', '300.00']);
});

test.each([0, 1])('the note at %d s starts within 0.2 ms of that time', async (startTime) => {
  const getSamples = await renderLeftChannel(buildRequest());
  const searchTime = Math.max(0, startTime - 0.1);

  const onsetIndex = getSamples(searchTime).findIndex((sample) => sample !== 0);

  expect(Math.abs(searchTime + onsetIndex / RENDER_SAMPLE_RATE_HZ - startTime)).toBeLessThan(2e-4);
});

test('a render has the level of live playback', async () => {
  const request = buildRequest({ sound: 'jazzPiano', fx: { cutoffHz: 500, resonance: 0.3 } });
  const { sequence, sound, fx } = request;

  const getSamples = await renderLeftChannel(request);
  const live = await renderCommands([[-START_DELAY_SECONDS, { type: 'startSequence', sequence }]], {
    seconds: 2,
    sound,
    fx,
  });

  expect(measureLevelDb(getSamples(0, 2))).toBeCloseTo(measureLevelDb(live.getSamples(0, 2)), 1);
});

test('the reverb tail follows the last step and decays to silence', async () => {
  const getSamples = await renderLeftChannel(
    buildRequest({ fx: { reverbSize: 1, reverbMix: 0.6 } }),
  );

  expect(measureLevelDb(getSamples(3, 4))).toBeGreaterThan(-45);
  expect(measurePeakDb(getSamples(-0.1))).toBeLessThan(-80);
});

test('a tail longer than 30 s is faded out at 30 s', async () => {
  const getSamples = await renderLeftChannel(
    buildRequest({ fx: { delayMs: 1500, delayFeedback: 0.9 } }),
  );

  expect(getSamples().length / RENDER_SAMPLE_RATE_HZ).toBeCloseTo(2 + 30, 2);
  expect(measurePeakDb(getSamples(-0.01))).toBeLessThan(-70);
});

test('progress rises in increments of less than a fifth', async () => {
  const messages = await callInBrowser('collectRenderMessages', buildRequest());

  const fractions = messages.flatMap((message) => message.fraction ?? []);

  const increments = [...fractions, 1].map(
    (fraction, index) => fraction - (fractions[index - 1] ?? 0),
  );
  expect(Math.min(...increments)).toBeGreaterThanOrEqual(0);
  expect(Math.max(...increments)).toBeLessThan(0.2);
});

test('a cancelled render sends no further message', async () => {
  const messages = await callInBrowser(
    'collectRenderMessages',
    buildRequest({ stepCount: 32 }),
    buildRequest(),
  );

  expect(messages.filter((message) => message.renderId === 1)).toMatchObject([
    { type: 'renderProgress' },
  ]);
});

test('a render that throws sends renderError', async () => {
  const messages = await callInBrowser('collectRenderMessages', buildRequest({ sound: 'kazoo' }));

  expect(messages).toMatchObject([
    { type: 'renderError', description: expect.stringContaining('TypeError') },
  ]);
});
