import { type ReactNode, useImperativeHandle, useRef, useState } from 'react';
import { PixelRatio, Platform, StyleSheet, View } from 'react-native';
import Svg, { Path, Rect, Text } from 'react-native-svg';
import { IMAGE_SIZE, PAGE, type Shape } from '@/lib/pages/Page';
import type { PageCanvasProps } from './pageCanvasProps';

// iOS exports a drawing at the size of its view, so the view has the image's and is scaled to fit.
const POINTS = {
  width: Math.round(IMAGE_SIZE.width / PixelRatio.get()),
  height: Math.round(IMAGE_SIZE.height / PixelRatio.get()),
};

function elementOf(shape: Shape, key: number): ReactNode {
  if (shape.tag === 'rect') return <Rect key={key} {...shape.props} />;
  if (shape.tag === 'path') return <Path key={key} {...shape.props} />;
  return (
    <Text key={key} {...shape.props}>
      {shape.text}
    </Text>
  );
}

/** Fills its parent with the page. */
export function PageCanvas({ page, ref }: PageCanvasProps): ReactNode {
  const svg = useRef<Svg>(null);
  const [width, setWidth] = useState(0);
  useImperativeHandle(ref, () => ({
    toPng: () =>
      new Promise((resolve, reject) =>
        svg.current?.toDataURL(
          (png) => (png ? resolve(png) : reject(new Error('The page was not drawn.'))),
          Platform.OS === 'ios' ? POINTS : IMAGE_SIZE,
        ),
      ),
  }));
  return (
    <View style={styles.frame} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <View style={[styles.paper, { transform: [{ scale: width / POINTS.width || 1 }] }]}>
        <Svg ref={svg} {...POINTS} viewBox={`0 0 ${PAGE.width} ${PAGE.height}`}>
          {page.shapes.map(elementOf)}
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  paper: { ...POINTS, position: 'absolute', transformOrigin: 'left top' },
});
