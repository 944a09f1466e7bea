export {draftSlice} from './draft/draftSlice';
export {SurveyWizardScreen} from './screens/SurveyWizardScreen';
