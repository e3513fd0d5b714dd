import { z } from 'zod';
import { idSchema } from './fields';
import { LIMITS } from './limits';
import { planChoicesSchema, planStatusSchema } from './plan';
import { sentProcessSchema } from './process';

const savedProcessSchema = sentProcessSchema
  .refine(({ start, end }) => end >= start, { path: ['end'], error: 'must not be before start' })
  .refine(({ end, waitUntil }) => waitUntil >= end, {
    path: ['waitUntil'],
    error: 'must not be before end',
  });

/** A whole schedule. Processes that it leaves out are removed; fields that it leaves out stay. */
export const scheduleSaveSchema = planChoicesSchema
  .partial({ moveInDate: true, arrangement: true, sharesDays: true })
  .extend({
    baseRevision: idSchema,
    /** Made by the device, so that queued saves can chain before any of them is answered. */
    revision: idSchema,
    status: planStatusSchema,
    /** If given, only these are removed, so a process that the sender cannot read stays. */
    removed: z.array(idSchema).optional(),
    processes: z
      .array(savedProcessSchema)
      .max(LIMITS.processesPerPlan)
      .refine(
        (processes) => new Set(processes.map(({ id }) => id)).size === processes.length,
        'must not repeat an id',
      ),
  });

export type ScheduleSave = z.infer<typeof scheduleSaveSchema>;
