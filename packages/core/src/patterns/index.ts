export * from './compile-sequence';
export * from './create-pattern';
export * from './pattern-constants';
export * from './pattern-schema';
export * from './sequence';
