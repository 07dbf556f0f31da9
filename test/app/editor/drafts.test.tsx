import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { openTestLibrary } from '../../support/openTestLibrary';
import { renderApp } from '../../support/renderApp';
import { enterText, pressByLabel, pressByText } from '../../support/screenActions';
import { createTextFile } from '../../support/testFiles';

async function renderFilledEditor() {
  const app = await renderApp();
  await pressByLabel('Add a record');
  await enterText('Title', 'Lease');
  app.fakes.picker.enqueueResult([createTextFile('Rent')]);
  await pressByText('Files');
  await screen.findByText('note.txt');
  return app;
}

test.each([
  ['Title', '   ', 'Enter a title.'],
  ['Title', 'x'.repeat(121), 'Use up to 120 characters.'],
  ['Note (optional)', 'x'.repeat(20_001), 'A note holds up to 20,000 characters. Add longer text as a part.'],
])('invalid input in %s is refused beside the field (case %#)', async (label, text, expectedMessage) => {
  const app = await renderApp({ initialUrl: '/editor' });
  await enterText(label, text);
  await pressByLabel('Save');
  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect((await app.services.library.getUsage()).activeCount).toBe(0);
});

test('a double tap on Save creates one record and one screen', async () => {
  const app = await renderFilledEditor();
  const saveButton = screen.getByLabelText('Save');
  fireEvent.press(saveButton);
  fireEvent.press(saveButton);

  await screen.findByLabelText('Edit');
  await pressByLabel('Back');
  expect(await screen.findByText('1 of 5')).toBeOnTheScreen();
  expect(app.getPathname()).toBe('/');
  expect(app.fakes.system.haptics).toEqual(['success']);
});

test('a failed save says why, keeps the input and can be repeated', async () => {
  const app = await renderFilledEditor();
  jest.spyOn(app.adapters.files, 'copyFile').mockRejectedValueOnce(new Error('ENOSPC'));
  await pressByLabel('Save');
  expect(await screen.findByText(/Couldn’t make an exact copy of “note.txt”/)).toBeOnTheScreen();

  await pressByLabel('Save');
  expect(await screen.findByText(/^1 part · Added/)).toBeOnTheScreen();
});

test('a category created in the picker is saved on the record', async () => {
  const app = await renderFilledEditor();
  await pressByLabel('Category (optional)');
  await pressByLabel('New category');
  await enterText('Name', 'Home');
  await pressByLabel('Create category');
  await screen.findByText('Home');
  await pressByLabel('Save');

  await screen.findByText('Record saved');
  expect((await app.services.library.listRecords({ type: 'all' })).records).toMatchObject([
    { category: { name: 'Home' } },
  ]);
});

test('an edit returns to the record, which shows the change', async () => {
  const library = await openTestLibrary();
  await library.saveRecord({ title: 'Lease', note: 'Flat 4B', category: 'Home' });
  await renderApp({ library });
  await pressByText('Lease');
  await pressByLabel('Edit');
  await enterText('Note (optional)', 'Flat 5C');
  await pressByLabel('Category (optional)');
  await pressByText('No category');
  await pressByLabel('Save');

  expect(await screen.findByText('Flat 5C')).toBeOnTheScreen();
  expect(screen.queryByText('Home')).not.toBeOnTheScreen();
  await pressByLabel('Back');
  expect(await screen.findByText('1 of 5')).toBeOnTheScreen();
});

describe('closing the editor', () => {
  test('does not ask when nothing changed', async () => {
    await renderApp();
    await pressByLabel('Add a record');
    await screen.findByLabelText('Title');
    await pressByLabel('Close');
    expect(await screen.findByText('No records yet')).toBeOnTheScreen();
  });

  test('asks on system back too, and Keep editing keeps the input', async () => {
    const app = await renderFilledEditor();
    router.back();
    await pressByLabel('Keep editing');
    await waitFor(() => expect(screen.queryByText('Discard changes?')).not.toBeOnTheScreen());
    expect(app.getPathname()).toBe('/editor');
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Lease');
  });

  test('Discard removes the draft and its files', async () => {
    const app = await renderFilledEditor();
    const [draft] = await app.services.drafts.listKeptDrafts();
    await pressByLabel('Close');
    await pressByLabel('Discard');

    await screen.findByText('No records yet');
    await waitFor(async () => expect(await app.adapters.files.getFileSize(draft!.parts[0]!.uri)).toBeNull());
    await waitFor(() => expect(screen.queryByText('Finish your draft')).not.toBeOnTheScreen());
  });

  test('Finish later leaves a notice in Library', async () => {
    await renderFilledEditor();
    await pressByLabel('Close');
    await pressByLabel('Finish later');
    expect(await screen.findByText('Finish your draft')).toBeOnTheScreen();
  });
});

test('after a kill, Library leads back to the draft with its fields and parts', async () => {
  const app = await renderFilledEditor();
  await app.relaunch();
  await pressByText('Finish your draft');

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Lease');
  expect(screen.getByText('note.txt')).toBeOnTheScreen();
});

test('at the free limit, Save opens the paywall and keeps the draft', async () => {
  const library = await openTestLibrary();
  for (let index = 1; index <= 5; index++) await library.saveRecord({ title: `Record ${index}` });
  const app = await renderApp({ library });
  await screen.findByText('5 of 5');
  await pressByLabel('Add a record');
  await enterText('Title', 'Sixth');
  await pressByLabel('Save');

  await waitFor(() => expect(app.getPathname()).toBe('/paywall'));
  router.back();
  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Sixth');
  expect((await app.services.library.getUsage()).activeCount).toBe(5);
});

test('a suggested category is shown, and created on Save', async () => {
  const app = await renderApp();
  const { id } = await app.services.drafts.createDraft('assistant');
  await app.services.drafts.updateFields(id, { title: 'Camera receipt', newCategoryName: 'Receipts' });
  router.push({ pathname: '/editor', params: { draftId: id } });

  expect(await screen.findByText('Receipts')).toBeOnTheScreen();
  await pressByLabel('Save');
  await screen.findByText('Record saved');
  expect(await app.services.categories.listCategories()).toMatchObject([{ name: 'Receipts', recordCount: 1 }]);
});

test('editing a deleted record says so, without Retry', async () => {
  await renderApp({ initialUrl: '/editor?recordId=deleted' });
  expect(await screen.findByText('This record has been deleted.')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Retry')).not.toBeOnTheScreen();
});
