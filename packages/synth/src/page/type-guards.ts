import { isInRange, type NumberRange } from '@kleisma/core';

// Zod, which core uses, adds 24 kB in its smallest build; the whole page may take 40 kB.

type Guard<Value> = (value: unknown) => value is Value;

/** Requires one guard for each field, so a field added to `Value` cannot go unchecked. */
export type FieldGuards<Value> = { [Key in keyof Value]: Guard<Value[Key]> };

export function isString(value: unknown): value is string {
  return typeof value === 'string';
}

export function isFiniteNumber(value: unknown): value is number {
  return Number.isFinite(value);
}

export function createRangeGuard(range: NumberRange): Guard<number> {
  return (value): value is number => isFiniteNumber(value) && isInRange(value, range);
}

export function createEnumGuard<const Value>(options: readonly Value[]): Guard<Value> {
  return (value): value is Value => options.some((option) => option === value);
}

export function createNullableGuard<Value>(isValue: Guard<Value>): Guard<Value | null> {
  return (value): value is Value | null => value === null || isValue(value);
}

export function createArrayGuard<Item>(
  isItem: Guard<Item>,
  lengthRange: NumberRange,
): Guard<Item[]> {
  return (value): value is Item[] =>
    Array.isArray(value) && isInRange(value.length, lengthRange) && value.every(isItem);
}

export function createObjectGuard<Value>(fieldGuards: FieldGuards<Value>): Guard<Value> {
  const entries = Object.entries<Guard<unknown>>(fieldGuards);
  return (value): value is Value =>
    typeof value === 'object' &&
    value !== null &&
    entries.every(([key, isField]) => isField(Reflect.get(value, key)));
}
