import {useSession} from '@/session';
import {Button, CopyField, Dialog, Stack} from '@/ui';

export const SUGGESTED_PASSWORD_HINT = 'A strong password is filled in. You can type another.';

interface CredentialsDialogProps {
  title: string;
  user: {displayName: string; username: string};
  password: string;
  onClose: () => void;
}

export function CredentialsDialog({title, user, password, onClose}: CredentialsDialogProps) {
  const {organisation} = useSession();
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
        <p>
          Give these to {user.displayName} privately. The password is not shown again, and they can
          change it after signing in.
        </p>
        <CopyField label="Organisation code" value={organisation.orgCode} />
        <CopyField label="Username" value={user.username} />
        <CopyField label="Password" value={password} />
      </Stack>
    </Dialog>
  );
}
