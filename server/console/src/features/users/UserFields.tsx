import {type Role, ROLE_LABELS} from '@dewmark/domain';
import type {UseFormRegisterReturn} from 'react-hook-form';
import {useSession} from '@/session';
import {ChoiceGroup, createOptions, TextField} from '@/ui';

const ROLE_DESCRIPTIONS: Record<Role, string> = {
  surveyor: 'Surveys their own cases in the app.',
  lead: 'Sees, assigns and reviews every case, in the app and here.',
  admin: 'A compliance lead who also manages users and settings.',
};

const ROLE_OPTIONS = createOptions(ROLE_LABELS).map(option => ({
  ...option,
  description: ROLE_DESCRIPTIONS[option.value],
}));

type BoundFieldProps = UseFormRegisterReturn & {error?: string};

export function RoleField(props: BoundFieldProps) {
  return <ChoiceGroup label="Role" type="radio" options={ROLE_OPTIONS} {...props} />;
}

export function SsoEmailField(props: BoundFieldProps) {
  const {organisation} = useSession();
  if (!organisation.isSsoEnabled) {
    return null;
  }
  return (
    <TextField
      label="Single sign-on email (optional)"
      hint="The work account with this address can sign in as this user."
      type="email"
      {...props}
    />
  );
}
