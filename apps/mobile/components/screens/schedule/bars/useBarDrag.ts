import type { ScheduledProcess } from '@chagok/contract';
import type { IsoDate } from '@chagok/scheduler';
import { startTransition, useRef, useState } from 'react';
import type { PanGesture } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';
import { pinHaptic } from '@/lib/feedback/pinHaptic';
import type { TabProps } from '../tabProps';
import { useEachFrame } from '../useEachFrame';
import { dateAfter, daysCarried, edgeSpeed } from './dragMath';
import { extentOf, type Geometry } from './geometry';
import { useHoldGesture } from './useHoldGesture';

interface Options {
  processes: readonly ScheduledProcess[];
  geometry: Geometry;
  width: number;
  scrollX: SharedValue<number>;
  scrollAcross: (x: number, animated: boolean) => void;
  onPin: TabProps['onPin'];
}

export interface Held {
  id: string;
  date: IsoDate;
}

export interface BarDrag {
  gesture: PanGesture;
  /** It outlasts the release until the pin is stored, so that the bars do not jump back. */
  held: Held | null;
  isDragging: () => boolean;
  /** A browser ends a drag with a click. Call this as a press begins, and ask as it ends. */
  beginPress: () => void;
  wasPressADrag: () => boolean;
}

interface Grip {
  process: ScheduledProcess;
  fromX: number;
  fromScroll: number;
  x: number;
  date: IsoDate;
}

export function useBarDrag(options: Options): BarDrag {
  const { processes, geometry, width, scrollX, scrollAcross, onPin } = options;
  const [held, setHeld] = useState<Held | null>(null);
  const grip = useRef<Grip | null>(null);
  const hasHeld = useRef(false);

  // As a transition, the redraw yields to frames on a slow phone.
  const show = (id: string, date: IsoDate): void => startTransition(() => setHeld({ id, date }));

  const pickUp = (row: number, x: number): void => {
    const process = processes[row];
    if (!process) return;
    grip.current = { process, fromX: x, fromScroll: scrollX.get(), x, date: process.start };
    hasHeld.current = true;
    show(process.id, process.start);
    if (process.status === 'todo') pinHaptic();
  };

  const carry = (x: number): void => {
    if (!grip.current || grip.current.process.status !== 'todo') return;
    const { process, fromX, fromScroll, date: before } = grip.current;
    const days = daysCarried(x - fromX + scrollX.get() - fromScroll, geometry.dayWidth);
    const date = dateAfter(process.start, days);
    grip.current = { ...grip.current, x, date };
    if (date !== before) show(process.id, date);
  };

  const release = async (dropped: boolean): Promise<void> => {
    if (!grip.current) return;
    const { process, date } = grip.current;
    grip.current = null;
    if (dropped && date !== process.start) await onPin(process.id, date);
    if (!grip.current) setHeld(null);
  };

  useEachFrame(held !== null, (seconds) => {
    if (!grip.current) return;
    const { x, fromX } = grip.current;
    const step = Math.round(edgeSpeed(x, fromX, width) * seconds);
    if (step !== 0) scrollAcross(scrollX.get() + step, false);
    carry(x);
  });

  const gesture = useHoldGesture({
    extents: processes.map((process) => extentOf(geometry, process)),
    rowHeight: geometry.rowHeight,
    scrollX,
    pickUp,
    carry,
    release,
  });

  return {
    gesture,
    held,
    isDragging: () => grip.current !== null,
    beginPress: () => void (hasHeld.current = false),
    wasPressADrag: () => {
      const wasDrag = hasHeld.current;
      // A screen reader's press has no beginning.
      hasHeld.current = false;
      return wasDrag;
    },
  };
}
