import { buildPattern } from '@kleisma/core/test-support/builders';
import { readMidiNotes } from '@kleisma/core/test-support/read-midi';
import type { Page } from '@playwright/test';

import { getButton, getControl, openTab } from './app';
import { tapAndDownloadFile } from './files';

/** One repeat lasts 93 seconds, so three are just within the WAV limit and four exceed it. */
export const LONG_PATTERN_DATA = {
  patterns: [
    buildPattern({
      name: 'Slow alap',
      notes: new Array(32).fill(0),
      stepCount: 32,
      stepLength: '1/4',
      mode: 'pingpong',
    }),
  ],
  settings: { tempo: 40 },
};

export async function openExportSheet(page: Page) {
  await openTab(page, 'Sequencer');
  await getButton(page, 'Export MIDI').tap();
}

/** Taps Export in the open sheet and returns the file. */
export function downloadExport(page: Page) {
  return tapAndDownloadFile(getButton(page, 'Export'));
}

/** Selects a format or a MIDI layout in the open sheet. */
export async function selectExportOption(page: Page, optionName: string) {
  await getControl(page, 'radio', optionName).tap();
}

export async function increaseRepeats(page: Page, tapCount: number) {
  for (let tapIndex = 0; tapIndex < tapCount; tapIndex += 1) {
    await getButton(page, 'Increase Repeats').tap();
  }
}

/** Exports the open pattern from the Sequencer and returns its notes. The sheet stays open. */
export async function exportMidiNotes(page: Page) {
  await openExportSheet(page);
  return readMidiNotes((await downloadExport(page)).content);
}
