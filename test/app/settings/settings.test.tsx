import { screen, waitFor } from '@testing-library/react-native';

import { saveRecord } from '../../../dev/samples/saveRecord';
import { waitForIndexing } from '../../../dev/samples/waitForIndexing';
import { openTestLibrary } from '../../support/openTestLibrary';
import { renderApp } from '../../support/renderApp';
import { pressByText } from '../../support/screenActions';
import { createJpeg } from '../../support/testFiles';

function renderSettings() {
  return renderApp({ initialUrl: '/settings' });
}

async function renderSettingsWithPhoto() {
  const library = await openTestLibrary();
  await library.saveRecord({ title: 'Card', files: [await createJpeg('Front')] });
  await library.waitForIndexing();
  library.fakes.recognizer.calls.length = 0;
  const app = await renderApp({ library, initialUrl: '/settings' });
  await screen.findByText(/^Photos /);
  return app;
}

test('the backup notice warns about phone-to-phone transfers', async () => {
  await renderSettings();
  expect(await screen.findByText(/check the new phone before erasing this one/)).toBeOnTheScreen();
});

test('the version is shown', async () => {
  await renderSettings();
  expect(await screen.findByText('Sheaf 1.0.0')).toBeOnTheScreen();
});

test.each([
  ['Get Full Access', '/paywall'],
  ['Categories', '/categories'],
])('%s opens %s', async (title, pathname) => {
  const app = await renderSettings();
  await pressByText(title);
  await waitFor(() => expect(app.getPathname()).toBe(pathname));
});

test('the usage and the data size follow a save', async () => {
  const { services } = await renderSettings();
  await screen.findByText('0 of 5 free records in use');
  const recording = { filename: 'memo.mp3', mime: 'audio/mpeg', bytes: new Uint8Array(42_000) };
  await saveRecord(services, { title: 'Memo', files: [recording] });
  expect(await screen.findByText('Audio 42 KB')).toBeOnTheScreen();
  expect(await screen.findByText('1 of 5 free records in use')).toBeOnTheScreen();
});

describe('Restore purchases', () => {
  test('grants what the store account owns', async () => {
    const { fakes } = await renderSettings();
    fakes.billing.source = 'monthly';
    await pressByText('Restore purchases');
    expect(await screen.findByText('Full Access restored.')).toBeOnTheScreen();
    expect(await screen.findByText('Monthly plan')).toBeOnTheScreen();
  });

  test('reports an unreachable store', async () => {
    const { fakes } = await renderSettings();
    fakes.billing.isReachable = false;
    await pressByText('Restore purchases');
    expect(await screen.findByText(/^Couldn’t reach the store/)).toBeOnTheScreen();
  });
});

describe('Document language', () => {
  test('accepting the offer indexes saved documents in the new script', async () => {
    const { fakes, services } = await renderSettingsWithPhoto();
    await pressByText('Document language');
    await pressByText('Japanese');
    await pressByText('Index again');
    await screen.findByText('Indexing your documents again');
    await waitForIndexing(services);
    expect(new Set(fakes.recognizer.calls.map((call) => call.script))).toEqual(new Set(['japanese']));
  });

  test('declining the offer keeps the choice, and indexing again stays available', async () => {
    const { fakes, services } = await renderSettingsWithPhoto();
    await pressByText('Document language');
    await pressByText('Korean');
    await pressByText('Not now');
    await waitForIndexing(services);
    expect(fakes.recognizer.calls).toEqual([]);

    await pressByText('Korean');
    await pressByText('Index saved documents again');
    await waitFor(() => expect(fakes.recognizer.calls.at(-1)?.script).toBe('korean'));
  });

  test('a library without images or PDFs gets no offer', async () => {
    await renderSettings();
    await pressByText('Document language');
    await pressByText('Chinese');
    await waitFor(() => expect(screen.queryByText('Latin alphabet')).not.toBeOnTheScreen());
    expect(await screen.findByText('Chinese')).toBeOnTheScreen();
    expect(screen.queryByText('Index again')).not.toBeOnTheScreen();
  });
});

test('the privacy page names everything that can leave the phone', async () => {
  await renderSettings();
  await pressByText('Privacy');
  await screen.findByText('What can leave this phone');
  for (const disclosure of [
    /ML Kit, which sends Google usage/,
    /The server can read them/,
    /straight to the AI provider you chose/,
    /An original goes exactly as it is/,
    /app store whether you have Full Access/,
  ]) {
    expect(screen.getByText(disclosure)).toBeOnTheScreen();
  }
});
