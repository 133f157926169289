import * as z from 'zod';

import type { NumberRange } from './numbers';

export function createNumberSchema(range: NumberRange): z.ZodNumber {
  return z.number().min(range.min).max(range.max);
}

export function createIntegerSchema(range: NumberRange): z.ZodNumber {
  return createNumberSchema(range).int();
}
