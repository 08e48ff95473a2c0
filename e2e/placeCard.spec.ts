import { createUnusedCode, enterProCode, signUp } from './support/accounts';
import { openBlogAtStop, openPlaceCard } from './support/blog';
import { expect, test } from './support/fixtures';
import { createTrip, goBack, openApp, SAMPLE_TRIPS } from './support/trips';

const OPENING_HOURS = 'Daily 08:30–19:15';

test(
  'a place card that was never fetched needs internet',
  { tag: '@acceptance' },
  async ({ page, phone }) => {
    await openApp(phone, { isOffline: true });
    await createTrip(phone, SAMPLE_TRIPS.italy);
    await openBlogAtStop(page, 'Colosseum');

    await openPlaceCard(page, 'Colosseum');
    await expect(page.getByText('Details need internet')).toBeVisible();
    await expect(page.getByRole('img', { name: 'Your photo of Colosseum' })).toBeVisible();

    await phone.setOffline(false);
    await expect(page.getByText(OPENING_HOURS)).toBeVisible();
    await expect(page.getByText('Details need internet')).toBeHidden();
  },
);

test('a place card shows its cached details offline', async ({ page, phone }) => {
  await openApp(phone);
  await createTrip(phone, SAMPLE_TRIPS.italy);
  await openBlogAtStop(page, 'Colosseum');
  await openPlaceCard(page, 'Colosseum');
  await expect(page.getByText(OPENING_HOURS)).toBeVisible();
  await goBack(phone);

  await phone.setOffline(true);
  await openPlaceCard(page, 'Colosseum');

  await expect(page.getByText('Details need internet')).toBeVisible();
  await expect(page.getByText(OPENING_HOURS)).toBeVisible();
});

test('Pro adds the directory details to the open card', async ({ page, phone }) => {
  await openApp(phone);
  await signUp(phone);
  await createTrip(phone, SAMPLE_TRIPS.italy);
  await openBlogAtStop(page, 'Colosseum');
  await openPlaceCard(page, 'Colosseum');
  await expect(page.getByText(OPENING_HOURS)).toBeVisible();
  await expect(page.getByText('18 EUR')).toBeHidden();

  await page.getByRole('button', { name: 'More details with Pro' }).click();
  await enterProCode(phone, await createUnusedCode());

  await expect(page.getByText('18 EUR')).toBeVisible();
});
