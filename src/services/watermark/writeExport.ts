import { getErrorMessage } from '@/i18n/getErrorMessage';
import { createNamedFileUri } from '@/utils/filename';
import type { Rectangle } from '@/utils/geometry';

import type { ServiceContext } from '../ServiceContext';
import { ServiceError } from '../ServiceError';
import { createFilenameStem, createMarkStyle } from './exportNaming';
import { createPdfHtml, getPaperSize } from './pdfLayout';
import { renderPage } from './renderPage';
import type { ExportFormat, ExportProgress, ExportRequest, ImageFile, SourcePage } from './types';

export interface ExportJob extends Omit<ExportRequest, 'pages'> {
  pages: { source: SourcePage; redactions: Rectangle[] }[];
  format: ExportFormat;
  signal?: AbortSignal;
  onProgress?(progress: ExportProgress): void;
}

/** Lets the screen draw the progress and receive a tap on Cancel, because Skia blocks the thread while it works. */
async function yieldUnlessAborted(signal: AbortSignal | undefined): Promise<void> {
  await new Promise((resolve) => setTimeout(resolve, 0));
  if (signal?.aborted) throw new ServiceError('exportCancelled');
}

function describePageFailure(error: unknown, { part, page }: SourcePage): unknown {
  if (!(error instanceof ServiceError) || error.code === 'exportCancelled') return error;
  const values = { filename: part.filename, page, reason: getErrorMessage(error) };
  return new ServiceError('exportPageFailed', values, { cause: error });
}

async function printPdf({ adapters }: ServiceContext, images: ImageFile[], targetUri: string): Promise<void> {
  const jpegsBase64: string[] = [];
  for (const image of images) jpegsBase64.push(await adapters.files.readBase64(image.uri));
  const paper = getPaperSize(adapters.system.getLocale().regionCode, images);
  const { pageCount } = await adapters.pdfPrinter.printToFile(createPdfHtml(jpegsBase64, paper), paper, targetUri);
  if (pageCount !== images.length) throw new ServiceError('exportPdfMalformed');
}

/** Renders one page at a time into `directoryUri`, and returns the files to share. Nothing else is left behind. */
export async function writeExport(context: ServiceContext, job: ExportJob, directoryUri: string): Promise<string[]> {
  const { drawing, system } = context.adapters;
  const { pages, format } = job;
  const typography = await drawing.loadTypography();
  const stem = createFilenameStem(job.purpose, system.getTime());
  const checkpoint = () => yieldUnlessAborted(job.signal);
  const stepCount = pages.length + (format === 'pdf' ? 1 : 0);

  function getImageUri(pageIndex: number): string {
    const pageNumber = String(pageIndex + 1).padStart(String(pages.length).length, '0');
    return createNamedFileUri(directoryUri, pages.length > 1 ? `${stem} (${pageNumber}).jpg` : `${stem}.jpg`);
  }

  return context.temporaryFiles.withDirectory(job.recordId, async (workUri) => {
    let images: ImageFile[] = [];
    for (const [index, { source, redactions }] of pages.entries()) {
      await checkpoint();
      const pageImages = await renderPage(context, {
        source,
        redactions,
        style: createMarkStyle(system, job, job.seed, source),
        format,
        typography,
        rasterUri: `${workUri}/raster`,
        getTargetUri: (sliceIndex) => (format === 'pdf' ? `${workUri}/${index}-${sliceIndex}.jpg` : getImageUri(index)),
        checkpoint,
      }).catch((error: unknown) => {
        throw describePageFailure(error, source);
      });
      images = [...images, ...pageImages];
      job.onProgress?.({ completedPageCount: index + 1, fraction: (index + 1) / stepCount, images });
    }
    await checkpoint();
    if (format === 'images') return images.map((image) => image.uri);

    const pdfUri = createNamedFileUri(directoryUri, `${stem}.pdf`);
    await printPdf(context, images, pdfUri);
    await checkpoint();
    return [pdfUri];
  });
}
