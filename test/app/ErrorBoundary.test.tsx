import {fireEvent, render, screen} from '@testing-library/react-native';
import {Text} from 'react-native';
import {ErrorBoundary} from '../../src/app/providers/ErrorBoundary';

const RENDER_ERROR = new Error('Render failed');

function renderFailingChild() {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const onError = jest.fn();
  const Child = jest.fn((): React.ReactNode => {
    throw RENDER_ERROR;
  });
  render(
    <ErrorBoundary onError={onError}>
      <Child />
    </ErrorBoundary>,
  );
  return {onError, Child};
}

test('reports a render error', () => {
  const {onError} = renderFailingChild();

  expect(onError).toHaveBeenCalledWith(RENDER_ERROR);
});

test('renders the app again after "Reopen Dewmark"', () => {
  const {Child} = renderFailingChild();
  Child.mockImplementation(() => <Text>Cases</Text>);

  fireEvent.press(screen.getByRole('button', {name: 'Reopen Dewmark'}));

  expect(screen.getByText('Cases')).toBeOnTheScreen();
});
