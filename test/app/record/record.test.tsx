import { screen, waitFor } from '@testing-library/react-native';

import { saveRecord, type RecordInput } from '../../../dev/samples/saveRecord';
import { openTestLibrary, type TestLibrary } from '../../support/openTestLibrary';
import { renderApp } from '../../support/renderApp';
import { enterText, getPartLabels, pressByLabel, pressByText } from '../../support/screenActions';
import { createJpeg, createTextFile } from '../../support/testFiles';

async function renderRecord(input: Partial<RecordInput>, existingLibrary?: TestLibrary) {
  const library = existingLibrary ?? (await openTestLibrary());
  const record = await library.saveRecord({ title: 'Lease', ...input });
  await library.waitForIndexing();
  const app = await renderApp({ library, initialUrl: `/record/${record.id}` });
  await screen.findByLabelText('Edit');
  return { app, record };
}

describe('index status', () => {
  test('a corrupt image ends as Failed, with its reason and Retry', async () => {
    const app = await renderApp({ initialUrl: '/editor' });
    const { bytes } = await createJpeg('Receipt');
    app.fakes.picker.enqueueResult([{ filename: 'receipt.jpg', mime: 'image/jpeg', bytes: bytes.slice(0, 40) }]);
    await pressByText('Photos');
    await screen.findByText('receipt.jpg');
    await enterText('Title', 'Receipt');
    await pressByLabel('Save');

    expect(await screen.findByLabelText('Retry receipt.jpg')).toBeOnTheScreen();
    expect(screen.getByText('Failed')).toBeOnTheScreen();
    expect(screen.getByText(/This image is damaged/)).toBeOnTheScreen();
  });

  test('Retry indexes a failed part again', async () => {
    const library = await openTestLibrary();
    library.fakes.recognizer.defaultResult = new Error('Recognizer unavailable');
    const { app } = await renderRecord({ files: [await createJpeg('Rent')] }, library);
    app.fakes.recognizer.defaultResult = 'Monthly rent is due';

    await pressByLabel('Retry photo.jpg');
    expect(await screen.findByText('Done')).toBeOnTheScreen();
    expect(screen.queryByText('Failed')).not.toBeOnTheScreen();
  });

  test('a photo without text says so', async () => {
    await renderRecord({ files: [await createJpeg('')] });
    expect(screen.getByText('No text found')).toBeOnTheScreen();
  });
});

test('a missing original is reported on its part', async () => {
  const { app, record } = await renderRecord({ files: [await createJpeg('Rent')] });
  await app.adapters.files.removeEntry(record.parts[0]!.uri);
  await app.relaunch(`/record/${record.id}`);

  expect(await screen.findByText('Missing')).toBeOnTheScreen();
  expect(screen.getByText('The original is missing from this phone')).toBeOnTheScreen();
});

test('a record with 200 parts renders only the first few', async () => {
  const files = Array.from({ length: 200 }, (_, index) => createTextFile(`Page ${index}`, `${index}.txt`));
  await renderRecord({ files });
  expect(screen.getByText(/^200 parts/)).toBeOnTheScreen();
  expect(getPartLabels()[0]).toBe('Part 1 of 200, 0.txt');
  expect(getPartLabels().length).toBeLessThan(20);
});

test('a part opens in the viewer', async () => {
  const { app } = await renderRecord({ files: [createTextFile('Rent')] });
  await pressByLabel('Part 1 of 1, note.txt');
  await waitFor(() => expect(app.getPathname()).toBe('/viewer'));
});

describe('sharing', () => {
  test('Share original warns that the file is unmarked, and sends the chosen part', async () => {
    const files = [createTextFile('Front', 'front.txt'), createTextFile('Back', 'back.txt')];
    const { app } = await renderRecord({ files });
    await pressByLabel('Share original');
    expect(await screen.findByText(/sends the unmarked file/)).toBeOnTheScreen();

    await pressByLabel('Share back.txt');
    await waitFor(() => expect(app.fakes.shareSheet.shares).toHaveLength(1));
    const [sharedFile] = app.fakes.shareSheet.shares[0]!.files;
    expect([sharedFile!.filename, new TextDecoder().decode(sharedFile!.bytes)]).toEqual(['back.txt', 'Back']);
  });

  test('a failed share says why', async () => {
    const { app, record } = await renderRecord({ files: [createTextFile('Rent')] });
    await app.adapters.files.removeEntry(record.parts[0]!.uri);
    await pressByLabel('Share original');
    await pressByLabel('Share note.txt');
    expect(await screen.findByText('The file “note.txt” is missing from this phone.')).toBeOnTheScreen();
  });

  test('Watermarked copy opens the watermark editor', async () => {
    const { app } = await renderRecord({ files: [await createJpeg('Rent')] });
    await pressByLabel('Watermarked copy');
    await waitFor(() => expect(app.getPathname()).toBe('/watermark'));
  });

  test('Watermarked copy is not offered without an image or PDF', async () => {
    await renderRecord({ files: [createTextFile('Rent')] });
    expect(screen.queryByLabelText('Watermarked copy')).not.toBeOnTheScreen();
  });
});

describe('archiving', () => {
  test('Archive marks the record and frees a slot', async () => {
    await renderRecord({});
    await pressByLabel('Archive');
    expect(await screen.findByText('Archived')).toBeOnTheScreen();
    await pressByLabel('Back');
    expect(await screen.findByText('0 of 5')).toBeOnTheScreen();
  });

  test('Unarchive makes the record active again', async () => {
    await renderRecord({ archived: true });
    await pressByLabel('Unarchive');
    expect(await screen.findByLabelText('Archive')).toBeOnTheScreen();
  });

  test('Unarchive at the free limit opens the paywall', async () => {
    const { app, record } = await renderRecord({ archived: true });
    for (let index = 1; index <= 5; index++) await saveRecord(app.services, { title: `Record ${index}` });
    await pressByLabel('Unarchive');
    await waitFor(() => expect(app.getPathname()).toBe('/paywall'));
    expect(await app.services.records.getRecord(record.id)).toMatchObject({ archived: true });
  });
});

describe('deleting', () => {
  test('Cancel keeps the record', async () => {
    const { app, record } = await renderRecord({});
    await pressByLabel('Delete');
    await pressByLabel('Cancel');
    await waitFor(() => expect(screen.queryByText('Delete this record?')).not.toBeOnTheScreen());
    expect(await app.services.records.getRecord(record.id)).not.toBeNull();
  });

  test('confirming removes the record and its file, and returns to Library', async () => {
    const { app, record } = await renderRecord({ files: [createTextFile('Rent')] });
    await pressByLabel('Delete');
    await pressByText('Delete');
    expect(await screen.findByText('No records yet')).toBeOnTheScreen();
    expect(await app.adapters.files.getFileSize(record.parts[0]!.uri)).toBeNull();
  });

  test('a record that is deleted elsewhere offers a way back', async () => {
    const { app, record } = await renderRecord({});
    await app.services.records.deleteRecord(record.id);
    await pressByLabel('Go to Library');
    expect(await screen.findByText('No records yet')).toBeOnTheScreen();
  });
});

test('keeping a conflict copy removes its mark', async () => {
  const { app, record } = await renderRecord({});
  await app.services.records.changeRecord(record.id, () => ({ isConflictCopy: true }));
  await pressByLabel('Keep this copy');
  await waitFor(() => expect(screen.queryByText('Conflict copy')).not.toBeOnTheScreen());
});

test('a long note expands on request', async () => {
  const note = 'The boiler is serviced in March. '.repeat(40).trim();
  await renderRecord({ note });
  expect(screen.getByText(note)).toHaveProp('numberOfLines', 6);
  await pressByLabel('Show the whole note');
  await waitFor(() => expect(screen.getByText(note).props.numberOfLines).toBeUndefined());
});
