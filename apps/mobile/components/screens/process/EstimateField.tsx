import type { ReactNode } from 'react';
import { AmountField } from '@/components/ui/AmountField';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import type { TextFieldProps } from '@/components/ui/TextField';
import { View } from '@/components/ui/View';
import { priceText, typedPriceOrNull } from '@/lib/forms/typedSchemas';
import { useAutoSave } from '@/lib/forms/useAutoSave';
import { useFormat } from '@/lib/i18n/useFormat';
import { saveDetails } from '@/lib/schedule/scheduleActions';

interface Props extends Pick<TextFieldProps, 'label' | 'hint' | 'ref'> {
  planId: string;
  processId: string;
  estimateKrw: number | null;
  /** Makes the keyboard's return key go on to the next field. */
  onNext?: () => void;
  /** Gives a button to the process's quotes and payments, and `facts` says what is there. */
  onOpenCosts?: (processId: string) => void;
  facts?: string;
}

export function EstimateField({
  planId,
  processId,
  estimateKrw,
  onNext,
  onOpenCosts,
  facts,
  ...props
}: Props): ReactNode {
  const format = useFormat();
  const { field } = useAutoSave({
    stored: estimateKrw,
    toText: (amount) => priceText(amount, format),
    schema: typedPriceOrNull(format.t),
    save: (amount) => saveDetails(planId, processId, { estimateKrw: amount }),
  });
  const next =
    onNext && ({ returnKeyType: 'next', submitBehavior: 'submit', onSubmit: onNext } as const);
  const costs = onOpenCosts && (
    <IconButton
      icon="receipt-outline"
      ink="secondary"
      label={format.t('costs.titleOf', { name: props.label })}
      onPress={() => onOpenCosts(processId)}
    />
  );
  return (
    <View>
      <AmountField {...props} {...field} {...next} large taxable trailing={costs} />
      {facts ? (
        <Text variant="detail" ink="secondary">
          {facts}
        </Text>
      ) : null}
    </View>
  );
}
