import type { Sequence } from '../patterns/sequence';
import type { SoundId } from '../settings/settings-constants';
import type { FxState } from '../settings/settings-schema';
import type { AudioEngineEvent, NotePreview, RenderRequest } from './audio-engine';

export const RENDER_SAMPLE_RATE_HZ = 44_100;
export const RENDER_CHANNEL_COUNT = 2;

/** Each of these carries the arguments of the AudioEngine method with the same name. */
export type PlaybackCommand =
  | { type: 'noteOn'; freqHz: number; velocity: number; voiceId: string }
  | { type: 'noteOff'; voiceId: string }
  | { type: 'glideTo'; voiceId: string; freqHz: number; ms: number }
  | { type: 'setFx'; fx: FxState }
  | { type: 'setSound'; sound: SoundId }
  | { type: 'stopAll' }
  | { type: 'setMasterVolume'; volume: number }
  | { type: 'setDrone'; freqHz: number | null }
  | { type: 'startPreview'; preview: NotePreview }
  | { type: 'stopPreview' }
  | { type: 'startSequence' | 'updateSequence'; sequence: Sequence }
  | { type: 'stopSequence' };

export type RenderCommand =
  | { type: 'startRender'; renderId: number; request: RenderRequest }
  | { type: 'readRenderChunk' | 'cancelRender'; renderId: number };

/** What the app sends to the synth page, as JSON. */
export type SynthCommand =
  | PlaybackCommand
  | RenderCommand
  /** Creates an AudioContext unless the page has one. The page answers with `ready`. */
  | { type: 'openAudio' }
  | { type: 'closeAudio' };

export type PlaybackEvent = Extract<
  AudioEngineEvent,
  { type: 'voiceStolen' | 'step' | 'previewNote' | 'previewEnd' }
>;

export type RenderMessage =
  | { type: 'renderProgress'; renderId: number; fraction: number }
  /** The first chunk follows the render. Each later chunk answers one `readRenderChunk`. */
  | { type: 'renderChunk'; renderId: number; pcmBase64: string; isLast: boolean }
  | { type: 'renderError'; renderId: number; description: string };

/** What the synth page sends to the app, as JSON. */
export type SynthMessage =
  | PlaybackEvent
  | RenderMessage
  | { type: 'ready' }
  /** The system took the audio session. The page has closed its AudioContext. */
  | { type: 'interrupted' }
  /** The audio clock did not advance. The page has closed its AudioContext. */
  | { type: 'stalled' };
