/** The gestures that the first-use hint and the legend explain. */
export const GALAXY_GESTURES = [
  { gestureName: 'tap', icon: 'plus-circle' },
  { gestureName: 'hold', icon: 'headphones' },
  { gestureName: 'pinch', icon: 'maximize-2' },
] as const;
