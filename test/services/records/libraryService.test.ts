import type { LibraryCursor } from '@/services/records/types';

import { openTestLibrary } from '../../support/openTestLibrary';
import { createJpeg, createTextFile } from '../../support/testFiles';

test('pages list every record once, newest first, also when creation times are equal', async () => {
  const library = await openTestLibrary({ hasFullAccess: true });
  library.fakes.system.setTime(Date.UTC(2027, 2, 8), { isFrozen: true });
  const titles = Array.from({ length: 61 }, (_, index) => `Record ${index}`);
  for (const title of titles) await library.saveRecord({ title });

  const listedTitles: string[] = [];
  let cursor: LibraryCursor | null = null;
  do {
    const page = await library.services.library.listRecords({ type: 'all' }, cursor);
    listedTitles.push(...page.records.map((record) => record.title));
    cursor = page.nextCursor;
  } while (cursor);

  expect(listedTitles).toEqual(titles.reverse());
});

test('a category filter omits archived records and other categories', async () => {
  const library = await openTestLibrary();
  const { category } = await library.saveRecord({ title: 'Lease', category: 'Home' });
  await library.saveRecord({ title: 'Old lease', category: 'Home', archived: true });
  await library.saveRecord({ title: 'Passport', category: 'Identity' });

  const page = await library.services.library.listRecords({ type: 'category', categoryId: category!.id });

  expect(page.records).toMatchObject([{ title: 'Lease' }]);
});

test('a failed part outranks an indexed one in the row’s status', async () => {
  const library = await openTestLibrary();
  const corruptImage = { ...createTextFile('no pixels', 'scan.jpg'), mime: 'image/jpeg' };
  const { id } = await library.saveRecord({ title: 'Lease', files: [await createJpeg('Lease'), corruptImage] });
  await library.waitForIndexing();
  expect((await library.services.library.getSummaries([id])).get(id)?.indexStatus).toBe('failed');
});

test('an expiry that has passed outranks an earlier overdue payment', async () => {
  const library = await openTestLibrary();
  library.fakes.system.setTime(Date.UTC(2027, 2, 8));
  const reminders = [{ type: 'payment', dueDate: '2027-01-15' } as const, { dueDate: '2027-03-02' }];
  const { id } = await library.saveRecord({ title: 'Insurance', reminders });

  const summaries = await library.services.library.getSummaries([id]);

  expect(summaries.get(id)?.nextReminder).toEqual({ type: 'expiry', date: '2027-03-02' });
});
