import { fireEvent, screen } from '@testing-library/react-native';

import type { RecordDetail } from '@/services/records/types';

import type { FileContent } from '../../fakes/createFakePicker';
import { createFlatImage } from '../../services/watermark/support';
import { openTestLibrary, type TestLibrary, type TestLibraryOptions } from '../../support/openTestLibrary';
import { renderApp, type RenderedApp } from '../../support/renderApp';
import { pressByLabel } from '../../support/screenActions';

export const PURPOSE_LABEL = 'What is this copy for?';
/** A square page fills this frame but for a margin of 12 on each side. */
export const FRAME_SIDE = 424;

export function createPages(pageCount: number): Promise<FileContent[]> {
  return Promise.all(Array.from({ length: pageCount }, () => createFlatImage('white', { width: 400, height: 400 })));
}

export async function saveFiles(
  files: FileContent[],
  options?: TestLibraryOptions,
): Promise<{ library: TestLibrary; record: RecordDetail }> {
  const library = await openTestLibrary(options);
  return { library, record: await library.saveRecord({ title: 'ID card', files }) };
}

export async function layOutPageFrame(): Promise<void> {
  const layout = { x: 0, y: 0, width: FRAME_SIDE, height: FRAME_SIDE };
  fireEvent(await screen.findByTestId('page-frame'), 'layout', { nativeEvent: { layout } });
}

export async function openEditor(library: TestLibrary, record: RecordDetail, query = ''): Promise<RenderedApp> {
  const app = await renderApp({ library, initialUrl: `/watermark?recordId=${record.id}${query}` });
  await layOutPageFrame();
  return app;
}

/** Picks the first suggested purpose, exports, and waits for the confirmation. */
export async function exportForRental(): Promise<void> {
  fireEvent.press(await screen.findByText('Rental'));
  await screen.findByDisplayValue('For rental application only');
  await pressByLabel(/^Export /);
  await screen.findByText('Added to Shared copies');
}
