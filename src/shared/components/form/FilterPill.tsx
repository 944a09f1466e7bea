import {useState} from 'react';
import {Chip} from './Chip';
import type {Option} from './options';
import {OptionSheet} from './OptionSheet';

interface FilterPillProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  /** Null is the value of the option that filters nothing out. */
  value: Value;
  onChange(value: Value): void;
}

/** A pill that shows the current option of a list filter, and opens a sheet to change it. */
export function FilterPill<Value>({title, options, value, onChange}: FilterPillProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const label = options.find(option => option.value === value)?.label ?? title;
  return (
    <>
      <Chip
        isPill
        label={label}
        accessibilityLabel={`${title}: ${label}`}
        trailingIcon="chevron-down"
        isSelected={value !== null}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={title}
          options={options}
          value={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
