import type { Page } from '@playwright/test';

import { getButton, getControl } from './app';

/** `octaveText` is signed as on screen: '0', '+1' or '−1'. */
export function getKey(page: Page, degreeIndex: number, octaveText = '0') {
  const octavePattern = octaveText.replace('+', '\\+');
  return getButton(page, new RegExp(`^Degree ${degreeIndex}, .* octave ${octavePattern}$`));
}

export function getFxPad(page: Page, padName: string) {
  return getControl(page, 'group', padName);
}

/** Returns the read-only field that shows a pad's two values. */
export function getFxPadValues(page: Page, padName: string) {
  return getFxPad(page, padName).getByRole('textbox', { includeHidden: true });
}

export async function openFxDrawer(page: Page) {
  await getButton(page, /^FX/).tap();
  // A trial tap waits until the drawer has stopped moving.
  await getButton(page, 'Reset FX').tap({ trial: true });
}

/** Opens the Root sheet from the Keyboard and replaces the text of its field. */
export async function typeRoot(page: Page, text: string) {
  await getButton(page, /^Root, /).tap();
  await getControl(page, 'textbox', 'Frequency').fill(text);
}

export async function latchKeys(page: Page, degreeIndices: number[]) {
  await getControl(page, 'switch', 'Hold').tap();
  for (const degreeIndex of degreeIndices) await getKey(page, degreeIndex).tap();
}
