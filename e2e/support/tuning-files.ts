import { listIndices } from '@kleisma/core';
import { createNumberedScalaText } from '@kleisma/core/test-support/tuning-files';
import type { Page } from '@playwright/test';

import { getButton, openTab } from './app';
import { tapAndChooseFiles, type TestFile } from './files';

export function createNumberedFiles(fileCount: number): TestFile[] {
  return listIndices(fileCount).map((index) => ({
    fileName: `scale-${index}.scl`,
    content: createNumberedScalaText(index),
  }));
}

/** Imports `files` through the Library's + menu. The summary stays open. */
export async function importTuningFiles(page: Page, files: TestFile[]) {
  await openTab(page, 'Library');
  await getButton(page, 'Add a scale').tap();
  await tapAndChooseFiles(getButton(page, /^Import file/), files);
}
