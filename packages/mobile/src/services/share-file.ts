import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { SharedFile } from './app-services';
import { waitForDialogDismissal } from './wait-for-dialog-dismissal';

/** Writes the file to the cache directory and opens the system share sheet for it. */
export async function shareFile({ fileName, mimeType, bytes }: SharedFile): Promise<void> {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  file.write(bytes);
  await waitForDialogDismissal();
  await shareAsync(file.uri, { mimeType });
}
