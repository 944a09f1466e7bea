import {expect, type Page} from '@playwright/test';
import {takePhoto} from './camera';
import {chooseOption, fillFields, pressButton} from './controls';

type StepName = 'Property' | 'Rooms' | 'Readings' | 'Fabric' | 'Hazards' | 'Review';

/** A failing reading, with a dew point of 12.0 °C and an fRsi of 0.60. */
const READING_VALUES = {
  'Air temperature': '20',
  'Relative humidity': '60',
  'Surface temperature': '12',
  'External temperature': '0',
};

/** Starts a blank survey from Case detail. */
export async function startSurvey(page: Page): Promise<void> {
  await pressButton(page, 'Start survey');
  await expect(page.getByRole('tablist', {name: 'Survey steps'})).toBeVisible();
}

export async function openStep(page: Page, name: StepName): Promise<void> {
  await page.getByRole('tablist', {name: 'Survey steps'}).getByRole('tab', {name}).click();
}

/** Shows the step's list, which on a phone is covered by an open form. */
export async function showList(page: Page): Promise<void> {
  const listButton = page.getByRole('button', {name: /^All (rooms|readings|elements|hazards)$/});
  if (await listButton.isVisible()) {
    await listButton.click();
  }
}

export async function openListItem(page: Page, title: string): Promise<void> {
  await showList(page);
  await pressButton(page, new RegExp(`^${title} `));
}

/** Adds the survey's first reading, in a room named Bedroom, and leaves its form open. */
export async function addFirstReading(page: Page, {photoCount = 1} = {}): Promise<void> {
  await openStep(page, 'Readings');
  await pressButton(page, 'Bedroom');
  await fillFields(page, READING_VALUES);
  for (let index = 0; index < photoCount; index += 1) {
    await takePhoto(page);
  }
}

/** Scores each hazard at 1 in 10, which for damp and mould is band E. */
export async function scoreHazards(page: Page, hazardNames = ['Damp', 'Mould']): Promise<void> {
  await openStep(page, 'Hazards');
  for (const hazardName of hazardNames) {
    await openListItem(page, hazardName);
    await chooseOption(page, '1 in 10');
  }
}

export async function waitUntilSaved(page: Page): Promise<void> {
  await expect(page.getByText('Saved on this device', {exact: true}).last()).toBeVisible();
}

/** Resolves once the survey's report has replaced the wizard. */
export async function finaliseSurvey(page: Page): Promise<void> {
  await openStep(page, 'Review');
  await pressButton(page, 'Finalise');
  await expect(page.getByRole('tablist', {name: 'Survey steps'})).toBeHidden();
}

/** Fills the open wizard with one room, one reading and two scores, and finalises it. */
export async function completeMinimalSurvey(page: Page, {photoCount = 1} = {}): Promise<void> {
  await addFirstReading(page, {photoCount});
  await scoreHazards(page);
  await finaliseSurvey(page);
}
