export * from './constructions';
export * from './materials';
export * from './rooms';
export type {WorkSuggestion} from './works';
export {WORK_BY_HAZARD} from './works';
