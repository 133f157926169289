import { normalizeName } from '../common/names';
import type { Scale } from './scale-schema';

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
