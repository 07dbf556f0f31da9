import { screen, waitFor } from '@testing-library/react-native';

import type { RecordInput } from '../../../dev/samples/saveRecord';
import { openReminderLibrary } from '../../support/openReminderLibrary';
import { renderApp } from '../../support/renderApp';
import { enterText, pressByLabel, pressByText } from '../../support/screenActions';

const ALERTS_OFF = 'Alerts off – enable in Settings';

/** Opens Record Detail on 8 March 2027, before any permission prompt. */
async function openRecord(...reminders: NonNullable<RecordInput['reminders']>) {
  const library = await openReminderLibrary({ isStarted: false });
  library.fakes.notifier.permission = 'undetermined';
  const recordId = await library.saveReminders(...reminders);
  const app = await renderApp({ library, initialUrl: `/record/${recordId}` });
  return { app, recordId, notifier: app.fakes.notifier };
}

async function chooseDate(dayLabel: RegExp): Promise<void> {
  await pressByLabel('Due date');
  await pressByLabel(dayLabel);
}

async function addReminder(dayLabel: RegExp): Promise<void> {
  await pressByText('Add reminder');
  await chooseDate(dayLabel);
  await saveForm();
}

async function saveForm(): Promise<void> {
  await pressByLabel('Save');
  await waitFor(() => expect(screen.queryByLabelText('Due date')).not.toBeOnTheScreen());
}

test('the first reminder prompts for permission, and after a refusal is listed with the alerts-off banner', async () => {
  const { app, notifier } = await openRecord();
  notifier.promptAnswer = 'denied';
  await pressByText('Add reminder');
  await chooseDate(/March 26/);
  expect(await screen.findByText('We’ll ask to allow alerts when you save.')).toBeOnTheScreen();
  expect(notifier.promptCount).toBe(0);
  await saveForm();
  expect(notifier.promptCount).toBe(1);
  expect(await screen.findByText('Mar 26')).toBeOnTheScreen();
  expect(await screen.findByText(ALERTS_OFF)).toBeOnTheScreen();

  await pressByLabel('Back');
  await pressByLabel('Reminders');
  expect(await screen.findByLabelText('Expiry, Lease')).toBeOnTheScreen();
  await pressByText(ALERTS_OFF);
  await waitFor(() => expect(app.fakes.system.settingsOpenCount).toBe(1));
});

test('allowing the prompt schedules the alert', async () => {
  const { notifier } = await openRecord();
  await addReminder(/March 26/);
  await waitFor(() => expect(notifier.scheduled).toMatchObject([{ at: new Date('2027-03-19T09:00') }]));
  await waitFor(() => expect(screen.queryByText(ALERTS_OFF)).not.toBeOnTheScreen());
});

test('after one refusal on Android, only the banner prompts again', async () => {
  const { notifier } = await openRecord();
  notifier.promptAnswer = 'undetermined';
  await addReminder(/March 26/);
  await addReminder(/March 27/);
  expect(notifier.promptCount).toBe(1);
  notifier.promptAnswer = 'granted';
  await pressByText(ALERTS_OFF);
  await waitFor(() => expect(notifier.scheduled).toHaveLength(2));
});

test('a date ten years ahead takes five taps', async () => {
  await openRecord();
  await pressByText('Add reminder');
  await pressByLabel('Due date');
  await pressByText('March 2027');
  await pressByText('2037');
  await pressByText('Jun');
  await pressByLabel(/June 14, 2037/);
  expect(await screen.findByText(/^Alert on Sun, June 7, 2037 at 9:00/)).toBeOnTheScreen();
});

test('the form says when the alert time has passed', async () => {
  await openRecord();
  await pressByText('Add reminder');
  await chooseDate(/March 12/);
  expect(await screen.findByText(/^Alert on Fri, March 12 at 9:00/)).toBeOnTheScreen();
  expect(screen.getByText(/^The earlier alert time has passed/)).toBeOnTheScreen();
  await chooseDate(/March 8/);
  expect(await screen.findByText('No alert')).toBeOnTheScreen();
});

test('a missing date, and a past one unless it is an expiry, show an error at the field', async () => {
  await openRecord();
  await pressByText('Add reminder');
  await pressByLabel('Save');
  expect(await screen.findByText('Choose a due date.')).toBeOnTheScreen();
  await pressByText('Payment');
  await chooseDate(/March 2$/);
  expect(await screen.findByText(/^Choose today or a later date/)).toBeOnTheScreen();
  await pressByText('Expiry');
  expect(await screen.findByText(/the record shows as Expired/)).toBeOnTheScreen();
});

test('a failed save keeps the input, and closing then asks first', async () => {
  const { app } = await openRecord();
  jest.spyOn(app.services.records, 'changeRecord').mockRejectedValueOnce(new Error('Disk full.'));
  await pressByText('Add reminder');
  await chooseDate(/March 26/);
  await enterText('Label (optional)', 'Notice period');
  await pressByLabel('Save');
  expect(await screen.findByText('Couldn’t save this reminder')).toBeOnTheScreen();
  await pressByLabel('Close');
  expect(await screen.findByText('Discard')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Notice period', { includeHiddenElements: true })).toBeOnTheScreen();
});

test.each([
  ['marking it done', () => pressByLabel('Mark Expiry as done')],
  [
    'moving its date',
    async () => {
      await pressByText('Expiry');
      await chooseDate(/March 26/);
      await saveForm();
    },
  ],
])('Library flags a past expiry until %s', async (_name, clearFlag) => {
  await openRecord({ dueDate: '2027-03-02' });
  const queryFlag = () => screen.queryByText('Expired Mar 2', { includeHiddenElements: true });
  await waitFor(() => expect(queryFlag()).toBeOnTheScreen());
  await clearFlag();
  await waitFor(() => expect(queryFlag()).not.toBeOnTheScreen());
});

test('marking a series done moves it to the next occurrence, and Undo moves it back', async () => {
  await openRecord({ type: 'payment', dueDate: '2027-03-31', repeat: 'monthly', label: 'Rent' });
  await pressByLabel('Mark Rent as done');
  expect(await screen.findByText('Payment · Apr 30 · Monthly')).toBeOnTheScreen();
  await pressByText('Undo');
  expect(await screen.findByText('Payment · Mar 31 · Monthly')).toBeOnTheScreen();
});

test('an earlier completion can be undone from the form', async () => {
  await openRecord({ dueDate: '2027-01-31', repeat: 'monthly', completedThrough: '2027-03-31' });
  await pressByText('Expiry');
  await pressByText('Mark Mar 31 as not done');
  expect(await screen.findByText('Mar 31 · Monthly')).toBeOnTheScreen();
});

test('a reminder is deleted after confirmation', async () => {
  await openRecord({ dueDate: '2027-04-01', label: 'Notice period' });
  await pressByText('Notice period');
  await pressByText('Delete reminder');
  await pressByText('Delete');
  expect(await screen.findByText('No reminders for this record.')).toBeOnTheScreen();
});
