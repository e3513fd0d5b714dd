import type { ScheduledProcess } from '@chagok/contract';
import type { ReactNode } from 'react';
import { PixelRatio, StyleSheet } from 'react-native';
import { Text } from '@/components/ui/Text';
import { radius } from '@/constants/theme';
import { processColor } from '@/lib/schedule/processColor';

export const BADGE_SIZE = 22;

interface Props {
  process: Pick<ScheduledProcess, 'id' | 'code'>;
  /** Its place in the order, from 1, so that colour is never the only cue. */
  number: number;
}

export function ProcessBadge({ process, number }: Props): ReactNode {
  return (
    <Text
      variant="pill"
      ink="onPrimary"
      style={[
        styles.badge,
        {
          minWidth: BADGE_SIZE * PixelRatio.getFontScale(),
          backgroundColor: processColor(process),
        },
      ]}
    >
      {number}
    </Text>
  );
}

const styles = StyleSheet.create({
  badge: {
    lineHeight: BADGE_SIZE,
    borderRadius: radius.round,
    overflow: 'hidden',
    flexShrink: 0,
    textAlign: 'center',
  },
});
