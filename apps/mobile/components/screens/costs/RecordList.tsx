import { LIMITS } from '@chagok/contract';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { useFormat } from '@/lib/i18n/useFormat';
import { usePlanData } from '@/lib/plan/usePlanData';

interface Props {
  kind: 'quote' | 'payment';
  rows: ReactNode[];
  /** Left out for a job that is no longer in the plan. */
  onAdd?: () => void;
}

export function RecordList({ kind, rows, onAdd }: Props): ReactNode {
  const { t, digits } = useFormat();
  const isFull = usePlanData()[`${kind}s`].length >= LIMITS.itemsPerPlan;
  if (rows.length === 0 && !onAdd) return null;
  return (
    <Section title={t(`costs.${kind}.title`)} prominent>
      {onAdd ? (
        <Text variant="detail" ink={isFull ? 'caution' : 'secondary'}>
          {isFull
            ? t('costs.limit', { limit: digits(LIMITS.itemsPerPlan) })
            : t(`costs.${kind}.hint`)}
        </Text>
      ) : null}
      {rows.length > 0 ? <View>{rows}</View> : null}
      {onAdd ? (
        <Button
          kind="outlined"
          icon="add"
          label={t(`costs.${kind}.add`)}
          disabled={isFull}
          onPress={onAdd}
        />
      ) : null}
    </Section>
  );
}
