export * from './clockSettings';
export * from './types';
