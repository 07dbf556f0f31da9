import { act, screen, waitFor } from '@testing-library/react-native';

import type { RecordInput } from '../../../dev/samples/saveRecord';
import { openReminderLibrary } from '../../support/openReminderLibrary';
import { renderApp } from '../../support/renderApp';
import { pressByLabel, pressByText } from '../../support/screenActions';
import { simulateAbsence } from '../../support/simulateAbsence';

const ALERTS_OFF = 'Alerts off – enable in Settings';
const RENT = { type: 'payment', dueDate: '2027-03-15', repeat: 'monthly', label: 'Rent' } as const;

/** Opens the tab on 8 March 2027. */
async function openTab(
  reminders: NonNullable<RecordInput['reminders']>,
  permission: 'granted' | 'undetermined' = 'granted',
) {
  const library = await openReminderLibrary({ isStarted: false });
  library.fakes.notifier.permission = permission;
  const recordId = await library.saveReminders(...reminders);
  return { recordId, app: await renderApp({ library, initialUrl: '/reminders' }) };
}

test('the calendar marks both dates, and tapping one lists its reminders', async () => {
  await openTab([RENT, { type: 'renewal', dueDate: '2027-03-26', label: 'Decide' }]);
  await pressByLabel('Calendar');
  await screen.findByLabelText('Mon, March 15, 1 reminder');
  expect(screen.getAllByLabelText(/\d reminder/)).toHaveLength(2);
  await pressByLabel('Fri, March 26, 1 reminder');
  expect(await screen.findByLabelText('Decide, Renewal · Lease')).toBeOnTheScreen();
  expect(screen.queryByText('Rent')).not.toBeOnTheScreen();
});

test('a later month shows a repeat, and one tap returns to today', async () => {
  await openTab([RENT]);
  await pressByLabel('Calendar');
  await pressByLabel('Next month');
  await pressByLabel('Thu, April 15, 1 reminder');
  expect(await screen.findByText('Rent')).toBeOnTheScreen();
  await pressByText('Go to today');
  expect(await screen.findByLabelText('Today, Mon, March 8')).toBeSelected();
});

test('the list groups by date, keeps overdue reminders, and opens the record', async () => {
  const { app, recordId } = await openTab([
    RENT,
    { dueDate: '2027-03-15' },
    { dueDate: '2027-03-02', label: 'Policy' },
  ]);
  await screen.findByLabelText('Policy, Expiry · Lease, Expired');
  const headings = screen.getAllByText(/March \d+$|days/).map((heading) => heading.props.children);
  expect(headings).toEqual(['Tue, March 2', '6 days ago', 'Mon, March 15', 'In 7 days']);
  await pressByText('Rent');
  await waitFor(() => expect(app.getPathname()).toBe(`/record/${recordId}`));
});

test('a reminder becomes overdue when the app returns on a later day', async () => {
  const { app } = await openTab([RENT]);
  await screen.findByText('In 7 days');
  act(() => simulateAbsence(app.fakes.system, 8 * 24 * 60 * 60 * 1000));
  expect(await screen.findByText('Overdue')).toBeOnTheScreen();
});

test('on a phone that was never asked, the banner prompts and then disappears', async () => {
  const { app } = await openTab([RENT], 'undetermined');
  await pressByText(ALERTS_OFF);
  await waitFor(() => expect(screen.queryByText(ALERTS_OFF)).not.toBeOnTheScreen());
  expect([app.fakes.notifier.promptCount, app.fakes.system.settingsOpenCount]).toEqual([1, 0]);
});

test('without reminders there is no banner, and the empty state leads to Library', async () => {
  const { app } = await openTab([], 'undetermined');
  await screen.findByText('No reminders yet');
  expect(screen.queryByText(ALERTS_OFF)).not.toBeOnTheScreen();
  await pressByText('Choose a record');
  await waitFor(() => expect(app.getPathname()).toBe('/'));
});

test('a day that fails to load can be retried', async () => {
  const { app } = await openTab([{ dueDate: '2027-03-08', label: 'Policy' }]);
  jest.spyOn(app.services.reminders, 'listOnDate').mockRejectedValueOnce(new Error('I/O error.'));
  await pressByLabel('Calendar');
  await pressByText('Retry');
  expect(await screen.findByText('Policy')).toBeOnTheScreen();
});
