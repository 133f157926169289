import type { Locator } from '@playwright/test';
import { readFile } from 'node:fs/promises';

export interface TestFile {
  fileName: string;
  content: string | Buffer;
}

/** Taps `control` and returns the file that the preview downloads in place of sharing it. */
export async function tapAndDownloadFile(control: Locator) {
  const [download] = await Promise.all([
    control.page().waitForEvent('download', { timeout: 60_000 }),
    control.tap(),
  ]);
  return { fileName: download.suggestedFilename(), content: await readFile(await download.path()) };
}

/** Taps `control` and selects `files` in the file chooser that it opens. */
export async function tapAndChooseFiles(control: Locator, files: TestFile[]) {
  const [fileChooser] = await Promise.all([
    control.page().waitForEvent('filechooser'),
    control.tap(),
  ]);
  await fileChooser.setFiles(
    files.map(({ fileName, content }) => ({
      name: fileName,
      mimeType: 'application/octet-stream',
      buffer: Buffer.from(content),
    })),
  );
}
