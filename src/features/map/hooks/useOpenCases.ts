import {useIsFocused} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';
import type {CaseRow} from '../../../services/session';
import {ANY_CASE_QUERY_KEY, useSession} from '../../../shared/hooks';
import {hasPin} from '../casePins';

function selectPinnedCases(cases: CaseRow[]) {
  return {cases, pinnedCases: cases.filter(hasPin)};
}

export function useOpenCases() {
  const session = useSession();
  return useQuery({
    queryKey: [...ANY_CASE_QUERY_KEY, 'openCases'],
    queryFn: () => session.cases.listOpenCases(),
    select: selectPinnedCases,
    subscribed: useIsFocused(),
  });
}
