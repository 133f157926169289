import { CoreError } from '../common/core-error';
import { MAX_USER_SCALE_COUNT } from '../common/limits';
import { normalizeName } from '../common/names';
import { FALLBACK_SCALE_ID } from '../scales/built-in-scales';
import type { Scale } from '../scales/scale-schema';
import { updateSettings } from './settings-operations';
import type { StudioData } from './studio-data';

export class ScaleLimitError extends CoreError<'tooManyScales'> {}

/**
 * Inserts each of `scales`, or replaces the user scale that has its id.
 *
 * @throws ScaleLimitError if an insertion would exceed `MAX_USER_SCALE_COUNT`.
 */
export function upsertUserScales(data: StudioData, scales: readonly Scale[]): StudioData {
  const userScales = new Map(data.userScales);
  for (const scale of scales) userScales.set(scale.id, scale);
  // `data` can be above the limit once records that were unreadable load again.
  const hasInsertion = userScales.size > data.userScales.size;
  if (hasInsertion && userScales.size > MAX_USER_SCALE_COUNT) {
    throw new ScaleLimitError(
      'tooManyScales',
      `userScales.size must be at most ${MAX_USER_SCALE_COUNT}, received ${userScales.size}`,
      { scaleCount: userScales.size, maxScaleCount: MAX_USER_SCALE_COUNT },
    );
  }
  return { ...data, userScales };
}

export function renameUserScale(
  data: StudioData,
  scale: Scale,
  name: string,
  updatedAt: string,
): StudioData {
  return upsertUserScales(data, [{ ...scale, name: normalizeName(name), updatedAt }]);
}

/**
 * Deletes `scale`. If it was active, 12-TET chromatic becomes active. Each pattern that used it
 * keeps its degree indices, is bound to the active scale and gets the re-bind notice. A draft
 * loaded from it keeps its pitches and becomes a new scale.
 */
export function deleteUserScale(data: StudioData, scale: Scale): StudioData {
  const userScales = new Map(data.userScales);
  userScales.delete(scale.id);

  const wasActive = data.settings.activeScaleId === scale.id;
  const { settings } = wasActive
    ? updateSettings(data, { activeScaleId: FALLBACK_SCALE_ID })
    : data;

  const patterns = new Map(data.patterns);
  for (const pattern of data.patterns.values()) {
    const isOpen = pattern.id === settings.activePatternId;
    if (pattern.scaleId === scale.id || (wasActive && isOpen)) {
      patterns.set(pattern.id, {
        ...pattern,
        scaleId: settings.activeScaleId,
        rebindNotice: { deletedScaleName: scale.name },
      });
    }
  }

  const draft =
    data.draft.sourceScaleId === scale.id ? { ...data.draft, sourceScaleId: null } : data.draft;
  return { userScales, patterns, settings, draft };
}
