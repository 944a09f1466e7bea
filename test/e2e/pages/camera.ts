import {expect, type Locator, type Page} from '@playwright/test';

/** `container` selects the photo field when the screen has more than one. */
export async function openCamera(container: Page | Locator): Promise<void> {
  await container.getByRole('button', {name: 'Take photo'}).click();
}

export async function pressShutter(page: Page): Promise<void> {
  await page.getByRole('button', {name: 'Capture photo'}).click();
  await expect(page.getByRole('button', {name: 'Use photo'})).toBeVisible();
}

export async function confirmPhoto(page: Page): Promise<void> {
  await page.getByRole('button', {name: 'Use photo'}).click();
  await expect(page.getByRole('button', {name: 'Close camera'})).toBeHidden();
}

/** Adds a camera photo, and resolves once it is saved. */
export async function takePhoto(page: Page, container: Page | Locator = page): Promise<void> {
  await openCamera(container);
  await pressShutter(page);
  await confirmPhoto(page);
}
