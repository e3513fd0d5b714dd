import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/constants/theme';
import { layout } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { View } from './View';

interface Props {
  title: string;
  detail?: string;
  leading?: ReactNode;
  /** A status or an amount. A control may go here only when the row itself is not tappable. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** Makes the row a checkbox. */
  checked?: boolean;
  /** False makes a double tap on a checkbox count once. */
  rapid?: boolean;
}

export function Row(props: Props): ReactNode {
  const { title, detail, leading, trailing, onPress, checked, rapid } = props;
  const content = (
    <>
      {leading}
      <View style={[layout.fill, layout.tight]}>
        <Text variant="rowTitle">{title}</Text>
        {detail ? (
          <Text variant="detail" ink="secondary">
            {detail}
          </Text>
        ) : null}
      </View>
      {trailing}
    </>
  );
  if (!onPress) return <View style={[styles.row, layout.hairline]}>{content}</View>;
  return (
    <Touchable
      role={checked === undefined ? 'button' : 'checkbox'}
      aria-checked={checked}
      rapid={rapid}
      onPress={onPress}
      style={[styles.row, layout.hairline]}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 52,
    paddingVertical: space.sm,
  },
});
