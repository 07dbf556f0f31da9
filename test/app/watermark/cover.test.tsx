import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import type { RecordDetail } from '@/services/records/types';

import { createFlatImage, createPageText, getMean, readPixels } from '../../services/watermark/support';
import { openTestLibrary } from '../../support/openTestLibrary';
import type { RenderedApp } from '../../support/renderApp';
import { pressByLabel } from '../../support/screenActions';
import { createPdf } from '../../support/testFiles';
import { exportForRental, FRAME_SIDE, layOutPageFrame, openEditor } from './support';

const PAGE_SIDE = 400;
const MARGIN = (FRAME_SIDE - PAGE_SIDE) / 2;
const FRONT = ['Identity card of the republic', 'VD4827193', '14.03.1991'];
const BACK = ['Return this card to the registry', 'I<VDRVD48271936<<<<<<<<<<<<<<<', '9103144F3209011VDR<<<<<<<<<<<<'];

async function enterCover(): Promise<void> {
  await pressByLabel('Cover');
  await screen.findByText(/^Drag to draw a box/);
  await layOutPageFrame();
  await screen.findByTestId('cover-page');
}

async function openCover(...pages: string[][]): Promise<{ app: RenderedApp; record: RecordDetail }> {
  const library = await openTestLibrary();
  const files = await Promise.all(pages.map(() => createFlatImage('white', { width: PAGE_SIDE, height: PAGE_SIDE })));
  const record = await library.saveRecord({ title: 'ID card', files });
  await library.waitForIndexing();
  const app = await openEditor(library, record);
  jest.spyOn(app.services.indexing, 'getWordBoxes').mockImplementation(async (part) => {
    const lines = pages[record.parts.findIndex(({ id }) => id === part.id)] ?? [];
    return createPageText(...lines);
  });
  await enterCover();
  await screen.findByText(/numbers? on this page$/);
  return { app, record };
}

/** Points are in pixels of the page. */
async function performGesture(testId: string, ...points: [x: number, y: number][]): Promise<void> {
  const events = points.map(([x, y]) => ({ x: x + MARGIN, y: y + MARGIN }));
  await act(async () =>
    fireGestureHandler(getByGestureTestId(testId), [
      { ...events[0], state: State.BEGAN },
      { ...events.at(-1), state: State.ACTIVE },
      { ...events.at(-1), state: State.END },
    ]),
  );
  // Gesture Handler takes up new callbacks in a task of its own.
  await new Promise((resolve) => setImmediate(resolve));
}

async function exportBoxes({ app, record }: { app: RenderedApp; record: RecordDetail }) {
  await pressByLabel('Done');
  await exportForRental();
  const [copy] = await app.services.watermark.listSharedCopies(record.id);
  return copy?.pages.map((page) =>
    page.redactions.map(({ x, y, width, height }) =>
      [x, y, width, height].map((value) => Math.round(value * PAGE_SIDE)),
    ),
  );
}

test('a drawn box is moved and resized, and is black in the copy', async () => {
  const editor = await openCover(FRONT);
  await performGesture('cover-drag', [200, 280], [300, 340]);
  await performGesture('cover-drag', [250, 310], [230, 330]);
  await performGesture('cover-drag', [280, 360], [320, 380]);

  expect(await exportBoxes(editor)).toEqual([[[180, 300, 140, 80]]]);
  const copy = await readPixels(editor.app.fakes.shareSheet.shares[0]!.files[0]!.bytes);
  expect(getMean(copy.getLuminances({ x: 0.45, y: 0.75, width: 0.35, height: 0.2 }))).toBeLessThan(15);
});

test('a tap on a dashed number covers it, and a second tap selects its box for removal', async () => {
  await openCover(FRONT);
  await performGesture('cover-tap', [60, 64]);
  await screen.findByLabelText('Uncover VD4827193');
  await performGesture('cover-tap', [60, 64]);
  await waitFor(() => expect(screen.getByLabelText('Remove box')).toBeEnabled());
  await pressByLabel('Remove box');
  expect(await screen.findByLabelText('Cover VD4827193')).toBeOnTheScreen();
});

test('Cover all is one step for Undo', async () => {
  await openCover(FRONT);
  await pressByLabel('Cover all');
  await waitFor(() => expect(screen.getAllByText('Covered')).toHaveLength(2));
  await pressByLabel('Undo');
  await waitFor(() => expect(screen.queryByText('Covered')).toBeNull());
  expect(screen.getByLabelText('Undo')).toBeDisabled();
});

test('covering a number offers the machine-readable line that repeats it', async () => {
  const editor = await openCover(FRONT, BACK);
  jest.spyOn(editor.app.adapters.pdfPrinter, 'printToFile').mockImplementation(async (_html, _size, targetUri) => {
    await editor.app.adapters.files.writeBytes(targetUri, Uint8Array.of(0));
    return { pageCount: 2 };
  });
  await pressByLabel('Cover VD4827193');
  await screen.findByText('Machine-readable line on page 2');
  await pressByLabel('Cover it');
  await waitFor(() => expect(screen.queryByText(/^Also shown in/)).toBeNull());
  expect(await exportBoxes(editor)).toEqual([[[38, 59, 39, 10]], [[38, 59, 123, 10]]]);
});

test('a box drawn by hand over a date brings the same offer', async () => {
  await openCover(FRONT, BACK);
  await performGesture('cover-drag', [30, 76], [100, 96]);
  expect(await screen.findByText('Also shown in 1 other place')).toBeOnTheScreen();
});

test('a digital PDF page is recognized on demand, and a failure can be retried', async () => {
  const library = await openTestLibrary();
  const files = [await createPdf(['The salary for December has been paid into the account 55208841. '.repeat(8)])];
  const record = await library.saveRecord({ title: 'Payslip', files });
  await library.waitForIndexing();
  library.fakes.recognizer.enqueueResult(new Error('Recognition failed'));
  library.fakes.recognizer.defaultResult = 'The salary has been paid into the account 55208841';
  await openEditor(library, record);
  await enterCover();
  await screen.findByText('Couldn’t read this page');
  await pressByLabel('Retry');
  expect(await screen.findByLabelText('Cover 55208841')).toBeOnTheScreen();
});

test('closing Cover asks before it drops new boxes', async () => {
  await openCover(FRONT);
  await pressByLabel('Cover VD4827193');
  await screen.findByText('Covered');
  await pressByLabel('Close');
  await pressByLabel('Discard');
  await screen.findByText('Watermarked copy');
  await enterCover();
  expect(await screen.findByLabelText('Cover VD4827193')).toBeOnTheScreen();
});

test('closing the editor asks before it drops covers', async () => {
  const { app } = await openCover(FRONT);
  await pressByLabel('Cover VD4827193');
  await pressByLabel('Done');
  await screen.findByText('Watermarked copy');
  fireEvent.press(screen.getByLabelText('Close'));
  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  expect(app.getPathname()).toBe('/watermark');
});
