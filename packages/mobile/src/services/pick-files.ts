import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import type { PickedFile } from './app-services';
import { waitForDialogDismissal } from './wait-for-dialog-dismissal';

export async function pickFiles(options: { allowsMultiple: boolean }): Promise<PickedFile[]> {
  await waitForDialogDismissal();
  const result = await getDocumentAsync({
    // The picker filters by MIME type only, and tuning files have none.
    type: '*/*',
    multiple: options.allowsMultiple,
    // Android would copy every file on the main thread, whatever its size, and fail the whole pick
    // for one unreadable file. `File` reads its content URIs directly.
    copyToCacheDirectory: Platform.OS === 'ios',
  });
  return (result.assets ?? []).map(({ name, size, uri }) => {
    const file = new File(uri);
    return { fileName: name, sizeBytes: size ?? file.size, readBytes: () => file.bytes() };
  });
}
