import { clampToRange, DEFAULT_VELOCITY, VELOCITY_RANGE } from '@kleisma/core';

export interface Note {
  frequencyHz: number;
  velocity: number;
}

/** The values in `SOUNDS` apply unscaled at this frequency and the default velocity. */
const REFERENCE_FREQUENCY_HZ = 261.63;
const PITCH_RATIO_RANGE = { min: 1 / 4, max: 16 };
const MIN_VELOCITY_GAIN = 0.04;
const MAX_BRIGHTNESS = 1.5;

function getPitchRatio(note: Note): number {
  return clampToRange(note.frequencyHz / REFERENCE_FREQUENCY_HZ, PITCH_RATIO_RANGE);
}

export function getVelocityGain(note: Note): number {
  return MIN_VELOCITY_GAIN + (1 - MIN_VELOCITY_GAIN) * (note.velocity / VELOCITY_RANGE.max) ** 1.5;
}

/**
 * Returns the relative level of the overtones. It rises with velocity and falls with pitch, so
 * that bass notes are audible on a phone speaker and treble notes are not shrill.
 */
export function getBrightness(note: Note): number {
  return Math.min(MAX_BRIGHTNESS, note.velocity / DEFAULT_VELOCITY / getPitchRatio(note) ** 0.25);
}

/** Returns the factor on the decay times of a struck sound: it halves every two octaves. */
export function getDecayScale(note: Note): number {
  return 1 / Math.sqrt(getPitchRatio(note));
}

export function getHammerPlaybackRate(note: Note): number {
  return Math.cbrt(getPitchRatio(note));
}
