import { getReminderFormValues } from '@/forms/reminderForm';
import { getCurrentDueDate } from '@/services/reminders/recurrence';

import { createFormValues, openReminderLibrary, type ReminderLibrary } from '../../support/openReminderLibrary';

let library: ReminderLibrary;
beforeEach(async () => {
  library = await openReminderLibrary();
});

async function editReminder(recordId: string, changes: Partial<ReturnType<typeof createFormValues>>) {
  const reminder = await library.readReminder(recordId);
  await library.services.reminders.saveReminder(recordId, { ...getReminderFormValues(reminder), ...changes }, reminder);
  return library.readReminder(recordId);
}

async function completeReminder(recordId: string) {
  const reminder = await library.readReminder(recordId);
  const occurrence = { recordId, reminder, date: getCurrentDueDate(reminder) };
  await library.services.reminders.setOccurrenceDone(occurrence, true);
  return occurrence;
}

test.each([
  ['a past renewal', { type: 'renewal', dueDate: '2027-03-07' }],
  ['a past payment', { type: 'payment', dueDate: '2027-03-07' }],
  ['no date', { dueDate: '' }],
  ['a date that does not exist', { dueDate: '2027-02-30' }],
  ['a date after 2199', { dueDate: '2200-01-01' }],
  ['a label of 61 characters', { dueDate: '2027-04-01', label: 'x'.repeat(61) }],
] as const)('refuses %s', async (_name, values) => {
  const recordId = await library.saveReminders();
  await expect(library.services.reminders.saveReminder(recordId, createFormValues(values))).rejects.toMatchObject({
    code: 'reminderInvalid',
  });
  expect((await library.services.records.getRecord(recordId))?.reminders).toEqual([]);
});

test.each([
  ['a past expiry', { type: 'expiry', dueDate: '2020-01-01' }],
  ['a payment that is due today', { type: 'payment', dueDate: '2027-03-08' }],
] as const)('accepts %s', async (_name, values) => {
  const recordId = await library.saveReminders();
  await library.services.reminders.saveReminder(recordId, createFormValues({ ...values, label: '  ' }));
  expect(await library.readReminder(recordId)).toMatchObject({ ...values, label: null });
});

test('an overdue payment can be relabeled without moving its date', async () => {
  const recordId = await library.saveReminders({ type: 'payment', dueDate: '2027-03-01' });
  expect(await editReminder(recordId, { label: 'Rent' })).toMatchObject({ dueDate: '2027-03-01', label: 'Rent' });
});

test('a past expiry cannot become a past payment', async () => {
  const recordId = await library.saveReminders({ dueDate: '2027-03-01' });
  await expect(editReminder(recordId, { type: 'payment' })).rejects.toMatchObject({ code: 'reminderInvalid' });
});

test('completing and editing a series keeps its first due date as the anchor', async () => {
  const recordId = await library.saveReminders({ dueDate: '2027-01-31', repeat: 'monthly' });
  await completeReminder(recordId);
  expect(getCurrentDueDate(await editReminder(recordId, { label: 'Rent' }))).toBe('2027-02-28');
  await completeReminder(recordId);
  const reminder = await library.readReminder(recordId);
  expect([reminder.dueDate, getCurrentDueDate(reminder)]).toEqual(['2027-01-31', '2027-03-31']);
});

test('an edit keeps an occurrence that was completed while its form was open', async () => {
  const recordId = await library.saveReminders({ dueDate: '2027-03-31', repeat: 'monthly' });
  const { reminder: opened } = await completeReminder(recordId);
  await library.services.reminders.saveReminder(recordId, { ...getReminderFormValues(opened), label: 'Rent' }, opened);
  expect(await library.readReminder(recordId)).toEqual({ ...opened, label: 'Rent', completedThrough: '2027-03-31' });
});

test('completing the same occurrence twice advances the series once', async () => {
  const recordId = await library.saveReminders({ dueDate: '2027-03-15', repeat: 'monthly' });
  await library.services.reminders.setOccurrenceDone(await completeReminder(recordId), true);
  expect(getCurrentDueDate(await library.readReminder(recordId))).toBe('2027-04-15');
});

test('completing an occurrence again does not reopen later ones', async () => {
  const recordId = await library.saveReminders({ dueDate: '2027-03-15', repeat: 'monthly' });
  const march = await completeReminder(recordId);
  await completeReminder(recordId);
  await library.services.reminders.setOccurrenceDone(march, true);
  expect(getCurrentDueDate(await library.readReminder(recordId))).toBe('2027-05-15');
});

test('reopening an open occurrence does not complete earlier ones', async () => {
  const recordId = await library.saveReminders({ dueDate: '2027-03-15', repeat: 'monthly' });
  const [march, april] = [await completeReminder(recordId), await completeReminder(recordId)];
  for (const occurrence of [march, april]) await library.services.reminders.setOccurrenceDone(occurrence, false);
  expect(getCurrentDueDate(await library.readReminder(recordId))).toBe('2027-03-15');
});

test('a record takes 100 reminders and refuses the next', async () => {
  const recordId = await library.saveReminders(...Array.from({ length: 100 }, () => ({ dueDate: '2027-04-01' })));
  await expect(
    library.services.reminders.saveReminder(recordId, createFormValues({ dueDate: '2027-05-01' })),
  ).rejects.toMatchObject({ code: 'tooManyReminders' });
});

test('an occurrence of a series that has since moved is not completed', async () => {
  const recordId = await library.saveReminders({ dueDate: '2027-03-15', repeat: 'monthly' });
  const occurrence = await completeReminder(recordId);
  await editReminder(recordId, { dueDate: '2027-03-10' });
  await expect(library.services.reminders.setOccurrenceDone(occurrence, true)).rejects.toMatchObject({
    code: 'reminderChanged',
  });
});

test('moving the date reopens a reminder that is done', async () => {
  const recordId = await library.saveReminders({ dueDate: '2027-03-01', done: true });
  expect(await editReminder(recordId, { dueDate: '2037-03-01' })).toMatchObject({ done: false, dueDate: '2037-03-01' });
});

test('a reminder that is done continues with its next occurrence when it is made to repeat', async () => {
  const recordId = await library.saveReminders({ dueDate: '2027-03-01', done: true });
  expect(getCurrentDueDate(await editReminder(recordId, { repeat: 'yearly' }))).toBe('2028-03-01');
});

test('editing a deleted reminder is refused', async () => {
  const recordId = await library.saveReminders({ dueDate: '2027-04-01' });
  const reminder = await library.readReminder(recordId);
  await library.services.reminders.deleteReminder(recordId, reminder.id);
  await expect(
    library.services.reminders.saveReminder(recordId, createFormValues({ dueDate: '2027-05-01' }), reminder),
  ).rejects.toMatchObject({ code: 'reminderNotFound' });
});
