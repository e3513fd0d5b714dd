import type { Payment } from '@chagok/contract';
import { type ReactNode, useState } from 'react';
import { Pill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Row';
import { useToday } from '@/lib/dates/useToday';
import { dotted } from '@/lib/i18n/dotted';
import { useFormat } from '@/lib/i18n/useFormat';
import type { CostProps } from './costProps';
import { PaymentSheet } from './PaymentSheet';
import { RecordList } from './RecordList';

const TONES = { paid: 'good', due: 'neutral', overdue: 'bad' } as const;

export function PaymentList({ planId, account }: CostProps): ReactNode {
  const format = useFormat();
  const { t } = format;
  const today = useToday();
  const [form, setForm] = useState<{ payment?: Payment } | null>(null);

  const rows = [...account.payments]
    .sort((first, second) => (first.date ?? '').localeCompare(second.date ?? ''))
    .map((payment) => {
      const { id, label, amountKrw, date, isPaid } = payment;
      const isLate = account.process && date && date < today;
      const state = isPaid ? 'paid' : isLate ? 'overdue' : 'due';
      return (
        <Row
          key={id}
          title={format.krw(amountKrw)}
          detail={dotted(label || t('costs.payment.unnamed'), date && format.date(date))}
          trailing={<Pill tone={TONES[state]} label={t(`costs.payment.${state}`)} />}
          onPress={() => setForm({ payment })}
        />
      );
    });

  return (
    <>
      <RecordList kind="payment" rows={rows} onAdd={account.process && (() => setForm({}))} />
      {form ? (
        <PaymentSheet
          planId={planId}
          account={account}
          record={form.payment}
          onClose={() => setForm(null)}
        />
      ) : null}
    </>
  );
}
