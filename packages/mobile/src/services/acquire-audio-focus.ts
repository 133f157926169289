import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { Platform } from 'react-native';

import silenceAssetId from '../../assets/silence.wav';

/**
 * Holds Android's audio focus until the returned function is called. Web Audio requests no focus
 * there, so a silent player does: Android pauses it when a call or another app takes the focus. On
 * iOS the synth page detects interruptions itself.
 */
export function acquireAudioFocus(onFocusLoss: () => void): () => void {
  if (Platform.OS !== 'android') return () => {};

  const player = createAudioPlayer(silenceAssetId);
  player.loop = true;
  let wasPlaying = false;
  let isReleased = false;

  const subscription = player.addListener('playbackStatusUpdate', (status) => {
    if (status.isBuffering) return;
    const isPausedBySystem = wasPlaying && !status.playing;
    wasPlaying = status.playing;
    if (isPausedBySystem) onFocusLoss();
  });
  void setAudioModeAsync({ interruptionMode: 'doNotMix', playsInSilentMode: true }).then(() => {
    if (!isReleased) player.play();
  });

  return () => {
    isReleased = true;
    subscription.remove();
    // expo-audio abandons the focus when its last player pauses.
    player.pause();
    player.remove();
    player.release();
  };
}
