import * as z from 'zod';

import { patternSchema } from '../patterns/pattern-schema';
import { scaleSchema } from '../scales/scale-schema';

// A library holds thousands of these records, and a compiled schema validates them several times
// faster on an engine without a JIT compiler.
export const compiledScaleSchema = z.compile(scaleSchema);
export const compiledPatternSchema = z.compile(patternSchema);

/** Returns `null` unless `json` is valid JSON that matches `schema`. */
export function parseJsonRecord<Value>(json: string, schema: z.ZodType<Value>): Value | null {
  try {
    return schema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}
