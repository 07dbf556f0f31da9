import { screen, waitFor } from '@testing-library/react-native';

import { createReminder, openReminderLibrary } from '../../support/openReminderLibrary';
import { renderApp } from '../../support/renderApp';
import { enterText, pressByLabel, pressByText } from '../../support/screenActions';

async function openProposal() {
  const library = await openReminderLibrary({ isStarted: false });
  library.fakes.notifier.permission = 'undetermined';
  const { id } = await library.services.drafts.createDraft('assistant');
  const reminders = [createReminder({ dueDate: '2027-06-14', label: 'Policy ends' })];
  await library.services.drafts.updateFields(id, { title: 'Car insurance', reminders });
  return { id, app: await renderApp({ library, initialUrl: `/editor?draftId=${id}` }) };
}

test('a proposed reminder can be edited and another added before the draft is saved', async () => {
  const { app, id } = await openProposal();
  await pressByText('Policy ends');
  await enterText('Label (optional)', 'Cover ends');
  await pressByText('Yearly');
  await pressByText('Done');
  await screen.findByText('Expiry · Jun 14 · Yearly');
  await pressByText('Add reminder');
  await pressByLabel('Due date');
  await pressByLabel(/March 26/);
  await pressByText('Done');
  await screen.findByText('Mar 26');
  await pressByLabel('Save');
  await waitFor(() => expect(app.getPathname()).toBe(`/record/${id}`));
  expect((await app.services.records.getRecord(id))?.reminders).toMatchObject([
    { label: 'Cover ends', repeat: 'yearly' },
    { dueDate: '2027-03-26' },
  ]);
});

test('saving a draft with a reminder prompts for permission and schedules the alert', async () => {
  const { notifier } = (await openProposal()).app.fakes;
  await pressByLabel('Save');
  await waitFor(() => expect(notifier.scheduled).toHaveLength(1));
  expect(notifier.promptCount).toBe(1);
});

test('saving a draft whose reminder was removed does not prompt', async () => {
  const { app, id } = await openProposal();
  await pressByLabel('Remove Policy ends');
  await screen.findByText('No reminders for this record.');
  await pressByLabel('Save');
  await waitFor(() => expect(app.getPathname()).toBe(`/record/${id}`));
  expect(app.fakes.notifier.promptCount).toBe(0);
});
