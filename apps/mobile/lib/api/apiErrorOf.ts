import { type ApiError, apiErrorSchema, type ErrorCode } from '@chagok/contract';
import { isAxiosError } from 'axios';

/** The backend's own refusal in a failed request; null if it gave none. */
export function apiErrorOf(error: unknown): ApiError | null {
  if (!isAxiosError(error)) return null;
  return apiErrorSchema.safeParse(error.response?.data).data ?? null;
}

export function errorCodeOf(error: unknown): ErrorCode | undefined {
  return apiErrorOf(error)?.code;
}
