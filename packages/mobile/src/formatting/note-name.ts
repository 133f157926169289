import { getNearestNote } from '@kleisma/core';

/** Returns the name of the 12-TET note nearest to `frequencyHz`, such as `E♭4`. */
export function formatNoteName(frequencyHz: number): string {
  const { pitchClassName, octaveNumber } = getNearestNote(frequencyHz);
  return `${pitchClassName}${octaveNumber}`;
}
