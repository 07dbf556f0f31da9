import { createErrorResponse } from '../../fakes/startFakeAiEndpoint';
import {
  AI_KEY,
  AI_MODEL,
  openAssistant,
  readDatabaseFiles,
  sendAndWait,
  startEndpoint,
} from '../../support/openAssistant';
import { openTestLibrary } from '../../support/openTestLibrary';
import { createTextFile } from '../../support/testFiles';

test('a new install has every step remaining', async () => {
  const { services } = await openTestLibrary();
  expect(await services.assistant.getStatus()).toEqual({ host: null, remainingSteps: ['provider', 'key', 'consent'] });
});

test('another host clears the key and the consent', async () => {
  const { library } = await openAssistant();
  const { assistant } = library.services;
  await assistant.saveConnection({ provider: 'custom', endpoint: (await startEndpoint()).url, model: AI_MODEL });
  expect(await assistant.getSettings()).toMatchObject({ key: '', consentAt: null });
  expect(await library.adapters.secrets.getSecret('aiKey')).toBeNull();
});

test('another path or model on the same host keeps the key and the consent', async () => {
  const { library, endpoint } = await openAssistant();
  await library.services.assistant.saveConnection({
    provider: 'custom',
    endpoint: `${endpoint.url}beta`,
    model: 'large',
  });
  const { assistant } = await library.relaunch();
  expect(await assistant.getSettings()).toMatchObject({ model: 'large', key: AI_KEY, consentAt: expect.any(Number) });
});

test('neither flow sends anything without consent', async () => {
  const { library, endpoint } = await openAssistant({ hasConsent: false });
  expect((await sendAndWait(library, 'Find my lease')).error).toMatchObject({ code: 'aiConsentRequired' });
  expect((await sendAndWait(library, '', [createTextFile('Lease')])).error).toMatchObject({
    code: 'aiConsentRequired',
  });
  expect(endpoint.requests).toEqual([]);
});

test('the key stays out of the database, even when the provider echoes it', async () => {
  const { library, endpoint } = await openAssistant();
  endpoint.enqueueResponses(createErrorResponse(401, `Incorrect API key: ${AI_KEY}`));
  endpoint.enqueueReplies({ title: `Title ${AI_KEY}`, summary: `Summary ${AI_KEY}` });
  expect((await sendAndWait(library, 'Find my lease')).error).toMatchObject({
    values: { text: `Incorrect API key: ${AI_KEY}` },
  });
  await sendAndWait(library, '', [createTextFile('Lease')]);
  expect(readDatabaseFiles(library)).toContain('summary');
  expect(readDatabaseFiles(library)).not.toContain(AI_KEY);
});
