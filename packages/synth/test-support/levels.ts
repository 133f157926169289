// Each access to a global is slow inside Jest's sandbox.
const { abs, cos, log10, max, PI, sin, sqrt } = Math;

const CLICK_CUTOFF_HZ = 6000;
/** The four second-order sections of an 8th-order Butterworth filter. */
const BUTTERWORTH_Q_VALUES = [0.5098, 0.6013, 0.9, 2.5629];

export function convertToDb(amplitude: number) {
  return 20 * log10(amplitude);
}

/** Returns the RMS level in dBFS; `-Infinity` for digital silence. */
export function measureLevelDb(samples: Float32Array) {
  return convertToDb(sqrt(samples.reduce((sum, sample) => sum + sample ** 2, 0) / samples.length));
}

export function measurePeakDb(samples: Float32Array) {
  return convertToDb(samples.reduce((peak, sample) => max(peak, abs(sample)), 0));
}

function applyHighPass(samples: Float32Array, sampleRateHz: number, q: number) {
  const angle = (2 * PI * CLICK_CUTOFF_HZ) / sampleRateHz;
  const cosine = cos(angle);
  const alpha = sin(angle) / (2 * q);
  const output = new Float32Array(samples.length);
  for (let index = 2; index < samples.length; index += 1) {
    const feedforward =
      ((1 + cosine) / 2) * (samples[index] - 2 * samples[index - 1] + samples[index - 2]);
    const feedback = 2 * cosine * output[index - 1] - (1 - alpha) * output[index - 2];
    output[index] = (feedforward + feedback) / (1 + alpha);
  }
  return output;
}

/** Returns the peak above 6 kHz. `samples` must start silent and hold only tones below 1 kHz. */
export function measureClickDb(samples: Float32Array, sampleRateHz: number) {
  return measurePeakDb(
    BUTTERWORTH_Q_VALUES.reduce((signal, q) => applyHighPass(signal, sampleRateHz, q), samples),
  );
}
