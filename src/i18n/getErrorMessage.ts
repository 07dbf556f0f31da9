import { ServiceError } from '@/services/ServiceError';

import { t } from '.';

/** Returns the text to show for any rejection. */
export function getErrorMessage(error: unknown): string {
  if (!(error instanceof ServiceError)) return t('errors.unexpected');
  return t(`errors.${error.code}`, { defaultValue: error.code, replace: error.values });
}
