import { expect, test } from '../support/fixtures';

test('reminders list and calendar', async ({ app, page, capture }) => {
  const getButton = (name: string | RegExp) => page.getByRole('button', { name, exact: true });
  await app.open({ samples: true, url: '/reminders', recognition: 'fake' });
  await expect(page.getByText('Alerts off – enable in Settings')).toBeVisible();
  await expect(page.getByText('Expired', { exact: true })).toBeVisible();
  await capture('reminders-list-alerts-off');

  await getButton(/^Alerts off/).click();
  await app.evaluate(({ saveRecord }) =>
    saveRecord({
      title: 'Extended warranty and service agreement for the washing machine and the tumble dryer in the basement',
      reminders: [
        {
          type: 'payment',
          dueDate: '2027-01-04',
          repeat: 'monthly',
          label: 'Pay the monthly installment to the dealer before the late fee',
        },
        { type: 'renewal', dueDate: '2027-01-28', repeat: 'yearly', label: 'Service visit' },
      ],
    }),
  );
  await expect(page.getByText('Overdue')).toBeVisible();
  await capture('reminders-list-longest');

  await page.getByRole('radio', { name: 'Calendar' }).click();
  await expect(page.getByText('Nothing is due on this day.')).toBeVisible();
  await capture('reminders-calendar-today');
  await getButton(/January 28, 2 reminders/).click();
  await expect(page.getByText('Service visit')).toBeInViewport({ ratio: 1 });
  await capture('reminders-calendar-day');
  await getButton('Next month').click();
  await expect(getButton(/February 4, 1 reminder/)).toBeVisible();
  await capture('reminders-calendar-next-month');

  await app.evaluate(({ services }) => {
    services.reminders.listUpcoming = () => Promise.reject(new Error());
  });
  await page.getByRole('radio', { name: 'List' }).click();
  await expect(page.getByText('Couldn’t load your reminders')).toBeVisible();
  await capture('reminders-error');

  await page.getByRole('radio', { name: 'Calendar' }).click();
  await app.evaluate(({ services }) => {
    services.reminders.listUpcoming = () => new Promise(() => {});
  });
  await page.getByRole('radio', { name: 'List' }).click();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await capture('reminders-loading');
});

test('reminder form', async ({ app, page, capture }) => {
  const getButton = (name: string | RegExp) => page.getByRole('button', { name, exact: true });
  const getRadio = (name: string) => page.getByRole('radio', { name });
  await app.open({ samples: true, recognition: 'fake' });
  await expect(page.getByText(/^Expires/).first()).toBeVisible();
  await capture('reminders-library');
  await app.navigate(`/record/${(await app.getSample('lease')).id}`);
  await getButton('Add reminder').click();
  await expect(page.getByText('Choose a date')).toBeVisible();
  await capture('reminders-form-new');

  await getRadio('Payment').click();
  await getButton('Due date').click();
  await getButton(/January 4$/).click();
  await expect(page.getByText(/^Choose today or a later date/)).toBeVisible();
  await capture('reminders-form-past-date');

  await getButton('Due date').click();
  await capture('reminders-picker-days');
  await getButton('January 2027').click();
  await capture('reminders-picker-years');
  await getButton('2037').click();
  await capture('reminders-picker-months');
  await getButton('Jun').click();
  await getButton(/June 14, 2037/).click();
  await getRadio('Expiry').click();
  await getRadio('30 days').click();
  await page.getByRole('textbox', { name: 'Label (optional)' }).fill('Lease ends');
  await page.getByText(/^Alert on/).scrollIntoViewIfNeeded();
  await capture('reminders-form-filled');

  await app.evaluate(({ fakes }) => void (fakes.notifier.promptAnswer = 'denied'));
  await getButton('Save').click();
  await getButton('Mark Rent as done').click();
  await getButton('Mark Lease ends as done').scrollIntoViewIfNeeded();
  await expect(getButton('Undo')).toBeVisible();
  await page.getByText('Reminder saved').waitFor({ state: 'hidden' });
  await getButton(/^Alerts off/).scrollIntoViewIfNeeded();
  await capture('reminders-record');

  await getButton(/^Rent/).click();
  await getButton('Delete reminder').scrollIntoViewIfNeeded();
  await capture('reminders-form-edit');
  await getButton('Delete reminder').click();
  await capture('reminders-form-delete');
});

test('no reminders, and those of a draft', async ({ app, page, capture }) => {
  await app.open({ url: '/reminders' });
  await expect(page.getByText('No reminders yet')).toBeVisible();
  await capture('reminders-empty');

  const draftId = await app.evaluate(async ({ services: { drafts } }) => {
    const { id } = await drafts.createDraft('assistant');
    const schedule = { type: 'renewal', dueDate: '2027-01-20', offsetDays: 30, repeat: 'yearly' } as const;
    const reminder = { ...schedule, id: 'proposed', label: 'Policy renews', done: false, completedThrough: null };
    await drafts.updateFields(id, { title: 'Car insurance', reminders: [reminder] });
    return id;
  });
  await app.navigate(`/editor?draftId=${draftId}`);
  await page.getByText('Policy renews').scrollIntoViewIfNeeded();
  await capture('reminders-draft');
  await page.getByText('Policy renews').click();
  await expect(page.getByText(/^Alert on/)).toBeVisible();
  await capture('reminders-draft-sheet');

  await app.relaunch('/reminder?recordId=deleted');
  await expect(page.getByText('Reminder not found')).toBeVisible();
  await capture('reminders-form-not-found');
});
