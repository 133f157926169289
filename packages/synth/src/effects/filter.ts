import { convertRatioToCents, FX_RANGES, type FxState } from '@kleisma/core';

import { smoothParameter } from '../automation';

/** The Q of a low-pass BiquadFilterNode is in decibels; -3 dB gives a flat passband. */
const Q_DB_RANGE = { min: -3, max: 18 };

interface Filter {
  node: AudioNode;
  setFx: (fx: FxState) => void;
}

function getQDb({ resonance }: FxState): number {
  return Q_DB_RANGE.min + resonance * (Q_DB_RANGE.max - Q_DB_RANGE.min);
}

/** The cutoff is set through `detune`, so that a change sweeps evenly in pitch. */
function getDetuneCents({ cutoffHz }: FxState): number {
  return convertRatioToCents(cutoffHz, FX_RANGES.cutoffHz.min);
}

export function createFilter(context: BaseAudioContext, initialFx: FxState): Filter {
  const node = new BiquadFilterNode(context, {
    type: 'lowpass',
    frequency: FX_RANGES.cutoffHz.min,
    detune: getDetuneCents(initialFx),
    Q: getQDb(initialFx),
    // Always stereo: a change of channel count would reset the filter's state with a click.
    channelCountMode: 'explicit',
  });
  return {
    node,
    setFx: (fx) => {
      smoothParameter(node.detune, getDetuneCents(fx), context.currentTime);
      smoothParameter(node.Q, getQDb(fx), context.currentTime);
    },
  };
}
