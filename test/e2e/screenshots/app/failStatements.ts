import type {Page} from '@playwright/test';

/** Makes the preview's database refuse each statement that contains `sqlFragment`, until a reload. */
export async function failStatements(page: Page, sqlFragment: string): Promise<void> {
  await page.evaluate(fragment => {
    const {postMessage} = Worker.prototype;
    Worker.prototype.postMessage = function (request) {
      if (request.command.sql?.includes(fragment)) {
        throw new Error('SQLITE_IOERR: disk I/O error');
      }
      postMessage.call(this, request);
    };
  }, sqlFragment);
}
