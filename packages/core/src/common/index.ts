export * from './core-error';
export * from './limits';
export * from './names';
export * from './numbers';
export * from './random';
export * from './record-order';
