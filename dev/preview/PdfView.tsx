import type { PDFDocumentProxy } from 'pdfjs-dist';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode, type UIEvent } from 'react';

import type { PdfViewProps } from '@/device/NativeViews';

import { loadPdfJsDocument } from '../standIns/createPdfJsReader';
import { readBlobBytes } from './blobs';
import { pdfJsRuntime } from './vendor';

const PAGE_GAP = 10;
const RENDER_WIDTH = 1000;

interface LoadedPdf {
  document: PDFDocumentProxy;
  /** That of the first page; every page gets a slot of this shape. */
  aspectRatio: number;
}

async function loadPdf(uri: string, password?: string): Promise<LoadedPdf | 'passwordRequired'> {
  const document = await loadPdfJsDocument(
    pdfJsRuntime,
    await readBlobBytes(await (await fetch(uri)).blob()),
    password,
  );
  if (document === 'passwordProtected') return 'passwordRequired';
  const { width, height } = (await document.getPage(1)).getViewport({ scale: 1 });
  return { document, aspectRatio: width / height };
}

function PdfPage({ pdf, pageNumber }: { pdf: LoadedPdf; pageNumber: number }) {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  useEffect(() => {
    const canvas = canvasRef.current;
    if (!canvas) return;
    const observer = new IntersectionObserver(async (entries) => {
      if (!entries.some((entry) => entry.isIntersecting)) return;
      observer.disconnect();
      canvas.ariaBusy = 'true';
      const page = await pdf.document.getPage(pageNumber);
      const viewport = page.getViewport({ scale: RENDER_WIDTH / page.getViewport({ scale: 1 }).width });
      Object.assign(canvas, { width: viewport.width, height: viewport.height });
      // Closing the document cancels the rendering, which then rejects.
      await Promise.allSettled([page.render({ canvas, viewport }).promise]);
      canvas.ariaBusy = 'false';
    });
    observer.observe(canvas);
    return () => observer.disconnect();
  }, [pdf, pageNumber]);
  return <canvas ref={canvasRef} style={{ width: '100%', aspectRatio: pdf.aspectRatio, objectFit: 'contain' }} />;
}

/** Shows the pages in one scrolling column, without zoom. */
export function PdfView({ uri, page, password, onLoad, onPageChange, onError }: PdfViewProps): ReactNode {
  const [pdf, setPdf] = useState<LoadedPdf | null>(null);
  const listRef = useRef<HTMLDivElement>(null);
  const pageCount = pdf?.document.numPages ?? 0;

  const handleResult = useEffectEvent((result: LoadedPdf | Parameters<typeof onError>[0]) => {
    if (typeof result === 'string') return onError(result);
    setPdf(result);
    onLoad(result.document.numPages);
  });

  useEffect(() => {
    let isCurrent = true;
    const loading = loadPdf(uri, password).catch(() => 'unreadable' as const);
    void loading.then((result) => isCurrent && handleResult(result));
    return () => {
      isCurrent = false;
      void loading.then((result) => (typeof result === 'string' ? undefined : result.document.destroy()));
    };
  }, [uri, password]);

  useEffect(() => {
    const canvas = listRef.current?.children[page - 1];
    if (canvas instanceof HTMLElement) listRef.current?.scroll({ top: canvas.offsetTop });
  }, [pdf, page]);

  function reportPage({ currentTarget: { scrollTop, scrollHeight, clientHeight } }: UIEvent<HTMLDivElement>) {
    onPageChange(1 + Math.round((scrollTop / (scrollHeight - clientHeight)) * (pageCount - 1)));
  }

  return (
    <div
      ref={listRef}
      data-testid="pdf-view"
      onScroll={reportPage}
      style={{
        position: 'absolute',
        inset: 0,
        overflowY: 'auto',
        display: 'grid',
        gap: PAGE_GAP,
        gridAutoRows: 'max-content',
        alignContent: 'safe center',
      }}
    >
      {pdf && Array.from({ length: pageCount }, (_, index) => <PdfPage key={index} pdf={pdf} pageNumber={index + 1} />)}
    </div>
  );
}
