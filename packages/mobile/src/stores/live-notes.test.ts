import { LiveVoiceDriver } from '@kleisma/core';
import { TRIAD_SCALE } from '@kleisma/core/test-support/example-scales';

import { FakeAudioEngine } from '../../../../dev/FakeAudioEngine';
import { listPlayedFrequenciesHz } from '../../test-support/engine-calls';
import { createLiveNotes } from './live-notes';

/** The three degrees sound at 200, 250 and 300 Hz. */
const CONTEXT = { scale: TRIAD_SCALE, tuningId: 'ji', rootHz: 200 };
const OPTIONS = { context: CONTEXT, sound: 'sine', glideMs: null, isHoldOn: false };

/** Holds degrees 0 and 2. Their voice ids count from `voice-1`. */
function holdTwoKeys(options = OPTIONS) {
  const audioEngine = new FakeAudioEngine();
  const liveNotes = createLiveNotes(new LiveVoiceDriver(audioEngine, 'voice'), options);
  liveNotes.pressKey(0, { degreeIndex: 0, octaveOffset: 0 });
  liveNotes.pressKey(1, { degreeIndex: 2, octaveOffset: 0 });
  return { audioEngine, liveNotes };
}

function listSoundingDegrees(liveNotes) {
  return liveNotes.store.getState().soundingNotes.map((note) => note.key.degreeIndex);
}

test('a stolen voice releases only its own note', () => {
  const { liveNotes } = holdTwoKeys();

  liveNotes.handleEngineEvent({ type: 'voiceStolen', voiceId: 'voice-1' });

  expect(listSoundingDegrees(liveNotes)).toEqual([2]);
});

test('a voice stolen from another player releases nothing', () => {
  const { liveNotes } = holdTwoKeys();

  liveNotes.handleEngineEvent({ type: 'voiceStolen', voiceId: 'audition-1' });

  expect(listSoundingDegrees(liveNotes)).toEqual([0, 2]);
});

test('with glide, the key that is still held gets a new voice in place of the stolen one', () => {
  const { audioEngine, liveNotes } = holdTwoKeys({ ...OPTIONS, glideMs: 100 });

  liveNotes.handleEngineEvent({ type: 'voiceStolen', voiceId: 'voice-1' });

  expect(listPlayedFrequenciesHz(audioEngine)).toHaveLength(2);
  expect(audioEngine.listCallArgs('glideTo').at(-1)).toEqual(['voice-2', 200, 100]);
});

test('notes that started before the engine was ready are released', () => {
  const { liveNotes } = holdTwoKeys();

  liveNotes.handleEngineEvent({ type: 'ready' });

  expect(listSoundingDegrees(liveNotes)).toEqual([]);
});

test('a note that a change of root moves above 20 kHz is released', () => {
  const { liveNotes } = holdTwoKeys();

  liveNotes.setOptions({ ...OPTIONS, context: { ...CONTEXT, rootHz: 16_000 } });

  expect(listSoundingDegrees(liveNotes)).toEqual([0]);
});
