import {type CaseRecord, validateCaseRecord} from '@dewmark/domain';
import type {UseFormReturn} from 'react-hook-form';
import {assertNoFieldErrors, formatDateTimeInput, parseDateTimeInput} from '@/features/cases';

/** Times are `datetime-local` values, and an empty string stands for null. */
export interface CaseFormValues extends CaseRecord {
  assigneeId: string;
  externalRef: string;
  appointmentAt: string;
  emergency: boolean;
}

export interface CaseFieldsProps {
  form: UseFormReturn<CaseFormValues>;
}

export function convertToFormValues(record: CaseRecord): CaseFormValues {
  return {
    ...record,
    reportedAt: formatDateTimeInput(record.reportedAt),
    assigneeId: record.assigneeId ?? '',
    externalRef: record.externalRef ?? '',
    appointmentAt: record.appointmentAt ? formatDateTimeInput(record.appointmentAt) : '',
    emergency: false,
  };
}

/** Throws the domain's field errors if the values do not make a valid case. */
export function parseFormValues(
  {emergency, ...values}: CaseFormValues,
  initialRecord: CaseRecord,
): CaseRecord {
  const record = {
    ...values,
    reportedAt: parseDateTimeInput(values.reportedAt, initialRecord.reportedAt),
    assigneeId: values.assigneeId || null,
    externalRef: values.externalRef.trim() || null,
    appointmentAt: values.appointmentAt
      ? parseDateTimeInput(values.appointmentAt, initialRecord.appointmentAt)
      : null,
  };
  assertNoFieldErrors(validateCaseRecord(record, new Date().toISOString()));
  return record;
}
