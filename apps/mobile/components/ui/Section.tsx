import type { ReactNode } from 'react';
import { layout } from './layout';
import { Text } from './Text';
import { View } from './View';

interface Props {
  title: string;
  /** A figure at the right of the title. */
  aside?: string;
  /** For a section whose fields have grey labels of their own. */
  prominent?: boolean;
  children?: ReactNode;
}

export function Section({ title, aside, prominent, children }: Props): ReactNode {
  const look = prominent
    ? ({ variant: 'rowTitle' } as const)
    : ({ variant: 'label', ink: 'secondary' } as const);
  return (
    <View style={layout.stack}>
      <View style={layout.wrap}>
        <Text role="heading" aria-level={2} {...look} style={[layout.grow, layout.shrink]}>
          {title}
        </Text>
        {aside ? <Text {...look}>{aside}</Text> : null}
      </View>
      {children}
    </View>
  );
}
