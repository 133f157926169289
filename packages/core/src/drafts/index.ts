export * from './draft-operations';
export * from './draft-schema';
export type { PatternConflict } from './pattern-conflict';
export * from './scale-edit';
