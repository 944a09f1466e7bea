import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {Field, InputFrame, OptionSheet, type Option} from '../../../../shared/components/form';
import {AppText, Icon, Touchable} from '../../../../shared/components/ui';
import {SPACING} from '../../../../theme';

interface SelectFieldProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

/** Picks from a sheet, where there are too many options to show as chips. */
export function SelectField<Value>({label, options, value, onChange}: SelectFieldProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = options.find(option => option.value === value)?.label;
  return (
    <Field label={label}>
      <InputFrame isFocused={isOpen}>
        <Touchable
          aria-label={`${label}: ${selectedLabel ?? 'Choose'}`}
          onPress={() => setIsOpen(true)}
          style={styles.button}>
          <AppText color={selectedLabel ? 'text' : 'secondaryText'} style={styles.value}>
            {selectedLabel ?? 'Choose'}
          </AppText>
          <Icon name="chevron-down" size={18} color="secondaryText" />
        </Touchable>
        {isOpen && (
          <OptionSheet
            title={label}
            options={options}
            value={value}
            onSelect={onChange}
            onClose={() => setIsOpen(false)}
          />
        )}
      </InputFrame>
    </Field>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.md,
  },
  value: {flex: 1},
});
