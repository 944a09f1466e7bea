import {getKeys} from '@dewmark/domain';

interface FieldProps<Value> {
  label: string;
  value: Value;
  onChange(value: Value): void;
}

export function SelectField<Value extends string>({
  label,
  value,
  optionLabels,
  onChange,
}: FieldProps<Value> & {optionLabels: Record<Value, string>}) {
  return (
    <label>
      {label}
      <select value={value} onChange={event => onChange(event.target.value as Value)}>
        {getKeys(optionLabels).map(option => (
          <option key={option} value={option}>
            {optionLabels[option]}
          </option>
        ))}
      </select>
    </label>
  );
}

/** Calls `onChange` only for a number from `min` to `max`. */
export function NumberField({
  label,
  value,
  min,
  max,
  onChange,
}: FieldProps<number> & {min: number; max?: number}) {
  return (
    <label>
      {label}
      <input
        required
        type="number"
        step="any"
        min={min}
        max={max}
        defaultValue={value}
        onChange={({target}) => {
          if (target.validity.valid) {
            onChange(target.valueAsNumber);
          }
        }}
      />
    </label>
  );
}
