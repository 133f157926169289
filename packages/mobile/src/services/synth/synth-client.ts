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

  function sendIfReady(command: PlaybackCommand): void {
    if (connection.isReady()) connection.sendCommand(command);
  }

  const audioEngine: AudioEngine = {
    noteOn: (freqHz, velocity, voiceId) =>
      sendIfReady({ type: 'noteOn', freqHz, velocity, voiceId }),
    noteOff: (voiceId) => sendIfReady({ type: 'noteOff', voiceId }),
    glideTo: (voiceId, freqHz, ms) => sendIfReady({ type: 'glideTo', voiceId, freqHz, ms }),
    setFx: (fx) => sendIfReady({ type: 'setFx', fx }),
    setSound: (sound) => sendIfReady({ type: 'setSound', sound }),
    stopAll: () => sendIfReady({ type: 'stopAll' }),
    setMasterVolume: (volume) => sendIfReady({ type: 'setMasterVolume', volume }),
    setDrone: (freqHz) => sendIfReady({ type: 'setDrone', freqHz }),
    startPreview: (preview) => sendIfReady({ type: 'startPreview', preview }),
    stopPreview: () => sendIfReady({ type: 'stopPreview' }),
    startSequence: (sequence) => sendIfReady({ type: 'startSequence', sequence }),
    updateSequence: (sequence) => sendIfReady({ type: 'updateSequence', sequence }),
    stopSequence: () => sendIfReady({ type: 'stopSequence' }),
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
