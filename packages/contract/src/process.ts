import { z } from 'zod';
import { dateSchema, idSchema, krwSchema, textSchema, timeSchema } from './fields';
import { LIMITS } from './limits';

// Each field stands in exactly one group. Drafts, saves and patches take their lists from these.

export const PROCESS_STATUSES = ['todo', 'doing', 'done'] as const;

const workDaysSchema = z.int().min(1).max(LIMITS.workDays);
const waitDaysSchema = z.int().min(0).max(LIMITS.waitDays);

/** Which work this is. It never changes. */
const processIdentitySchema = z.object({
  id: idSchema,
  /** A catalogue code, or `own`. Any code is stored, as a newer app may know more of them. */
  code: z.string().regex(/^[a-z][a-z0-9_]{0,39}$/),
  secondVisit: z.boolean(),
});

/** What the user decides about the dates. It is part of a draft until Save. */
const processChoicesSchema = z.object({
  rank: z.int().min(0).max(1_000_000),
  workDays: workDaysSchema,
  workDaysEdited: z.boolean(),
  waitDays: waitDaysSchema,
  waitIsCalendar: z.boolean(),
  waitEdited: z.boolean(),
  pinnedStart: dateSchema.nullable(),
  /** Keys of the warnings accepted with "Save anyway". */
  acceptedWarnings: z.array(textSchema(160)).max(LIMITS.acceptedWarnings),
  worksSaturdays: z.boolean(),
  /** Days on which the crew cannot come. */
  awayDates: z.array(dateSchema).max(LIMITS.awayDates),
  /** The first day that the crew is free. */
  freeFrom: dateSchema.nullable(),
  /** From its pin on, it works through weekends and holidays. */
  worksDaysOff: z.boolean(),
  /** A part-day job, which shares any day. */
  shortVisit: z.boolean(),
  /** The processes that the user lets it share a day with. */
  sharesDayWith: z.array(idSchema).max(LIMITS.processesPerPlan),
  /** The user wants no other crew there on its days. */
  worksAlone: z.boolean(),
});

/** What the scheduler works out from the choices. Once saved, these are what crews were told. */
const processDatesSchema = z.object({
  start: dateSchema,
  end: dateSchema,
  waitUntil: dateSchema,
});

/** What happened on site. The three are stored at once and together, and no save alters them. */
const processFactsSchema = z.object({
  status: z.enum(PROCESS_STATUSES),
  /** Null until it has started. */
  actualStart: dateSchema.nullable(),
  /** Null until it is done. */
  actualEnd: dateSchema.nullable(),
});

/** What is stored at once, one field at a time, and never overwritten by a save. */
export const processDetailsSchema = z.object({
  /** The name of the user's own process; empty for one from the catalogue. */
  name: textSchema(LIMITS.labelLength),
  contactName: textSchema(LIMITS.labelLength),
  contactPhone: textSchema(LIMITS.phoneLength),
  /** Null until priced, so that free work (0) differs from work with no quote. */
  estimateKrw: krwSchema.nullable(),
  /** The sum of its payments that are paid. */
  paidKrw: krwSchema,
  notes: textSchema(LIMITS.notesLength),
  /** When a short visit comes. */
  visitTime: timeSchema.nullable(),
  /** When its made-to-order item was ordered. */
  orderedOn: dateSchema.nullable(),
});

export const CHOICE_FIELDS = processChoicesSchema.keyof().options;
export const FACT_FIELDS = processFactsSchema.keyof().options;
export const DETAIL_FIELDS = processDetailsSchema.keyof().options;

export const scheduledProcessSchema = z.object({
  ...processIdentitySchema.shape,
  ...processChoicesSchema.shape,
  ...processDatesSchema.shape,
  ...processFactsSchema.shape,
  ...processDetailsSchema.shape,
});

export const processSchema = scheduledProcessSchema.extend({ planId: idSchema });

/** A process as a caller or an earlier release may give it. `PROCESS_DEFAULTS` has the rest. */
export const sentProcessSchema = scheduledProcessSchema.partial().extend(
  scheduledProcessSchema.pick({
    id: true,
    code: true,
    rank: true,
    workDays: true,
    start: true,
    end: true,
    waitUntil: true,
  }).shape,
);

export const processPatchSchema = processDetailsSchema.extend(processFactsSchema.shape).partial();

export type ProcessStatus = (typeof PROCESS_STATUSES)[number];
export type ProcessChoices = z.infer<typeof processChoicesSchema>;
export type ProcessFacts = z.infer<typeof processFactsSchema>;
export type ProcessDetails = z.infer<typeof processDetailsSchema>;
export type ProcessPatch = z.infer<typeof processPatchSchema>;
export type ScheduledProcess = z.infer<typeof scheduledProcessSchema>;
export type SentProcess = z.infer<typeof sentProcessSchema>;
export type PlanProcess = z.infer<typeof processSchema>;

type Needed = keyof {
  [Field in keyof SentProcess as undefined extends SentProcess[Field] ? never : Field]: true;
};

export const PROCESS_DEFAULTS: Omit<ScheduledProcess, Needed> = {
  secondVisit: false,
  workDaysEdited: false,
  waitDays: 0,
  waitIsCalendar: true,
  waitEdited: false,
  pinnedStart: null,
  acceptedWarnings: [],
  worksSaturdays: false,
  awayDates: [],
  freeFrom: null,
  worksDaysOff: false,
  shortVisit: false,
  sharesDayWith: [],
  worksAlone: false,
  status: 'todo',
  actualStart: null,
  actualEnd: null,
  name: '',
  contactName: '',
  contactPhone: '',
  estimateKrw: null,
  paidKrw: 0,
  notes: '',
  visitTime: null,
  orderedOn: null,
};
