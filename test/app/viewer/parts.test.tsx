import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createJpeg, createTextFile } from '../../support/testFiles';
import { createFileOfType, openViewer } from './viewerTestSupport';

describe('an image', () => {
  test('has its matches highlighted where the words are, one of them current', async () => {
    await openViewer([await createJpeg('')], { parameters: 'query=rent', recognizedText: 'Monthly rent\nrent due' });
    expect(await screen.findByText('Match 1 of 2')).toBeOnTheScreen();
    expect(screen.getByTestId('current-image-highlight')).toHaveStyle({ left: '12%', top: '0%' });
    expect(screen.getAllByTestId('image-highlight')).toHaveLength(1);

    fireEvent.press(screen.getByLabelText('Next match'));
    expect(await screen.findByText('Match 2 of 2')).toBeOnTheScreen();
    expect(screen.getByTestId('current-image-highlight')).toHaveStyle({ left: '0%', top: '4%' });
  });

  test('that is very long is drawn in slices', async () => {
    await openViewer([await createJpeg('', { width: 400, height: 9000 })]);
    expect(await screen.findAllByTestId('image-slice')).toHaveLength(3);
  });

  test('leaves no copy in the cache once it is closed', async () => {
    const app = await openViewer([await createJpeg('')]);
    const listCachedImages = () =>
      readdirSync(join(app.adapters.directory, 'cache'), { recursive: true, encoding: 'utf8' }).filter((path) =>
        path.endsWith('.jpg'),
      );
    await screen.findByTestId('image-slice');
    expect(listCachedImages()).toHaveLength(1);
    fireEvent.press(screen.getByLabelText('Back'));
    await waitFor(() => expect(listCachedImages()).toEqual([]));
  });

  test('that is corrupt says so', async () => {
    await openViewer([createFileOfType('broken.jpg', 'image/jpeg')]);
    expect(await screen.findByText('Couldn’t open this file')).toBeOnTheScreen();
  });
});

describe('a text part', () => {
  test('has its matches highlighted, also beyond the first section', async () => {
    const text = `Gate code 4471\n${'word '.repeat(2100)}\nThe side gate sticks`;
    await openViewer([createTextFile(text)], { parameters: 'page=2&query=gate' });
    expect(await screen.findByText('Match 2 of 2')).toBeOnTheScreen();
    const highlights = await screen.findAllByTestId('highlight');
    expect(highlights.map((highlight) => highlight.props.children)).toEqual(['Gate', 'gate']);
  });

  test('in another encoding names the cause of its odd characters', async () => {
    await openViewer([{ ...createTextFile(''), bytes: new Uint8Array(Buffer.from('Kündigung', 'latin1')) }]);
    expect(await screen.findByText(/isn’t saved as UTF-8/)).toBeOnTheScreen();
  });
});

describe('audio', () => {
  const recording = createFileOfType('call.mp3', 'audio/mpeg');

  test('skips forward and never before its start', async () => {
    await openViewer([recording]);
    fireEvent.press(await screen.findByLabelText('Forward 15 seconds'));
    expect(await screen.findByText('0:15')).toBeOnTheScreen();
    fireEvent.press(screen.getByLabelText('Back 15 seconds'));
    await screen.findByText('0:00');
    fireEvent.press(screen.getByLabelText('Back 15 seconds'));
    expect(screen.getByText('0:00')).toBeOnTheScreen();
  });

  test('seeks when a screen reader adjusts the position', async () => {
    await openViewer([recording]);
    fireEvent(await screen.findByLabelText('Playback position'), 'valueChange', 30);
    expect(await screen.findByText('0:30')).toBeOnTheScreen();
  });

  test('pauses when another screen covers it', async () => {
    const { fakes } = await openViewer([recording]);
    fireEvent.press(await screen.findByLabelText('Play'));
    await waitFor(() => expect(fakes.views.audio.isPlaying).toBe(true));
    router.push('/categories');
    await waitFor(() => expect(fakes.views.audio.isPlaying).toBe(false));
  });

  test('pauses when the app locks', async () => {
    const { fakes, services } = await openViewer([recording]);
    await services.lock.setEnabled(true, 'Confirm');
    fireEvent.press(await screen.findByLabelText('Play'));
    await waitFor(() => expect(fakes.views.audio.isPlaying).toBe(true));
    fakes.authenticator.result = 'failed';
    fakes.system.setAppState('background');
    fakes.system.advanceTime(120_000);
    fakes.system.setAppState('active');
    await waitFor(() => expect(fakes.views.audio.isPlaying).toBe(false));
  });
});

test('a video is suspended while another screen covers it', async () => {
  await openViewer([createFileOfType('tour.mp4', 'video/mp4')]);
  expect((await screen.findByTestId('video-view')).props.isSuspended).toBe(false);
  router.push('/categories');
  await waitFor(() =>
    expect(screen.getByTestId('video-view', { includeHiddenElements: true }).props.isSuspended).toBe(true),
  );
});

test('another file is shared under its own name, after a warning that it is unmarked', async () => {
  const { fakes } = await openViewer([createFileOfType('tax return.zip', 'application/zip')]);
  expect(await screen.findByText('No preview for this file')).toBeOnTheScreen();
  fireEvent.press(screen.getByText('Share original'));
  expect(await screen.findByText(/sends the unmarked file/)).toBeOnTheScreen();
  fireEvent.press(screen.getByLabelText('Share tax return.zip'));
  await waitFor(() => expect(fakes.shareSheet.shares[0]?.files[0]?.filename).toBe('tax return.zip'));
});

test('a missing original is reported and cannot be shared', async () => {
  await openViewer([await createJpeg('')], {
    prepare: ({ adapters }, record) => adapters.files.removeEntry(record.parts[0]?.uri ?? ''),
  });
  expect(await screen.findByText('File missing')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Share original')).toBeNull();
});

test('a record that is deleted while it is shown gives way to a message', async () => {
  let recordId = '';
  const app = await openViewer([createTextFile('Gate code')], { prepare: (_library, { id }) => (recordId = id) });
  await screen.findByText('Gate code');
  await app.services.records.deleteRecord(recordId);
  expect(await screen.findByText('Part not found')).toBeOnTheScreen();
});

test('the strip and the part list move between parts', async () => {
  await openViewer([createTextFile('First text', 'first.txt'), createTextFile('Second text', 'second.txt')]);
  fireEvent.press(await screen.findByLabelText('second.txt'));
  expect(await screen.findByText('Second text')).toBeOnTheScreen();

  fireEvent.press(screen.getByText('Part 2 of 2'));
  fireEvent.press(await screen.findByText('first.txt'));
  expect(await screen.findByText('First text')).toBeOnTheScreen();
});

test('Watermarked copy opens the watermark editor', async () => {
  const app = await openViewer([await createJpeg('')]);
  fireEvent.press(await screen.findByLabelText('Watermarked copy'));
  await waitFor(() => expect(app.getPathname()).toBe('/watermark'));
});

test('the title opens the record', async () => {
  const app = await openViewer([createTextFile('Monthly rent')]);
  fireEvent.press(await screen.findByLabelText(/^Apartment lease, .* Open record$/));
  await waitFor(() => expect(app.getPathname()).toMatch(/^\/record\//));
});
