import { addBox, createBoxIndex, hasCollision, type Box, type BoxIndex } from './box-index';
import type { Viewport } from './camera';
import { SELECTION_RING, type GalaxyDot } from './galaxy-dots';
import { isOnScreen, type ScreenDot } from './screen-dots';

const DOT_GAP = 2;
const HORIZONTAL_PADDING = 2;
const LABEL_MARGIN = 0.5;

/** Below, above, right and left, in order of preference. */
const LABEL_SIDES = [
  { x: 0, y: 1 },
  { x: 0, y: -1 },
  { x: 1, y: 0 },
  { x: -1, y: 0 },
];

export interface MeasuredLabel {
  text: string;
  width: number;
  height: number;
}

export interface PlacedLabel {
  dot: GalaxyDot;
  text: string;
  /** The top-left corner of the text, in screen points. */
  left: number;
  top: number;
  sideIndex: number;
}

interface LabelOptions {
  viewport: Viewport;
  /** Indexed by `ScreenDot.dotIndex`. */
  labels: readonly MeasuredLabel[];
  touchedCents: number;
}

/** Uses the full radius of a growing dot, so that its growth displaces no label. */
function getOuterRadius(dot: GalaxyDot): number {
  'worklet';
  return dot.radius + (dot.isSelected ? SELECTION_RING.offset + SELECTION_RING.width : 0);
}

/** Adds the label of `screenDot` to `boxIndex`, or returns `null` if that side has no room. */
function placeLabel(
  screenDot: ScreenDot,
  sideIndex: number,
  boxIndex: BoxIndex,
  { viewport, labels }: LabelOptions,
): PlacedLabel | null {
  'worklet';
  const { dot, dotIndex } = screenDot;
  const { text, width, height } = labels[dotIndex];
  const side = LABEL_SIDES[sideIndex];
  const halfWidth = width / 2 + HORIZONTAL_PADDING;
  const halfHeight = height / 2;
  const edgeDistance = getOuterRadius(dot) + DOT_GAP;
  const preferredX = screenDot.x + side.x * (edgeDistance + halfWidth);
  const y = screenDot.y + side.y * (edgeDistance + halfHeight);
  if (y < halfHeight || y > viewport.height - halfHeight) return null;
  // A label cut by the screen edge would read as another pitch: 617.5 as 17.5.
  const x = Math.max(halfWidth, Math.min(viewport.width - halfWidth, preferredX));

  // A gap on the far side too keeps a label between two dots nearer to its own.
  const extension = (side.y * DOT_GAP) / 2;
  const box: Box = {
    x,
    y: y + extension,
    halfWidth,
    halfHeight: halfHeight + Math.abs(extension),
    margin: LABEL_MARGIN,
  };
  if (hasCollision(boxIndex, box)) return null;
  addBox(boxIndex, box);
  return { dot, text, left: x - width / 2, top: y - halfHeight, sideIndex };
}

/** Returns the full-size dots on screen in three groups: touched, selected and the rest. */
function groupByPriority(screenDots: readonly ScreenDot[], options: LabelOptions): ScreenDot[][] {
  'worklet';
  const touchedDots: ScreenDot[] = [];
  const selectedDots: ScreenDot[] = [];
  const otherDots: ScreenDot[] = [];
  for (const screenDot of screenDots) {
    const { dot, radius } = screenDot;
    if (radius < dot.radius || !isOnScreen(screenDot, options.viewport)) continue;
    if (dot.degree.cents === options.touchedCents) touchedDots.push(screenDot);
    else if (dot.isSelected) selectedDots.push(screenDot);
    else otherDots.push(screenDot);
  }
  return [touchedDots, selectedDots, otherDots];
}

/**
 * Returns the labels that fit on screen without overlapping a dot or each other. Each of
 * `previousLabels` keeps its side while that has room, so that labels stay still as the view moves.
 */
export function placeLabels(
  screenDots: readonly ScreenDot[],
  options: LabelOptions,
  previousLabels: readonly PlacedLabel[],
): PlacedLabel[] {
  'worklet';
  const boxIndex = createBoxIndex(options.viewport.height);
  for (const { x, y, dot } of screenDots) {
    addBox(boxIndex, { x, y, halfWidth: 0, halfHeight: 0, margin: getOuterRadius(dot) });
  }
  const sideIndicesByCents = new Map<number, number>();
  for (const { dot, sideIndex } of previousLabels) {
    sideIndicesByCents.set(dot.degree.cents, sideIndex);
  }

  const placedLabels: PlacedLabel[] = [];
  function trySide(screenDot: ScreenDot, sideIndex: number): boolean {
    const label = placeLabel(screenDot, sideIndex, boxIndex, options);
    if (label !== null) placedLabels.push(label);
    return label !== null;
  }

  for (const group of groupByPriority(screenDots, options)) {
    const remainingDots: ScreenDot[] = [];
    for (const screenDot of group) {
      const sideIndex = sideIndicesByCents.get(screenDot.dot.degree.cents);
      if (sideIndex === undefined || !trySide(screenDot, sideIndex)) remainingDots.push(screenDot);
    }
    for (const screenDot of remainingDots) {
      for (let sideIndex = 0; sideIndex < LABEL_SIDES.length; sideIndex += 1) {
        if (trySide(screenDot, sideIndex)) break;
      }
    }
  }
  return placedLabels;
}
