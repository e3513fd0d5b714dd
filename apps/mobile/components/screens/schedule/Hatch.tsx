import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

interface Props {
  width: number;
  height: number;
  color: string;
}

const PITCH = 5;

/** The diagonal lines that mean a wait. One path, as a pattern would need an id of its own. */
export function Hatch({ width, height, color }: Props): ReactNode {
  const lines = Array.from(
    { length: Math.ceil((width + height) / PITCH) },
    (_, index) => `M${index * PITCH + 1} -1l${-height - 2} ${height + 2}`,
  );
  return (
    <Svg width={width} height={height} aria-hidden>
      <Path d={lines.join('')} stroke={color} strokeWidth={1.25} strokeOpacity={0.6} />
    </Svg>
  );
}
