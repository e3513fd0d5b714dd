import {
  type ComponentType,
  memo,
  type ReactNode,
  startTransition,
  useEffect,
  useRef,
  useState,
} from 'react';
import { StyleSheet, View as MeasuredView } from 'react-native';
import { colors } from '@/constants/theme';
import { EDITS_PAUSED_MS } from '@/lib/feedback/quiet';
import type { ScheduleView } from '@/lib/schedule/scheduleView';
import { coveredStyle, fillingStyle } from '@/components/ui/paintHints';
import { View } from '@/components/ui/View';
import type { TabProps } from './tabProps';

interface Props extends TabProps {
  content: ComponentType<TabProps>;
  active: boolean;
}

const Content = memo(function Content({
  content: Tab,
  ...props
}: Omit<Props, 'active'>): ReactNode {
  const frame = useRef<MeasuredView>(null);
  // A browser lays a covered tab out only when asked, and the first switch would wait for it.
  useEffect(() => frame.current?.measure(() => undefined), []);
  return (
    <MeasuredView ref={frame} style={fillingStyle}>
      <Tab {...props} />
    </MeasuredView>
  );
});

/**
 * The tabs lie on top of each other, so that switching draws nothing anew and each keeps its place.
 * A covered one catches up once edits have paused.
 */
export function TabPanel({ active, view, ...props }: Props): ReactNode {
  const [drawn, setDrawn] = useState<ScheduleView | null>(null);
  if (active && drawn !== view) setDrawn(view);
  useEffect(() => {
    if (drawn === view) return;
    const timer = setTimeout(() => startTransition(() => setDrawn(view)), EDITS_PAUSED_MS);
    return () => clearTimeout(timer);
  }, [drawn, view]);

  return (
    <View
      aria-hidden={!active}
      style={[StyleSheet.absoluteFill, active ? styles.top : coveredStyle]}
    >
      {drawn ? <Content view={drawn} {...props} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({ top: { zIndex: 1, backgroundColor: colors.page } });
