import { compileActiveSequence, DEFAULT_FX, updateSettings } from '@kleisma/core';
import { buildPattern, buildStudioData } from '@kleisma/core/test-support/builders';

import { createTestServices } from '../../test-support/test-services';
import { createAppStores } from './app-stores';
import { isSoundingUnattended } from './playback-store';
import { syncAudioEngine } from './sync-audio-engine';

const ALL_SOUNDING = {
  isSequencePlaying: true,
  isDroneOn: true,
  hasLatchedNotes: true,
  previewId: 'maqam-rast',
};

/** Starts synchronizing, applies `playbackState` and discards the calls up to then. */
function startSync(playbackState = {}) {
  const services = createTestServices();
  const { audioEngine } = services;
  const stores = createAppStores(services, buildStudioData());
  const stopSync = syncAudioEngine(services, stores);
  stores.playbackStore.setState(playbackState);
  audioEngine.calls.length = 0;
  return {
    ...services,
    ...stores,
    stopSync,
    changeSettings: (changes) =>
      stores.studioStore.setState((data) => updateSettings(data, changes)),
    listCalls: () => audioEngine.calls.map((call) => [call.methodName, ...call.args]),
  };
}

test.each([
  ['setSound', { sound: 'organ' }],
  ['setFx', { fx: { ...DEFAULT_FX, cutoffHz: 300 } }],
  ['setMasterVolume', { masterVolume: 0.5 }],
])('during playback, only %s is sent for its setting', (methodName, changes) => {
  const { changeSettings, listCalls } = startSync(ALL_SOUNDING);

  changeSettings(changes);

  expect(listCalls()).toEqual([[methodName, ...Object.values(changes)]]);
});

test.each([
  { tempo: 180 },
  { rootHz: 440 },
  { activeScaleId: '72-tet-chromatic' },
  { tuningMode: 'manual', manualTuningId: '19tet' },
])('%j updates the playing sequence without a restart', (changes) => {
  const { changeSettings, listCalls, studioStore } = startSync({ isSequencePlaying: true });

  changeSettings(changes);

  expect(listCalls()).toEqual([['updateSequence', compileActiveSequence(studioStore.getState())]]);
});

test('a pattern edit updates the playing sequence', () => {
  const { listCalls, studioStore } = startSync({ isSequencePlaying: true });
  const pattern = buildPattern({ mode: 'reverse' });

  studioStore.setState({ patterns: new Map([[pattern.id, pattern]]) });

  expect(listCalls()).toMatchObject([['updateSequence', { mode: 'reverse' }]]);
});

test('no sequence is sent while the transport is stopped', () => {
  const { changeSettings, listCalls } = startSync();

  changeSettings({ tempo: 180 });

  expect(listCalls()).toEqual([]);
});

test('the drone starts on the root, follows it and stops', () => {
  const { changeSettings, listCalls, playbackStore } = startSync();

  playbackStore.setState({ isDroneOn: true });
  changeSettings({ rootHz: 440 });
  playbackStore.setState({ isDroneOn: false });

  expect(listCalls()).toEqual([
    ['setDrone', 261.63],
    ['setDrone', 440],
    ['setDrone', null],
  ]);
});

test('interrupted resets everything that was sounding', () => {
  const { audioEngine, playbackStore } = startSync(ALL_SOUNDING);

  audioEngine.emitEvent({ type: 'interrupted', reason: 'audioSession' });

  expect(isSoundingUnattended(playbackStore.getState())).toBe(false);
  expect(playbackStore.getState().stopCount).toBe(1);
});

test('ready resends the sound, FX and volume', () => {
  const { audioEngine, listCalls } = startSync();

  audioEngine.emitEvent({ type: 'ready' });

  expect(listCalls()).toEqual([
    ['setSound', 'jazzPiano'],
    ['setFx', DEFAULT_FX],
    ['setMasterVolume', 1],
  ]);
});

test('ready starts a sequence that was requested while the page was loading', () => {
  const { audioEngine } = startSync({ isSequencePlaying: true });

  audioEngine.emitEvent({ type: 'ready' });

  expect(audioEngine.listCallArgs('startSequence')).toHaveLength(1);
});

test.each([
  [{ type: 'previewEnd', previewId: 'maqam-rast' }, null],
  [{ type: 'previewEnd', previewId: 'maqam-saba' }, 'maqam-rast'],
  [{ type: 'ready' }, null],
])('after %j, previewId is %s', (event, expectedId) => {
  const { audioEngine, playbackStore } = startSync({ previewId: 'maqam-rast' });

  audioEngine.emitEvent(event);

  expect(playbackStore.getState().previewId).toBe(expectedId);
});

describe.each(['acquireWakeLock', 'acquireAudioFocus'])('%s', (serviceName) => {
  test('is called once for overlapping sounds', () => {
    const sync = startSync({ isSequencePlaying: true });

    sync.playbackStore.setState({ isDroneOn: true });

    expect(sync[serviceName]).toHaveBeenCalledTimes(1);
  });

  test('is released when the last sound stops', () => {
    const sync = startSync({ isDroneOn: true, hasLatchedNotes: true });
    const releaseResource = sync[serviceName].mock.results[0].value;

    sync.playbackStore.setState({ isDroneOn: false });
    expect(releaseResource).not.toHaveBeenCalled();

    sync.playbackStore.setState({ hasLatchedNotes: false });
    expect(releaseResource).toHaveBeenCalledTimes(1);
  });
});

test('ending the synchronization silences the engine', () => {
  const { audioEngine, stopSync } = startSync(ALL_SOUNDING);

  stopSync();

  expect(audioEngine.listCallArgs('stopAll')).toHaveLength(1);
});
