import {extractCaseRecord, getKeys, isDeepEqual} from '@dewmark/domain';
import {useParams} from 'react-router';
import {api} from '@/api';
import {QueryResult} from '@/ui';
import {CaseForm, type CaseSubmission} from './CaseForm';

export function EditCasePage() {
  const {caseId = ''} = useParams();
  const params = {path: {id: caseId}};
  const query = api.useQuery('get', '/cases/{id}', {params});
  const mutation = api.useMutation('patch', '/cases/{id}');

  /** Sends only the changed fields, so that a surveyor's concurrent edit of another is kept. */
  async function updateCase({initialRecord, record}: CaseSubmission): Promise<string> {
    const changedFields = getKeys(record).filter(
      field => !isDeepEqual(record[field], initialRecord[field]),
    );
    const body = Object.fromEntries(changedFields.map(field => [field, record[field]]));
    await mutation.mutateAsync({params, body});
    return caseId;
  }

  return (
    <QueryResult query={query}>
      {caseCopy => (
        <CaseForm
          record={extractCaseRecord(caseCopy)}
          isUprnLocked={caseCopy.chain.some(entry => entry.caseId === caseId)}
          onSave={updateCase}
        />
      )}
    </QueryResult>
  );
}
