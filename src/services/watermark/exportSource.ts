import type { Part } from '../records/types';
import type { ServiceContext } from '../ServiceContext';
import { ServiceError } from '../ServiceError';
import type { ExportFormat, ExportSource } from './types';

export function getPageKey(partId: string, page: number): string {
  return `${partId}/${page}`;
}

export function resolveFormat(chosenFormat: ExportFormat | null, pageCount: number): ExportFormat {
  return chosenFormat ?? (pageCount > 1 ? 'pdf' : 'images');
}

async function countPages({ imaging }: ServiceContext, part: Part): Promise<number> {
  if (part.kind !== 'image' && part.kind !== 'pdf') throw new ServiceError('partNotMarkable');
  if (part.isFileMissing) throw new ServiceError('exportOriginalMissing');
  if (part.pageCount) return part.pageCount;
  // The count is unknown for a part that has only just been synced, and for one that cannot be opened.
  if (part.kind === 'image') return imaging.withImage(part.uri, async () => 1);
  const pageCount = await imaging.withPdf(part.uri, async (document) => document.pageCount);
  if (pageCount === 0) throw new ServiceError('pdfUnreadable');
  return pageCount;
}

/** Lists the pages of `parts` without rendering any, and the reason for each part that has none. */
export async function createExportSource(context: ServiceContext, parts: Part[]): Promise<ExportSource> {
  const source: ExportSource = { pages: [], unavailableParts: [] };
  for (const part of parts) {
    try {
      const pageCount = await countPages(context, part);
      for (let page = 1; page <= pageCount; page += 1) {
        source.pages.push({ key: getPageKey(part.id, page), index: source.pages.length, part, page });
      }
    } catch (error) {
      if (!(error instanceof ServiceError)) throw error;
      source.unavailableParts.push({ part, error });
    }
  }
  return source;
}
