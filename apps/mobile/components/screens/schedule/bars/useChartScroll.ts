import {
  type RefObject,
  startTransition,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent, ScrollView } from 'react-native';
import {
  type ScrollHandlerProcessed,
  type SharedValue,
  useAnimatedScrollHandler,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

export interface Offset {
  x: number;
  y: number;
}

export interface ChartScroll {
  acrossRef: RefObject<ScrollView | null>;
  downRef: RefObject<ScrollView | null>;
  onAcross: ScrollHandlerProcessed;
  onDown: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
  /** Exact, for the axis and the drag. */
  x: SharedValue<number>;
  /** To the nearest step, for choosing what to draw. */
  near: Offset;
  /** Null while the chart is moving. */
  rest: Offset | null;
  scrollAcross: (x: number, animated: boolean) => void;
  /** Call it on layout: a view that is hidden, or not yet laid out, may ignore a scroll. */
  reapply: () => void;
}

const STEP = 48;
const REST_AFTER_MS = 140;

function nearestStep(offset: number): number {
  return Math.round(offset / STEP) * STEP;
}

/** The chart's two scroll views. They go back to `home` whenever `frame` changes. */
export function useChartScroll(home: Offset, frame: string): ChartScroll {
  const acrossRef = useRef<ScrollView>(null);
  const downRef = useRef<ScrollView>(null);
  const exact = useRef(home);
  const restTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const x = useSharedValue(home.x);
  const [nearX, setNearX] = useState(nearestStep(home.x));
  const [nearY, setNearY] = useState(nearestStep(home.y));
  const [rest, setRest] = useState<Offset | null>(null);

  const [shownFrame, setShownFrame] = useState(frame);
  if (shownFrame !== frame) {
    setShownFrame(frame);
    setNearX(nearestStep(home.x));
    setNearY(nearestStep(home.y));
    setRest(null);
  }

  const awaitRest = (): void => {
    clearTimeout(restTimer.current);
    restTimer.current = setTimeout(() => setRest(exact.current), REST_AFTER_MS);
  };
  const moved = (offset: Partial<Offset>): void => {
    exact.current = { ...exact.current, ...offset };
    startTransition(() => {
      setNearX(nearestStep(exact.current.x));
      setNearY(nearestStep(exact.current.y));
    });
    setRest(null);
    awaitRest();
  };
  const onAcross = useAnimatedScrollHandler(({ contentOffset }) => {
    'worklet';
    x.set(contentOffset.x);
    scheduleOnRN(moved, { x: contentOffset.x });
  });

  const reapply = (): void => {
    acrossRef.current?.scrollTo({ x: exact.current.x, animated: false });
    downRef.current?.scrollTo({ y: exact.current.y, animated: false });
  };
  const goHome = useEffectEvent(() => {
    x.set(home.x);
    exact.current = home;
    reapply();
    awaitRest();
  });
  useLayoutEffect(() => goHome(), [frame]);
  useEffect(() => () => clearTimeout(restTimer.current), []);

  return {
    acrossRef,
    downRef,
    onAcross,
    onDown: ({ nativeEvent }) => moved({ y: nativeEvent.contentOffset.y }),
    x,
    near: { x: nearX, y: nearY },
    rest,
    reapply,
    scrollAcross: (to, animated) => acrossRef.current?.scrollTo({ x: Math.max(0, to), animated }),
  };
}
