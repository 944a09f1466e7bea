import {FormTextField} from '../../../shared/components/form';
import {BrandedScreen} from '../../../shared/components/layout';
import {Banner, Button} from '../../../shared/components/ui';
import {useSignIn, type LastSignIn} from '../hooks/useSignIn';
import {SIGN_IN_MESSAGES} from '../signInMessages';

export function SignInScreen(lastSignIn: LastSignIn) {
  const {control, notice, pendingMethod, submitPassword, submitSso} = useSignIn(lastSignIn);
  return (
    <BrandedScreen footnote="Your administrator creates your login and can reset your password.">
      {notice && <Banner {...SIGN_IN_MESSAGES[notice]} />}
      <FormTextField
        control={control}
        name="orgCode"
        rules={{required: 'Enter your organisation code'}}
        label="Organisation code"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="username"
        rules={{required: 'Enter your username'}}
        label="Username"
        autoCapitalize="none"
        autoComplete="username"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="password"
        rules={{required: 'Enter your password'}}
        label="Password"
        isPassword
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={() => submitPassword()}
      />
      <Button
        label="Sign in"
        isLoading={pendingMethod === 'password'}
        isDisabled={pendingMethod !== null}
        onPress={submitPassword}
      />
      <Button
        label="Use single sign-on"
        icon="key-outline"
        variant="secondary"
        isLoading={pendingMethod === 'sso'}
        isDisabled={pendingMethod !== null}
        onPress={submitSso}
      />
    </BrandedScreen>
  );
}
