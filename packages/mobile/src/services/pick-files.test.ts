import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { pickFiles } from './pick-files';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

/** Writes a three-byte file and picks it, with `assetFields` as the picker's metadata. */
async function pickStoredFile(assetFields) {
  const file = new File(Paths.cache, 'generated-name.scl');
  file.write(Uint8Array.of(1, 2, 3));
  const assets = [{ uri: file.uri, name: 'Rast.scl', ...assetFields }];
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });
  const [pickedFile] = await pickFiles({ allowsMultiple: true });
  return pickedFile;
}

test('the picker accepts every type, and copies to the cache only on iOS', async () => {
  await pickStoredFile({});

  expect(getDocumentAsync).toHaveBeenLastCalledWith({
    type: '*/*',
    multiple: true,
    copyToCacheDirectory: { ios: true, android: false }[Platform.OS],
  });
});

test('a picked file has the name and size that the picker reports', async () => {
  expect(await pickStoredFile({ size: 7 })).toMatchObject({ fileName: 'Rast.scl', sizeBytes: 7 });
});

test('the size comes from the file system when the picker reports none', async () => {
  expect((await pickStoredFile({ size: null })).sizeBytes).toBe(3);
});

test('readBytes returns the content', async () => {
  const pickedFile = await pickStoredFile({});

  expect([...(await pickedFile.readBytes())]).toEqual([1, 2, 3]);
});

test('a cancelled picker gives no files', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await pickFiles({ allowsMultiple: false })).toEqual([]);
});

test('only iOS delays the picker, for a dialog that is still presented', async () => {
  jest.mocked(getDocumentAsync).mockClear();

  const pendingPick = pickStoredFile({});
  await new Promise((resolve) => setTimeout(resolve));

  expect(getDocumentAsync).toHaveBeenCalledTimes({ ios: 0, android: 1 }[Platform.OS]);
  await pendingPick;
});
