import { z } from 'zod';
import { dateSchema, idSchema, instantSchema, krwSchema, textSchema } from './fields';
import { LIMITS } from './limits';
import { scheduledProcessSchema } from './process';

// Small records of a plan that two devices may each add to. They name a process without depending
// on it, so they work on one that is only drafted, and outlast its removal and an undo.

const jobSchema = scheduledProcessSchema.pick({ code: true, name: true, secondVisit: true });

const costFieldsSchema = z.object({
  processId: idSchema,
  /** What the process was, for when it is no longer in the plan. */
  job: jobSchema.optional(),
});

const quoteFieldsSchema = costFieldsSchema.extend({
  crewName: textSchema(LIMITS.labelLength),
  phone: textSchema(LIMITS.phoneLength),
  amountKrw: krwSchema,
  note: textSchema(LIMITS.itemNoteLength),
});

const paymentFieldsSchema = costFieldsSchema.extend({
  label: textSchema(LIMITS.labelLength),
  amountKrw: krwSchema,
  /** When it was paid or is due. Null for a figure that came as `paidKrw`. */
  date: dateSchema.nullable(),
  isPaid: z.boolean(),
});

/** Something ticked off the list of things to do. */
const tickFieldsSchema = z.object({
  /** Names the thing. Two devices may each tick one. */
  key: textSchema(100).min(1),
  doneOn: dateSchema,
});

/** What a crew knows of one job. It names the job too, as a removed one still needs its call. */
const callFieldsSchema = scheduledProcessSchema
  .pick({ code: true, name: true, secondVisit: true, contactName: true, contactPhone: true })
  .extend({
    processId: idSchema,
    /** The days on site as the crew last heard them; none if it expects no job. */
    toldDates: z.array(dateSchema).max(LIMITS.datesPerProcess),
    toldOn: dateSchema.nullable(),
  });

export const ITEM_FIELDS_SCHEMAS = {
  quote: quoteFieldsSchema,
  payment: paymentFieldsSchema,
  tick: tickFieldsSchema,
  call: callFieldsSchema,
};

export const ITEM_KINDS = ['quote', 'payment', 'tick', 'call'] as const;

const stamps = { id: idSchema, planId: idSchema, createdAt: instantSchema };

export const ITEM_SCHEMAS = {
  quote: quoteFieldsSchema.extend(stamps),
  payment: paymentFieldsSchema.extend(stamps),
  tick: tickFieldsSchema.extend(stamps),
  call: callFieldsSchema.extend(stamps),
};

export type ItemKind = (typeof ITEM_KINDS)[number];
export type ItemFields = { [Kind in ItemKind]: z.infer<(typeof ITEM_FIELDS_SCHEMAS)[Kind]> };
export type ItemOf = { [Kind in ItemKind]: z.infer<(typeof ITEM_SCHEMAS)[Kind]> };
export type ItemCreate<Kind extends ItemKind> = ItemFields[Kind] & { id: string };
export type ItemPatch<Kind extends ItemKind> = Partial<ItemFields[Kind]>;

export type Quote = ItemOf['quote'];
export type Payment = ItemOf['payment'];
export type Tick = ItemOf['tick'];
export type Call = ItemOf['call'];

export type Job = z.infer<typeof jobSchema>;
export type CostFields = z.infer<typeof costFieldsSchema>;

/** What ties a quote or a payment to this process. */
export function costFieldsOf({ id, code, name, secondVisit }: Job & { id: string }): CostFields {
  return { processId: id, job: { code, name, secondVisit } };
}

/** The trade that a job is the first visit of. A plan has each at most once. */
export function tradeOf(job: Job | undefined): string | undefined {
  return job && !job.secondVisit && job.code !== 'own' ? job.code : undefined;
}

/** Its own process or, when that is gone, the same trade picked again. */
export function processOfItem<Process extends Job & { id: string }>(
  { processId, job }: CostFields,
  processes: readonly Process[],
): Process | undefined {
  const trade = tradeOf(job);
  return (
    processes.find(({ id }) => id === processId) ??
    (trade === undefined ? undefined : processes.find((process) => tradeOf(process) === trade))
  );
}

/** A figure that came as `paidKrw`. It takes its process's id, so every device makes the same one. */
export function firstPayment(
  process: Job & { id: string },
  amountKrw: number,
): ItemCreate<'payment'> {
  const { id } = process;
  return { ...costFieldsOf(process), id, label: '', amountKrw, date: null, isPaid: true };
}

export function paidSum(payments: readonly Pick<Payment, 'amountKrw' | 'isPaid'>[]): number {
  return payments.reduce((sum, { amountKrw, isPaid }) => sum + (isPaid ? amountKrw : 0), 0);
}
