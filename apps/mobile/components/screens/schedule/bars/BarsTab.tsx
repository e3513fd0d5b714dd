import { type Day, toDate, toDay } from '@chagok/scheduler';
import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, type View as NativeView } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { View } from '@/components/ui/View';
import { colors, size, space } from '@/constants/theme';
import { useLagging } from '@/lib/feedback/useLagging';
import { useReducedMotion } from '@/lib/feedback/useReducedMotion';
import type { Format } from '@/lib/i18n/format';
import { useFormat } from '@/lib/i18n/useFormat';
import type { TabProps } from '../tabProps';
import { Axis, axisHeight } from './Axis';
import { Backdrop } from './Backdrop';
import { BarLayer } from './BarLayer';
import { BarsKey } from './BarsKey';
import { ChartScroller } from './ChartScroller';
import { DragReadout } from './DragReadout';
import { dayAt, xOf } from './geometry';
import { Holds } from './Holds';
import { LabelLayer } from './LabelLayer';
import { rowsInView } from './rows';
import { RowTargets } from './RowTargets';
import { Signposts } from './Signposts';
import { Toolbar } from './Toolbar';
import { useBarDrag } from './useBarDrag';
import { useChartFrame } from './useChartFrame';
import { useChartRows } from './useChartRows';
import { useChartScroll } from './useChartScroll';
import { useFollowBars } from './useFollowBars';
import { useScrollLock } from './useScrollLock';
import { useVisibleDays } from './useVisibleDays';

/** About what the header, tabs, toolbar, axis, footer and dock take, until the chart has been measured. */
const CHROME_HEIGHT = 345;

function monthsTitle(first: Day, last: Day, { t, pattern }: Format): string {
  const [from, to] = [toDate(first), toDate(last)];
  const full = t('bars.pattern.title');
  if (from.slice(0, 7) === to.slice(0, 7)) return pattern(from, full);
  if (from.slice(0, 4) !== to.slice(0, 4)) return `${pattern(from, full)} – ${pattern(to, full)}`;
  return `${pattern(from, t('bars.pattern.titleFrom'))} – ${pattern(to, t('bars.pattern.titleTo'))}`;
}

export function BarsTab({ view, onOpen, onPin }: TabProps): ReactNode {
  const format = useFormat();
  const isStill = useReducedMotion();
  const screen = useWindowDimensions();
  const [width, setWidth] = useState(() => Math.min(screen.width, size.column));
  const [height, setHeight] = useState(screen.height - CHROME_HEIGHT);
  const [textScale, setTextScale] = useState(screen.fontScale);
  const [isFitted, setFitted] = useState(false);
  const viewport = { width, height, textScale };

  const { calendar, schedule, today } = view;
  const { key, geometry, range, home } = useChartFrame(view, today, viewport, isFitted);
  const { acrossRef, downRef, onAcross, onDown, x, near, rest, scrollAcross, reapply } =
    useChartScroll(home, key);
  const reveal = (day: Day): void => scrollAcross(xOf(geometry, day - 1), !isStill);

  const { gesture, held, isDragging, beginPress, wasPressADrag } = useBarDrag({
    processes: useLagging(schedule.processes),
    geometry,
    width,
    scrollX: x,
    scrollAcross,
    onPin,
  });
  const area = useRef<NativeView>(null);
  useScrollLock(area, isDragging);

  const inView = rowsInView(near.y, geometry.rowHeight, height);
  const { rows, drawn, preview, holds } = useChartRows(view, held, inView);
  useFollowBars({ rows, rest, geometry, viewport, reveal });

  // A screen's width after the last day, so that there is always room to drag further.
  const lastDay = held && toDay(held.date) > range.last ? toDay(held.date) : range.last;
  const contentWidth = isFitted ? width : xOf(geometry, lastDay) + width;
  const scrolledDays = useVisibleDays(near.x, width, geometry, rows.length > 0);
  const days = isFitted ? range : scrolledDays;
  const chart = { days, geometry, calendar, today, moveIn: schedule.moveInDate };
  const isHeldLow = preview && preview.row * geometry.rowHeight - near.y > height * 0.6;

  return (
    <GestureHandlerRootView style={styles.tab}>
      <Toolbar
        title={
          isFitted
            ? monthsTitle(range.first, range.last, format)
            : monthsTitle(dayAt(geometry, near.x) + 1, dayAt(geometry, near.x + width) - 1, format)
        }
        isFitted={isFitted}
        isTight={width / textScale < 260}
        onFit={setFitted}
        onToday={() => reveal(toDay(today))}
        onTextScale={setTextScale}
      />
      <Axis
        {...chart}
        heldDay={held ? toDay(held.date) : undefined}
        scrollX={x}
        contentWidth={contentWidth}
      />
      <ChartScroller
        acrossRef={acrossRef}
        downRef={downRef}
        areaRef={area}
        onAcross={onAcross}
        onDown={onDown}
        gesture={gesture}
        onLayout={({ nativeEvent: { layout } }) => {
          if (layout.width === 0) return;
          setWidth(layout.width);
          setHeight(layout.height);
          reapply();
        }}
        overlay={<LabelLayer rows={drawn} today={today} geometry={geometry} />}
        footer={rows.length > 0 ? <BarsKey rows={rows} today={today} /> : null}
      >
        <View
          style={{
            width: contentWidth,
            height: schedule.processes.length * geometry.rowHeight,
          }}
        >
          <Backdrop {...chart} />
          <RowTargets
            rows={rows}
            holds={holds}
            today={today}
            rowHeight={geometry.rowHeight}
            onPressIn={beginPress}
            onOpen={(id) => wasPressADrag() || onOpen(id)}
          />
          <BarLayer
            key={key}
            rows={drawn}
            inView={inView}
            heldId={held?.id}
            geometry={geometry}
            calendar={calendar}
          />
          {held || schedule.arrangement !== 'flexible' ? null : (
            <Holds
              rows={rows}
              holds={holds}
              geometry={geometry}
              edge={isFitted ? width : undefined}
            />
          )}
          {rest && !held ? (
            <Signposts
              rows={rows}
              rest={rest}
              geometry={geometry}
              viewport={viewport}
              onReveal={reveal}
            />
          ) : null}
        </View>
      </ChartScroller>
      {preview ? (
        <DragReadout
          preview={preview}
          view={view}
          warningPlace={
            isHeldLow ? { top: size.header + axisHeight(textScale) } : { bottom: space.sm }
          }
        />
      ) : null}
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  tab: { flex: 1, backgroundColor: colors.panel },
});
