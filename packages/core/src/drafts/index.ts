export * from './draft-schema';
