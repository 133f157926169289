import { buildScale } from '../../test-support/builders';
import { LiveVoiceDriver } from './live-voice-driver';

const CONTEXT = { scale: buildScale({ pitches: [[3, 2]] }), tuningId: 'ji', rootHz: 200 };
const OPTIONS = { context: CONTEXT, sound: 'sine', glideMs: null };
const GLIDE_OPTIONS = { ...OPTIONS, glideMs: 120 };
const ROOT_NOTE = { noteId: 0, key: { degreeIndex: 0, octaveOffset: 0 }, isLatched: false };
const FIFTH_NOTE = { noteId: 1, key: { degreeIndex: 1, octaveOffset: 0 }, isLatched: false };

/** Returns a function that syncs one driver and returns the engine calls that this caused. */
function createSyncFunction() {
  const calls = [];
  const engine = {
    noteOn: (freqHz, _velocity, voiceId) => calls.push(`noteOn ${voiceId} ${Math.round(freqHz)}`),
    noteOff: (voiceId) => calls.push(`noteOff ${voiceId}`),
    glideTo: (voiceId, freqHz, ms) => calls.push(`glideTo ${voiceId} ${Math.round(freqHz)} ${ms}`),
  };
  const driver = new LiveVoiceDriver(engine, 'voice');
  return (notes, options) => {
    driver.syncVoices(notes, options);
    return calls.splice(0);
  };
}

let syncVoices;

beforeEach(() => {
  syncVoices = createSyncFunction();
});

test('adding a note starts only that note', () => {
  syncVoices([ROOT_NOTE], OPTIONS);

  expect(syncVoices([ROOT_NOTE, FIFTH_NOTE], OPTIONS)).toEqual(['noteOn voice-2 300']);
});

test('a replaced note is released before the new one starts', () => {
  syncVoices([ROOT_NOTE], OPTIONS);

  expect(syncVoices([FIFTH_NOTE], OPTIONS)).toEqual(['noteOff voice-1', 'noteOn voice-2 300']);
});

test('latching a note sends nothing', () => {
  syncVoices([ROOT_NOTE], OPTIONS);

  expect(syncVoices([{ ...ROOT_NOTE, isLatched: true }], OPTIONS)).toEqual([]);
});

test('a sounding note follows the root', () => {
  syncVoices([FIFTH_NOTE], OPTIONS);

  const calls = syncVoices([FIFTH_NOTE], { ...OPTIONS, context: { ...CONTEXT, rootHz: 220 } });

  expect(calls).toEqual(['glideTo voice-1 330 30']);
});

test('a sounding note restarts with a new sound', () => {
  syncVoices([ROOT_NOTE], OPTIONS);

  const calls = syncVoices([ROOT_NOTE], { ...OPTIONS, sound: 'organ' });

  expect(calls).toEqual(['noteOff voice-1', 'noteOn voice-2 200']);
});

describe('with glide', () => {
  test('the first note starts at its own pitch', () => {
    expect(syncVoices([FIFTH_NOTE], GLIDE_OPTIONS)).toEqual(['noteOn voice-1 300']);
  });

  test('a legato note moves the sounding voice', () => {
    syncVoices([ROOT_NOTE], GLIDE_OPTIONS);

    expect(syncVoices([FIFTH_NOTE], GLIDE_OPTIONS)).toEqual(['glideTo voice-1 300 120']);
  });

  test('a detached note starts at the previous pitch', () => {
    syncVoices([ROOT_NOTE], GLIDE_OPTIONS);
    syncVoices([], GLIDE_OPTIONS);

    const calls = syncVoices([FIFTH_NOTE], GLIDE_OPTIONS);

    expect(calls).toEqual(['noteOn voice-2 200', 'glideTo voice-2 300 120']);
  });

  test('a note after an unplayable one starts at its own pitch', () => {
    syncVoices([{ ...ROOT_NOTE, key: { degreeIndex: 0, octaveOffset: 7 } }], GLIDE_OPTIONS);

    expect(syncVoices([FIFTH_NOTE], GLIDE_OPTIONS)).toEqual(['noteOn voice-1 300']);
  });

  test('a note after a latched one has its own attack', () => {
    syncVoices([{ ...ROOT_NOTE, isLatched: true }], GLIDE_OPTIONS);

    const calls = syncVoices([FIFTH_NOTE], GLIDE_OPTIONS);

    expect(calls).toEqual(['noteOff voice-1', 'noteOn voice-2 200', 'glideTo voice-2 300 120']);
  });
});
