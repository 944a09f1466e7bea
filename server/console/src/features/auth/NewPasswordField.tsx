import {MIN_PASSWORD_LENGTH} from '@dewmark/domain';
import type {ComponentProps} from 'react';
import {PasswordField} from '@/ui';

export function NewPasswordField(props: ComponentProps<typeof PasswordField>) {
  return (
    <PasswordField
      autoComplete="new-password"
      hint={`At least ${MIN_PASSWORD_LENGTH} characters. Three unrelated words work well.`}
      {...props}
    />
  );
}
