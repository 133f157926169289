import type { Pattern } from '../src';

/** Returns the degree of each active step, or `null` for a rest. */
export function listStepDegrees(pattern: Pattern) {
  return pattern.steps.slice(0, pattern.stepCount).map((step) => (step.on ? step.degree : null));
}

/** Returns `[degreeIndex, columnIndex]` for each grid cell that is on, hidden ones included. */
export function listLitCells(pattern: Pattern) {
  return pattern.launchGrid.flatMap((row, degreeIndex) =>
    row.flatMap((isOn, columnIndex) => (isOn ? [[degreeIndex, columnIndex]] : [])),
  );
}
