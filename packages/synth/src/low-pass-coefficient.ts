/** Returns the fraction by which a one-pole low-pass moves toward its input on each sample. */
export function getLowPassCoefficient(cutoffHz: number, sampleRateHz: number): number {
  return 1 - Math.exp((-2 * Math.PI * cutoffHz) / sampleRateHz);
}
