import type {Page} from '@playwright/test';

export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', {name, exact: true}).click();
}

export async function chooseOption(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('radio', {name, exact: true}).click();
}

/** `values` is keyed by field label. */
export async function fillFields(page: Page, values: Record<string, string>): Promise<void> {
  for (const [name, value] of Object.entries(values)) {
    await page.getByRole('textbox', {name, exact: true}).fill(value);
  }
}
