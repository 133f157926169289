import { MAX_LIVE_NOTE_COUNT } from '@kleisma/core';

import type { Note } from './note-response';
import type { Sound } from './sounds';
import type { Voice } from './voice';
import type { VoiceAllocator } from './voice-allocator';

/** Note-on and note-off can arrive together, for example while the AudioContext resumes. */
const MIN_NOTE_SECONDS = 0.05;

interface HeldNote {
  voice: Voice;
  sound: Sound;
  velocity: number;
  minReleaseTime: number;
}

interface LiveNotes {
  startNote: (voiceId: string, sound: Sound, note: Note) => void;
  releaseNote: (voiceId: string) => void;
  glideNote: (voiceId: string, frequencyHz: number, durationSeconds: number) => void;
  releaseAllNotes: () => void;
}

/** Tracks the notes that the player holds, by the `voiceId` that the app gave each. */
export function createLiveNotes(
  context: BaseAudioContext,
  allocator: VoiceAllocator,
  onVoiceStolen: (voiceId: string) => void,
): LiveNotes {
  const heldNotes = new Map<string, HeldNote>();

  function fadeOutNote(voiceId: string): void {
    heldNotes.get(voiceId)?.voice.fadeOut(context.currentTime);
    heldNotes.delete(voiceId);
  }

  function stealOldestVoice(): void {
    const [oldestVoiceId] = heldNotes.keys();
    fadeOutNote(oldestVoiceId);
    onVoiceStolen(oldestVoiceId);
  }

  function startNote(voiceId: string, sound: Sound, note: Note): void {
    fadeOutNote(voiceId);
    const [voice] = allocator.startNotes(sound, [note], context.currentTime);
    if (!voice) return;
    if (heldNotes.size === MAX_LIVE_NOTE_COUNT) stealOldestVoice();
    const minReleaseTime = context.currentTime + MIN_NOTE_SECONDS;
    heldNotes.set(voiceId, { voice, sound, velocity: note.velocity, minReleaseTime });
  }

  function releaseNote(voiceId: string): void {
    const heldNote = heldNotes.get(voiceId);
    heldNote?.voice.startRelease(Math.max(context.currentTime, heldNote.minReleaseTime));
    heldNotes.delete(voiceId);
  }

  function glideNote(voiceId: string, frequencyHz: number, durationSeconds: number): void {
    // Sustaining the previous pitch under an unplayable key would be a wrong note.
    if (!allocator.isPlayable(frequencyHz)) releaseNote(voiceId);
    const heldNote = heldNotes.get(voiceId);
    if (!heldNote) return;

    // A struck sound is retriggered, or a legato phrase would decay to silence.
    const { voice, sound, velocity, minReleaseTime } = heldNote;
    if (sound.isStruck && context.currentTime > minReleaseTime) {
      startNote(voiceId, sound, {
        frequencyHz: voice.getFrequencyHz(context.currentTime),
        velocity,
      });
    }
    heldNotes.get(voiceId)?.voice.glideTo(frequencyHz, context.currentTime, durationSeconds);
  }

  return {
    startNote,
    releaseNote,
    glideNote,
    releaseAllNotes: () => [...heldNotes.keys()].forEach(releaseNote),
  };
}
