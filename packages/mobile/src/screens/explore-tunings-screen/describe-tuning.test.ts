import {
  createCentsGenerator,
  createProductSet,
  createStepGenerator,
  DEFAULT_GENERATOR_SETTINGS,
  MOS_PRESETS,
  NAMED_PERIODS,
} from '@kleisma/core';

import { describeTuning } from './describe-tuning';

function buildMos(generator, preferredNoteCount, modeIndex = 0) {
  return { generator, preferredNoteCount, modeIndex };
}

test.each([
  ['13-ED3', 'equalDivision', { divisionCount: 13, period: NAMED_PERIODS.tritave }],
  ['Meantone[7] Ionian', 'mos', MOS_PRESETS.meantone],
  ['Orwell[9] mode 1', 'mos', MOS_PRESETS.orwell],
  ['5L 2s (5\\12) Aeolian', 'mos', buildMos(createStepGenerator(5, 12), 7, 4)],
  ['4L 3s (320.5¢) mode 2', 'mos', buildMos(createCentsGenerator(320.5), 7, 1)],
  ['12-EDO', 'mos', buildMos(createStepGenerator(14, 24), 12)],
  [
    'Subharmonics 11–6',
    'harmonicSegment',
    { seriesId: 'subharmonic', firstHarmonic: 6, preferredNoteCount: 5 },
  ],
  ['Hexany 1-3-7-9', 'productSet', createProductSet('hexany', [1, 3, 7, 9])],
])('a generated tuning is named %s', (expectedName, familyId, parameters) => {
  const settings = { ...DEFAULT_GENERATOR_SETTINGS, familyId, [familyId]: parameters };

  expect(describeTuning(settings).scaleName).toBe(expectedName);
});
