export const MAX_NAME_LENGTH = 60;

export type NameErrorCode = 'nameEmpty' | 'nameTooLong' | 'nameAlreadyUsed';

/** Returns the stored form of a name: NFC, trimmed, each run of whitespace replaced by a space. */
export function normalizeName(name: string): string {
  return name.normalize('NFC').replace(/\s+/g, ' ').trim();
}

/** Two names are duplicates when their keys are equal. */
export function getNameKey(name: string): string {
  return normalizeName(name).toLowerCase();
}

/** Returns the name keys of `records`, without that of the record whose id is `excludedId`. */
export function collectNameKeys(
  records: Iterable<{ id: string; name: string }>,
  excludedId: string | null = null,
): Set<string> {
  const nameKeys = new Set<string>();
  for (const record of records) {
    if (record.id !== excludedId) nameKeys.add(getNameKey(record.name));
  }
  return nameKeys;
}

/** Returns why `name` is invalid, or `null` if it is valid. Length is counted in code points. */
export function findNameError(
  name: string,
  usedNameKeys: ReadonlySet<string>,
): NameErrorCode | null {
  const codePointCount = Array.from(normalizeName(name)).length;
  if (codePointCount === 0) return 'nameEmpty';
  if (codePointCount > MAX_NAME_LENGTH) return 'nameTooLong';
  return usedNameKeys.has(getNameKey(name)) ? 'nameAlreadyUsed' : null;
}

function truncateName(name: string, maxLength: number): string {
  return name.length <= maxLength ? name : Array.from(name).slice(0, maxLength).join('').trimEnd();
}

/** Returns `normalizedName` within `MAX_NAME_LENGTH`, followed by `copyNumber` unless that is 1. */
function formatNumberedName(normalizedName: string, copyNumber: number): string {
  const suffix = copyNumber === 1 ? '' : ` ${copyNumber}`;
  return truncateName(normalizedName, MAX_NAME_LENGTH - suffix.length) + suffix;
}

function findUnusedCopyNumber(
  normalizedName: string,
  usedNameKeys: ReadonlySet<string>,
  minCopyNumber: number = 1,
): number {
  let copyNumber = minCopyNumber;
  while (usedNameKeys.has(getNameKey(formatNumberedName(normalizedName, copyNumber)))) {
    copyNumber += 1;
  }
  return copyNumber;
}

/**
 * Returns `baseName` truncated to `MAX_NAME_LENGTH`, with the lowest numeric suffix that makes it
 * unique.
 *
 * @example createUniqueName('Rast', new Set(['rast'])) // 'Rast 2'
 */
export function createUniqueName(baseName: string, usedNameKeys: ReadonlySet<string>): string {
  const normalizedName = normalizeName(baseName);
  return formatNumberedName(normalizedName, findUnusedCopyNumber(normalizedName, usedNameKeys));
}

/**
 * Returns a `createUniqueName` for a batch: each result differs from the names of `records` and
 * from every earlier result. It resumes from a name's last suffix, so a batch takes linear time.
 */
export function createNameAllocator(
  records: Iterable<{ id: string; name: string }>,
): (baseName: string) => string {
  const usedNameKeys = collectNameKeys(records);
  const lastCopyNumbers = new Map<string, number>();
  return (baseName) => {
    const firstName = truncateName(normalizeName(baseName), MAX_NAME_LENGTH);
    const copyNumber = findUnusedCopyNumber(
      firstName,
      usedNameKeys,
      lastCopyNumbers.get(firstName),
    );
    const name = formatNumberedName(firstName, copyNumber);
    lastCopyNumbers.set(firstName, copyNumber);
    usedNameKeys.add(getNameKey(name));
    return name;
  };
}
