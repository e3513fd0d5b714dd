import type { IsoDate } from '@chagok/scheduler';
import isEqual from 'fast-deep-equal';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radius, space, tones } from '@/constants/theme';
import { useFormat } from '@/lib/i18n/useFormat';
import { processColor } from '@/lib/schedule/processColor';
import { Hatch } from '../Hatch';
import { type Agenda, spokenAgenda } from './agenda';

interface Props {
  agenda: Agenda;
  isToday: boolean;
  onPress: (date: IsoDate) => void;
}

const MAX_DOTS = 4;
const DOT = 17;
/** Such a word is cut short rather than broken across lines. */
const WIDER_THAN_A_DAY = /\w{11}/;
const WAIT = { width: 80, height: 6 };
/** Seven columns leave little room to grow. The legend and the day's sheet enlarge in full. */
const MAX_FONT_SCALE = 1.4;

function Cell({ agenda, isToday, onPress }: Props): ReactNode {
  const format = useFormat();
  const { date, isOff, offName, isMoveIn, isRisky, work, waits, orders } = agenda;
  const dots = work.length > MAX_DOTS ? work.slice(0, MAX_DOTS - 1) : work;
  const caption = isMoveIn ? format.t('calendar.moveIn') : offName;
  const wait = waits[waits.length - 1];

  return (
    <Touchable
      aria-label={spokenAgenda(agenda, isToday, format)}
      onPress={() => onPress(date)}
      style={[styles.cell, isOff && styles.off, isMoveIn && styles.moveIn, isToday && styles.today]}
    >
      <Text
        variant={isToday || work.length > 0 ? 'label' : 'detail'}
        ink={isToday ? 'link' : isOff ? 'secondary' : 'text'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {Number(date.slice(8))}
      </Text>
      {work.length + orders.length > 0 || isMoveIn ? (
        <View style={styles.marks}>
          {dots.map(({ process, number }) => (
            <Text
              key={process.id}
              ink="onPrimary"
              allowFontScaling={false}
              style={[styles.dot, { backgroundColor: processColor(process) }]}
            >
              {number}
            </Text>
          ))}
          {dots.length < work.length ? (
            <Text allowFontScaling={false} style={styles.dot}>
              +{work.length - dots.length}
            </Text>
          ) : null}
          {orders.length > 0 ? <Icon name="cart-outline" size={15} ink="neutral" /> : null}
          {isMoveIn ? <Icon name="home" size={14} ink="good" /> : null}
        </View>
      ) : null}
      {caption ? (
        <Text
          ink={isMoveIn ? 'good' : 'neutral'}
          numberOfLines={WIDER_THAN_A_DAY.test(caption) ? 1 : 2}
          allowFontScaling={false}
          style={styles.caption}
        >
          {caption}
        </Text>
      ) : null}
      {isRisky ? (
        <View style={styles.corner}>
          <Icon name="warning" size={11} ink="caution" />
        </View>
      ) : null}
      {wait ? (
        <View style={styles.wait}>
          <Hatch {...WAIT} color={processColor(wait.process)} />
        </View>
      ) : null}
    </Touchable>
  );
}

/** Every edit makes all the agendas anew, but leaves most of them as they were. */
export const DayCell = memo(Cell, isEqual);

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    alignItems: 'center',
    gap: 1,
    minWidth: 0,
    minHeight: 54,
    paddingTop: space.xxs,
    paddingBottom: WAIT.height,
    borderWidth: 1,
    borderColor: colors.panel,
    borderRadius: radius.sm,
    overflow: 'hidden',
  },
  off: { backgroundColor: colors.recessed },
  moveIn: { backgroundColor: tones.good.fill, borderColor: tones.good.border },
  today: { backgroundColor: tones.note.fill, borderColor: colors.link },
  marks: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xxs,
  },
  dot: {
    minWidth: DOT,
    paddingHorizontal: space.xxs,
    borderRadius: radius.round,
    overflow: 'hidden',
    fontSize: 10,
    lineHeight: DOT,
    fontWeight: '700',
    textAlign: 'center',
  },
  caption: {
    maxWidth: '100%',
    fontSize: 9,
    lineHeight: 11,
    letterSpacing: -0.3,
    textAlign: 'center',
  },
  corner: { position: 'absolute', top: 1, right: 1 },
  wait: { position: 'absolute', left: 0, bottom: 0 },
});
