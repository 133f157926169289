import type { Page } from '@playwright/test';

import { getControl, openTab } from './app';
import { chooseAddAction } from './library';

export async function openExploreTunings(page: Page) {
  await openTab(page, 'Library');
  await chooseAddAction(page, 'Explore tunings');
}

export async function openTypePitches(page: Page) {
  await openTab(page, 'Library');
  await chooseAddAction(page, 'Type pitches');
}

export function getPitchLine(page: Page, lineNumber: number) {
  return getControl(page, 'textbox', `Line ${lineNumber}`);
}
