import {useState} from 'react';
import {Modal} from 'react-native';
import type {DatePickerProps} from '../../src/services/platform';

export function DatePicker({mode, title, value, onConfirm, onCancel}: DatePickerProps) {
  const [selectedValue, setSelectedValue] = useState(value);

  return (
    <Modal transparent aria-label={title} onRequestClose={onCancel}>
      <div className="picker-backdrop">
        <form
          className="picker"
          data-testid="date-picker"
          onSubmit={event => {
            event.preventDefault();
            onConfirm(selectedValue);
          }}>
          <label>
            {title}
            <input
              required
              type={mode}
              value={selectedValue}
              onChange={event => setSelectedValue(event.target.value)}
            />
          </label>
          <button type="button" onClick={onCancel}>
            Cancel
          </button>
          <button type="submit">OK</button>
        </form>
      </div>
    </Modal>
  );
}
