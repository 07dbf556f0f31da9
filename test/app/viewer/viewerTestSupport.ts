import type { RecordDetail } from '@/services/records/types';

import type { FileContent } from '../../fakes/createFakePicker';
import { openTestLibrary, type TestLibrary } from '../../support/openTestLibrary';
import { renderApp, type RenderedApp } from '../../support/renderApp';
import { createTextFile } from '../../support/testFiles';

interface ViewerOptions {
  /** Further URL parameters, such as `page=3&query=rent`. */
  parameters?: string;
  recognizedText?: string;
  /** Runs after indexing, before the app is launched. */
  prepare?(library: TestLibrary, record: RecordDetail): unknown;
}

export function createFileOfType(filename: string, mime: string): FileContent {
  return { ...createTextFile('content'), filename, mime };
}

/** Saves and indexes a record with `files`, and launches the app at its first part. */
export async function openViewer(files: FileContent[], options: ViewerOptions = {}): Promise<RenderedApp> {
  const library = await openTestLibrary();
  library.fakes.recognizer.defaultResult = options.recognizedText ?? 'Scanned page';
  const record = await library.saveRecord({ title: 'Apartment lease', files });
  await library.services.indexing.waitUntilIdle();
  await options.prepare?.(library, record);
  const initialUrl = `/viewer?recordId=${record.id}&partId=${record.parts[0]?.id}&${options.parameters ?? ''}`;
  return renderApp({ library, initialUrl });
}
