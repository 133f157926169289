import type { Scene } from './scene';

export const LIBRARY_SCENES: Scene[] = [{ name: 'library-built-in', tabName: 'Library' }];
