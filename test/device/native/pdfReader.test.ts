import { PdfPageImage } from '@dariyd/react-native-pdf-page-image';
import { extractTextFromPage, isPasswordProtected } from 'expo-pdf-text-extract';
import { Platform } from 'react-native';

import { fileStore } from '@/device/native/fileStore';
import { pdfReader } from '@/device/native/pdfReader';
import type { PdfDocument } from '@/device/PdfReader';

jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
jest.mock('@dariyd/react-native-pdf-page-image', () => ({
  PdfPageImage: { open: jest.fn(), generate: jest.fn(), close: jest.fn() },
}));
jest.mock('expo-pdf-text-extract', () => ({ extractTextFromPage: jest.fn(), isPasswordProtected: jest.fn() }));
jest.mock('@/device/native/fileStore', () => ({ fileStore: { getFileSize: jest.fn(), moveFile: jest.fn() } }));

const PDF_URI = 'file:///library/lease.pdf';
const TARGET_URI = 'file:///cache/page.jpg';
const RENDER_OPTIONS = { dpi: 144, maxDimension: 3000 };
const rasterizer = jest.mocked(PdfPageImage);

async function openDocument(): Promise<PdfDocument> {
  const document = await pdfReader.openPdf(PDF_URI);
  if (document === 'passwordProtected') throw new Error('Expected a PdfDocument.');
  return document;
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'ios');
  jest.mocked(isPasswordProtected).mockResolvedValue(false);
  rasterizer.open.mockResolvedValue({ uri: PDF_URI, pageCount: 3 });
  rasterizer.generate.mockResolvedValue({ uri: 'file:///cache/PdfPageImage/a.jpg', width: 1190, height: 1684 });
});

it('renders page 1 as index 0, with dpi as a multiple of 72', async () => {
  await (await openDocument()).renderPage(1, TARGET_URI, RENDER_OPTIONS);

  expect(rasterizer.generate).toHaveBeenCalledWith(PDF_URI, 0, 2, expect.objectContaining({ maxDimension: 3000 }));
});

it('extracts page 1 as page 1', async () => {
  await (await openDocument()).extractText(1);

  expect(extractTextFromPage).toHaveBeenCalledWith(PDF_URI, 1);
});

it('finishes one render and closes the rasterizer before the next render starts', async () => {
  const [first, second] = [await openDocument(), await openDocument()];
  jest.clearAllMocks();

  await Promise.all([
    first.renderPage(1, TARGET_URI, RENDER_OPTIONS),
    second.renderPage(1, TARGET_URI, RENDER_OPTIONS),
  ]);

  const calls = Object.entries({
    generate: rasterizer.generate,
    move: jest.mocked(fileStore.moveFile),
    close: rasterizer.close,
  }).flatMap(([name, { mock }]) => mock.invocationCallOrder.map((order) => ({ name, order })));
  const names = calls.sort((left, right) => left.order - right.order).map(({ name }) => name);
  expect(names).toEqual(['generate', 'move', 'close', 'generate', 'move', 'close']);
});

it('never passes a password-protected PDF to the rasterizer', async () => {
  jest.mocked(isPasswordProtected).mockResolvedValue(true);

  expect(await pdfReader.openPdf(PDF_URI)).toBe('passwordProtected');
  expect(rasterizer.open).not.toHaveBeenCalled();
});

it('keeps a PDF over 50 MB away from the Android text extractor', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.mocked(fileStore.getFileSize).mockResolvedValue(50 * 1024 * 1024 + 1);

  expect(await (await openDocument()).extractText(1)).toBe('');
  expect(isPasswordProtected).not.toHaveBeenCalled();
  expect(extractTextFromPage).not.toHaveBeenCalled();
});
