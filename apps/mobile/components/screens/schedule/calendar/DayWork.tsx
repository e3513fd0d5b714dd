import type { Risk } from '@chagok/scheduler';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { layout } from '@/components/ui/layout';
import { dotted } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useFormat } from '@/lib/i18n/useFormat';
import { riskReason } from '@/lib/schedule/wording';
import type { DayOfWork } from './agenda';
import { ProcessRow } from './ProcessRow';

interface Props {
  work: DayOfWork;
  risks: readonly Risk[];
  onOpen: (processId: string) => void;
}

/** One crew's day: its tasks, and on its first day whatever makes that day risky. */
export function DayWork({ work, risks, onOpen }: Props): ReactNode {
  const format = useFormat();
  const { t } = format;
  const { process, number, tasks, nth, total } = work;
  const risk = risks.find((it) => it.process.id === process.id && !it.settled);
  const detail = dotted(
    total > 1 ? t('calendar.day.nth', { nth, total }) : t('common.workDays', { count: 1 }),
    process.status !== 'todo' && t(`common.status.${process.status}`),
    process.contactName,
  );

  return (
    <View style={layout.stack}>
      <ProcessRow process={process} number={number} detail={detail} onOpen={onOpen} />
      {tasks.map((task) => (
        <View key={task.en} style={styles.task}>
          <Text aria-hidden ink="secondary" style={styles.bullet}>
            •
          </Text>
          <Text style={layout.fill}>{format.text(task)}</Text>
        </View>
      ))}
      {risk && nth === 1 ? <Banner tone="caution" text={riskReason(risk, format)} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  task: { flexDirection: 'row', gap: space.md },
  bullet: { width: space.xxl, textAlign: 'center' },
});
