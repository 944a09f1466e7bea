import {expect, type Locator, type Page} from '@playwright/test';

/** Screens lower in the stack stay in the page while they are hidden, so text needs this filter. */
export function getVisibleText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text, {exact: true}).filter({visible: true});
}

export function getHeading(page: Page, name: string): Locator {
  return page.getByRole('heading', {name, exact: true});
}

/** Starts on Case detail. */
export async function openReport(page: Page, version: number): Promise<void> {
  await page
    .getByRole('button')
    .filter({has: page.getByText(`v${version}`, {exact: true})})
    .click();
  await expect(getHeading(page, `Version ${version}`)).toBeVisible();
}

export async function waitUntilSealed(page: Page): Promise<void> {
  await expect(getVisibleText(page, 'Editing is locked')).toBeVisible();
}

/** Starts on a sealed survey's report and ends in the wizard. */
export async function startCorrection(page: Page, reason: string): Promise<void> {
  await page.getByRole('button', {name: 'Correction', exact: true}).click();
  await page.getByRole('textbox', {name: 'Reason'}).fill(reason);
  await page.getByRole('button', {name: 'Start correction'}).click();
  await expect(page.getByRole('tablist', {name: 'Survey steps'})).toBeVisible();
}

/** Starts on Case detail or on a report. */
export async function openAudit(page: Page): Promise<void> {
  await page.getByRole('button', {name: 'View audit'}).click();
  await expect(page.getByRole('heading', {name: /^Audit · /})).toBeVisible();
}

export async function verifyChain(page: Page): Promise<void> {
  await page.getByRole('button', {name: 'Verify chain'}).click();
  await expect(page.getByText(/^Recomputed on this device/)).toBeVisible();
}
