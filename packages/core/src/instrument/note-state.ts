import { MAX_LIVE_NOTE_COUNT } from './instrument-limits';
import { isSameKey, type ScaleKey } from './scale-key';

export interface HeldNote {
  /** Differs between two presses of the same key. */
  noteId: number;
  key: ScaleKey;
  /** True when Hold sustains the note and no pointer is on its key. */
  isLatched: boolean;
}

export interface NoteState {
  /** Each pointer that is down. `key` is `null` while the pointer is outside the keys. */
  pointers: readonly { pointerId: number; key: ScaleKey | null }[];
  /** Oldest first, at most one for each key. */
  notes: readonly HeldNote[];
  nextNoteId: number;
}

export interface PlayMode {
  isMonophonic: boolean;
  isHoldOn: boolean;
}

export const EMPTY_NOTE_STATE: NoteState = { pointers: [], notes: [], nextNoteId: 0 };

/** Returns every held note, or only the newest one in monophonic mode. */
export function listSoundingNotes(state: NoteState, mode: PlayMode): readonly HeldNote[] {
  return mode.isMonophonic ? state.notes.slice(-1) : state.notes;
}

export function releaseNotes(
  state: NoteState,
  shouldRelease: (note: HeldNote) => boolean,
): NoteState {
  return { ...state, notes: state.notes.filter((note) => !shouldRelease(note)) };
}

function addPointer(state: NoteState, pointerId: number, key: ScaleKey | null): NoteState {
  return { ...state, pointers: [...state.pointers, { pointerId, key }] };
}

function removePointer(state: NoteState, pointerId: number): NoteState {
  const pointers = state.pointers.filter((pointer) => pointer.pointerId !== pointerId);
  return { ...state, pointers };
}

function hasPointerOnKey(state: NoteState, key: ScaleKey): boolean {
  return state.pointers.some((pointer) => isSameKey(pointer.key, key));
}

function releaseUnheldNotes(state: NoteState): NoteState {
  return releaseNotes(state, (note) => !note.isLatched && !hasPointerOnKey(state, note.key));
}

function startNote(state: NoteState, key: ScaleKey | null, mode: PlayMode): NoteState {
  if (key === null) return state;
  const { notes } = releaseNotes(
    state,
    (note) => isSameKey(note.key, key) || (mode.isMonophonic && note.isLatched),
  );
  const newNote = { noteId: state.nextNoteId, key, isLatched: false };
  return {
    ...state,
    notes: [...notes, newNote].slice(-MAX_LIVE_NOTE_COUNT),
    nextNoteId: state.nextNoteId + 1,
  };
}

/** Starts the note of `key`, or releases it if it is latched. A ninth note replaces the oldest. */
export function pressKey(
  state: NoteState,
  pointerId: number,
  key: ScaleKey | null,
  mode: PlayMode,
): NoteState {
  const pressedState = addPointer(state, pointerId, key);
  const isKeyLatched = state.notes.some((note) => note.isLatched && isSameKey(note.key, key));
  return isKeyLatched
    ? releaseNotes(pressedState, (note) => isSameKey(note.key, key))
    : startNote(pressedState, key, mode);
}

/** Moves a pointer onto `key`. Returns `state` itself if it is already there or is not down. */
export function slideToKey(
  state: NoteState,
  pointerId: number,
  key: ScaleKey | null,
  mode: PlayMode,
): NoteState {
  const pointer = state.pointers.find((candidate) => candidate.pointerId === pointerId);
  if (pointer === undefined || isSameKey(pointer.key, key)) return state;

  const movedState = releaseUnheldNotes(
    addPointer(removePointer(state, pointerId), pointerId, key),
  );
  // A glissando passes over a latched chord without changing it.
  const isKeyHeld = movedState.notes.some((note) => isSameKey(note.key, key));
  return isKeyHeld ? movedState : startNote(movedState, key, mode);
}

/** Releases the pointer's note, or latches it while Hold is on. */
export function liftPointer(state: NoteState, pointerId: number, mode: PlayMode): NoteState {
  const liftedState = removePointer(state, pointerId);
  const hasNoteToReturnTo = mode.isMonophonic && state.notes.length > 1;
  if (!mode.isHoldOn || hasNoteToReturnTo) return releaseUnheldNotes(liftedState);

  const notes = state.notes.map((note) =>
    hasPointerOnKey(liftedState, note.key) ? note : { ...note, isLatched: true },
  );
  return { ...liftedState, notes };
}

/** Removes every pointer and releases its note. Latched notes continue. */
export function cancelPointers(state: NoteState): NoteState {
  return releaseUnheldNotes({ ...state, pointers: [] });
}
