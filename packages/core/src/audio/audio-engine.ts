import type { Sequence } from '../patterns/sequence';
import type { SoundId } from '../settings/settings-constants';
import type { FxState } from '../settings/settings-schema';

export type InterruptionReason =
  'audioSession' | 'background' | 'loadFailure' | 'processTerminated';

export type AudioEngineEvent =
  /** The synth accepts calls. It fires again after each recovery, when state must be resent. */
  | { type: 'ready' }
  /** All sound has stopped. The engine recovers by itself and emits `ready` or `failed`. */
  | { type: 'interrupted'; reason: InterruptionReason }
  /** Recovery did not succeed. `restartSynth` tries again. */
  | { type: 'failed' }
  /** A ninth live note ended the voice `voiceId`, which needs no `noteOff`. */
  | { type: 'voiceStolen'; voiceId: string }
  /** Transport step `stepIndex`, counted from 0, became audible. */
  | { type: 'step'; stepIndex: number }
  | { type: 'previewNote'; previewId: string; noteIndex: number }
  | { type: 'previewEnd'; previewId: string };

/** Notes that the synth plays once, one after another. A new preview replaces the current one. */
export interface NotePreview {
  previewId: string;
  frequenciesHz: number[];
  noteMs: number;
  velocity: number;
}

export interface RenderRequest {
  sequence: Sequence;
  /** The number of transport steps to render. The FX tail follows them. */
  stepCount: number;
  sound: SoundId;
  fx: FxState;
}

export interface RenderOptions {
  /** Receives the completed fraction, from 0 to 1. */
  onProgress: (fraction: number) => void;
  /** Aborting it stops the render and rejects the promise. */
  signal: AbortSignal;
}

export interface RenderedAudio {
  sampleRateHz: number;
  channelCount: number;
  /** Interleaved signed 16-bit little-endian samples. */
  pcmChunks: Uint8Array[];
}

/** Calls that the synth cannot carry out, or receives while it is not ready, are dropped. */
export interface AudioEngine {
  /** Starts a live note. `velocity` is from 1 to 127. A ninth live note steals the oldest. */
  noteOn(freqHz: number, velocity: number, voiceId: string): void;
  noteOff(voiceId: string): void;
  glideTo(voiceId: string, freqHz: number, ms: number): void;
  setFx(fx: FxState): void;
  setSound(sound: SoundId): void;
  /** Silences live notes, the drone, the preview and the sequence. */
  stopAll(): void;

  /** `volume` is from 0 to 1. */
  setMasterVolume(volume: number): void;
  /** Sustains `freqHz` on a voice of its own; `null` releases it. */
  setDrone(freqHz: number | null): void;
  startPreview(preview: NotePreview): void;
  stopPreview(): void;
  /** Starts the transport at step 0. */
  startSequence(sequence: Sequence): void;
  /** Replaces the playing sequence from the next step on, keeping the step counter. */
  updateSequence(sequence: Sequence): void;
  stopSequence(): void;
  renderSequence(request: RenderRequest, options: RenderOptions): Promise<RenderedAudio>;
  restartSynth(): void;
  /** Returns the function that unsubscribes `listener`. */
  subscribe(listener: (event: AudioEngineEvent) => void): () => void;
}
