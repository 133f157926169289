import { createDraftFromScale, EMPTY_DRAFT, getBuiltInScale } from '@kleisma/core';
import { buildPattern } from '@kleisma/core/test-support/builders';
import { SEPTIMAL_SCALE } from '@kleisma/core/test-support/example-scales';
import { buildDraft } from '@kleisma/core/test-support/galaxy';
import { listStepDegrees } from '@kleisma/core/test-support/pattern-notes';
import { fireEvent, screen } from '@testing-library/react-native';

import { listTrayDegrees, tapDot } from '../../../test-support/galaxy';
import { chooseScaleAction, openUserScale } from '../../../test-support/library';
import { pressControl, readStoredData, renderApp } from '../../../test-support/render-app';
import { createTestServices } from '../../../test-support/test-services';

/** Plays 3/2 and 7/4. */
const PATTERN = buildPattern({ scaleId: SEPTIMAL_SCALE.id, notes: [2, 3], stepCount: 2 });
const SEPTIMAL_DRAFT = createDraftFromScale(SEPTIMAL_SCALE);

function renderDraft(draft = buildDraft()) {
  return renderApp(createTestServices({ draft, scales: [SEPTIMAL_SCALE], patterns: [PATTERN] }));
}

/** Opens the sheet and types each value of `textByLabel` into the field that its key labels. */
async function fillSaveSheet(textByLabel = {}) {
  await pressControl('button', 'Save scale');
  for (const [label, text] of Object.entries(textByLabel)) {
    fireEvent.changeText(screen.getByLabelText(label), text);
  }
}

async function saveDraft(textByLabel = {}) {
  await fillSaveSheet(textByLabel);
  await pressControl('button', 'Save');
}

async function editSeptimalFromLibrary() {
  await openUserScale('Septimal');
  await chooseScaleAction('Edit in Galaxy');
}

async function readStoredRecords(services) {
  const { userScales, patterns, draft } = await readStoredData(services);
  return { scales: [...userScales.values()], pattern: patterns.get(PATTERN.id), draft };
}

describe('a new scale', () => {
  test('it is stored with its trimmed name and tradition', async () => {
    const services = await renderDraft();

    await saveDraft({ Name: '  Open  fifth ', Tradition: ' Drone ' });

    expect((await readStoredRecords(services)).scales).toContainEqual(
      expect.objectContaining({ name: 'Open fifth', tradition: 'Drone', isFixedTuning: false }),
    );
  });

  test('saving empties the draft', async () => {
    const services = await renderDraft();

    await saveDraft({ Name: 'Open fifth' });

    expect((await readStoredRecords(services)).draft).toEqual(EMPTY_DRAFT);
  });

  test.each([
    ['a blank name', { Name: '   ' }, 'Enter a name'],
    ['a used name in another case', { Name: 'SEPTIMAL ' }, 'Name already used'],
    ['a 61-character name', { Name: 'n'.repeat(61) }, 'Use 60 characters or fewer'],
    ['a long tradition', { Name: 'n', Tradition: 't'.repeat(61) }, 'Use 60 characters or fewer'],
  ])('%s shows an inline error', async (_description, textByLabel, expectedMessage) => {
    await renderDraft();

    await saveDraft(textByLabel);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('closing the sheet with a typed name asks first', async () => {
    await renderDraft();
    await fillSaveSheet({ Name: 'Open fifth' });

    await pressControl('button', 'Close');

    expect(screen.getByText('Discard what you typed?')).toBeOnTheScreen();
  });
});

describe('an edited scale', () => {
  test('cancelling the question before an edit keeps the unsaved draft', async () => {
    const services = await renderDraft();
    await editSeptimalFromLibrary();

    await pressControl('button', 'Cancel');

    expect((await readStoredRecords(services)).draft).toEqual(buildDraft());
  });

  test('discarding the unsaved draft loads the scale in Galaxy', async () => {
    await renderDraft();
    await editSeptimalFromLibrary();

    await pressControl('button', 'Discard');

    expect(listTrayDegrees()).toEqual(['5/4', '3/2', '7/4']);
  });

  test('cancelling an unchanged edit empties the tray without a question', async () => {
    await renderDraft(SEPTIMAL_DRAFT);

    await pressControl('button', 'Cancel');

    expect(screen.getByText('Tap dots to add notes')).toBeOnTheScreen();
  });

  test('adding a degree shifts the steps above it', async () => {
    const services = await renderDraft(SEPTIMAL_DRAFT);
    await tapDot('4/3');

    await saveDraft();

    expect(listStepDegrees((await readStoredRecords(services)).pattern)).toEqual([3, 4]);
  });

  test('a built-in scale is saved as a copy that stays a fixed tuning', async () => {
    const builtInScale = getBuiltInScale('12-tet-chromatic');
    const services = await renderDraft(createDraftFromScale(builtInScale));

    await saveDraft();

    expect((await readStoredRecords(services)).scales).toContainEqual(
      expect.objectContaining({ name: '12-TET chromatic copy', isFixedTuning: true }),
    );
  });

  test.each([
    ['Save anyway', ['Septimal: 3'], [null, 2]],
    ['Save as copy', ['Septimal copy: 3', 'Septimal: 4'], [2, 3]],
    ['Close', ['Septimal: 4'], [2, 3]],
  ])('"%s" after removing a degree in use', async (choice, expectedScales, expectedDegrees) => {
    const services = await renderDraft(SEPTIMAL_DRAFT);
    await tapDot('3/2');
    await saveDraft();

    await pressControl('button', choice);

    const { scales, pattern } = await readStoredRecords(services);
    const scaleSizes = scales.map((scale) => `${scale.name}: ${scale.degrees.length}`);
    expect(scaleSizes.sort()).toEqual(expectedScales);
    expect(listStepDegrees(pattern)).toEqual(expectedDegrees);
  });
});
