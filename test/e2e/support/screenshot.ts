import type {Page} from '@playwright/test';

// An animation driven from JavaScript, such as a skeleton's pulse, may never stop.
const MAX_ATTEMPT_COUNT = 6;
const ATTEMPT_INTERVAL_MS = 150;

/** Captures `page` until two consecutive images match, so that images and transitions have finished. */
export async function saveStableScreenshot(page: Page, filePath: string): Promise<void> {
  let previousImage: Buffer | undefined;
  for (let attemptCount = 1; attemptCount <= MAX_ATTEMPT_COUNT; attemptCount++) {
    const image = await page.screenshot({path: filePath, animations: 'disabled'});
    if (previousImage?.equals(image)) {
      return;
    }
    previousImage = image;
    await page.waitForTimeout(ATTEMPT_INTERVAL_MS);
  }
}
