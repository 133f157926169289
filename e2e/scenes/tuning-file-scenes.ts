import type { Scene } from './scene';

export const TUNING_FILE_SCENES: Scene[] = [];
