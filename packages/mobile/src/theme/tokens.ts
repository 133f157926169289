export const COLORS = {
  screenBackground: '#050505',
  barBackground: '#0a0a0a',
  panelBackground: '#111111',
  controlBackground: '#191919',
  divider: '#1e1e1e',
  track: '#333333',
  bodyText: '#e8e8e8',
  detailText: '#9a9a9a',
  captionText: '#8a8a8a',
  /** `bodyText`, translucent so that it takes the tint of a key. */
  keyCaptionText: 'rgba(232, 232, 232, 0.72)',
  accent: '#ffffff',
  /** Text and icons on `accent` or on a full pitch colour. */
  onAccent: '#050505',
  danger: '#ef4444',
  success: '#22c55e',
  warning: '#d6aa6a',
  backdrop: 'rgba(0, 0, 0, 0.6)',
  filterEffect: '#f2a94f',
  reverbEffect: '#a05ceb',
  delayEffect: '#4fd1c5',
} as const;

export type ColorName = keyof typeof COLORS;

export const FONT_FAMILIES = {
  regular: 'Outfit_400Regular',
  medium: 'Outfit_500Medium',
  semibold: 'Outfit_600SemiBold',
  display: 'Syne_700Bold',
} as const;

export const TEXT_SIZES = {
  caption: { fontSize: 11, lineHeight: 14 },
  detail: { fontSize: 13, lineHeight: 18 },
  body: { fontSize: 15, lineHeight: 20 },
  heading: { fontSize: 18, lineHeight: 23 },
  title: { fontSize: 26, lineHeight: 32 },
} as const;

export const RADII = { cell: 10, key: 12, card: 16, sheet: 22 } as const;

export const MIN_TOUCH_SIZE = 44;
export const TRANSITION_MS = 200;

/** The largest system text scale that the layouts are designed for. */
export const MAX_FONT_SCALE = 1.3;
