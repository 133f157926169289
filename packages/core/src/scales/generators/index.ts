export * from './equal-division';
export * from './equal-division-query';
export * from './periods';
