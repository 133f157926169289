import { MAX_PATTERN_COUNT } from '@kleisma/core';
import { buildPattern } from '@kleisma/core/test-support/builders';
import { buildPatterns } from '@kleisma/core/test-support/large-library';
import { fireEvent, screen } from '@testing-library/react-native';

import { pressControl, renderApp } from '../../../test-support/render-app';
import { createTestServices } from '../../../test-support/test-services';

const PATTERNS = [
  buildPattern({ id: 'dawn', name: 'Dawn', notes: [1] }),
  buildPattern({ id: 'dusk', name: 'Dusk', notes: [2], scaleId: 'raga-yaman' }),
];

async function renderPicker(patterns = PATTERNS) {
  await renderApp(createTestServices({ patterns }));
  await pressControl('tab', 'Sequencer');
  await pressControl('button', /Change pattern$/);
}

async function choosePatternAction(patternName, actionName) {
  await pressControl('button', `Actions for ${patternName}`);
  await pressControl('button', actionName);
}

async function renameDusk(name) {
  await choosePatternAction('Dusk', 'Rename');
  fireEvent.changeText(await screen.findByDisplayValue('Dusk'), name);
  await pressControl('button', 'Save');
}

test('the open pattern is marked', async () => {
  await renderPicker();

  expect(screen.getByLabelText('Dawn, Maqam Rast, open now')).toBeOnTheScreen();
});

test('opening a pattern shows its steps in its own scale', async () => {
  await renderPicker();

  await pressControl('button', 'Dusk, Raga Yaman');

  expect(screen.getByLabelText(/^Step 1, degree 2, 407.8 cents/)).toBeOnTheScreen();
});

test('New pattern opens a pattern with every step off', async () => {
  await renderPicker();

  await pressControl('button', 'New pattern');

  expect(screen.getAllByLabelText(/^Step \d+, off$/)).toHaveLength(32);
});

test('New pattern states the limit when there are 2,000 patterns', async () => {
  await renderPicker(buildPatterns(MAX_PATTERN_COUNT));

  await pressControl('button', 'New pattern');

  expect(screen.getByText(/holds up to 2,000 patterns/)).toBeOnTheScreen();
});

test('Rename changes the name in the list', async () => {
  await renderPicker();

  await renameDusk('Night');

  expect(await screen.findByLabelText('Night, Raga Yaman')).toBeOnTheScreen();
});

test('Rename refuses the name of another pattern', async () => {
  await renderPicker();

  await renameDusk(' dawn');

  expect(screen.getByText('Name already used')).toBeOnTheScreen();
});

test('Duplicate adds a copy with the same notes', async () => {
  await renderPicker();

  await choosePatternAction('Dusk', 'Duplicate');
  await pressControl('button', 'Dusk copy, Raga Yaman');

  expect(screen.getByLabelText(/^Step 1, degree 2,/)).toBeOnTheScreen();
});

test('deleting the open pattern opens another', async () => {
  await renderPicker();

  await choosePatternAction('Dawn', 'Delete');
  await pressControl('button', 'Delete');

  expect(await screen.findByLabelText('Dusk, Raga Yaman, open now')).toBeOnTheScreen();
});

test('a cancelled deletion keeps the pattern', async () => {
  await renderPicker();

  await choosePatternAction('Dusk', 'Delete');
  await pressControl('button', 'Cancel');

  expect(screen.getByLabelText('Dusk, Raga Yaman')).toBeOnTheScreen();
});

test('an example opens at its own tempo', async () => {
  await renderPicker();

  await pressControl('button', 'Pure triads, Just major');

  expect(screen.getByText('72 BPM', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('each use of an example makes a new copy', async () => {
  await renderPicker();
  await pressControl('button', 'Pure triads, Just major');
  await pressControl('button', /Change pattern$/);

  await pressControl('button', 'Pure triads, Just major');

  expect(screen.getByLabelText('Pure triads 2. Change pattern')).toBeOnTheScreen();
});

test('the examples have their own tab when there are many patterns', async () => {
  await renderPicker(buildPatterns(4));

  await pressControl('radio', 'Examples');
  await pressControl('button', 'Pure triads, Just major');

  expect(screen.getByLabelText('Pure triads. Change pattern')).toBeOnTheScreen();
});
