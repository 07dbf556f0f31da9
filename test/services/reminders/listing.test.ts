import type { SqlValue } from '@/device/SqliteConnection';

import { openReminderLibrary, type ReminderLibrary } from '../../support/openReminderLibrary';

let library: ReminderLibrary;
beforeEach(async () => {
  library = await openReminderLibrary({ isStarted: false });
});

async function getMarkedDates(month: string) {
  const marks = await library.services.reminders.getMonthMarks(month);
  return Object.fromEntries(Object.entries(marks).filter(([, count]) => count > 0));
}

test('the list has each open reminder once, overdue ones first, archived records included', async () => {
  await library.saveReminders({ dueDate: '2027-04-01', repeat: 'monthly' }, { dueDate: '2027-03-20', done: true });
  await library.saveRecord({ title: 'Old', archived: true, reminders: [{ type: 'payment', dueDate: '2027-02-01' }] });
  const { occurrences } = await library.services.reminders.listUpcoming();
  expect(occurrences.map(({ date, record }) => [date, record.title])).toEqual([
    ['2027-02-01', 'Old'],
    ['2027-04-01', 'Lease'],
  ]);
});

test.each(['listUpcoming', 'listOnDate'] as const)('%s pages through every reminder once', async (method) => {
  await library.saveReminders(...Array.from({ length: 70 }, () => ({ dueDate: '2027-04-01' })));
  const { reminders } = library.services;
  const pages: string[][] = [];
  for (let offset: number | null = 0; offset !== null;) {
    const page: Awaited<ReturnType<typeof reminders.listUpcoming>> =
      method === 'listUpcoming'
        ? await reminders.listUpcoming(offset)
        : await reminders.listOnDate('2027-04-01', offset);
    pages.push(page.occurrences.map(({ reminder }) => reminder.id));
    offset = page.nextOffset;
  }
  expect(pages.map((ids) => ids.length)).toEqual([30, 30, 10]);
  expect(new Set(pages.flat()).size).toBe(70);
});

test('a month marks later repeats, with short months clamped', async () => {
  await library.saveReminders(
    { dueDate: '2027-01-31', repeat: 'monthly' },
    { dueDate: '2028-02-29', repeat: 'yearly' },
    { dueDate: '2029-02-10' },
    { dueDate: '2028-02-11' },
  );
  expect(await getMarkedDates('2029-02-01')).toEqual({ '2029-02-10': 1, '2029-02-28': 2 });
  expect(await getMarkedDates('2029-03-01')).toEqual({ '2029-03-31': 1 });
  expect((await library.services.reminders.listOnDate('2029-02-28')).occurrences).toHaveLength(2);
});

test('a month does not mark completed occurrences or dates before a series starts', async () => {
  await library.saveReminders(
    { dueDate: '2027-01-15', repeat: 'monthly', completedThrough: '2027-03-15' },
    { dueDate: '2027-04-20', repeat: 'monthly' },
    { dueDate: '2027-03-25', done: true },
  );
  expect(await getMarkedDates('2027-03-01')).toEqual({});
  expect(await getMarkedDates('2027-04-01')).toEqual({ '2027-04-15': 1, '2027-04-20': 1 });
});

test('a day counts at most three reminders', async () => {
  await library.saveReminders(...Array.from({ length: 5 }, () => ({ dueDate: '2027-03-15' })));
  expect(await getMarkedDates('2027-03-01')).toEqual({ '2027-03-15': 3 });
});

test.each([
  ['getMonthMarks', 'reminder_by_recurrence'],
  ['listOnDate', 'reminder_by_recurrence'],
  ['listUpcoming', 'reminder_by_date'],
] as const)('%s searches %s and sorts nothing', async (method, indexName) => {
  const { context, reminders } = library.services;
  const getRows = jest.spyOn(context.database, 'getRows');
  await (method === 'listUpcoming' ? reminders.listUpcoming() : reminders[method]('2027-02-28'));
  const [statement, parameters] = getRows.mock.calls[0] as [string, SqlValue[]];
  const steps = await context.database.getRows<{ detail: string }>(`EXPLAIN QUERY PLAN ${statement}`, parameters);
  const plan = steps.map(({ detail }) => detail).join('\n');
  expect(plan).toMatch(new RegExp(`SEARCH reminder USING (COVERING )?INDEX ${indexName}`));
  expect(plan).not.toContain('TEMP B-TREE');
});
