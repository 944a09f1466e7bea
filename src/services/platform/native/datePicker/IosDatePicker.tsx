import DateTimePicker from '@react-native-community/datetimepicker';
import {useState} from 'react';
import {Sheet, Stack} from '../../../../shared/components/layout';
import {Button} from '../../../../shared/components/ui';
import {useColors} from '../../../../theme';
import type {DatePickerProps} from '../../datePicker';
import {formatPickerValue, parsePickerValue} from './pickerValue';

/** UIDatePicker is an inline view, so this supplies the modal and its buttons. */
export function IosDatePicker({mode, title, value, onConfirm, onCancel}: DatePickerProps) {
  const colors = useColors();
  const [date, setDate] = useState(() => parsePickerValue(mode, value));
  return (
    <Sheet
      title={title}
      onClose={onCancel}
      footer={<Button label="Done" onPress={() => onConfirm(formatPickerValue(mode, date))} />}>
      <Stack align="center">
        <DateTimePicker
          mode={mode}
          display={mode === 'date' ? 'inline' : 'spinner'}
          locale="en-GB"
          accentColor={colors.brand}
          value={date}
          onValueChange={(_event, pickedDate) => setDate(pickedDate)}
        />
      </Stack>
    </Sheet>
  );
}
