import type { FxState } from '@kleisma/core';

import { getSettlingSeconds, smoothParameter, SMOOTHING_SECONDS } from '../automation';
import { createRoomOutput, type Room } from './room';

/** A small room, a hall and a cathedral, at `reverbSize` 0, 0.5 and 1. */
const ROOMS: readonly Room[] = [
  { decaySeconds: 0.6, preDelaySeconds: 0.005 },
  { decaySeconds: 2, preDelaySeconds: 0.018 },
  { decaySeconds: 6, preDelaySeconds: 0.04 },
];

interface Reverb {
  setFx: (fx: FxState) => void;
  /** Builds the unused convolvers too. Building one during playback would block the scheduler. */
  preloadRooms: () => void;
  /** A convolver uses the CPU for as long as its input is connected, even at zero gain. */
  disconnectSilentRooms: () => void;
}

interface RoomBranch {
  room: Room;
  send: GainNode;
  /** `null` until the room is loaded. */
  output: AudioNode | null;
  isConnected: boolean;
  /** The time from which `send` is silent; `Infinity` while the room is in use. */
  silenceTime: number;
}

function getDryGain({ reverbMix }: FxState): number {
  return Math.cos((reverbMix * Math.PI) / 2);
}

/** Cross-fades at equal power between the two rooms on either side of `reverbSize`. */
function getSendGain({ reverbSize, reverbMix }: FxState, roomIndex: number): number {
  const distance = Math.abs(reverbSize * (ROOMS.length - 1) - roomIndex);
  return Math.sqrt(Math.max(0, 1 - distance)) * Math.sin((reverbMix * Math.PI) / 2);
}

export function getReverbTailSeconds(fx: FxState): number {
  return Math.max(
    ...ROOMS.map((room, index) => (getSendGain(fx, index) > 0 ? room.decaySeconds : 0)),
  );
}

/**
 * Mixes `source` and its reverberation into `destination`. Replacing a convolver's buffer clicks,
 * so the size is set by cross-fading the inputs of fixed convolvers.
 */
export function createReverb(
  source: AudioNode,
  destination: AudioNode,
  initialFx: FxState,
): Reverb {
  const { context } = source;
  const dry = new GainNode(context, { gain: getDryGain(initialFx) });
  source.connect(dry).connect(destination);

  const branches = ROOMS.map((room): RoomBranch => {
    const send = new GainNode(context, { gain: 0, channelCount: 1, channelCountMode: 'explicit' });
    return { room, send, output: null, isConnected: false, silenceTime: 0 };
  });

  function loadRoom(branch: RoomBranch): AudioNode {
    branch.output ??= createRoomOutput(branch.send, branch.room);
    return branch.output;
  }

  /** Loading leaves the output unconnected, or an unused room would process silence at startup. */
  function connectRoom(branch: RoomBranch): void {
    loadRoom(branch).connect(destination);
    source.connect(branch.send);
    branch.isConnected = true;
  }

  function setSendGain(branch: RoomBranch, gain: number): void {
    if (gain > 0) {
      if (!branch.isConnected) connectRoom(branch);
      branch.silenceTime = Infinity;
    } else if (branch.silenceTime === Infinity) {
      branch.silenceTime = context.currentTime + getSettlingSeconds(SMOOTHING_SECONDS);
    }
    if (branch.isConnected) smoothParameter(branch.send.gain, gain, context.currentTime);
  }

  function setFx(fx: FxState): void {
    smoothParameter(dry.gain, getDryGain(fx), context.currentTime);
    branches.forEach((branch, roomIndex) => setSendGain(branch, getSendGain(fx, roomIndex)));
  }

  setFx(initialFx);
  return {
    setFx,
    preloadRooms: () => branches.forEach(loadRoom),
    disconnectSilentRooms: () => {
      for (const branch of branches) {
        if (!branch.isConnected || context.currentTime < branch.silenceTime) continue;
        source.disconnect(branch.send);
        branch.isConnected = false;
      }
    },
  };
}
