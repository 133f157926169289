import { convertRatioToCents } from '../../tuning/cents';
import { resolveMosMode } from './moment-of-symmetry';
import { createCentsGenerator, getGeneratorCents } from './mos-generator';
import { findMosPresetId, getMosPreset, MOS_PRESETS } from './mos-presets';

/** Each temperament divides a just interval into `generatorCount` generators. */
const TEMPERAMENTS = [
  { id: 'meantone', generatorCount: 4, ratio: [5, 1], signature: '5L 2s' },
  { id: 'pythagorean', generatorCount: 1, ratio: [3, 2], signature: '5L 2s' },
  { id: 'superpyth', generatorCount: 4, ratio: [36, 7], signature: '5L 2s' },
  { id: 'mavila', generatorCount: 4, ratio: [24, 5], signature: '2L 5s' },
  { id: 'porcupine', generatorCount: 5, ratio: [8, 5], signature: '7L 1s' },
  { id: 'mohajira', generatorCount: 8, ratio: [5, 1], signature: '3L 4s' },
  { id: 'orwell', generatorCount: 7, ratio: [3, 1], signature: '4L 5s' },
  { id: 'magic', generatorCount: 5, ratio: [3, 1], signature: '3L 7s' },
  { id: 'kleismic', generatorCount: 6, ratio: [3, 1], signature: '4L 7s' },
  { id: 'miracle', generatorCount: 6, ratio: [3, 2], signature: '10L 11s' },
  { id: 'sensi', generatorCount: 7, ratio: [6, 1], signature: '3L 5s' },
  { id: 'negri', generatorCount: 4, ratio: [4, 3], signature: '1L 8s' },
  { id: 'semaphore', generatorCount: 2, ratio: [4, 3], signature: '5L 4s' },
  { id: 'slendric', generatorCount: 3, ratio: [3, 2], signature: '1L 4s' },
];

test.each(TEMPERAMENTS)(
  'the $id generator is within 4 cents of 1/$generatorCount of $ratio',
  ({ id, generatorCount, ratio }) => {
    const justCents = convertRatioToCents(...ratio) / generatorCount;

    expect(Math.abs(getGeneratorCents(MOS_PRESETS[id].generator) - justCents)).toBeLessThan(4);
  },
);

test.each(TEMPERAMENTS)('the $id preset is $signature', ({ id, signature }) => {
  const { noteCount, largeStepCount } = resolveMosMode(MOS_PRESETS[id]);

  expect(`${largeStepCount}L ${noteCount - largeStepCount}s`).toBe(signature);
});

test('a preset defined in steps is available in cents', () => {
  expect(getMosPreset('mavila', 'cents').generator).toEqual(createCentsGenerator(675));
});

test('a preset defined in cents is not rounded to steps', () => {
  expect(getMosPreset('pythagorean', 'steps').generator.unit).toBe('cents');
});

test('a generator typed with three decimals matches its preset', () => {
  expect(findMosPresetId(createCentsGenerator(163.636))).toBe('porcupine');
});

test('a generator near a preset does not take its name', () => {
  expect(findMosPresetId(createCentsGenerator(702))).toBeNull();
});
