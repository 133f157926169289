export * from './built-in-scales';
export * from './degrees';
export * from './normalize-degrees';
export * from './scale-preview';
export * from './scale-schema';
export * from './user-scale';
