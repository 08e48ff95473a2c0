import type { Locator, Page } from '@playwright/test';

const READY_TIMEOUT_MS = 120_000;

/** Resolves with the page's clock in the first frame that shows `readyText`. */
export async function waitForText(page: Page, readyText: string): Promise<number> {
  const readyTime = await page.waitForFunction(
    text => (document.body.innerText.includes(text) ? performance.now() : 0),
    readyText,
    { timeout: READY_TIMEOUT_MS },
  );
  return readyTime.jsonValue();
}

export function printDuration(label: string, durationMs: number): void {
  console.log(`${durationMs.toFixed(0).padStart(8)} ms  ${label}`);
}

/** Prints the time from a click on `target` until the page shows `readyText`, by the page's clock. */
export async function measureClick(
  label: string,
  target: Locator,
  readyText: string,
): Promise<void> {
  const page = target.page();
  const click = await page.evaluateHandle(() => {
    const record = { time: 0 };
    addEventListener('click', event => (record.time = event.timeStamp), {
      capture: true,
      once: true,
    });
    return record;
  });
  const [readyTime] = await Promise.all([waitForText(page, readyText), target.click()]);
  printDuration(label, readyTime - (await click.jsonValue()).time);
}
