import {
  createExamplePattern,
  listIndices,
  PATTERN_TRANSFORMS,
  type ExampleId,
  type Pattern,
} from '@kleisma/core';
import { buildPattern, TEST_TIMESTAMP } from '@kleisma/core/test-support/builders';
import type { Page } from '@playwright/test';

import { getButton } from '../support/app';
import { getRowHeader, getStepCell, openPatternPicker, startPlayback } from '../support/patterns';
import { createTouchscreen, getElementPoint } from '../support/touch';
import { LONGEST_NAME, STORED_DATA_BY_DEGREE_COUNT, type Scene } from './scene';

function buildExample(exampleId: ExampleId, name: string) {
  return createExamplePattern(exampleId, {
    id: `copy-of-${exampleId}`,
    name,
    updatedAt: TEST_TIMESTAMP,
  });
}

function buildStoredData(pattern: Pattern) {
  return { patterns: [pattern], settings: { activeScaleId: pattern.scaleId } };
}

/** Stored data with a random melody on both layers, in a scale of `degreeCount` degrees. */
function buildRandomData(degreeCount: 2 | 24 | 72, fields: Partial<Pattern> = {}) {
  const storedData = STORED_DATA_BY_DEGREE_COUNT[degreeCount];
  const scaleId = storedData.settings.activeScaleId;
  const emptyPattern = buildPattern({ name: 'Slow drift', scaleId, launchColumns: 16, ...fields });
  const stepPattern = PATTERN_TRANSFORMS.steps.randomize(emptyPattern, degreeCount, 3);
  return {
    ...storedData,
    patterns: [PATTERN_TRANSFORMS.grid.randomize(stepPattern, degreeCount, 8)],
  };
}

const TAQSIM = buildExample('maqam', 'Evening taqsim');
const TRIADS = buildExample('triads', 'Pure triads');
const TAQSIM_DATA = buildStoredData(TAQSIM);
const TRIADS_DATA = buildStoredData(TRIADS);
const KOTEKAN_DATA = buildStoredData({ ...buildExample('gamelan', 'Kotekan'), launchColumns: 8 });
const TWO_DEGREE_DATA = buildRandomData(2, { name: LONGEST_NAME, launchColumns: 8 });
const REBOUND_DATA = {
  patterns: [
    buildPattern({
      name: LONGEST_NAME,
      stepCount: 12,
      stepLength: '1/16T',
      notes: [0, 2, 11, { degree: 40, octave: -2 }, 4, null, 9, 5, 3, null, 1, 0, 2, 4, 15],
      cells: listIndices(8).map((columnIndex) => [columnIndex, columnIndex]),
      rebindNotice: { deletedScaleName: LONGEST_NAME },
    }),
  ],
};
const PICKER_DATA = {
  ...TWO_DEGREE_DATA,
  settings: {},
  patterns: [TAQSIM, TRIADS, ...TWO_DEGREE_DATA.patterns],
};
const MANY_PATTERNS_DATA = {
  ...PICKER_DATA,
  patterns: [...PICKER_DATA.patterns, ...KOTEKAN_DATA.patterns, buildExample('raga', 'Slow alap')],
};

function tapButtons(...names: (string | RegExp)[]) {
  return async (page: Page) => {
    for (const name of names) await getButton(page, name).tap();
  };
}

function openStep(stepNumber: number) {
  return (page: Page) => getStepCell(page, stepNumber).tap();
}

function openPatternMenu(...itemNames: string[]) {
  return tapButtons(/Change pattern$/, `Actions for ${LONGEST_NAME}`, ...itemNames);
}

async function openExamplesTab(page: Page) {
  await openPatternPicker(page);
  await page.getByRole('radio', { name: 'Examples' }).tap();
}

/** Steps 3 to 8 all have notes, so a step is sounding when the scene is captured. */
async function playUntilThirdStep(page: Page) {
  await startPlayback(page);
  const thirdStep = page.getByTestId('sounding-step').nth(2);
  await page.waitForFunction(
    (element) => element.style.opacity === '1',
    await thirdStep.elementHandle(),
  );
}

async function holdRowHeaders(page: Page) {
  const points = await Promise.all(
    [0, 4].map((degree) => getElementPoint(getRowHeader(page, degree))),
  );
  await (await createTouchscreen(page)).pressFingers(points);
}

const SEQUENCER_SCENES: Scene[] = [
  { name: 'sequencer-empty' },
  { name: 'sequencer-empty-playing', prepareState: tapButtons('Play') },
  { name: 'sequencer-playing', storedData: TAQSIM_DATA, prepareState: playUntilThirdStep },
  { name: 'sequencer-72-degrees', storedData: buildRandomData(72) },
  { name: 'sequencer-rebound', storedData: REBOUND_DATA },
  { name: 'sequencer-fx', storedData: TAQSIM_DATA, prepareState: tapButtons(/^FX/) },
  {
    name: 'sequencer-tools',
    storedData: TAQSIM_DATA,
    prepareState: tapButtons('Step tools', 'Shift right'),
  },
  { name: 'sequencer-step-length', prepareState: tapButtons(/^Step length/) },
  { name: 'step-editor-rest', prepareState: openStep(1) },
  { name: 'step-editor-2-degrees', storedData: TWO_DEGREE_DATA, prepareState: openStep(1) },
  { name: 'step-editor-7-degrees', storedData: TAQSIM_DATA, prepareState: openStep(8) },
  { name: 'step-editor-24-degrees', storedData: buildRandomData(24), prepareState: openStep(13) },
  { name: 'step-editor-72-degrees', storedData: buildRandomData(72), prepareState: openStep(13) },
  { name: 'step-editor-out-of-range', storedData: REBOUND_DATA, prepareState: openStep(4) },
  { name: 'step-editor-inactive', storedData: REBOUND_DATA, prepareState: openStep(14) },
  { name: 'pattern-picker-first-launch', prepareState: openPatternPicker },
  { name: 'pattern-picker-full', storedData: MANY_PATTERNS_DATA, prepareState: openPatternPicker },
  {
    name: 'pattern-picker-examples',
    storedData: MANY_PATTERNS_DATA,
    prepareState: openExamplesTab,
  },
  { name: 'pattern-picker-menu', storedData: PICKER_DATA, prepareState: openPatternMenu() },
  {
    name: 'pattern-picker-rename',
    storedData: PICKER_DATA,
    prepareState: openPatternMenu('Rename'),
  },
  {
    name: 'pattern-picker-delete',
    storedData: PICKER_DATA,
    prepareState: openPatternMenu('Delete'),
  },
];

const LAUNCHPAD_SCENES: Scene[] = [
  { name: 'launchpad-empty' },
  { name: 'launchpad-playing', storedData: KOTEKAN_DATA, prepareState: startPlayback },
  {
    name: 'launchpad-held-headers',
    storedData: TRIADS_DATA,
    prepareState: holdRowHeaders,
  },
  { name: 'launchpad-2-degrees', storedData: TWO_DEGREE_DATA },
  { name: 'launchpad-24-degrees', storedData: buildRandomData(24) },
  {
    name: 'launchpad-72-degrees',
    storedData: buildRandomData(72),
    prepareState: startPlayback,
  },
  { name: 'launchpad-rebound', storedData: REBOUND_DATA },
  { name: 'launchpad-fx', storedData: TRIADS_DATA, prepareState: tapButtons('FX') },
  { name: 'launchpad-tools-empty', prepareState: tapButtons('Grid tools') },
];

export const PATTERN_SCENES: Scene[] = [
  ...SEQUENCER_SCENES.map((scene) => ({ ...scene, tabName: 'Sequencer' })),
  ...LAUNCHPAD_SCENES.map((scene) => ({ ...scene, tabName: 'Launchpad' })),
];
