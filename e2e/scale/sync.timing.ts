import { signIn, signUp } from '../support/accounts';
import { openEditor } from '../support/editing';
import { test } from '../support/fixtures';
import { createTrip, openApp, SAMPLE_TRIPS } from '../support/trips';
import { printDuration, waitForText } from './stopwatch';

test('an edit on its way to a second phone', async ({ page, phone, openSecondPhone }) => {
  await openApp(phone);
  const credentials = await signUp(phone);
  await createTrip(phone, SAMPLE_TRIPS.italy);
  const secondPhone = await openSecondPhone({ path: '/trips', permission: 'full' });
  await signIn(secondPhone, credentials);
  await openEditor(page);

  for (const title of ['First title', 'Second title', 'Third title']) {
    await page.getByRole('button', { name: /^Rename trip/ }).click();
    await page.getByRole('textbox', { name: 'Title' }).fill(title);
    const startTime = performance.now();
    await page.getByRole('button', { name: 'Save' }).click();
    await waitForText(secondPhone.page, title);
    printDuration(title, performance.now() - startTime);
  }
});
