import { ITEM_FIELDS_SCHEMAS, type Payment } from '@chagok/contract';
import type { IsoDate } from '@chagok/scheduler';
import type { TFunction } from 'i18next';
import { z } from 'zod';
import { typedPrice } from '@/lib/forms/typedSchemas';

type Fields = Pick<Payment, 'amountKrw' | 'label' | 'isPaid' | 'date'>;
type Typed = Omit<Fields, 'amountKrw'> & { amountKrw: string };

export function paymentFormSchema(t: TFunction, today: IsoDate): z.ZodType<Fields, Typed> {
  const { label, isPaid, date } = ITEM_FIELDS_SCHEMAS.payment.shape;
  return z
    .object({ amountKrw: typedPrice(t), label, isPaid, date })
    .refine((it) => it.isPaid || it.date !== null, {
      path: ['date'],
      error: t('costs.payment.needsDate'),
    })
    .refine((it) => !it.isPaid || (it.date ?? today) <= today, {
      path: ['date'],
      error: t('costs.payment.future'),
    });
}
