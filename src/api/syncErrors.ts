import type { z } from 'zod';

import { ServiceError, type ServiceErrorCode } from '@/services/ServiceError';

import type { components } from './schema';
import { errorBodySchema } from './syncSchemas';

const ERROR_CODES = new Map<string, ServiceErrorCode>(
  Object.entries({
    invalid_code: 'syncCodeInvalid',
    expired_code: 'syncCodeExpired',
    hash_mismatch: 'syncOriginalDamaged',
    quota_exceeded: 'syncQuotaExceeded',
    invalid_request: 'syncRequestRefused',
    part_mismatch: 'syncRequestRefused',
    too_large: 'syncRequestRefused',
  } satisfies Partial<Record<components['schemas']['ErrorCode'], ServiceErrorCode>>),
);

/** Translates a response with an error status. `values` fill in the message. */
export function createResponseError(status: number, body: unknown, values: ServiceError['values'] = {}): ServiceError {
  if (status === 401) return new ServiceError('syncUnauthorized');
  const { code = '', syncEpoch, retryAfterSeconds } = errorBodySchema.safeParse(body).data ?? {};
  if (status === 429) return new ServiceError('syncRateLimited', { minutes: Math.ceil((retryAfterSeconds || 1) / 60) });
  if (code === 'sync_epoch_mismatch' && syncEpoch) return new ServiceError('syncEpochMismatch', { syncEpoch });
  return new ServiceError(ERROR_CODES.get(code) ?? 'syncServerFailed', values);
}

export function parseResponse<Value>(schema: z.ZodType<Value>, body: unknown): Value {
  const result = schema.safeParse(body);
  if (!result.success) throw new ServiceError('syncInvalidResponse', {}, { cause: result.error });
  return result.data;
}
