import {fillFields, pressButton} from '../pages/controls';
import {expect, test} from '../support/wizardFixtures';
import {openStep} from '../pages/wizard';

test('shows a U-value of 2.70 for 100 mm at 0.5 W/mK', async ({wizardPage: page}) => {
  await openStep(page, 'Fabric');
  await pressButton(page, /^Enter your own layers/);

  await fillFields(page, {Thickness: '100', 'Conductivity (λ)': '0.5'});

  await expect(page.getByRole('group', {name: /^U-value/})).toContainText('2.70 W/m²K');
});
