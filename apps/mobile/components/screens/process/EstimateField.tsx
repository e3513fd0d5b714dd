import type { ReactNode } from 'react';
import { AmountField } from '@/components/ui/AmountField';
import type { TextFieldProps } from '@/components/ui/TextField';
import { typedKrwOr } from '@/lib/forms/typedSchemas';
import { useAutoSave } from '@/lib/forms/useAutoSave';
import { useFormat } from '@/lib/i18n/useFormat';
import { saveDetails } from '@/lib/schedule/scheduleActions';

interface Props extends Pick<TextFieldProps, 'label' | 'hint' | 'ref'> {
  planId: string;
  processId: string;
  estimateKrw: number | null;
  /** Makes the keyboard's return key go on to the next field. */
  onNext?: () => void;
}

export function EstimateField({
  planId,
  processId,
  estimateKrw,
  onNext,
  ...props
}: Props): ReactNode {
  const { t, digits } = useFormat();
  const { field } = useAutoSave({
    stored: estimateKrw,
    toText: (amount) => (amount === null ? '' : digits(amount)),
    schema: typedKrwOr(t, null),
    save: (amount) => saveDetails(planId, processId, { estimateKrw: amount }),
  });
  const next =
    onNext && ({ returnKeyType: 'next', submitBehavior: 'submit', onSubmit: onNext } as const);
  return <AmountField {...props} {...field} {...next} />;
}
