import type { Settings } from '@kleisma/core';

import { getButton, getControl, tapSheetBackdrop } from '../support/app';
import { getFxPad, latchKeys, openFxDrawer, typeRoot } from '../support/keyboard';
import { createTouchscreen, getElementPoint } from '../support/touch';
import { STORED_DATA_BY_DEGREE_COUNT, type Scene } from './scene';

const MODERATE_FX = {
  cutoffHz: 4200,
  resonance: 0.45,
  reverbSize: 0.55,
  reverbMix: 0.3,
  delayMs: 375,
  delayFeedback: 0.5,
};

const LONGEST_TEXT_FX = {
  cutoffHz: 18_000,
  resonance: 1,
  reverbSize: 0,
  reverbMix: 1,
  delayMs: 1500,
  delayFeedback: 0.9,
};

function createScene(
  name: string,
  settings: Partial<Settings>,
  prepareState?: Scene['prepareState'],
): Scene {
  return { name: `keyboard-${name}`, tabName: 'Keyboard', storedData: { settings }, prepareState };
}

export const INSTRUMENT_SCENES: Scene[] = [
  ...Object.entries(STORED_DATA_BY_DEGREE_COUNT).map(([degreeCount, storedData]) => ({
    name: `keyboard-${degreeCount}-degrees`,
    tabName: 'Keyboard',
    storedData,
  })),
  createScene('hold-and-drone', { sound: 'organ' }, async (page) => {
    await latchKeys(page, [0, 2, 4]);
    await getControl(page, 'switch', 'Drone').tap();
  }),
  createScene(
    'glide',
    { activeScaleId: '31-tet-chromatic', octaveCount: 2, sound: 'sine', glideOn: true },
    (page) => latchKeys(page, [10]),
  ),
  createScene('longest-text', {
    activeScaleId: '72-tet-chromatic',
    rootHz: 1864.66,
    octaveCount: 4,
    octaveShift: -3,
    glideOn: true,
    glideMs: 1000,
  }),
  createScene('inaudible-keys', { rootHz: 1760, octaveShift: 3 }),
  createScene('octave-count', {}, (page) => getButton(page, '3 octaves').tap()),
  createScene('root', {}, (page) => getButton(page, /^Root, /).tap()),
  createScene('root-between-notes', {}, (page) => typeRoot(page, '22,5')),
  createScene('root-error', {}, async (page) => {
    await typeRoot(page, '5000');
    await getButton(page, 'Done').tap();
  }),
  createScene('root-discard', {}, async (page) => {
    await typeRoot(page, '5000');
    await tapSheetBackdrop(page);
    await getButton(page, 'Discard').waitFor();
  }),
  createScene('fx-default', {}, openFxDrawer),
  createScene('fx-playing', { fx: MODERATE_FX }, async (page) => {
    await latchKeys(page, [0, 4]);
    await openFxDrawer(page);
  }),
  createScene('fx-dragging', { fx: MODERATE_FX }, async (page) => {
    await openFxDrawer(page);
    const touchscreen = await createTouchscreen(page);
    await touchscreen.pressFingers([
      await getElementPoint(getFxPad(page, 'Filter'), 0.45, 0.3),
      await getElementPoint(getFxPad(page, 'Reverb'), 0.85, 0.4),
    ]);
  }),
  createScene(
    'fx-longest-text',
    { fx: LONGEST_TEXT_FX, activeScaleId: '72-tet-chromatic', octaveCount: 4 },
    openFxDrawer,
  ),
];
