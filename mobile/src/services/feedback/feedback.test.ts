import { type FakeApi, startFakeApi } from '../../../../dev/fakeApi/fakeApi';
import {
  createTestContext,
  createTestTrip,
  type TestContext,
} from '../../../../dev/testing/testContext';
import { collectDiagnostics } from './collectDiagnostics';
import { getFeedbackMessages, queueFeedback, requeueFeedback } from './feedbackQueue';
import { sendQueuedFeedback } from './sendQueuedFeedback';

let server: FakeApi;
let phone: TestContext;

beforeEach(async () => {
  server = await startFakeApi();
  phone = await createTestContext({ apiUrl: server.url });
});

afterEach(() => server.close());

function queueText(text: string) {
  return queueFeedback(phone.device.storage, { text, diagnostics: null });
}

async function getStatuses() {
  return (await getFeedbackMessages(phone.device.storage)).map(message => message.status);
}

async function failToSend(attemptCount: number) {
  for (let attempt = 0; attempt < attemptCount; attempt += 1) {
    await expect(sendQueuedFeedback(phone)).rejects.toThrow();
  }
}

it.each([
  [' \n', 'Write your message first.'],
  ['x'.repeat(2001), 'A message can have up to 2,000 characters.'],
])('refuses text of an invalid length (%#)', async (text, expectedMessage) => {
  await expect(queueText(text)).rejects.toThrow(expectedMessage);
});

it.each([
  ['is unreachable', { isUnreachable: true }],
  ['answers with 503', { isRefusing: true }],
])('keeps a message queued for as long as the server %s', async (_description, behavior) => {
  server.setBehavior(behavior);
  await queueText('Hello');
  await failToSend(5);
  expect(await getStatuses()).toEqual(['queued']);
});

it('delivers a message once when the first reply is lost', async () => {
  server.setBehavior({ isLosingReplies: true });
  await queueText('Hello');
  await failToSend(1);
  server.setBehavior({});

  await sendQueuedFeedback(phone);

  expect(server.feedback).toMatchObject([{ message: { text: 'Hello' } }]);
});

it('keeps a message that is queued while another is being sent', async () => {
  server.setBehavior({ delayMs: 50 });
  await queueText('First');
  await Promise.all([sendQueuedFeedback(phone), queueText('Second')]);
  expect(await getStatuses()).toEqual(['sent', 'queued']);
});

describe('a message that the server refuses as invalid', () => {
  beforeEach(() => queueText('NUL: \0'));

  it('fails without blocking later ones', async () => {
    await queueText('Later');
    await sendQueuedFeedback(phone);
    expect(await getStatuses()).toEqual(['failed', 'sent']);
  });

  it('is queued again when the user retries', async () => {
    await sendQueuedFeedback(phone);
    const [message] = await getFeedbackMessages(phone.device.storage);

    await requeueFeedback(phone.device.storage, message.id);

    expect(await getStatuses()).toEqual(['queued']);
  });
});

it('puts counts but no coordinates, names or dates in the diagnostics', async () => {
  await createTestTrip(phone, { title: 'Secret' });
  const diagnostics = await collectDiagnostics(phone, 'ios 18');
  expect(diagnostics).toContain('trips: 1\nstops: 3\nphotos: 6');
  expect(diagnostics).not.toMatch(/48\.8|41\.8|Secret|Paris|Rome|2026/);
});
