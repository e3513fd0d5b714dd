import { LIMITS } from '@chagok/contract';
import { datesFrom, type IsoDate } from '@chagok/scheduler';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { layout } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, size, space } from '@/constants/theme';
import { useFormat } from '@/lib/i18n/useFormat';
import { ChartKey, KeyEntry } from '../ChartKey';
import type { Agenda } from './agenda';
import { DayCell } from './DayCell';
import { firstDateOf, type Month, monthOf, weeksOf } from './months';

interface Props {
  month: Month;
  agendas: readonly Agenda[];
  today: IsoDate;
  onMonth: (month: Month) => void;
  onDay: (date: IsoDate) => void;
}

const MONDAY_TO_SUNDAY = datesFrom('2024-01-01', '2024-01-07');
const THUMB_SIZED_WEEK = 7 * size.touch + 2;

export function MonthCard({ month, agendas, today, onMonth, onDay }: Props): ReactNode {
  const format = useFormat();
  const { t } = format;
  // On a narrow phone the card gives up its padding and then its margins, so days stay 44 wide.
  const spare = Math.max(0, (useWindowDimensions().width - THUMB_SIZED_WEEK) / 2);
  const margin = Math.min(space.lg, spare);
  const padding = Math.min(space.xs, spare - margin);

  return (
    <View
      style={[
        layout.card,
        styles.card,
        { marginHorizontal: margin - space.lg, paddingHorizontal: padding },
      ]}
    >
      <View style={styles.header}>
        <Text
          role="heading"
          aria-level={2}
          aria-live="polite"
          variant="heading"
          style={styles.title}
        >
          {format.pattern(firstDateOf(month), t('calendar.pattern.month'))}
        </Text>
        <View style={styles.controls}>
          {month === monthOf(today) ? null : (
            <Touchable onPress={() => onMonth(monthOf(today))} style={styles.link}>
              <Text variant="strong" ink="link">
                {t('common.today')}
              </Text>
            </Touchable>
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
        {MONDAY_TO_SUNDAY.map((date) => (
          <Text
            key={date}
            variant="caption"
            ink="secondary"
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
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
                agenda={agenda}
                isToday={agenda.date === today}
                onPress={onDay}
              />
            ) : (
              <View key={column} style={styles.blank} />
            ),
          )}
        </View>
      ))}

      <View style={styles.key}>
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
  card: { paddingTop: space.xs, gap: 0 },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  title: { paddingLeft: space.md },
  controls: { flexDirection: 'row', marginLeft: 'auto' },
  link: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: space.sm },
  week: { flexDirection: 'row' },
  ruled: { paddingVertical: 1, borderTopWidth: 1, borderTopColor: colors.recessed },
  weekday: { flex: 1, paddingBottom: space.xs, textAlign: 'center' },
  // The same edge as a day has, so that both get the same share of the row.
  blank: { flex: 1, paddingHorizontal: 1 },
  key: { paddingTop: space.sm, paddingHorizontal: space.md },
});
