import {type ReactNode, useState, useTransition} from 'react';
import {getErrorMessage} from '@/api';
import {Button} from '../actions/Button';
import {Banner} from '../feedback/Banner';
import {Stack} from '../layout/Stack';
import {Dialog} from './Dialog';

interface ConfirmDialogProps {
  title: string;
  confirmLabel: string;
  isDestructive?: boolean;
  /** The dialog closes when this resolves, and shows the error when it rejects. */
  onConfirm: () => Promise<unknown>;
  onClose: () => void;
  children: ReactNode;
}

export function ConfirmDialog({
  title,
  confirmLabel,
  isDestructive = false,
  onConfirm,
  onClose,
  children,
}: ConfirmDialogProps) {
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [isPending, startTransition] = useTransition();

  async function confirmAction() {
    try {
      await onConfirm();
      onClose();
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    }
  }

  return (
    <Dialog
      title={title}
      onClose={onClose}
      actions={
        <>
          <Button onClick={onClose}>Cancel</Button>
          <Button
            variant={isDestructive ? 'danger' : 'primary'}
            isLoading={isPending}
            onClick={() => startTransition(confirmAction)}>
            {confirmLabel}
          </Button>
        </>
      }>
      <Stack>
        {errorMessage && <Banner tone="danger">{errorMessage}</Banner>}
        {children}
      </Stack>
    </Dialog>
  );
}

interface DiscardChangesDialogProps {
  onDiscard: () => void;
  onCancel: () => void;
}

export function DiscardChangesDialog({onDiscard, onCancel}: DiscardChangesDialogProps) {
  return (
    <Dialog
      title="Discard your changes?"
      onClose={onCancel}
      actions={
        <>
          <Button onClick={onCancel}>Keep editing</Button>
          <Button variant="danger" onClick={onDiscard}>
            Discard
          </Button>
        </>
      }>
      <p>What you have entered has not been saved.</p>
    </Dialog>
  );
}
