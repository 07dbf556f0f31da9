import { screen, waitFor } from '@testing-library/react-native';

import { createErrorResponse } from '../../fakes/startFakeAiEndpoint';
import { hashBytes, listStoredFiles } from '../../support/libraryFiles';
import { openAssistant, sendAndWait } from '../../support/openAssistant';
import { renderApp } from '../../support/renderApp';
import { pressByLabel, pressByText } from '../../support/screenActions';
import { createJpeg, createTextFile } from '../../support/testFiles';
import { sendMessage } from './chatActions';

const RECEIPT_TEXT = 'Camera receipt with a warranty of two years';
const PROPOSAL = {
  summary: 'A camera receipt.',
  title: 'Aura X2 receipt',
  category: 'Gadgets',
  reminders: [{ type: 'expiry', dueDate: '2039-03-06', offsetDays: 30, repeat: 'none', label: 'Warranty ends' }],
};

async function openProposal({ recordCount = 0 } = {}) {
  const { library, endpoint } = await openAssistant();
  for (let index = 0; index < recordCount; index++) await library.saveRecord({ title: `Record ${index}` });
  endpoint.enqueueReplies(PROPOSAL);
  await sendAndWait(library, 'File this', [createTextFile(RECEIPT_TEXT)]);
  return { endpoint, app: await renderApp({ library, initialUrl: '/assistant' }) };
}

test('a photo is read on the phone, proposed, reviewed and saved', async () => {
  const { library, endpoint } = await openAssistant();
  const app = await renderApp({ library, initialUrl: '/assistant' });
  const photo = await createJpeg(RECEIPT_TEXT);
  app.fakes.system.setTime(new Date(2027, 0, 10, 12).getTime());
  app.fakes.recognizer.defaultResult = RECEIPT_TEXT;
  app.fakes.picker.enqueueResult([photo]);
  const categories = (await app.services.categories.listCategories()).map(({ name }) => name);
  endpoint.enqueueReplies(`Here you go: ${JSON.stringify(PROPOSAL)}`);
  await pressByLabel('Attach');
  await pressByText('Camera');
  await screen.findByLabelText(/^Remove .*\.jpg$/);
  await sendMessage('File this receipt');

  await pressByLabel('Review and save');
  expect(endpoint.getInputs()).toEqual([
    {
      task: 'file',
      message: 'File this receipt',
      categories,
      excerpts: [RECEIPT_TEXT],
      today: '2027-01-10',
      language: app.fakes.system.locale.languageTag,
    },
  ]);
  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Aura X2 receipt');
  expect(screen.getByText('Warranty ends')).toBeOnTheScreen();
  expect((await app.services.library.getUsage()).activeCount).toBe(0);

  await pressByLabel('Save');
  await waitFor(() => expect(app.getPathname()).toMatch(/^\/record\//));
  expect(await app.services.records.getRecord(app.getPathname().split('/')[2]!)).toMatchObject({
    title: 'Aura X2 receipt',
    category: { name: 'Gadgets' },
    reminders: PROPOSAL.reminders,
    parts: [{ sha256: hashBytes(photo.bytes) }],
  });
  await screen.findByText('Share original');
  await pressByLabel('Back');
  expect(await screen.findByLabelText('Open record')).toBeOnTheScreen();
});

test('the free limit applies to a proposal, which is kept', async () => {
  const { app } = await openProposal({ recordCount: 5 });
  await pressByLabel('Review and save');
  await pressByLabel('Save');
  await waitFor(() => expect(app.getPathname()).toBe('/paywall'));
  expect(await app.services.assistant.listUnsavedDrafts()).toMatchObject([{ title: 'Aura X2 receipt' }]);
});

test('backing out of the review asks first, and can keep the attachment', async () => {
  const { app } = await openProposal();
  await pressByLabel('Review and save');
  await screen.findByLabelText('Save');
  await pressByLabel('Close');
  await pressByLabel('Finish later');
  expect(await screen.findByLabelText('Attachment: note.txt')).toBeOnTheScreen();
  expect(listStoredFiles(app.adapters.files)).toHaveLength(1);
});

test('after a failure the attachment can be filed by hand', async () => {
  const { library, endpoint } = await openAssistant();
  const app = await renderApp({ library, initialUrl: '/assistant' });
  app.fakes.picker.enqueueResult([createTextFile(RECEIPT_TEXT)]);
  endpoint.enqueueResponses(createErrorResponse(429, 'Quota exceeded.'));
  await pressByLabel('Attach');
  await pressByText('Files');
  await screen.findByText('note.txt');
  await sendMessage('');
  await pressByLabel('Fill in myself');
  expect(await screen.findByLabelText(/^Part 1 of 1/)).toBeOnTheScreen();
});

test('an unsaved proposal stays in sight after later messages, and while blocked', async () => {
  const { app, endpoint } = await openProposal();
  endpoint.enqueueReplies({ searchTerms: [] });
  await sendMessage('Hello');
  await screen.findByText('A document isn’t saved yet');
  await app.services.assistant.setConsent(false);
  await screen.findByText('Off until you say so');
  await pressByText('A document isn’t saved yet');
  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Aura X2 receipt');
});

test('clearing the chat warns about the unsaved document', async () => {
  const { app } = await openProposal();
  await screen.findByLabelText('Review and save');
  await pressByLabel('Clear chat');
  await screen.findByText(/along with a document that isn’t saved yet/);
  await pressByLabel('Clear');
  expect(await screen.findByText('File it or find it')).toBeOnTheScreen();
  expect(listStoredFiles(app.adapters.files)).toEqual([]);
});

test('an attachment can be removed before sending', async () => {
  const { library } = await openAssistant();
  const app = await renderApp({ library, initialUrl: '/assistant' });
  app.fakes.picker.enqueueResult([createTextFile(RECEIPT_TEXT)]);
  await pressByLabel('Attach');
  await pressByText('Files');
  await pressByLabel('Remove note.txt');
  await pressByLabel('Remove');
  await waitFor(() => expect(screen.queryByText('note.txt')).toBeNull());
  expect(listStoredFiles(app.adapters.files)).toEqual([]);
});

test('denied camera access offers the file picker', async () => {
  const { library } = await openAssistant();
  const app = await renderApp({ library, initialUrl: '/assistant' });
  app.fakes.picker.enqueueResult('denied');
  await pressByLabel('Attach');
  await pressByText('Camera');
  await pressByLabel('Choose a file');
  await waitFor(() => expect(app.fakes.picker.requestedSources).toEqual(['camera', 'files']));
});
