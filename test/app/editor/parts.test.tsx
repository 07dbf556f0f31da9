import { createHash } from 'node:crypto';

import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import ReorderableList from 'react-native-reorderable-list';

import { renderApp, type RenderedApp } from '../../support/renderApp';
import { enterText, getPartLabels, pressByLabel, pressByText } from '../../support/screenActions';
import { createJpeg, createPdf, createTextFile } from '../../support/testFiles';

async function saveAs(app: RenderedApp, title: string) {
  await enterText('Title', title);
  await pressByLabel('Save');
  await screen.findByLabelText('Edit');
  return (await app.services.records.getRecord(app.getPathname().replace('/record/', '')))!;
}

async function renderEditorWithFiles(...filenames: string[]) {
  const app = await renderApp({ initialUrl: '/editor' });
  app.fakes.picker.enqueueResult(filenames.map((filename) => createTextFile(filename, filename)));
  await pressByText('Files');
  await screen.findByText(`Parts · ${filenames.length}`);
  return app;
}

async function expectSavedOrder(app: RenderedApp, expectedFilenames: string[]) {
  const { parts } = await saveAs(app, 'Ordered');
  expect(parts.map((part) => part.filename)).toEqual(expectedFilenames);
}

test('a record with two photos shows both in order, with the hashes of their sources', async () => {
  const app = await renderApp();
  const photos = [
    await createJpeg('Front', { filename: 'front.jpg' }),
    await createJpeg('Back', { filename: 'back.jpg' }),
  ];
  app.fakes.picker.enqueueResult(photos);
  await pressByLabel('Add a record');
  await pressByText('Photos');
  await screen.findByText('back.jpg');

  const { parts } = await saveAs(app, 'Identity card');

  expect(screen.getByText(/^2 parts · Added/)).toBeOnTheScreen();
  expect(getPartLabels()).toEqual(['Part 1 of 2, front.jpg', 'Part 2 of 2, back.jpg']);
  const storedHashes = await Promise.all(parts.map((part) => app.adapters.files.computeSha256(part.uri)));
  expect(storedHashes).toEqual(photos.map(({ bytes }) => createHash('sha256').update(bytes).digest('hex')));
});

test('a camera capture gets a filename', async () => {
  const app = await renderApp({ initialUrl: '/editor' });
  app.fakes.picker.enqueueResult([await createJpeg('Receipt')]);
  await pressByText('Camera');
  expect(await screen.findByText(/^Photo \d{4}-.*\.jpg$/)).toBeOnTheScreen();
});

test('a PDF shows its page count and size', async () => {
  const app = await renderApp({ initialUrl: '/editor' });
  app.fakes.picker.enqueueResult([await createPdf(['One', 'Two', 'Three'])]);
  await pressByText('Files');
  expect(await screen.findByText(/^PDF · 3 pages · [\d.]+ K?B$/)).toBeOnTheScreen();
});

describe('typed text', () => {
  async function renderEditorWithText(text: string) {
    const app = await renderApp({ initialUrl: '/editor' });
    await pressByText('Text');
    await enterText('Your text', text);
    await pressByLabel('Add to record');
    return app;
  }

  test('becomes a part that can be edited in place', async () => {
    const app = await renderEditorWithText('Door code\n4821');
    await pressByText('Door code.txt');
    await pressByText('Edit text');
    expect(await screen.findByLabelText('Your text')).toHaveProp('value', 'Door code\n4821');
    await enterText('Your text', 'Gate code\n9000');
    await pressByLabel('Update text');
    await screen.findByText('Gate code.txt');

    const { parts } = await saveAs(app, 'Codes');
    expect(parts).toHaveLength(1);
    expect(await app.services.indexing.readFileText(parts[0]!, 100)).toBe('Gate code\n9000');
  });

  test('is refused when blank', async () => {
    await renderEditorWithText(' \n ');
    expect(await screen.findByText('Enter some text.')).toBeOnTheScreen();
  });
});

describe('reordering', () => {
  test('a dropped row keeps its new position', async () => {
    const app = await renderEditorWithFiles('a.txt', 'b.txt', 'c.txt');
    fireEvent(screen.UNSAFE_getByType(ReorderableList as never), 'reorder', { from: 0, to: 2 });
    await screen.findByLabelText('Part 3 of 3, a.txt');
    await expectSavedOrder(app, ['b.txt', 'c.txt', 'a.txt']);
  });

  test('a screen reader can move a part down', async () => {
    const app = await renderEditorWithFiles('a.txt', 'b.txt');
    const row = screen.getByLabelText('Part 1 of 2, a.txt');
    expect(row).toHaveProp('accessibilityActions', [{ name: 'moveDown', label: 'Move down' }]);
    fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'moveDown' } });
    await expectSavedOrder(app, ['b.txt', 'a.txt']);
  });

  test('the sheet of a part can move it up', async () => {
    const app = await renderEditorWithFiles('a.txt', 'b.txt');
    await pressByText('b.txt');
    await pressByText('Move up');
    await expectSavedOrder(app, ['b.txt', 'a.txt']);
  });
});

test('a removed part is not saved', async () => {
  const app = await renderEditorWithFiles('a.txt', 'b.txt');
  await pressByLabel('Remove a.txt');
  await expectSavedOrder(app, ['b.txt']);
});

test('a file over the size limit is named, and the others are added', async () => {
  const app = await renderApp({ initialUrl: '/editor' });
  const uri = `${app.adapters.files.cacheUri}/film.mov`;
  const { getFileSize } = app.adapters.files;
  jest
    .spyOn(app.adapters.files, 'getFileSize')
    .mockImplementation(async (fileUri) => (fileUri === uri ? 600e6 : getFileSize(fileUri)));
  app.fakes.picker.enqueueResult([
    { uri, filename: 'film.mov', mime: 'video/quicktime', isTemporary: false },
    createTextFile('Rent'),
  ]);
  await pressByText('Files');

  expect(await screen.findByText('“film.mov” is larger than 500 MB, the limit for one file.')).toBeOnTheScreen();
  expect(await screen.findByText('note.txt')).toBeOnTheScreen();
});

test('a slow copy shows its progress until it ends', async () => {
  const app = await renderApp({ initialUrl: '/editor' });
  const { copyFile } = app.adapters.files;
  let finishCopy = () => {};
  const copyGate = new Promise<void>((resolve) => (finishCopy = resolve));
  jest.spyOn(app.adapters.files, 'copyFile').mockImplementation((...uris) => copyGate.then(() => copyFile(...uris)));
  app.fakes.picker.enqueueResult([createTextFile('Rent', 'large.txt'), createTextFile('Bills')]);
  await pressByText('Files');

  try {
    expect(await screen.findByText('Adding large.txt')).toBeOnTheScreen();
    expect(screen.getByText('File 1 of 2')).toBeOnTheScreen();
  } finally {
    finishCopy();
  }
  await waitFor(() => expect(screen.queryByText(/^Adding/)).not.toBeOnTheScreen());
});

describe('denied camera access', () => {
  async function renderDeniedEditor() {
    const app = await renderApp({ initialUrl: '/editor' });
    app.fakes.picker.enqueueResult('denied');
    await pressByText('Camera');
    await screen.findByText('Camera access is off');
    return app;
  }

  test('offers the file picker', async () => {
    const app = await renderDeniedEditor();
    app.fakes.picker.enqueueResult([createTextFile('Rent')]);
    await pressByLabel('Choose a file');
    expect(await screen.findByText('note.txt')).toBeOnTheScreen();
    expect(app.fakes.picker.requestedSources).toEqual(['camera', 'files']);
  });

  test('links to the system settings', async () => {
    const app = await renderDeniedEditor();
    await pressByLabel('Open Settings');
    expect(app.fakes.system.settingsOpenCount).toBe(1);
  });
});
