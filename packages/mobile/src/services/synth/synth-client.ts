import type { AudioEngine, AudioEngineEvent, PlaybackCommand } from '@kleisma/core';

import { createRenderClient } from './render-client';
import { SynthConnection } from './synth-connection';

interface SynthClient {
  /** For the app. */
  audioEngine: AudioEngine;
  /** For the host of the synth page. */
  connection: SynthConnection;
}

/** Creates the AudioEngine that forwards each call to the synth page. */
export function createSynthClient(): SynthClient {
  const listeners = new Set<(event: AudioEngineEvent) => void>();
  const renderClient = createRenderClient((command) => connection.sendCommand(command));
  const connection: SynthConnection = new SynthConnection({
    onEvent: (event) => [...listeners].forEach((listener) => listener(event)),
    onRenderMessage: renderClient.receiveMessage,
    onPageLoss: renderClient.rejectPendingRenders,
  });

  /** Drops `command` while the page is not ready. */
  function sendCommand(command: PlaybackCommand): void {
    if (connection.isReady()) connection.sendCommand(command);
  }

  const audioEngine: AudioEngine = {
    noteOn: (freqHz, velocity, voiceId) =>
      sendCommand({ type: 'noteOn', freqHz, velocity, voiceId }),
    noteOff: (voiceId) => sendCommand({ type: 'noteOff', voiceId }),
    glideTo: (voiceId, freqHz, ms) => sendCommand({ type: 'glideTo', voiceId, freqHz, ms }),
    setFx: (fx) => sendCommand({ type: 'setFx', fx }),
    setSound: (sound) => sendCommand({ type: 'setSound', sound }),
    stopAll: () => sendCommand({ type: 'stopAll' }),
    setMasterVolume: (volume) => sendCommand({ type: 'setMasterVolume', volume }),
    setDrone: (freqHz) => sendCommand({ type: 'setDrone', freqHz }),
    startPreview: (preview) => sendCommand({ type: 'startPreview', preview }),
    stopPreview: () => sendCommand({ type: 'stopPreview' }),
    startSequence: (sequence) => sendCommand({ type: 'startSequence', sequence }),
    updateSequence: (sequence) => sendCommand({ type: 'updateSequence', sequence }),
    stopSequence: () => sendCommand({ type: 'stopSequence' }),
    renderSequence: async (request, options) => {
      if (!connection.isReady()) throw new Error('renderSequence requires a ready synth page');
      return renderClient.renderSequence(request, options);
    },
    restartSynth: () => connection.restartSynth(),
    subscribe: (listener) => {
      listeners.add(listener);
      // The page can fail before the app has loaded its data and subscribed.
      if (connection.hasFailed()) listener({ type: 'failed' });
      return () => listeners.delete(listener);
    },
  };

  return { audioEngine, connection };
}
