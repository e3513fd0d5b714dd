import { isOverdue, openOrderDate } from '@chagok/scheduler';
import type { ReactNode } from 'react';
import { Icon, type IconName } from '@/components/ui/Icon';
import { layout } from '@/components/ui/layout';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { useFormat } from '@/lib/i18n/useFormat';
import { whyLength, whyStart } from '@/lib/schedule/whyThisDate';
import { waitText } from '@/lib/schedule/wording';
import { CatchUpButton } from '../schedule/CatchUpButton';
import { ProcessBadge } from '../schedule/ProcessBadge';
import type { ProcessProps } from './processProps';

function Fact({ icon, text }: { icon: IconName; text: string }): ReactNode {
  return (
    <View style={layout.row}>
      <Icon name={icon} size={16} ink="secondary" />
      <Text style={layout.fill}>{text}</Text>
    </View>
  );
}

/** The dates, and why they are what they are. */
export function WhyCard({ process, view }: ProcessProps): ReactNode {
  const { today } = view;
  const format = useFormat();
  const { t } = format;
  const orderBy = openOrderDate(process, view.calendar);
  return (
    <View style={layout.card}>
      <View style={layout.wrap}>
        <ProcessBadge process={process} number={view.schedule.processes.indexOf(process) + 1} />
        <Text role="status" variant="sheetTitle" style={layout.shrink}>
          {format.range(process.start, process.end)}
        </Text>
        {isOverdue(process, today) ? <Pill tone="bad" label={t('schedule.overdue')} /> : null}
      </View>
      <Fact icon="flag-outline" text={whyStart(process, view, format)} />
      <Fact icon="time-outline" text={whyLength(process, view.schedule.areaM2, format)} />
      {process.waitDays > 0 ? (
        <Fact
          icon="hourglass-outline"
          text={t('process.then', { wait: waitText(process, format) })}
        />
      ) : null}
      {orderBy ? (
        <Fact icon="cart-outline" text={t('schedule.orderBy', { date: format.date(orderBy) })} />
      ) : null}
      <CatchUpButton process={process} view={view} />
    </View>
  );
}
