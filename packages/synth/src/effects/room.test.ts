import { listIndices } from '@kleisma/core';

import { callInBrowser, decodeChannels } from '../../test-support/call-in-browser';
import { measureLevelDb } from '../../test-support/levels';
import { measureCentroidHz } from '../../test-support/spectrum';

/** Its segments start at 0, 1 and 2 s. */
const ROOM = { decaySeconds: 3, preDelaySeconds: 0 };
const WINDOW_SECONDS = 0.1;

/** Averages each 32 samples, which leaves the frequencies below about 700 Hz. */
function extractBass(samples) {
  return Float32Array.from({ length: samples.length / 32 }, (_, index) =>
    samples.subarray(32 * index, 32 * (index + 1)).reduce((sum, sample) => sum + sample / 32, 0),
  );
}

describe.each([44_100, 48_000])('the impulse response at %d Hz', (sampleRateHz) => {
  let left;
  let right;

  function getWindow(startTime, seconds = WINDOW_SECONDS) {
    return left.subarray(startTime * sampleRateHz, (startTime + seconds) * sampleRateHz);
  }

  beforeAll(async () => {
    [left, right] = decodeChannels(
      await callInBrowser('renderImpulseResponse', ROOM, 4, sampleRateHz),
    );
  });

  test('decays in the bass at 60 dB per decaySeconds', () => {
    const [firstDb, lastDb] = [0, 2].map((time) => measureLevelDb(extractBass(getWindow(time, 1))));

    const decaySeconds = (2 * 60) / (firstDb - lastDb);

    expect(Math.abs(decaySeconds / ROOM.decaySeconds - 1)).toBeLessThan(0.05);
  });

  test('falls evenly, within 2 dB, across the segment boundaries', () => {
    const levelsDb = listIndices(30).map((index) =>
      measureLevelDb(getWindow(index * WINDOW_SECONDS)),
    );

    const dropsDb = levelsDb.slice(1).map((levelDb, index) => levelsDb[index] - levelDb);

    const meanDropDb = (levelsDb[0] - levelsDb.at(-1)) / dropsDb.length;
    expect(Math.max(...dropsDb.map((dropDb) => Math.abs(dropDb - meanDropDb)))).toBeLessThan(2);
  });

  test('has less treble in each later segment', () => {
    const centroidsHz = [0, 1, 2].map((time) => measureCentroidHz(getWindow(time), sampleRateHz));

    expect(centroidsHz[1]).toBeLessThan(0.9 * centroidsHz[0]);
    expect(centroidsHz[2]).toBeLessThan(0.9 * centroidsHz[1]);
  });

  test('is silent after decaySeconds', () => {
    expect(measureLevelDb(getWindow(ROOM.decaySeconds + 0.01, 0.9))).toBeLessThan(-140);
  });

  test('loses 3 dB in a mono downmix, as uncorrelated channels do', () => {
    const downmix = left.map((sample, index) => (sample + right[index]) / 2);

    expect(measureLevelDb(downmix) - measureLevelDb(left)).toBeCloseTo(-3, 0);
  });
});
