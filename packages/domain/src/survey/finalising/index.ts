export * from './findMissingItems';
export * from './missingItem';
export {listSurveyItems} from './surveyItems';
