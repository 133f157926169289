import type { PickedFile, SharedFile } from '@kleisma/mobile/src/services/app-services';

/** The stand-in for the share sheet. */
export async function downloadFile({ fileName, mimeType, bytes }: SharedFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([new Uint8Array(bytes)], { type: mimeType }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

function createPickedFile(file: File): PickedFile {
  return {
    fileName: file.name,
    sizeBytes: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
  };
}

/** The stand-in for the document picker. */
export function pickBrowserFiles(options: { allowsMultiple: boolean }): Promise<PickedFile[]> {
  const input = document.createElement('input');
  input.type = 'file';
  input.multiple = options.allowsMultiple;
  return new Promise((resolve) => {
    input.addEventListener('change', () =>
      resolve(Array.from(input.files ?? [], createPickedFile)),
    );
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}
