import { buildScale } from '@kleisma/core/test-support/builders';
import { SEPTIMAL_SCALE } from '@kleisma/core/test-support/example-scales';

import { getButton, getControl, getHeader, tapSheetBackdrop } from '../support/app';
import {
  chooseScaleAction,
  openBuiltInScale,
  openMyScales,
  openUserScale,
  searchLibrary,
} from '../support/library';
import { LONGEST_NAME, STORED_DATA_BY_DEGREE_COUNT, TWO_DEGREE_SCALE, type Scene } from './scene';

const USER_SCALES = {
  scales: [
    { ...TWO_DEGREE_SCALE, tradition: 'European historical temperaments' },
    SEPTIMAL_SCALE,
    buildScale({
      id: 'imported',
      name: 'Tritave study',
      pitches: [146.3, [10460353203, 8589934592], 884.4, 1466.9],
      period: [3, 1],
      isFixedTuning: true,
      reference: 'Four pitches in a tritave',
      referenceRootHz: 432,
    }),
  ],
};

export const LIBRARY_SCENES: Scene[] = [
  { name: 'library-built-in', tabName: 'Library' },
  {
    name: 'library-previewing',
    tabName: 'Library',
    prepareState: (page) => getButton(page, 'Preview Maqam Bayati').tap(),
  },
  {
    name: 'library-search-offer',
    tabName: 'Library',
    prepareState: (page) => searchLibrary(page, '17edo'),
  },
  {
    name: 'library-longest-rows',
    tabName: 'Library',
    prepareState: (page) => searchLibrary(page, 'european'),
  },
  {
    name: 'library-no-results',
    tabName: 'Library',
    prepareState: (page) => searchLibrary(page, 'zither drone'),
  },
  { name: 'library-my-scales-empty', prepareState: openMyScales },
  { name: 'library-my-scales', storedData: USER_SCALES, prepareState: openMyScales },
  {
    name: 'library-add-menu',
    tabName: 'Library',
    prepareState: (page) => getButton(page, 'Add a scale').tap(),
  },
  {
    name: 'scale-detail-2-degrees',
    storedData: STORED_DATA_BY_DEGREE_COUNT[2],
    prepareState: (page) => openUserScale(page, LONGEST_NAME),
  },
  {
    name: 'scale-detail-7-degrees',
    storedData: { settings: { activeScaleId: '12-tet-chromatic' } },
    prepareState: (page) => openBuiltInScale(page, 'Maqam Rast'),
  },
  {
    name: 'scale-detail-24-degrees',
    prepareState: (page) => openBuiltInScale(page, 'Maqam quarter-tone scale'),
  },
  {
    name: 'scale-detail-72-degrees-previewing',
    prepareState: async (page) => {
      await openBuiltInScale(page, '72-TET chromatic');
      await getButton(page, 'Preview').tap();
    },
  },
  {
    name: 'scale-detail-imported',
    storedData: USER_SCALES,
    prepareState: async (page) => {
      await openUserScale(page, 'Tritave study');
      await getButton(page, /^Play degree 2/).evaluate((row) =>
        row.scrollIntoView({ block: 'center' }),
      );
    },
  },
  {
    name: 'scale-detail-end',
    prepareState: async (page) => {
      await openBuiltInScale(page, 'Raga Yaman');
      await page.getByText('Also called').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'scale-detail-menu',
    storedData: USER_SCALES,
    prepareState: async (page) => {
      await openUserScale(page, LONGEST_NAME);
      await getButton(page, 'More actions').tap();
    },
  },
  {
    name: 'scale-detail-rename-error',
    storedData: USER_SCALES,
    prepareState: async (page) => {
      await openUserScale(page, 'Tritave study');
      await chooseScaleAction(page, 'Rename');
      await page.getByRole('textbox', { name: 'Name' }).fill('septimal');
      await getButton(page, 'Save').tap();
    },
  },
  {
    name: 'scale-detail-rename-discard',
    storedData: USER_SCALES,
    prepareState: async (page) => {
      await openUserScale(page, 'Tritave study');
      await chooseScaleAction(page, 'Rename');
      await getControl(page, 'textbox', 'Name').fill('Tritave');
      await tapSheetBackdrop(page);
      await getButton(page, 'Discard').waitFor();
    },
  },
  {
    name: 'scale-detail-delete',
    storedData: STORED_DATA_BY_DEGREE_COUNT[2],
    prepareState: async (page) => {
      await openUserScale(page, LONGEST_NAME);
      await chooseScaleAction(page, 'Delete');
      await getButton(page, 'Cancel').waitFor();
    },
  },
  {
    name: 'tuning-sheet',
    prepareState: (page) => getButton(getHeader(page), /Change tuning/).tap(),
  },
];
