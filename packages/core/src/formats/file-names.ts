const MAX_BASE_NAME_LENGTH = 60;

/**
 * Returns a file name that is safe on every file system: the letters, digits and plain punctuation
 * of `typedName`, then `.extension` once. `fallbackName` is used if nothing else remains.
 *
 * @example createSafeFileName('../a/b.mid', 'mid', 'Kleisma') // 'a b.mid'
 */
export function createSafeFileName(
  typedName: string,
  extension: string,
  fallbackName: string,
): string {
  const suffix = `.${extension}`;
  const trimmedName = typedName.normalize('NFC').trim();
  const nameWithoutSuffix = trimmedName.toLowerCase().endsWith(suffix)
    ? trimmedName.slice(0, -suffix.length)
    : trimmedName;
  const safeText = nameWithoutSuffix
    .replace(/[\uFE00-\uFE0F]|\u20E3/g, '')
    .replace(/[^\p{L}\p{M}\p{N}♭♮♯#'’,&_().+-]+/gu, ' ')
    .replace(/^[ .-]+/, '');
  const baseName = Array.from(safeText)
    .slice(0, MAX_BASE_NAME_LENGTH)
    .join('')
    .replace(/[ .]+$/, '');
  // Windows, where the file often ends up, reserves these device names.
  const isReserved = /^(con|prn|aux|nul|com\d|lpt\d)(\.|$)/i.test(baseName);
  return `${isReserved ? '_' : ''}${baseName || fallbackName}${suffix}`;
}
