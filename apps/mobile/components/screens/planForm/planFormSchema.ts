import { planFieldsSchema, type Plan } from '@chagok/contract';
import type { IsoDate } from '@chagok/scheduler';
import type { TFunction } from 'i18next';
import { z } from 'zod';
import { typedArea, typedPrice, typedText } from '@/lib/forms/typedSchemas';

export interface TypedPlan {
  name: string;
  startDate: IsoDate;
  budgetKrw: string;
  areaM2: string;
  moveInDate: IsoDate | null;
}

export type PlanFields = Pick<Plan, keyof TypedPlan>;

/** `earliestStart` is today for a new plan, and undefined for one that may have begun. */
export function planFormSchema(
  t: TFunction,
  earliestStart: IsoDate | undefined,
): z.ZodType<PlanFields, TypedPlan> {
  const { name, startDate, moveInDate } = planFieldsSchema.shape;
  return z
    .object({
      name: typedText(t, name),
      startDate: startDate.refine((date) => date >= (earliestStart ?? date), t('planForm.past')),
      budgetKrw: typedPrice(t),
      areaM2: typedArea(t),
      moveInDate,
    })
    .refine((plan) => plan.moveInDate === null || plan.moveInDate >= plan.startDate, {
      path: ['moveInDate'],
      error: t('planForm.moveInBeforeStart'),
    });
}
