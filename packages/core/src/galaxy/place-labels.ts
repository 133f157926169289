import { BoxIndex, type AnchoredBox } from './box-index';
import { getFieldRadius, type Viewport } from './camera';
import { SELECTION_RING, type GalaxyDot } from './galaxy-dots';
import { getNextZoomLevel } from './zoom-levels';

const DOT_GAP = 2;
const HORIZONTAL_PADDING = 2.5;

export interface MeasuredLabel {
  text: string;
  width: number;
  height: number;
}

export interface PlacedLabel {
  text: string;
  /** From the centre of the dot to the top-left corner of the text, in screen points. */
  left: number;
  top: number;
  width: number;
}

interface LabelOptions {
  zoomLevel: number;
  viewport: Viewport;
  touchedCents: number;
  measureLabel: (cents: number) => MeasuredLabel;
}

function createDotBox(dot: GalaxyDot, fieldRadius: number): AnchoredBox {
  const radius = dot.radius + (dot.isSelected ? SELECTION_RING.offset + SELECTION_RING.width : 0);
  return {
    anchorX: dot.x * fieldRadius,
    anchorY: dot.y * fieldRadius,
    offsetX: 0,
    offsetY: 0,
    halfWidth: radius,
    halfHeight: radius,
  };
}

/** Below, above, right and left, in order of preference. */
const LABEL_DIRECTIONS = [
  { x: 0, y: 1 },
  { x: 0, y: -1 },
  { x: 1, y: 0 },
  { x: -1, y: 0 },
];

/** Adds `label` to `boxIndex` on the first free side of `dotBox`, or returns `null`. */
function placeLabel(
  label: MeasuredLabel,
  dotBox: AnchoredBox,
  boxIndex: BoxIndex,
): PlacedLabel | null {
  const { anchorX, anchorY } = dotBox;
  const halfWidth = label.width / 2 + HORIZONTAL_PADDING;
  const halfHeight = label.height / 2;
  for (const direction of LABEL_DIRECTIONS) {
    const offsetX = direction.x * (dotBox.halfWidth + DOT_GAP + halfWidth);
    const offsetY = direction.y * (dotBox.halfHeight + DOT_GAP + halfHeight);
    const box = { anchorX, anchorY, offsetX, offsetY, halfWidth, halfHeight };
    if (boxIndex.hasCollision(box)) continue;
    boxIndex.addBox(box);
    return {
      text: label.text,
      left: offsetX - label.width / 2,
      top: offsetY - halfHeight,
      width: label.width,
    };
  }
  return null;
}

/**
 * Returns the label of each of `dots`, or `null` where the dot is hidden or no label fits. The
 * touched dot is labelled first, then the others in order. From `zoomLevel` up to the next level,
 * no label overlaps another label or a dot of `zoomLevel`.
 */
export function placeLabels(
  dots: readonly GalaxyDot[],
  { zoomLevel, viewport, touchedCents, measureLabel }: LabelOptions,
): (PlacedLabel | null)[] {
  const fieldRadius = getFieldRadius(zoomLevel, viewport);
  const maxScale = getFieldRadius(getNextZoomLevel(zoomLevel), viewport) / fieldRadius;
  const boxIndex = new BoxIndex(maxScale);

  const queue: { dotIndex: number; dotBox: AnchoredBox }[] = [];
  dots.forEach((dot, dotIndex) => {
    if (dot.minZoom > zoomLevel) return;
    const dotBox = createDotBox(dot, fieldRadius);
    boxIndex.addBox(dotBox);
    if (dot.degree.cents === touchedCents) queue.unshift({ dotIndex, dotBox });
    else queue.push({ dotIndex, dotBox });
  });

  const labels = new Array<PlacedLabel | null>(dots.length).fill(null);
  for (const { dotIndex, dotBox } of queue) {
    labels[dotIndex] = placeLabel(measureLabel(dots[dotIndex].degree.cents), dotBox, boxIndex);
  }
  return labels;
}
