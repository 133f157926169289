import { measureLevelDb } from './levels';
import { measureFrequencyHz } from './spectrum';

const HOP_SECONDS = 0.001;
const WINDOW_HOP_COUNT = 10;
/** Relative to the loudest window. The gap between the two prevents retriggering. */
const NOTE_START_DB = -5;
const NOTE_END_DB = -8;

/**
 * Lists the notes of a monophonic melody that have ended, repeated pitches included. It needs a dry
 * sine above 150 Hz at one velocity, in steps of 0.3 s or more. Start times are within 5 ms.
 */
export function detectNotes(samples: Float32Array, sampleRateHz: number) {
  const hopLength = Math.round(HOP_SECONDS * sampleRateHz);
  const windowLength = WINDOW_HOP_COUNT * hopLength;
  const levelsDb: number[] = [];
  for (let offset = 0; offset + windowLength <= samples.length; offset += hopLength) {
    levelsDb.push(measureLevelDb(samples.subarray(offset, offset + windowLength)));
  }
  const maxLevelDb = levelsDb.reduce((maxDb, levelDb) => Math.max(maxDb, levelDb), -Infinity);

  const notes: { frequencyHz: number; startSeconds: number }[] = [];
  let startOffset: number | null = null;
  for (const [hopIndex, levelDb] of levelsDb.entries()) {
    const offset = hopIndex * hopLength;
    if (startOffset === null && levelDb > maxLevelDb + NOTE_START_DB) {
      startOffset = offset;
    } else if (startOffset !== null && levelDb < maxLevelDb + NOTE_END_DB) {
      const frequencyHz = measureFrequencyHz(samples.subarray(startOffset, offset), sampleRateHz);
      notes.push({ frequencyHz, startSeconds: startOffset / sampleRateHz });
      startOffset = null;
    }
  }
  return notes;
}
