import { ExportError, findEmptyExportError, type ExportLength } from '../sequence-export';

/** The whole render is held in memory: five minutes of 16-bit stereo is over 50 MB. */
const MAX_WAV_SECONDS = 300;

/** Returns why an export of `length` cannot be rendered as audio, or `null` if it can. */
export function findWavExportError(length: ExportLength): ExportError | null {
  const durationSeconds = Math.round(length.durationSeconds);
  if (durationSeconds <= MAX_WAV_SECONDS) return findEmptyExportError(length);
  return new ExportError(
    'audioTooLong',
    `durationSeconds must be at most ${MAX_WAV_SECONDS}, received ${durationSeconds}`,
    { durationSeconds, maxDurationSeconds: MAX_WAV_SECONDS },
  );
}
