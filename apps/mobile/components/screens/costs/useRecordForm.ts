import { costFieldsOf, type ItemFields, type ItemOf } from '@chagok/contract';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { changedFields } from '@/lib/forms/changedFields';
import { useFormat } from '@/lib/i18n/useFormat';
import { commitFromSheet } from '@/lib/store/commit';
import { useOpenForm } from '@/lib/store/openForms';
import type { FormWrite } from '@/lib/store/write';
import type { CostProps } from './costProps';

type CostKind = 'quote' | 'payment';

export interface RecordFormProps<Kind extends CostKind> extends CostProps {
  /** As it was when the sheet opened. Without one, the sheet adds a record. */
  record?: ItemOf[Kind];
  onClose: () => void;
}

interface RecordForm<Kind extends CostKind> {
  save: (fields: Partial<ItemFields[Kind]>) => Promise<void>;
  sheet: {
    title: string;
    onClose: () => void;
    deletion?: { title: string; message: string; onConfirm: () => void };
  };
}

/** What the forms of a quote and of a payment share. `typed` gives the fields once any is edited. */
export function useRecordForm<Kind extends CostKind>(
  kind: Kind,
  { planId, account, record, onClose }: RecordFormProps<Kind>,
  typed: () => object | undefined,
): RecordForm<Kind> {
  const { t, krw } = useFormat();
  const [id] = useState(() => record?.id ?? randomUUID());
  const place = { kind: kind as CostKind, planId, seen: record };
  const words = `costs.${place.kind}` as const;

  const writesOf = (fields: object): FormWrite[] => {
    if (!record) {
      const body = { id, ...costFieldsOf({ ...account.job, id: account.processId }), ...fields };
      return [{ ...place, type: 'createItem', body } as FormWrite];
    }
    const body = changedFields<object>(record, fields);
    return body ? [{ ...place, type: 'updateItem', id, body }] : [];
  };
  const store = (writes: FormWrite[]): Promise<void> => commitFromSheet({ writes }, onClose);
  useOpenForm(() => {
    const fields = typed();
    return fields && writesOf(fields);
  });

  return {
    save: (fields) => store(writesOf(fields)),
    sheet: {
      title: t(`${words}.${record ? 'edit' : 'add'}`),
      onClose,
      deletion: record && {
        title: t(`${words}.deleteTitle`),
        message: t(`${words}.deleteMessage`, { amount: krw(record.amountKrw) }),
        onConfirm: () => void store([{ ...place, type: 'deleteItem', id }]),
      },
    },
  };
}
