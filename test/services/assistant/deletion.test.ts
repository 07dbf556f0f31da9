import { SEND_LIMITS } from '@/services/assistant/limits';

import { createCompletion, type AiResponse, type FakeAiEndpoint } from '../../fakes/startFakeAiEndpoint';
import { listStoredFiles } from '../../support/libraryFiles';
import {
  attachFiles,
  configureAssistant,
  listChat,
  openAssistant,
  readDatabaseFiles,
  sendAndWait,
  startEndpoint,
} from '../../support/openAssistant';
import type { TestLibrary } from '../../support/openTestLibrary';
import { hostGlobal } from '../../support/node/hostRealm';
import { openSyncPair, syncInOrder } from '../../support/sync/openSyncLibrary';
import { createTextFile } from '../../support/testFiles';
import { waitUntil } from '../../support/waitUntil';

const SECRET = 'quokkaberry';

async function saveLease(library: TestLibrary) {
  const record = await library.saveRecord({ title: 'Flat', files: [createTextFile(`Lease for ${SECRET} lane`)] });
  await library.waitForIndexing();
  return record;
}

function askQuestion(library: TestLibrary, endpoint: FakeAiEndpoint, term: string, answer = `It says ${SECRET}.`) {
  endpoint.enqueueReplies({ searchTerms: [term] }, { answer });
  return sendAndWait(library, `Find ${term}`);
}

function fileDocument(library: TestLibrary, endpoint: FakeAiEndpoint, word: string) {
  endpoint.enqueueReplies({ title: 'Letter', summary: `A letter about ${word}.` });
  return sendAndWait(library, 'File this', [createTextFile(word)]);
}

async function listUserTexts(library: TestLibrary): Promise<string[]> {
  return (await listChat(library)).map(({ userText }) => userText);
}

test('deleting a record removes the exchanges that used it, directly or through the history', async () => {
  const { library, endpoint } = await openAssistant();
  const lease = await saveLease(library);
  await library.saveRecord({ title: 'Bill' });
  await askQuestion(library, endpoint, 'bill', 'Here it is.');
  await askQuestion(library, endpoint, 'lease');
  for (let index = 0; index <= SEND_LIMITS.historyExchangeCount; index++) await askQuestion(library, endpoint, 'bil');
  await fileDocument(library, endpoint, 'parking');
  library.fakes.system.advanceTime(SEND_LIMITS.historyAgeMs + 1);
  await askQuestion(library, endpoint, 'Bill', 'Here it is again.');
  expect(readDatabaseFiles(library)).toContain(SECRET);

  await library.services.records.deleteRecord(lease.id);
  expect(await listUserTexts(library)).toEqual(['Find bill', 'File this', 'Find Bill']);
  expect(readDatabaseFiles(library)).not.toContain(SECRET);
});

test('a deletion that arrives through sync removes the exchange', async () => {
  const { first, second } = await openSyncPair();
  const endpoint = await startEndpoint();
  const fetchFromSyncServer = second.network.fetch;
  second.network.fetch = (input, options) =>
    (String(input).startsWith(endpoint.url) ? hostGlobal.fetch : fetchFromSyncServer)(input, options);
  await configureAssistant(second.services, endpoint);
  const lease = await first.saveRecord({ title: 'Lease', note: SECRET });
  await syncInOrder(first, second);
  expect((await askQuestion(second, endpoint, 'lease')).quotes).toHaveLength(1);

  await first.services.records.deleteRecord(lease.id);
  await syncInOrder(first, second);
  expect(await listChat(second)).toEqual([]);
  expect(readDatabaseFiles(second)).not.toContain(SECRET);
});

test('removing a part removes the exchange that used it, and another edit does not', async () => {
  const { library, endpoint } = await openAssistant();
  const { drafts } = library.services;
  const lease = await saveLease(library);
  await askQuestion(library, endpoint, 'lease');
  await drafts.updateFields((await drafts.openEditDraft(lease.id)).id, { title: 'Old flat' });
  await drafts.saveDraft(lease.id);
  expect(await listChat(library)).toMatchObject([{ quotes: [{ record: { title: 'Old flat' } }] }]);

  await drafts.removePart((await drafts.openEditDraft(lease.id)).id, lease.parts[0]!.id);
  await drafts.saveDraft(lease.id);
  expect(await listChat(library)).toEqual([]);
  expect(readDatabaseFiles(library)).not.toContain(SECRET);
});

test('deleting a filed record removes the exchange that proposed it', async () => {
  const { library, endpoint } = await openAssistant();
  const { filing } = await fileDocument(library, endpoint, SECRET);
  await library.services.drafts.saveDraft(filing!.id);
  expect(await listChat(library)).toMatchObject([{ filing: { isSaved: true } }]);

  await library.services.records.deleteRecord(filing!.id);
  expect(await listChat(library)).toEqual([]);
  expect(readDatabaseFiles(library)).not.toContain(SECRET);
});

test('a reply about a record that was deleted during the request is not stored', async () => {
  const { library, endpoint } = await openAssistant();
  const lease = await saveLease(library);
  let sendResponse!: (response: AiResponse) => void;
  endpoint.enqueueReplies({ searchTerms: ['lease'] });
  endpoint.enqueueResponses(new Promise((resolve) => (sendResponse = resolve)));
  await library.services.assistant.sendMessage('Find my lease');
  await waitUntil(() => expect(endpoint.requests).toHaveLength(2));

  await library.services.records.deleteRecord(lease.id);
  sendResponse(createCompletion({ answer: SECRET }));
  await library.services.assistant.waitUntilIdle();
  expect(await listChat(library)).toEqual([]);
  expect(readDatabaseFiles(library)).not.toContain(SECRET);
});

test('discarding a draft removes its exchange', async () => {
  const { library, endpoint } = await openAssistant();
  const { filing } = await fileDocument(library, endpoint, SECRET);
  await library.services.drafts.discardDraft(filing!.id);
  expect(await listChat(library)).toEqual([]);
  await waitUntil(() => expect(readDatabaseFiles(library)).not.toContain(SECRET));
});

test('clearing the chat discards its unsaved drafts and keeps saved records', async () => {
  const { library, endpoint } = await openAssistant();
  const { assistant, drafts, records } = library.services;
  const { recordId } = await drafts.saveDraft((await fileDocument(library, endpoint, 'parking')).filing!.id);
  await fileDocument(library, endpoint, SECRET);
  await attachFiles(library, [createTextFile('Unsent')]);

  await assistant.clearChat();
  expect([await listChat(library), await assistant.listUnsavedDrafts()]).toEqual([[], []]);
  expect(listStoredFiles(library.adapters.files)).toEqual([(await records.getRecord(recordId))!.parts[0]!.localPath]);
  expect(readDatabaseFiles(library)).not.toContain(SECRET);
});
