export * from './draft-operations';
export * from './draft-schema';
export * from './scale-edit';
