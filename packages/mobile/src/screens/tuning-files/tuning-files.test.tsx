import { listIndices, TuningFileError } from '@kleisma/core';
import { buildScale } from '@kleisma/core/test-support/builders';
import { buildPickedFile, createNumberedScalaText } from '@kleisma/core/test-support/tuning-files';
import { act, screen } from '@testing-library/react-native';

import { chooseAddAction, chooseScaleAction, openUserScale } from '../../../test-support/library';
import { pressControl, renderApp } from '../../../test-support/render-app';
import { createTestServices } from '../../../test-support/test-services';
import { listOutcomeDetails } from './outcome-text';

const BROKEN_FILE = buildPickedFile('broken.scl', 't\n2\nfifth\n2/1');

function buildNumberedFiles(fileCount) {
  return listIndices(fileCount).map((index) =>
    buildPickedFile(`scale-${index}.scl`, createNumberedScalaText(index)),
  );
}

async function startImport(pickFiles) {
  await renderApp({ ...createTestServices(), pickFiles });
  await chooseAddAction(/^Import file/);
}

function importFiles(files) {
  return startImport(async () => files);
}

describe('import', () => {
  test('the summary leads to the new scale in My Scales', async () => {
    await importFiles([buildPickedFile('Triad.SCL')]);
    expect(screen.getByText('1 scale added')).toBeOnTheScreen();

    await pressControl('button', 'Show in My Scales');

    expect(screen.getByRole('button', { name: 'Triad, 3 notes · JI' })).toBeOnTheScreen();
  });

  test('a refusal shows its line and cause', async () => {
    await importFiles([BROKEN_FILE]);

    expect(screen.getByText('No scales added')).toBeOnTheScreen();
    expect(screen.getByText(/^Line 3: “fifth” is not a pitch/)).toBeOnTheScreen();
  });

  test('translation syntax in a file is shown as text', async () => {
    await importFiles([buildPickedFile('a.scl', 't\n2\n{{lineNumber}} $t(import.done)\n2/1')]);

    expect(
      screen.getByText('“{{lineNumber}} $t(import.done)”', { exact: false }),
    ).toBeOnTheScreen();
  });

  test('an adjusted file shows each adjustment', async () => {
    await importFiles([buildPickedFile('low.scl', 't\n3\n3/4\n3/2\n2/1')]);

    expect(
      screen.getByText('1 pitch was moved into the period. 1 repeated pitch was left out.'),
    ).toBeOnTheScreen();
  });

  test('a numbered name is shown', async () => {
    await importFiles([
      buildPickedFile('a.scl'),
      buildPickedFile('a.ascl', createNumberedScalaText(0)),
    ]);

    expect(screen.getByText('Its name in My Scales is “a 2”.')).toBeOnTheScreen();
  });

  test('a duplicate shows the scale that has its content', async () => {
    await importFiles([buildPickedFile('a.scl'), buildPickedFile('b.scl')]);

    expect(screen.getByText('Already in My Scales as “a”.')).toBeOnTheScreen();
  });

  test('a refusal at the scale limit states the limit', () => {
    const error = new TuningFileError('tooManyScales', '', { maxScaleCount: 10_000 });

    const [detail] = listOutcomeDetails({ status: 'refused', fileName: 'a.scl', error });

    expect(detail).toMatch(/^My Scales holds up to 10,000 scales/);
  });

  test('a long summary can be filtered by outcome', async () => {
    await importFiles([...buildNumberedFiles(60), BROKEN_FILE]);
    expect(screen.getByText('scale-0.scl')).toBeOnTheScreen();

    await pressControl('radio', 'Refused 1');

    expect(screen.getByText('broken.scl')).toBeOnTheScreen();
    expect(screen.queryByText('scale-0.scl')).toBeNull();
  });

  test('Cancel adds none of the files that were already read', async () => {
    let finishRead;
    const readBytes = () => new Promise((resolve) => (finishRead = resolve));
    await importFiles([...buildNumberedFiles(25), { ...BROKEN_FILE, readBytes }]);
    expect(screen.getByRole('progressbar', { name: '25 of 26 read' })).toBeOnTheScreen();

    await pressControl('button', 'Cancel');
    await act(async () => finishRead(new Uint8Array()));

    await pressControl('radio', 'My Scales');
    expect(screen.getByText(/^No saved scales yet/)).toBeOnTheScreen();
  });

  test('a cancelled picker shows no summary', async () => {
    await importFiles([]);

    expect(screen.queryByText(/scales? added/)).toBeNull();
  });

  test('a failed picker shows a toast', async () => {
    await startImport(() => Promise.reject(new Error('Provider unavailable')));

    expect(screen.getByText(/^The files couldn’t be opened/)).toBeOnTheScreen();
  });
});

test('Scale detail exports the pitches of the current tuning and root', async () => {
  const settings = { tuningMode: 'manual', manualTuningId: '12tet', rootHz: 432 };
  const { shareFile } = await renderApp(createTestServices({ scales: [buildScale()], settings }));
  await openUserScale('Test scale');

  await chooseScaleAction(/^Export tuning file/);

  await pressControl('button', /^Ableton/);

  const [{ fileName, bytes }] = shareFile.mock.lastCall;
  expect(fileName).toBe('Test scale.ascl');
  expect(new TextDecoder().decode(bytes)).toMatch(/ 700\.000000\n.*REFERENCE_PITCH 3 0 432\.0/s);
});
