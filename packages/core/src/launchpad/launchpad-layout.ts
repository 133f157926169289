import { clampToRange, isInRange, listIndices } from '../common/numbers';
import type { GridCellAddress } from '../patterns/grid-edits';

const MAX_VISIBLE_ROW_COUNT = 24;
const MIN_ROW_HEIGHT = 20;

/** A shorter row has no room for two lines, so its header sets the cents beside the degree. */
const MIN_STACKED_HEADER_HEIGHT = 46;
const STACKED_HEADER_WIDTH = 52;
const INLINE_HEADER_WIDTH = 64;

export interface LaunchpadLayout {
  rowCount: number;
  columnCount: number;
  rowHeight: number;
  columnWidth: number;
  headerWidth: number;
  isHeaderStacked: boolean;
}

/** The rows in view: `layout.rowCount` degrees upward from `lowestDegreeIndex`. */
export interface LaunchpadViewport {
  layout: LaunchpadLayout;
  lowestDegreeIndex: number;
}

/** Relative to the top left corner of the top row's header. */
interface GridPoint {
  x: number;
  y: number;
}

/** Rows shrink until 24 fit or they reach their minimum height. The remaining rows scroll. */
export function countVisibleLaunchpadRows(degreeCount: number, height: number): number {
  const max = Math.min(degreeCount, MAX_VISIBLE_ROW_COUNT);
  return clampToRange(Math.floor(height / MIN_ROW_HEIGHT), { min: 1, max });
}

/** Divides `size` among the row headers and `rowCount` by `columnCount` cells. */
export function createLaunchpadLayout(
  size: { width: number; height: number },
  rowCount: number,
  columnCount: number,
): LaunchpadLayout {
  const rowHeight = Math.max(MIN_ROW_HEIGHT, size.height / rowCount);
  const isHeaderStacked = rowHeight >= MIN_STACKED_HEADER_HEIGHT;
  const headerWidth = isHeaderStacked ? STACKED_HEADER_WIDTH : INLINE_HEADER_WIDTH;
  const columnWidth = (size.width - headerWidth) / columnCount;
  return { rowCount, columnCount, rowHeight, columnWidth, headerWidth, isHeaderStacked };
}

/** Returns the degrees in view, top row first. */
export function listVisibleDegrees({ layout, lowestDegreeIndex }: LaunchpadViewport): number[] {
  return listIndices(layout.rowCount)
    .map((rowIndex) => lowestDegreeIndex + rowIndex)
    .reverse();
}

function findRowDegree(viewport: LaunchpadViewport, y: number): number | null {
  return listVisibleDegrees(viewport)[Math.floor(y / viewport.layout.rowHeight)] ?? null;
}

/** Returns the degree whose row header contains `point`, or `null`. */
export function findHeaderDegree(viewport: LaunchpadViewport, point: GridPoint): number | null {
  return point.x < viewport.layout.headerWidth ? findRowDegree(viewport, point.y) : null;
}

/** Returns the cell that contains `point`, or `null`. There are no gaps between cells. */
export function findGridCell(
  viewport: LaunchpadViewport,
  point: GridPoint,
): GridCellAddress | null {
  const { headerWidth, columnWidth, columnCount } = viewport.layout;
  const degreeIndex = findRowDegree(viewport, point.y);
  const columnIndex = Math.floor((point.x - headerWidth) / columnWidth);
  const isInColumns = isInRange(columnIndex, { min: 0, max: columnCount - 1 });
  return degreeIndex !== null && isInColumns ? { degreeIndex, columnIndex } : null;
}

/**
 * Returns the cells along the segment after `start`, up to `end`. It is sampled once for each row
 * or column that it spans, because a fast drag reports points that are several cells apart.
 */
export function listGridCellsOnSegment(
  viewport: LaunchpadViewport,
  start: GridPoint,
  end: GridPoint,
): GridCellAddress[] {
  const { columnWidth, rowHeight } = viewport.layout;
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const sampleCount = Math.ceil(
    Math.max(Math.abs(deltaX) / columnWidth, Math.abs(deltaY) / rowHeight),
  );
  return listIndices(sampleCount).flatMap((sampleIndex) => {
    const fraction = (sampleIndex + 1) / sampleCount;
    const point = { x: start.x + deltaX * fraction, y: start.y + deltaY * fraction };
    return findGridCell(viewport, point) ?? [];
  });
}
