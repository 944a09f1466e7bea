import type {CaseRecord} from '@dewmark/domain';
import type {ReactNode} from 'react';
import {FormLayout} from '../../../../shared/components/form';
import {TwoColumns} from '../../../../shared/components/layout';
import {useGuardedSave} from '../../../../shared/hooks';
import {useCaseForm} from '../../hooks/useCaseForm';
import {HouseholdSection} from './HouseholdSection';
import {PropertySection} from './PropertySection';
import {ReportSection} from './ReportSection';
import {VisitSection} from './VisitSection';

const MAX_WIDTH = 1100;

interface CaseFormProps<Result> {
  title: string;
  subtitle: string;
  initialRecord: CaseRecord;
  isUprnFixed?: boolean;
  emergencySection?: ReactNode;
  saveRecord(record: CaseRecord): Promise<Result>;
  onSaved(result: Result): void;
}

export function CaseForm<Result>({
  title,
  subtitle,
  initialRecord,
  isUprnFixed = false,
  emergencySection,
  saveRecord,
  onSaved,
}: CaseFormProps<Result>) {
  const form = useCaseForm(initialRecord);
  const {startSave, isSubmitted, errorMessage} = useGuardedSave(saveRecord, {onSuccess: onSaved});
  const {isDirty, errors} = form.formState;
  return (
    <FormLayout
      title={title}
      subtitle={subtitle}
      maxWidth={MAX_WIDTH}
      submitLabel="Save case"
      hasChanges={isDirty}
      isSubmitted={isSubmitted}
      hasInvalidField={Object.keys(errors).length > 0}
      errorMessage={errorMessage}
      onSubmit={form.handleSubmit(startSave)}>
      <TwoColumns
        leftFlex={1.2}
        left={
          <>
            <PropertySection form={form} isUprnFixed={isUprnFixed} />
            <ReportSection form={form} />
          </>
        }
        right={
          <>
            {emergencySection}
            <HouseholdSection form={form} />
            <VisitSection form={form} />
          </>
        }
      />
    </FormLayout>
  );
}
