import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {useEffect, useEffectEvent} from 'react';
import type {DatePickerProps} from '../../datePicker';
import {formatPickerValue, parsePickerValue} from './pickerValue';

const MONDAY = 1;

/**
 * Opens the system dialog. The library's component is unsuitable: it resets the user's selection
 * whenever the parent renders with a new callback.
 */
export function AndroidDatePicker({mode, value, onConfirm, onCancel}: DatePickerProps) {
  const getInitialDate = useEffectEvent(() => parsePickerValue(mode, value));
  const confirmDate = useEffectEvent((date: Date) => onConfirm(formatPickerValue(mode, date)));
  const cancelPicker = useEffectEvent(() => onCancel());

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode,
      value: getInitialDate(),
      is24Hour: true,
      firstDayOfWeek: MONDAY,
      onValueChange: (_event, date) => confirmDate(date),
      onDismiss: () => cancelPicker(),
      onError: () => cancelPicker(),
    });
    return () => {
      void DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}
