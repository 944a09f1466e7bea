import {findCorrectionReasonProblem} from '@dewmark/domain';
import {StackActions, useNavigation} from '@react-navigation/native';
import {useForm, useWatch} from 'react-hook-form';
import {useGuardedSave, useSession} from '../../../shared/hooks';

export const REASON_RULES = {
  validate: (reason: string) => findCorrectionReasonProblem(reason) ?? true,
};

export function useCorrectionForm(parentId: string) {
  const session = useSession();
  const navigation = useNavigation();
  const {control, handleSubmit} = useForm({defaultValues: {reason: ''}});
  const {startSave, isSubmitted, errorMessage} = useGuardedSave(
    (reason: string) => session.surveys.startCorrection(parentId, reason),
    {onSuccess: surveyId => navigation.dispatch(StackActions.replace('SurveyWizard', {surveyId}))},
  );
  return {
    control,
    reasonLength: useWatch({control, name: 'reason'}).trim().length,
    isSubmitted,
    errorMessage,
    submitForm: handleSubmit(({reason}) => startSave(reason)),
  };
}
