import { MAX_BACKUP_BYTES, parseBackupFile } from '@kleisma/core';
import { buildBackupBytes } from '@kleisma/core/test-support/backups';
import { buildScale } from '@kleisma/core/test-support/builders';
import { buildPickedFile } from '@kleisma/core/test-support/tuning-files';
import { screen, waitFor } from '@testing-library/react-native';

import packageJson from '../../../package.json';
import { listPlayedFrequenciesHz } from '../../../test-support/engine-calls';
import { pressControl } from '../../../test-support/render-app';
import { renderSettings } from '../../../test-support/settings';
import { createTestServices } from '../../../test-support/test-services';

const SCALE = buildScale({ name: 'Septimal' });
const BACKUP_BYTES = buildBackupBytes({ scales: [SCALE], settings: { hapticsOn: false } });

async function pickBackupFile(bytes, fileFields = {}) {
  const services = await renderSettings();
  const file = buildPickedFile('backup.json', bytes);
  services.pickFiles.mockResolvedValue([{ ...file, ...fileFields }]);
  await pressControl('button', 'Restore');
  return services;
}

async function previewBackupFile(bytes) {
  const services = await pickBackupFile(bytes);
  await screen.findByText('Restore backup');
  return services;
}

async function renderGuide(services = createTestServices()) {
  await renderSettings(services);
  await pressControl('button', 'Guide');
  return services;
}

test('Settings shows the version of the package', async () => {
  await renderSettings();

  expect(screen.getByText(`Version ${packageJson.version}`)).toBeOnTheScreen();
});

test('turning haptics on gives a sample', async () => {
  const services = await renderSettings(createTestServices({ settings: { hapticsOn: false } }));

  await pressControl('switch', 'Haptics');

  expect(services.triggerHaptic).toHaveBeenCalledTimes(1);
});

test('Credits names the authors of the scale data', async () => {
  await renderSettings();

  await pressControl('button', 'Credits');

  expect(screen.getByText('Manuel Op de Coul')).toBeOnTheScreen();
});

test.each([
  ['Basics', 3],
  ['Tabs', 5],
  ['MIDI', 2],
  ['Help', 3],
])('the guide chapter %s has %d described drawings', async (chapterName, expectedCount) => {
  await renderGuide();

  await pressControl('radio', chapterName);

  expect(screen.getAllByRole('img', { name: /\w/ })).toHaveLength(expectedCount);
});

test('a guide example plays the root and its interval', async () => {
  const { audioEngine } = await renderGuide(createTestServices({ settings: { rootHz: 200 } }));

  await pressControl('button', 'Hear 3/2 with the root');

  expect(listPlayedFrequenciesHz(audioEngine)).toEqual([200, expect.closeTo(300)]);
});

test.each([
  ['Keyboard', 'Drone'],
  ['Library', 'My Scales'],
])('the guide opens the %s tab', async (tabName, expectedText) => {
  await renderGuide();
  await pressControl('radio', 'Tabs');

  await pressControl('button', `Open ${tabName}`);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('Back up shares the library in a file named after the local date', async () => {
  const { shareFile } = await renderSettings(createTestServices({ scales: [SCALE] }));
  jest.setSystemTime(new Date(2027, 2, 4, 23, 30));

  await pressControl('button', 'Back up');

  await waitFor(() => expect(shareFile).toHaveBeenCalled());
  const [{ fileName, bytes }] = shareFile.mock.lastCall;
  expect(fileName).toBe('Kleisma backup 2027-03-04.json');
  expect(parseBackupFile(bytes).scales).toEqual([SCALE]);
});

test('a backup that cannot be written is reported', async () => {
  const { shareFile } = await renderSettings();
  shareFile.mockRejectedValue(new Error('ENOSPC'));

  await pressControl('button', 'Back up');

  expect(await screen.findByText(/^Couldn’t create the backup/)).toBeOnTheScreen();
});

test('a restore writes only the records that it adds', async () => {
  const { storage } = await previewBackupFile(BACKUP_BYTES);

  await pressControl('button', 'Restore');

  expect(await screen.findByText('Added 1 scale')).toBeOnTheScreen();
  expect(storage.writtenKeys).toEqual([`kleisma:v1:scale:${SCALE.id}`]);
});

test('settings are restored when the user chooses so', async () => {
  await previewBackupFile(BACKUP_BYTES);
  await pressControl('switch', 'Also restore settings');

  await pressControl('button', 'Restore');

  expect(screen.getByRole('switch', { name: 'Haptics' })).not.toBeChecked();
});

test('closing the preview restores nothing', async () => {
  await previewBackupFile(BACKUP_BYTES);

  await pressControl('button', 'Close');

  expect(screen.getByText('0 scales · 1 pattern · settings')).toBeOnTheScreen();
});

test('the preview of a backup that adds nothing cannot be submitted', async () => {
  await previewBackupFile(buildBackupBytes());

  expect(screen.getByRole('button', { name: 'Nothing to add' })).toBeDisabled();
});

test('a file that is not a backup is refused with the reason', async () => {
  await pickBackupFile(new TextEncoder().encode('! rast.scl'));

  expect(await screen.findByText(/^That file isn’t a Kleisma backup/)).toBeOnTheScreen();
});

test('an oversized file is refused without being read', async () => {
  const readBytes = jest.fn();

  await pickBackupFile(BACKUP_BYTES, { sizeBytes: MAX_BACKUP_BYTES + 1, readBytes });

  expect(await screen.findByText(/^A backup can be up to 200 MB/)).toBeOnTheScreen();
  expect(readBytes).not.toHaveBeenCalled();
});
