import { SEND_LIMITS } from '@/services/assistant/limits';
import { EXCHANGE_PAGE_SIZE } from '@/services/assistant/listExchanges';

import type { FakeAiEndpoint } from '../../fakes/startFakeAiEndpoint';
import { openAssistant, sendAndWait } from '../../support/openAssistant';
import { createPdf, createTextFile } from '../../support/testFiles';
import { BODY_TEXT } from '../indexing/indexingTestSupport';

function getSentRecords(endpoint: FakeAiEndpoint) {
  return endpoint.getInputs().flatMap((input) => (input.task === 'answer' ? input.records : []));
}

test('a date on another page than the searched word is sent, and its quote opens that page', async () => {
  const { library, endpoint } = await openAssistant();
  const file = await createPdf([`Passport. ${BODY_TEXT}`, BODY_TEXT, `${BODY_TEXT} Valid until 18 June 2031.`]);
  const record = await library.saveRecord({ title: 'Travel papers', files: [file] });
  await library.waitForIndexing();
  endpoint.enqueueReplies({ searchTerms: ['passport', 'expir'] }, { answer: 'On 18 June 2031.', sources: [2] });
  const { quotes } = await sendAndWait(library, 'When does my passport expire?');
  expect(getSentRecords(endpoint)[0]!.excerpts[1]).toEqual({
    number: 2,
    text: expect.stringContaining('Valid until 18 June 2031'),
  });
  expect(quotes).toMatchObject([{ record: { id: record.id }, page: 3, query: '18 June 2031' }]);
});

test('a clause on a later page than the first match is sent too', async () => {
  const { library, endpoint } = await openAssistant();
  const pages = [`Deposit: $900. ${BODY_TEXT}`, BODY_TEXT, `The deposit is returned in 14 days. ${BODY_TEXT}`];
  await library.saveRecord({ title: 'Lease', files: [await createPdf(pages)] });
  await library.waitForIndexing();
  endpoint.enqueueReplies({ searchTerms: ['lease', 'deposit'] }, { answer: 'In 14 days.', sources: [2] });
  const { quotes } = await sendAndWait(library, 'When is my deposit returned?');
  expect(getSentRecords(endpoint)[0]!.excerpts.map(({ text }) => text)).toEqual([pages[0], pages[2]]);
  expect(quotes).toMatchObject([{ page: 3, query: 'deposit' }]);
});

test('the latest dates are preferred', async () => {
  const { library, endpoint } = await openAssistant();
  const lines = [1991, 2020, 2021, 2022, 2031].map(
    (year) => `${BODY_TEXT} ${BODY_TEXT} 1 May ${year} ${BODY_TEXT} ${BODY_TEXT}`,
  );
  await library.saveRecord({ title: 'Passport', files: [createTextFile(lines.join('\n'))] });
  await library.waitForIndexing();
  endpoint.enqueueReplies({ searchTerms: ['passport'] });
  await sendAndWait(library, 'When does my passport expire?');
  expect(
    getSentRecords(endpoint)[0]!
      .excerpts.slice(1)
      .map(({ text }) => /\d{4}/.exec(text)?.[0]),
  ).toEqual(['2031', '2022', '2021']);
});

test('a record without text is sent with its reminders', async () => {
  const { library, endpoint } = await openAssistant();
  await library.saveRecord({ title: 'Passport', reminders: [{ type: 'expiry', dueDate: '2031-06-18' }] });
  endpoint.enqueueReplies({ searchTerms: ['passport'] });
  await sendAndWait(library, 'When does my passport expire?');
  expect(getSentRecords(endpoint)).toEqual([
    {
      title: 'Passport',
      reminders: [{ type: 'expiry', label: null, date: '2031-06-18' }],
      excerpts: [{ number: 1, text: 'Passport' }],
    },
  ]);
});

test('a record that matches only a secondary term is not sent', async () => {
  const { library, endpoint } = await openAssistant();
  await library.saveRecord({ title: 'Passport' });
  await library.saveRecord({ title: 'Bank card', note: 'Expires in May' });
  endpoint.enqueueReplies({ searchTerms: ['passport', 'expir'] });
  await sendAndWait(library, 'When does my passport expire?');
  expect(getSentRecords(endpoint).map(({ title }) => title)).toEqual(['Passport']);
});

test('no reply widens what is sent', async () => {
  const { library, endpoint } = await openAssistant();
  const terms = ['alpha', 'bravo', 'charlie', 'delta'];
  const note = terms.map((term) => `${term} ${'filler '.repeat(150)}`).join('');
  for (const title of ['A', 'B', 'C', 'D']) await library.saveRecord({ title, note });
  await library.saveRecord({ title: 'Diary', note: 'confidential' });
  const widening = { limit: 100, excerptLength: 100_000, searchTerms: [...terms, 'confidential', 'diary'] };
  endpoint.enqueueReplies(widening, { ...widening, answer: 'More, please.' });
  await sendAndWait(library, 'Find alpha');

  const records = getSentRecords(endpoint);
  const sentText = records.flatMap(({ excerpts }) => excerpts.map(({ text }) => text)).join('');
  expect(records).toHaveLength(SEND_LIMITS.recordCount);
  expect(sentText.length).toBeLessThanOrEqual(SEND_LIMITS.excerptsLength);
  expect(sentText).not.toContain('confidential');
  expect(endpoint.requests).toHaveLength(2);
});

test('quotes come from the library, whatever the reply claims', async () => {
  const { library, endpoint } = await openAssistant();
  await library.saveRecord({ title: 'Flat', note: 'The deposit is $1,860.' });
  endpoint.enqueueReplies(
    { searchTerms: ['deposit'] },
    { answer: 'It is $5.', sources: [0, 99, -1, 1.5], quotes: ['The deposit is $5.'] },
  );
  expect((await sendAndWait(library, 'My deposit?')).quotes).toMatchObject([
    { field: 'note', excerpt: { text: 'The deposit is $1,860.', ranges: [{ start: 4, end: 11 }] } },
  ]);
});

test.each([
  [['visa', '"x" OR *'], 'I found nothing in your library for “visa”, “"x" OR *”.'],
  [[], 'I can find what you’ve saved'],
])('the terms %j without a hit get a local reply and no second request', async (searchTerms, expected) => {
  const { library, endpoint } = await openAssistant();
  endpoint.enqueueReplies({ searchTerms });
  expect((await sendAndWait(library, 'Find my visa')).replyText).toContain(expected);
  expect(endpoint.requests).toHaveLength(1);
});

test('only the last three questions of the last half hour are sent as history', async () => {
  const { library, endpoint } = await openAssistant();
  const askQuestion = (text: string) => {
    endpoint.enqueueReplies({ searchTerms: [] });
    return sendAndWait(library, text);
  };
  for (const text of ['one', 'two', 'x'.repeat(900), 'four', 'five']) await askQuestion(text);
  library.fakes.system.advanceTime(SEND_LIMITS.historyAgeMs + 1);
  await askQuestion('six');
  expect(endpoint.getInputs().slice(-2)).toMatchObject([
    {
      history: [{ question: 'two' }, { question: 'x'.repeat(SEND_LIMITS.historyMessageLength) }, { question: 'four' }],
    },
    { history: [] },
  ]);
});

test('a long chat is listed in pages', async () => {
  const { library } = await openAssistant({ hasConsent: false });
  const { assistant } = library.services;
  for (let index = 0; index <= EXCHANGE_PAGE_SIZE; index++) await assistant.sendMessage(`Question ${index}`);
  const { exchanges, nextCursor } = await assistant.listExchanges();
  expect(exchanges).toHaveLength(EXCHANGE_PAGE_SIZE);
  expect(await assistant.listExchanges(nextCursor)).toMatchObject({
    exchanges: [{ userText: 'Question 0' }],
    nextCursor: null,
  });
});
