import { openProfileRow } from './support/accounts';
import { expect, test } from './support/fixtures';
import { goBack, openApp } from './support/trips';

test.beforeEach(async ({ page, phone }) => {
  await openApp(phone, { isOffline: true });
  await openProfileRow(phone, 'Feedback');
  await page.getByRole('textbox', { name: 'Your message' }).fill('Could a book be square?');
});

test('offline feedback is queued, survives a restart and is sent once online @acceptance', async ({
  page,
  phone,
}) => {
  await page.getByRole('switch', { name: 'Attach diagnostics' }).click();
  await page.getByRole('button', { name: 'Send' }).click();
  await expect(page.getByText('Queued')).toBeVisible();

  await phone.restart();
  await expect(page.getByText('Queued')).toBeVisible();

  await phone.setOffline(false);
  await expect(page.getByText('Sent', { exact: true })).toBeVisible();
});

test('unsent text is still there after leaving the screen', async ({ page, phone }) => {
  await goBack(phone);
  await openProfileRow(phone, 'Feedback');

  await expect(page.getByRole('textbox', { name: 'Your message' })).toHaveValue(
    'Could a book be square?',
  );
});
