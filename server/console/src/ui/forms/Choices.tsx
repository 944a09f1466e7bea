import {clsx} from 'clsx';
import {type ComponentProps, useId} from 'react';
import {Caption} from '../data/Caption';
import styles from './Choices.module.css';
import {FieldMessage, type FieldProps} from './FieldMessage';
import type {Option} from './options';

export function CheckboxField({
  label,
  hint,
  error,
  ...inputProps
}: FieldProps & ComponentProps<'input'>) {
  const messageId = useId();
  return (
    <div>
      <label className={styles.choice}>
        <input
          type="checkbox"
          aria-invalid={Boolean(error)}
          aria-describedby={error || hint ? messageId : undefined}
          {...inputProps}
        />
        {label}
      </label>
      <FieldMessage id={messageId} hint={hint} error={error} />
    </div>
  );
}

interface ChoiceGroupProps extends FieldProps, ComponentProps<'input'> {
  /** With `bindField`, radios give one value and checkboxes give an array. */
  type: 'radio' | 'checkbox';
  options: readonly Option[];
}

export function ChoiceGroup({label, hint, error, options, ...inputProps}: ChoiceGroupProps) {
  const messageId = useId();
  return (
    <fieldset className={styles.group} aria-describedby={error || hint ? messageId : undefined}>
      <legend>{label}</legend>
      <div className={styles.options}>
        {options.map(option => (
          <label
            key={option.value}
            className={clsx(styles.option, option.description && styles.describedOption)}>
            <input value={option.value} {...inputProps} />
            <span>
              {option.label}
              {option.description && <Caption>{option.description}</Caption>}
            </span>
          </label>
        ))}
      </div>
      <FieldMessage id={messageId} hint={hint} error={error} />
    </fieldset>
  );
}
