import { LIMITS } from '@chagok/contract';
import { datesFrom, type IsoDate } from '@chagok/scheduler';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { layout } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { colors, space } from '@/constants/theme';
import { useFormat } from '@/lib/i18n/useFormat';
import { ChartKey, KeyEntry } from '../ChartKey';
import { LinkButton } from '../LinkButton';
import type { Agenda } from './agenda';
import { DayCell } from './DayCell';
import { dayMarks } from './dayMarks';
import { firstDateOf, type Month, monthOf, weeksOf } from './months';

interface Props {
  month: Month;
  agendas: readonly Agenda[];
  today: IsoDate;
  onMonth: (month: Month) => void;
  onDay: (date: IsoDate) => void;
}

const SUNDAY_TO_SATURDAY = datesFrom('2024-01-07', '2024-01-13');
const ENLARGED = 1.1;

/** It runs from edge to edge, so that a day is wide enough for its trade's name. */
export function MonthGrid({ month, agendas, today, onMonth, onDay }: Props): ReactNode {
  const format = useFormat();
  const { t } = format;
  const isEnlarged = useWindowDimensions().fontScale > ENLARGED;

  return (
    <View style={[styles.month, layout.hairline]}>
      <View style={styles.header}>
        <Text role="heading" aria-level={2} aria-live="polite" variant="heading">
          {format.pattern(firstDateOf(month), t('calendar.pattern.month'))}
        </Text>
        <View style={styles.controls}>
          {month === monthOf(today) ? null : (
            <LinkButton label={t('common.today')} onPress={() => onMonth(monthOf(today))} />
          )}
          <IconButton
            rapid
            icon="chevron-back"
            label={t('calendar.previous')}
            disabled={month <= monthOf(LIMITS.firstDate)}
            onPress={() => onMonth(month - 1)}
          />
          <IconButton
            rapid
            icon="chevron-forward"
            label={t('calendar.next')}
            disabled={month >= monthOf(LIMITS.lastDate)}
            onPress={() => onMonth(month + 1)}
          />
        </View>
      </View>

      <View aria-hidden style={styles.week}>
        {SUNDAY_TO_SATURDAY.map((date) => (
          <Text
            key={date}
            variant="caption"
            ink="secondary"
            numberOfLines={1}
            style={styles.weekday}
          >
            {format.pattern(date, t('calendar.pattern.weekday'))}
          </Text>
        ))}
      </View>
      {weeksOf(agendas).map((week, row) => (
        <View key={row} style={[styles.week, styles.ruled]}>
          {week.map((agenda, column) =>
            agenda ? (
              <DayCell
                key={column}
                marks={dayMarks(agenda, today, format)}
                isEnlarged={isEnlarged}
                onPress={onDay}
              />
            ) : (
              <View key={column} style={layout.fill} />
            ),
          )}
        </View>
      ))}

      <View style={[styles.key, styles.ruled]}>
        <ChartKey>
          {agendas.some(({ orders }) => orders.length > 0) ? (
            <KeyEntry label={t('calendar.orderBy')}>
              <Icon name="cart-outline" size={15} ink="neutral" />
            </KeyEntry>
          ) : null}
        </ChartKey>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  month: { backgroundColor: colors.panel },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingLeft: space.lg,
    paddingRight: space.xs,
  },
  controls: { flexDirection: 'row', marginLeft: 'auto' },
  week: { flexDirection: 'row' },
  ruled: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.line },
  weekday: { flex: 1, paddingBottom: space.xs, paddingLeft: space.xs },
  key: { paddingVertical: space.sm, paddingHorizontal: space.lg },
});
