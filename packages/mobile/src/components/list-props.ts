/** FlashList settings for a list that fills a screen. */
export const LIST_PROPS = {
  drawDistance: 250,
  // With anchoring, FlashList would scroll past a row that is added at the top.
  maintainVisibleContentPosition: { disabled: true },
};
