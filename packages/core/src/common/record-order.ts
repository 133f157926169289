function compareText(first: string, second: string): number {
  return Number(first > second) - Number(first < second);
}

/** Returns `records` with the latest `updatedAt` first. Ties, as after an import, go by name. */
export function sortByLatestUpdate<Item extends { name: string; updatedAt: string }>(
  records: Iterable<Item>,
): Item[] {
  return [...records].sort(
    (first, second) =>
      compareText(second.updatedAt, first.updatedAt) || compareText(first.name, second.name),
  );
}
