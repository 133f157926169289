import { FX_RANGES, type FxState } from '@kleisma/core';

import { getSettlingSeconds, smoothParameter, SMOOTHING_SECONDS } from '../automation';

const MAX_DELAY_SECONDS = FX_RANGES.delayMs.max / 1000;
const CROSS_FADE_SECONDS = getSettlingSeconds(SMOOTHING_SECONDS);
/** A cross-fade that starts sooner than this may already be running on the audio thread. */
const MIN_LEAD_SECONDS = 0.02;
const DAMPING_CUTOFF_HZ = 5000;
const MAX_WET_GAIN = 0.7;
const INAUDIBLE_GAIN = 0.001;

interface Delay {
  setFx: (fx: FxState) => void;
  /** Fades the echoes out and returns the time from which they are silent. */
  fadeOut: () => number;
  disconnectNodes: () => void;
}

/** FxState has no delay mix: the wet level follows the feedback, and zero feedback is dry. */
function getWetGain({ delayFeedback }: FxState): number {
  return MAX_WET_GAIN * Math.sqrt(delayFeedback);
}

/** Returns how long the echoes take to decay by 60 dB. */
export function getDelayTailSeconds({ delayMs, delayFeedback }: FxState): number {
  if (delayFeedback === 0) return 0;
  const echoCount = 1 + Math.log(INAUDIBLE_GAIN) / Math.log(delayFeedback);
  return (echoCount * delayMs) / 1000;
}

/**
 * Adds echoes of `source` to `destination`. Moving `delayTime` would bend their pitch, so a change
 * of time cross-fades between two taps.
 */
export function createDelay(source: AudioNode, destination: AudioNode, initialFx: FxState): Delay {
  const { context } = source;
  const input = new GainNode(context, { gain: 0, channelCount: 1, channelCountMode: 'explicit' });
  // `source` may be in mid-note, and an abrupt start would be echoed as a click.
  smoothParameter(input.gain, 1, context.currentTime);
  const damping = new BiquadFilterNode(context, { frequency: DAMPING_CUTOFF_HZ, Q: -3 });
  const feedback = new GainNode(context, { gain: initialFx.delayFeedback });
  const wet = new GainNode(context, { gain: getWetGain(initialFx) });
  let { delayMs } = initialFx;
  let crossFadeTime = -Infinity;
  let [activeTap, mutedTap] = [1, 0].map((gain) => {
    const line = new DelayNode(context, {
      delayTime: delayMs / 1000,
      maxDelayTime: MAX_DELAY_SECONDS,
    });
    const level = new GainNode(context, { gain });
    input.connect(line).connect(level).connect(damping);
    return { line, level };
  });
  source.connect(input);
  damping.connect(feedback).connect(input);
  damping.connect(wet).connect(destination);

  /** Cross-fades never overlap. During a drag, the one that is queued takes the latest time. */
  function setDelayMs(newDelayMs: number): void {
    delayMs = newDelayMs;
    const isCrossFadeQueued = crossFadeTime > context.currentTime + MIN_LEAD_SECONDS;
    if (!isCrossFadeQueued) {
      crossFadeTime = Math.max(
        context.currentTime + MIN_LEAD_SECONDS,
        crossFadeTime + CROSS_FADE_SECONDS,
      );
      [activeTap, mutedTap] = [mutedTap, activeTap];
      smoothParameter(activeTap.level.gain, 1, crossFadeTime);
      smoothParameter(mutedTap.level.gain, 0, crossFadeTime);
    }
    activeTap.line.delayTime.setValueAtTime(delayMs / 1000, crossFadeTime);
  }

  return {
    setFx: (fx) => {
      smoothParameter(feedback.gain, fx.delayFeedback, context.currentTime);
      smoothParameter(wet.gain, getWetGain(fx), context.currentTime);
      if (fx.delayMs !== delayMs) setDelayMs(fx.delayMs);
    },
    fadeOut: () => {
      smoothParameter(wet.gain, 0, context.currentTime);
      return context.currentTime + CROSS_FADE_SECONDS;
    },
    disconnectNodes: () => {
      source.disconnect(input);
      feedback.disconnect();
      wet.disconnect();
    },
  };
}
