import type {StackScreenProps} from '../../../app/navigation/types';
import {Screen} from '../../../shared/components/layout';
import {CaseLoader} from '../components/CaseLoader';
import {LettersHeader, TenantLetters} from '../components/letters/TenantLetters';

export function WrittenSummaryScreen({route}: StackScreenProps<'WrittenSummary'>) {
  return (
    <Screen>
      <CaseLoader caseId={route.params.caseId} fallbackHeader={<LettersHeader />}>
        {caseDetail => <TenantLetters caseDetail={caseDetail} />}
      </CaseLoader>
    </Screen>
  );
}
