import { buildPickedFile } from '../../../test-support/tuning-files';
import { readTuningFile } from './read-tuning-file';

function readFile(file) {
  return readTuningFile(file, 'Fallback');
}

test.each([
  ['triad.scl', 'triad'],
  ['TRIAD.SCL', 'TRIAD'],
  ['Rast 1.5.ascl', 'Rast 1.5'],
  ['triad.scl.txt', 'triad'],
  ['triad.scl (1)', 'triad'],
  ['triad.txt', 'triad'],
  ['.scl', 'Fallback'],
])('the scale in %s is named %s', async (fileName, expectedName) => {
  const { content } = await readFile(buildPickedFile(fileName));

  expect(content.name).toBe(expectedName);
});

test('an imported scale is a fixed tuning with the description and reference root', async () => {
  const text = 'A fifth\n2\n3/2\n2/1\n! @ABL REFERENCE_PITCH 3 0 432';

  const { content } = await readFile(buildPickedFile('a.ascl', text));

  expect(content).toMatchObject({
    isFixedTuning: true,
    reference: 'A fifth',
    referenceRootHz: 432,
  });
});

test('a Latin-1 description does not affect the pitches', async () => {
  const bytes = Buffer.from('Tempéré\n2\n700.0\n2/1', 'latin1');

  const { content } = await readFile(buildPickedFile('a.scl', bytes));

  expect(content.degrees.map((degree) => degree.cents)).toEqual([0, 700]);
});

test('a file over 1 MB is refused before it is read', async () => {
  const readBytes = jest.fn();

  const { error } = await readFile({ fileName: 'a.scl', sizeBytes: 1024 * 1024 + 1, readBytes });

  expect(error.code).toBe('fileTooLarge');
  expect(readBytes).not.toHaveBeenCalled();
});

test('a file over 1 MB whose reported size is 0 is refused', async () => {
  const file = buildPickedFile('a.scl', Buffer.alloc(1024 * 1024 + 1, '\n'));

  const { error } = await readFile({ ...file, sizeBytes: 0 });

  expect(error.code).toBe('fileTooLarge');
});

test.each(['a.scl', 'a.txt'])('a failed read of %s is refused as unreadable', async (fileName) => {
  const readBytes = () => Promise.reject(new Error('EACCES'));

  const { error } = await readFile({ fileName, sizeBytes: 10, readBytes });

  expect(error.code).toBe('readFailed');
});

test('a file of another type is refused as such', async () => {
  const { error } = await readFile(buildPickedFile('a.kbm', '2\n0\n127\n60\n60\n440.0\n2\n0\n1\n'));

  expect(error.code).toBe('notScalaFile');
});
