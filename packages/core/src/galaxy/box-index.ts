const CELL_SIZE = 48;
/** Exceeds the number of cell rows on any screen, so that each cell has its own key. */
const CELL_KEY_STRIDE = 4096;

/** A rectangle at a fixed offset from an anchor. Zooming moves the anchor and keeps the offset. */
export interface AnchoredBox {
  anchorX: number;
  anchorY: number;
  /** From the anchor to the centre of the rectangle. */
  offsetX: number;
  offsetY: number;
  halfWidth: number;
  halfHeight: number;
}

/** Returns the cells that cover `box` and its anchor. Boxes that can collide share one. */
function listCellKeys(box: AnchoredBox): number[] {
  const left = box.anchorX + Math.min(0, box.offsetX - box.halfWidth);
  const right = box.anchorX + Math.max(0, box.offsetX + box.halfWidth);
  const top = box.anchorY + Math.min(0, box.offsetY - box.halfHeight);
  const bottom = box.anchorY + Math.max(0, box.offsetY + box.halfHeight);
  const cellKeys: number[] = [];
  for (let column = Math.floor(left / CELL_SIZE); column * CELL_SIZE <= right; column += 1) {
    for (let row = Math.floor(top / CELL_SIZE); row * CELL_SIZE <= bottom; row += 1) {
      cellKeys.push(column * CELL_KEY_STRIDE + row);
    }
  }
  return cellKeys;
}

/** A spatial hash that finds collisions while the anchors are scaled by 1 to `maxScale`. */
export class BoxIndex {
  private readonly boxesByCellKey = new Map<number, AnchoredBox[]>();
  private readonly maxScale: number;

  constructor(maxScale: number) {
    this.maxScale = maxScale;
  }

  addBox(box: AnchoredBox): void {
    for (const cellKey of listCellKeys(box)) {
      const boxes = this.boxesByCellKey.get(cellKey);
      if (boxes) boxes.push(box);
      else this.boxesByCellKey.set(cellKey, [box]);
    }
  }

  hasCollision(box: AnchoredBox): boolean {
    return listCellKeys(box).some((cellKey) =>
      this.boxesByCellKey.get(cellKey)?.some((otherBox) => this.canOverlap(box, otherBox)),
    );
  }

  private canOverlap(first: AnchoredBox, second: AnchoredBox): boolean {
    return (
      this.getMinDistance(first.anchorX - second.anchorX, first.offsetX - second.offsetX) <
        first.halfWidth + second.halfWidth &&
      this.getMinDistance(first.anchorY - second.anchorY, first.offsetY - second.offsetY) <
        first.halfHeight + second.halfHeight
    );
  }

  /** Returns the least distance between two centres on one axis, over the range of scales. */
  private getMinDistance(anchorDelta: number, offsetDelta: number): number {
    const startDelta = anchorDelta + offsetDelta;
    const endDelta = anchorDelta * this.maxScale + offsetDelta;
    return startDelta * endDelta < 0 ? 0 : Math.min(Math.abs(startDelta), Math.abs(endDelta));
  }
}
