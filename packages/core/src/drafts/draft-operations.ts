import isEqual from 'lodash.isequal';

import { CoreError } from '../common/core-error';
import { DEGREE_COUNT_RANGE } from '../common/limits';
import {
  findDegreeIndex,
  isSamePitch,
  isWithinPeriod,
  pickScalePitches,
} from '../scales/scale-pitches';
import type { Degree, Scale } from '../scales/scale-schema';
import { EMPTY_DRAFT, type Draft } from './draft-schema';

export class DraftError extends CoreError<'tooManyDegrees' | 'degreeOutsidePeriod'> {}

export function createDraftFromScale(scale: Scale): Draft {
  return { ...pickScalePitches(scale), sourceScaleId: scale.id };
}

/** `sourceScale` is the stored scale that `draft` was loaded from, or `null` for a new scale. */
export function hasUnsavedChanges(draft: Draft, sourceScale: Scale | null): boolean {
  if (sourceScale === null) return draft.degrees.length > 1;
  return !isEqual(pickScalePitches(draft), pickScalePitches(sourceScale));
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

/** Removes every degree except the root. Only a draft with a source scale keeps its period. */
export function clearDraftDegrees(draft: Draft): Draft {
  // A copy, because the tray's undo history treats `EMPTY_DRAFT` itself as another scale.
  if (draft.sourceScaleId === null) return { ...EMPTY_DRAFT };
  return { ...draft, degrees: draft.degrees.slice(0, 1) };
}
