export {describeConflicts} from './diff/describeConflicts';
export {diffCases} from './diff/diffCases';
export type {FieldChange} from './diff/diffItems';
export {diffSurveys} from './diff/diffSurveys';
export * from './extractRecord';
export {isDeepEqual} from './isDeepEqual';
export type {MergeConflict} from './mergeObject';
export * from './mergeRecord';
