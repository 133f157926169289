import { randomUUID } from 'node:crypto';

import { buildScale, buildStudioData, TEST_TIMESTAMP } from '../../../test-support/builders';
import { buildScales } from '../../../test-support/large-library';
import {
  buildPickedFile,
  createNumberedScalaText,
  TRIAD_SCALA_TEXT,
} from '../../../test-support/tuning-files';
import { MAX_USER_SCALE_COUNT } from '../../common';
import { scaleSchema } from '../../scales';
import { renameUserScale } from '../../studio';
import { addImportedScales } from './add-imported-scales';
import { readTuningFile } from './read-tuning-file';

const TRIAD_FILE = buildPickedFile('triad.scl');

async function importFiles(files, data = buildStudioData()) {
  const results = await Promise.all(files.map((file) => readTuningFile(file, 'Fallback')));
  const imported = addImportedScales(data, results, randomUUID, TEST_TIMESTAMP);
  return {
    ...imported,
    statuses: imported.outcomes.map((outcome) => outcome.status),
    scales: [...imported.data.userScales.values()],
  };
}

function buildNumberedFiles(fileNames) {
  return fileNames.map((fileName, index) =>
    buildPickedFile(fileName, createNumberedScalaText(index)),
  );
}

test('an imported scale is a valid stored record', async () => {
  const { scales } = await importFiles([TRIAD_FILE]);

  expect(scaleSchema.parse(scales[0])).toEqual(scales[0]);
});

test('a refused file does not stop the rest', async () => {
  const files = [
    buildPickedFile('bad.scl', 'no scale here'),
    buildPickedFile('low.scl', 't\n2\n3/4\n2/1'),
    TRIAD_FILE,
  ];

  const { statuses, scales } = await importFiles(files);

  expect(statuses).toEqual(['refused', 'adjusted', 'added']);
  expect(scales.map((scale) => scale.name)).toEqual(['low', 'triad']);
});

test('a repeated name gets a number', async () => {
  const data = buildStudioData({ scales: [buildScale({ name: 'RAST' })] });

  const { scales } = await importFiles(buildNumberedFiles(['rast.scl', 'rast.ascl']), data);

  expect(scales.map((scale) => scale.name)).toEqual(['RAST', 'rast 2', 'rast 3']);
});

test('a long file name is cut to 60 characters', async () => {
  const { scales } = await importFiles([buildPickedFile(`${'a'.repeat(100)}.scl`)]);

  expect(scales[0].name).toBe('a'.repeat(60));
});

test('importing the same files again changes nothing, numbered names included', async () => {
  const files = buildNumberedFiles(['rast.scl', 'rast.scl']);
  const { data } = await importFiles(files);

  const secondImport = await importFiles(files, data);

  expect(secondImport.statuses).toEqual(['duplicate', 'duplicate']);
  expect(secondImport.data).toBe(data);
});

test('a file picked twice in one import is added once', async () => {
  const { statuses } = await importFiles([TRIAD_FILE, TRIAD_FILE]);

  expect(statuses).toEqual(['added', 'duplicate']);
});

test('a file is still a duplicate after its scale was renamed', async () => {
  const { data, scales } = await importFiles([TRIAD_FILE]);
  const renamedData = renameUserScale(data, scales[0], 'Major', TEST_TIMESTAMP);

  const { outcomes } = await importFiles([TRIAD_FILE], renamedData);

  expect(outcomes).toMatchObject([{ status: 'duplicate', scale: { name: 'Major' } }]);
});

test.each([
  ['description', TRIAD_SCALA_TEXT.replace('A just major triad', 'Harmonics 4 to 6')],
  ['period', TRIAD_SCALA_TEXT.replace('2/1', '3/1')],
  ['reference pitch', `${TRIAD_SCALA_TEXT}! @ABL REFERENCE_PITCH 3 0 432`],
])('the same degrees with another name and %s are a new scale', async (_, text) => {
  const { statuses } = await importFiles([TRIAD_FILE, buildPickedFile('other.scl', text)]);

  expect(statuses).toEqual(['added', 'added']);
});

test('a scale that Auto may snap is not a duplicate of a file with its pitches', async () => {
  const data = buildStudioData({
    scales: [buildScale({ pitches: [[3, 2]], isFixedTuning: false })],
  });

  const { statuses } = await importFiles([buildPickedFile('fifth.scl', '\n2\n3/2\n2/1')], data);

  expect(statuses).toEqual(['added']);
});

test('files beyond the scale limit are refused and those before it are added', async () => {
  const scales = buildScales(MAX_USER_SCALE_COUNT - 1);

  const { outcomes } = await importFiles(
    buildNumberedFiles(['a.scl', 'b.scl']),
    buildStudioData({ scales }),
  );

  expect(outcomes[0].status).toBe('added');
  expect(outcomes[1].error.code).toBe('tooManyScales');
});
