import { z } from 'zod';

/** Each refusal's code with its HTTP status. The app words a code in the user's language. */
export const ERROR_STATUS = {
  invalid: 400,
  sign_in_failed: 400,
  unauthorized: 401,
  /** The account that the request names was deleted, so devices erase their copy. */
  account_deleted: 401,
  not_found: 404,
  /** The caller's own record, or its plan, was deleted. A delete wins over a later write. */
  deleted: 404,
  plan_limit: 409,
  stale_revision: 409,
  /** The account has changed since the cursor that the write names. */
  unseen_changes: 409,
  /** The server has gone back to before the cursor that the request names. */
  history_lost: 409,
  photo_limit: 409,
  expense_limit: 409,
  defect_limit: 409,
  off_day_limit: 409,
  item_limit: 409,
  link_limit: 409,
  photo_missing: 409,
  photo_quota: 409,
  link_expired: 410,
  body_too_large: 413,
  photo_too_large: 413,
  not_an_image: 415,
  update_needed: 426,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
  storage_full: 507,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

export const apiErrorSchema = z.object({
  code: z.enum(Object.keys(ERROR_STATUS) as ErrorCode[]),
  message: z.string(),
  /** The dotted path of the field at fault, such as `processes.2.start`. */
  field: z.string().optional(),
});

export type ApiError = z.infer<typeof apiErrorSchema>;
