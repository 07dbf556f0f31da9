import { expect, test } from '../support/fixtures';

const LONG_TITLE =
  'Tenancy deposit protection certificate for the top-floor flat at 14 Larkspur Row, with all the prescribed information';

test('search', async ({ app, page, capture }) => {
  await app.open({ samples: true, url: '/search', recognition: 'fake' });
  const field = page.getByRole('searchbox');

  async function captureQuery(query: string, expectedText: string | RegExp, name: string): Promise<void> {
    await field.fill(query);
    await expect(page.getByText(expectedText).first()).toBeVisible();
    await capture(`search-${name}`);
  }

  await captureQuery('', 'Find it by any word', 'idle');
  for (const query of ['Larkspur', 'policy number', 'deposit']) {
    await field.fill(query);
    await field.press('Enter');
  }
  await captureQuery('', 'Recent', 'recent');
  await captureQuery('lease', 'Title', 'results');
  await captureQuery('policy number', 'Text in PDF', 'several-words');
  await captureQuery('waranty', 'No exact matches', 'close-only');
  await captureQuery('vaccination', 'Nothing found', 'nothing-found');

  await app.evaluate(async ({ fakes, readSpecimen, saveRecord }) => {
    await saveRecord({ title: 'Storage unit', note: 'Unit B-27. Deposlt paid $90.00.', archived: true });
    fakes.recognizer.defaultResult = new Promise(() => {});
    const file = { ...(await readSpecimen('laptop-receipt.jpg')), filename: 'deposit-receipt.jpg' };
    await saveRecord({ title: 'Garage', category: 'Home', files: [file] });
  });
  await expect(page.getByText('1 part still processing')).toBeVisible();
  await capture('search-nothing-found-processing');
  await captureQuery('deposit', 'Filename', 'results-processing');

  await app.evaluate(async ({ saveRecord }, title) => {
    await saveRecord({ title, note: `${'Mietkautionsrückzahlung'.repeat(8)} ${title}`, archived: true });
  }, LONG_TITLE);
  await captureQuery('prescribed tenancy', '2 results', 'longest');
  await captureQuery('unpronounceable'.repeat(13), 'Nothing found', 'longest-query');
  await captureQuery('unpronounceable'.repeat(14), 'up to 200 characters', 'query-too-long');

  await app.evaluate(({ services }) => {
    services.search.searchRecords = (query) =>
      query === 'slow' ? new Promise(() => {}) : Promise.reject(new Error('disk I/O error'));
  });
  await captureQuery('lease', 'Retry', 'error');
  await field.fill('');
  await field.fill('slow');
  await expect(page.getByLabel('Loading')).toBeVisible();
  await capture('search-loading');
});
