import { z } from 'zod';
import { offDaySchema, userSchema } from './account';
import { defectSchema } from './defect';
import { expenseSchema } from './expense';
import { planSchema } from './plan';
import { ITEM_KINDS, ITEM_SCHEMAS } from './planItem';
import { processSchema } from './process';
import { shareLinkSchema } from './share';

/** Carries one UUID per write. The server applies a write once, however often it arrives. */
export const WRITE_ID_HEADER = 'idempotency-key';

/** Carries `PROTOCOL_VERSION`. A request without it is answered as version 1 was. */
export const VERSION_HEADER = 'chagok-version';
export const PROTOCOL_VERSION = 2;

export const RECORD_KINDS = [
  'plan',
  'process',
  'expense',
  'defect',
  'share',
  'offDay',
  ...ITEM_KINDS,
] as const;

export const changesQuerySchema = z.object({ cursor: z.string().max(100).optional() });

/** The answer of `GET /changes`, which is 204 instead when nothing changed since the cursor. */
export const changesSchema = z.object({
  cursor: z.string(),
  /** True when this is the whole account: the cursor was absent or is from other data. */
  full: z.boolean(),
  user: userSchema,
  plans: z.array(planSchema),
  processes: z.array(processSchema),
  expenses: z.array(expenseSchema),
  defects: z.array(defectSchema),
  shares: z.array(shareLinkSchema),
  offDays: z.array(offDaySchema),
  quotes: z.array(ITEM_SCHEMAS.quote),
  payments: z.array(ITEM_SCHEMAS.payment),
  ticks: z.array(ITEM_SCHEMAS.tick),
  calls: z.array(ITEM_SCHEMAS.call),
  /** A deleted plan takes its records along unlisted. A share's id is its token. */
  deleted: z.array(z.object({ kind: z.enum(RECORD_KINDS), id: z.string() })),
});

export type RecordKind = (typeof RECORD_KINDS)[number];
export type Changes = z.infer<typeof changesSchema>;
