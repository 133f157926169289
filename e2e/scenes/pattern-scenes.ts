import type { Scene } from './scene';

export const PATTERN_SCENES: Scene[] = [];
