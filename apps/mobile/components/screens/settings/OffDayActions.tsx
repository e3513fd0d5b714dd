import { LIMITS } from '@chagok/contract';
import { type ReactNode, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { layout } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { useFormat } from '@/lib/i18n/useFormat';
import { calendarOf } from '@/lib/schedule/namedCalendar';
import { useAccount } from '@/lib/store/useAccount';
import { OffDayNotice } from './OffDayNotice';
import { OffDaySheet } from './OffDaySheet';

/** Adds an off day, and names the plans that the off days touch. */
export function OffDayActions(): ReactNode {
  const { t, digits } = useFormat();
  const offDays = useAccount((account) => account.offDays);
  const plans = useAccount((account) => account.plans);
  const [isAdding, setAdding] = useState(false);
  const isFull = offDays.length >= LIMITS.offDaysPerUser;

  return (
    <View style={layout.stack}>
      {isFull ? (
        <Text ink="caution">
          {t('settings.offDays.limit', { limit: digits(LIMITS.offDaysPerUser) })}
        </Text>
      ) : null}
      <Button
        kind="outlined"
        icon="add"
        label={t('settings.offDays.add')}
        disabled={isFull}
        onPress={() => setAdding(true)}
      />
      {plans.map((data) => (
        <OffDayNotice key={data.plan.id} data={data} offDays={offDays} />
      ))}
      {isAdding ? (
        <OffDaySheet calendar={calendarOf(offDays)} onClose={() => setAdding(false)} />
      ) : null}
    </View>
  );
}
