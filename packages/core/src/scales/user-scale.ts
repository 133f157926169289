import { normalizeName } from '../common/names';
import { pickScalePitches } from './scale-pitches';
import type { Scale, ScalePitches } from './scale-schema';

/** The part of a scale that its author chooses. */
export type ScaleContent = Omit<Scale, 'id' | 'builtIn' | 'createdAt' | 'updatedAt'>;

/** Creates a scale for My Scales. Passing an existing scale as `content` copies it. */
export function createUserScale(content: ScaleContent, id: string, createdAt: string): Scale {
  return {
    ...content,
    id,
    name: normalizeName(content.name),
    builtIn: false,
    createdAt,
    updatedAt: createdAt,
  };
}

/** Wraps `pitches` in a fixed tuning that can be played but is not stored. */
export function createUnsavedScale(pitches: ScalePitches, id: string): Scale {
  const content = { ...pickScalePitches(pitches), name: '', tradition: null, isFixedTuning: true };
  return createUserScale(content, id, '');
}
