import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { saveRecord } from '../../../dev/samples/saveRecord';
import { takeConsoleProblems } from '../../support/consoleProblems';
import { openSearchLibrary } from '../../support/openSearchLibrary';
import { openTestLibrary } from '../../support/openTestLibrary';
import { renderApp } from '../../support/renderApp';
import { enterText, pressByLabel, pressByText } from '../../support/screenActions';
import { createJpeg, createPdf } from '../../support/testFiles';
import type { IndexedRecordInput } from '../../support/writeIndexedRecord';

const FIELD_LABEL = 'Search inside your documents';

async function renderSearch(records: IndexedRecordInput[], query: string) {
  const app = await renderApp({ library: await openSearchLibrary(records), initialUrl: '/search' });
  await enterText(FIELD_LABEL, query);
  return app;
}

function getHighlightTexts(): string[] {
  return screen.getAllByTestId('highlight').map((element) => element.props.children);
}

describe('opening a result', () => {
  test('a word in a photo that shows Done gives an excerpt, and opens that photo', async () => {
    const library = await openTestLibrary();
    library.fakes.recognizer.enqueueResult('Inventory of the kitchen');
    library.fakes.recognizer.enqueueResult('LEASE AGREEMENT');
    const files = [await createJpeg('Inventory'), await createJpeg('LEASE AGREEMENT', { filename: 'signed.jpg' })];
    await library.saveRecord({ title: 'Flat', files });
    const app = await renderApp({ library });
    await screen.findByText('Done');

    await pressByLabel('Search');
    await enterText(FIELD_LABEL, 'lease');
    await screen.findByText('Text in photo · Part 2');
    expect(getHighlightTexts()).toEqual(['LEASE']);
    await pressByText('LEASE AGREEMENT');

    expect(await screen.findByText('Match 1 of 1')).toBeOnTheScreen();
    expect(screen.getByText('signed.jpg')).toBeOnTheScreen();
    expect(app.getPathname()).toBe('/viewer');
  });

  test('a word on page 3 of a PDF opens the viewer at page 3', async () => {
    const library = await openTestLibrary();
    library.fakes.views.pdf.pageCount = 3;
    const pdf = await createPdf([
      'The landlord lets the flat to the tenant.',
      'The tenant pays the rent every month.',
      'The marmalade stays in the pantry.',
    ]);
    await library.saveRecord({ title: 'Lease', files: [pdf] });
    await library.waitForIndexing();
    await renderApp({ library, initialUrl: '/search' });

    await enterText(FIELD_LABEL, 'marmalade');
    await pressByText('Text in PDF · Page 3');

    expect(await screen.findByText('Page 3 of 3')).toBeOnTheScreen();
    expect(screen.getByTestId('pdf-view').props.page).toBe(3);
  });

  test.each([
    ['Title', 'lease'],
    ['Note', 'keys'],
  ])('a %s hit opens Record Detail', async (field, query) => {
    const app = await renderSearch([{ id: 'lease', title: 'Lease', note: 'Two keys' }], query);
    await pressByText(field);
    await waitFor(() => expect(app.getPathname()).toBe('/record/lease'));
  });

  test('a filename hit opens the part', async () => {
    const app = await renderSearch([{ parts: [{ filename: 'deposit.pdf', pages: [] }] }], 'deposit');
    await pressByText('Filename');
    await waitFor(() => expect(app.getPathname()).toBe('/viewer'));
  });
});

describe('results', () => {
  test('one character does not start a search', async () => {
    await renderSearch([{ title: 'Lease' }], 'l ');
    expect(screen.getByText('Find it by any word')).toBeOnTheScreen();
  });

  test('they follow each keystroke', async () => {
    await renderSearch([{ title: 'Lease' }, { title: 'Letter' }], 'le');
    await screen.findByText('2 results');
    await enterText(FIELD_LABEL, 'lea');
    expect(await screen.findByText('1 result')).toBeOnTheScreen();
  });

  test('an archived record has a badge', async () => {
    await renderSearch([{ title: 'Lease', archived: true }], 'lease');
    expect(await screen.findByText('Archived')).toBeOnTheScreen();
  });

  test('close matches have their own heading and are not counted', async () => {
    await renderSearch([{ note: 'The deposit' }, { note: 'Deposlt paid' }], 'deposit');
    await screen.findByText('Close matches');
    expect(screen.getByText('1 result')).toBeOnTheScreen();
    expect(getHighlightTexts()).toEqual(['deposit', 'Deposlt']);
  });

  test('the count is open-ended until the last page has loaded', async () => {
    await renderSearch(Array(25).fill({ note: 'lease' }), 'lease');
    await screen.findByText('20+ results');
    fireEvent(screen.getByTestId('result-list'), 'endReached');
    expect(await screen.findByText('25 results')).toBeOnTheScreen();
  });

  test('a deleted record leaves the list', async () => {
    const app = await renderSearch([{ id: 'lease', title: 'Lease' }], 'lease');
    await screen.findByText('1 result');
    await app.services.records.deleteRecord('lease');
    expect(await screen.findByText('Nothing found')).toBeOnTheScreen();
  });

  test('a part that is still processing is announced, and is found once it is ready', async () => {
    const app = await renderSearch([], 'deposit');
    let finishRecognition = (_text: string) => {};
    app.fakes.recognizer.enqueueResult(new Promise<string>((resolve) => (finishRecognition = resolve)));
    await saveRecord(app.services, { title: 'Flat', files: [await createJpeg('Security deposit')] });
    await screen.findByText('1 part still processing').finally(() => finishRecognition('Security deposit'));

    expect(await screen.findByText('Security deposit')).toBeOnTheScreen();
    await waitFor(() => expect(screen.queryByText('1 part still processing')).toBeNull());
  });
});

describe('errors', () => {
  test('a failed search keeps the query and can be retried', async () => {
    const app = await renderSearch([{ title: 'Lease' }], '');
    jest.spyOn(app.services.search, 'searchRecords').mockRejectedValueOnce(new Error('disk I/O error'));
    await enterText(FIELD_LABEL, 'lease');
    await screen.findByText('Couldn’t search');
    takeConsoleProblems();
    await pressByText('Retry');
    expect(await screen.findByText('1 result')).toBeOnTheScreen();
  });

  test('a query that is too long names the limit', async () => {
    await renderSearch([], 'lease '.repeat(40));
    expect(await screen.findByText(/up to 200 characters/)).toBeOnTheScreen();
  });
});

describe('recent searches', () => {
  async function renderRecentSearch() {
    const app = await renderSearch([{ title: 'Lease' }], 'leas');
    fireEvent(screen.getByLabelText(FIELD_LABEL), 'submitEditing');
    await pressByLabel('Clear search');
    await screen.findByText('Recent');
    return app;
  }

  test('a chip repeats a submitted search', async () => {
    await renderRecentSearch();
    await pressByText('leas');
    expect(await screen.findByText('1 result')).toBeOnTheScreen();
  });

  test('a search whose result was opened is kept', async () => {
    await renderSearch([{ title: 'Lease' }], 'leas');
    await pressByText('Title');
    await pressByLabel('Back');
    await pressByLabel('Clear search');
    expect(await screen.findByText('leas')).toBeOnTheScreen();
  });

  test('Clear removes them', async () => {
    await renderRecentSearch();
    await pressByText('Clear');
    expect(screen.queryByText('leas')).toBeNull();
  });

  test('they do not survive a relaunch', async () => {
    const app = await renderRecentSearch();
    await app.relaunch('/search');
    await screen.findByText('Find it by any word');
    expect(screen.queryByText('Recent')).toBeNull();
  });
});
