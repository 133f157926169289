import { buildPattern } from '@kleisma/core/test-support/builders';
import type { Page } from '@playwright/test';

import { getButton, getControl, getHeader, openApp, openTab, restartApp } from './support/app';
import { DRY_SINE_SETTINGS, openAppWithProbe } from './support/audio-probe';
import { exportMidiNotes } from './support/export';
import { activateBuiltInScale } from './support/library';
import {
  enterMelody,
  getGridCell,
  getStepCell,
  openPatternPicker,
  startPlayback,
} from './support/patterns';
import { expect, test } from './support/test';
import { createTouchscreen, getElementPoint } from './support/touch';

async function openSequencer(page: Page, patternFields = {}, settings = {}) {
  await openApp(page, { patterns: [buildPattern(patternFields)], settings });
  await openTab(page, 'Sequencer');
}

async function dragLoopEndToLastStep(page: Page) {
  const overview = page.getByTestId('loop-plot');
  const touchscreen = await createTouchscreen(page);
  await touchscreen.pressFingers([await getElementPoint(overview, 0.5)]);
  await touchscreen.moveFingers([await getElementPoint(overview, 1)]);
  await touchscreen.releaseFingers();
}

test('a pattern made on both tabs is exported after a restart', async ({ page }) => {
  await openApp(page);
  await activateBuiltInScale(page, 'Just major');
  await openTab(page, 'Sequencer');
  await enterMelody(page, [0, 2]);
  await openTab(page, 'Launchpad');
  await getControl(page, 'radio', '16').tap();
  await getGridCell(page, 4, 5).tap();
  await expect(getGridCell(page, 4, 5)).toBeChecked();

  await restartApp(page);

  const notes = await exportMidiNotes(page);
  const firstBarNotes = notes.filter((note) => note.startTick < 1920);
  expect(firstBarNotes).toMatchObject([
    { startTick: 0, midiPitch: 60 },
    { startTick: 120, midiPitch: expect.closeTo(63.863) },
    { startTick: 480, midiPitch: expect.closeTo(67.02) },
  ]);
});

test('an 8-note melody takes 17 taps', async ({ page }) => {
  const degreeIndices = [0, 2, 4, 6, 5, 3, 1, 0];
  await openSequencer(page);
  await page.evaluate(() => {
    window.tapCount = 0;
    window.addEventListener('touchstart', () => (window.tapCount += 1), { capture: true });
  });

  await enterMelody(page, degreeIndices);

  expect(await page.evaluate(() => window.tapCount)).toBe(17);
  for (const [stepIndex, degreeIndex] of degreeIndices.entries()) {
    await expect(getStepCell(page, stepIndex + 1)).toHaveAccessibleName(
      new RegExp(`degree ${degreeIndex},`),
    );
  }
});

test('a long press turns a step on without opening its editor', async ({ page }) => {
  await openSequencer(page);
  const touchscreen = await createTouchscreen(page);

  await touchscreen.pressFingers([await getElementPoint(getStepCell(page, 3))]);
  await expect(getStepCell(page, 3)).toHaveAccessibleName(/degree 0/);
  await touchscreen.releaseFingers();

  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('the step editor scrolls to the degree of its step', async ({ page }) => {
  await openSequencer(page, { notes: [70, 1] }, { activeScaleId: '72-tet-chromatic' });

  await getStepCell(page, 1).tap();
  await expect(getControl(page, 'radio', /^Degree 70,/)).toBeInViewport();

  await getButton(page, 'Next step').tap();
  await expect(getControl(page, 'radio', /^Degree 1,/)).toBeInViewport();
});

test('a drag on the overview sets the step count', async ({ page }) => {
  await openSequencer(page, { notes: [0] });

  await dragLoopEndToLastStep(page);

  await expect(getControl(page, 'group', 'Steps')).toContainText('32');
});

test('a drag on the overview is one undo entry', async ({ page }) => {
  await openSequencer(page, { notes: [0] });
  await dragLoopEndToLastStep(page);

  await getButton(page, 'Undo').click();

  await expect(getControl(page, 'group', 'Steps')).toContainText('16');
});

test('a step beyond the scale plays again in a scale that is large enough', async ({ page }) => {
  await openSequencer(page, { notes: [11] });
  await expect(getStepCell(page, 1)).toHaveAccessibleName(/silent/);

  await activateBuiltInScale(page, '12-TET chromatic');
  await openTab(page, 'Sequencer');

  await expect(getStepCell(page, 1)).toHaveAccessibleName(/degree 11, 1100.0 cents/);
});

test('an edit during playback is heard without a restart', async ({ page }) => {
  const probe = await openAppWithProbe(page, {
    patterns: [buildPattern({ notes: [0], stepCount: 1, stepLength: '1/4' })],
    settings: { ...DRY_SINE_SETTINGS, activeScaleId: 'just-major', rootHz: 400 },
  });
  await openTab(page, 'Sequencer');
  await startPlayback(page);

  await getButton(page, 'Step tools').tap();
  await getButton(page, 'Degree up').tap();

  await expect.poll(async () => (await probe.measureSound()).frequencyHz).toBeCloseTo(450, -1);
  expect(await probe.listCommands('startSequence')).toHaveLength(1);
});

test('an example opens in its own scale', async ({ page }) => {
  await openSequencer(page);

  await openPatternPicker(page);
  await getButton(page, /^Yaman at dusk/).tap();

  await expect(getHeader(page)).toContainText('Raga Yaman');
});
