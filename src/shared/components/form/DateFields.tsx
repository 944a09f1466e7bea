import {
  convertFromLondonTime,
  convertToLondonDate,
  convertToLondonTime,
  formatDate,
} from '@dewmark/domain';
import {useState} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {LIMITED_TEXT_SCALE, SPACING} from '../../../theme';
import {useNow} from '../../hooks/useNow';
import {useServices} from '../../hooks/useServices';
import {Row, Stack} from '../layout';
import {AppText, Icon, IconButton, Touchable} from '../ui';
import {Field, InputFrame, type FieldProps} from './Field';

/** Holds a date and its Clear button on one line. */
export const MIN_DATE_FIELD_WIDTH = 190;

const PICKER_MODES = {
  date: {icon: 'calendar-outline', formatValue: formatDate, getValueAt: convertToLondonDate},
  time: {icon: 'time-outline', formatValue: String, getValueAt: convertToLondonTime},
} as const;

interface DateFieldProps extends FieldProps {
  value: string | null;
  onChange(value: string): void;
  /** Makes the field optional, with a button that empties it. */
  onClear?(): void;
}

function PickerField({
  mode,
  value,
  onChange,
  onClear,
  ...fieldProps
}: DateFieldProps & {mode: 'date' | 'time'}) {
  const {DatePicker} = useServices();
  const now = useNow();
  const [isOpen, setIsOpen] = useState(false);
  const {icon, formatValue, getValueAt} = PICKER_MODES[mode];
  const text = value === null ? 'Choose' : formatValue(value);

  function confirmValue(pickedValue: string) {
    setIsOpen(false);
    onChange(pickedValue);
  }

  return (
    <Field {...fieldProps}>
      <InputFrame isFocused={isOpen} hasError={Boolean(fieldProps.error)}>
        <Touchable
          aria-label={`${fieldProps.label}: ${text}`}
          onPress={() => setIsOpen(true)}
          style={styles.button}>
          <Icon name={icon} color="secondaryText" />
          <AppText color={value === null ? 'secondaryText' : 'text'} style={styles.text}>
            {text}
          </AppText>
        </Touchable>
        {onClear && value !== null && (
          <IconButton
            icon="close-circle"
            label={`Clear ${fieldProps.label}`}
            color="secondaryText"
            onPress={onClear}
          />
        )}
        {isOpen && (
          <DatePicker
            mode={mode}
            title={fieldProps.label}
            value={value ?? getValueAt(now)}
            onConfirm={confirmValue}
            onCancel={() => setIsOpen(false)}
          />
        )}
      </InputFrame>
    </Field>
  );
}

/** Picks a calendar date. `value` is "YYYY-MM-DD". */
export function DateField(props: DateFieldProps) {
  return <PickerField mode="date" {...props} />;
}

const DEFAULT_TIME = '09:00';

/** Picks an instant as a date and a time of day in London. `value` is an ISO instant. */
export function DateTimeField({
  value,
  onChange,
  timeLabel,
  ...dateProps
}: DateFieldProps & {timeLabel: string}) {
  // At a large text size, the time would wrap beside the date.
  const isStacked = useWindowDimensions().fontScale > LIMITED_TEXT_SCALE;
  const Container = isStacked ? Stack : Row;
  const date = value === null ? null : convertToLondonDate(value);
  const time = value === null ? DEFAULT_TIME : convertToLondonTime(value);
  return (
    <Container gap="md" align="stretch">
      <PickerField
        {...dateProps}
        mode="date"
        flex={isStacked ? undefined : 5}
        value={date}
        onChange={pickedDate => onChange(convertFromLondonTime(pickedDate, time))}
      />
      {date !== null && (
        <PickerField
          mode="time"
          flex={isStacked ? undefined : 3}
          label={timeLabel}
          value={time}
          onChange={pickedTime => onChange(convertFromLondonTime(date, pickedTime))}
        />
      )}
    </Container>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
  },
  text: {flexShrink: 1},
});
