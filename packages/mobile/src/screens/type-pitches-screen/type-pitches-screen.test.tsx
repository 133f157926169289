import { buildDegree, buildPattern, buildScale } from '@kleisma/core/test-support/builders';
import { fireEvent, screen } from '@testing-library/react-native';

import { chooseAddAction, chooseScaleAction, openUserScale } from '../../../test-support/library';
import { pressControl, readStoredData, renderApp } from '../../../test-support/render-app';
import { createTestServices } from '../../../test-support/test-services';

const LABELLED_DEGREE = { ...buildDegree(1200 / 17), label: 'Re' };
const USER_SCALE = buildScale({
  degrees: [buildDegree([1, 1]), LABELLED_DEGREE, buildDegree([3, 2])],
});

async function openNewScale() {
  await renderApp();
  await chooseAddAction(/^Type pitches/);
}

async function openStoredScale(patterns?) {
  const services = await renderApp(createTestServices({ scales: [USER_SCALE], patterns }));
  await openUserScale(USER_SCALE.name);
  await chooseScaleAction('Edit pitches');
  return services;
}

function getLine(lineNumber) {
  return screen.getByLabelText(`Line ${lineNumber}`);
}

test('each pasted line shows the cents that it was read as', async () => {
  await openNewScale();

  fireEvent.changeText(getLine(1), '9/8\n386,3\n7\\12');

  for (const centsText of ['203.9¢', '386.3¢', '700.0¢']) {
    expect(screen.getByText(centsText)).toBeOnTheScreen();
  }
});

test('an ambiguous integer gets an error that names its line', async () => {
  await openNewScale();

  fireEvent.changeText(getLine(1), '5/4\n2');

  expect(screen.getByText('Line 2: Write 2/1 for a ratio or 2.0 for cents')).toBeOnTheScreen();
});

test('the line being typed shows no error', async () => {
  await openNewScale();
  fireEvent(getLine(1), 'focus');

  fireEvent.changeText(getLine(1), '5/');

  expect(screen.queryByText(/^Line 1: /)).toBeNull();
});

test('Save names the error of the line being typed', async () => {
  await openNewScale();
  fireEvent(getLine(1), 'focus');
  fireEvent.changeText(getLine(1), '5/');

  await pressControl('button', 'Save');

  expect(screen.getByText(/^Line 1: Write a ratio/)).toBeOnTheScreen();
});

test('Return inserts an empty line', async () => {
  await openStoredScale();

  fireEvent(getLine(1), 'submitEditing', { nativeEvent: { text: '70.588 Re' } });

  expect([2, 3].map((lineNumber) => getLine(lineNumber).props.value)).toEqual(['', '3/2']);
});

test('an oversized paste is refused and changes no line', async () => {
  await openStoredScale();

  fireEvent.changeText(getLine(2), '5/4\n'.repeat(1000));

  expect(screen.getByText(/^That is too much text/)).toBeOnTheScreen();
  expect(getLine(2)).toHaveDisplayValue('3/2');
});

test('a saved scale appears in My Scales with its exact pitches', async () => {
  await openNewScale();
  fireEvent.changeText(getLine(1), '399\n701');
  await pressControl('button', 'Save');

  fireEvent(screen.getByLabelText('Name'), 'submitEditing');

  expect(
    await screen.findByRole('button', { name: 'Typed scale, 3 notes · Exact' }),
  ).toBeOnTheScreen();
});

test('cancelling the discard question keeps the typed text', async () => {
  await openNewScale();
  fireEvent.changeText(getLine(1), '5/4');
  await pressControl('button', 'Back');

  await pressControl('button', 'Cancel');

  expect(getLine(1)).toHaveDisplayValue('5/4');
});

test('an unchanged scale closes without a question', async () => {
  await openStoredScale();

  await pressControl('button', 'Back');

  expect(screen.getByRole('button', { name: 'More actions' })).toBeOnTheScreen();
});

test('an edit keeps the label and exact cents of an unchanged line', async () => {
  const services = await openStoredScale();
  fireEvent.changeText(getLine(2), '7/4');

  await pressControl('button', 'Save');

  const { degrees } = (await readStoredData(services)).userScales.get(USER_SCALE.id);
  expect(degrees.slice(1)).toEqual([LABELLED_DEGREE, buildDegree([7, 4])]);
});

test('an added pitch changes no melody', async () => {
  const pattern = buildPattern({ scaleId: USER_SCALE.id, notes: [2] });
  const services = await openStoredScale([pattern]);
  fireEvent.changeText(getLine(3), '5/4');

  await pressControl('button', 'Save');

  const { steps } = (await readStoredData(services)).patterns.get(pattern.id);
  expect(steps[0]).toMatchObject({ on: true, degree: 3 });
});
