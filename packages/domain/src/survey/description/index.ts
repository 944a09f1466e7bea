export * from './describePhoto';
export * from './describeSurvey';
export {formatUValue} from './fabricItems';
export {OUTCOME_TONES} from './hazardItems';
export type {DescribedField, DescribedItem} from './model';
export {CHECK_RESULT_TONES} from './propertyItems';
export {getSeverityStatus} from './roomItems';
