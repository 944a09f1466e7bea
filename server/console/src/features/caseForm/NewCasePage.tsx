import {createCaseRecord} from '@dewmark/domain';
import {useMutation} from '@tanstack/react-query';
import {useSearchParams} from 'react-router';
import {api, httpClient} from '@/api';
import {createValidationError} from '@/features/cases';
import {LoadingState} from '@/ui';
import {CaseForm, type CaseSubmission} from './CaseForm';

async function createCase({record, emergency}: CaseSubmission): Promise<string> {
  const {id, lat, lng, pinSource, ...fields} = record;
  const {data, response} = await httpClient.POST('/cases', {body: {...fields, emergency}});
  // For a known `externalRef` the API returns the existing case with 200 and saves nothing.
  if (!data || response.status !== 201) {
    throw createValidationError({externalRef: 'Another case already has this reference'});
  }
  return data.id;
}

export function NewCasePage() {
  const uprn = useSearchParams()[0].get('uprn') ?? '';
  const mutation = useMutation({mutationFn: createCase});
  const propertyQuery = api.useQuery(
    'get',
    '/properties/{uprn}',
    {params: {path: {uprn}}},
    {enabled: uprn !== ''},
  );

  if (uprn !== '' && !propertyQuery.isFetched) {
    return <LoadingState />;
  }
  const address = propertyQuery.data?.address ?? '';
  const record = createCaseRecord({id: '', uprn, address, reportedAt: new Date().toISOString()});
  return <CaseForm record={record} isNew onSave={mutation.mutateAsync} />;
}
