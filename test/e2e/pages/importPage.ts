import type {Page} from '@playwright/test';

/** Chooses a CSV file on either of the console's import pages. */
export async function chooseCsvFile(
  page: Page,
  name: string,
  lines: string[],
  encoding: BufferEncoding = 'utf8',
): Promise<void> {
  const buffer = Buffer.from(lines.join('\r\n'), encoding);
  await page.getByLabel('Spreadsheet').setInputFiles({name, mimeType: 'text/csv', buffer});
}
