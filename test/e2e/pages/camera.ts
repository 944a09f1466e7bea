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

export async function chooseLibraryFile(
  page: Page,
  file: {name: string; mimeType: string; buffer: Buffer},
): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', {name: 'Library', exact: true}).click();
  await (await fileChooser).setFiles(file);
}

export async function openPhoto(page: Page, photoNumber: number): Promise<void> {
  await page
    .getByRole('button', {name: new RegExp(`^Photo ${photoNumber} ·`)})
    .first()
    .click();
  await expect(page.getByRole('button', {name: 'Close photo'})).toBeVisible();
}

type Fractions = [x: number, y: number];

/** Drags across the photo in the open markup editor. */
export async function drawShape(page: Page, from: Fractions, to: Fractions): Promise<void> {
  const canvas = page.getByTestId('markup-canvas');
  await expect(canvas).toBeVisible();
  await expect(canvas).toHaveAttribute('aria-busy', 'false');
  const {width, height} = await canvas.evaluate(element => element.getBoundingClientRect());
  const getPosition = ([x, y]: Fractions) => ({x: x * width, y: y * height});
  await canvas.dragTo(canvas, {sourcePosition: getPosition(from), targetPosition: getPosition(to)});
}
