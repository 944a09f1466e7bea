export * from './extractRecord';
export {isDeepEqual} from './isDeepEqual';
export type {MergeConflict} from './mergeObject';
export * from './mergeRecord';
