import { SOUND_IDS } from '@kleisma/core';

import { measureLevelDb } from '../../test-support/levels';
import { renderCommands, SAMPLE_RATE_HZ } from '../../test-support/render-commands';
import { listAudiblePartialsHz } from '../../test-support/spectrum';

const START_DRONE = [0, { type: 'setDrone', freqHz: 220 }];

test.each(SOUND_IDS)('the drone sustains with %s', async (sound) => {
  const { getSamples } = await renderCommands([START_DRONE], { seconds: 6, sound });

  expect(measureLevelDb(getSamples(5.5))).toBeGreaterThan(-25);
});

test.each([
  ['follows the root', { type: 'setDrone', freqHz: 300 }, [300]],
  ['takes a new sound', { type: 'setSound', sound: 'organ' }, [220, 440]],
  ['is released by null', { type: 'setDrone', freqHz: null }, []],
  ['is released by an unplayable frequency', { type: 'setDrone', freqHz: 0 }, []],
])('the drone %s', async (_, command, expectedHz) => {
  const { getSamples } = await renderCommands([START_DRONE, [0.2, command]], { seconds: 0.8 });

  expect(listAudiblePartialsHz(getSamples(0.5), SAMPLE_RATE_HZ, [220, 300, 440])).toEqual(
    expectedHz,
  );
});
