import type { IsoDate } from '@chagok/scheduler';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Icon } from '@/components/ui/Icon';
import { layout } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { View } from '@/components/ui/View';
import { space } from '@/constants/theme';
import { dotted } from '@/lib/i18n/dotted';
import { useFormat } from '@/lib/i18n/useFormat';
import { holdOf } from '@/lib/schedule/holdOf';
import type { ScheduleView } from '@/lib/schedule/scheduleView';
import { riskReason } from '@/lib/schedule/wording';
import { BADGE_SIZE, ProcessBadge } from '../ProcessBadge';
import { type DayOfWork, fallsOn } from './agenda';

interface Props {
  work: DayOfWork;
  date: IsoDate;
  view: ScheduleView;
  onOpen: (processId: string) => void;
}

/** One crew's day: its tasks, what held it until then, and whatever makes the day risky. */
export function DayWork({ work, date, view, onOpen }: Props): ReactNode {
  const format = useFormat();
  const { t } = format;
  const { process, number, tasks, nth, total } = work;
  const risk = view.risks.find((it) => it.process.id === process.id && fallsOn(it, date));
  const detail = dotted(
    process.visitTime,
    total > 1
      ? t('calendar.day.nth', { nth, total })
      : process.shortVisit
        ? t('timeline.shortVisit')
        : t('common.workDays', { count: 1 }),
    process.status !== 'todo' && t(`common.status.${process.status}`),
    process.contactName,
    nth === 1 && holdOf(process, view, format)?.text,
  );

  return (
    <Touchable onPress={() => onOpen(process.id)} style={[styles.work, layout.hairline]}>
      <View style={styles.title}>
        <ProcessBadge process={process} number={number} />
        <View style={[layout.fill, layout.tight]}>
          <Text variant="rowTitle">{format.processName(process)}</Text>
          <Text variant="detail" ink="secondary">
            {detail}
          </Text>
        </View>
        <Icon name="chevron-forward" size={16} ink="secondary" />
      </View>
      {/* The one task of the user's own process is only its name again. */}
      {tasks
        .filter(({ en }) => en !== process.name)
        .map((task) => (
          <View key={task.en} style={styles.task}>
            <Text aria-hidden ink="secondary" style={styles.bullet}>
              •
            </Text>
            <Text style={layout.fill}>{format.text(task)}</Text>
          </View>
        ))}
      {risk ? <Banner tone="caution" text={riskReason(risk, format)} /> : null}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  work: { gap: 6, paddingBottom: space.md },
  title: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  task: { flexDirection: 'row', gap: space.md },
  bullet: { width: BADGE_SIZE, textAlign: 'center' },
});
