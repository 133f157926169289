import {
  createCentsDegree,
  createPattern,
  createRatioDegree,
  createScalePitches,
  createStudioData,
  createUserScale,
  DEFAULT_SCALE_ID,
  listIndices,
  MAX_LAUNCH_COLUMN_COUNT,
  ROOT_DEGREE,
  type Degree,
  type Draft,
  type Pattern,
  type Scale,
  type Settings,
  type Step,
  type StudioData,
} from '../src';

export const TEST_TIMESTAMP = '2027-01-02T03:04:05.000Z';

/** Cents, or a ratio as `[numerator, denominator]`. */
type TestPitch = number | [number, number];

export function buildDegree(pitch: TestPitch): Degree {
  return typeof pitch === 'number' ? createCentsDegree(pitch) : createRatioDegree(...pitch);
}

/** Builds a user scale. `pitches` omits the root. */
export function buildScale({
  pitches = [[3, 2]],
  period = [2, 1],
  ...fields
}: Partial<Scale> & { pitches?: TestPitch[]; period?: TestPitch } = {}): Scale {
  const content = {
    ...createScalePitches([ROOT_DEGREE, ...pitches.map(buildDegree)], buildDegree(period)),
    name: 'Test scale',
    tradition: null,
    isFixedTuning: false,
  };
  return { ...createUserScale(content, 'test-scale', TEST_TIMESTAMP), ...fields };
}

/**
 * Builds a pattern. Each entry of `notes` sets one step: a degree index, step fields, or `null`
 * for a rest. Each entry of `cells` turns on the grid cell `[degreeIndex, columnIndex]`.
 */
export function buildPattern({
  notes = [],
  cells = [],
  ...fields
}: Partial<Pattern> & {
  notes?: (number | Partial<Step> | null)[];
  cells?: [number, number][];
} = {}): Pattern {
  const pattern = createPattern({
    id: 'test-pattern',
    name: 'Test pattern',
    scaleId: DEFAULT_SCALE_ID,
    updatedAt: TEST_TIMESTAMP,
  });
  const steps = pattern.steps.map((step, stepIndex) => {
    const note = notes[stepIndex] ?? null;
    if (note === null) return step;
    return { ...step, on: true, ...(typeof note === 'number' ? { degree: note } : note) };
  });
  const rowCount = Math.max(0, ...cells.map(([degreeIndex]) => degreeIndex + 1));
  const launchGrid = listIndices(rowCount).map(() =>
    new Array<boolean>(MAX_LAUNCH_COLUMN_COUNT).fill(false),
  );
  for (const [degreeIndex, columnIndex] of cells) launchGrid[degreeIndex][columnIndex] = true;
  return { ...pattern, steps, launchGrid, ...fields };
}

export interface StudioFields {
  scales?: Scale[];
  /** The first one is open. */
  patterns?: Pattern[];
  settings?: Partial<Settings>;
  draft?: Draft;
}

export function buildStudioData({
  scales = [],
  patterns = [buildPattern()],
  settings,
  draft,
}: StudioFields = {}): StudioData {
  const defaults = createStudioData(patterns[0]);
  return {
    userScales: new Map(scales.map((scale) => [scale.id, scale])),
    patterns: new Map(patterns.map((pattern) => [pattern.id, pattern])),
    settings: { ...defaults.settings, ...settings },
    draft: draft ?? defaults.draft,
  };
}
