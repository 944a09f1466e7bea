import {Row} from '../layout';
import {Chip} from './Chip';
import {Field, type FieldProps} from './Field';
import type {Option} from './options';

interface ChoiceFieldProps<Value> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value | null;
  onChange(value: Value): void;
}

export function ChoiceField<Value>({
  options,
  value,
  onChange,
  ...fieldProps
}: ChoiceFieldProps<Value>) {
  return (
    <Field {...fieldProps}>
      <Row wrap role="radiogroup" aria-label={fieldProps.label}>
        {options.map(option => (
          <Chip
            key={option.label}
            role="radio"
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Row>
    </Field>
  );
}

interface MultipleChoiceFieldProps<Value> extends FieldProps {
  options: readonly Option<Value>[];
  values: readonly Value[];
  onChange(values: Value[]): void;
}

export function MultipleChoiceField<Value>({
  options,
  values,
  onChange,
  ...fieldProps
}: MultipleChoiceFieldProps<Value>) {
  function toggleValue(value: Value) {
    onChange(values.includes(value) ? values.filter(other => other !== value) : [...values, value]);
  }

  return (
    <Field {...fieldProps}>
      <Row wrap role="group" aria-label={fieldProps.label}>
        {options.map(option => (
          <Chip
            key={option.label}
            role="checkbox"
            label={option.label}
            isSelected={values.includes(option.value)}
            onPress={() => toggleValue(option.value)}
          />
        ))}
      </Row>
    </Field>
  );
}
