import {useIsFocused} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';
import {useSession} from './useSession';

/** A query whose key starts with this is read again after a change to any case. */
export const ANY_CASE_QUERY_KEY = ['anyCase'] as const;

/** A query whose key starts with the result is read again after a change to that case. */
export function getCaseQueryKey(caseId: string) {
  return ['case', caseId] as const;
}

/** A covered screen does not subscribe, so typing in the wizard does not re-read its queries. */
export function useCase(caseId: string) {
  const session = useSession();
  return useQuery({
    queryKey: getCaseQueryKey(caseId),
    queryFn: () => session.cases.getCase(caseId),
    subscribed: useIsFocused(),
  });
}

export function useSurvey(surveyId: string) {
  const session = useSession();
  return useQuery({
    queryKey: [...ANY_CASE_QUERY_KEY, 'survey', surveyId],
    queryFn: () => session.surveys.getSurvey(surveyId),
    subscribed: useIsFocused(),
  });
}
