export {ReviewBanner, ReviewButtons} from './components/SurveyReview';
export {SurveyStatusBadge} from './components/VersionParts';
export {AuditScreen} from './screens/AuditScreen';
export {CorrectionScreen} from './screens/CorrectionScreen';
export {SurveyReportScreen} from './screens/SurveyReportScreen';
