export {CaseDetailScreen} from './screens/CaseDetailScreen';
export {CasesScreen} from './screens/CasesScreen';
export {EditCaseScreen} from './screens/EditCaseScreen';
export {NewCaseScreen} from './screens/NewCaseScreen';
