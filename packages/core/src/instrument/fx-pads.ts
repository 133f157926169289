import { clampToRange } from '../common/numbers';
import { FX_RANGES, UNIT_RANGE } from '../settings/settings-constants';
import type { FxState } from '../settings/settings-schema';

export type FxParameter = keyof FxState;

/** The parameter on each axis of each pad. */
export const FX_PAD_AXES = {
  filter: { x: 'cutoffHz', y: 'resonance' },
  reverb: { x: 'reverbSize', y: 'reverbMix' },
  delay: { x: 'delayMs', y: 'delayFeedback' },
} as const satisfies Record<string, { x: FxParameter; y: FxParameter }>;

export type FxPadId = keyof typeof FX_PAD_AXES;

const LOGARITHMIC_PARAMETERS: readonly FxParameter[] = ['cutoffHz', 'delayMs'];
const REVERB_ROOM_IDS = ['smallRoom', 'room', 'hall', 'church', 'cathedral'] as const;

/**
 * Returns the value at `fraction` of an axis, where 0 is its left or bottom end. Hertz and
 * milliseconds are rounded to integers, other values to hundredths.
 */
export function convertFractionToFxValue(parameter: FxParameter, fraction: number): number {
  const { min, max } = FX_RANGES[parameter];
  const clampedFraction = clampToRange(fraction, UNIT_RANGE);
  return LOGARITHMIC_PARAMETERS.includes(parameter)
    ? Math.round(min * (max / min) ** clampedFraction)
    : Math.round((min + (max - min) * clampedFraction) * 100) / 100;
}

export function convertFxValueToFraction(parameter: FxParameter, value: number): number {
  const { min, max } = FX_RANGES[parameter];
  return LOGARITHMIC_PARAMETERS.includes(parameter)
    ? Math.log(value / min) / Math.log(max / min)
    : (value - min) / (max - min);
}

/** Returns the kind of room that `reverbSize` resembles. */
export function getReverbRoomId(reverbSize: number): (typeof REVERB_ROOM_IDS)[number] {
  const roomCount = REVERB_ROOM_IDS.length;
  return REVERB_ROOM_IDS[Math.min(roomCount - 1, Math.floor(reverbSize * roomCount))];
}
