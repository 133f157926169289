import type { Page } from '@playwright/test';

import { getButton, openTab } from './app';
import { tapAndChooseFiles } from './files';

export async function openSettings(page: Page) {
  await openTab(page, 'Library');
  await getButton(page, 'Settings').tap();
}

/** Taps Restore in Settings and picks a file with `content`. */
export function chooseBackupFile(page: Page, content: string | Uint8Array) {
  const file = { fileName: 'backup.json', content: Buffer.from(content) };
  return tapAndChooseFiles(getButton(page, 'Restore'), [file]);
}
