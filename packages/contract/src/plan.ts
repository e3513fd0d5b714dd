import { z } from 'zod';
import { areaSchema, dateSchema, idSchema, instantSchema, krwSchema, textSchema } from './fields';
import { LIMITS } from './limits';

export const planStatusSchema = z.enum(['draft', 'saved']);

export const planFieldsSchema = z.object({
  name: textSchema(LIMITS.planNameLength).min(1),
  startDate: dateSchema,
  budgetKrw: krwSchema,
  areaM2: areaSchema,
  moveInDate: dateSchema.nullable(),
});

export const planCreateSchema = planFieldsSchema.extend({
  id: idSchema,
  moveInDate: dateSchema.nullable().default(null),
});

export const planPatchSchema = planFieldsSchema.partial();

export const planSchema = planFieldsSchema.extend({
  id: idSchema,
  userId: idSchema,
  status: planStatusSchema,
  /** Names the current schedule. It equals the plan's id until the first schedule is stored. */
  revision: idSchema,
  createdAt: instantSchema,
  updatedAt: instantSchema,
});

export type PlanStatus = z.infer<typeof planStatusSchema>;
export type PlanCreate = z.infer<typeof planCreateSchema>;
export type PlanPatch = z.infer<typeof planPatchSchema>;
export type Plan = z.infer<typeof planSchema>;
