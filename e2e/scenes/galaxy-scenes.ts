import type { Scene } from './scene';

export const GALAXY_SCENES: Scene[] = [];
