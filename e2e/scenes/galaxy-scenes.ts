import { createDraftFromScale, getBuiltInScale, type Scale } from '@kleisma/core';
import { buildPattern, buildScale } from '@kleisma/core/test-support/builders';
import { SEPTIMAL_SCALE } from '@kleisma/core/test-support/example-scales';
import { buildDraft } from '@kleisma/core/test-support/galaxy';

import { getButton, getControl } from '../support/app';
import { getDotPoint, saveDraftAs, startPinch, tapDot, zoomWithButton } from '../support/galaxy';
import { createTouchscreen } from '../support/touch';
import { LONGEST_NAME, type Scene } from './scene';

const settings = { isGalaxyHintDismissed: true };

const HARMONIC_DATA = {
  settings,
  draft: buildDraft({
    pitches: [
      [5, 4],
      [11, 8],
      [3, 2],
      [7, 4],
    ],
  }),
};

const FIFTH_PERIOD_SCALE = buildScale({
  name: LONGEST_NAME,
  pitches: [150, [5, 4]],
  period: [3, 2],
});

function buildEditData(scale: Scale) {
  return { settings, scales: scale.builtIn ? [] : [scale], draft: createDraftFromScale(scale) };
}

export const GALAXY_SCENES: Scene[] = [
  { name: 'galaxy-first-use' },
  ...[1, 2, 4, 8, 16].map((zoom): Scene => ({
    name: `galaxy-zoom-${zoom}x`,
    storedData: HARMONIC_DATA,
    prepareState: async (page) => {
      await getButton(page, /^Play 11\/8/).tap();
      await zoomWithButton(page, zoom);
    },
  })),
  {
    name: 'galaxy-pinching',
    storedData: HARMONIC_DATA,
    prepareState: async (page) => {
      const pinch = await startPinch(page, await getDotPoint(page, '5/4'));
      await pinch.spreadFingers(5.6, 8);
    },
  },
  {
    name: 'galaxy-holding',
    prepareState: async (page) => {
      const touchscreen = await createTouchscreen(page);
      await touchscreen.pressFingers([await getDotPoint(page, '3/2')]);
      await page.getByText('Perfect fifth').waitFor();
    },
  },
  {
    name: 'galaxy-previewing',
    storedData: buildEditData(getBuiltInScale('maqam-rast')),
    prepareState: (page) => getButton(page, 'Preview notes').tap(),
  },
  {
    name: 'galaxy-72-degrees',
    storedData: buildEditData(getBuiltInScale('72-tet-chromatic')),
    prepareState: (page) => tapDot(page, '3/2'),
  },
  { name: 'galaxy-short-period', storedData: buildEditData(FIFTH_PERIOD_SCALE) },
  {
    name: 'galaxy-legend',
    prepareState: (page) => getButton(page, 'How to read Galaxy').tap(),
  },
  {
    name: 'galaxy-interval-list',
    storedData: HARMONIC_DATA,
    prepareState: async (page) => {
      await zoomWithButton(page, 2);
      await getButton(page, '22 intervals').tap();
      await getControl(page, 'radio', 'By consonance').tap();
    },
  },
  {
    name: 'galaxy-save',
    storedData: HARMONIC_DATA,
    prepareState: (page) => getButton(page, 'Save scale').tap(),
  },
  {
    name: 'galaxy-save-error',
    storedData: { ...HARMONIC_DATA, scales: [SEPTIMAL_SCALE] },
    prepareState: (page) => saveDraftAs(page, 'Septimal'),
  },
  {
    name: 'galaxy-discard-draft',
    storedData: buildEditData(FIFTH_PERIOD_SCALE),
    prepareState: async (page) => {
      await getButton(page, 'Clear notes').tap();
      await getButton(page, 'Cancel').tap();
    },
  },
  {
    name: 'galaxy-save-changed-tuning',
    storedData: {
      ...buildEditData(SEPTIMAL_SCALE),
      patterns: ['Intro', 'Verse'].map((name) =>
        buildPattern({ id: name, name, scaleId: SEPTIMAL_SCALE.id, notes: [2] }),
      ),
    },
    prepareState: async (page) => {
      for (const ratio of ['5/4', '7/4']) await tapDot(page, ratio);
      await saveDraftAs(page, 'Septimal');
    },
  },
  {
    name: 'galaxy-save-removed-note',
    storedData: {
      ...buildEditData(SEPTIMAL_SCALE),
      patterns: [buildPattern({ name: LONGEST_NAME, scaleId: SEPTIMAL_SCALE.id, notes: [2] })],
    },
    prepareState: async (page) => {
      await tapDot(page, '3/2');
      await saveDraftAs(page, 'Septimal');
    },
  },
];
