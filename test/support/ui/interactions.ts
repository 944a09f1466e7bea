import {act, fireEvent, screen} from '@testing-library/react-native';
import {AppState, Dimensions} from 'react-native';

const WINDOW_SIZES = {phone: {width: 390, height: 844}, tablet: {width: 1180, height: 820}};

/** Runs `action`, then the database reads and query notifications that follow from it. */
export function runAndFlush<Result>(action: () => Result | Promise<Result>): Promise<Result> {
  return act(async () => {
    const result = await action();
    await jest.advanceTimersByTimeAsync(0);
    return result;
  });
}

export function setWindowSize(name: keyof typeof WINDOW_SIZES): void {
  act(() => Dimensions.set({window: {...WINDOW_SIZES[name], scale: 2, fontScale: 1}}));
}

export async function pressControl(
  role: 'button' | 'checkbox' | 'link' | 'radio' | 'switch' | 'tab',
  name: string | RegExp,
): Promise<void> {
  const control = await screen.findByRole(role, {name, disabled: false});
  await runAndFlush(() => fireEvent.press(control));
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}

/** Presses twice before the first press has rendered. */
export async function doubleTapButton(name: string): Promise<void> {
  const button = await screen.findByRole('button', {name, disabled: false});
  await runAndFlush(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

export function openTab(name: 'Cases' | 'Map' | 'Sync' | 'Settings'): Promise<void> {
  return pressControl('tab', name);
}

export async function enterText(label: string, text: string): Promise<void> {
  const textInput = await screen.findByLabelText(label);
  await runAndFlush(() => fireEvent.changeText(textInput, text));
}

/** `value` is "YYYY-MM-DD" for a date field and "HH:mm" for a time field. */
export async function pickValue(label: string, value: string): Promise<void> {
  await pressButton(new RegExp(`^${label}: `));
  await runAndFlush(() => fireEvent.changeText(screen.getByTestId('datePicker'), value));
}

/** Ends with the photo under review. */
export async function capturePhoto(): Promise<void> {
  await pressButton('Take photo');
  await pressButton('Capture photo');
}

/** Calls each `AppState` listener that has not been removed. */
export function returnToForeground(): Promise<void> {
  const {calls, results} = jest.mocked(AppState.addEventListener).mock;
  const activeCalls = calls.filter((_, index) => !results[index]?.value.remove.mock.lastCall);
  return runAndFlush(() => activeCalls.forEach(([, listener]) => listener('active')));
}
