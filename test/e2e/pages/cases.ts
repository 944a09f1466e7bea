import {splitAddress} from '@dewmark/domain';
import {expect, type Locator, type Page} from '@playwright/test';

/** Returns the row in the Cases list whose first address line is `addressLine`. */
export function getCaseRow(page: Page, addressLine: string): Locator {
  return page.getByRole('button').filter({has: page.getByText(addressLine, {exact: true})});
}

export function getCaseHeading(page: Page, addressLine: string): Locator {
  return page.getByRole('heading', {name: addressLine, exact: true});
}

/** Returns a row of Case detail's milestones. Its accessible name is "<label>: <state>". */
export function getMilestone(page: Page, label: string): Locator {
  return page.getByRole('group', {name: new RegExp(`^${label}: `)});
}

/** Starts on the Cases tab and ends on the new case's detail. */
export async function createCase(
  page: Page,
  {uprn, address}: {uprn: string; address: string},
): Promise<void> {
  await page.getByRole('button', {name: 'New case'}).click();
  await page.getByRole('textbox', {name: 'Address', exact: true}).fill(address);
  await page.getByRole('textbox', {name: 'UPRN', exact: true}).fill(uprn);
  await page.getByRole('button', {name: 'Save case'}).click();
  await expect(getCaseHeading(page, splitAddress(address).firstLine)).toBeVisible();
}

/** Starts on the Cases tab and ends on the case's detail. */
export async function openCase(page: Page, addressLine: string): Promise<void> {
  await getCaseRow(page, addressLine).click();
  await expect(getCaseHeading(page, addressLine)).toBeVisible();
}

/** Starts on Case detail and opens the entry of its "More" menu whose label is `name`. */
export async function chooseMoreAction(page: Page, name: string): Promise<void> {
  await page.getByRole('button', {name: 'More actions'}).click();
  await page.getByRole('dialog').getByRole('button', {name}).click();
}

/** Reloads the app, then opens a case that can be anywhere in a long list. */
export async function reloadAndOpenCase(page: Page, addressLine: string): Promise<void> {
  await page.reload();
  await page.getByRole('searchbox').fill(addressLine);
  await openCase(page, addressLine);
}
