import { buildBackupBytes } from '@kleisma/core/test-support/backups';
import { buildPattern, buildScale, type StudioFields } from '@kleisma/core/test-support/builders';
import { buildPatterns, buildScales } from '@kleisma/core/test-support/large-library';
import type { Page } from '@playwright/test';

import { getButton, getControl } from '../support/app';
import { chooseBackupFile, openSettings } from '../support/settings';
import { fillStorage, restartWithFailingReads } from '../support/storage-faults';
import { LONGEST_NAME, TWO_DEGREE_SCALE, type Scene } from './scene';

const UNREADABLE_ENTRIES: [string, string][] = [
  ['kleisma:v1:scale:first', '{'],
  ['kleisma:v1:scale:second', '{'],
  ['kleisma:v1:draft:1', '{'],
  ['kleisma:v2:pattern:newer', '{}'],
];

function scrollToText(page: Page, text: string) {
  const element = page.getByText(text, { exact: true }).last();
  return element.evaluate((node) => node.scrollIntoView({ block: 'start' }));
}

/** A scene that starts on the Settings screen. */
function createSettingsScene({ prepareState, ...fields }: Scene): Scene {
  return {
    ...fields,
    prepareState: async (page) => {
      await openSettings(page);
      await prepareState?.(page);
    },
  };
}

function createRestoreScene(name: string, backupFields: StudioFields, storedData?: StudioFields) {
  return createSettingsScene({
    name,
    storedData,
    prepareState: async (page) => {
      await chooseBackupFile(page, buildBackupBytes(backupFields));
      await page.getByRole('dialog').waitFor();
    },
  });
}

function createGuideScene(name: string, chapterName: string, topicIndex: number) {
  return createSettingsScene({
    name,
    prepareState: async (page) => {
      await getButton(page, 'Guide').tap();
      await getControl(page, 'radio', chapterName).tap();
      const drawing = page.getByRole('img').nth(topicIndex);
      await drawing.evaluate((node) => node.parentElement.scrollIntoView());
    },
  });
}

export const SETTINGS_SCENES: Scene[] = [
  createSettingsScene({ name: 'settings-top' }),
  createSettingsScene({
    name: 'settings-privacy',
    prepareState: (page) => scrollToText(page, 'Privacy'),
  }),
  createSettingsScene({
    name: 'settings-unreadable-records',
    storageEntries: UNREADABLE_ENTRIES,
    prepareState: (page) => scrollToText(page, 'Your data'),
  }),
  createSettingsScene({
    name: 'settings-restore-reading',
    prepareState: (page) =>
      Promise.all([page.waitForEvent('filechooser'), getButton(page, 'Restore').tap()]),
  }),
  createSettingsScene({
    name: 'settings-restore-error',
    prepareState: async (page) => {
      await chooseBackupFile(page, '! rast.scl');
      await page.getByRole('alert').waitFor();
    },
  }),
  createRestoreScene('settings-restore-preview', {
    scales: [
      buildScale({ id: 'first', name: 'Septimal', pitches: [386, 702, 969] }),
      buildScale({ id: 'second', name: 'Bright slendro', pitches: [240, 475, 720, 955] }),
    ],
    patterns: [buildPattern({ name: 'Evening taqsim' })],
  }),
  createRestoreScene(
    'settings-restore-longest',
    {
      scales: [TWO_DEGREE_SCALE, ...buildScales(1250)],
      patterns: [buildPattern({ name: LONGEST_NAME }), ...buildPatterns(40)],
    },
    { scales: [{ ...TWO_DEGREE_SCALE, isFixedTuning: true }, ...buildScales(12)] },
  ),
  createRestoreScene('settings-restore-nothing', {}, {}),
  createSettingsScene({
    name: 'settings-credits',
    prepareState: (page) => getButton(page, 'Credits').tap(),
  }),
  createGuideScene('guide-cents', 'Basics', 0),
  createGuideScene('guide-ratios', 'Basics', 1),
  createGuideScene('guide-tunings', 'Basics', 2),
  createGuideScene('guide-galaxy', 'Tabs', 0),
  createGuideScene('guide-sequencer', 'Tabs', 2),
  createGuideScene('guide-library', 'Tabs', 4),
  createGuideScene('guide-midi', 'MIDI', 0),
  createGuideScene('guide-midi-layouts', 'MIDI', 1),
  createGuideScene('guide-no-sound', 'Help', 0),
  createGuideScene('guide-multi-touch', 'Help', 1),
  createSettingsScene({
    name: 'storage-write-failed',
    prepareState: async (page) => {
      await fillStorage(page);
      await getControl(page, 'switch', 'Haptics').tap();
      await getButton(page, 'Try again').waitFor();
    },
  }),
  {
    name: 'storage-unreadable-details',
    storageEntries: UNREADABLE_ENTRIES,
    prepareState: (page) => getButton(page, 'Details').tap(),
  },
  { name: 'storage-load-failed', prepareState: restartWithFailingReads },
  {
    name: 'render-failed',
    prepareState: async (page) => {
      // The Keyboard's first render names its octaves with Math.log2. axe needs it afterwards.
      const originalLog2 = await page.evaluateHandle(() => Math.log2);
      await page.evaluate(() => {
        Math.log2 = () => {
          throw new Error('Simulated render failure');
        };
      });
      await getControl(page, 'tab', 'Keyboard').tap();
      await getButton(page, 'Try again').waitFor();
      await originalLog2.evaluate((log2) => {
        Math.log2 = log2;
      });
    },
  },
];
