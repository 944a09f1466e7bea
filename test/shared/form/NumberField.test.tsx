import {RANGES} from '@dewmark/domain';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {useState} from 'react';
import {NumberField} from '../../../src/shared/components/form';

function renderField() {
  const onChange = jest.fn();
  function Form() {
    const [value, setValue] = useState<number | null>(null);
    onChange.mockImplementation(setValue);
    return (
      <NumberField
        label="Air temperature"
        unit="°C"
        range={RANGES.airTempC}
        value={value}
        onChange={onChange}
      />
    );
  }
  render(<Form />);
  return {input: screen.getByLabelText('Air temperature'), onChange};
}

test.each([
  {text: '12,5', expected: 12.5},
  {text: '-20', expected: -20},
  {text: '50.1', expected: null},
  {text: '-', expected: null},
  {text: '1.2.3', expected: null},
])('reports $expected for the text "$text"', ({text, expected}) => {
  const {input, onChange} = renderField();

  fireEvent.changeText(input, text);

  expect(onChange).toHaveBeenLastCalledWith(expected);
});

test('negates the value with the sign key', () => {
  const {input, onChange} = renderField();
  fireEvent.changeText(input, '3.5');

  fireEvent.press(screen.getByRole('button', {name: 'Plus or minus'}));

  expect(onChange).toHaveBeenLastCalledWith(-3.5);
});

test('keeps a trailing decimal separator while the user types', () => {
  const {input} = renderField();

  fireEvent.changeText(input, '12,');

  expect(input).toHaveDisplayValue('12,');
});

test('names the range for a value outside it', () => {
  const {input} = renderField();

  fireEvent.changeText(input, '51');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a value from −20 to 50 °C');
});

test('shows no error for a lone minus sign while the field has focus', () => {
  const {input} = renderField();
  fireEvent(input, 'focus');

  fireEvent.changeText(input, '-');

  expect(screen.queryByRole('alert')).toBeNull();
});
