import type { Scene } from './scene';

export const GENERATOR_SCENES: Scene[] = [];
