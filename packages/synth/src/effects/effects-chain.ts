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

/** Builds filter → delay → reverb → limiter → `destination`. */
export function createEffectsChain(destination: AudioNode, initialFx: FxState): EffectsChain {
  const { context } = destination;
  let fx = initialFx;
  const filter = createFilter(context, fx);
  const reverbInput = filter.node.connect(new GainNode(context));
  const reverb = createReverb(reverbInput, createLimiter(destination), fx);
  let delay = createDelay(filter.node, reverbInput, fx);
  // A DelayNode cannot be emptied, so a cleared delay is faded out and replaced at this time.
  let delayReplacementTime: number | null = null;

  return {
    input: filter.node,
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
      delay = createDelay(filter.node, reverbInput, fx);
      delayReplacementTime = null;
    },
  };
}
