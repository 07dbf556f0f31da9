import { createReply } from '../../dev/assistant/createReply';
import {
  createCompletion,
  createErrorResponse,
  readInput,
  startFakeAiEndpoint,
  type FakeAiEndpoint,
} from '../../test/fakes/startFakeAiEndpoint';
import { expect, test } from '../support/fixtures';
import type { PreviewApp } from '../support/PreviewApp';

const LONG_TITLE =
  'Extended warranty certificate and proof of purchase for the laptop, its charger and the leather sleeve bought with it';

let endpoint: FakeAiEndpoint;

test.beforeEach(async () => {
  endpoint = await startFakeAiEndpoint({
    getDefaultResponse(request) {
      const input = readInput(request);
      return createCompletion(input ? createReply(input) : 'OK');
    },
  });
});
test.afterEach(() => endpoint.close());

function configureAssistant(app: PreviewApp): Promise<void> {
  return app.evaluate(async ({ services: { assistant } }, url) => {
    await assistant.saveConnection({ provider: 'custom', endpoint: url, model: 'example-chat-small' });
    await assistant.saveKey('sk-example-0123456789');
    await assistant.setConsent(true);
  }, endpoint.url);
}

test('assistant setup', async ({ app, page, capture }) => {
  await app.open({ url: '/assistant' });
  const pressButton = (name: string) => page.getByRole('button', { name, exact: true }).click();
  const fillField = (name: string, text: string) => page.getByLabel(name, { exact: true }).fill(text);
  async function captureWith(text: string, name: string): Promise<void> {
    await expect(page.getByText(text).first()).toBeVisible();
    await capture(`assistant-${name}`);
  }

  await captureWith('Off until you say so', 'blocked-new');
  await pressButton('Open AI Settings');
  await captureWith('Sent to your provider', 'settings-empty');
  await pressButton('Provider');
  await captureWith('OpenRouter', 'settings-providers');
  await page.getByRole('radio', { name: 'Custom endpoint' }).click();
  await fillField('Endpoint URL', 'http://ai.example.com/v1');
  await pressButton('Save');
  await captureWith('Plain http works only', 'settings-invalid');

  await fillField('Endpoint URL', endpoint.url);
  await fillField('Model name', 'example-chat-small');
  await fillField('Key', 'sk-example-0123456789');
  await pressButton('Test');
  await expect(page.getByRole('checkbox')).toBeInViewport({ ratio: 0.9 });
  await captureWith('Nothing was sent', 'settings-test-without-consent');
  await pressButton('Back');
  await captureWith('Off until you say so', 'blocked-consent');

  await pressButton('Open AI Settings');
  await page.getByRole('checkbox').click();
  endpoint.enqueueResponses(createErrorResponse(401, 'This API key has expired. Create a new key to continue.'));
  await pressButton('Test');
  await captureWith('Your provider returned an error', 'settings-test-failed');
  await pressButton('Test');
  await captureWith('Connection works', 'settings-test-passed');
  await pressButton('Back');
  await captureWith('File it or find it', 'welcome');

  await app.evaluate(({ services }) => {
    services.assistant.getSettings = () => Promise.reject(new Error());
  });
  await pressButton('AI Settings');
  await captureWith('Couldn’t load your AI settings', 'settings-load-failed');
});

test('assistant chat', async ({ app, page, capture }) => {
  await app.open({ samples: true, url: '/assistant', recognition: 'fake' });
  await configureAssistant(app);
  const pressButton = (name: string) => page.getByRole('button', { name, exact: true }).first().click();
  async function sendMessage(text: string): Promise<void> {
    await page.getByRole('textbox', { name: 'Message' }).fill(text);
    await pressButton('Send');
  }
  async function captureWith(text: string, name: string): Promise<void> {
    await expect(page.getByText(text).first()).toBeVisible();
    await capture(`assistant-${name}`);
  }
  async function attachSpecimens(filenames: string[]): Promise<void> {
    await app.evaluate(async ({ fakes, readSpecimen }, names) => {
      fakes.recognizer.defaultResult = 'Laptop receipt with a warranty of two years';
      fakes.picker.enqueueResult(await Promise.all(names.map(readSpecimen)));
    }, filenames);
    await pressButton('Attach');
    await pressButton('Photos');
    await expect(page.getByRole('button', { name: 'Send' })).toBeEnabled();
  }

  await app.evaluate(({ fakes }) => fakes.picker.enqueueResult('denied'));
  await pressButton('Attach');
  await captureWith('Only an excerpt is sent', 'sources');
  await pressButton('Camera');
  await captureWith('Camera access is off', 'camera-denied');
  await attachSpecimens(['laptop-receipt.jpg']);
  await captureWith('laptop-receipt.jpg', 'attached');
  endpoint.enqueueResponses(new Promise(() => {}));
  await sendMessage('File this receipt for me');
  await captureWith('Waiting for your provider', 'waiting');
  await pressButton('Stop');
  await captureWith('Stopped', 'stopped');

  const reminder = { type: 'expiry', dueDate: '2028-11-27', offsetDays: 30, label: 'Warranty ends' };
  const summary = 'It’s a laptop receipt with a two-year warranty.';
  endpoint.enqueueReplies({ summary, title: 'Laptop receipt', category: 'Receipts', reminders: [reminder] });
  await pressButton('Retry');
  await captureWith('Suggested record', 'proposal');
  await pressButton('Review and save');
  await captureWith('New record', 'review');
  await pressButton('Close');
  await captureWith('Finish later', 'review-leaving');
  await pressButton('Keep editing');
  await pressButton('Save');
  await pressButton('Back');
  await expect(page.getByText('Record saved')).toBeHidden();
  await captureWith('Saved record', 'saved');

  await sendMessage('When does my passport expire?');
  await captureWith('18 June 2028', 'answer-date');
  const answer = 'Your deposit is returned after you hand back the keys.';
  endpoint.enqueueReplies({ searchTerms: ['deposit', 'lease'] }, { answer, sources: [1, 2] });
  await sendMessage('Find my deposit terms');
  await captureWith(answer, 'answer');
  endpoint.enqueueResponses(createErrorResponse(401, 'This API key has expired. Create a new key to continue.'));
  await sendMessage('And how much notice do I give?');
  await captureWith('Your provider returned an error', 'provider-error');

  await sendMessage('Find my vaccination');
  await expect(page.getByText('I found nothing')).toBeVisible();
  endpoint.enqueueReplies('{"searchTerms":');
  await sendMessage('Find my diploma');
  await expect(page.getByText('That reply couldn’t be used')).toBeVisible();
  await app.evaluate(({ fakes }) => fakes.connection.setOnline(false));
  await sendMessage('Find my lease');
  await captureWith('back online', 'no-hit-unusable-offline');
  await app.evaluate(({ fakes }) => fakes.connection.setOnline(true));

  const reminders = [{ ...reminder, type: 'payment', repeat: 'monthly', label: LONG_TITLE }, { type: 'renewal' }];
  endpoint.enqueueReplies({ summary, title: LONG_TITLE, category: LONG_TITLE, reminders });
  await attachSpecimens(['id-card-front.jpg', 'id-card-back.jpg']);
  await sendMessage(LONG_TITLE);
  await captureWith('I left out a reminder', 'proposal-longest');
  await sendMessage('Hello');
  await attachSpecimens(['lease-3-pages.pdf', 'lease-photo.jpg']);
  await page.getByRole('textbox', { name: 'Message' }).fill(LONG_TITLE.repeat(20));
  await captureWith('Shorten your message', 'unsaved-too-long');
  await pressButton('Clear chat');
  await captureWith('Clear this chat?', 'clear');
});

test('assistant loading', async ({ app, page, capture }) => {
  await app.open({
    url: '/assistant',
    beforeRender: ({ services }) => {
      services.assistant.listExchanges = () => new Promise(() => {});
    },
  });
  await configureAssistant(app);
  await expect(page.getByLabel('Loading')).toBeVisible();
  await capture('assistant-loading');
  await app.evaluate(({ services }) => {
    services.assistant.listExchanges = () => Promise.reject(new Error());
    services.context.events.emit('chatChanged');
  });
  await expect(page.getByText('Couldn’t load the assistant')).toBeVisible();
  await capture('assistant-load-failed');
});
