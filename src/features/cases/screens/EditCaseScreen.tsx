import {extractCaseRecord} from '@dewmark/domain';
import {useState} from 'react';
import type {StackScreenProps} from '../../../app/navigation/types';
import type {CaseDetail} from '../../../services/session';
import {FormHeader} from '../../../shared/components/form';
import {Screen} from '../../../shared/components/layout';
import {useSession} from '../../../shared/hooks';
import {CaseLoader} from '../../casework';
import {saveCaseEdits} from '../caseEdits';
import {CaseForm} from '../components/form/CaseForm';

const TITLE = 'Edit case';

function EditCaseForm({caseDetail, onSaved}: {caseDetail: CaseDetail; onSaved(): void}) {
  const {cases} = useSession();
  const [initialRecord] = useState(() => extractCaseRecord(caseDetail));
  return (
    <CaseForm
      title={TITLE}
      subtitle="Each change is recorded in the audit"
      initialRecord={initialRecord}
      isUprnFixed={caseDetail.surveys.some(({status}) => status !== 'draft')}
      saveRecord={record => saveCaseEdits(cases, initialRecord, record)}
      onSaved={onSaved}
    />
  );
}

export function EditCaseScreen({navigation, route}: StackScreenProps<'EditCase'>) {
  return (
    <Screen>
      <CaseLoader caseId={route.params.caseId} fallbackHeader={<FormHeader title={TITLE} />}>
        {caseDetail => <EditCaseForm caseDetail={caseDetail} onSaved={() => navigation.pop()} />}
      </CaseLoader>
    </Screen>
  );
}
