import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { layout } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { space, tones } from '@/constants/theme';
import { useFormat } from '@/lib/i18n/useFormat';
import { processRoute } from '@/lib/plan/planRoutes';
import type { ScheduleView } from '@/lib/schedule/scheduleView';
import { strayOf } from '@/lib/schedule/strayPin';

/** A date that may be a slip of the finger stands above Save, on every tab, until it is saved. */
export function StrayPins({ view }: { view: ScheduleView }): ReactNode {
  const { t, dateWithYear, processName } = useFormat();
  const { plan, schedule, stored } = view;
  const process = schedule.processes.find(
    (it) =>
      strayOf(it, schedule) &&
      (plan.status === 'draft' ||
        !stored.processes.some((saved) => saved.id === it.id && strayOf(saved, stored))),
  );
  const stray = process && strayOf(process, schedule);
  if (!stray) return null;
  return (
    <Touchable onPress={() => router.push(processRoute(plan.id, process.id))} style={styles.strip}>
      <Icon name="warning" size={16} ink="caution" />
      <Text variant="detail" ink="caution" numberOfLines={3} style={layout.fill}>
        {t(`timeline.stray.${stray}`, {
          name: processName(process),
          date: dateWithYear(process.start),
        })}
      </Text>
      <Icon name="chevron-forward" size={16} ink="caution" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderTopWidth: 1,
    borderTopColor: tones.caution.border,
    backgroundColor: tones.caution.fill,
  },
});
