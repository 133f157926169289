export * from './camera';
export * from './camera-zoom';
export * from './field-geometry';
export * from './field-touch';
export * from './galaxy-dots';
export { listIntervalPoints, type IntervalPoint } from './interval-points';
export * from './place-labels';
export * from './screen-dots';
export * from './zoom-levels';
