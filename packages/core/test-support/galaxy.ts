import { createDraftFromScale, INTERVAL_DOTS, type Draft } from '../src';
import { buildScale } from './builders';

/** Returns the dot of a ratio such as '3/2'. */
export function getIntervalDot(ratio: string) {
  return INTERVAL_DOTS.find(({ degree }) => `${degree.ratioNum}/${degree.ratioDen}` === ratio)!;
}

/** Builds the draft of a new scale. `fields.pitches` omits the root. */
export function buildDraft(fields?: Parameters<typeof buildScale>[0]): Draft {
  return { ...createDraftFromScale(buildScale(fields)), sourceScaleId: null };
}

export const PHONE_VIEWPORT = { width: 390, height: 545 };

/** The canvas on a small phone with and without the edit banner, on phones and on a tablet. */
export const GALAXY_VIEWPORTS = [
  { width: 320, height: 205 },
  { width: 320, height: 260 },
  { width: 375, height: 359 },
  PHONE_VIEWPORT,
  { width: 820, height: 880 },
  { width: 1180, height: 520 },
];
