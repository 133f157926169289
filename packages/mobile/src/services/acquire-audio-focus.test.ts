import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { Platform } from 'react-native';

import { acquireAudioFocus } from './acquire-audio-focus';

jest.mock('expo-audio', () => ({
  createAudioPlayer: jest.fn(),
  setAudioModeAsync: jest.fn(async () => {}),
}));

function acquireWithMockPlayer() {
  const player = {
    addListener: jest.fn(() => ({ remove: jest.fn() })),
    play: jest.fn(),
    pause: jest.fn(),
    remove: jest.fn(),
    release: jest.fn(),
  };
  jest.mocked(createAudioPlayer).mockReturnValue(player);
  const onFocusLoss = jest.fn();
  const releaseFocus = acquireAudioFocus(onFocusLoss);
  const emitStatus = (status) => player.addListener.mock.lastCall[1](status);
  return { player, onFocusLoss, releaseFocus, emitStatus };
}

function waitForAudioMode() {
  return jest.mocked(setAudioModeAsync).mock.results.at(-1).value;
}

if (Platform.OS === 'ios') {
  test('no player competes with the WebView for the audio session', () => {
    acquireWithMockPlayer();

    expect(createAudioPlayer).not.toHaveBeenCalled();
  });
} else {
  test('a looping player requests exclusive focus, in silent mode too', async () => {
    const { player } = acquireWithMockPlayer();

    await waitForAudioMode();

    expect(setAudioModeAsync).toHaveBeenCalledWith({
      interruptionMode: 'doNotMix',
      playsInSilentMode: true,
    });
    expect(player.loop).toBe(true);
    expect(player.play).toHaveBeenCalled();
  });

  test.each([
    ['a pause', [{ playing: true }, { playing: false }, { playing: false }], 1],
    ['loading', [{ playing: false }, { playing: true }], 0],
    ['buffering', [{ playing: true }, { playing: false, isBuffering: true }], 0],
  ])('%s (%j) reports %d focus losses', (_, statuses, expectedCount) => {
    const { emitStatus, onFocusLoss } = acquireWithMockPlayer();

    statuses.forEach(emitStatus);

    expect(onFocusLoss).toHaveBeenCalledTimes(expectedCount);
  });

  test('a player that is released before the audio mode is set never plays', async () => {
    const { player, releaseFocus } = acquireWithMockPlayer();

    releaseFocus();
    await waitForAudioMode();

    expect(player.release).toHaveBeenCalled();
    expect(player.play).not.toHaveBeenCalled();
  });
}
