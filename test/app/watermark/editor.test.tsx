import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { KeyboardController, useKeyboardState } from 'react-native-keyboard-controller';

import { listCacheFiles } from '../../services/watermark/support';
import { registerCleanup } from '../../support/cleanups';
import { loadSharp } from '../../support/node/createSharpDecoder';
import { renderApp } from '../../support/renderApp';
import { pressByLabel } from '../../support/screenActions';
import { createJpeg, createPdf, createTextFile } from '../../support/testFiles';
import { createPages, exportForRental, layOutPageFrame, openEditor, PURPOSE_LABEL, saveFiles } from './support';

async function openWithPages(pageCount: number) {
  const { library, record } = await saveFiles(await createPages(pageCount));
  return { record, app: await openEditor(library, record) };
}

test('the shared copy shows the purpose, and the original is unchanged', async () => {
  const photo = await createJpeg('LEASE AGREEMENT', { width: 1200, height: 1600 });
  const { library, record } = await saveFiles([photo], { recognition: 'tesseract' });
  await library.waitForIndexing();
  const app = await renderApp({ library, initialUrl: `/record/${record.id}` });

  await pressByLabel('Watermarked copy');
  fireEvent.changeText(await screen.findByLabelText(PURPOSE_LABEL), 'For rental application only');
  await screen.findByDisplayValue('For rental application only');
  await pressByLabel('Export image');
  await screen.findByText('Added to Shared copies');

  const { files, textRecognizer } = app.adapters;
  const levelUri = `${files.cacheUri}/level.jpg`;
  const copy = loadSharp()(app.fakes.shareSheet.shares[0]?.files[0]?.bytes);
  await files.writeBytes(levelUri, await copy.rotate(28, { background: 'white' }).jpeg().toBuffer());
  const lines = await textRecognizer.recognizeText(levelUri, 'latin');
  expect(lines.map((line) => line.text).join('\n')).toContain('For rental application only');
  expect(await files.computeSha256(record.parts[0]!.uri)).toBe(record.parts[0]?.sha256);
});

test('export needs a purpose of at most 60 characters', async () => {
  await openWithPages(1);
  expect(screen.getByLabelText('Export image')).toBeDisabled();
  fireEvent.changeText(screen.getByLabelText(PURPOSE_LABEL), '🏠'.repeat(60));
  await waitFor(() => expect(screen.getByLabelText('Export image')).toBeEnabled());
  fireEvent.changeText(screen.getByLabelText(PURPOSE_LABEL), '🏠'.repeat(61));
  await screen.findByText('Use up to 60 characters.');
  expect(screen.getByLabelText('Export image')).toBeDisabled();
});

test('the preview is drawn again for each keystroke and slider move', async () => {
  await openWithPages(1);
  const getPicture = () => screen.getByTestId('marked-page').props.picture;
  const emptyPicture = (await screen.findByTestId('marked-page')).props.picture;
  fireEvent.changeText(screen.getByLabelText(PURPOSE_LABEL), 'F');
  await screen.findByLabelText(/marked “\u2068F\u2069 · /);
  const typedPicture = getPicture();
  // Jest's window has large text, which moves the slider under Options.
  await pressByLabel('Options');
  fireEvent(await screen.findByLabelText('Opacity'), 'valueChange', 60);
  await screen.findByText('60%', { includeHiddenElements: true });
  expect(new Set([emptyPicture, typedPicture, getPicture()]).size).toBe(3);
});

test('the keyboard leaves the preview, the field and the suggestions', async () => {
  const keyboardState = KeyboardController.state();
  const setKeyboardVisible = (isVisible: boolean) =>
    jest.mocked(useKeyboardState).mockImplementation((selector) => selector?.({ ...keyboardState, isVisible }));
  registerCleanup(() => void setKeyboardVisible(false));
  setKeyboardVisible(true);
  await openWithPages(1);
  expect(await screen.findByTestId('marked-page')).toBeOnTheScreen();
  expect(screen.getByText('Rental')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Options')).toBeNull();
  expect(screen.queryByLabelText('Export image')).toBeNull();
});

test('options are remembered, and the purpose returns as a suggestion only', async () => {
  const { app, record } = await openWithPages(2);
  expect(screen.getByLabelText('Export PDF of 2 pages')).toBeOnTheScreen();
  fireEvent.changeText(screen.getByLabelText(PURPOSE_LABEL), 'For Harbourgate Lettings');
  await pressByLabel('Options');
  await pressByLabel('Red');
  fireEvent.press(screen.getByText('Images'));
  await pressByLabel('Done');
  await pressByLabel('Export 2 images');
  await screen.findByText('Added to Shared copies');

  await app.relaunch(`/watermark?recordId=${record.id}`);
  expect(await screen.findByLabelText(PURPOSE_LABEL)).toHaveDisplayValue('');
  expect(screen.getByLabelText('Export 2 images')).toBeOnTheScreen();
  fireEvent.press(await screen.findByText('For Harbourgate Lettings'));
  await screen.findByDisplayValue('For Harbourgate Lettings');
  await pressByLabel('Options');
  expect(await screen.findByLabelText('Red')).toBeChecked();
});

test('a page that is left out is not exported', async () => {
  const { app, record } = await openWithPages(2);
  await pressByLabel('Include page 1');
  await screen.findByText('This page is left out of the copy.');
  await exportForRental();
  const [copy] = await app.services.watermark.listSharedCopies(record.id);
  expect(copy?.pages.map((page) => page.partId)).toEqual([record.parts[1]?.id]);
  expect(app.fakes.shareSheet.shares[0]?.files).toHaveLength(1);
});

test('a swipe turns the page', async () => {
  await openWithPages(2);
  fireGestureHandler(getByGestureTestId('page-swipe'), [{ translationX: -20 }, { translationX: -120 }]);
  expect(await screen.findByLabelText(/^Preview of page 2/)).toBeOnTheScreen();
});

test('from the viewer, a 500-page PDF opens on its page and renders no other at full size', async () => {
  const pdf = await createPdf(Array(500).fill('Page with enough embedded text'));
  const { library, record } = await saveFiles([pdf], { isStarted: false });
  const { pdfReader } = library.adapters;
  const { openPdf } = pdfReader;
  const fullSizePages: number[] = [];
  jest.spyOn(pdfReader, 'openPdf').mockImplementation(async (uri) => {
    const document = await openPdf(uri);
    if (document === 'passwordProtected') return document;
    const renderPage: typeof document.renderPage = (page, targetUri, options) => {
      if (options.dpi === 200) fullSizePages.push(page);
      return document.renderPage(page, targetUri, options);
    };
    return { ...document, renderPage };
  });

  await openEditor(library, record, `&partId=${record.parts[0]?.id}&page=321`);
  await screen.findByLabelText(/^Preview of page 321/);
  expect(screen.getByLabelText('Export image')).toBeOnTheScreen();
  expect(fullSizePages).toEqual([321]);
});

test('a 31st page is refused', async () => {
  const { library, record } = await saveFiles([
    ...(await createPages(1)),
    await createPdf(Array(30).fill('Page with enough embedded text')),
  ]);
  await openEditor(library, record, `&partId=${record.parts[1]?.id}`);
  await pressByLabel('Include page 1');
  expect(await screen.findByText(/^A copy holds up to 30 pages/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Export PDF of 30 pages')).toBeOnTheScreen();
});

test('a part that cannot be rendered is listed with the reason', async () => {
  const damagedPdf = {
    ...(await createPdf(['x'], 'payslip.pdf')),
    bytes: new TextEncoder().encode('%PDF-1.7 damaged'),
  };
  const { library, record } = await saveFiles([...(await createPages(1)), damagedPdf]);
  await openEditor(library, record);
  expect(screen.getByText('payslip.pdf: This PDF is damaged and can’t be opened.')).toBeOnTheScreen();
});

test('a record without pages leads to its editor', async () => {
  const { library, record } = await saveFiles([createTextFile('Note')]);
  const app = await renderApp({ library, initialUrl: `/watermark?recordId=${record.id}` });
  await screen.findByText('note.txt: Only photos and PDFs can be marked.');
  await pressByLabel('Edit record');
  await waitFor(() => expect(app.getPathname()).toBe('/editor'));
});

test('Cancel stops the export and keeps the purpose', async () => {
  const { app } = await openWithPages(2);
  let finishPrinting = () => {};
  jest
    .spyOn(app.adapters.pdfPrinter, 'printToFile')
    .mockImplementation(() => new Promise((resolve) => (finishPrinting = () => resolve({ pageCount: 2 }))));
  fireEvent.press(screen.getByText('Bank'));
  await screen.findByDisplayValue('For bank verification only');
  await pressByLabel('Export PDF of 2 pages');
  await screen.findByText('Almost done');
  await waitFor(() => expect(app.adapters.pdfPrinter.printToFile).toHaveBeenCalled());
  await pressByLabel('Cancel');
  finishPrinting();

  expect(await screen.findByDisplayValue('For bank verification only')).toBeOnTheScreen();
  expect(screen.queryByText('Couldn’t make the copy')).toBeNull();
  expect(app.fakes.shareSheet.shares).toEqual([]);
});

test('a full disk is reported, and the export succeeds once there is room', async () => {
  const { app } = await openWithPages(1);
  await screen.findByTestId('marked-page');
  app.fakes.disk.freeBytes = 0;
  fireEvent.press(screen.getByText('Rental'));
  await screen.findByDisplayValue('For rental application only');
  await pressByLabel('Export image');
  await screen.findByText(/Check your free space/);
  app.fakes.disk.freeBytes = Infinity;
  await exportForRental();
  expect(app.fakes.shareSheet.shares).toHaveLength(1);
});

test('closing asks before it drops a purpose, and then removes the previews', async () => {
  const { library, record } = await saveFiles(await createPages(1));
  await library.waitForIndexing();
  const app = await renderApp({ library, initialUrl: `/record/${record.id}` });
  await pressByLabel('Watermarked copy');
  await layOutPageFrame();
  await screen.findByTestId('marked-page');
  fireEvent.changeText(screen.getByLabelText(PURPOSE_LABEL), 'For the bank');
  await screen.findByDisplayValue('For the bank');
  expect(listCacheFiles(app.adapters)).not.toEqual([]);

  await pressByLabel('Close');
  await pressByLabel('Discard');
  await waitFor(() => expect(app.getPathname()).toBe(`/record/${record.id}`));
  await waitFor(() => expect(listCacheFiles(app.adapters)).toEqual([]));
});

test('closing after an export does not ask', async () => {
  const { app } = await openWithPages(1);
  await exportForRental();
  await pressByLabel('Close');
  await waitFor(() => expect(app.getPathname()).toBe('/'));
});
