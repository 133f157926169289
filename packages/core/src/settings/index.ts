export * from './default-fx';
export * from './default-settings';
export * from './settings-constants';
export * from './settings-schema';
