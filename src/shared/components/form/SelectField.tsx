import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {Stack} from '../layout';
import {AppText, Caption, Icon, Touchable} from '../ui';
import {SPACING} from '../../../theme';
import {Field, InputFrame, type FieldProps} from './Field';
import type {Option} from './options';
import {OptionSheet} from './OptionSheet';

interface SelectFieldProps<Value> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

/** Picks from a sheet, for options that are too many or too long to be chips. */
export function SelectField<Value>({
  options,
  value,
  onChange,
  ...fieldProps
}: SelectFieldProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find(option => option.value === value);
  const text = selectedOption?.label ?? 'Choose';
  return (
    <Field {...fieldProps}>
      <InputFrame isFocused={isOpen} hasError={Boolean(fieldProps.error)}>
        <Touchable
          aria-label={`${fieldProps.label}: ${text}`}
          onPress={() => setIsOpen(true)}
          style={styles.button}>
          <Stack gap="none" flex={1}>
            <AppText color={selectedOption ? 'text' : 'secondaryText'}>{text}</AppText>
            {selectedOption?.description ? (
              <Caption numberOfLines={3}>{selectedOption.description}</Caption>
            ) : null}
          </Stack>
          <Icon name="chevron-down" size={18} color="secondaryText" />
        </Touchable>
        {isOpen && (
          <OptionSheet
            title={fieldProps.label}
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
    gap: SPACING.sm,
    padding: SPACING.md,
  },
});
