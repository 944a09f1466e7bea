import type {ReactNode} from 'react';
import {type Control, type FieldValues, useFormState} from 'react-hook-form';
import {Button, Row, UnsavedChangesGuard} from '@/ui';

interface SaveBarProps<Values extends FieldValues> {
  control: Control<Values>;
  label?: string;
  /** Secondary actions. */
  children?: ReactNode;
}

export function SaveBar<Values extends FieldValues>({
  control,
  label = 'Save changes',
  children,
}: SaveBarProps<Values>) {
  const {isDirty, isSubmitting} = useFormState({control});
  return (
    <Row gap="md" justify="flex-end">
      {children}
      <Button variant="primary" type="submit" isLoading={isSubmitting}>
        {label}
      </Button>
      <UnsavedChangesGuard isDirty={isDirty} />
    </Row>
  );
}
