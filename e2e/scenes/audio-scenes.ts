import type { Scene } from './scene';

export const AUDIO_SCENES: Scene[] = [];
