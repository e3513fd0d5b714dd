import { z } from 'zod';
import { idSchema, instantSchema } from './fields';
import { LIMITS } from './limits';

/** The defects must all belong to one plan. */
export const shareCreateSchema = z.object({
  defectIds: z.array(idSchema).min(1).max(LIMITS.defectsPerPlan),
});

export const shareLinkSchema = shareCreateSchema.extend({
  token: z.string().length(22),
  planId: idSchema,
  createdAt: instantSchema,
  expiresAt: instantSchema,
  revoked: z.boolean(),
});

export type ShareLink = z.infer<typeof shareLinkSchema>;
