import { buildPattern } from '@kleisma/core/test-support/builders';
import type { Page } from '@playwright/test';

import { getButton, getControl, openTab } from './support/app';
import { DRY_SINE_SETTINGS, openAppWithProbe } from './support/audio-probe';
import { activateBuiltInScale } from './support/library';
import { getGridCell, getRowHeader } from './support/patterns';
import { expect, test } from './support/test';
import { createTouchscreen, getElementPoint } from './support/touch';

async function openLaunchpad(page: Page, patternFields = {}, activeScaleId = 'just-major') {
  const probe = await openAppWithProbe(page, {
    patterns: [buildPattern(patternFields)],
    settings: { ...DRY_SINE_SETTINGS, activeScaleId, rootHz: 400 },
  });
  await openTab(page, 'Launchpad');
  return probe;
}

test('the grid plays its columns from left to right', async ({ page }) => {
  const cells = [4, 0, 2].map((degreeIndex, columnIndex) => [degreeIndex, columnIndex]);
  const probe = await openLaunchpad(page, { cells, stepLength: '1/4' });

  await getButton(page, 'Play').tap();

  expect((await probe.recordPitchesHz(3)).map(Math.round)).toEqual([600, 400, 500]);
});

test('a held row header keeps sounding after a second one is lifted', async ({ page }) => {
  const probe = await openLaunchpad(page);
  const touchscreen = await createTouchscreen(page);
  await touchscreen.pressFingers([
    await getElementPoint(getRowHeader(page, 2)),
    await getElementPoint(getRowHeader(page, 4)),
  ]);
  await expect.poll(() => probe.listCommands('noteOn')).toHaveLength(2);

  await touchscreen.releaseLastFinger();

  await expect.poll(() => probe.listCommands('noteOff')).toHaveLength(1);
  expect((await probe.measureSound()).frequencyHz).toBeCloseTo(500, 0);
});

test('a mouse drag lights each cell that it crosses', async ({ page }) => {
  await openLaunchpad(page);

  await getGridCell(page, 3, 2).dragTo(getGridCell(page, 3, 6));

  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(5);
});

test('the rail scrolls to the last of 72 rows', async ({ page }) => {
  await openLaunchpad(page, { cells: [[71, 0]] }, '72-tet-chromatic');
  const rail = getControl(page, 'slider', 'Scroll the grid');
  const touchscreen = await createTouchscreen(page);

  await touchscreen.pressFingers([await getElementPoint(rail, 0.5, 0.85)]);
  await touchscreen.moveFingers([await getElementPoint(rail, 0.5, 0)]);
  await touchscreen.releaseFingers();

  await expect(getGridCell(page, 71, 1)).toBeChecked();
});

test('a hidden row keeps its note through an edit in a smaller scale', async ({ page }) => {
  await openLaunchpad(page, { cells: [[11, 2]] });
  await getGridCell(page, 0, 1).tap();

  await activateBuiltInScale(page, '12-TET chromatic');
  await openTab(page, 'Launchpad');

  await expect(getGridCell(page, 11, 3)).toBeChecked();
});

test('the grid tools lead to the export sheet', async ({ page }) => {
  await openLaunchpad(page, { cells: [[0, 0]] });

  await getButton(page, 'Grid tools').tap();
  await getButton(page, 'Export MIDI').tap();

  await expect(getControl(page, 'dialog', 'Export')).toBeVisible();
});
