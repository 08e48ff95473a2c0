import { mkdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { memoize } from 'es-toolkit';

import { ROOT_DIRECTORY } from '../../dev/backend/environment';
import { SCREEN_SIZES, type ScreenSizeName } from '../../dev/preview/screenSizes';
import { Phone } from './phone';

const SCREENSHOT_DIRECTORY = join(ROOT_DIRECTORY, 'screenshots');
const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];
/** This rule is about scrolling with a desktop keyboard. */
const BROWSER_ONLY_RULES = ['scrollable-region-focusable'];
const FOCUSED_FIELD_SELECTOR = ':is(input[dir], textarea):focus';
const LARGE_FONT_SCALE = 2;
const SETTLE_INTERVAL_MS = 250;
/** A spinner or a video never settles. */
const MAX_SCREENSHOT_ATTEMPT_COUNT = 5;

// Chromium drops an override when its session detaches, so each page keeps one.
const getDevToolsSession = memoize((page: Page) => page.context().newCDPSession(page));

/** Gives `page` the viewport and the safe-area insets of a phone. */
async function setScreenSize(page: Page, sizeName: ScreenSizeName): Promise<void> {
  const { width, height, insets } = SCREEN_SIZES[sizeName];
  const session = await getDevToolsSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.setViewportSize({ width, height });
}

/** Saves and checks the screen in both schemes and two sizes. It ends light, at the medium size. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    for (const sizeName of ['small', 'medium'] as const) {
      await setScreenSize(page, sizeName);
      await saveScreenshot(page, `${name}-${colorScheme}-${SCREEN_SIZES[sizeName].width}`);
    }
    const violations = await findAccessibilityViolations(page);
    expect.soft(violations, `accessibility of ${name} (${colorScheme})`).toEqual([]);
  }
  if (await page.locator(FOCUSED_FIELD_SELECTOR).isVisible()) {
    await captureKeyboard(page, name);
  }
  await captureLargeText(page, name);
}

async function captureKeyboard(page: Page, name: string): Promise<void> {
  const phone = new Phone(page);
  await setScreenSize(page, 'small');
  await phone.updateSettings({ hasScreenKeyboard: true, screenSize: 'small' });
  await page
    .locator(FOCUSED_FIELD_SELECTOR)
    .evaluate(field => field.scrollIntoView({ block: 'nearest' }));
  await saveScreenshot(page, `${name}-keyboard`);
  await phone.updateSettings({ hasScreenKeyboard: false, screenSize: 'medium' });
  await setScreenSize(page, 'medium');
}

async function captureLargeText(page: Page, name: string): Promise<void> {
  const phone = new Phone(page);
  await phone.updateSettings({ fontScale: LARGE_FONT_SCALE });
  await saveScreenshot(page, `${name}-large-text`);
  await phone.updateSettings({ fontScale: 1 });
}

async function saveScreenshot(page: Page, fileStem: string): Promise<void> {
  await waitForMapFrames(page);
  const path = join(SCREENSHOT_DIRECTORY, `${fileStem}.png`);
  await mkdir(dirname(path), { recursive: true });
  await writeFile(path, await takeSettledScreenshot(page));
}

/**
 * A map under another screen queues frames faster than a CPU draws them, and that backlog would
 * stall a later click. Reading a canvas waits for its queued frames.
 */
function waitForMapFrames(page: Page): Promise<void> {
  return page.evaluate(() =>
    document.querySelectorAll('canvas').forEach(canvas => canvas.toDataURL()),
  );
}

async function takeSettledScreenshot(page: Page): Promise<Buffer> {
  let screenshot: Buffer = Buffer.alloc(0);
  for (let attempt = 0; attempt < MAX_SCREENSHOT_ATTEMPT_COUNT; attempt += 1) {
    await page.waitForTimeout(SETTLE_INTERVAL_MS);
    const previousScreenshot = screenshot;
    screenshot = await page.screenshot();
    if (screenshot.equals(previousScreenshot)) break;
  }
  return screenshot;
}

async function findAccessibilityViolations(page: Page): Promise<string[]> {
  const axe = new AxeBuilder({ page }).withTags(WCAG_TAGS).disableRules(BROWSER_ONLY_RULES);
  const { violations } = await axe.analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.failureSummary} ${node.html}`),
  );
}
