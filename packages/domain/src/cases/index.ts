export * from './events';
export * from './hazardTypes';
export * from './milestone';
export * from './types';
