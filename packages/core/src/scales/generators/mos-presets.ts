import { convertRatioToCents } from '../../tuning/cents';
import type { MosParameters } from './moment-of-symmetry';
import {
  createCentsGenerator,
  createStepGenerator,
  getGeneratorCents,
  type MosGenerator,
} from './mos-generator';

/** A generator typed with three decimals still matches its preset. */
const PRESET_TOLERANCE_CENTS = 0.0005;

function createPreset(generator: MosGenerator, noteCount: number, modeIndex = 0): MosParameters {
  return { generator, preferredNoteCount: noteCount, modeIndex };
}

const IONIAN_MODE_INDEX = 1;
const QUARTER_COMMA_FIFTH = createCentsGenerator(convertRatioToCents(5, 1) / 4);
const PURE_FIFTH = createCentsGenerator(convertRatioToCents(3, 2));

/** Well-known temperaments, each in a customary tuning and size. */
export const MOS_PRESETS = {
  meantone: createPreset(QUARTER_COMMA_FIFTH, 7, IONIAN_MODE_INDEX),
  pythagorean: createPreset(PURE_FIFTH, 7, IONIAN_MODE_INDEX),
  superpyth: createPreset(createStepGenerator(13, 22), 7, IONIAN_MODE_INDEX),
  mavila: createPreset(createStepGenerator(9, 16), 7),
  porcupine: createPreset(createStepGenerator(3, 22), 8),
  mohajira: createPreset(createStepGenerator(9, 31), 7),
  orwell: createPreset(createStepGenerator(12, 53), 9),
  magic: createPreset(createStepGenerator(13, 41), 10),
  kleismic: createPreset(createStepGenerator(14, 53), 11),
  miracle: createPreset(createStepGenerator(7, 72), 21),
  sensi: createPreset(createStepGenerator(17, 46), 8),
  negri: createPreset(createStepGenerator(2, 19), 9),
  semaphore: createPreset(createStepGenerator(4, 19), 9),
  slendric: createPreset(createStepGenerator(7, 36), 5),
} as const;

export type MosPresetId = keyof typeof MOS_PRESETS;

export const MOS_PRESET_IDS = Object.keys(MOS_PRESETS) as MosPresetId[];

/** Returns a preset with its generator in `preferredUnit`, unless that unit would round it. */
export function getMosPreset(
  presetId: MosPresetId,
  preferredUnit: MosGenerator['unit'],
): MosParameters {
  const preset = MOS_PRESETS[presetId];
  if (preferredUnit === 'steps') return preset;
  return { ...preset, generator: createCentsGenerator(getGeneratorCents(preset.generator)) };
}

/** Returns the preset whose generator has the size of `generator`, in either unit. */
export function findMosPresetId(generator: MosGenerator): MosPresetId | null {
  const cents = getGeneratorCents(generator);
  const presetId = MOS_PRESET_IDS.find(
    (id) =>
      Math.abs(getGeneratorCents(MOS_PRESETS[id].generator) - cents) <= PRESET_TOLERANCE_CENTS,
  );
  return presetId ?? null;
}
