import {
  compileActiveSequence,
  getActivePattern,
  getActiveScale,
  type AudioEngine,
  type Settings,
  type StudioData,
} from '@kleisma/core';
import { shallow } from 'zustand/shallow';

import type { PlaybackState } from './playback-store';

/** The part of the stores that the engine mirrors. */
export interface EngineState extends Pick<Settings, 'sound' | 'fx' | 'masterVolume'> {
  droneHz: number | null;
  /** The data that the transport plays; `null` while it is stopped. */
  playingData: StudioData | null;
}

export function getEngineState(data: StudioData, playback: PlaybackState): EngineState {
  const { sound, fx, masterVolume, rootHz } = data.settings;
  return {
    sound,
    fx,
    masterVolume,
    droneHz: playback.isDroneOn ? rootHz : null,
    playingData: playback.isSequencePlaying ? data : null,
  };
}

/** Comparing these by reference avoids compiling the sequence on each frame of a pad drag. */
function listSequenceInputs(data: StudioData): unknown[] {
  const { tuningMode, manualTuningId, rootHz, tempo } = data.settings;
  return [getActivePattern(data), getActiveScale(data), tuningMode, manualTuningId, rootHz, tempo];
}

function sendSequence(
  engine: AudioEngine,
  data: StudioData | null,
  sentData: StudioData | null,
): void {
  if (data === null) {
    if (sentData !== null) engine.stopSequence();
  } else if (sentData === null) {
    engine.startSequence(compileActiveSequence(data));
  } else if (!shallow(listSequenceInputs(data), listSequenceInputs(sentData))) {
    engine.updateSequence(compileActiveSequence(data));
  }
}

/** Sends what differs from `sentState`, which is `null` for an engine that has just started. */
export function sendEngineState(
  engine: AudioEngine,
  state: EngineState,
  sentState: EngineState | null,
): void {
  if (state.sound !== sentState?.sound) engine.setSound(state.sound);
  if (!shallow(state.fx, sentState?.fx)) engine.setFx(state.fx);
  if (state.masterVolume !== sentState?.masterVolume) engine.setMasterVolume(state.masterVolume);
  if (state.droneHz !== (sentState?.droneHz ?? null)) engine.setDrone(state.droneHz);
  sendSequence(engine, state.playingData, sentState?.playingData ?? null);
}
