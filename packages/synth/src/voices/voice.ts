import { clampToRange, UNIT_RANGE } from '@kleisma/core';

import { getSettlingSeconds } from '../automation';
import { getVelocityGain } from './note-response';
import { startHammer, startLayer, type VoiceOptions } from './voice-sources';

const FADE_OUT_SECONDS = 0.006;
/** An instant change of frequency clicks. */
const MIN_GLIDE_SECONDS = 0.005;

/** One note, on nodes of its own. Every `time` is in seconds on the audio clock. */
export interface Voice {
  getFrequencyHz: (time: number) => number;
  /** Returns whether the voice is in its release phase and has not been faded out. */
  isReleasing: (time: number) => boolean;
  hasEnded: (time: number) => boolean;
  glideTo: (frequencyHz: number, time: number, durationSeconds: number) => void;
  startRelease: (time: number) => void;
  /** Ends the voice as fast as is possible without a click. Before its start, this cancels it. */
  fadeOut: (time: number) => void;
  disconnectNodes: () => void;
}

export function startVoice(destination: AudioNode, options: VoiceOptions): Voice {
  const { sound, note, startTime } = options;
  const amplifier = new GainNode(destination.context, { gain: 0 });
  amplifier.gain.setTargetAtTime(
    sound.gain * getVelocityGain(note),
    startTime,
    sound.attackSeconds,
  );
  const layers = sound.layers.map((layer) => startLayer(amplifier, layer, options));
  if (sound.isStruck) startHammer(amplifier, options);
  // Connected last, so that all layers start in the same render quantum and stay in phase.
  amplifier.connect(destination);

  let glide = { fromHz: note.frequencyHz, toHz: note.frequencyHz, startTime, seconds: 1 };
  let releaseTime = Infinity;
  let isFadedOut = false;
  let endTime = Math.max(...layers.map((layer) => layer.decayEndTime));

  function getFrequencyHz(time: number): number {
    const fraction = clampToRange((time - glide.startTime) / glide.seconds, UNIT_RANGE);
    return glide.fromHz * (glide.toHz / glide.fromHz) ** fraction;
  }

  function decayToSilence(time: number, timeConstantSeconds: number): void {
    amplifier.gain.cancelScheduledValues(time);
    amplifier.gain.setTargetAtTime(0, time, timeConstantSeconds);
    endTime = Math.min(endTime, time + getSettlingSeconds(timeConstantSeconds));
    for (const layer of layers) layer.oscillator.stop(Math.min(endTime, layer.decayEndTime));
  }

  return {
    getFrequencyHz,
    isReleasing: (time) => !isFadedOut && time >= releaseTime && time < endTime,
    hasEnded: (time) => time >= endTime,
    glideTo: (toHz, time, durationSeconds) => {
      const seconds = Math.max(MIN_GLIDE_SECONDS, durationSeconds);
      glide = { fromHz: getFrequencyHz(time), toHz, startTime: time, seconds };
      for (const { oscillator } of layers) {
        oscillator.frequency.cancelAndHoldAtTime(time);
        oscillator.frequency.setValueAtTime(glide.fromHz, time);
        oscillator.frequency.exponentialRampToValueAtTime(toHz, time + seconds);
      }
    },
    startRelease: (time) => {
      releaseTime = time;
      decayToSilence(time, sound.releaseSeconds);
    },
    fadeOut: (time) => {
      isFadedOut = true;
      decayToSilence(time, FADE_OUT_SECONDS);
    },
    disconnectNodes: () => amplifier.disconnect(),
  };
}
