import type { en } from '@/i18n/en';

export type ServiceErrorCode = keyof typeof en.errors;

/** An expected failure. The UI shows the message `errors.<code>`, filled in with `values`. */
export class ServiceError extends Error {
  override name = 'ServiceError';

  constructor(
    readonly code: ServiceErrorCode,
    readonly values: Record<string, string | number> = {},
    options?: ErrorOptions,
  ) {
    super(code, options);
  }
}

export function hasErrorCode(error: unknown, code: ServiceErrorCode): error is ServiceError {
  return error instanceof ServiceError && error.code === code;
}
