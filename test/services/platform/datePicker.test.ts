import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {act, createElement} from 'react';
import {create} from 'react-test-renderer';
import {AndroidDatePicker} from '../../../src/services/platform/native/datePicker/AndroidDatePicker';
import {
  formatPickerValue,
  parsePickerValue,
} from '../../../src/services/platform/native/datePicker/pickerValue';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: {open: jest.fn(), dismiss: jest.fn()},
}));

// React Native's Jest preset sets these, and the service tests do not load it.
Object.assign(globalThis, {IS_REACT_ACT_ENVIRONMENT: true, IS_REACT_NATIVE_TEST_ENVIRONMENT: true});

beforeEach(() => {
  jest.clearAllMocks();
});

test("parses a date as noon in the device's time zone", () => {
  expect(parsePickerValue('date', '2027-03-28')).toEqual(new Date(2027, 2, 28, 12));
});

test.each([
  ['date', '2027-01-05'],
  ['date', '2027-12-31'],
  ['time', '00:00'],
  ['time', '01:30'],
  ['time', '23:59'],
] as const)('the %s %s survives a round trip', (mode, value) => {
  expect(formatPickerValue(mode, parsePickerValue(mode, value))).toBe(value);
});

describe('AndroidDatePicker', () => {
  /** Mounts the picker, and renders it again with a new value and `onConfirm`. */
  async function renderTwice(onConfirm = jest.fn()) {
    const props = {mode: 'time', title: 'Time', onConfirm: jest.fn(), onCancel: jest.fn()} as const;
    const renderer = await act(async () =>
      create(createElement(AndroidDatePicker, {...props, value: '09:00'})),
    );
    await act(async () =>
      renderer.update(createElement(AndroidDatePicker, {...props, value: '09:01', onConfirm})),
    );
  }

  test('does not reset the dialog when its parent renders', async () => {
    await renderTwice();

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test('confirms through the latest callback', async () => {
    const onConfirm = jest.fn();
    const event = {nativeEvent: {timestamp: 0, utcOffset: 0}};
    await renderTwice(onConfirm);

    const options = jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0];
    options?.onValueChange?.(event, new Date(2027, 0, 11, 14, 5));

    expect(onConfirm).toHaveBeenCalledWith('14:05');
  });
});
