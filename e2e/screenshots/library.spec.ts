import { expect, test } from '../support/fixtures';

test('library with records', async ({ app, page, capture }) => {
  const getButton = (name: string) => page.getByRole('button', { name, exact: true });
  await app.open({ samples: ['idCard', 'lease', 'parking'], recognition: 'fake' });
  await expect(page.getByText('3 of 5')).toBeVisible();
  await capture('library-filled');

  await getButton('Archived').click();
  await expect(page.getByText('Nothing archived')).toBeVisible();
  await capture('library-empty-filter');

  await getButton('All').click();
  await app.evaluate(async ({ services, fakes, saveRecord, readSpecimen, setEntitlement, waitForIndexing }) => {
    await setEntitlement('lifetime');
    fakes.recognizer.defaultResult = new Error();
    const { id } = await saveRecord({
      title: 'Extended warranty and service agreement for the washing machine and the tumble dryer in the basement',
      category: 'Household appliances and their warranty',
      files: await Promise.all(['laptop-receipt.jpg', 'letter-de.jpg', 'insurance-policy.pdf'].map(readSpecimen)),
      reminders: [{ type: 'payment', dueDate: '2028-09-28' }],
    });
    await services.records.changeRecord(id, () => ({ isConflictCopy: true }));
    await waitForIndexing();
    fakes.recognizer.defaultResult = new Promise(() => {});
    await saveRecord({ title: 'Passport', category: 'Identity', files: [await readSpecimen('passport-page.jpg')] });
    const draft = await services.drafts.openNewDraft();
    await services.drafts.updateFields(draft.id, { title: 'Car insurance' });
  });
  await expect(page.getByText('Finish your draft')).toBeVisible();
  await capture('library-longest');

  await app.evaluate(({ services }) => void (services.library.listRecords = () => new Promise(() => {})));
  await getButton('Home').click();
  await expect(page.getByLabel('Loading')).toBeVisible();
  await capture('library-loading');

  await app.evaluate(({ services }) => void (services.library.listRecords = () => Promise.reject(new Error())));
  await getButton('Identity').click();
  await expect(getButton('Retry')).toBeVisible();
  await capture('library-error');

  await getButton('Edit categories').click();
  await expect(getButton('Delete Home')).toBeVisible();
  await capture('categories-filled');
  await getButton('Delete Home').click();
  await capture('categories-delete');
  await getButton('Cancel').click();
  await getButton('New category').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('home');
  await getButton('Create category').click();
  await expect(page.getByText('You already have')).toBeVisible();
  await capture('categories-form-error');
});

test('empty library', async ({ app, page, capture }) => {
  await app.open({ syncServerUrl: 'http://127.0.0.1:8000' });
  await expect(page.getByText('No records yet')).toBeVisible();
  await capture('library-empty');

  await app.navigate('/categories');
  await expect(page.getByText('No categories yet')).toBeVisible();
  await capture('categories-empty');

  await app.evaluate(({ services }) => {
    services.categories.listCategories = () => Promise.reject(new Error());
    services.context.events.emit('categoriesChanged');
  });
  await expect(page.getByText('Couldn’t load your categories')).toBeVisible();
  await capture('categories-error');
});
