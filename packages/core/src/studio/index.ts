export * from './scale-operations';
export * from './settings-operations';
export * from './studio-data';
