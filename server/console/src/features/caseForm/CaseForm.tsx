import type {CaseRecord} from '@dewmark/domain';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {Navigate} from 'react-router';
import {Button, Form, LinkButton, Page, Row, UnsavedChangesGuard, useToast} from '@/ui';
import {HouseholdFields, PropertyFields, ReportFields, VisitFields} from './CaseFields';
import styles from './CaseForm.module.css';
import {type CaseFormValues, convertToFormValues, parseFormValues} from './caseFormValues';

export interface CaseSubmission {
  initialRecord: CaseRecord;
  record: CaseRecord;
  emergency: boolean;
}

interface CaseFormProps {
  /** Read once, when the form opens. */
  record: CaseRecord;
  isNew?: boolean;
  isUprnLocked?: boolean;
  /** Resolves to the id of the saved case. */
  onSave: (submission: CaseSubmission) => Promise<string>;
}

export function CaseForm({record, isNew = false, isUprnLocked = false, onSave}: CaseFormProps) {
  const showToast = useToast();
  const [initialRecord] = useState(record);
  const [savedCaseId, setSavedCaseId] = useState<string | null>(null);
  const form = useForm({defaultValues: convertToFormValues(initialRecord)});
  const {isDirty, isSubmitting} = form.formState;
  const backLink = isNew
    ? {to: '/cases', label: 'Cases'}
    : {to: `/cases/${record.id}`, label: 'Case'};

  async function saveCase(values: CaseFormValues) {
    const editedRecord = parseFormValues(values, initialRecord);
    setSavedCaseId(
      await onSave({initialRecord, record: editedRecord, emergency: values.emergency}),
    );
    showToast('Case saved');
  }

  // Navigating from a render unmounts the guard first, so that it does not block the navigation.
  if (savedCaseId) {
    return <Navigate to={`/cases/${savedCaseId}`} replace />;
  }
  return (
    <div className={styles.page}>
      <Page
        title={isNew ? 'New case' : 'Edit case'}
        subtitle={!isNew && 'Each change is recorded in the audit'}
        backLink={backLink}>
        <Form form={form} onSubmit={saveCase}>
          <PropertyFields form={form} isUprnLocked={isUprnLocked} />
          <ReportFields form={form} isNew={isNew} />
          <HouseholdFields form={form} />
          <VisitFields form={form} />
          <Row gap="md" justify="flex-end">
            <LinkButton to={backLink.to}>Cancel</LinkButton>
            <Button variant="primary" type="submit" isLoading={isSubmitting}>
              Save case
            </Button>
          </Row>
        </Form>
        <UnsavedChangesGuard isDirty={isDirty} />
      </Page>
    </div>
  );
}
