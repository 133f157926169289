import type { Scene } from './scene';

export const EXPORT_SCENES: Scene[] = [];
