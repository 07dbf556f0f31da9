import { FlashList } from '@shopify/flash-list';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import * as thumbnailFanModule from '@/components/common/ThumbnailFan';
import { LIBRARY_PAGE_SIZE } from '@/services/records/libraryService';

import { saveRecord } from '../../../dev/samples/saveRecord';
import { openTestLibrary } from '../../support/openTestLibrary';
import { renderApp } from '../../support/renderApp';
import { pressByLabel, pressByText } from '../../support/screenActions';
import { createJpeg, createTextFile } from '../../support/testFiles';

test('a fresh install shows the empty state, which opens the editor', async () => {
  await renderApp();
  expect(await screen.findByText('No records yet')).toBeOnTheScreen();
  expect(screen.getByText('0 of 5')).toBeOnTheScreen();

  await pressByLabel('Add a record');
  expect(await screen.findByText('New record')).toBeOnTheScreen();
});

test('a row shows the title, category, part count, next reminder and index badge', async () => {
  const library = await openTestLibrary();
  library.fakes.recognizer.defaultResult = 'Identity card of Mara Ellery';
  const files = [await createJpeg('front'), await createJpeg('back')];
  await library.saveRecord({ title: 'ID', category: 'Identity', files, reminders: [{ dueDate: '2099-06-14' }] });
  await library.waitForIndexing();
  await renderApp({ library });

  const row = await screen.findByRole('button', { name: /^ID/ });
  for (const text of [/Identity/, /2 parts/, /Expires .*2099/, /Done/]) expect(row).toHaveTextContent(text);
});

test('the badge goes from Pending to Done without a reload', async () => {
  const app = await renderApp();
  let finishRecognition = (_text: string) => {};
  app.fakes.recognizer.defaultResult = new Promise((resolve) => (finishRecognition = resolve));
  await saveRecord(app.services, { title: 'Receipt', files: [await createJpeg('Total')] });
  await screen.findByText('Pending');

  finishRecognition('Total amount paid');
  expect(await screen.findByText('Done')).toBeOnTheScreen();
});

describe('filters', () => {
  async function renderMixedLibrary() {
    const library = await openTestLibrary();
    await library.saveRecord({ title: 'Lease', category: 'Home' });
    await library.saveRecord({ title: 'Passport', category: 'Identity' });
    await library.saveRecord({ title: 'Old lease', category: 'Home', archived: true });
    const app = await renderApp({ library });
    await screen.findByText('Passport');
    return app;
  }

  /** The chips come before the rows, whose badges have the same text. */
  async function selectFilter(name: string) {
    await waitFor(() => expect(screen.getAllByText(name).length).toBeGreaterThan(1));
    fireEvent.press(screen.getAllByText(name)[0]!);
  }

  test('All and the counter leave out archived records', async () => {
    await renderMixedLibrary();
    expect(screen.queryByText('Old lease')).not.toBeOnTheScreen();
    expect(screen.getByText('2 of 5')).toBeOnTheScreen();
  });

  test('Archived lists only archived records', async () => {
    await renderMixedLibrary();
    await pressByText('Archived');
    expect(await screen.findByText('Old lease')).toBeOnTheScreen();
    expect(screen.queryByText('Passport')).not.toBeOnTheScreen();
  });

  test('a category lists only its records', async () => {
    await renderMixedLibrary();
    await selectFilter('Home');
    expect(await screen.findByText('Lease')).toBeOnTheScreen();
    expect(screen.queryByText('Passport')).not.toBeOnTheScreen();
  });

  test('deleting the selected category returns to All', async () => {
    const app = await renderMixedLibrary();
    await selectFilter('Home');
    await screen.findByText('Lease');

    const [home] = await app.services.categories.listCategories();
    await app.services.categories.deleteCategory(home!.id);
    expect(await screen.findByText('Passport')).toBeOnTheScreen();
  });
});

test('Full Access shows the count without a limit', async () => {
  const library = await openTestLibrary({ hasFullAccess: true });
  await library.saveRecord({ title: 'Lease' });
  await renderApp({ library });
  expect(await screen.findByText('1 record')).toBeOnTheScreen();
});

test('a conflict copy is marked', async () => {
  const library = await openTestLibrary();
  const { id } = await library.saveRecord({ title: 'Lease' });
  await library.services.records.changeRecord(id, () => ({ isConflictCopy: true }));
  await renderApp({ library });
  expect(await screen.findByText('Conflict copy')).toBeOnTheScreen();
});

test('later pages load only when the list is scrolled towards its end', async () => {
  const library = await openTestLibrary({ hasFullAccess: true });
  const recordCount = 2 * LIBRARY_PAGE_SIZE + 5;
  for (let index = 0; index < recordCount; index++) await library.saveRecord({ title: `Record ${index}` });
  await renderApp({ library });
  await screen.findByText(`Record ${recordCount - 1}`);
  const getList = () => screen.UNSAFE_getByType(FlashList as never);
  expect(getList().props.data.length).toBeLessThan(recordCount);

  await waitFor(() => {
    fireEvent(getList(), 'endReached');
    expect(getList().props.data.length).toBe(recordCount);
  });
});

test('a failed load offers Retry', async () => {
  const library = await openTestLibrary();
  await library.saveRecord({ title: 'Lease', archived: true });
  const app = await renderApp({ library });
  await screen.findByText('Everything is archived');
  jest.spyOn(app.services.library, 'listRecords').mockRejectedValueOnce(new Error('SQLITE_IOERR'));

  await pressByText('Archived');
  await screen.findByText('Couldn’t load your records');
  await pressByLabel('Retry');
  expect(await screen.findByText('Lease')).toBeOnTheScreen();
});

describe('row rendering', () => {
  async function renderTwoRecords() {
    const fanSpy = jest.spyOn(thumbnailFanModule, 'ThumbnailFan');
    const library = await openTestLibrary();
    const lease = await library.saveRecord({ title: 'Lease', files: [createTextFile('Rent')] });
    await library.saveRecord({ title: 'Passport', files: [createTextFile('Number')] });
    await library.waitForIndexing();
    const app = await renderApp({ library });
    await screen.findByText('Passport');
    fanSpy.mockClear();
    const getRenderedPartIds = () => new Set(fanSpy.mock.calls.map(([{ parts }]) => (parts[0] as { id?: string }).id));
    return { app, lease, getRenderedPartIds };
  }

  test('changing one record re-renders only its row', async () => {
    const { app, lease, getRenderedPartIds } = await renderTwoRecords();
    await app.services.records.changeRecord(lease.id, () => ({ isConflictCopy: true }));
    await screen.findByText('Conflict copy');
    expect(getRenderedPartIds()).toEqual(new Set([lease.parts[0]!.id]));
  });

  test('adding a record does not re-render the rows that it shifts', async () => {
    const { app, getRenderedPartIds } = await renderTwoRecords();
    const receipt = await saveRecord(app.services, { title: 'Receipt', files: [createTextFile('Total')] });
    await screen.findByText('3 of 5');
    await screen.findByText('Receipt');
    expect(getRenderedPartIds()).toEqual(new Set([receipt.parts[0]!.id]));
  });
});
