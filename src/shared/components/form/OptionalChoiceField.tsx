import {ChoiceField} from './ChoiceFields';
import type {FieldProps} from './Field';
import {buildOptions} from './options';

interface OptionalChoiceFieldProps<Value extends string> extends FieldProps {
  labels: Readonly<Record<Value, string>>;
  value: Value | null;
  onChange(value: Value | null): void;
}

/** Pressing the selected chip clears it, so that a mistaken answer need not be sealed. */
export function OptionalChoiceField<Value extends string>({
  labels,
  value,
  onChange,
  ...fieldProps
}: OptionalChoiceFieldProps<Value>) {
  return (
    <ChoiceField
      {...fieldProps}
      options={buildOptions(labels)}
      value={value}
      onChange={pressedValue => onChange(pressedValue === value ? null : pressedValue)}
    />
  );
}
