import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { openTestLibrary } from '../../support/openTestLibrary';
import { renderApp } from '../../support/renderApp';
import { pressByLabel, pressByText } from '../../support/screenActions';
import { simulateAbsence } from '../../support/simulateAbsence';

const NOTE = 'Flat 4B';

async function openLibraryWithRecord() {
  const library = await openTestLibrary();
  const { id } = await library.saveRecord({ title: 'Lease', note: NOTE });
  return { library, id, ...library.fakes };
}

test('a tap opens its record', async () => {
  const { library, id, notifier } = await openLibraryWithRecord();
  await renderApp({ library });
  await screen.findByText('Lease');
  act(() => notifier.tapNotification(id));
  expect(await screen.findByText(NOTE)).toBeOnTheScreen();
});

test('a tap hides an open sheet until its screen is shown again', async () => {
  const { library, id, notifier } = await openLibraryWithRecord();
  await renderApp({ library, initialUrl: '/categories' });
  await pressByText('New category');
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Travel');

  act(() => notifier.tapNotification(id));
  expect(await screen.findByText(NOTE)).toBeOnTheScreen();
  expect(screen.queryByDisplayValue('Travel')).not.toBeOnTheScreen();

  await pressByLabel('Back');
  expect(await screen.findByDisplayValue('Travel')).toBeOnTheScreen();
});

test('a tap that launches the app opens its record above Library', async () => {
  const { library, id, notifier } = await openLibraryWithRecord();
  notifier.tapNotification(id);
  const app = await renderApp({ library });
  expect(await screen.findByText(NOTE)).toBeOnTheScreen();
  await pressByLabel('Back');
  await waitFor(() => expect(app.getPathname()).toBe('/'));
});

test('a tap that launches a locked app opens its record after unlocking', async () => {
  const { library, id, authenticator, notifier } = await openLibraryWithRecord();
  await library.services.lock.setEnabled(true, 'Confirm');
  authenticator.result = 'failed';
  notifier.tapNotification(id);
  await renderApp({ library });
  await screen.findByText('Retry');
  expect(screen.queryByText(NOTE, { includeHiddenElements: true })).not.toBeOnTheScreen();
  authenticator.result = 'succeeded';
  await pressByText('Retry');
  expect(await screen.findByText(NOTE)).toBeOnTheScreen();
});

test('a tap waits while the running app is locked', async () => {
  const { library, id, authenticator, notifier, system } = await openLibraryWithRecord();
  await library.services.lock.setEnabled(true, 'Confirm');
  const app = await renderApp({ library });
  await screen.findByText('Lease');
  authenticator.result = 'failed';
  act(() => simulateAbsence(system, 120_000));
  act(() => notifier.tapNotification(id));
  await screen.findByText('Retry');
  expect(app.getPathname()).toBe('/');
  authenticator.result = 'succeeded';
  await pressByText('Retry');
  expect(await screen.findByText(NOTE)).toBeOnTheScreen();
});

test('a tap for a deleted record says so', async () => {
  const { library, id, notifier } = await openLibraryWithRecord();
  await library.services.records.deleteRecord(id);
  notifier.tapNotification(id);
  await renderApp({ library });
  expect(await screen.findByText(/deleted/)).toBeOnTheScreen();
});
