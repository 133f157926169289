import type { StudioFields } from '@kleisma/core/test-support/builders';
import { listStorageEntries } from '@kleisma/core/test-support/storage-entries';
import type { Locator, Page } from '@playwright/test';

type Role = Parameters<Page['getByRole']>[0];

export function getControl(scope: Page | Locator, role: Role, name: string | RegExp) {
  return scope.getByRole(role, { name, exact: true });
}

export function getButton(scope: Page | Locator, name: string | RegExp) {
  return getControl(scope, 'button', name);
}

export function getHeader(page: Page) {
  return page.getByRole('banner');
}

/** Writes `entries` to storage before the first page load. A reload keeps later changes. */
export async function seedStorage(page: Page, entries: [string, string][]) {
  await page.addInitScript((storageEntries) => {
    if (window !== window.top || localStorage.length > 0) return;
    for (const [key, value] of storageEntries) localStorage.setItem(key, value);
  }, entries);
}

/** Opens the preview. Without `storedData` it is a fresh install. */
export async function openApp(page: Page, storedData?: StudioFields) {
  if (storedData) await seedStorage(page, listStorageEntries(storedData));
  await page.goto('/');
  await getHeader(page).waitFor();
}

export async function restartApp(page: Page) {
  await page.reload();
  await getHeader(page).waitFor();
}

export async function openTab(page: Page, tabName: string) {
  await getControl(page, 'tab', tabName).tap();
}

/** The sheet covers the backdrop's centre, so this taps its corner. */
export async function tapSheetBackdrop(page: Page) {
  await getButton(page, 'Close').tap({ position: { x: 10, y: 10 } });
}
