import { LIMITS } from '@chagok/contract';
import { needsReview } from '@chagok/scheduler';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { layout } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/lib/i18n/useFormat';
import { calendarOf } from '@/lib/schedule/namedCalendar';
import { storedSchedule } from '@/lib/schedule/scheduleCommits';
import { useAccount } from '@/lib/store/useAccount';
import { OffDaySheet } from './OffDaySheet';

/** Adds an off day, and names the plans whose dates the off days would now move. */
export function OffDayActions(): ReactNode {
  const { t, digits } = useFormat();
  const offDays = useAccount((account) => account.offDays);
  const plans = useAccount((account) => account.plans);
  const [isAdding, setAdding] = useState(false);
  const calendar = calendarOf(offDays);
  const affected = plans.filter((data) => needsReview(storedSchedule(data), calendar));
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
      {affected.map(({ plan: { id, name } }) => (
        <Banner key={id} tone="caution" text={t('settings.offDays.needsReview', { name })}>
          <Button
            kind="outlined"
            label={t('settings.offDays.review')}
            accessibilityLabel={t('settings.offDays.reviewOne', { name })}
            onPress={() => router.push(`/plan/${id}/schedule`)}
          />
        </Banner>
      ))}
      {isAdding ? <OffDaySheet calendar={calendar} onClose={() => setAdding(false)} /> : null}
    </View>
  );
}
