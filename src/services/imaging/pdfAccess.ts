import { Mutex } from 'async-mutex';

import type { PdfDocument, PdfReader } from '@/device/PdfReader';
import { logError } from '@/utils/logError';

import { ServiceError } from '../ServiceError';

const IDLE_TIMEOUT_MS = 2000;

export interface PdfAccess {
  /**
   * Callers take turns, so `work` should handle one page. Opening costs time in proportion to the file, so the
   * document stays open briefly for the next call. Rejects with `pdfPasswordProtected` or `pdfUnreadable`.
   */
  withPdf<Result>(uri: string, work: (document: Omit<PdfDocument, 'close'>) => Promise<Result>): Promise<Result>;
  closePdf(): Promise<void>;
}

export function createPdfAccess(pdfReader: PdfReader): PdfAccess {
  const mutex = new Mutex();
  let current: { uri: string; document: PdfDocument } | null = null;
  let idleTimer: ReturnType<typeof setTimeout> | undefined;

  async function closeCurrent(): Promise<void> {
    clearTimeout(idleTimer);
    const document = current?.document;
    current = null;
    await document?.close();
  }

  async function getDocument(uri: string): Promise<PdfDocument> {
    if (current?.uri === uri) return current.document;
    await closeCurrent();
    const document = await pdfReader.openPdf(uri).catch((cause: unknown) => {
      throw new ServiceError('pdfUnreadable', {}, { cause });
    });
    if (document === 'passwordProtected') throw new ServiceError('pdfPasswordProtected');
    current = { uri, document };
    return document;
  }

  function closePdf(): Promise<void> {
    return mutex.runExclusive(closeCurrent);
  }

  return {
    closePdf,
    withPdf: (uri, work) =>
      mutex.runExclusive(async () => {
        clearTimeout(idleTimer);
        const document = await getDocument(uri);
        try {
          return await work(document);
        } finally {
          idleTimer = setTimeout(() => closePdf().catch((error) => logError('Closing a PDF', error)), IDLE_TIMEOUT_MS);
        }
      }),
  };
}
