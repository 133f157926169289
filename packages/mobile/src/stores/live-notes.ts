import {
  cancelPointers,
  EMPTY_NOTE_STATE,
  isKeyPlayable,
  liftPointer,
  listSoundingNotes,
  pressKey,
  releaseNotes,
  slideToKey,
  type AudioEngineEvent,
  type HeldNote,
  type LiveVoiceDriver,
  type LiveVoiceOptions,
  type NoteState,
  type PlayMode,
  type ScaleKey,
} from '@kleisma/core';
import { createStore, type StoreApi } from 'zustand';

const TAPPED_NOTE_MS = 450;

export interface LiveNoteOptions extends LiveVoiceOptions {
  isHoldOn: boolean;
}

/** Plays the keys under a set of pointers. A `null` key is a position outside every key. */
export interface LiveNotes {
  store: StoreApi<{ soundingNotes: readonly HeldNote[] }>;
  pressKey: (pointerId: number, key: ScaleKey | null) => void;
  slideToKey: (pointerId: number, key: ScaleKey | null) => void;
  liftPointer: (pointerId: number) => void;
  cancelPointers: () => void;
  /** Presses `key` and lifts it shortly after, for input without a duration, as a screen reader's. */
  tapKey: (key: ScaleKey) => void;
  releaseNotes: (shouldRelease: (note: HeldNote) => boolean) => void;
  releaseAll: () => void;
  setOptions: (options: LiveNoteOptions) => void;
  /** Releases the notes that the engine is not playing, so that their keys do not stay lit. */
  handleEngineEvent: (event: AudioEngineEvent) => void;
}

export function createLiveNotes(
  driver: LiveVoiceDriver,
  initialOptions: LiveNoteOptions,
): LiveNotes {
  const store: LiveNotes['store'] = createStore(() => ({ soundingNotes: EMPTY_NOTE_STATE.notes }));
  let options = initialOptions;
  let state = EMPTY_NOTE_STATE;
  let tapCount = 0;

  function getMode(): PlayMode {
    return { isMonophonic: options.glideMs !== null, isHoldOn: options.isHoldOn };
  }

  function applyState(nextState: NoteState): void {
    state = nextState;
    const soundingNotes = listSoundingNotes(state, getMode());
    driver.syncVoices(soundingNotes, options);
    store.setState({ soundingNotes });
  }

  function canNoteContinue(note: HeldNote): boolean {
    return isKeyPlayable(options.context, note.key) && (options.isHoldOn || !note.isLatched);
  }

  function releaseStolenNote(voiceId: string): void {
    const stolenNote = driver.removeVoice(voiceId);
    if (stolenNote) applyState(releaseNotes(state, (note) => note.noteId === stolenNote.noteId));
  }

  return {
    store,
    pressKey: (pointerId, key) => applyState(pressKey(state, pointerId, key, getMode())),
    slideToKey: (pointerId, key) => {
      const nextState = slideToKey(state, pointerId, key, getMode());
      if (nextState !== state) applyState(nextState);
    },
    liftPointer: (pointerId) => applyState(liftPointer(state, pointerId, getMode())),
    cancelPointers: () => applyState(cancelPointers(state)),
    tapKey: (key) => {
      tapCount += 1;
      // No real pointer has a negative id.
      const pointerId = -tapCount;
      applyState(pressKey(state, pointerId, key, getMode()));
      setTimeout(() => applyState(liftPointer(state, pointerId, getMode())), TAPPED_NOTE_MS);
    },
    releaseNotes: (shouldRelease) => applyState(releaseNotes(state, shouldRelease)),
    releaseAll: () => applyState(EMPTY_NOTE_STATE),
    setOptions: (nextOptions) => {
      const hasScaleChanged = nextOptions.context.scale.degrees !== options.context.scale.degrees;
      const hasGlideToggled = (nextOptions.glideMs === null) !== (options.glideMs === null);
      options = nextOptions;
      if (hasScaleChanged || hasGlideToggled) applyState(EMPTY_NOTE_STATE);
      else applyState(releaseNotes(state, (note) => !canNoteContinue(note)));
    },
    handleEngineEvent: (event) => {
      if (event.type === 'voiceStolen') releaseStolenNote(event.voiceId);
      // The engine drops every note that starts before `ready`.
      if (event.type === 'ready') applyState(EMPTY_NOTE_STATE);
    },
  };
}
