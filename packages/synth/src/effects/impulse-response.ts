import { getSeededRandom } from '@kleisma/core';

import { getLowPassCoefficient } from '../low-pass-coefficient';

export interface Room {
  /** The time in which low frequencies decay by 60 dB. */
  decaySeconds: number;
  preDelaySeconds: number;
}

const CHANNEL_COUNT = 2;
const FINAL_GAIN = 0.001;
const INITIAL_CUTOFF_HZ = 9000;
const FINAL_CUTOFF_HZ = 700;
const UNIFORM_NOISE_POWER = 1 / 3;

/**
 * Fills `samples` with decaying noise whose treble decays faster, as air absorbs it. The noise has
 * unit energy before filtering, so every room returns a note at about its dry level.
 */
function writeDecayingNoise(samples: Float32Array, sampleRateHz: number, seed: number): void {
  const gainRatio = FINAL_GAIN ** (1 / samples.length);
  let gain = Math.sqrt((1 - gainRatio ** 2) / UNIFORM_NOISE_POWER);
  let coefficient = getLowPassCoefficient(INITIAL_CUTOFF_HZ, sampleRateHz);
  const finalCoefficient = getLowPassCoefficient(FINAL_CUTOFF_HZ, sampleRateHz);
  const coefficientRatio = (finalCoefficient / coefficient) ** (1 / samples.length);
  let filteredNoise = 0;
  for (let index = 0; index < samples.length; index += 1) {
    filteredNoise += coefficient * (2 * getSeededRandom(seed, index) - 1 - filteredNoise);
    samples[index] = gain * filteredNoise;
    gain *= gainRatio;
    coefficient *= coefficientRatio;
  }
}

/** Creates a stereo impulse response with uncorrelated channels. It is the same on every call. */
export function createImpulseResponse(context: BaseAudioContext, room: Room): AudioBuffer {
  const { sampleRate } = context;
  const frameCount = Math.round(room.decaySeconds * sampleRate);
  const preDelayFrameCount = Math.round(room.preDelaySeconds * sampleRate);
  const buffer = context.createBuffer(CHANNEL_COUNT, frameCount, sampleRate);
  for (let channelIndex = 0; channelIndex < CHANNEL_COUNT; channelIndex += 1) {
    const samples = buffer.getChannelData(channelIndex).subarray(preDelayFrameCount);
    writeDecayingNoise(samples, sampleRate, frameCount + channelIndex);
  }
  return buffer;
}
