import {validateCaseRecord, type CaseRecord} from '@dewmark/domain';
import {useForm, type ResolverResult} from 'react-hook-form';
import {useSession} from '../../../shared/hooks';

function resolveValues(values: CaseRecord, now: string): ResolverResult<CaseRecord> {
  const errorEntries = Object.entries(validateCaseRecord(values, now)).map(([field, message]) => [
    field,
    {type: 'validate', message},
  ]);
  return errorEntries.length > 0
    ? {values: {}, errors: Object.fromEntries(errorEntries)}
    : {values: {...values, address: values.address.trim()}, errors: {}};
}

export function useCaseForm(initialRecord: CaseRecord) {
  const session = useSession();
  return useForm<CaseRecord>({
    defaultValues: initialRecord,
    resolver: values => resolveValues(values, session.getNow()),
  });
}

export type CaseFormState = ReturnType<typeof useCaseForm>;
