import {
  DEGREE_COUNT_RANGE,
  type LineReading,
  type PitchFormProblem,
  type PitchTextError,
} from '@kleisma/core';

import { formatPitch } from '../../formatting/numbers';
import { formatPitchTextError } from '../../formatting/pitch-text-error';
import { i18n } from '../../locales/i18n';

const t = i18n.getFixedT(null, 'typePitches');

export function formatLineError(lineIndex: number, error: PitchTextError): string {
  return t('lineError', { lineNumber: lineIndex + 1, message: formatPitchTextError(error) });
}

/** Returns why a valid line is not added as typed, or `null` if there is nothing to explain. */
export function formatLineNote(reading: LineReading): string | null {
  switch (reading.kind) {
    case 'root':
    case 'period':
      return t(`notes.${reading.kind}`);
    case 'reduced':
      return t('notes.reduced', { pitch: formatPitch(reading.degree) });
    case 'duplicate':
      return t('notes.duplicate', { lineNumber: reading.firstLineIndex + 1 });
    default:
      return null;
  }
}

export function formatFormProblem(problem: PitchFormProblem): string {
  switch (problem.code) {
    case 'invalidPeriod':
      return t('periodError', { message: formatPitchTextError(problem.error) });
    case 'invalidLine':
      return formatLineError(problem.lineIndex, problem.error);
    case 'noPitches':
      return t('errors.noPitches');
    case 'tooManyPitches':
      return t('errors.tooManyPitches', {
        noteCount: problem.degreeCount,
        maxNoteCount: DEGREE_COUNT_RANGE.max,
      });
  }
}
