import { CoreError } from '../common/core-error';
import { convertToLatinDigits, isInRange, parseDecimal, type NumberRange } from '../common/numbers';
import { ROOT_HZ_RANGE } from '../settings/settings-constants';
import { convertHzToMidiPitch } from '../tuning/note-names';

export class RootEntryError extends CoreError<'rootNotANumber' | 'rootOutOfRange'> {}

/** The 12-TET notes whose frequency is a valid root. */
export const ROOT_MIDI_NOTE_RANGE: NumberRange = {
  min: Math.ceil(convertHzToMidiPitch(ROOT_HZ_RANGE.min)),
  max: Math.floor(convertHzToMidiPitch(ROOT_HZ_RANGE.max)),
};

const UNIT_PATTERN = /hz$/i;
/** No valid root is below 10 Hz, so a separator after one digit can only group thousands. */
const THOUSANDS_PATTERN = /^([1-9])[\s.,](\d{3})(?!\d)/;

/**
 * Parses a typed root frequency, with or without its unit.
 *
 * @example parseRootHz('293,5') // 293.5
 */
export function parseRootHz(text: string): number {
  const numberText = convertToLatinDigits(text)
    .trim()
    .replace(UNIT_PATTERN, '')
    .replace(THOUSANDS_PATTERN, '$1$2');
  const rootHz = parseDecimal(numberText);
  if (rootHz === null) {
    throw new RootEntryError('rootNotANumber', `text must be a decimal number, received "${text}"`);
  }
  if (!isInRange(rootHz, ROOT_HZ_RANGE)) {
    const { min, max } = ROOT_HZ_RANGE;
    throw new RootEntryError(
      'rootOutOfRange',
      `rootHz must be from ${min} to ${max}, received ${rootHz}`,
      { minHz: min, maxHz: max },
    );
  }
  return rootHz;
}
