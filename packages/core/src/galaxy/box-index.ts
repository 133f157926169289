const ROW_HEIGHT = 16;

/** A rectangle around its centre, extended by `margin` with round corners. Units are points. */
export interface Box {
  x: number;
  y: number;
  halfWidth: number;
  halfHeight: number;
  margin: number;
}

/** The boxes that reach into each horizontal strip of the viewport, from the top. */
export type BoxIndex = Box[][];

export function createBoxIndex(viewportHeight: number): BoxIndex {
  'worklet';
  const rows: BoxIndex = [];
  while (rows.length * ROW_HEIGHT <= viewportHeight) rows.push([]);
  return rows;
}

function getRowIndex(boxIndex: BoxIndex, y: number): number {
  'worklet';
  return Math.max(0, Math.min(boxIndex.length - 1, Math.floor(y / ROW_HEIGHT)));
}

export function addBox(boxIndex: BoxIndex, box: Box): void {
  'worklet';
  const firstRowIndex = getRowIndex(boxIndex, box.y - box.halfHeight - box.margin);
  const lastRowIndex = getRowIndex(boxIndex, box.y + box.halfHeight + box.margin);
  for (let rowIndex = firstRowIndex; rowIndex <= lastRowIndex; rowIndex += 1) {
    boxIndex[rowIndex].push(box);
  }
}

export function hasCollision(boxIndex: BoxIndex, box: Box): boolean {
  'worklet';
  const { x, y, halfWidth, halfHeight, margin } = box;
  const firstRowIndex = getRowIndex(boxIndex, y - halfHeight - margin);
  const lastRowIndex = getRowIndex(boxIndex, y + halfHeight + margin);
  for (let rowIndex = firstRowIndex; rowIndex <= lastRowIndex; rowIndex += 1) {
    for (const other of boxIndex[rowIndex]) {
      const minGap = margin + other.margin;
      const gapX = Math.abs(x - other.x) - halfWidth - other.halfWidth;
      if (gapX >= minGap) continue;
      const gapY = Math.abs(y - other.y) - halfHeight - other.halfHeight;
      if (Math.max(0, gapX) ** 2 + Math.max(0, gapY) ** 2 < minGap ** 2) return true;
    }
  }
  return false;
}
