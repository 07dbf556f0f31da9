import { assertFileFits } from '../files/storageLimits';
import type { PartContent } from '../records/types';
import { ServiceError } from '../ServiceError';
import { transferParts } from './processItems';
import type { FractionListener, SyncRun } from './SyncRun';

interface PartDownloads {
  /** The cache files that have passed verification, by part id. */
  fileUris: ReadonlyMap<string, string>;
  downloadParts(parts: PartContent[], onFraction: FractionListener): Promise<void>;
}

/** Lets `work` download parts into the cache, and afterwards removes the files that it has not moved. */
export async function withPartDownloads<Result>(
  { client, context, session }: SyncRun,
  work: (downloads: PartDownloads) => Promise<Result>,
): Promise<Result> {
  const { files } = context.adapters;
  const directoryUris: string[] = [];
  const fileUris = new Map<string, string>();

  async function downloadPart(part: PartContent, onProgress: (transferredBytes: number) => void): Promise<void> {
    await assertFileFits(files, part);
    const directoryUri = await context.temporaryFiles.createDirectory(part.id);
    directoryUris.push(directoryUri);
    const fileUri = `${directoryUri}/download`;
    await client.downloadPart(session, { part, fileUri, onProgress });
    const isIntact =
      (await files.getFileSize(fileUri)) === part.sizeBytes && (await files.computeSha256(fileUri)) === part.sha256;
    if (!isIntact) throw new ServiceError('syncDownloadDamaged', { filename: part.filename });
    fileUris.set(part.id, fileUri);
  }

  try {
    return await work({
      fileUris,
      downloadParts: (parts, onFraction) => transferParts(parts, onFraction, downloadPart),
    });
  } finally {
    for (const directoryUri of directoryUris) await files.removeEntry(directoryUri);
  }
}
