import type { FileStore } from '@/device/FileStore';

import type { PartContent } from '../records/types';
import { ServiceError } from '../ServiceError';

// The server's upload limit is the same number of bytes.
const MAX_FILE_BYTES = 500 * 1024 * 1024;
export const MIN_FREE_BYTES = 200 * 1024 * 1024;

/** Refuses a file that is too large, or whose copy would leave too little free space. */
export async function assertFileFits(
  files: FileStore,
  { filename, sizeBytes }: Pick<PartContent, 'filename' | 'sizeBytes'>,
): Promise<void> {
  if (sizeBytes > MAX_FILE_BYTES) throw new ServiceError('fileTooLarge', { filename });
  if ((await files.getFreeBytes()) - sizeBytes < MIN_FREE_BYTES) throw new ServiceError('notEnoughSpace', { filename });
}
