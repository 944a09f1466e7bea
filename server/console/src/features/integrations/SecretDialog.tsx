import type {ReactNode} from 'react';
import {Banner, Button, CopyField, Dialog, Stack} from '@/ui';

interface SecretDialogProps {
  title: string;
  label: string;
  secret: string;
  onClose: () => void;
  /** Says what to do with the secret. */
  children: ReactNode;
}

export function SecretDialog({title, label, secret, onClose, children}: SecretDialogProps) {
  return (
    <Dialog
      title={title}
      onClose={onClose}
      actions={
        <Button variant="primary" onClick={onClose}>
          Done
        </Button>
      }>
      <Stack>
        <p>{children}</p>
        <CopyField label={label} value={secret} />
        <Banner tone="warning">Copy it now. It is not shown again.</Banner>
      </Stack>
    </Dialog>
  );
}
