import { useMemo } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { size } from '@/constants/theme';

interface Options {
  /** Each row's bar. */
  extents: { left: number; right: number }[];
  rowHeight: number;
  scrollX: SharedValue<number>;
  pickUp: (row: number, x: number) => void;
  carry: (x: number) => void;
  release: (dropped: boolean) => unknown;
}

const HOLD_MS = 280;
/** Farther than any screen: only holding starts the gesture, never a swipe. */
const NEVER = 10_000;

/** One gesture for all the bars. A touch that lands beside a bar is left to the scroll views. */
export function useHoldGesture(options: Options): PanGesture {
  const { extents, rowHeight, scrollX, pickUp, carry, release } = options;
  const touchedRow = useSharedValue(-1);

  return useMemo(
    () =>
      Gesture.Pan()
        .withTestId('bar-drag')
        .activateAfterLongPress(HOLD_MS)
        .minDistance(NEVER)
        .maxPointers(1)
        .onTouchesDown(({ allTouches: [touch] }, gesture) => {
          'worklet';
          if (!touch) return;
          const row = Math.floor(touch.y / rowHeight);
          const bar = extents[row];
          const x = touch.x + scrollX.get();
          const reach = size.touch / 2;
          if (bar && x > bar.left - reach && x < bar.right + reach) touchedRow.set(row);
          else gesture.fail();
        })
        .onStart(({ x }) => {
          'worklet';
          scheduleOnRN(pickUp, touchedRow.get(), x);
        })
        .onUpdate(({ x }) => {
          'worklet';
          scheduleOnRN(carry, x);
        })
        .onEnd((_, dropped) => {
          'worklet';
          scheduleOnRN(release, dropped);
        }),
    [extents, rowHeight, scrollX, touchedRow, pickUp, carry, release],
  );
}
