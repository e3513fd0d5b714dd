import { type RefObject, useRef, useState } from 'react';
import type { LayoutChangeEvent, ScrollView, ScrollViewProps } from 'react-native';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { size } from '@/constants/theme';
import { pinHaptic } from '@/lib/feedback/pinHaptic';
import { edgeSpeed } from '../../bars/dragMath';
import { useEachFrame } from '../../useEachFrame';

/** What a row's handle reports. Heights are the finger's on the screen. */
export interface Handle {
  pickUp: (row: number, y: number) => void;
  carry: (y: number) => void;
  release: (dropped: boolean) => void;
}

interface RowDrag {
  scrollRef: RefObject<ScrollView | null>;
  scrollProps: ScrollViewProps;
  onListLayout: (event: LayoutChangeEvent) => void;
  handle: Handle;
  heldRow: number | undefined;
  lift: SharedValue<number>;
  shiftOf: (row: number) => number;
}

interface Grip {
  from: number;
  to: number;
  fromY: number;
  fromScroll: number;
  y: number;
}

export function useRowDrag(
  rowCount: number,
  onMove: (from: number, to: number) => Promise<void>,
): RowDrag {
  const scrollRef = useRef<ScrollView>(null);
  const viewport = useRef({ top: 0, height: 0 });
  const grip = useRef<Grip | null>(null);
  const lift = useSharedValue(0);
  const [rowHeight, setRowHeight] = useState<number>(size.touch);
  // It outlasts the release until the move is stored, so that the rows do not jump back.
  const [held, setHeld] = useState<Pick<Grip, 'from' | 'to'> | null>(null);

  const carry = (y: number): void => {
    if (!grip.current) return;
    const { from, to: before, fromY, fromScroll } = grip.current;
    const carried = y - fromY + viewport.current.top - fromScroll;
    const within = Math.max(
      -from * rowHeight,
      Math.min((rowCount - 1 - from) * rowHeight, carried),
    );
    const to = from + Math.round(within / rowHeight);
    lift.set(within);
    grip.current = { ...grip.current, y, to };
    if (to !== before) setHeld({ from, to });
  };

  const drop = async (dropped: boolean): Promise<void> => {
    if (!grip.current) return;
    const { from, to } = grip.current;
    grip.current = null;
    if (dropped) await onMove(from, to);
    if (!grip.current) setHeld(null);
  };

  useEachFrame(held !== null, (seconds) => {
    if (!grip.current) return;
    const { from, fromY, fromScroll, y } = grip.current;
    const { top, height } = viewport.current;
    const pickedUpAt = (from + 0.5) * rowHeight - fromScroll;
    const step = Math.round(edgeSpeed(pickedUpAt + y - fromY, pickedUpAt, height) * seconds);
    if (step !== 0) scrollRef.current?.scrollTo({ y: Math.max(0, top + step), animated: false });
    carry(y);
  });

  return {
    scrollRef,
    scrollProps: {
      scrollEventThrottle: 1,
      onScroll: ({ nativeEvent }) => void (viewport.current.top = nativeEvent.contentOffset.y),
      onLayout: ({ nativeEvent }) => void (viewport.current.height = nativeEvent.layout.height),
    },
    onListLayout: ({ nativeEvent }) => setRowHeight(nativeEvent.layout.height / rowCount),
    handle: {
      pickUp(row, y) {
        grip.current = { from: row, to: row, fromY: y, fromScroll: viewport.current.top, y };
        lift.set(0);
        setHeld({ from: row, to: row });
        pinHaptic();
      },
      carry,
      release: (dropped) => void drop(dropped),
    },
    heldRow: held?.from,
    lift,
    shiftOf(row) {
      if (!held) return 0;
      if (held.from < row && row <= held.to) return -rowHeight;
      return held.to <= row && row < held.from ? rowHeight : 0;
    },
  };
}
