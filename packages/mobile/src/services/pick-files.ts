import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { PickedFile } from './app-services';

export async function pickFiles(options: { allowsMultiple: boolean }): Promise<PickedFile[]> {
  // The picker filters by MIME type only, and tuning files have none.
  const result = await getDocumentAsync({ type: '*/*', multiple: options.allowsMultiple });
  return (result.assets ?? []).map((asset) => {
    const file = new File(asset.uri);
    return { fileName: asset.name, sizeBytes: file.size, readBytes: () => file.bytes() };
  });
}
