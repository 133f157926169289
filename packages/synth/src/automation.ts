/** The time constant of a parameter change: short enough to feel immediate, too long to click. */
export const SMOOTHING_SECONDS = 0.012;

/** Returns how long an exponential approach takes to come within -78 dB of its target. */
export function getSettlingSeconds(timeConstantSeconds: number): number {
  return 9 * timeConstantSeconds;
}

/** Unlike a linear ramp, an exponential approach does not click when `time` has already passed. */
export function smoothParameter(parameter: AudioParam, value: number, time: number): void {
  parameter.setTargetAtTime(value, time, SMOOTHING_SECONDS);
}
