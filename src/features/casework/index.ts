export type {CaseInput} from './caseInput';
export {CaseLoader} from './components/CaseLoader';
export {HazardField} from './components/fields/HazardField';
export {describeWork, WorkItemFields} from './components/fields/WorkItemFields';
export {UnsentEmergencyBanner} from './components/UnsentEmergencyBanner';
export {useCallPhone} from './hooks/useCallPhone';
export {useCaseInput} from './hooks/useCaseInput';
export {RecordEventScreen} from './screens/RecordEventScreen';
export {WrittenSummaryScreen} from './screens/WrittenSummaryScreen';
