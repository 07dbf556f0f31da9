import { takeConsoleProblems } from '../../support/consoleProblems';
import { createFormValues, openReminderLibrary, type ReminderLibrary } from '../../support/openReminderLibrary';
import { setTimeZone } from '../../support/setTimeZone';
import { simulateAbsence } from '../../support/simulateAbsence';
import { waitUntil } from '../../support/waitUntil';

const ALERT_TIMES = ['2027-03-25 09:00'];

let library: ReminderLibrary;
let notifier: ReminderLibrary['fakes']['notifier'];
let recordId: string;

beforeEach(async () => {
  setTimeZone('Europe/Berlin');
  library = await openReminderLibrary();
  notifier = library.fakes.notifier;
  recordId = await library.saveReminders({ type: 'payment', dueDate: '2027-04-01', label: 'Rent' });
  await library.reconcileTimes();
});

const waitForTimes = (expected: string[]) => waitUntil(() => expect(library.getScheduledTimes()).toEqual(expected));
const setLockEnabled = (isEnabled: boolean) => library.services.lock.setEnabled(isEnabled, 'Confirm');

describe('runs', () => {
  test('after a change', async () => {
    await library.services.reminders.deleteReminder(recordId, (await library.readReminder(recordId)).id);
    await waitForTimes([]);
  });

  test('after a change from sync', async () => {
    notifier.scheduled = [];
    library.services.context.events.emit('recordsChanged', { recordIds: [recordId], source: 'sync' });
    await waitForTimes(ALERT_TIMES);
  });

  test('at launch', async () => {
    notifier.scheduled = [];
    await library.relaunch();
    await waitForTimes(ALERT_TIMES);
  });

  test('on foreground, which picks up a permission granted in the system settings', async () => {
    notifier.permission = 'denied';
    await library.reconcileTimes();
    notifier.permission = 'granted';
    simulateAbsence(library.fakes.system, 1000);
    await waitForTimes(ALERT_TIMES);
  });

  test('on foreground, which moves alerts to 09:00 in a new time zone', async () => {
    setTimeZone('Asia/Tokyo');
    expect(library.getScheduledTimes()).toEqual(['2027-03-25 17:00']);
    simulateAbsence(library.fakes.system, 1000);
    await waitForTimes(ALERT_TIMES);
  });

  test('one at a time, with waiting runs merged, and without delaying a save', async () => {
    let releaseRun = () => {};
    const blocker = new Promise<'granted'>((resolve) => (releaseRun = () => resolve('granted')));
    const getPermission = jest.spyOn(notifier, 'getPermission').mockReturnValueOnce(blocker);
    for (const dueDate of ['2027-05-08', '2027-06-08', '2027-07-08']) {
      await library.services.reminders.saveReminder(recordId, createFormValues({ dueDate }));
    }
    const times = library.reconcileTimes();
    releaseRun();
    expect(await times).toEqual([...ALERT_TIMES, '2027-05-01 09:00', '2027-06-01 09:00', '2027-07-01 09:00']);
    expect(getPermission).toHaveBeenCalledTimes(2);
  });

  test('again after a failure', async () => {
    notifier.scheduled = [];
    jest.spyOn(notifier, 'schedule').mockRejectedValueOnce(new Error('Alarm limit reached.'));
    expect(await library.reconcileTimes()).toEqual([]);
    expect(takeConsoleProblems()).toEqual([expect.stringContaining('Reconciling notifications failed')]);
    expect(await library.reconcileTimes()).toEqual(ALERT_TIMES);
  });
});

test('an alert that has fired does not fire again after travelling west on the same day', async () => {
  library.advanceClockTo('2027-03-25T10:00');
  setTimeZone('America/New_York');
  expect(await library.reconcileTimes()).toEqual([]);
});

test('renaming a record renames its notifications', async () => {
  const { drafts } = library.services;
  await drafts.updateFields((await drafts.openEditDraft(recordId)).id, { title: 'Apartment' });
  await drafts.saveDraft(recordId);
  await waitUntil(() => expect(notifier.scheduled).toMatchObject([{ title: 'Apartment' }]));
});

test('deleting a record cancels and dismisses its notifications, and no others', async () => {
  await library.services.reminders.saveReminder(recordId, createFormValues({ dueDate: '2028-01-01' }));
  const otherId = await library.saveReminders({ dueDate: '2027-04-01' });
  await library.reconcileTimes();
  library.advanceClockTo('2027-03-26T12:00');
  await library.services.records.deleteRecord(recordId);
  await waitUntil(() => expect(notifier.delivered).toMatchObject([{ recordId: otherId }]));
  expect(notifier.scheduled).toEqual([]);
});

describe('with the lock', () => {
  test('on, a notification names no record, label or type, in its payload either', async () => {
    await setLockEnabled(true);
    await waitUntil(() => expect(notifier.scheduled).toMatchObject([{ recordId, title: 'Reminder' }]));
    expect(JSON.stringify(notifier.scheduled)).not.toMatch(/lease|rent|payment/i);
  });

  test('turned off, notifications name their record again', async () => {
    await setLockEnabled(true);
    await library.reconcileTimes();
    await setLockEnabled(false);
    await waitUntil(() => expect(notifier.scheduled).toMatchObject([{ title: 'Lease' }]));
  });

  test('turned on, delivered notifications that name a record are dismissed', async () => {
    library.advanceClockTo('2027-03-26T12:00');
    expect(notifier.delivered).toHaveLength(1);
    await setLockEnabled(true);
    await waitUntil(() => expect(notifier.delivered).toEqual([]));
  });

  test('on, delivered notifications that name nothing stay', async () => {
    await setLockEnabled(true);
    await library.reconcileTimes();
    library.advanceClockTo('2027-03-26T12:00');
    await library.reconcileTimes();
    expect(notifier.delivered).toHaveLength(1);
  });
});
