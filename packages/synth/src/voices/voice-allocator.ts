import { isInRange, PLAYABLE_HZ_RANGE } from '@kleisma/core';

import type { Note } from './note-response';
import type { Sound } from './sounds';
import { startVoice, type Voice } from './voice';
import { createWaveforms } from './waveforms';

/** These two limits bound the load on the audio thread without dropping a note. */
const MAX_RELEASING_VOICE_COUNT = 16;
const MAX_LAYERED_CHORD_SIZE = 16;

export interface VoiceAllocator {
  isPlayable: (frequencyHz: number) => boolean;
  /** Starts one new voice for each playable note. */
  startNotes: (sound: Sound, notes: readonly Note[], startTime: number) => Voice[];
  fadeOutAll: () => void;
  removeEndedVoices: () => void;
  getVoiceCount: () => number;
}

export function createVoiceAllocator(destination: AudioNode): VoiceAllocator {
  const { context } = destination;
  const waveforms = createWaveforms(context);
  const voices = new Set<Voice>();

  function isPlayable(frequencyHz: number): boolean {
    return isInRange(frequencyHz, PLAYABLE_HZ_RANGE) && frequencyHz < context.sampleRate / 2;
  }

  /** A releasing voice at the pitch of a new note is ended, because the two could cancel. */
  function limitReleasingVoices(notes: readonly Note[], time: number): void {
    const newestFirst = [...voices].filter((voice) => voice.isReleasing(time)).reverse();
    newestFirst.forEach((voice, index) => {
      const frequencyHz = voice.getFrequencyHz(time);
      const isRepeated = notes.some((note) => note.frequencyHz === frequencyHz);
      if (isRepeated || index >= MAX_RELEASING_VOICE_COUNT) voice.fadeOut(time);
    });
  }

  return {
    isPlayable,
    startNotes: (fullSound, notes, startTime) => {
      limitReleasingVoices(notes, startTime);
      const isCluster = notes.length > MAX_LAYERED_CHORD_SIZE;
      const sound = isCluster ? { ...fullSound, layers: [fullSound.layers[0]] } : fullSound;
      const newVoices = notes
        .filter((note) => isPlayable(note.frequencyHz))
        .map((note) => startVoice(destination, { waveforms, sound, note, startTime }));
      for (const voice of newVoices) voices.add(voice);
      return newVoices;
    },
    fadeOutAll: () => {
      for (const voice of voices) voice.fadeOut(context.currentTime);
    },
    removeEndedVoices: () => {
      const { currentTime } = context;
      for (const voice of voices) {
        if (!voice.hasEnded(currentTime)) continue;
        voice.disconnectNodes();
        voices.delete(voice);
      }
    },
    getVoiceCount: () => voices.size,
  };
}
