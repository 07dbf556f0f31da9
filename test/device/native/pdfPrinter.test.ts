import { pdfPrinter } from '@/device/native/pdfPrinter';

jest.mock('expo-print', () => ({ printToFileAsync: async () => ({ uri: 'file:///Print/a.pdf', numberOfPages: 1 }) }));
jest.mock('@/device/native/fileStore', () => ({ fileStore: { moveFile: jest.fn() } }));
jest.mock('@/device/native/pdfReader', () => ({ countPdfPages: async () => 10 }));

it("reports the printed file's page count instead of Android's estimate", async () => {
  const result = await pdfPrinter.printToFile('<p></p>', { width: 595, height: 842 }, 'file:///cache/export.pdf');

  expect(result).toEqual({ pageCount: 10 });
});
