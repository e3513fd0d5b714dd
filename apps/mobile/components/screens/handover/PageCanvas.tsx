import { type ReactNode, useImperativeHandle, useRef } from 'react';
import { PixelRatio, Platform } from 'react-native';
import Svg, { Path, Rect, Text } from 'react-native-svg';
import { IMAGE_SIZE, PAGE, type Shape } from '@/lib/pages/Page';
import type { PageCanvasProps } from './pageCanvasProps';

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
  useImperativeHandle(ref, () => ({
    toPng: () =>
      new Promise((resolve, reject) => {
        // iOS takes the size in points, and Android in pixels.
        const scale = Platform.OS === 'ios' ? PixelRatio.get() : 1;
        const width = Math.round(IMAGE_SIZE.width / scale);
        const height = Math.round(IMAGE_SIZE.height / scale);
        svg.current?.toDataURL((png) => (png ? resolve(png) : reject(new Error('Not drawn'))), {
          width,
          height,
        });
      }),
  }));
  return (
    <Svg ref={svg} width="100%" height="100%" viewBox={`0 0 ${PAGE.width} ${PAGE.height}`}>
      {page.shapes.map(elementOf)}
    </Svg>
  );
}
