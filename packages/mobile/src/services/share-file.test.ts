import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { shareFile } from './share-file';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const MIDI_FILE = {
  fileName: 'C# Hüseyni.mid',
  mimeType: 'audio/midi',
  bytes: Uint8Array.of(1, 2, 255),
};
const MIDI_FILE_URI = 'file:///mock/cache/C%23%20H%C3%BCseyni.mid';

afterEach(() => {
  jest.restoreAllMocks();
  jest.mocked(shareAsync).mockReset();
});

test('the share sheet receives an encoded cache URI and the MIME type', async () => {
  await shareFile(MIDI_FILE);

  expect(shareAsync).toHaveBeenCalledWith(MIDI_FILE_URI, { mimeType: 'audio/midi' });
});

test('a second export replaces the bytes of a file with the same name', async () => {
  await shareFile(MIDI_FILE);

  await shareFile({ ...MIDI_FILE, bytes: Uint8Array.of(9) });

  expect([...(await new File(MIDI_FILE_URI).bytes())]).toEqual([9]);
});

test('a failed write rejects without opening the share sheet', async () => {
  jest.spyOn(File.prototype, 'write').mockImplementation(() => {
    throw new Error('ENOSPC');
  });

  await expect(shareFile(MIDI_FILE)).rejects.toThrow('ENOSPC');
  expect(shareAsync).not.toHaveBeenCalled();
});

test('a failed share rejects', async () => {
  jest.mocked(shareAsync).mockRejectedValue(new Error('Sharing in progress'));

  await expect(shareFile(MIDI_FILE)).rejects.toThrow('Sharing in progress');
});

test('only iOS delays the share sheet, for a dialog that is still presented', async () => {
  const pendingShare = shareFile(MIDI_FILE);
  await new Promise((resolve) => setTimeout(resolve));

  expect(shareAsync).toHaveBeenCalledTimes({ ios: 0, android: 1 }[Platform.OS]);
  await pendingShare;
});
