import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, PanResponder, Pressable, StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { View } from '@/components/ui/View';
import { space } from '@/constants/theme';

const REVEAL_WIDTH = 104;
const SWIPE_SLOP = 12;

interface Props {
  onDelete: () => void;
  children: ReactNode;
}

/** Uses React Native's own responder, so that the first screen loads no gesture library. */
export function SwipeToDelete({ onDelete, children }: Props): ReactNode {
  const { t } = useTranslation();
  const [offset] = useState(() => new Animated.Value(0));
  const [revealed, setRevealed] = useState(false);

  const [{ panHandlers, settle }] = useState(() => {
    let rest = 0;
    const slide = (open: boolean): void => {
      rest = open ? -REVEAL_WIDTH : 0;
      Animated.timing(offset, { toValue: rest, duration: 140, useNativeDriver: false }).start(
        ({ finished }) => finished && setRevealed(open),
      );
    };
    const responder = PanResponder.create({
      onMoveShouldSetPanResponderCapture: (_event, { dx, dy }) =>
        Math.abs(dx) > SWIPE_SLOP && Math.abs(dx) > 2 * Math.abs(dy),
      onPanResponderTerminationRequest: () => false,
      onPanResponderGrant: () => setRevealed(true),
      onPanResponderMove: (_event, { dx }) =>
        offset.setValue(Math.max(-REVEAL_WIDTH, Math.min(0, rest + dx))),
      onPanResponderRelease: (_event, { dx }) => slide(rest + dx < -REVEAL_WIDTH / 3),
      onPanResponderTerminate: () => slide(false),
    });
    return { panHandlers: responder.panHandlers, settle: slide };
  });

  return (
    <View>
      {revealed ? (
        <Button
          kind="danger"
          label={t('common.delete')}
          style={styles.action}
          onPress={() => {
            settle(false);
            onDelete();
          }}
        />
      ) : null}
      <Animated.View
        {...panHandlers}
        style={[styles.card, { transform: [{ translateX: offset }] }]}
      >
        {children}
        {/* A tap closes the card, and the click that ends a mouse swipe does not open the plan. */}
        {revealed ? (
          <Pressable
            role="button"
            aria-label={t('common.cancel')}
            onPress={() => settle(false)}
            style={StyleSheet.absoluteFill}
          />
        ) : null}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  action: { position: 'absolute', top: 0, right: 0, bottom: 0, width: REVEAL_WIDTH - space.sm },
  card: { userSelect: 'none' },
});
