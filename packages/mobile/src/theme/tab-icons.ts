export const TAB_ICONS = {
  Galaxy: 'aperture',
  Keyboard: 'music',
  Sequencer: 'bar-chart-2',
  Launchpad: 'grid',
  Library: 'book-open',
} as const;

export type TabName = keyof typeof TAB_ICONS;
