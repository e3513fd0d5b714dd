import type { ErrorCode } from '@chagok/contract';
import { apiErrorOf } from './apiErrorOf';

export function errorCodeOf(error: unknown): ErrorCode | undefined {
  return apiErrorOf(error)?.code;
}
