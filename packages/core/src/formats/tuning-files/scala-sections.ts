import { splitLines, type SourceLine } from './text-lines';
import { createLineError, TuningFileError } from './tuning-file-error';

const COUNT_PATTERN = /^\d+(?=$|[\s!;#])/;
const UNLABELLED_COUNT_PATTERN = /^\d+\s*(?:$|[!;#])/;

export interface ScalaSections {
  description: string;
  countLine: SourceLine;
  pitchCount: number;
  /** The non-blank lines after the count. There can be fewer or more than `pitchCount`. */
  bodyLines: SourceLine[];
  commentLines: SourceLine[];
}

function isComment(line: SourceLine): boolean {
  return line.text.startsWith('!');
}

/**
 * A leading blank line is either an empty description or spacing before the description. It is the
 * description if the count follows it. `12 tone scale` also reads as a count, so a number with a
 * label is the count only if the next line is not one.
 */
function startsWithCount([firstLine, secondLine]: readonly SourceLine[]): boolean {
  const firstText = firstLine?.text ?? '';
  if (UNLABELLED_COUNT_PATTERN.test(firstText)) return true;
  return COUNT_PATTERN.test(firstText) && !COUNT_PATTERN.test(secondLine?.text ?? '');
}

/** @throws TuningFileError if `text` is not plain text or has no valid pitch count. */
export function splitScalaSections(text: string): ScalaSections {
  if (text.includes('\0')) {
    throw new TuningFileError('notPlainText', 'text must not contain U+0000');
  }
  const lines = splitLines(text);
  const contentLines = lines.filter((line) => !isComment(line));
  const nonBlankLines = contentLines.filter((line) => line.text !== '');
  const hasEmptyDescription = contentLines[0]?.text === '' && startsWithCount(nonBlankLines);

  const countIndex = hasEmptyDescription ? 0 : 1;
  const countLine = nonBlankLines[countIndex];
  if (!countLine) {
    throw new TuningFileError('missingPitchCount', 'text ends before the pitch count');
  }
  const countMatch = COUNT_PATTERN.exec(countLine.text);
  if (!countMatch) {
    throw createLineError('invalidPitchCount', countLine, 'pitchCount must be an unsigned integer');
  }

  return {
    description: hasEmptyDescription ? '' : nonBlankLines[0].text,
    countLine,
    pitchCount: Number(countMatch[0]),
    bodyLines: nonBlankLines.slice(countIndex + 1),
    commentLines: lines.filter(isComment),
  };
}
