import { join } from 'node:path';

import type { Page } from '@playwright/test';

import { ROOT_DIRECTORY } from '../../dev/backend/environment';
import { MAX_SHOW_DURATION_MS } from '../../mobile/src/domain/tv/limits';
import { expect, test } from '../support/fixtures';
import { createColosseumPhotos, failImageRequests } from '../support/libraries';
import { createTrip, LONG_TITLE, openApp, SAMPLE_TRIPS } from '../support/trips';
import { openViewer, selectFastestSlides, startShow } from '../support/tv';

const WHOLE_SHOW_TIMEOUT_MS = 200_000;

async function captureViewer(viewer: Page, name: string, selector: string): Promise<void> {
  await viewer.locator(selector).last().waitFor({ timeout: WHOLE_SHOW_TIMEOUT_MS });
  const path = join(ROOT_DIRECTORY, 'screenshots', `tv-viewer-${name}.png`);
  await viewer.screenshot({ path, animations: 'disabled' });
}

/** Simulates a disk that is full by the time the show writes `fileName`. */
async function failWrite(page: Page, fileName: string): Promise<void> {
  await page.route(
    url => url.searchParams.get('path')?.endsWith(`/${fileName}`) ?? false,
    route => (route.request().method() === 'PUT' ? route.abort() : route.fallback()),
  );
}

test('viewer page', async ({ page, phone }) => {
  await openApp(phone);
  await createTrip(phone, { ...SAMPLE_TRIPS.iceland, title: LONG_TITLE });
  const address = await startShow(phone);
  await selectFastestSlides(phone);
  await page.getByRole('switch', { name: 'Autoplay' }).click();
  const viewer = await openViewer(phone, address);
  await viewer.getByRole('button', { name: 'Play' }).waitFor();
  await captureViewer(viewer, 'title', '.slide-title');
  await viewer.keyboard.press('Enter');
  for (const kind of ['photo', 'video', 'closing']) {
    await captureViewer(viewer, kind, `.slide-${kind}`);
  }
  await page.getByRole('button', { name: 'Stop the show' }).click();
  await captureViewer(viewer, 'ended', '.notice-ended');
});

test('show on TV', async ({ page, phone, captureScreen }) => {
  test.slow();
  async function captureState(name: string, text: string): Promise<void> {
    await expect(page.getByText(text)).toBeVisible();
    await captureScreen(`tv-${name}`);
  }
  const clickButton = (name: string): Promise<void> => page.getByRole('button', { name }).click();

  await openApp(phone, { hasWifi: false });
  await createTrip(phone, SAMPLE_TRIPS.italy);
  await clickButton('Show on TV');
  await captureState('no-wifi', 'Connect to the same network as the screen.');
  await phone.setWifi(true);
  await captureState('live', 'Live on your Wi-Fi');

  await clickButton('Cast to a screen');
  await captureState('cast-no-device', 'No screens found');
  await phone.updateSettings({ hasCastDevice: true });
  await captureState('cast-devices', 'Living room TV');
  await clickButton('Living room TV');
  await captureState('casting', 'playing');
  await phone.setWifi(false);
  await captureState('wifi-lost', 'Wi-Fi dropped');
  await phone.setWifi(true);
  await clickButton('Stop the show');
  await captureState('stopped', 'The show has stopped');

  await failWrite(page, '5.jpg');
  await clickButton('Start again');
  await captureState('shortened', 'Your phone ran out of space');
  await page.clock.setSystemTime(Date.now() + MAX_SHOW_DURATION_MS);
  await captureState('expired', 'The 2 hours are up');
  await failWrite(page, 'show.json');
  await clickButton('Start again');
  await captureState('disk-full', 'Your phone is full');
  await phone.setPermission('denied');
  await captureState('denied', 'Photo access is off');
});

test('show on TV on an unreliable network', async ({ page, phone, captureScreen }) => {
  await openApp(phone, { library: createColosseumPhotos(1), hasCastDevice: true });
  await createTrip(phone, SAMPLE_TRIPS.italy);
  await startShow(phone);
  await page.getByRole('button', { name: 'Cast to a screen' }).click();
  await page.getByRole('button', { name: 'Living room TV' }).click();
  await expect(page.getByText('playing')).toBeVisible();

  await phone.updateSettings({ hasCastDevice: false });
  await expect(page.getByText('Living room TV disconnected.')).toBeVisible();
  await captureScreen('tv-cast-disconnected');
  await page.getByRole('button', { name: 'Reconnect' }).click();
  await expect(page.getByText('Couldn’t cast.')).toBeVisible();
  await captureScreen('tv-cast-failed');

  await phone.updateSettings({ wifiAddress: '127.0.0.2' });
  await expect(page.getByText('Your Wi-Fi changed')).toBeVisible();
  await captureScreen('tv-wifi-changed');
});

test('show on TV with 5,000 photos', async ({ page, phone, captureScreen }) => {
  await openApp(phone, { library: createColosseumPhotos(5000) });
  await createTrip(phone, { ...SAMPLE_TRIPS.italy, title: LONG_TITLE });
  await startShow(phone);
  await expect(page.getByText('Showing 1,200 of 5,000 photos.')).toBeVisible();
  await captureScreen('tv-large-trip');
});

test('show on TV without readable photos', async ({ page, phone, captureScreen }) => {
  await openApp(phone, { library: createColosseumPhotos(1) });
  await createTrip(phone, SAMPLE_TRIPS.italy);
  await failImageRequests(page);
  await page.getByRole('button', { name: 'Show on TV' }).click();
  await expect(page.getByText('No photos to show')).toBeVisible();
  await captureScreen('tv-no-photos');
});
