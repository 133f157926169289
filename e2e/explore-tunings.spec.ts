import { convertRatioToCents } from '@kleisma/core';
import type { Page } from '@playwright/test';

import { getButton, getControl, getHeader, openApp, openTab, restartApp } from './support/app';
import { DRY_SINE_SETTINGS, openAppWithProbe } from './support/audio-probe';
import { openExploreTunings } from './support/generators';
import { getKey } from './support/keyboard';
import { openMyScales } from './support/library';
import { expect, test } from './support/test';
import { createTouchscreen, getElementPoint } from './support/touch';

const ROOT_HZ = 440;

async function exploreWithProbe(page: Page) {
  const probe = await openAppWithProbe(page, {
    settings: { ...DRY_SINE_SETTINGS, rootHz: ROOT_HZ },
  });
  await openExploreTunings(page);
  return probe;
}

async function holdKey(page: Page, degreeIndex: number) {
  const touchscreen = await createTouchscreen(page);
  await touchscreen.pressFingers([await getElementPoint(getKey(page, degreeIndex))]);
}

function getPitchPolygon(page: Page) {
  return page.locator('polygon').last();
}

function countCircleDots(page: Page) {
  return getPitchPolygon(page).evaluate((polygon: SVGPolygonElement) => polygon.points.length);
}

test('degree 1 of an activated 17-EDO sounds 70.588 cents above the root', async ({ page }) => {
  const probe = await exploreWithProbe(page);
  await getButton(page, 'Decrease Divisions').tap();
  await getButton(page, 'Decrease Divisions').tap();
  await getButton(page, 'Activate').tap();
  await expect(getHeader(page)).toContainText('17-EDO');
  await openTab(page, 'Keyboard');

  await holdKey(page, 1);

  const { frequencyHz } = await probe.measureSound(1);
  expect(convertRatioToCents(frequencyHz, ROOT_HZ)).toBeCloseTo(70.588, 2);
});

test('the keys play a tuning that is not saved', async ({ page }) => {
  const probe = await exploreWithProbe(page);
  await getControl(page, 'radio', 'Harmonics').tap();
  await getKey(page, 3).tap({ trial: true });

  await holdKey(page, 3);

  expect((await probe.measureSound()).frequencyHz).toBeCloseTo((ROOT_HZ * 11) / 8, 1);
});

test('the pitch circle follows the slider during a drag and after it', async ({ page }) => {
  await openApp(page);
  await openExploreTunings(page);
  const slider = getControl(page, 'slider', 'Divisions');
  await slider.tap({ trial: true });
  const touchscreen = await createTouchscreen(page);

  await touchscreen.pressFingers([await getElementPoint(slider, 0.25)]);
  await touchscreen.moveFingers([await getElementPoint(slider, 1.05)]);

  await expect.poll(() => countCircleDots(page)).toBeGreaterThan(19);
  await touchscreen.releaseFingers();
  await expect.poll(() => countCircleDots(page)).toBe(72);
});

test('activating a tuning that was saved before a restart adds no scale', async ({ page }) => {
  await openApp(page);
  await openExploreTunings(page);
  await getButton(page, 'Save').tap();
  await restartApp(page);
  await openExploreTunings(page);

  await getButton(page, 'Activate').tap();

  await openMyScales(page);
  await expect(getButton(page, /^19-EDO.*19 notes/)).toHaveCount(1);
});

test.describe('on a 320 by 568 screen', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  for (const [familyName, role, controlName] of [
    ['Equal', 'slider', 'Divisions'],
    ['MOS', 'slider', 'Generator'],
    ['Harmonics', 'slider', 'First harmonic'],
    ['Products', 'group', 'Factors'],
  ] as const) {
    test(`the pitch circle and the main control of ${familyName} are in view`, async ({ page }) => {
      await openApp(page);
      await openExploreTunings(page);

      await getControl(page, 'radio', familyName).tap();

      await expect(getPitchPolygon(page)).toBeInViewport({ ratio: 0.99 });
      await expect(getControl(page, role, controlName)).toBeInViewport({ ratio: 0.99 });
    });
  }
});
