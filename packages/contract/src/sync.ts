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
/** An app that names an earlier one is told to update. */
export const OLDEST_PROTOCOL_VERSION = 2;

/**
 * In a request, how far its sender has seen the account. In a write's answer, where the account now
 * stands; with `history_lost`, where the two histories parted.
 */
export const CURSOR_HEADER = 'chagok-cursor';

/** Set in the answer to a write that had been applied before. */
export const REPEAT_HEADER = 'idempotent-replayed';

/** Carries the user's id, so that a 401 can say that the account was deleted. */
export const ACCOUNT_HEADER = 'chagok-account';

export const RECORD_KINDS = [
  'plan',
  'process',
  'expense',
  'defect',
  'share',
  'offDay',
  ...ITEM_KINDS,
] as const;

/** Where `GET /changes` lists each kind. */
export const RECORD_LISTS = {
  plan: 'plans',
  process: 'processes',
  expense: 'expenses',
  defect: 'defects',
  share: 'shares',
  offDay: 'offDays',
  quote: 'quotes',
  payment: 'payments',
  tick: 'ticks',
  call: 'calls',
} as const satisfies Record<RecordKind, keyof Changes>;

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
  /** Ids of the photos that defects name and the server lacks, whenever they were named. */
  missingPhotos: z.array(z.string()),
  /** A deleted plan takes its records along unlisted. A share's id is its token. */
  deleted: z.array(z.object({ kind: z.enum(RECORD_KINDS), id: z.string() })),
});

export type RecordKind = (typeof RECORD_KINDS)[number];
export type Changes = z.infer<typeof changesSchema>;
