import type { Scale } from './scale-schema';

/** Letters that Unicode does not decompose into a base letter and an accent. */
const BASE_LETTERS: Readonly<Record<string, string>> = {
  ı: 'i',
  ø: 'o',
  đ: 'd',
  ł: 'l',
  æ: 'ae',
  œ: 'oe',
  ß: 'ss',
};
const UNDECOMPOSED_LETTER_PATTERN = new RegExp(`[${Object.keys(BASE_LETTERS).join('')}]`, 'g');

/** Combining accents, apostrophes and dashes. */
const IGNORED_CHARACTER_PATTERN = /[\u0300-\u036f'`‘’ʻʼʾʿ\u2010-\u2015-]/g;

function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_CHARACTER_PATTERN, '')
    .replace(UNDECOMPOSED_LETTER_PATTERN, (letter) => BASE_LETTERS[letter]);
}

export interface ScaleSearchEntry {
  scale: Scale;
  foldedText: string;
}

export interface ScaleFilter {
  query: string;
  /** `null` matches every tradition. */
  tradition: string | null;
}

/** Folds each scale's text once, so that a keystroke costs only substring searches. */
export function createScaleSearchIndex(scales: readonly Scale[]): ScaleSearchEntry[] {
  return scales.map((scale) => ({
    scale,
    foldedText: foldText([scale.name, scale.tradition, ...(scale.aliases ?? [])].join(' ')),
  }));
}

/**
 * Returns the scales whose name, aliases or tradition contain every word of `query`, ignoring
 * case, accents, apostrophes and dashes.
 */
export function searchScales(
  searchIndex: readonly ScaleSearchEntry[],
  { query, tradition }: ScaleFilter,
): Scale[] {
  let entries = searchIndex;
  if (tradition !== null) entries = entries.filter((entry) => entry.scale.tradition === tradition);
  for (const word of foldText(query).match(/\S+/g) ?? []) {
    entries = entries.filter((entry) => entry.foldedText.includes(word));
  }
  return entries.map((entry) => entry.scale);
}

/** Returns the distinct traditions of `scales`, in order of first appearance. */
export function listTraditions(scales: readonly Scale[]): string[] {
  const traditions = new Set(scales.map((scale) => scale.tradition));
  return [...traditions].filter((tradition) => tradition !== null);
}
