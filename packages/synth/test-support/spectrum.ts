// Each access to a global is slow inside Jest's sandbox.
const { atan2, cos, floor, hypot, log2, PI, round, sin } = Math;

/** An in-place radix-2 FFT of `real`, whose length is a power of two. `imaginary` starts as 0. */
function transformInPlace(real: Float64Array, imaginary: Float64Array) {
  const { length } = real;
  for (let index = 1, reversed = 0; index < length; index += 1) {
    let bit = length >> 1;
    for (; reversed & bit; bit >>= 1) reversed ^= bit;
    reversed ^= bit;
    if (index < reversed) [real[index], real[reversed]] = [real[reversed], real[index]];
  }
  for (let half = 1; half < length; half *= 2) {
    for (let offset = 0; offset < half; offset += 1) {
      const cosine = cos((PI * offset) / half);
      const sine = -sin((PI * offset) / half);
      for (let even = offset; even < length; even += 2 * half) {
        const odd = even + half;
        const oddReal = real[odd] * cosine - imaginary[odd] * sine;
        const oddImaginary = real[odd] * sine + imaginary[odd] * cosine;
        real[odd] = real[even] - oddReal;
        imaginary[odd] = imaginary[even] - oddImaginary;
        real[even] += oddReal;
        imaginary[even] += oddImaginary;
      }
    }
  }
}

const WINDOW_MEAN = 0.35875;

/** Applies a Blackman-Harris window, scaled so that a sine's peak bin is about its amplitude. */
function applyWindow(samples: Float32Array) {
  return Float64Array.from(samples).map((sample, index) => {
    const angle = (2 * PI * index) / samples.length;
    const weight =
      WINDOW_MEAN - 0.48829 * cos(angle) + 0.14128 * cos(2 * angle) - 0.01168 * cos(3 * angle);
    return (2 * sample * weight) / (WINDOW_MEAN * samples.length);
  });
}

function getSpectrum(samples: Float32Array, sampleRateHz: number) {
  const length = 2 ** floor(log2(samples.length));
  const real = applyWindow(samples.subarray(0, length));
  const imaginary = new Float64Array(length);
  transformInPlace(real, imaginary);
  const magnitudes = real.subarray(0, length / 2).map((value, bin) => hypot(value, imaginary[bin]));
  return { magnitudes, binHz: sampleRateHz / length };
}

/** Returns the amplitude of `frequencyHz` in `samples`, and its phase in cycles. */
export function measurePartial(samples: Float32Array, sampleRateHz: number, frequencyHz: number) {
  let real = 0;
  let imaginary = 0;
  applyWindow(samples).forEach((sample, index) => {
    const angle = (2 * PI * frequencyHz * index) / sampleRateHz;
    real += sample * cos(angle);
    imaginary -= sample * sin(angle);
  });
  return { amplitude: hypot(real, imaginary), phase: atan2(imaginary, real) / (2 * PI) };
}

/**
 * Returns the frequency of the strongest partial: the FFT peak, refined by the phase advance
 * between two overlapping windows. One second of a steady tone is measured within 0.001 cent.
 */
export function measureFrequencyHz(samples: Float32Array, sampleRateHz: number) {
  const { magnitudes, binHz } = getSpectrum(samples, sampleRateHz);
  const peakBin = magnitudes.reduce(
    (best, value, bin) => (value > magnitudes[best] ? bin : best),
    0,
  );
  const peakHz = peakBin * binHz;
  const hopLength = floor(samples.length / 4);
  const hopSeconds = hopLength / sampleRateHz;
  const first = measurePartial(samples.subarray(0, -hopLength), sampleRateHz, peakHz);
  const second = measurePartial(samples.subarray(hopLength), sampleRateHz, peakHz);
  const extraCycles = second.phase - first.phase - peakHz * hopSeconds;
  return peakHz + (extraCycles - round(extraCycles)) / hopSeconds;
}

/** Returns the magnitude-weighted mean frequency, a measure of brightness. */
export function measureCentroidHz(samples: Float32Array, sampleRateHz: number) {
  const { magnitudes, binHz } = getSpectrum(samples, sampleRateHz);
  const weightedSum = magnitudes.reduce((sum, magnitude, bin) => sum + magnitude * bin * binHz, 0);
  return weightedSum / magnitudes.reduce((sum, magnitude) => sum + magnitude, 0);
}

/** Returns those of `candidatesHz` whose amplitude in `samples` is above -40 dBFS. */
export function listAudiblePartialsHz(
  samples: Float32Array,
  sampleRateHz: number,
  candidatesHz: number[],
) {
  return candidatesHz.filter((hz) => measurePartial(samples, sampleRateHz, hz).amplitude > 0.01);
}
