import type { AudioEngine } from '../audio/audio-engine';
import { DEFAULT_VELOCITY } from '../patterns/pattern-constants';
import type { SoundId } from '../settings/settings-constants';
import type { PitchContext } from '../tuning/pitch-context';
import type { HeldNote } from './note-state';
import { getKeyFrequencyHz, isKeyPlayable } from './scale-key';

/** The time in which a sounding note follows a change of root or tuning. */
const RETUNE_MS = 30;

export interface LiveVoiceOptions {
  context: PitchContext;
  sound: SoundId;
  /** `null` while glide is off. */
  glideMs: number | null;
}

type LiveNoteEngine = Pick<AudioEngine, 'noteOn' | 'noteOff' | 'glideTo'>;

interface LiveVoice {
  voiceId: string;
  note: HeldNote;
  frequencyHz: number;
  sound: SoundId;
}

/** Sends the engine calls that make its live voices match a list of notes. */
export class LiveVoiceDriver {
  private readonly engine: LiveNoteEngine;
  private readonly voiceIdPrefix: string;
  private voices: LiveVoice[] = [];
  private startedVoiceCount = 0;
  /** The pitch of the most recent note, where the next glide starts. */
  private previousFrequencyHz: number | null = null;

  constructor(engine: LiveNoteEngine, voiceIdPrefix: string) {
    this.engine = engine;
    this.voiceIdPrefix = voiceIdPrefix;
  }

  syncVoices(soundingNotes: readonly HeldNote[], options: LiveVoiceOptions): void {
    // A glide from an unplayable pitch would start no voice and silence the next note too.
    const notes = soundingNotes.filter((note) => isKeyPlayable(options.context, note.key));
    if (options.glideMs !== null && this.isLegatoChange(notes)) {
      this.voices = [this.glideVoice(this.voices[0], notes[0], options.context, options.glideMs)];
    } else {
      this.replaceVoices(notes, options);
    }
    this.previousFrequencyHz = this.voices.at(-1)?.frequencyHz ?? this.previousFrequencyHz;
  }

  /** Removes a voice that the engine has ended. Returns its note, or `null` for an unknown id. */
  removeVoice(voiceId: string): HeldNote | null {
    const removedVoice = this.voices.find((voice) => voice.voiceId === voiceId);
    this.voices = this.voices.filter((voice) => voice !== removedVoice);
    return removedVoice?.note ?? null;
  }

  /** Returns whether one note directly follows another that a pointer was holding. */
  private isLegatoChange(notes: readonly HeldNote[]): boolean {
    if (this.voices.length !== 1 || notes.length !== 1) return false;
    const previousNote = this.voices[0].note;
    return previousNote.noteId !== notes[0].noteId && !previousNote.isLatched;
  }

  private replaceVoices(notes: readonly HeldNote[], options: LiveVoiceOptions): void {
    const noteIds = notes.map((note) => note.noteId);
    const continuingVoices = this.voices.filter(
      (voice) => noteIds.includes(voice.note.noteId) && voice.sound === options.sound,
    );
    // Releasing first keeps the engine from stealing a voice that continues.
    for (const voice of this.voices) {
      if (!continuingVoices.includes(voice)) this.engine.noteOff(voice.voiceId);
    }
    this.voices = notes.map((note) => {
      const voice = continuingVoices.find((candidate) => candidate.note.noteId === note.noteId);
      return voice
        ? this.glideVoice(voice, note, options.context, RETUNE_MS)
        : this.startVoice(note, options);
    });
  }

  private startVoice(note: HeldNote, { context, sound, glideMs }: LiveVoiceOptions): LiveVoice {
    this.startedVoiceCount += 1;
    const voiceId = `${this.voiceIdPrefix}-${this.startedVoiceCount}`;
    const frequencyHz = getKeyFrequencyHz(context, note.key);
    if (glideMs === null || this.previousFrequencyHz === null) {
      this.engine.noteOn(frequencyHz, DEFAULT_VELOCITY, voiceId);
    } else {
      this.engine.noteOn(this.previousFrequencyHz, DEFAULT_VELOCITY, voiceId);
      this.engine.glideTo(voiceId, frequencyHz, glideMs);
    }
    return { voiceId, note, frequencyHz, sound };
  }

  private glideVoice(
    voice: LiveVoice,
    note: HeldNote,
    context: PitchContext,
    glideMs: number,
  ): LiveVoice {
    const frequencyHz = getKeyFrequencyHz(context, note.key);
    if (frequencyHz !== voice.frequencyHz) this.engine.glideTo(voice.voiceId, frequencyHz, glideMs);
    return { ...voice, note, frequencyHz };
  }
}
