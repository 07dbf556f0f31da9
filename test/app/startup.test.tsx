import { fireEvent, screen } from '@testing-library/react-native';
import { readFileSync, writeFileSync } from 'node:fs';

import { takeConsoleProblems } from '../support/consoleProblems';
import { listStoredFiles } from '../support/libraryFiles';
import { openTestLibrary } from '../support/openTestLibrary';
import { renderApp } from '../support/renderApp';
import { createTextFile } from '../support/testFiles';

async function openLibraryWithLease() {
  const library = await openTestLibrary();
  const record = await library.saveRecord({ title: 'Lease', files: [createTextFile('Rent')] });
  await library.waitForIndexing();
  return { library, record };
}

test('a damaged database shows the recovery screen, and nothing is wiped', async () => {
  const { library, record } = await openLibraryWithLease();
  await library.close();
  writeFileSync(library.adapters.databasePath, 'not a database');

  await renderApp({ library, waitsForServices: false });

  expect(await screen.findByText('Couldn’t open your library')).toBeOnTheScreen();
  expect(takeConsoleProblems()).toHaveLength(1);
  expect(readFileSync(library.adapters.databasePath, 'utf8')).toBe('not a database');
  expect(listStoredFiles(library.adapters.files)).toEqual([record.parts[0]?.localPath]);
});

test('Try again opens the library once the fault is gone', async () => {
  const { library } = await openLibraryWithLease();
  jest.spyOn(library.adapters, 'openSqlite').mockRejectedValueOnce(new Error('SQLITE_FULL'));
  await renderApp({ library, waitsForServices: false });

  fireEvent.press(await screen.findByText('Retry'));

  expect(await screen.findByText('Lease')).toBeOnTheScreen();
  expect(takeConsoleProblems()).toHaveLength(1);
});

test('a library from a later release asks for an update', async () => {
  const { library } = await openLibraryWithLease();
  await library.services.context.database.executeScript('PRAGMA user_version = 999');

  await renderApp({ library, waitsForServices: false });

  expect(await screen.findByText(/A newer version of Sheaf saved this library/)).toBeOnTheScreen();
  expect(takeConsoleProblems()).toHaveLength(1);
});

test('a screen that fails to render leads back to Library', async () => {
  const { library, record } = await openLibraryWithLease();
  const app = await renderApp({ library });
  jest.spyOn(app.services.records, 'getRecord').mockResolvedValue({ ...record, parts: null as never });
  fireEvent.press(await screen.findByText('Lease'));

  fireEvent.press(await screen.findByText('Go to Library'));

  expect(app.getPathname()).toBe('/');
  expect(takeConsoleProblems()).not.toEqual([]);
});

test('an unknown link leads back to Library', async () => {
  await renderApp({ initialUrl: '/unknown' });
  fireEvent.press(await screen.findByText('Go to Library'));
  expect(await screen.findByText('No records yet')).toBeOnTheScreen();
});
