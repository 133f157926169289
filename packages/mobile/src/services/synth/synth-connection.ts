import type {
  AudioEngineEvent,
  InterruptionReason,
  RenderMessage,
  SynthCommand,
  SynthMessage,
} from '@kleisma/core';

export const READY_TIMEOUT_MS = 15_000;
export const FAILURE_WINDOW_MS = 60_000;
/** Recovery stops at this many failures within the window. */
const MAX_FAILURE_COUNT = 3;

/** What the host of the synth page provides. */
export interface SynthChannel {
  postMessage: (text: string) => void;
  reloadPage: () => void;
}

interface ConnectionListeners {
  onEvent: (event: AudioEngineEvent) => void;
  onRenderMessage: (message: RenderMessage) => void;
  onPageLoss: () => void;
}

/** Keeps the synth page ready: it reopens the page's audio or reloads the page when either fails. */
export class SynthConnection {
  private status: 'starting' | 'ready' | 'background' | 'failed' = 'starting';
  private isPageLost = false;
  private channel: SynthChannel | null = null;
  private readyTimer: ReturnType<typeof setTimeout> | undefined;
  private failureTimesMs: number[] = [];
  private readonly listeners: ConnectionListeners;

  constructor(listeners: ConnectionListeners) {
    this.listeners = listeners;
  }

  isReady(): boolean {
    return this.status === 'ready';
  }

  hasFailed(): boolean {
    return this.status === 'failed';
  }

  /** The host calls this when it starts to load the page. Returns the function that detaches it. */
  attachChannel(channel: SynthChannel): () => void {
    this.channel = channel;
    this.waitForReady();
    return () => {
      this.channel = null;
      clearTimeout(this.readyTimer);
    };
  }

  sendCommand(command: SynthCommand): void {
    if (!this.isPageLost) this.channel?.postMessage(JSON.stringify(command));
  }

  receiveMessage(text: string): void {
    const message: SynthMessage = JSON.parse(text);
    switch (message.type) {
      case 'ready':
        return this.handleReady();
      case 'interrupted':
        return this.reportAudioSessionLoss();
      case 'stalled':
        return this.handleFailure('audioSession');
      case 'renderProgress':
      case 'renderChunk':
      case 'renderError':
        return this.listeners.onRenderMessage(message);
      default:
        return this.listeners.onEvent(message);
    }
  }

  /** A call or another app took the audio output. This is normal, so it counts as no failure. */
  reportAudioSessionLoss(): void {
    if (!this.isReady()) return;
    this.sendCommand({ type: 'closeAudio' });
    this.listeners.onEvent({ type: 'interrupted', reason: 'audioSession' });
    this.reopenAudio();
  }

  reportPageLoss(reason: 'loadFailure' | 'processTerminated'): void {
    this.isPageLost = true;
    this.listeners.onPageLoss();
    this.handleFailure(reason);
  }

  enterBackground(): void {
    this.status = 'background';
    clearTimeout(this.readyTimer);
    this.sendCommand({ type: 'closeAudio' });
    this.listeners.onEvent({ type: 'interrupted', reason: 'background' });
  }

  enterForeground(): void {
    if (this.status === 'background') this.restartSynth();
  }

  restartSynth(): void {
    this.failureTimesMs = [];
    this.reopenAudio();
  }

  private handleReady(): void {
    this.isPageLost = false;
    if (this.status === 'background') return;
    this.status = 'ready';
    clearTimeout(this.readyTimer);
    this.listeners.onEvent({ type: 'ready' });
  }

  private handleFailure(reason: InterruptionReason): void {
    if (this.status === 'background' || this.status === 'failed') return;
    const nowMs = Date.now();
    const recentTimesMs = this.failureTimesMs.filter(
      (timeMs) => nowMs - timeMs < FAILURE_WINDOW_MS,
    );
    this.failureTimesMs = [...recentTimesMs, nowMs];
    this.listeners.onEvent({ type: 'interrupted', reason });
    if (this.failureTimesMs.length < MAX_FAILURE_COUNT) this.reopenAudio();
    else this.stopRecovery();
  }

  private stopRecovery(): void {
    this.status = 'failed';
    // A new AudioContext did not help, so the next attempt starts from a new page.
    this.isPageLost = true;
    clearTimeout(this.readyTimer);
    this.listeners.onPageLoss();
    this.listeners.onEvent({ type: 'failed' });
  }

  private reopenAudio(): void {
    this.waitForReady();
    if (this.isPageLost) this.channel?.reloadPage();
    else this.sendCommand({ type: 'openAudio' });
  }

  private waitForReady(): void {
    this.status = 'starting';
    clearTimeout(this.readyTimer);
    this.readyTimer = setTimeout(() => this.reportPageLoss('loadFailure'), READY_TIMEOUT_MS);
  }
}
