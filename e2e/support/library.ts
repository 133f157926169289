import type { Page } from '@playwright/test';

import { getButton, getControl, openTab } from './app';

/** Matches the row of the scale called `scaleName`, and not its preview button. */
export function getScaleRow(page: Page, scaleName: string) {
  return page.getByRole('button', { name: /notes · / }).filter({
    has: page.getByText(scaleName, { exact: true }),
  });
}

export async function openMyScales(page: Page) {
  await openTab(page, 'Library');
  await getControl(page, 'radio', 'My Scales').tap();
}

export async function searchLibrary(page: Page, query: string) {
  await page.getByRole('searchbox').fill(query);
}

export async function openBuiltInScale(page: Page, scaleName: string) {
  await openTab(page, 'Library');
  await searchLibrary(page, scaleName);
  await getScaleRow(page, scaleName).tap();
}

export async function openUserScale(page: Page, scaleName: string) {
  await openMyScales(page);
  await getScaleRow(page, scaleName).tap();
}

export async function activateBuiltInScale(page: Page, scaleName: string) {
  await openBuiltInScale(page, scaleName);
  await getButton(page, 'Activate').tap();
}

async function chooseMenuItem(page: Page, menuName: string, itemName: string) {
  await getButton(page, menuName).tap();
  await page.getByRole('dialog').getByRole('button', { name: itemName }).tap();
}

/** Chooses an item of the Library's + menu. */
export function chooseAddAction(page: Page, itemName: string) {
  return chooseMenuItem(page, 'Add a scale', itemName);
}

/** Chooses an item of Scale detail's menu. */
export function chooseScaleAction(page: Page, itemName: string) {
  return chooseMenuItem(page, 'More actions', itemName);
}
