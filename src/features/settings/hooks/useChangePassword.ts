import {useForm} from 'react-hook-form';
import {ApiError, getUserMessage, type PasswordChange} from '../../../services/session';
import {useShowToast} from '../../../shared/components/ui';
import {useSession} from '../../../shared/hooks';

export function useChangePassword(onChanged: () => void) {
  const session = useSession();
  const showToast = useShowToast();
  const {control, handleSubmit, setError, formState} = useForm<PasswordChange>({
    defaultValues: {currentPassword: '', newPassword: ''},
  });

  function showError(error: unknown) {
    const fieldError = error instanceof ApiError ? error.problem?.errors?.[0] : undefined;
    if (fieldError?.field === 'currentPassword' || fieldError?.field === 'newPassword') {
      setError(fieldError.field, {message: fieldError.message});
    } else {
      setError('root', {message: getUserMessage(error)});
    }
  }

  const submitPasswords = handleSubmit(async passwords => {
    try {
      await session.changePassword(passwords);
      showToast({message: 'Password changed'});
      onChanged();
    } catch (error) {
      showError(error);
    }
  });

  return {
    control,
    submitPasswords,
    isSubmitting: formState.isSubmitting,
    errorMessage: formState.errors.root?.message,
  };
}
