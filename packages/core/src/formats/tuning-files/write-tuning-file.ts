import type { PitchContext } from '../../tuning/pitch-context';
import { encodeText } from '../bytes';
import { createSafeFileName } from '../file-names';
import { listAnaMarkLines } from './anamark-writer';
import { listAbletonLines, listKeyboardMappingLines, listScalaLines } from './scala-writers';

/** Each format is also its file extension. */
export const TUNING_FILE_FORMATS = ['scl', 'kbm', 'ascl', 'tun'] as const;

export type TuningFileFormat = (typeof TUNING_FILE_FORMATS)[number];

type LineWriter = (context: PitchContext, fileName: string) => string[];

const LINE_WRITERS: Record<TuningFileFormat, LineWriter> = {
  scl: listScalaLines,
  kbm: listKeyboardMappingLines,
  ascl: listAbletonLines,
  tun: listAnaMarkLines,
};

/**
 * Writes the pitches that sound in `context` as a UTF-8 file named after the scale, or
 * `fallbackName` if no character of the scale's name is safe.
 */
export function writeTuningFile(
  context: PitchContext,
  format: TuningFileFormat,
  fallbackName: string,
): { fileName: string; bytes: Uint8Array } {
  const fileName = createSafeFileName(context.scale.name, format, fallbackName);
  const lines = LINE_WRITERS[format](context, fileName);
  return { fileName, bytes: encodeText(`${lines.join('\n')}\n`) };
}
