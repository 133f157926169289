import { listIndices } from '@kleisma/core';
import { buildDegree, buildScale } from '@kleisma/core/test-support/builders';
import type { Page } from '@playwright/test';

import { getButton, getControl } from '../support/app';
import { getPitchLine, openExploreTunings, openTypePitches } from '../support/generators';
import { chooseScaleAction, openUserScale, searchLibrary } from '../support/library';
import type { Scene } from './scene';

type SceneStep = (page: Page) => Promise<unknown>;

const LABELLED_SCALE = buildScale({
  degrees: [
    buildDegree([1, 1]),
    { ...buildDegree([9, 8]), label: 'Dukah' },
    { ...buildDegree(6000 / 17), label: 'Sikah, a little lower when descending' },
    buildDegree([177147, 131072]),
    { ...buildDegree([3, 2]), label: 'Nawa' },
  ],
});

function tapControl(role: 'button' | 'checkbox' | 'radio' | 'switch', name: string): SceneStep {
  return (page) => getControl(page, role, name).tap();
}

function fillField(name: string, text: string): SceneStep {
  return (page) => getControl(page, 'textbox', name).fill(text);
}

function pasteLines(lines: string[]): SceneStep {
  return (page) => getPitchLine(page, 1).fill(`${lines.join('\n')}\n`);
}

function openFromSearch(query: string): SceneStep {
  return async (page) => {
    await searchLibrary(page, query);
    await getButton(page, /^Explore \d/).tap();
  };
}

function createScene(name: string, steps: SceneStep[], storedData?: Scene['storedData']): Scene {
  async function prepareState(page: Page) {
    for (const runStep of steps) await runStep(page);
  }
  return { name, storedData, tabName: 'Library', prepareState };
}

const OPEN_MOS = [openExploreTunings, tapControl('radio', 'MOS')];
const OPEN_HARMONICS = [openExploreTunings, tapControl('radio', 'Harmonics')];
const OPEN_PRODUCTS = [openExploreTunings, tapControl('radio', 'Products')];
const TYPE_SEVEN_NOTES = [
  openTypePitches,
  pasteLines(['9/8', '386,3', '11/8', '7\\12', '840.5', '7/4 B♭']),
];

export const GENERATOR_SCENES: Scene[] = [
  createScene('explore-equal', [openExploreTunings]),
  createScene('explore-equal-2-degrees', [openFromSearch('2edo')]),
  createScene('explore-equal-72-degrees', [openFromSearch('72ed7/3')]),
  createScene('explore-equal-active', [openFromSearch('24edo'), tapControl('button', 'Activate')]),
  createScene('explore-equal-period-error', [
    openExploreTunings,
    tapControl('radio', 'Other'),
    fillField('Ratio or cents', '2/3'),
  ]),
  createScene('explore-manual-tuning', OPEN_MOS, {
    settings: { tuningMode: 'manual', manualTuningId: '12tet' },
  }),
  createScene('explore-mos', OPEN_MOS),
  createScene('explore-mos-previewing', [...OPEN_MOS, tapControl('button', 'Preview')]),
  createScene('explore-mos-steps', [...OPEN_MOS, tapControl('button', 'Use steps')]),
  createScene('explore-mos-mode', [
    ...OPEN_MOS,
    tapControl('radio', 'Orwell'),
    tapControl('button', 'Increase Mode'),
  ]),
  createScene('explore-mos-longest-pattern', [
    ...OPEN_MOS,
    tapControl('radio', 'Pythagorean'),
    tapControl('radio', '53'),
    tapControl('button', 'Increase Mode'),
  ]),
  createScene('explore-mos-generator-error', [
    ...OPEN_MOS,
    fillField('Generator in cents', '1300'),
  ]),
  createScene('explore-harmonics', OPEN_HARMONICS),
  createScene('explore-subharmonics', [
    ...OPEN_HARMONICS,
    tapControl('radio', 'Subharmonic'),
    tapControl('switch', 'Span one octave'),
    tapControl('button', 'Increase Notes'),
  ]),
  createScene('explore-hexany', OPEN_PRODUCTS),
  createScene('explore-eikosany-equal-products', [
    ...OPEN_PRODUCTS,
    tapControl('checkbox', 'Factor 11'),
    tapControl('checkbox', 'Factor 15'),
    tapControl('button', 'Increase Mode'),
  ]),
  createScene('type-pitches-empty', [openTypePitches]),
  createScene('type-pitches-full', TYPE_SEVEN_NOTES),
  createScene('type-pitches-adjusted-lines', [
    openTypePitches,
    pasteLines(['1/1', '5/4', '3/1', '10/8', '2/1']),
  ]),
  createScene('type-pitches-errors', [
    openTypePitches,
    pasteLines(['5/4', '2', 'fifth', '7/0']),
    fillField('Period', '1/2'),
    fillField('Line 5', '7'),
  ]),
  createScene('type-pitches-too-many', [
    openTypePitches,
    pasteLines(listIndices(79).map((index) => `${index + 1}\\80`)),
    tapControl('button', 'Save'),
  ]),
  createScene('type-pitches-name', [...TYPE_SEVEN_NOTES, tapControl('button', 'Save')]),
  createScene('type-pitches-discard', [...TYPE_SEVEN_NOTES, tapControl('button', 'Back')]),
  createScene(
    'type-pitches-edit',
    [
      (page) => openUserScale(page, LABELLED_SCALE.name),
      (page) => chooseScaleAction(page, 'Edit pitches'),
    ],
    { scales: [LABELLED_SCALE] },
  ),
];
