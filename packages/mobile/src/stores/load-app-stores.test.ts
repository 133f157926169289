import { compileActiveSequence } from '@kleisma/core';

import { createTestServices } from '../../test-support/test-services';
import { loadAppStores } from './load-app-stores';

async function loadFirstLaunchData() {
  const { studioStore } = await loadAppStores(createTestServices());
  return studioStore.getState();
}

test('a first launch has the default scale, tuning, sound, tempo and FX', async () => {
  const { settings } = await loadFirstLaunchData();

  expect(settings).toMatchObject({
    activeScaleId: 'maqam-rast',
    tuningMode: 'auto',
    rootHz: 261.63,
    sound: 'jazzPiano',
    tempo: 100,
    fx: { cutoffHz: 18_000, delayFeedback: 0 },
  });
});

test('a first launch opens a pattern of 16 rests at 1/16', async () => {
  const sequence = compileActiveSequence(await loadFirstLaunchData());

  expect(sequence).toMatchObject({ steps: new Array(16).fill(null), stepLength: '1/16' });
});
