import {expect} from '@playwright/test';
import {takePhoto} from '../../pages/camera';
import {chooseOption, fillFields, pressButton} from '../../pages/controls';
import {addFirstReading, openListItem, openStep, scoreHazards, showList} from '../../pages/wizard';
import {scrollToText, test} from './surveyFixtures';

test('property, rooms, readings and review', async ({wizardPage: page, captureWizard}) => {
  for (const choice of [
    'Flat',
    '1946–1979',
    'Unfilled cavity',
    'Storage heaters',
    'Windows only',
  ]) {
    await chooseOption(page, choice);
  }
  await pressButton(page, 'Increase occupants');
  await page
    .getByRole('radiogroup', {name: 'Gutters'})
    .getByRole('radio', {name: 'Defective'})
    .click();
  await fillFields(page, {Note: 'The rear gutter overflows at the joint above the bedroom.'});
  await takePhoto(page);
  await captureWizard('survey-property-checks');
  await scrollToText(page, 'The building');
  await captureWizard('survey-property');

  await openStep(page, 'Rooms');
  await captureWizard('survey-rooms-empty');
  await pressButton(page, '2-bed flat');
  await openListItem(page, 'Bedroom 2');
  await pressButton(page, 'External wall');
  await chooseOption(page, /Moderate/);
  await page.getByRole('switch', {name: 'Mould present'}).click();
  await fillFields(page, {Width: '1.6', Height: '1.5'});
  await takePhoto(page);
  await scrollToText(page, 'Severity');
  await captureWizard('survey-rooms-observation');
  await pressButton(page, 'Add reading');
  await fillFields(page, {
    'Air temperature': '19',
    'Relative humidity': '62',
    'Surface temperature': '13.4',
    'External temperature': '4',
  });
  await captureWizard('survey-rooms-reading');
  await takePhoto(page);
  await pressButton(page, 'Back to Bedroom 2');
  await captureWizard('survey-rooms-room');
  await showList(page);
  await captureWizard('survey-rooms-list');

  await openStep(page, 'Readings');
  await pressButton(page, 'Add reading');
  await captureWizard('survey-readings-add');
  await pressButton(page, 'Bathroom');
  await chooseOption(page, 'Ceiling');
  await fillFields(page, {
    'Air temperature': '7',
    'Surface temperature': '6',
    'Relative humidity': '120',
  });
  await captureWizard('survey-readings-invalid');
  await pressButton(page, 'Add a moisture meter reading');
  await pressButton(page, 'Change the location');
  await chooseOption(page, 'Skirting');
  await captureWizard('survey-readings-location');
  await chooseOption(page, 'Timber');
  await fillFields(page, {'Height above floor': '100', 'Meter value': '28'});
  await pressButton(page, 'Add another height');
  await fillFields(page, {'Height above floor': '500', 'Meter value': '21'});
  await captureWizard('survey-readings-moisture');
  await showList(page);
  await captureWizard('survey-readings-list');
  await openListItem(page, 'External wall');
  await scrollToText(page, 'Mould can grow');
  await captureWizard('survey-readings');

  await openStep(page, 'Review');
  await pressButton(page, 'Finalise');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureWizard('survey-review-blocked');
});

test('fabric, hazards and a finished review', async ({wizardPage: page, captureWizard}) => {
  await chooseOption(page, '1946–1979');
  await chooseOption(page, 'Unfilled cavity');
  await openStep(page, 'Readings');
  await captureWizard('survey-readings-empty');
  await addFirstReading(page);

  await openStep(page, 'Fabric');
  await captureWizard('survey-fabric-empty');
  await pressButton(page, /^Brick and block cavity wall/);
  await captureWizard('survey-fabric');
  await pressButton(page, 'Material');
  await page.getByRole('searchbox', {name: 'Search materials'}).fill('board');
  await captureWizard('survey-fabric-materials');
  await pressButton(page, /^PIR board/);
  await scrollToText(page, 'Thermal resistance');
  await captureWizard('survey-fabric-section');

  await scoreHazards(page);
  await chooseOption(page, '1 in 3');
  await captureWizard('survey-hazards');
  await scrollToText(page, 'Serious: band C');
  await captureWizard('survey-hazards-band');
  await openListItem(page, 'Conclusion and works');
  await chooseOption(page, 'Significant hazard');
  await fillFields(page, {Reasons: 'Established mould in the bedroom of a child with asthma.'});
  await page.getByRole('checkbox', {name: 'Inadequate ventilation'}).click();
  await captureWizard('survey-conclusion');
  await pressButton(page, /^Remove the mould/);
  await pressButton(page, /^Remove the mould/);
  await scrollToText(page, 'Trade');
  await captureWizard('survey-works');

  await openStep(page, 'Review');
  await pressButton(page, 'Discard draft');
  await captureWizard('survey-discard');
  await pressButton(page, 'Keep draft');
  await scrollToText(page, 'Ready to finalise');
  await captureWizard('survey-review');
});

test('hazard measurements', async ({wizardPage: page, captureWizard}) => {
  async function addHazard(name: string) {
    await showList(page);
    await pressButton(page, 'Add hazard');
    await pressButton(page, name);
  }
  await openStep(page, 'Rooms');
  await pressButton(page, 'Studio');
  await openStep(page, 'Hazards');

  await addHazard('Excess cold');
  await fillFields(page, {'Main room': '15.5', Kitchen: '18', Bathroom: '19.5'});
  await captureWizard('survey-excess-cold');

  await addHazard('Radon');
  await pressButton(page, 'Radon test');
  await fillFields(page, {'Annual average': '240'});
  await captureWizard('survey-radon');

  await addHazard('Air quality');
  await pressButton(page, 'CO₂');
  await fillFields(page, {Location: 'Main room', 'Average CO₂': '1650', 'Measured over': '60'});
  await captureWizard('survey-air-quality');

  await addHazard('Asbestos');
  await pressButton(page, 'Suspect material');
  for (const option of [/Board or textile/, /Low damage/, /Unsealed board/, /Amosite/]) {
    await chooseOption(page, option);
  }
  await captureWizard('survey-asbestos');
  await showList(page);
  await captureWizard('survey-hazards-list');
});
