import type { ReactNode } from 'react';
import { View } from 'react-native';
import { layout } from './layout';
import { Text } from './Text';

interface Props {
  title: string;
  /** A figure at the right of the title. */
  aside?: string;
  children?: ReactNode;
}

export function Section({ title, aside, children }: Props): ReactNode {
  return (
    <View style={layout.stack}>
      <View style={layout.row}>
        <Text role="heading" aria-level={2} variant="label" ink="secondary" style={layout.fill}>
          {title}
        </Text>
        {aside ? (
          <Text variant="label" ink="secondary">
            {aside}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}
