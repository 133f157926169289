import type { SynthCommand, SynthMessage } from '@kleisma/core';

import { createRenderServer } from '../render/render-server';
import { openAudioOutput, type AudioOutput } from './audio-output';
import { parseCommand } from './parse-command';

declare global {
  interface Window {
    /** The host injects this before the page's script runs. */
    ReactNativeWebView: { postMessage: (text: string) => void };
  }
  interface Navigator {
    audioSession?: { type: string };
  }
}

const runRenderCommand = createRenderServer(sendMessage);
let audioOutput: AudioOutput | null = null;

function sendMessage(message: SynthMessage): void {
  window.ReactNativeWebView.postMessage(JSON.stringify(message));
}

function openAudio(): void {
  // In WebKit, the playback session type keeps the silent switch from muting Web Audio.
  if (navigator.audioSession) navigator.audioSession.type = 'playback';
  audioOutput ??= openAudioOutput({
    onEvent: sendMessage,
    onLoss: (cause) => {
      closeAudio();
      sendMessage({ type: cause });
    },
  });
  sendMessage({ type: 'ready' });
}

function closeAudio(): void {
  audioOutput?.closeContext();
  audioOutput = null;
}

function runCommand(command: SynthCommand): void {
  switch (command.type) {
    case 'openAudio':
      return openAudio();
    case 'closeAudio':
      return closeAudio();
    case 'startRender':
    case 'readRenderChunk':
    case 'cancelRender':
      return runRenderCommand(command);
    default:
      return audioOutput?.runCommand(command);
  }
}

// react-native-webview dispatches on `window` on iOS, and on `document` without bubbling on
// Android. A capturing listener on `window` receives both.
window.addEventListener(
  'message',
  (event) => {
    const command = parseCommand(event.data);
    if (command) runCommand(command);
  },
  { capture: true },
);
openAudio();
