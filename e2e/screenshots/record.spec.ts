import { expect, test } from '../support/fixtures';

test('record detail', async ({ app, page, capture }) => {
  const getButton = (name: string) => page.getByRole('button', { name, exact: true });
  async function openRecord(id: string): Promise<void> {
    await app.evaluate(({ router }, url) => router.replace(url), `/record/${id}`);
    await expect(getButton('Back')).toBeVisible();
  }
  await app.open({ samples: true, recognition: 'fake' });

  for (const name of ['idCard', 'parking', 'contract', 'lease'] as const) {
    const { id, title } = await app.getSample(name);
    await openRecord(id);
    await expect(page.getByRole('heading', { name: title })).toBeVisible();
    await capture(`record-${name}`);
  }
  await getButton('Share original').click();
  await capture('record-share');
  await getButton('Close').click();
  await getButton('Delete').click();
  await capture('record-delete');
  await getButton('Cancel').click();

  const problemRecordId = await app.evaluate(
    async ({ adapters, services, saveRecord, readSpecimen, waitForIndexing }) => {
      const damagedFile = {
        filename: 'deposit-receipt.jpg',
        mime: 'image/jpeg',
        bytes: new Uint8Array([255, 216, 255]),
      };
      const { id, parts } = await saveRecord({
        title: 'Extended warranty and service agreement for the washing machine and the tumble dryer in the basement',
        category: 'Household appliances and their warranty',
        note: 'Call the service line before ten, and have the serial number ready. '.repeat(20),
        files: [await readSpecimen('letter-de.jpg'), damagedFile, await readSpecimen('insurance-policy.pdf')],
      });
      await waitForIndexing();
      await services.records.changeRecord(id, () => ({ isConflictCopy: true }));
      await adapters.files.removeEntry(parts[2]!.uri);
      return id;
    },
  );
  await openRecord(problemRecordId);
  await expect(page.getByText('Missing', { exact: true })).toBeAttached();
  await capture('record-problems');
  await page.getByText('The original is missing').scrollIntoViewIfNeeded();
  await capture('record-problems-scrolled');

  await openRecord(
    await app.evaluate(async ({ saveRecord }) => (await saveRecord({ title: 'Bike', note: 'Frame WTU 2291' })).id),
  );
  await getButton('Archive').click();
  await expect(page.getByText('Record archived')).toBeVisible();
  await capture('record-no-parts');

  await expect(page.getByText('Record archived')).toBeHidden();
  await openRecord('deleted');
  await expect(page.getByText('Record not found')).toBeVisible();
  await capture('record-not-found');

  await app.evaluate(({ services }) => void (services.records.getRecord = () => new Promise(() => {})));
  await openRecord('slow');
  await expect(page.getByLabel('Loading')).toBeVisible();
  await capture('record-loading');

  await app.evaluate(({ services }) => void (services.records.getRecord = () => Promise.reject(new Error())));
  await openRecord('unreadable');
  await expect(getButton('Retry')).toBeVisible();
  await capture('record-error');
});
