import type { ReactNode } from 'react';
import { Text } from 'react-native';
import type { BareTextProps } from './bareTextProps';

export function BareText(props: BareTextProps): ReactNode {
  return <Text lineBreakStrategyIOS="hangul-word" {...props} />;
}
