import {
  useController,
  type FieldPathByValue,
  type FieldValues,
  type UseControllerProps,
} from 'react-hook-form';
import {PasswordField, TextField, type TextFieldProps} from './TextField';

type FormTextFieldProps<Values extends FieldValues> = TextFieldProps &
  Pick<
    UseControllerProps<Values, FieldPathByValue<Values, string>>,
    'control' | 'name' | 'rules'
  > & {isPassword?: boolean};

/** A text field bound to a react-hook-form field, which shows that field's error. */
export function FormTextField<Values extends FieldValues>({
  control,
  name,
  rules,
  isPassword = false,
  ...props
}: FormTextFieldProps<Values>) {
  const {field, fieldState} = useController({control, name, rules});
  const Input = isPassword ? PasswordField : TextField;
  return (
    <Input
      ref={field.ref}
      value={field.value}
      error={fieldState.error?.message}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      {...props}
    />
  );
}
