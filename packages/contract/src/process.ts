import { z } from 'zod';
import { areaSchema, dateSchema, idSchema, krwSchema, textSchema } from './fields';
import { LIMITS } from './limits';
import { planStatusSchema } from './plan';

export const PROCESS_STATUSES = ['todo', 'doing', 'done'] as const;

export const workDaysSchema = z.int().min(1).max(LIMITS.workDays);
export const waitDaysSchema = z.int().min(0).max(LIMITS.waitDays);

/** What is stored at once, and never overwritten by a schedule save. */
export const processDetailsSchema = z.object({
  /** The name of the user's own process; empty for one from the catalogue. */
  name: textSchema(LIMITS.labelLength),
  contactName: textSchema(LIMITS.labelLength),
  contactPhone: textSchema(LIMITS.phoneLength),
  /** Null until priced, so that free work (0) differs from work with no quote. */
  estimateKrw: krwSchema.nullable(),
  paidKrw: krwSchema,
  notes: textSchema(LIMITS.notesLength),
  status: z.enum(PROCESS_STATUSES),
});

const details = processDetailsSchema.shape;

export const scheduledProcessSchema = z.object({
  id: idSchema,
  /** A catalogue code, or `own`. Any code is stored, as a newer app may know more of them. */
  code: z.string().regex(/^[a-z][a-z0-9_]{0,39}$/),
  secondVisit: z.boolean().default(false),
  rank: z.int().min(0).max(1_000_000),
  workDays: workDaysSchema,
  workDaysEdited: z.boolean().default(false),
  waitDays: waitDaysSchema.default(0),
  waitIsCalendar: z.boolean().default(true),
  waitEdited: z.boolean().default(false),
  pinnedStart: dateSchema.nullable().default(null),
  start: dateSchema,
  end: dateSchema,
  waitUntil: dateSchema,
  /** Keys of the warnings accepted with "Save anyway". */
  acceptedWarnings: z.array(textSchema(160)).max(4).default([]),
  name: details.name.default(''),
  contactName: details.contactName.default(''),
  contactPhone: details.contactPhone.default(''),
  estimateKrw: details.estimateKrw.default(null),
  paidKrw: details.paidKrw.default(0),
  notes: details.notes.default(''),
  status: details.status.default('todo'),
});

export const processSchema = scheduledProcessSchema.extend({ planId: idSchema });

export const processPatchSchema = processDetailsSchema.partial();

const savedProcessSchema = scheduledProcessSchema
  .refine(({ start, end }) => end >= start, { path: ['end'], error: 'must not be before start' })
  .refine(({ end, waitUntil }) => waitUntil >= end, {
    path: ['waitUntil'],
    error: 'must not be before end',
  });

/** A whole schedule. Processes that it leaves out are removed. */
export const scheduleSaveSchema = z.object({
  baseRevision: idSchema,
  /** Made by the device, so that queued saves can chain before any of them is answered. */
  revision: idSchema,
  status: planStatusSchema,
  startDate: dateSchema,
  areaM2: areaSchema,
  processes: z
    .array(savedProcessSchema)
    .max(LIMITS.processesPerPlan)
    .refine(
      (processes) => new Set(processes.map(({ id }) => id)).size === processes.length,
      'must not repeat an id',
    ),
});

export type ProcessStatus = (typeof PROCESS_STATUSES)[number];
export type ProcessDetails = z.infer<typeof processDetailsSchema>;
export type ProcessPatch = z.infer<typeof processPatchSchema>;
export type ScheduledProcess = z.infer<typeof scheduledProcessSchema>;
export type PlanProcess = z.infer<typeof processSchema>;
export type ScheduleSave = z.infer<typeof scheduleSaveSchema>;
