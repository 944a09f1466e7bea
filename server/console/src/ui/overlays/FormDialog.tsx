import {useId, useState} from 'react';
import type {FieldValues} from 'react-hook-form';
import {Button} from '../actions/Button';
import {Form, type FormProps} from '../forms/Form';
import {DiscardChangesDialog} from './ConfirmDialog';
import {Dialog, type DialogProps} from './Dialog';

interface FormDialogProps<Values extends FieldValues>
  extends Omit<DialogProps, 'actions'>, Omit<FormProps<Values>, 'id'> {
  submitLabel: string;
  onClose: () => void;
}

/** A form in a dialog, which asks before discarding changes. The caller closes it in `onSubmit`. */
export function FormDialog<Values extends FieldValues>({
  form,
  submitLabel,
  onSubmit,
  onClose,
  children,
  ...dialogProps
}: FormDialogProps<Values>) {
  const formId = useId();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const {isDirty, isSubmitting} = form.formState;
  const requestClose = isDirty ? () => setIsConfirmingDiscard(true) : onClose;

  return (
    <>
      {/* First, so that it closes first and the focus can return to the page. */}
      {isConfirmingDiscard && (
        <DiscardChangesDialog onDiscard={onClose} onCancel={() => setIsConfirmingDiscard(false)} />
      )}
      <Dialog
        {...dialogProps}
        onClose={requestClose}
        actions={
          <>
            <Button onClick={requestClose}>Cancel</Button>
            <Button variant="primary" type="submit" form={formId} isLoading={isSubmitting}>
              {submitLabel}
            </Button>
          </>
        }>
        <Form id={formId} form={form} onSubmit={onSubmit}>
          {children}
        </Form>
      </Dialog>
    </>
  );
}
