import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createErrorResponse } from '../../fakes/syncServer/fakeAccount';
import { renderApp } from '../../support/renderApp';
import { listRecords, listTitles, openSyncPair, syncInOrder } from '../../support/sync/openSyncLibrary';
import { EMAIL } from '../../support/sync/signIn';
import { createTextFile } from '../../support/testFiles';

async function renderSyncedApp(initialUrl = '/sync') {
  const pair = await openSyncPair();
  await pair.first.saveRecord({ title: 'Lease' });
  const app = await renderApp({ library: pair.first, initialUrl });
  await screen.findByText('Up to date');
  return { ...pair, app };
}

test('a record saved offline is pending, and syncs after reconnecting', async () => {
  const { server, first } = await openSyncPair();
  first.fakes.connection.setOnline(false);
  const app = await renderApp({ library: first, initialUrl: '/editor' });
  fireEvent.changeText(await screen.findByLabelText('Title'), 'Passport');
  fireEvent.press(screen.getByText('Save'));
  await waitFor(async () =>
    expect(await listRecords(app)).toMatchObject([{ title: 'Passport', syncState: 'pending' }]),
  );
  await waitFor(() => expect(app.getPathname()).not.toBe('/editor'));
  router.navigate('/settings');
  expect(await screen.findByLabelText('Waiting for connection. 1 change to upload')).toBeOnTheScreen();

  app.fakes.connection.setOnline(true);
  expect(await screen.findByLabelText(/^Up to date\. Last sync today/)).toBeOnTheScreen();
  expect(await listRecords(app)).toMatchObject([{ syncState: 'synced' }]);
  expect(server.getVersions(EMAIL)).toMatchObject([{ content: { title: 'Passport' } }]);
});

test('a record from another phone appears in the open Library', async () => {
  const { first, second } = await openSyncPair();
  await renderApp({ library: first });
  await screen.findByText('No records yet');
  await second.saveRecord({ title: 'From the tablet' });
  await syncInOrder(second);
  expect(await screen.findByText('From the tablet')).toBeOnTheScreen();
});

test('a download shows its progress', async () => {
  const { first, second } = await openSyncPair();
  await first.saveRecord({ title: 'Note' });
  await first.saveRecord({ title: 'Lease', files: [createTextFile('rent')] });
  await syncInOrder(first);
  second.network.interceptor = ({ url }, send) => (url.pathname.includes('parts') ? new Promise(() => {}) : send());
  await renderApp({ library: second, initialUrl: '/sync' });
  expect(await screen.findByText('Downloading 2 of 2')).toBeOnTheScreen();
});

test('a refused record is named with its cause, and Retry syncs it', async () => {
  const { server, first } = await openSyncPair();
  server.quotaBytes = 0;
  await first.saveRecord({ title: 'Lease', files: [createTextFile('rent')] });
  await renderApp({ library: first, initialUrl: '/sync' });
  expect(await screen.findByText(/Your cloud storage is too full for “note.txt”/)).toBeOnTheScreen();
  expect(screen.getByText('Lease')).toBeOnTheScreen();
  const retryButton = await screen.findByText('Retry');
  server.quotaBytes = Infinity;
  fireEvent.press(retryButton);
  expect(await screen.findByText('Up to date')).toBeOnTheScreen();
  expect(screen.queryByText('Not synced')).toBeNull();
});

test('a refused record opens from the list', async () => {
  const { server, first } = await openSyncPair();
  server.quotaBytes = 0;
  const { id } = await first.saveRecord({ title: 'Lease', files: [createTextFile('rent')] });
  const app = await renderApp({ library: first, initialUrl: '/sync' });
  fireEvent.press(await screen.findByText('Lease'));
  await waitFor(() => expect(app.getPathname()).toBe(`/record/${id}`));
});

test('a revoked token leads to sign-in with the address filled in', async () => {
  const { server } = await renderSyncedApp();
  server.revokeTokens();
  fireEvent.press(await screen.findByText('Sign in'));
  expect(await screen.findByLabelText('Email')).toHaveDisplayValue(EMAIL);
});

test('turning the switch off asks, then signs out and keeps the records', async () => {
  const { app } = await renderSyncedApp('/settings');
  fireEvent.press(screen.getByLabelText('Cloud sync'));
  fireEvent.press(await screen.findByText('Sign out'));
  await waitFor(() => expect(screen.getByLabelText('Cloud sync')).not.toBeChecked());
  expect(await listTitles(app)).toEqual(['Lease']);
});

test('Delete cloud data asks, empties the server and keeps the records', async () => {
  const { server, app } = await renderSyncedApp();
  fireEvent.press(screen.getByText('Delete cloud data'));
  fireEvent.press(await screen.findByText('Delete'));
  expect(await screen.findByText('Sync is off')).toBeOnTheScreen();
  expect(server.getVersions(EMAIL)).toEqual([]);
  expect(await listTitles(app)).toEqual(['Lease']);
});

test('deleting cloud data warns when this phone is not up to date', async () => {
  const { app } = await renderSyncedApp();
  app.fakes.connection.setOnline(false);
  await screen.findByText('Waiting for connection');
  fireEvent.press(screen.getByText('Delete cloud data'));
  expect(await screen.findByText(/anything that is only in the cloud will be lost/)).toBeOnTheScreen();
});

test('a failed deletion of cloud data is shown', async () => {
  const { first } = await renderSyncedApp();
  first.network.interceptor = ({ method }, send) =>
    method === 'DELETE' ? createErrorResponse(503, 'unavailable') : send();
  fireEvent.press(screen.getByText('Delete cloud data'));
  fireEvent.press(await screen.findByText('Delete'));
  expect(await screen.findByText('Couldn’t delete cloud data')).toBeOnTheScreen();
});

test('a build without a server says so in Settings', async () => {
  await renderApp({ initialUrl: '/settings' });
  expect(await screen.findByText('Not available in this version')).toBeOnTheScreen();
  expect(screen.getByLabelText('Cloud sync')).toBeDisabled();
});
