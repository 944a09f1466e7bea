import {expect, type Page} from '@playwright/test';
import {test as baseTest} from '../../support/wizardFixtures';
import {waitUntilSaved} from '../../pages/wizard';

export const test = baseTest.extend<{captureWizard(name: string): Promise<void>}>({
  captureWizard: ({page, saveScreenshot}, provide) =>
    provide(async name => {
      await waitUntilSaved(page);
      const thumbnails = page.getByRole('button', {name: /^Photo \d/});
      await expect(thumbnails.filter({hasNot: page.locator('img')})).toHaveCount(0);
      await saveScreenshot(name);
    }),
});

export async function scrollToText(page: Page, text: string): Promise<void> {
  await page
    .getByText(text)
    .last()
    .evaluate(element => element.scrollIntoView({block: 'center'}));
}
