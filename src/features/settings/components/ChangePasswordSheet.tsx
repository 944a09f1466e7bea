import {MIN_PASSWORD_LENGTH} from '@dewmark/domain';
import {FormTextField} from '../../../shared/components/form';
import {Sheet} from '../../../shared/components/layout';
import {Banner, Button} from '../../../shared/components/ui';
import {useChangePassword} from '../hooks/useChangePassword';

const LENGTH_MESSAGE = `Use at least ${MIN_PASSWORD_LENGTH} characters`;

export function ChangePasswordSheet({onClose}: {onClose(): void}) {
  const {control, submitPasswords, isSubmitting, errorMessage} = useChangePassword(onClose);
  return (
    <Sheet
      title="Change password"
      subtitle="This needs a connection"
      onClose={onClose}
      footer={<Button label="Save password" isLoading={isSubmitting} onPress={submitPasswords} />}>
      {errorMessage ? <Banner tone="danger" message={errorMessage} /> : null}
      <FormTextField
        control={control}
        name="currentPassword"
        rules={{required: 'Enter your current password'}}
        label="Current password"
        isPassword
        autoComplete="current-password"
      />
      <FormTextField
        control={control}
        name="newPassword"
        rules={{
          required: LENGTH_MESSAGE,
          minLength: {value: MIN_PASSWORD_LENGTH, message: LENGTH_MESSAGE},
        }}
        label="New password"
        hint={LENGTH_MESSAGE}
        isPassword
        autoComplete="new-password"
        returnKeyType="done"
        onSubmitEditing={() => submitPasswords()}
      />
    </Sheet>
  );
}
