export {PhotoGrid} from './PhotoGrid';
export {SurveyReport} from './SurveyReport';
export {VerificationCard} from './VerificationCard';
