import { listIndices } from '@kleisma/core';
import { TRIAD_SCALA_TEXT } from '@kleisma/core/test-support/tuning-files';

import type { TestFile } from '../support/files';
import { chooseScaleAction, openBuiltInScale } from '../support/library';
import { createNumberedFiles, importTuningFiles } from '../support/tuning-files';
import { LONGEST_NAME, type Scene } from './scene';

const SEPTIMAL_FILE = {
  fileName: 'Septimal seven.scl',
  content: 'Seven notes\n7\n9/8\n7/6\n4/3\n3/2\n14/9\n7/4\n2/1',
};

const REFUSED_FILES = [
  { fileName: 'pelog draft.scl', content: 'Pelog\n3\n120.0\nabout 270\n2/1' },
  {
    fileName: '96edo.scl',
    content: [
      '96-EDO',
      96,
      ...listIndices(96).map((index) => (12.5 * (index + 1)).toFixed(1)),
    ].join('\n'),
  },
];

const MIXED_FILES = [
  SEPTIMAL_FILE,
  { fileName: `${LONGEST_NAME}.scl`, content: 'Fifths\n5\n3/2\n9/4\n27/8\n81/16\n2/1' },
  { fileName: 'triad.scl', content: TRIAD_SCALA_TEXT },
  { fileName: 'triad copy.scl', content: TRIAD_SCALA_TEXT },
  ...REFUSED_FILES,
];

function createSummaryScene(name: string, files: TestFile[]): Scene {
  return {
    name: `tuning-import-${name}`,
    prepareState: async (page) => {
      await importTuningFiles(page, files);
      await page.getByRole('heading', { name: /scales? added/ }).waitFor();
    },
  };
}

export const TUNING_FILE_SCENES: Scene[] = [
  createSummaryScene('one-file', [SEPTIMAL_FILE]),
  createSummaryScene('mixed', MIXED_FILES),
  createSummaryScene('refused', [...REFUSED_FILES, { fileName: 'photo.jpg', content: '\0' }]),
  createSummaryScene('many-files', [...MIXED_FILES, ...createNumberedFiles(120)]),
  {
    name: 'tuning-import-progress',
    prepareState: async (page) => {
      // The read of one file never finishes, which holds the import part-way.
      await page.evaluate(() => {
        File.prototype.arrayBuffer = function () {
          return this.name === 'scale-80.scl'
            ? new Promise(() => {})
            : Blob.prototype.arrayBuffer.call(this);
        };
      });
      await importTuningFiles(page, createNumberedFiles(120));
      await page.getByText('75 of 120 read').waitFor();
    },
  },
  {
    name: 'tuning-export-formats',
    prepareState: async (page) => {
      await openBuiltInScale(page, 'Maqam Rast');
      await chooseScaleAction(page, 'Export tuning file');
      await page.getByText('Scala scale (.scl)').waitFor();
    },
  },
];
