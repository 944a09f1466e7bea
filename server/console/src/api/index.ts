export * from './ApiError';
export * from './client';
export * from './queryClient';
export type {operations} from './schema';
