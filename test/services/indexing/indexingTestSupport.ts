import { join } from 'node:path';

import { selectPageText } from '@/db/repositories/pageTextRepository';
import { selectPart } from '@/db/repositories/partRepository';
import type { Part, StoredPart } from '@/services/records/types';

import type { FileContent } from '../../fakes/createFakePicker';
import type { TestLibrary } from '../../support/openTestLibrary';
import { createJpeg, createPdf, readTestFile } from '../../support/testFiles';

/** Enough embedded text for a page not to be recognized. */
export const BODY_TEXT = 'The tenant keeps the garden tidy and reports every defect without delay. '.repeat(5).trim();

export type SavedPart = Part & { recordId: string };

export async function savePart(library: TestLibrary, file: FileContent): Promise<SavedPart> {
  const { id, parts } = await library.saveRecord({ title: 'Record', files: [file] });
  if (!parts[0]) throw new Error(`Record ${id} has no part.`);
  return { ...parts[0], recordId: id };
}

export async function waitForPart({ services }: TestLibrary, partId: string): Promise<StoredPart | null> {
  await services.indexing.waitUntilIdle();
  return selectPart(services.context.database, partId);
}

/** Saves `file` and returns its part once the queue is idle. */
export async function indexFile(library: TestLibrary, file: FileContent): Promise<SavedPart> {
  const part = await savePart(library, file);
  return { ...part, ...(await waitForPart(library, part.id)) };
}

export async function readPageText({ services }: TestLibrary, partId: string, page = 1): Promise<string | undefined> {
  return (await selectPageText(services.context.database, partId, page))?.text;
}

/** Creates a PDF whose pages all need recognition, and makes them cheap to render. */
export async function createScan(
  library: TestLibrary,
  pageCount: number,
  extractText = async () => '',
): Promise<FileContent> {
  const { files, pdfReader } = library.adapters;
  const { bytes } = await createJpeg('', { width: 60, height: 80 });
  jest.spyOn(pdfReader, 'openPdf').mockResolvedValue({
    pageCount,
    extractText,
    renderPage: (_page, targetUri) => files.writeBytes(targetUri, bytes).then(() => ({ width: 60, height: 80 })),
    close: async () => {},
  });
  return createPdf(['']);
}

/** The user password of user-password.pdf is "juniper". Both files have two pages. */
export function readPdfFixture(name: 'user-password' | 'owner-password'): FileContent {
  return readTestFile(join(__dirname, `../../fixtures/pdf/${name}.pdf`));
}

/** Makes the recognizer's next unanswered call wait for the returned function. */
export function blockRecognition({ fakes }: TestLibrary): (text: string) => void {
  let release: (text: string) => void = () => {};
  fakes.recognizer.enqueueResult(new Promise<string>((resolve) => (release = resolve)));
  return release;
}
