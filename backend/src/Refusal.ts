import { ERROR_STATUS, type ApiError, type ErrorCode } from '@chagok/contract';

/** A request that is turned down, with the reason that its sender gets. */
export class Refusal extends Error {
  readonly status: number;

  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly field?: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
    this.status = ERROR_STATUS[code];
  }

  toJSON(): ApiError {
    return { code: this.code, message: this.message, field: this.field };
  }
}
