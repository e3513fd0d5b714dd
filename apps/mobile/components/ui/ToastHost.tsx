import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radius, size, space, tones } from '@/constants/theme';
import { useIsSheetOpen } from '@/lib/feedback/sheetLayers';
import { dismissToast, type Toast, useToast } from '@/lib/feedback/toast';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { View } from './View';

interface Props {
  inSheet?: boolean;
}

function ShownToast({ toast, inSheet }: Props & { toast: Toast }): ReactNode {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const isCovered = useIsSheetOpen() && !inSheet;
  useEffect(() => {
    if (!isCovered) AccessibilityInfo.announceForAccessibility(toast.text);
  }, [toast, isCovered]);

  if (isCovered) return null;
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

/** One is at the root. A sheet covers that one, so the top sheet has its own. */
export function ToastHost({ inSheet }: Props): ReactNode {
  const toast = useToast((state) => state.toast);
  return toast && <ShownToast toast={toast} inSheet={inSheet} />;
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
