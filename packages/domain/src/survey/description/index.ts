export * from './describePhoto';
export * from './describeSurvey';
export {formatUValue} from './fabricItems';
export {OUTCOME_TONES} from './hazardItems';
export type {DescribedField, DescribedItem} from './model';
export {getSeverityStatus} from './roomItems';
