import {act, screen} from '@testing-library/react-native';
import {pressButton} from '../../support/ui/renderApp';
import {createAppWithCase, openCaseDetail} from '../cases/caseScreens';

test('offers no verification before anything is sealed', async () => {
  await openCaseDetail();

  await pressButton('View audit');

  expect(await screen.findByText('Nothing sealed yet')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Verify chain'})).not.toBeOnTheScreen();
});

test('withdraws "Intact" when the chain gains a seal', async () => {
  const {sealSurvey, renderCaseDetail} = await createAppWithCase();
  await sealSurvey();
  await renderCaseDetail();
  await pressButton('View audit');
  await pressButton('Verify chain');
  await screen.findByText('Intact');

  await act(() => sealSurvey());

  expect(await screen.findByText('Not checked yet')).toBeOnTheScreen();
});
