import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeSyncServer, type FakeSyncServer } from '../../fakes/syncServer/createFakeSyncServer';
import { createErrorResponse } from '../../fakes/syncServer/fakeAccount';
import { renderApp } from '../../support/renderApp';
import { openSyncLibrary, openSyncPair } from '../../support/sync/openSyncLibrary';
import { EMAIL } from '../../support/sync/signIn';

async function submitEmail(email: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText('Email'), email);
  fireEvent.press(screen.getByText('Send code'));
}

async function enterCode(code: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText('6-digit code'), code);
}

async function renderSignIn(server: FakeSyncServer = createFakeSyncServer()) {
  const library = await openSyncLibrary(server);
  return { server, network: library.network, app: await renderApp({ library, initialUrl: '/sync/sign-in' }) };
}

async function renderCodeStep() {
  const rendered = await renderSignIn();
  await submitEmail(EMAIL);
  await screen.findByText('Check your email');
  return { ...rendered, code: await rendered.server.readCode(EMAIL) };
}

test('the switch in Settings leads through email and code to a synced library', async () => {
  const server = createFakeSyncServer();
  const library = await openSyncLibrary(server);
  await library.saveRecord({ title: 'Lease' });
  const app = await renderApp({ library, initialUrl: '/settings' });
  fireEvent.press(await screen.findByLabelText('Cloud sync'));
  expect(await screen.findByText('The server can read what you sync')).toBeOnTheScreen();
  await submitEmail(' Mara@Example.com ');
  expect(await screen.findByText(EMAIL)).toBeOnTheScreen();
  await enterCode(await server.readCode(EMAIL));

  expect(await screen.findByText('Everything on this phone is in the cloud.')).toBeOnTheScreen();
  expect(server.getVersions(EMAIL)).toMatchObject([{ content: { title: 'Lease' } }]);
  fireEvent.press(screen.getByLabelText('Back'));
  await waitFor(() => expect(app.getPathname()).toBe('/settings'));
  expect(screen.getByLabelText('Cloud sync')).toBeChecked();
});

test('an invalid address is refused without a request', async () => {
  const { network } = await renderSignIn();
  await submitEmail('mara@example');
  expect(await screen.findByText('Enter an email address, like name@example.com.')).toBeOnTheScreen();
  expect(network.requests).toEqual([]);
});

test('offline, the address is kept and the cause is named', async () => {
  const { app } = await renderSignIn();
  app.fakes.connection.setOnline(false);
  await submitEmail(EMAIL);
  expect(await screen.findByText('No connection. Go online, then try again.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(EMAIL);
});

test('a rate limit says how long to wait', async () => {
  const { network } = await renderSignIn();
  network.interceptor = () => createErrorResponse(429, 'rate_limited', { retryAfterSeconds: 600 });
  await submitEmail(EMAIL);
  expect(await screen.findByText('Too many attempts. Try again in 10 min.')).toBeOnTheScreen();
});

test('a wrong code is cleared, with a message and an error haptic', async () => {
  const { app, code } = await renderCodeStep();
  await enterCode(code === '000000' ? '000001' : '000000');
  expect(await screen.findByText(/That code isn’t right/)).toBeOnTheScreen();
  expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
  expect(app.fakes.system.haptics).toContain('error');
});

test('a code that could not be sent is kept for the button', async () => {
  const { app, network, code } = await renderCodeStep();
  network.interceptor = () => Promise.reject(new Error('Reset'));
  await enterCode(code);
  await screen.findByText(/Couldn’t reach the sync server/);
  network.interceptor = null;
  await waitFor(() => expect(screen.getByLabelText('Turn on sync')).toBeEnabled());
  fireEvent.press(screen.getByLabelText('Turn on sync'));
  await waitFor(() => expect(app.getPathname()).toBe('/sync'));
});

test.each([
  ['pasted with a space', (code: string) => ` ${code.slice(0, 3)} ${code.slice(3)}\n`],
  ['typed in Arabic digits', (code: string) => code.replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'.charAt(Number(digit)))],
])('a code that is %s signs in', async (_, formatCode) => {
  const { app, code } = await renderCodeStep();
  await enterCode(formatCode(code));
  await waitFor(() => expect(app.getPathname()).toBe('/sync'));
});

test('a new code can be requested after the countdown', async () => {
  const { app, network } = await renderCodeStep();
  expect(screen.queryByText('Resend code')).toBeNull();
  app.fakes.system.advanceTime(30_000);
  fireEvent.press(await screen.findByText('Resend code'));
  expect(await screen.findByText(/Resend code in 0:/)).toBeOnTheScreen();
  expect(network.requests).toEqual(['POST /auth/codes', 'POST /auth/codes']);
});

test('Change email returns to the address as it was entered', async () => {
  await renderCodeStep();
  fireEvent.press(screen.getByText('Change email'));
  expect(await screen.findByLabelText('Email')).toHaveDisplayValue(EMAIL);
});

test('a different account asks before anything is uploaded', async () => {
  const otherEmail = 'jon@example.com';
  const { server, first } = await openSyncPair();
  await first.saveRecord({ title: 'Lease' });
  await first.services.sync.signOut();
  await renderApp({ library: first, initialUrl: '/sync/sign-in' });
  await submitEmail(otherEmail);
  await screen.findByText('Check your email');
  await enterCode(await server.readCode(otherEmail));
  expect(await screen.findByText(/last synced with mara@example.com.*uploaded to jon@example.com/)).toBeOnTheScreen();
  expect(server.getVersions(otherEmail)).toEqual([]);

  fireEvent.press(screen.getByText('Upload'));
  await waitFor(() => expect(server.getVersions(otherEmail)).toHaveLength(1));
});

test('an empty Library links to the sign-in', async () => {
  await renderApp({ library: await openSyncLibrary(createFakeSyncServer()) });
  fireEvent.press(await screen.findByText('New phone? Get your synced records'));
  expect(await screen.findByText('Enter your email')).toBeOnTheScreen();
});
