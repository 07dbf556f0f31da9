import { screen, waitFor } from '@testing-library/react-native';

import { createErrorResponse } from '../../fakes/startFakeAiEndpoint';
import { AI_KEY, openAssistant, PENDING_RESPONSE, startEndpoint } from '../../support/openAssistant';
import { renderApp } from '../../support/renderApp';
import { enterText, pressByLabel, pressByText } from '../../support/screenActions';

const AGREEMENT = /^I agree to send this data/;

async function openSettings(options?: { hasConsent: boolean }) {
  const { library, endpoint } = await openAssistant(options);
  const app = await renderApp({ library, initialUrl: '/ai-settings' });
  await screen.findByText(AGREEMENT);
  return { app, endpoint };
}

test('acceptance check 10: with a key but no consent the assistant is blocked and nothing is sent', async () => {
  const endpoint = await startEndpoint();
  const app = await renderApp({ initialUrl: '/assistant' });
  expect(await screen.findByLabelText('Choose a provider, to do')).toBeOnTheScreen();
  await pressByLabel('Open AI Settings');
  await enterText('Endpoint URL', endpoint.url);
  await enterText('Model name', 'small');
  await enterText('Key', AI_KEY);
  expect(screen.getByRole('checkbox')).not.toBeChecked();
  await pressByLabel('Test');
  expect(await screen.findByText('Tick the box to agree to what is sent.')).toBeOnTheScreen();
  await pressByLabel('Save');

  expect(await screen.findByLabelText('Enter your key, done')).toBeOnTheScreen();
  expect(screen.getByLabelText('Agree to what is sent, to do')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message')).toBeNull();
  expect(await app.adapters.secrets.getSecret('aiKey')).toBe(AI_KEY);
  expect(endpoint.requests).toEqual([]);
});

test('pasted values are cleaned, tested and saved', async () => {
  const endpoint = await startEndpoint();
  await renderApp({ initialUrl: '/settings' });
  await pressByText('AI Settings');
  await enterText('Key', ` ${AI_KEY} `);
  await enterText('Endpoint URL', `${endpoint.url}/chat/completions/`);
  await enterText('Model name', 'small');
  await pressByText(AGREEMENT);
  endpoint.enqueueReplies('OK');
  await pressByLabel('Test');
  expect(await screen.findByText('Connection works')).toBeOnTheScreen();
  expect(endpoint.requests).toMatchObject([
    { headers: { authorization: `Bearer ${AI_KEY}` }, body: { model: 'small' } },
  ]);
  await pressByLabel('Save');
  expect(await screen.findByText(`On · ${endpoint.host}`)).toBeOnTheScreen();
});

test('a failed test quotes the provider', async () => {
  const { endpoint } = await openSettings();
  endpoint.enqueueResponses(createErrorResponse(401, 'Incorrect API key provided.'));
  await pressByLabel('Test');
  expect(await screen.findByText('“Incorrect API key provided.”')).toBeOnTheScreen();
});

test('typing another host empties the key and the checkbox', async () => {
  await openSettings();
  await enterText('Endpoint URL', (await startEndpoint()).url);
  expect(await screen.findByText('The address changed, so enter its key and agree again.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Key')).toHaveDisplayValue('');
  expect(screen.getByRole('checkbox')).not.toBeChecked();
});

test('a preset fills in its endpoint and empties the rest', async () => {
  await openSettings();
  await pressByLabel('Provider');
  await pressByText('OpenRouter');
  expect(await screen.findByText('Sent to openrouter.ai')).toBeOnTheScreen();
  expect(screen.getByLabelText('Endpoint URL')).toHaveDisplayValue('https://openrouter.ai/api/v1');
  expect(screen.getByLabelText('Model name')).toHaveDisplayValue('');
  expect(screen.getByLabelText('Key')).toHaveDisplayValue('');
  expect(screen.getByRole('checkbox')).not.toBeChecked();
});

test('plain http to a public host is refused beside the field', async () => {
  const { app, endpoint } = await openSettings();
  await enterText('Endpoint URL', 'http://ai.example.com/v1');
  await pressByLabel('Save');
  expect(await screen.findByText(/Plain http works only on your own network/)).toBeOnTheScreen();
  expect((await app.services.assistant.getStatus()).host).toBe(endpoint.host);
});

test('unchecking withdraws consent without Save and aborts the request', async () => {
  const { app, endpoint } = await openSettings();
  endpoint.enqueueResponses(PENDING_RESPONSE);
  await app.services.assistant.sendMessage('Find my lease');
  await waitFor(() => expect(endpoint.requests).toHaveLength(1));
  await pressByText(AGREEMENT);
  expect(await screen.findByText('The assistant is off. Nothing more is sent.')).toBeOnTheScreen();
  await waitFor(() => expect(endpoint.requests[0]!.isAborted).toBe(true));
  expect((await app.services.assistant.getStatus()).remainingSteps).toEqual(['consent']);
  await pressByLabel('Back');
  await waitFor(() => expect(app.getPathname()).toBe('/'));
});

test('withdrawing consent keeps other edits, and leaving asks about them', async () => {
  await openSettings();
  await enterText('Model name', 'large');
  await pressByText(AGREEMENT);
  await screen.findByText('The assistant is off. Nothing more is sent.');
  expect(screen.getByLabelText('Model name')).toHaveDisplayValue('large');
  await pressByLabel('Back');
  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});
