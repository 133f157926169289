import { getSeededRandom } from '@kleisma/core';

import { getLowPassCoefficient } from '../low-pass-coefficient';
import { SOUNDS, type SoundLayer } from './sounds';

const HAMMER = { seed: 88, durationSeconds: 0.06, decaySeconds: 0.009, cutoffHz: 600, gain: 3.5 };

/** The sample data that all voices of one AudioContext share. */
export interface Waveforms {
  periodicWaves: ReadonlyMap<SoundLayer, PeriodicWave>;
  hammerBuffer: AudioBuffer;
}

/**
 * Quadratic phases lower the peak level of the sum. A harmonic has the same phase in every layer,
 * so layers add without cancelling.
 */
function createPeriodicWave(context: BaseAudioContext, { harmonics }: SoundLayer): PeriodicWave {
  return new PeriodicWave(context, {
    real: [0, ...harmonics.map((amplitude, index) => amplitude * Math.sin(index ** 2))],
    imag: [0, ...harmonics.map((amplitude, index) => amplitude * Math.cos(index ** 2))],
    disableNormalization: true,
  });
}

/** Creates a decaying burst of noise, filtered by two one-pole low-pass stages. */
function createHammerBuffer(context: BaseAudioContext): AudioBuffer {
  const { sampleRate } = context;
  const buffer = context.createBuffer(
    1,
    Math.ceil(HAMMER.durationSeconds * sampleRate),
    sampleRate,
  );
  const samples = buffer.getChannelData(0);
  const coefficient = getLowPassCoefficient(HAMMER.cutoffHz, sampleRate);
  let firstStage = 0;
  let secondStage = 0;
  for (let index = 0; index < samples.length; index += 1) {
    firstStage += coefficient * (2 * getSeededRandom(HAMMER.seed, index) - 1 - firstStage);
    secondStage += coefficient * (firstStage - secondStage);
    samples[index] =
      HAMMER.gain * secondStage * Math.exp(-index / sampleRate / HAMMER.decaySeconds);
  }
  return buffer;
}

export function createWaveforms(context: BaseAudioContext): Waveforms {
  const layers = Object.values(SOUNDS).flatMap((sound) => sound.layers);
  return {
    periodicWaves: new Map(layers.map((layer) => [layer, createPeriodicWave(context, layer)])),
    hammerBuffer: createHammerBuffer(context),
  };
}
