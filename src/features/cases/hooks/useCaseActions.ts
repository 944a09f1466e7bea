import {findNextAction, listRecordableEventTypes, type CaseEventType} from '@dewmark/domain';
import {useNavigation} from '@react-navigation/native';
import type {CaseDetail} from '../../../services/session';
import {useGuardedSave, useSession, useShowError} from '../../../shared/hooks';
import {useAccount} from '../../auth';
import type {CaseInput} from '../../casework';

/** Prefers the user's own draft. Another author's is left by a reassignment or a shared visit. */
function findDraft({surveys}: CaseDetail, userId: string) {
  const drafts = surveys.filter(({status}) => status === 'draft');
  return drafts.find(({createdBy}) => createdBy.id === userId) ?? drafts[0];
}

/** Returns what the user can do with a case, and the functions that start each action. */
export function useCaseActions(input: CaseInput) {
  const session = useSession();
  const navigation = useNavigation();
  const showError = useShowError();
  const {user} = useAccount();
  const caseId = input.caseRecord.id;
  const draft = findDraft(input.caseRecord, user.id);

  function openWizard(surveyId: string) {
    navigation.navigate('SurveyWizard', {surveyId});
  }

  const {startSave: startSurvey} = useGuardedSave(
    (previousSurveyId: string | undefined) => session.surveys.startSurvey(caseId, previousSurveyId),
    {onSuccess: openWizard, onError: showError},
  );

  return {
    nextAction: findNextAction(input),
    recordableEventTypes: listRecordableEventTypes(input, user.role),
    hasDraft: draft !== undefined,
    startOrContinueSurvey: () => (draft ? openWizard(draft.id) : startSurvey(undefined)),
    startRevisit: (previousSurveyId: string) => startSurvey(previousSurveyId),
    openEventForm(eventType: CaseEventType, targetId?: string) {
      if (eventType === 'summarySent') {
        navigation.navigate('WrittenSummary', {caseId});
      } else {
        navigation.navigate('RecordEvent', {caseId, eventType, targetId});
      }
    },
  };
}

export type CaseActions = ReturnType<typeof useCaseActions>;

/** The props of a part of Case detail that offers actions. */
export interface CaseSectionProps {
  input: CaseInput;
  actions: CaseActions;
}
