import { addDays } from '@/utils/calendarDate';

import { createFormValues, openReminderLibrary, type ReminderLibrary } from '../../support/openReminderLibrary';

let library: ReminderLibrary;
beforeEach(async () => {
  library = await openReminderLibrary({ isStarted: false });
});

test('an alert comes at 09:00, the offset before the due date, and names its record', async () => {
  const recordId = await library.saveReminders({ type: 'payment', dueDate: '2027-04-01', label: 'Rent' });
  expect(await library.reconcileTimes()).toEqual(['2027-03-25 09:00']);
  expect(library.fakes.notifier.scheduled).toMatchObject([
    { recordId, title: 'Lease', body: 'Rent · Payment due in 7 days (Apr 1, 2027)' },
  ]);
});

test('an alert whose time has passed comes on the due date', async () => {
  await library.saveReminders({ dueDate: '2027-03-12' });
  expect(await library.reconcileTimes()).toEqual(['2027-03-12 09:00']);
  expect(library.fakes.notifier.scheduled[0]?.body).toBe('Expires today (Mar 12, 2027)');
});

test('nothing is scheduled after 09:00 on the due date, or for a reminder that is done', async () => {
  await library.saveReminders(
    { dueDate: '2027-03-08' },
    { dueDate: '2020-01-01' },
    { dueDate: '2028-01-01', done: true },
  );
  expect(await library.reconcileTimes()).toEqual([]);
});

test('an alert that has fired does not come again on the due date, after a relaunch and an edit too', async () => {
  const recordId = await library.saveReminders({ dueDate: '2027-04-01' });
  await library.reconcileTimes();
  library.advanceClockTo('2027-03-26T12:00');
  expect(await library.reconcileTimes()).toEqual([]);

  const { reminders } = await library.relaunch();
  const reminder = await library.readReminder(recordId);
  await reminders.saveReminder(recordId, createFormValues({ dueDate: '2027-04-01', label: 'Renamed' }), reminder);
  expect(await library.reconcileTimes()).toEqual([]);
});

test('choosing a shorter offset after an alert has fired gives another alert', async () => {
  const recordId = await library.saveReminders({ dueDate: '2027-04-01' });
  await library.reconcileTimes();
  library.advanceClockTo('2027-03-26T12:00');
  const reminder = await library.readReminder(recordId);
  await library.services.reminders.saveReminder(
    recordId,
    createFormValues({ dueDate: '2027-04-01', offsetDays: 1 }),
    reminder,
  );
  expect(await library.reconcileTimes()).toEqual(['2027-03-31 09:00']);
});

test('an alert that was missed without permission comes on the due date', async () => {
  library.fakes.notifier.permission = 'denied';
  await library.saveReminders({ dueDate: '2027-04-01' });
  expect(await library.reconcileTimes()).toEqual([]);
  library.advanceClockTo('2027-03-26T12:00');
  library.fakes.notifier.permission = 'granted';
  expect(await library.reconcileTimes()).toEqual(['2027-04-01 09:00']);
});

test('an alert that the system is late with is kept for an hour, then moves to the due date', async () => {
  await library.saveReminders({ dueDate: '2027-04-01' });
  await library.reconcileTimes();
  library.fakes.system.setTime(new Date('2027-03-25T09:20'));
  expect(await library.reconcileTimes()).toEqual(['2027-03-25 09:00']);
  library.fakes.system.setTime(new Date('2027-03-25T10:20'));
  expect(await library.reconcileTimes()).toEqual(['2027-04-01 09:00']);
});

test('a notification that the system lost before its time is scheduled again', async () => {
  await library.saveReminders({ dueDate: '2027-04-01' });
  await library.reconcileTimes();
  library.fakes.notifier.scheduled = [];
  expect(await library.reconcileTimes()).toEqual(['2027-03-25 09:00']);
});

test('repeats are scheduled ahead, up to 60', async () => {
  await library.saveReminders({ dueDate: '2027-03-31', repeat: 'monthly', offsetDays: 0 });
  const times = await library.reconcileTimes();
  expect(times).toHaveLength(60);
  expect(times.slice(0, 3)).toEqual(['2027-03-31 09:00', '2027-04-30 09:00', '2027-05-31 09:00']);
});

test('an overdue series alerts for its later occurrences', async () => {
  await library.saveReminders({ type: 'payment', dueDate: '2026-11-20', repeat: 'monthly' });
  expect((await library.reconcileTimes())[0]).toBe('2027-03-13 09:00');
});

test('completing an occurrence early cancels only its alert', async () => {
  const recordId = await library.saveReminders({ dueDate: '2027-03-20', repeat: 'monthly' });
  await library.reconcileTimes();
  const reminder = await library.readReminder(recordId);
  await library.services.reminders.setOccurrenceDone({ recordId, reminder, date: '2027-03-20' }, true);
  expect((await library.reconcileTimes())[0]).toBe('2027-04-13 09:00');
});

test('the next alert of a distant reminder outranks the repeats of another', async () => {
  await library.saveReminders({ dueDate: '2027-03-31', repeat: 'monthly' }, { dueDate: '2040-01-08' });
  const times = await library.reconcileTimes();
  expect([times.length, times.at(-1)]).toEqual([60, '2040-01-01 09:00']);
});

test('the later repeats of several series are chosen by date', async () => {
  await library.saveReminders(
    { dueDate: '2027-04-10', repeat: 'yearly', offsetDays: 0 },
    { dueDate: '2027-04-20', repeat: 'monthly', offsetDays: 0 },
  );
  const times = await library.reconcileTimes();
  expect(times.filter((time) => time.includes('-04-10'))).toHaveLength(5);
  expect([times.length, times.at(-1)]).toEqual([60, '2031-10-20 09:00']);
});

test('of many reminders, the 60 earliest alerts are scheduled, whatever their due dates', async () => {
  const dueDates = Array.from({ length: 100 }, (_, index) => addDays('2027-05-01', index % 20));
  for (let count = 0; count < 3; count++) {
    await library.saveReminders(...dueDates.map((dueDate) => ({ dueDate, offsetDays: 0 as const })));
  }
  await library.saveReminders({ dueDate: '2027-05-25', offsetDays: 30 });
  const times = await library.reconcileTimes();
  expect([times.length, times[0], times.at(-1)]).toEqual([60, '2027-04-25 09:00', '2027-05-04 09:00']);
});

test('an archived record keeps its alerts', async () => {
  await library.saveRecord({ title: 'Old lease', archived: true, reminders: [{ dueDate: '2027-04-01' }] });
  expect(await library.reconcileTimes()).toEqual(['2027-03-25 09:00']);
});

test('a run without a change cancels and schedules nothing', async () => {
  await library.saveReminders({ dueDate: '2027-04-01', repeat: 'monthly' });
  await library.reconcileTimes();
  library.fakes.notifier.calls = [];
  await library.reconcileTimes();
  expect(library.fakes.notifier.calls).toEqual([]);
});
