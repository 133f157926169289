import type { FxState } from '@kleisma/core';

import { createDelay, getDelayTailSeconds } from './delay';
import { createFilter } from './filter';
import { createLimiter } from './limiter';
import { createReverb, getReverbTailSeconds } from './reverb';

interface EffectsChain {
  input: AudioNode;
  setFx: (fx: FxState) => void;
  getTailSeconds: () => number;
  preloadRooms: () => void;
  /** Ends the current echoes, which at full feedback would last more than a minute. */
  clearEchoes: () => void;
  removeSilentNodes: () => void;
}

/** Returns how long the output can stay audible after the input has become silent. */
export function getEffectsTailSeconds(fx: FxState): number {
  return getDelayTailSeconds(fx) + getReverbTailSeconds(fx);
}

/**
 * Builds delay → reverb → filter → limiter → `destination`. In this order, a change of cutoff also
 * applies to the echoes and the reverb tail that are already sounding.
 */
export function createEffectsChain(destination: AudioNode, initialFx: FxState): EffectsChain {
  const { context } = destination;
  let fx = initialFx;
  const filter = createFilter(context, fx);
  filter.node.connect(createLimiter(destination));
  const input = new GainNode(context);
  const reverbInput = input.connect(new GainNode(context));
  const reverb = createReverb(reverbInput, filter.node, fx);
  let delay = createDelay(input, reverbInput, fx);
  // A DelayNode cannot be emptied, so a cleared delay is faded out and replaced at this time.
  let delayReplacementTime: number | null = null;

  return {
    input,
    setFx: (newFx) => {
      fx = newFx;
      filter.setFx(fx);
      reverb.setFx(fx);
      if (delayReplacementTime === null) delay.setFx(fx);
    },
    getTailSeconds: () => getEffectsTailSeconds(fx),
    preloadRooms: reverb.preloadRooms,
    clearEchoes: () => {
      delayReplacementTime = delay.fadeOut();
    },
    removeSilentNodes: () => {
      reverb.disconnectSilentRooms();
      if (delayReplacementTime === null || context.currentTime < delayReplacementTime) return;
      delay.disconnectNodes();
      delay = createDelay(input, reverbInput, fx);
      delayReplacementTime = null;
    },
  };
}
