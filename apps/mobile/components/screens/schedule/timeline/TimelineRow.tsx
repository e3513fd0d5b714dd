import { catalogueEntry } from '@chagok/scheduler';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { layout } from '@/components/ui/layout';
import { Pill } from '@/components/ui/Pill';
import { dotted } from '@/components/ui/Row';
import { type Ink, Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, space } from '@/constants/theme';
import { useFormat } from '@/lib/i18n/useFormat';
import { BADGE_SIZE, ProcessBadge } from '../ProcessBadge';
import type { TimelineItem } from './timelineItem';

const STATUS_TONES = { todo: 'neutral', doing: 'note', done: 'good' } as const;

function Detail({ text, ink }: { text: string; ink: Ink }): ReactNode {
  return (
    <Text variant="detail" ink={ink}>
      {text}
    </Text>
  );
}

function Gap({ icon, text, ink }: { icon: IconName; text: string; ink: Ink }): ReactNode {
  return (
    <View style={[styles.gap, layout.hairline]}>
      <Icon name={icon} size={16} ink={ink} />
      <Text variant="detail" ink={ink} style={layout.fill}>
        {text}
      </Text>
    </View>
  );
}

export const TimelineRow = memo(function TimelineRow(
  props: TimelineItem & { onOpen: (id: string) => void },
): ReactNode {
  const { id, code, number, name, dates, workDays, status, estimateKrw, onOpen } = props;
  const { pinned, overdue, orderBy, was, notes, risk, riskSettled, wait, gap } = props;
  const { t, text, krw } = useFormat();
  const tasks = dotted(...(catalogueEntry(code)?.tasks.map(text) ?? []));

  return (
    <View role="listitem">
      <Touchable onPress={() => onOpen(id)} style={[styles.row, layout.hairline]}>
        <ProcessBadge process={{ id, code }} number={number} />
        <View style={styles.body}>
          <View style={styles.spread}>
            <Text variant="rowTitle" style={layout.shrink}>
              {name}
            </Text>
            <Text ink={estimateKrw === null ? 'secondary' : 'text'}>
              {estimateKrw === null ? t('schedule.noPrice') : krw(estimateKrw)}
            </Text>
          </View>
          <Text>{dotted(dates, t('common.workDays', { count: workDays }))}</Text>
          {was ? <Detail text={was} ink="note" /> : null}
          {tasks && status !== 'done' ? <Detail text={tasks} ink="secondary" /> : null}
          <View style={layout.wrap}>
            <Pill tone={STATUS_TONES[status]} label={t(`common.status.${status}`)} />
            {overdue ? (
              <Pill tone="bad" icon="alarm-outline" label={t('schedule.overdue')} />
            ) : null}
            {pinned ? <Pill tone="note" icon="pin" label={t('schedule.pinned')} /> : null}
            {risk ? (
              <Pill
                tone={riskSettled ? 'neutral' : 'caution'}
                icon="warning-outline"
                label={t(riskSettled ? 'schedule.riskAccepted' : 'schedule.risk')}
              />
            ) : null}
            {orderBy ? <Pill icon="cart-outline" label={orderBy} /> : null}
          </View>
          {risk && !riskSettled ? <Detail text={risk} ink="caution" /> : null}
          {notes ? <Detail text={notes} ink="neutral" /> : null}
        </View>
      </Touchable>
      {wait ? <Gap icon="hourglass-outline" text={wait} ink="text" /> : null}
      {gap ? <Gap icon="pause-outline" text={gap} ink="secondary" /> : null}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    backgroundColor: colors.panel,
  },
  body: { flex: 1, gap: space.xs },
  spread: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  gap: {
    flexDirection: 'row',
    gap: space.md + (BADGE_SIZE - 16) / 2,
    paddingLeft: space.lg + (BADGE_SIZE - 16) / 2,
    paddingRight: space.lg,
    paddingVertical: space.sm,
    backgroundColor: colors.recessed,
  },
});
