import {clsx} from 'clsx';
import {IoChevronDown} from 'react-icons/io5';
import {OptionList} from './Fields';
import styles from './Filters.module.css';
import type {Option} from './options';

interface FilterProps<Value extends string> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A row of pills, of which one is selected. */
export function FilterPills<Value extends string>({
  label,
  options,
  value,
  onChange,
}: FilterProps<Value>) {
  return (
    <div className={styles.pills} role="group" aria-label={label}>
      {options.map(option => (
        <button
          key={option.value}
          type="button"
          className={clsx(styles.pill, option.value === value && styles.selected)}
          aria-pressed={option.value === value}
          onClick={() => onChange(option.value)}>
          {option.label}
        </button>
      ))}
    </div>
  );
}

/** A pill that opens a list. It is highlighted unless the first option ("All …") is selected. */
export function FilterSelect<Value extends string>({
  label,
  options,
  value,
  onChange,
}: FilterProps<Value>) {
  return (
    <span className={clsx(styles.selectPill, value !== options[0]?.value && styles.selected)}>
      <select
        aria-label={label}
        value={value}
        onChange={event => onChange(event.target.value as Value)}>
        <OptionList options={options} />
      </select>
      <IoChevronDown />
    </span>
  );
}
