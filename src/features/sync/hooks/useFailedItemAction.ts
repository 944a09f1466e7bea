import {useNavigation} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import type {FailedItem, FailedItemAction} from '../../../services/session';
import {useSession} from '../../../shared/hooks';

export function useFailedItemAction({id, caseId, surveyId}: FailedItem) {
  const session = useSession();
  const navigation = useNavigation();

  async function runAction(action: FailedItemAction): Promise<void> {
    if (action === 'retry') {
      return session.sync.retryItem(id);
    }
    if (action === 'discard') {
      return session.sync.discardItem(id);
    }
    if (surveyId === null) {
      return navigation.navigate('EditCase', {caseId});
    }
    if (action === 'returnToDraft') {
      await session.surveys.returnToDraft(surveyId);
    }
    navigation.navigate('SurveyWizard', {surveyId});
  }

  return useMutation({mutationFn: runAction});
}
