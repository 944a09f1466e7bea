import {compareInstants} from '@dewmark/domain';
import {useIsFocused} from '@react-navigation/native';
import {skipToken, useQuery} from '@tanstack/react-query';
import type {CaseRow, CaseService, SurveyDetail} from '../../../services/session';
import {ANY_CASE_QUERY_KEY, useSession} from '../../../shared/hooks';

/** Returns the other cases on this device at `uprn`, open ones first. */
export function useCasesAtProperty(uprn: string | null, excludedCaseId: string): CaseRow[] {
  const {cases} = useSession();
  const {data: caseRows = []} = useQuery({
    queryKey: [...ANY_CASE_QUERY_KEY, 'atProperty', uprn, excludedCaseId],
    queryFn: uprn === null ? skipToken : () => cases.listCasesAtProperty(uprn, excludedCaseId),
    subscribed: useIsFocused(),
  });
  return caseRows;
}

async function findLastSealedSurvey(
  cases: CaseService,
  uprn: string,
): Promise<SurveyDetail | null> {
  const caseRows = await cases.listCasesAtProperty(uprn);
  const caseDetails = await Promise.all(caseRows.map(({id}) => cases.getCase(id)));
  const sealedSurveys = caseDetails
    .flatMap(caseDetail => caseDetail?.surveys ?? [])
    .filter((survey): survey is SurveyDetail & {sealedAt: string} => survey.isNewestVersion)
    .sort((first, second) => compareInstants(first.sealedAt, second.sealedAt));
  return sealedSurveys.at(-1) ?? null;
}

/** Returns the survey that a revisit starts from, which can belong to an earlier case. */
export function useLastSealedSurvey(uprn: string): SurveyDetail | null {
  const {cases} = useSession();
  const {data: survey = null} = useQuery({
    queryKey: [...ANY_CASE_QUERY_KEY, 'lastSealedSurvey', uprn],
    queryFn: () => findLastSealedSurvey(cases, uprn),
    subscribed: useIsFocused(),
  });
  return survey;
}
