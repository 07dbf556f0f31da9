import { AI_TIMEOUT_MS } from '@/api/aiClient';
import { getErrorMessage } from '@/i18n/getErrorMessage';

import { AI_KEY, AI_MODEL, openAssistant, PENDING_RESPONSE, startEndpoint } from '../support/openAssistant';
import { waitUntil } from '../support/waitUntil';

const MESSAGE = 'Invalid key <sk-…> {{text}} $t(common.save) & "quotes".';

async function getFailure(body: unknown, status = 200): Promise<unknown> {
  const { library, endpoint } = await openAssistant();
  endpoint.enqueueResponses({ status, body });
  return library.services.assistant.testConnection().catch((error: unknown) => error);
}

afterEach(() => jest.restoreAllMocks());

test('a request holds only the model and the messages, with the key in its header', async () => {
  const { library, endpoint } = await openAssistant();
  endpoint.enqueueReplies('OK');
  await library.services.assistant.testConnection();
  expect(endpoint.requests).toMatchObject([
    { path: '/v1/chat/completions', headers: { authorization: `Bearer ${AI_KEY}` } },
  ]);
  expect(endpoint.requests[0]!.body).toEqual({
    model: AI_MODEL,
    messages: [{ role: 'user', content: 'Reply with the word OK.' }],
  });
});

test('a server without a key gets no authorization header', async () => {
  const { library, endpoint } = await openAssistant();
  await library.services.assistant.saveKey('');
  endpoint.enqueueReplies('OK');
  await library.services.assistant.testConnection();
  expect(endpoint.requests[0]!.headers).not.toHaveProperty('authorization');
});

test.each([
  [
    'OpenAI error',
    401,
    { error: { message: MESSAGE, type: 'invalid_request_error', param: null, code: 'invalid_api_key' } },
  ],
  ['Gemini array', 400, [{ error: { code: 400, message: MESSAGE, status: 'INVALID_ARGUMENT' } }]],
  ['OpenRouter error with status 200', 200, { error: { code: 403, message: MESSAGE, metadata: { reasons: [] } } }],
  ['error in a choice', 200, { choices: [{ finish_reason: 'error', error: { code: 502, message: MESSAGE } }] }],
  ['string error', 404, { error: MESSAGE }],
  ['top-level detail', 401, { detail: MESSAGE }],
  ['plain-text body', 401, MESSAGE],
  ['refusal', 200, { choices: [{ message: { content: null, refusal: MESSAGE }, finish_reason: 'stop' }] }],
  ['filtered content', 200, { choices: [{ message: { content: MESSAGE }, finish_reason: 'content_filter' }] }],
])('%s is quoted word for word', async (_shape, status, body) => {
  expect(getErrorMessage(await getFailure(body, status))).toBe(`“${MESSAGE}”`);
});

test('the upstream message in OpenRouter metadata is quoted too', async () => {
  const error = await getFailure({ error: { message: 'Provider returned error', metadata: { raw: 'Overloaded' } } });
  expect(getErrorMessage(error)).toBe('“Provider returned error\nOverloaded”');
});

test.each([
  ['aiHttpError', 502, '<html>Bad gateway</html>'],
  ['aiIncompatibleEndpoint', 200, '<html>Welcome</html>'],
  ['aiFiltered', 200, { choices: [{ message: { content: null }, finish_reason: 'content_filter' }] }],
  ['aiTruncated', 200, { choices: [{ message: { content: '{"ti' }, finish_reason: 'length' }] }],
  ['aiUnusableReply', 200, { choices: [{ message: { content: ' \n' }, finish_reason: 'stop' }] }],
])('a response without words of its own fails with %s', async (code, status, body) => {
  expect(await getFailure(body, status)).toMatchObject({ code });
});

test('a redirect is not followed', async () => {
  const { library, endpoint } = await openAssistant();
  const target = await startEndpoint();
  endpoint.enqueueResponses({ status: 307, headers: { Location: `${target.url}/chat/completions` }, body: '' });
  await expect(library.services.assistant.testConnection()).rejects.toMatchObject({ code: 'aiRedirected' });
  expect(target.requests).toEqual([]);
});

test('without consent nothing is sent', async () => {
  const { library, endpoint } = await openAssistant({ hasConsent: false });
  await expect(library.services.assistant.testConnection()).rejects.toMatchObject({ code: 'aiConsentRequired' });
  expect(endpoint.requests).toEqual([]);
});

test('withdrawing consent aborts a request under way', async () => {
  const { library, endpoint } = await openAssistant();
  endpoint.enqueueResponses(PENDING_RESPONSE);
  const failure = library.services.assistant.testConnection().catch((error: unknown) => error);
  await waitUntil(() => expect(endpoint.requests).toHaveLength(1));
  await library.services.assistant.setConsent(false);
  expect(await failure).toMatchObject({ code: 'aiCancelled' });
  await waitUntil(() => expect(endpoint.requests[0]!.isAborted).toBe(true));
});

test('withdrawing consent stops a request that has not left yet', async () => {
  const { library, endpoint } = await openAssistant();
  const failure = library.services.assistant.testConnection().catch((error: unknown) => error);
  await library.services.assistant.setConsent(false);
  expect(await failure).toMatchObject({ code: 'aiCancelled' });
  expect(endpoint.requests).toEqual([]);
});

test('a request without a response times out', async () => {
  const { library, endpoint } = await openAssistant();
  const timeout = new AbortController();
  const createTimeout = jest.spyOn(AbortSignal, 'timeout').mockReturnValue(timeout.signal);
  endpoint.enqueueResponses(PENDING_RESPONSE);
  const failure = library.services.assistant.testConnection().catch((error: unknown) => error);
  await waitUntil(() => expect(endpoint.requests).toHaveLength(1));
  timeout.abort();
  expect(await failure).toMatchObject({ code: 'aiTimeout' });
  expect(createTimeout).toHaveBeenCalledWith(AI_TIMEOUT_MS);
});

test('an endpoint that refuses the connection is named', async () => {
  const { library, endpoint } = await openAssistant();
  await endpoint.close();
  await expect(library.services.assistant.testConnection()).rejects.toMatchObject({
    code: 'aiUnreachable',
    values: { host: endpoint.host },
  });
});
