import {StyleSheet} from 'react-native';
import {SPACING} from '../../../theme';
import {Sheet} from '../layout';
import {DividedList, Icon, ListRow, Touchable} from '../ui';
import type {Option} from './options';

interface OptionSheetProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  value?: Value;
  onSelect(value: Value): void;
  onClose(): void;
}

/** A sheet that picks one option and then closes. */
export function OptionSheet<Value>({
  title,
  options,
  value,
  onSelect,
  onClose,
}: OptionSheetProps<Value>) {
  function selectOption(option: Option<Value>) {
    onClose();
    onSelect(option.value);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <DividedList>
        {options.map(option => (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={option.value === value}
            onPress={() => selectOption(option)}
            style={styles.option}>
            <ListRow
              title={option.label}
              subtitle={option.description}
              trailing={option.value === value && <Icon name="checkmark" color="brand" />}
            />
          </Touchable>
        ))}
      </DividedList>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  option: {marginVertical: -SPACING.xs},
});
