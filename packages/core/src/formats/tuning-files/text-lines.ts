export interface SourceLine {
  /** Counted from 1. */
  lineNumber: number;
  /** Trimmed, which also removes a byte order mark. */
  text: string;
}

export function splitLines(text: string): SourceLine[] {
  return text
    .split(/\r\n?|\n/)
    .map((lineText, index) => ({ lineNumber: index + 1, text: lineText.trim() }));
}

/**
 * Returns `text` as one line of at most `maxLength` code points. Each run of whitespace and
 * control characters becomes a space, and truncated text ends with an ellipsis.
 */
export function sanitizeLine(text: string, maxLength: number = Infinity): string {
  const line = text.replace(/[\s\p{Cc}]+/gu, ' ').trim();
  if (line.length <= maxLength) return line;
  const codePoints = Array.from(line);
  return codePoints.length <= maxLength ? line : `${codePoints.slice(0, maxLength - 1).join('')}…`;
}
