import { z } from 'zod';
import { areaSchema, dateSchema, idSchema, instantSchema, krwSchema, textSchema } from './fields';
import { LIMITS } from './limits';

/** `draft` is a plan that was never saved, whose dates no crew has been told. */
export const planStatusSchema = z.enum(['draft', 'saved']);

export const ARRANGEMENTS = ['inOrder', 'flexible'] as const;

/** What bears on the schedule, and is saved with it. */
export const planChoicesSchema = z.object({
  startDate: dateSchema,
  areaM2: areaSchema,
  moveInDate: dateSchema.nullable(),
  arrangement: z.enum(ARRANGEMENTS),
  /** Whether a flexible plan may put compatible trades on one day. */
  sharesDays: z.boolean(),
});

/** What is stored at once. */
export const planDetailsSchema = z.object({
  name: textSchema(LIMITS.planNameLength).min(1),
  budgetKrw: krwSchema,
  address: textSchema(LIMITS.locationLength),
  workHours: textSchema(LIMITS.labelLength),
  /** Whom the building's notice names. */
  siteContact: textSchema(LIMITS.locationLength),
  /** Off for an option that is not being built. */
  remindersOn: z.boolean(),
});

export const PLAN_CHOICE_FIELDS = planChoicesSchema.keyof().options;

export const planFieldsSchema = planDetailsSchema.extend(planChoicesSchema.shape);

const neededFieldsSchema = planFieldsSchema.pick({
  name: true,
  startDate: true,
  budgetKrw: true,
  areaM2: true,
});

export const planCreateSchema = planFieldsSchema
  .partial()
  .extend({ ...neededFieldsSchema.shape, id: idSchema });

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
export type PlanChoices = z.infer<typeof planChoicesSchema>;
export type PlanFields = z.infer<typeof planFieldsSchema>;
export type PlanCreate = z.infer<typeof planCreateSchema>;
export type PlanPatch = z.infer<typeof planPatchSchema>;
export type Plan = z.infer<typeof planSchema>;

export const PLAN_DEFAULTS: Omit<PlanFields, keyof typeof neededFieldsSchema.shape> = {
  moveInDate: null,
  arrangement: 'inOrder',
  sharesDays: false,
  address: '',
  workHours: '',
  siteContact: '',
  remindersOn: true,
};

/** No crew has been told this plan's dates, so its edits are stored at once. */
export function isNeverSaved({ status }: Pick<Plan, 'status'>): boolean {
  return status === 'draft';
}
