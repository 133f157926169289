import type { Scene } from './scene';

export const INSTRUMENT_SCENES: Scene[] = [];
