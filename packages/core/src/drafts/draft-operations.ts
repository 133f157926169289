import isEqual from 'lodash.isequal';

import { CoreError } from '../common/core-error';
import { DEGREE_COUNT_RANGE } from '../common/limits';
import { createScalePitches, getPeriodDegree } from '../scales/degrees';
import { isSamePitch, PITCH_TOLERANCE_CENTS } from '../scales/normalize-degrees';
import type { Degree, Scale, ScalePitches } from '../scales/scale-schema';
import type { Draft } from './draft-schema';

export class DraftError extends CoreError<'tooManyDegrees' | 'degreeOutsidePeriod'> {}

/** Returns the degrees and period of a draft or scale, without its other fields. */
export function pickScalePitches(pitches: ScalePitches): ScalePitches {
  return createScalePitches(pitches.degrees, getPeriodDegree(pitches));
}

/** Returns `scale` with the degrees and period of `pitches`. */
export function replaceScalePitches(scale: Scale, pitches: ScalePitches): Scale {
  const { periodRatio, ...otherFields } = scale;
  return { ...otherFields, ...pickScalePitches(pitches) };
}

export function createDraftFromScale(scale: Scale): Draft {
  return { ...pickScalePitches(scale), sourceScaleId: scale.id };
}

/** `sourceScale` is the stored scale that `draft` was loaded from, or `null` for a new scale. */
export function hasUnsavedChanges(draft: Draft, sourceScale: Scale | null): boolean {
  if (sourceScale === null) return draft.degrees.length > 1;
  return !isEqual(pickScalePitches(draft), pickScalePitches(sourceScale));
}

/** Returns the index of the degree at `cents`, or -1. */
export function findDegreeIndex(pitches: ScalePitches, cents: number): number {
  return pitches.degrees.findIndex((degree) => isSamePitch(degree.cents, cents));
}

export function isWithinPeriod(pitches: ScalePitches, cents: number): boolean {
  return cents < pitches.periodCents - PITCH_TOLERANCE_CENTS;
}

function addDraftDegree(draft: Draft, degree: Degree): Draft {
  if (!isWithinPeriod(draft, degree.cents)) {
    throw new DraftError(
      'degreeOutsidePeriod',
      `degree.cents must be less than periodCents ${draft.periodCents}, received ${degree.cents}`,
      { periodCents: draft.periodCents.toFixed(1) },
    );
  }
  if (draft.degrees.length >= DEGREE_COUNT_RANGE.max) {
    throw new DraftError(
      'tooManyDegrees',
      `draft.degrees.length is already the maximum of ${DEGREE_COUNT_RANGE.max}`,
      { maxDegreeCount: DEGREE_COUNT_RANGE.max },
    );
  }
  const degrees = [...draft.degrees, degree].sort((first, second) => first.cents - second.cents);
  return { ...draft, degrees };
}

/** Returns `draft` itself if `cents` is the root or is not a degree. */
export function removeDraftDegree(draft: Draft, cents: number): Draft {
  const degreeIndex = findDegreeIndex(draft, cents);
  if (degreeIndex <= 0) return draft;
  return { ...draft, degrees: draft.degrees.filter((_, index) => index !== degreeIndex) };
}

/**
 * Removes the degree that has the pitch of `degree`, or adds `degree` if there is none. The root
 * is never removed. A pitch that `sourceScale` has is restored from it, with its label.
 *
 * @throws DraftError if `draft` is full, or `degree` is at or past its period.
 */
export function toggleDraftDegree(draft: Draft, degree: Degree, sourceScale: Scale | null): Draft {
  if (findDegreeIndex(draft, degree.cents) >= 0) return removeDraftDegree(draft, degree.cents);
  const sourceDegree = sourceScale?.degrees.find(({ cents }) => isSamePitch(cents, degree.cents));
  return addDraftDegree(draft, sourceDegree ?? degree);
}

/** Removes every degree except the root. The period and the source scale stay. */
export function clearDraftDegrees(draft: Draft): Draft {
  return { ...draft, degrees: draft.degrees.slice(0, 1) };
}
