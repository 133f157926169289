import { CoreError, type ErrorValues } from '../../common/core-error';
import { sanitizeLine, type SourceLine } from './text-lines';

const MAX_QUOTED_LENGTH = 30;

type LineErrorCode =
  | 'invalidPitchCount'
  | 'invalidPitch'
  | 'ambiguousComma'
  | 'pitchOutOfRange'
  | 'missingPitches'
  | 'invalidPeriod';

export class TuningFileError extends CoreError<
  | LineErrorCode
  | 'missingPitchCount'
  | 'tooFewDegrees'
  | 'tooManyDegrees'
  | 'notPlainText'
  | 'notScalaFile'
  | 'fileTooLarge'
  | 'readFailed'
  | 'tooManyScales'
> {}

/** Creates an error whose values include the number and the start of `line`. */
export function createLineError(
  code: LineErrorCode,
  line: SourceLine,
  requirement: string,
  values: ErrorValues = {},
): TuningFileError {
  const { lineNumber } = line;
  const lineText = sanitizeLine(line.text, MAX_QUOTED_LENGTH);
  const message = `Line ${lineNumber}: ${requirement}, received "${lineText}"`;
  return new TuningFileError(code, message, { ...values, lineNumber, lineText });
}
