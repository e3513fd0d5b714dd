import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radius, size, space, tones } from '@/constants/theme';
import { useIsSheetOpen } from '@/lib/feedback/sheetLayers';
import { dismissToast, useToast } from '@/lib/feedback/toast';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** One is at the root. A sheet covers that one, so the top sheet has its own. */
export function ToastHost({ inSheet = false }: { inSheet?: boolean }): ReactNode {
  const { t } = useTranslation();
  const covered = useIsSheetOpen() && !inSheet;
  const { top } = useSafeAreaInsets();
  const toast = useToast((state) => (covered ? null : state.toast));
  useEffect(() => {
    if (toast) AccessibilityInfo.announceForAccessibility(toast.text);
  }, [toast]);

  if (!toast) return null;
  const { key, text, outcome, onUndo } = toast;
  // A tall sheet has its close button just beneath the header, where Undo must not lie.
  return (
    <View style={[styles.place, { top: inSheet ? top : top + size.header }]}>
      <View key={key} role="alert" style={[styles.toast, outcome === 'failed' && styles.failed]}>
        <View style={styles.message}>
          <Text ink="onPrimary">{text}</Text>
        </View>
        {onUndo ? (
          <Touchable
            aria-label={t('common.undoThis', { text })}
            onPress={() => {
              dismissToast(key);
              onUndo();
            }}
            style={styles.undo}
          >
            <Text variant="strong" ink="onPrimary" style={styles.undoLabel}>
              {t('common.undo')}
            </Text>
          </Touchable>
        ) : null}
      </View>
    </View>
  );
}

// Only Undo takes touches, so that the screen beneath stays usable.
const styles = StyleSheet.create({
  place: {
    position: 'absolute',
    width: '100%',
    maxWidth: size.column,
    alignSelf: 'center',
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.md,
    backgroundColor: colors.active,
    pointerEvents: 'box-none',
  },
  failed: { backgroundColor: tones.bad.text },
  message: {
    flex: 1,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    pointerEvents: 'none',
  },
  undo: { alignSelf: 'stretch', justifyContent: 'center', paddingHorizontal: space.lg },
  undoLabel: { textDecorationLine: 'underline' },
});
