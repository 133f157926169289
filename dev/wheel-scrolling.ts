function isScrollingRow(target: EventTarget): target is HTMLElement {
  return (
    target instanceof HTMLElement &&
    target.scrollWidth > target.clientWidth &&
    getComputedStyle(target).overflowX === 'auto'
  );
}

/** The stand-in for a sideways swipe: a mouse wheel scrolls the horizontal row under the pointer. */
export function scrollRowWithWheel(event: WheelEvent): void {
  const row = event.composedPath().find(isScrollingRow);
  if (!row) return;
  const previousScrollLeft = row.scrollLeft;
  row.scrollLeft += event.deltaX + event.deltaY;
  if (row.scrollLeft !== previousScrollLeft) event.preventDefault();
}
