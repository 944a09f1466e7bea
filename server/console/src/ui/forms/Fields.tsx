import {type ComponentProps, type ReactNode, useId, useState} from 'react';
import {IoChevronDown, IoEyeOffOutline, IoEyeOutline} from 'react-icons/io5';
import {IconButton} from '../actions/Button';
import {FieldMessage, type FieldProps} from './FieldMessage';
import styles from './Fields.module.css';
import type {Option} from './options';

interface FieldLayoutProps extends FieldProps {
  children: (controlProps: {
    id: string;
    'aria-invalid': boolean;
    'aria-describedby': string | undefined;
  }) => ReactNode;
}

function FieldLayout({label, hint, error, children}: FieldLayoutProps) {
  const id = useId();
  const messageId = useId();
  return (
    <div className={styles.field}>
      <label htmlFor={id}>{label}</label>
      <div className={styles.control}>
        {children({
          id,
          'aria-invalid': Boolean(error),
          'aria-describedby': error || hint ? messageId : undefined,
        })}
      </div>
      <FieldMessage id={messageId} hint={hint} error={error} />
    </div>
  );
}

interface TextFieldProps extends FieldProps, ComponentProps<'input'> {
  /** A unit or a button, shown inside the field after the text. */
  suffix?: ReactNode;
}

export function TextField({label, hint, error, suffix, ...inputProps}: TextFieldProps) {
  return (
    <FieldLayout label={label} hint={hint} error={error}>
      {controlProps => (
        <>
          <input autoComplete="off" {...controlProps} {...inputProps} />
          {suffix && <span className={styles.suffix}>{suffix}</span>}
        </>
      )}
    </FieldLayout>
  );
}

export function PasswordField(props: TextFieldProps) {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      {...props}
      type={isVisible ? 'text' : 'password'}
      autoCapitalize="none"
      spellCheck={false}
      suffix={
        <IconButton
          icon={isVisible ? IoEyeOffOutline : IoEyeOutline}
          label={isVisible ? 'Hide characters' : 'Show characters'}
          onClick={() => setIsVisible(!isVisible)}
        />
      }
    />
  );
}

export function TextAreaField({
  label,
  hint,
  error,
  ...textAreaProps
}: FieldProps & ComponentProps<'textarea'>) {
  return (
    <FieldLayout label={label} hint={hint} error={error}>
      {controlProps => <textarea rows={3} {...controlProps} {...textAreaProps} />}
    </FieldLayout>
  );
}

export function OptionList({options}: {options: readonly Option[]}) {
  return options.map(({value, label}) => (
    <option key={value} value={value}>
      {label}
    </option>
  ));
}

interface SelectFieldProps extends FieldProps, ComponentProps<'select'> {
  options: readonly Option[];
}

export function SelectField({label, hint, error, options, ...selectProps}: SelectFieldProps) {
  return (
    <FieldLayout label={label} hint={hint} error={error}>
      {controlProps => (
        <>
          <select {...controlProps} {...selectProps}>
            <OptionList options={options} />
          </select>
          <IoChevronDown className={styles.chevron} />
        </>
      )}
    </FieldLayout>
  );
}
