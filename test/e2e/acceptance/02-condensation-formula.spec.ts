import {fillFields, pressButton} from '../pages/controls';
import {expect, test} from '../support/wizardFixtures';
import {openStep} from '../pages/wizard';

test('shows a dew point of 12.0 °C and an fRsi of 0.60', async ({wizardPage: page}) => {
  await openStep(page, 'Readings');
  await pressButton(page, 'Bedroom');

  await fillFields(page, {
    'Air temperature': '20',
    'Relative humidity': '60',
    'Surface temperature': '12',
    'External temperature': '0',
  });

  await expect(page.getByRole('group', {name: /^Dew point/})).toContainText('12.0 °C');
  await expect(page.getByRole('group', {name: /^fRsi/})).toContainText('0.60');
});
