const COMPRESSOR_OPTIONS = { threshold: -6, ratio: 20, knee: 0, attack: 0.001 };
/** DynamicsCompressorNode always applies makeup gain; this is its value for the options above. */
const MAKEUP_GAIN_DB = 3.42;
const RELEASE_SECONDS = 0.25;
const WARM_UP_RELEASE_SECONDS = 0.001;
const WARM_UP_SECONDS = 0.02;
const MAX_LINEAR_AMPLITUDE = 0.7;
/** Just below -1 dBFS. */
const CEILING_AMPLITUDE = 0.89;
const CURVE_LENGTH = 2049;

/** The look-ahead of DynamicsCompressorNode, by which it delays the signal. */
export const LIMITER_LATENCY_SECONDS = 0.006;

function applySoftClip(sample: number): number {
  const excess = Math.abs(sample) - MAX_LINEAR_AMPLITUDE;
  if (excess <= 0) return sample;
  const headroom = CEILING_AMPLITUDE - MAX_LINEAR_AMPLITUDE;
  return Math.sign(sample) * (MAX_LINEAR_AMPLITUDE + headroom * Math.tanh(excess / headroom));
}

/** Returns the input of a limiter that keeps peaks below -1 dBFS and leaves one note undistorted. */
export function createLimiter(destination: AudioNode): AudioNode {
  const { context } = destination;
  // A new compressor starts at full attenuation. A slow release would fade the first note in.
  const compressor = new DynamicsCompressorNode(context, {
    ...COMPRESSOR_OPTIONS,
    release: WARM_UP_RELEASE_SECONDS,
  });
  const curve = Float32Array.from({ length: CURVE_LENGTH }, (_, index) =>
    applySoftClip((2 * index) / (CURVE_LENGTH - 1) - 1),
  );
  compressor
    .connect(new GainNode(context, { gain: 10 ** (-MAKEUP_GAIN_DB / 20) }))
    .connect(new WaveShaperNode(context, { curve }))
    .connect(destination);
  compressor.release.setValueAtTime(RELEASE_SECONDS, context.currentTime + WARM_UP_SECONDS);
  return compressor;
}
