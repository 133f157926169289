import { failAudioEngine } from '../support/device-simulator';
import type { Scene } from './scene';

export const AUDIO_SCENES: Scene[] = [
  {
    name: 'audio-silent-mode',
    tabName: 'Keyboard',
    prepareState: (page) => page.evaluate(() => window.deviceSimulator.setSilentMode('silent')),
  },
  {
    name: 'audio-zero-volume',
    tabName: 'Launchpad',
    prepareState: (page) => page.evaluate(() => window.deviceSimulator.setSilentMode('zeroVolume')),
  },
  { name: 'audio-engine-failed', tabName: 'Sequencer', prepareState: failAudioEngine },
];
