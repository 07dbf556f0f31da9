import { screen, waitFor } from '@testing-library/react-native';

import { createErrorResponse } from '../../fakes/startFakeAiEndpoint';
import { BODY_TEXT } from '../../services/indexing/indexingTestSupport';
import { AI_MODEL, openAssistant, PENDING_RESPONSE } from '../../support/openAssistant';
import { renderApp } from '../../support/renderApp';
import { enterText, pressByLabel, pressByText } from '../../support/screenActions';
import { createPdf } from '../../support/testFiles';
import { sendMessage } from './chatActions';

const NO_HIT_REPLY = 'I found nothing in your library for “visa”.';

async function openChat() {
  const { library, endpoint } = await openAssistant();
  return { endpoint, app: await renderApp({ library, initialUrl: '/assistant' }) };
}

afterEach(() => jest.restoreAllMocks());

test('a question sends only the top excerpt, and its quote opens the page', async () => {
  const { library, endpoint } = await openAssistant();
  const lastPage = `The deposit is two rents. ${BODY_TEXT}`;
  await library.saveRecord({ title: 'Flat', files: [await createPdf([BODY_TEXT, BODY_TEXT, lastPage])] });
  await library.saveRecord({ title: 'Diary', note: 'Unrelated' });
  await library.waitForIndexing();
  const app = await renderApp({ library, initialUrl: '/assistant' });
  app.fakes.system.setTime(new Date(2027, 0, 10, 12).getTime());
  endpoint.enqueueReplies('```json\n{"searchTerms": ["deposit"]}\n```', { answer: 'Two rents.', sources: [1] });
  await sendMessage('Find my deposit terms');
  expect(await screen.findByText('Two rents.')).toBeOnTheScreen();

  const common = {
    message: 'Find my deposit terms',
    history: [],
    today: '2027-01-10',
    language: app.fakes.system.locale.languageTag,
  };
  expect(endpoint.getInputs()).toEqual([
    { ...common, task: 'search' },
    {
      ...common,
      task: 'answer',
      records: [{ title: 'Flat', reminders: [], excerpts: [{ number: 1, text: lastPage }] }],
    },
  ]);
  const messages = ['system', 'user'].map((role) => ({ role, content: expect.any(String) }));
  expect(endpoint.requests.map(({ body }) => body)).toEqual(Array(2).fill({ model: AI_MODEL, messages }));
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
  expect(screen.getByTestId('highlight')).toHaveTextContent('deposit');

  await pressByText(/^Flat · Page 3$/);
  expect(await screen.findByText('Page 3 of 3')).toBeOnTheScreen();
});

test('deleting the record removes its exchange from the open chat', async () => {
  const { library, endpoint } = await openAssistant();
  const lease = await library.saveRecord({ title: 'Lease' });
  const app = await renderApp({ library, initialUrl: '/assistant' });
  endpoint.enqueueReplies({ searchTerms: ['lease'] }, { answer: 'Here it is.' });
  await sendMessage('Where is it?');
  await screen.findByText('Here it is.');
  await app.services.records.deleteRecord(lease.id);
  expect(await screen.findByText('File it or find it')).toBeOnTheScreen();
});

test('an authentication error is quoted, with a link to AI Settings', async () => {
  const { app, endpoint } = await openChat();
  endpoint.enqueueResponses(createErrorResponse(401, 'This API key has expired.'));
  await sendMessage('Find my visa');
  expect(await screen.findByText('“This API key has expired.”')).toBeOnTheScreen();
  await pressByLabel('Open AI Settings');
  await waitFor(() => expect(app.getPathname()).toBe('/ai-settings'));
});

test('an unusable reply can be retried', async () => {
  const { endpoint } = await openChat();
  endpoint.enqueueReplies('{"searchTerms": ', { searchTerms: ['visa'] });
  await sendMessage('Find my visa');
  await screen.findByText('That reply couldn’t be used');
  await pressByLabel('Retry');
  expect(await screen.findByText(NO_HIT_REPLY)).toBeOnTheScreen();
  expect(screen.getAllByText('Find my visa')).toHaveLength(1);
});

test('offline shows No connection and sends nothing', async () => {
  const { app, endpoint } = await openChat();
  app.fakes.connection.setOnline(false);
  expect(await screen.findByText('No connection')).toBeOnTheScreen();
  await sendMessage('Find my visa');
  expect(await screen.findByText('Try again when you’re back online.')).toBeOnTheScreen();
  expect(endpoint.requests).toEqual([]);
});

test('a request can be stopped and retried', async () => {
  const { endpoint } = await openChat();
  endpoint.enqueueResponses(PENDING_RESPONSE);
  endpoint.enqueueReplies({ searchTerms: ['visa'] });
  await sendMessage('Find my visa');
  await waitFor(() => expect(endpoint.requests).toHaveLength(1));
  await pressByLabel('Stop');
  await waitFor(() => expect(endpoint.requests[0]!.isAborted).toBe(true));
  await pressByLabel('Retry');
  expect(await screen.findByText(NO_HIT_REPLY)).toBeOnTheScreen();
});

test('a timeout keeps the message, also across a relaunch', async () => {
  const { app, endpoint } = await openChat();
  const timeout = new AbortController();
  jest.spyOn(AbortSignal, 'timeout').mockReturnValueOnce(timeout.signal);
  endpoint.enqueueResponses(PENDING_RESPONSE);
  await sendMessage('Find my visa');
  await waitFor(() => expect(endpoint.requests).toHaveLength(1));
  timeout.abort();
  await screen.findByText('No reply in time');
  await app.relaunch('/assistant');
  expect(await screen.findByText('Find my visa')).toBeOnTheScreen();
  expect(screen.getByLabelText('Retry')).toBeOnTheScreen();
});

test('a message over the limit stays in the field and cannot be sent', async () => {
  await openChat();
  await enterText('Message', 'x'.repeat(2001));
  expect(await screen.findByText('Shorten your message to 2,000 characters.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Send')).toBeDisabled();
});
