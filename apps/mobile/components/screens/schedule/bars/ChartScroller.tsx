import { createContext, type ReactNode, type Ref, use } from 'react';
import { type LayoutChangeEvent, ScrollView, View } from 'react-native';
import { GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import type { ChartScroll } from './useChartScroll';

interface Layers {
  /** Scrolls both ways. */
  children: ReactNode;
  /** Lies over it, and scrolls only up and down. */
  overlay: ReactNode;
  footer: ReactNode;
}

interface Props extends Pick<ChartScroll, 'acrossRef' | 'downRef' | 'onAcross' | 'onDown'> {
  gesture: PanGesture;
  /** The view that takes the gesture. */
  areaRef: Ref<View>;
  onLayout: (event: LayoutChangeEvent) => void;
}

// By way of a context, so that an edit or a drag's step does not redraw the scroll views.
const LayersContext = createContext({} as Layers);

function Layer({ name }: { name: keyof Layers }): ReactNode {
  return use(LayersContext)[name];
}

export function ChartScroller(props: Props & Layers): ReactNode {
  const { acrossRef, downRef, onAcross, onDown, gesture, areaRef, onLayout } = props;
  return (
    <LayersContext value={props}>
      <ScrollView ref={downRef} onScroll={onDown} scrollEventThrottle={32} onLayout={onLayout}>
        <GestureDetector gesture={gesture} touchAction="auto">
          <View ref={areaRef} collapsable={false}>
            <Animated.ScrollView
              ref={acrossRef}
              testID="bars-across"
              horizontal
              bounces={false}
              showsHorizontalScrollIndicator={false}
              onScroll={onAcross}
              scrollEventThrottle={1}
            >
              <Layer name="children" />
            </Animated.ScrollView>
            <Layer name="overlay" />
          </View>
        </GestureDetector>
        <Layer name="footer" />
      </ScrollView>
    </LayersContext>
  );
}
