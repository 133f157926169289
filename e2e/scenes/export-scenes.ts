import { listIndices } from '@kleisma/core';
import { buildPattern } from '@kleisma/core/test-support/builders';

import { getButton, getControl } from '../support/app';
import {
  increaseRepeats,
  LONG_PATTERN_DATA,
  openExportSheet,
  selectExportOption,
} from '../support/export';
import { LONGEST_NAME, STORED_DATA_BY_DEGREE_COUNT, type Scene } from './scene';

const MELODY_DATA = {
  patterns: [
    buildPattern({
      name: 'Evening taqsim',
      notes: [0, null, 2, 3, 4, null, 4, 5, 4, 3, 2, null, 1, 2, 0],
    }),
  ],
};

const CLUSTER_DATA = {
  ...STORED_DATA_BY_DEGREE_COUNT[24],
  patterns: [
    buildPattern({
      name: LONGEST_NAME,
      cells: listIndices(17).map((degreeIndex) => [degreeIndex, 2]),
    }),
  ],
};

function createExportScene(
  name: string,
  storedData: Scene['storedData'],
  prepareSheet?: Scene['prepareState'],
): Scene {
  return {
    name: `export-${name}`,
    storedData,
    prepareState: async (page) => {
      await openExportSheet(page);
      await prepareSheet?.(page);
    },
  };
}

export const EXPORT_SCENES: Scene[] = [
  createExportScene('empty', undefined),
  createExportScene('midi', MELODY_DATA, (page) => increaseRepeats(page, 3)),
  createExportScene('scale-steps', MELODY_DATA, async (page) => {
    await getControl(page, 'textbox', 'File name').fill('../Take 2/3?');
    await selectExportOption(page, 'Scale steps');
  }),
  createExportScene('too-many-notes', CLUSTER_DATA, (page) => selectExportOption(page, 'MPE')),
  createExportScene('wav', MELODY_DATA, (page) => selectExportOption(page, 'WAV')),
  createExportScene('wav-too-long', LONG_PATTERN_DATA, async (page) => {
    await selectExportOption(page, 'WAV');
    await increaseRepeats(page, 3);
  }),
  createExportScene('wav-rendering', LONG_PATTERN_DATA, async (page) => {
    await selectExportOption(page, 'WAV');
    await increaseRepeats(page, 2);
    await getButton(page, 'Export').tap();
    await page.getByText(/^[1-9]\d?%$/).waitFor();
  }),
];
