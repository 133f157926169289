import { expect, type Page } from '@playwright/test';

import { getButton, getControl, tapSheetBackdrop } from './app';

export function getStepCell(page: Page, stepNumber: number) {
  return getButton(page, new RegExp(`^Step ${stepNumber},`));
}

export function getGridCell(page: Page, degreeIndex: number, columnNumber: number) {
  return getControl(page, 'checkbox', `Degree ${degreeIndex}, column ${columnNumber}`);
}

export function getRowHeader(page: Page, degreeIndex: number) {
  return getButton(page, new RegExp(`^Degree ${degreeIndex}, [\\d.]+ cents$`));
}

/** Taps Play and waits until the playhead appears. */
export async function startPlayback(page: Page) {
  await getButton(page, 'Play').tap();
  await expect(page.getByTestId('playhead-bar').first()).toHaveCSS('opacity', '1');
}

export function openPatternPicker(page: Page) {
  return getButton(page, /Change pattern$/).tap();
}

/** Sets the Sequencer's first steps to `degreeIndices` through the step editor, then closes it. */
export async function enterMelody(page: Page, degreeIndices: number[]) {
  await getStepCell(page, 1).tap();
  for (const [stepIndex, degreeIndex] of degreeIndices.entries()) {
    if (stepIndex > 0) await getButton(page, 'Next step').tap();
    await getControl(page, 'radio', new RegExp(`^Degree ${degreeIndex},`)).tap();
  }
  await tapSheetBackdrop(page);
}
