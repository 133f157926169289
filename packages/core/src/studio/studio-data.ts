import { EMPTY_DRAFT, type Draft } from '../drafts/draft-schema';
import type { Pattern } from '../patterns/pattern-schema';
import {
  BUILT_IN_SCALES_BY_ID,
  FALLBACK_SCALE_ID,
  getBuiltInScale,
} from '../scales/built-in-scales';
import type { Scale } from '../scales/scale-schema';
import { createDefaultSettings } from '../settings/default-settings';
import type { Settings } from '../settings/settings-schema';
import { resolveTuningId, type TuningSelection } from '../tuning/auto-tuning';
import type { PitchContext } from '../tuning/pitch-context';

/**
 * Everything that the app stores. It is immutable: an operation returns a new value that shares
 * every unchanged record, so changes are found by reference. `settings.activePatternId` is always
 * a key of `patterns`.
 */
export interface StudioData {
  readonly userScales: ReadonlyMap<string, Scale>;
  readonly patterns: ReadonlyMap<string, Pattern>;
  readonly settings: Settings;
  readonly draft: Draft;
}

/** Returns the data of a first launch. */
export function createStudioData(firstPattern: Pattern): StudioData {
  return {
    userScales: new Map(),
    patterns: new Map([[firstPattern.id, firstPattern]]),
    settings: createDefaultSettings(firstPattern.id),
    draft: EMPTY_DRAFT,
  };
}

export function findScale(data: StudioData, scaleId: string): Scale | undefined {
  return BUILT_IN_SCALES_BY_ID.get(scaleId) ?? data.userScales.get(scaleId);
}

export function getActiveScale(data: StudioData): Scale {
  return findScale(data, data.settings.activeScaleId) ?? getBuiltInScale(FALLBACK_SCALE_ID);
}

export function getActivePattern(data: StudioData): Pattern {
  const { activePatternId } = data.settings;
  const pattern = data.patterns.get(activePatternId);
  if (!pattern) throw new RangeError(`activePatternId "${activePatternId}" is not in patterns`);
  return pattern;
}

/** Returns how `scale` sounds under the tuning selection and root in `settings`. */
export function createPitchContext(
  scale: Scale,
  settings: TuningSelection & Pick<Settings, 'rootHz'>,
): PitchContext {
  return { scale, tuningId: resolveTuningId(scale, settings), rootHz: settings.rootHz };
}
