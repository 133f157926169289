import {
  DEFAULT_FX,
  type NotePreview,
  type PlaybackCommand,
  type PlaybackEvent,
} from '@kleisma/core';

import { smoothParameter } from './automation';
import { createEffectsChain } from './effects/effects-chain';
import { createPlayer } from './transport/player';
import { createPreviewSource, createSequenceSource } from './transport/step-source';
import { createDrone } from './voices/drone';
import { createLiveNotes } from './voices/live-notes';
import type { Note } from './voices/note-response';
import { SOUNDS, type Sound } from './voices/sounds';
import type { Voice } from './voices/voice';
import { createVoiceAllocator } from './voices/voice-allocator';

export interface Synth {
  runCommand: (command: PlaybackCommand) => void;
  /** Schedules steps, emits the events that are due and frees silent nodes. Call it every tick. */
  processTick: (outputLatencySeconds: number) => void;
  /** Returns how long the output has been silent with nothing scheduled. */
  getIdleSeconds: () => number;
  preloadRooms: () => void;
}

/** Creates the real-time instrument on `context`. */
export function createSynth(
  context: BaseAudioContext,
  emitEvent: (event: PlaybackEvent) => void,
): Synth {
  const masterVolume = new GainNode(context);
  masterVolume.connect(context.destination);
  const effects = createEffectsChain(masterVolume, { ...DEFAULT_FX, reverbMix: 0 });
  const allocator = createVoiceAllocator(effects.input);
  const liveNotes = createLiveNotes(context, allocator, (voiceId) =>
    emitEvent({ type: 'voiceStolen', voiceId }),
  );
  const drone = createDrone(context, allocator);
  const sequencePlayer = createPlayer(context, startNotes);
  const previewPlayer = createPlayer(context, startNotes);
  const players = [sequencePlayer, previewPlayer];
  let sound = SOUNDS.sine;
  let lastActiveTime = 0;

  function startNotes(notes: Note[], time: number): Voice[] {
    return allocator.startNotes(sound, notes, time);
  }

  function isActive(): boolean {
    return allocator.getVoiceCount() > 0 || players.some((player) => player.getTransport());
  }

  function setSound(newSound: Sound): void {
    sound = newSound;
    drone.setSound(sound);
    for (const player of players) player.getTransport()?.rescheduleSteps();
  }

  function setMasterVolume(volume: number): void {
    // The square approximates perceived loudness.
    const gain = volume ** 2;
    // On a suspended clock, smoothing would start the next note at the previous volume.
    if (context.state === 'running') smoothParameter(masterVolume.gain, gain, context.currentTime);
    else masterVolume.gain.setValueAtTime(gain, context.currentTime);
  }

  function startPreview(preview: NotePreview): void {
    const { previewId, frequenciesHz } = preview;
    previewPlayer.startPlayback(createPreviewSource(preview), (noteIndex) => {
      if (noteIndex < frequenciesHz.length) {
        emitEvent({ type: 'previewNote', previewId, noteIndex });
      } else if (noteIndex === frequenciesHz.length) {
        previewPlayer.stopPlayback();
        emitEvent({ type: 'previewEnd', previewId });
      }
    });
  }

  function stopAll(): void {
    for (const player of players) player.stopPlayback();
    liveNotes.releaseAllNotes();
    drone.setFrequency(null, sound);
    allocator.fadeOutAll();
    effects.clearEchoes();
  }

  function runCommand(command: PlaybackCommand): void {
    switch (command.type) {
      case 'noteOn': {
        const note = { frequencyHz: command.freqHz, velocity: command.velocity };
        return liveNotes.startNote(command.voiceId, sound, note);
      }
      case 'noteOff':
        return liveNotes.releaseNote(command.voiceId);
      case 'glideTo':
        return liveNotes.glideNote(command.voiceId, command.freqHz, command.ms / 1000);
      case 'setFx':
        return effects.setFx(command.fx);
      case 'setSound':
        return setSound(SOUNDS[command.sound]);
      case 'setMasterVolume':
        return setMasterVolume(command.volume);
      case 'setDrone':
        return drone.setFrequency(command.freqHz, sound);
      case 'startPreview':
        return startPreview(command.preview);
      case 'stopPreview':
        return previewPlayer.stopPlayback();
      case 'startSequence':
        return sequencePlayer.startPlayback(createSequenceSource(command.sequence), (stepIndex) =>
          emitEvent({ type: 'step', stepIndex }),
        );
      case 'updateSequence':
        return sequencePlayer.getTransport()?.replaceSource(createSequenceSource(command.sequence));
      case 'stopSequence':
        return sequencePlayer.stopPlayback();
      case 'stopAll':
        return stopAll();
    }
  }

  return {
    runCommand,
    processTick: (outputLatencySeconds) => {
      for (const player of players) player.advanceTo(context.currentTime - outputLatencySeconds);
      if (isActive()) lastActiveTime = context.currentTime;
      allocator.removeEndedVoices();
      effects.removeSilentNodes();
    },
    getIdleSeconds: () => {
      const silenceTime = lastActiveTime + effects.getTailSeconds();
      return isActive() ? 0 : Math.max(0, context.currentTime - silenceTime);
    },
    preloadRooms: effects.preloadRooms,
  };
}
