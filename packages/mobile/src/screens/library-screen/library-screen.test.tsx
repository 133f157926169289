import { buildScale } from '@kleisma/core/test-support/builders';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { pressControl, renderApp } from '../../../test-support/render-app';
import { createTestServices } from '../../../test-support/test-services';

const STUDY_SCALES = [
  buildScale({ id: 'first', name: 'Study one', tradition: 'Gamelan' }),
  buildScale({ id: 'second', name: 'Study two' }),
];

async function openLibrary(storedData?) {
  const services = await renderApp(createTestServices(storedData));
  await pressControl('tab', 'Library');
  return services;
}

async function typeQuery(query) {
  await act(async () => fireEvent.changeText(screen.getByLabelText('Search scales'), query));
}

test('a row names the tradition, note count, best-fit tuning and active state', async () => {
  await openLibrary();

  expect(
    screen.getByRole('button', { name: 'Maqam Rast, Arabic maqam · 7 notes · 31-TET, active' }),
  ).toBeOnTheScreen();
});

test('a query without accents finds an accented name', async () => {
  await openLibrary();

  await typeQuery('karcigar');

  expect(screen.getByText('Makam Karcığar')).toBeOnTheScreen();
});

test('a query that names an equal division offers that tuning', async () => {
  await openLibrary();

  await typeQuery('23edo');

  expect(screen.getByRole('button', { name: 'Explore 23-EDO' })).toBeOnTheScreen();
});

test('the no-results button clears the query', async () => {
  await openLibrary();
  await typeQuery('no such scale');

  await pressControl('button', 'Show all scales');

  expect(screen.getByText('Maqam Bayati')).toBeOnTheScreen();
});

test('the query applies to My Scales', async () => {
  await openLibrary({ scales: STUDY_SCALES });

  await pressControl('radio', 'My Scales');
  await typeQuery('two');

  expect(screen.getByText(/^Study/)).toHaveTextContent('Study two');
});

test('the tradition filter applies to My Scales', async () => {
  await openLibrary({ scales: STUDY_SCALES });
  await pressControl('radio', 'My Scales');

  await pressControl('radio', 'Gamelan');

  expect(screen.getByText(/^Study/)).toHaveTextContent('Study one');
});

test('the preview button of a row previews that scale', async () => {
  const { audioEngine } = await openLibrary();

  await pressControl('button', 'Preview Maqam Bayati');

  expect(audioEngine.listCallArgs('startPreview')).toMatchObject([[{ previewId: 'maqam-bayati' }]]);
});
