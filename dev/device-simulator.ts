import type { SilentModeState } from '@kleisma/mobile/src/services/app-services';
import type { SynthConnection } from '@kleisma/mobile/src/services/synth/synth-connection';

import type { FakeSilentModeMonitor } from './fake-silent-mode-monitor';

/** Triggers a phone's audio events in the preview. It is the global `deviceSimulator`. */
export interface DeviceSimulator {
  /** While true, every load of the synth page fails. */
  isPageLoadFailing: boolean;
  setSilentMode: (state: SilentModeState) => void;
  interruptAudioSession: () => void;
  terminateSynthProcess: () => void;
}

declare global {
  interface Window {
    deviceSimulator: DeviceSimulator;
  }
}

export function createDeviceSimulator(
  connection: SynthConnection,
  silentModeMonitor: FakeSilentModeMonitor,
): DeviceSimulator {
  return {
    isPageLoadFailing: false,
    setSilentMode: (state) => silentModeMonitor.setState(state),
    interruptAudioSession: () => connection.reportAudioSessionLoss(),
    terminateSynthProcess: () => connection.reportPageLoss('processTerminated'),
  };
}
