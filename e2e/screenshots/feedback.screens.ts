import { openProfileRow, refuseRequests } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { openApp } from '../support/trips';

test('feedback', async ({ page, phone, captureScreen }) => {
  async function sendFeedback(text: string, expectedStatus: string): Promise<void> {
    await page.getByRole('textbox', { name: 'Your message' }).fill(text);
    await page.getByRole('button', { name: 'Send' }).click();
    await expect(page.getByText(expectedStatus, { exact: true })).toBeVisible();
  }

  await openApp(phone);
  await openProfileRow(phone, 'Feedback');
  await page.getByRole('switch', { name: 'Attach diagnostics' }).click();
  await page.getByRole('textbox', { name: 'Your message' }).focus();
  await captureScreen('feedback-diagnostics');

  await sendFeedback('Our ferry shows as a flight.', 'Sent');
  await refuseRequests(phone, '/feedback', 422);
  await sendFeedback('Could a book be square?', 'Failed');
  await phone.setOffline(true);
  await sendFeedback('Thank you for the medals!', 'Queued');
  await expect(page.getByText('We’ll send it once you’re online')).toBeHidden();
  await captureScreen('feedback-messages');
});
