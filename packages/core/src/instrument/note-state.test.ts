import fc from 'fast-check';

import { listIndices } from '../common/numbers';
import {
  cancelPointers,
  EMPTY_NOTE_STATE,
  liftPointer,
  listSoundingNotes,
  pressKey,
  slideToKey,
} from './note-state';

const POLYPHONIC = { isMonophonic: false, isHoldOn: false };
const POLYPHONIC_HOLD = { isMonophonic: false, isHoldOn: true };
const MONOPHONIC = { isMonophonic: true, isHoldOn: false };
const MONOPHONIC_HOLD = { isMonophonic: true, isHoldOn: true };

/** An event is `[type, pointerId, degreeIndex]`; a `null` degree is outside the keys. */
function applyEvent(state, [type, pointerId, degreeIndex], mode) {
  const key = degreeIndex === null ? null : { degreeIndex, octaveOffset: 0 };
  if (type === 'down') return pressKey(state, pointerId, key, mode);
  if (type === 'move') return slideToKey(state, pointerId, key, mode);
  if (type === 'up') return liftPointer(state, pointerId, mode);
  if (type === 'tap') return liftPointer(pressKey(state, pointerId, key, mode), pointerId, mode);
  return cancelPointers(state);
}

function listSoundingDegrees(mode, ...events) {
  const state = events.reduce(
    (current, event) => applyEvent(current, event, mode),
    EMPTY_NOTE_STATE,
  );
  return listSoundingNotes(state, mode).map((note) => note.key.degreeIndex);
}

const NINE_PRESSES = listIndices(9).map((index) => ['down', index, index]);

describe('polyphonic playing', () => {
  test('each pointer sounds its key', () => {
    expect(listSoundingDegrees(POLYPHONIC, ['down', 0, 2], ['down', 1, 4])).toEqual([2, 4]);
  });

  test('lifting a pointer releases only its key', () => {
    expect(listSoundingDegrees(POLYPHONIC, ['down', 0, 2], ['tap', 1, 4])).toEqual([2]);
  });

  test('sliding replaces the note', () => {
    expect(listSoundingDegrees(POLYPHONIC, ['down', 0, 2], ['move', 0, 3])).toEqual([3]);
  });

  test('leaving the keys releases the note', () => {
    expect(listSoundingDegrees(POLYPHONIC, ['down', 0, 2], ['move', 0, null])).toEqual([]);
  });

  test('a pointer that went down outside the keys plays the key that it enters', () => {
    expect(listSoundingDegrees(POLYPHONIC, ['down', 0, null], ['move', 0, 3])).toEqual([3]);
  });

  test('a key sounds while one of its two pointers remains', () => {
    expect(listSoundingDegrees(POLYPHONIC, ['down', 0, 2], ['tap', 1, 2])).toEqual([2]);
  });

  test('a key ends when both of its pointers have lifted', () => {
    expect(listSoundingDegrees(POLYPHONIC, ['down', 0, 2], ['tap', 1, 2], ['up', 0])).toEqual([]);
  });

  test('a ninth note replaces the oldest', () => {
    expect(listSoundingDegrees(POLYPHONIC, ...NINE_PRESSES)).toEqual([1, 2, 3, 4, 5, 6, 7, 8]);
  });

  test('moving within a stolen key does not restart it', () => {
    expect(listSoundingDegrees(POLYPHONIC, ...NINE_PRESSES, ['move', 0, 0])).not.toContain(0);
  });

  test('a cancelled pointer plays nothing when it moves', () => {
    expect(listSoundingDegrees(POLYPHONIC, ['down', 0, 2], ['cancel'], ['move', 0, 3])).toEqual([]);
  });
});

describe('monophonic playing', () => {
  test('the last key has priority', () => {
    expect(listSoundingDegrees(MONOPHONIC, ['down', 0, 4], ['down', 1, 2])).toEqual([2]);
  });

  test.each([MONOPHONIC, MONOPHONIC_HOLD])('a lift returns to the held key in mode %j', (mode) => {
    expect(listSoundingDegrees(mode, ['down', 0, 4], ['tap', 1, 2])).toEqual([4]);
  });

  test('a new key replaces the latched one', () => {
    expect(listSoundingDegrees(MONOPHONIC_HOLD, ['tap', 0, 4], ['tap', 0, 2])).toEqual([2]);
  });
});

describe('Hold', () => {
  test('lifted keys keep sounding', () => {
    expect(listSoundingDegrees(POLYPHONIC_HOLD, ['tap', 0, 2], ['tap', 0, 4])).toEqual([2, 4]);
  });

  test.each([POLYPHONIC_HOLD, MONOPHONIC_HOLD])('a second tap releases in mode %j', (mode) => {
    expect(listSoundingDegrees(mode, ['tap', 0, 2], ['tap', 0, 2])).toEqual([]);
  });

  test('a slide latches only its last key', () => {
    const degrees = listSoundingDegrees(POLYPHONIC_HOLD, ['down', 0, 2], ['move', 0, 3], ['up', 0]);

    expect(degrees).toEqual([3]);
  });

  test('sliding across a latched key leaves it latched', () => {
    const slide = [1, 2, 3].map((degreeIndex) => ['move', 0, degreeIndex]);

    const degrees = listSoundingDegrees(POLYPHONIC_HOLD, ['tap', 0, 2], ['down', 0, 0], ...slide);

    expect(degrees).toEqual([2, 3]);
  });

  test('a cancellation releases pressed keys and keeps latched ones', () => {
    const events = [['tap', 0, 2], ['down', 0, 4], ['cancel']];

    expect(listSoundingDegrees(POLYPHONIC_HOLD, ...events)).toEqual([2]);
  });
});

test('without Hold, nothing sounds once every pointer has lifted', () => {
  const pointerIds = listIndices(12);
  const eventArbitrary = fc.tuple(
    fc.constantFrom('down', 'move', 'up'),
    fc.constantFrom(...pointerIds),
    fc.option(fc.nat(11)),
  );
  const lifts = pointerIds.map((pointerId) => ['up', pointerId]);

  fc.assert(
    fc.property(
      fc.constantFrom(POLYPHONIC, MONOPHONIC),
      fc.array(eventArbitrary, { size: 'medium' }),
      (mode, events) => {
        expect(listSoundingDegrees(mode, ...events, ...lifts)).toEqual([]);
      },
    ),
  );
});
