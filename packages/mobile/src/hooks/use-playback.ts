import { useStore } from 'zustand';

import type { PlaybackState } from '../stores/playback-store';
import { useStores } from './app-context';

export function usePlayback<Selected>(selector: (state: PlaybackState) => Selected): Selected {
  return useStore(useStores().playbackStore, selector);
}
