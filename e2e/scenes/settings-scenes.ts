import type { Scene } from './scene';

export const SETTINGS_SCENES: Scene[] = [];
