import { listIndices } from '@kleisma/core';
import type { Locator } from '@playwright/test';

import { getButton, getHeader, openApp, openTab } from '../support/app';
import { activateBuiltInScale } from '../support/library';
import { expect, test } from '../support/test';

const STEP_CENTS = 1200 / 53;

/** Each quarter tone at its nearest 53-TET step. */
const EXPECTED_LABELS = listIndices(24).map((degreeIndex) => {
  const cents = Math.round((50 * degreeIndex) / STEP_CENTS) * STEP_CENTS;
  return `Degree ${degreeIndex}, ${cents.toFixed(1)} cents`;
});

function listSortedLabels(controls: Locator) {
  return controls.evaluateAll((elements) => elements.map((element) => element.ariaLabel).sort());
}

test('acceptance check 5: a quarter-tone maqam reshapes the header, keys and rows', async ({
  page,
}) => {
  await openApp(page);

  await activateBuiltInScale(page, 'Maqam quarter-tone scale');

  await expect(getHeader(page)).toContainText('53-TET · Auto');

  await openTab(page, 'Keyboard');
  await expect
    .poll(() => listSortedLabels(getButton(page, /^Degree .* octave 0$/)))
    .toEqual(EXPECTED_LABELS.map((label) => `${label}, octave 0`).sort());

  await openTab(page, 'Launchpad');
  await expect
    .poll(() => listSortedLabels(getButton(page, /^Degree .* cents$/)))
    .toEqual([...EXPECTED_LABELS].sort());
});
