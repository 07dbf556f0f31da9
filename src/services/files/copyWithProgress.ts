import type { FileStore } from '@/device/FileStore';
import { logError } from '@/utils/logError';

const POLL_INTERVAL_MS = 150;

export interface CopyProgress {
  filename: string;
  /** Starts at 1. */
  fileNumber: number;
  fileCount: number;
  /** Of the current file, from 0 to 1. */
  fraction: number;
}

/** The native copy reports no progress, so this polls the size of the target. */
export async function copyWithProgress(
  files: FileStore,
  { sourceUri, targetUri, sizeBytes }: { sourceUri: string; targetUri: string; sizeBytes: number },
  onProgress: (fraction: number) => void,
): Promise<void> {
  let isCopying = true;

  async function reportProgress(): Promise<void> {
    const copiedBytes = await files.getFileSize(targetUri);
    if (isCopying && copiedBytes) onProgress(Math.min(1, copiedBytes / sizeBytes));
  }

  onProgress(0);
  const timer = setInterval(
    () => reportProgress().catch((error) => logError('Reading copy progress', error)),
    POLL_INTERVAL_MS,
  );
  try {
    await files.copyFile(sourceUri, targetUri);
  } finally {
    isCopying = false;
    clearInterval(timer);
  }
  onProgress(1);
}
