import { ServiceError } from '@/services/ServiceError';

import { t } from '.';

/** The native modules report a full disk only in the messages of SQLite and the C library. */
const DISK_FULL_PATTERN = /database or disk is full|No space left on device/;

/** Returns the text to show for any rejection. */
export function getErrorMessage(error: unknown): string {
  if (!(error instanceof ServiceError))
    return t(DISK_FULL_PATTERN.test(String(error)) ? 'errors.diskFull' : 'errors.unexpected');
  return t(`errors.${error.code}`, { defaultValue: error.code, replace: error.values });
}
