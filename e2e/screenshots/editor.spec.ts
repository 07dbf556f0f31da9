import { expect, test } from '../support/fixtures';

test('editor', async ({ app, page, capture }) => {
  const getButton = (name: string) => page.getByRole('button', { name, exact: true });
  const getField = (name: string) => page.getByRole('textbox', { name });
  await app.open({ samples: ['idCard', 'lease'], recognition: 'fake' });
  await getButton('Add a record').click();
  await expect(getField('Title')).toBeVisible();
  await capture('editor-empty');

  await app.evaluate(({ fakes }) => fakes.picker.enqueueResult('denied'));
  await getButton('Camera').click();
  await getButton('Save').click();
  await expect(page.getByText('Enter a title.')).toBeVisible();
  await capture('editor-denied');

  await app.evaluate(async ({ fakes, readSpecimen }) => {
    const filenames = ['lease-3-pages.pdf', 'lease-photo.jpg', 'laptop-receipt.jpg'];
    fakes.picker.enqueueResult(await Promise.all(filenames.map(readSpecimen)));
  });
  await getButton('Choose a file').click();
  await getField('Note (optional)').fill('Rent goes out on the 15th. Tobias at Alder & Finch has the spare key.');
  await getButton('Category (optional)').click();
  await capture('editor-category');
  await page.getByRole('radio', { name: 'Home' }).click();
  await getField('Title').fill('Apartment lease');
  await expect(getButton('Files')).toBeEnabled();
  await capture('editor-filled');

  await getButton('Part 2 of 3, lease-photo.jpg').click();
  await capture('editor-part');
  await page.getByText('Move up').click();
  await getButton('Text').click();
  await getField('Your text').fill('Meter readings on moving in\nElectricity 48213\nWater 1907');
  await capture('editor-text');
  await getButton('Add to record').click();
  await expect(page.getByText('Parts · 4')).toBeAttached();

  await app.evaluate(async ({ fakes, readSpecimen }) => {
    fakes.disk.freeBytes = 100e6;
    fakes.picker.enqueueResult([await readSpecimen('insurance-policy.pdf')]);
  });
  await getButton('Files').click();
  await expect(page.getByText('A file wasn’t added')).toBeVisible();
  await capture('editor-refused');
  await getButton('Dismiss').click();
  await getButton('Save').click();
  await expect(page.getByText('Couldn’t save.')).toBeVisible();
  await capture('editor-save-error');

  await getButton('Close').click();
  await capture('editor-discard');
  await getButton('Keep editing').click();

  await app.evaluate(({ services }) => {
    services.drafts.saveDraft = (_id, onProgress) => {
      onProgress?.({ filename: 'lease-3-pages.pdf', fileNumber: 2, fileCount: 4, fraction: 0.6 });
      return new Promise(() => {});
    };
  });
  await getButton('Save').click();
  await expect(page.getByText('File 2 of 4')).toBeVisible();
  await capture('editor-saving');
});

test('editor that has not opened', async ({ app, page, capture }) => {
  await app.open({
    url: '/editor',
    beforeRender: ({ services }) => void (services.drafts.openNewDraft = () => new Promise(() => {})),
  });
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await capture('editor-loading');

  await app.navigate('/editor?recordId=deleted');
  await expect(page.getByText('This record has been deleted.')).toBeVisible();
  await capture('editor-error');
});
