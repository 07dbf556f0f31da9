import { join } from 'node:path';

export const PROJECT_DIRECTORY = join(__dirname, '../..');
export const PREVIEW_DIRECTORY = join(PROJECT_DIRECTORY, 'dev/dist');
/** Holds `library/` with the indexed sample records. */
export const SNAPSHOT_DIRECTORY = join(PROJECT_DIRECTORY, 'dev/.cache/samples');
