import {useState} from 'react';
import {IconButton} from '../ui';
import {Field, type FieldProps} from './Field';
import {TextBox, type TextBoxProps} from './TextBox';

export type TextFieldProps = FieldProps & Omit<TextBoxProps, 'hasError'>;

export function TextField({label, hint, error, flex, ...props}: TextFieldProps) {
  return (
    <Field label={label} hint={hint} error={error} flex={flex}>
      <TextBox aria-label={label} hasError={Boolean(error)} {...props} />
    </Field>
  );
}

export function PasswordField(props: TextFieldProps) {
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <TextField
      autoCapitalize="none"
      autoCorrect={false}
      secureTextEntry={!isRevealed}
      trailing={
        <IconButton
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          label={isRevealed ? 'Hide characters' : 'Show characters'}
          color="secondaryText"
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...props}
    />
  );
}
