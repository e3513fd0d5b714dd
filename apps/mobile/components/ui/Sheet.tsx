import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radius, size, space } from '@/constants/theme';
import { useSheetLayer } from '@/lib/feedback/sheetLayers';
import { FormScroll } from './FormScroll';
import { IconButton } from './IconButton';
import { layout } from './layout';
import { SheetLayer } from './SheetLayer';
import { Text } from './Text';
import { ToastHost } from './ToastHost';
import { View } from './View';

interface Props {
  title: string;
  /** Called by the close button, the backdrop, Escape and Android's Back. */
  onClose: () => void;
  children?: ReactNode;
  /** Buttons that stay in view, the main one first. */
  footer?: ReactNode;
  /** Keeps the sheet open while it saves. */
  busy?: boolean;
  /** Turn off when the content is a list. */
  scroll?: boolean;
}

/** Open for as long as it is rendered. iOS shows a second sheet only if it is inside the first. */
export function Sheet({ title, onClose, children, footer, busy, scroll = true }: Props): ReactNode {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const close = (): void => {
    if (!busy) onClose();
  };
  const onTop = useSheetLayer(close);

  return (
    <SheetLayer title={title} isCovered={!onTop} onClose={close}>
      <KeyboardAvoidingView behavior="padding" style={styles.keyboardLayer}>
        <View
          accessibilityViewIsModal
          style={[styles.sheet, { paddingBottom: Math.max(bottom, space.md) }]}
        >
          <View style={styles.handle} />
          <View style={styles.titleRow}>
            <Text role="heading" variant="sheetTitle" style={layout.fill}>
              {title}
            </Text>
            <IconButton icon="close" label={t('common.close')} onPress={close} ink="secondary" />
          </View>
          {scroll ? (
            // Focusable, so that a keyboard can scroll a body that is only text.
            <FormScroll tabIndex={0} contentContainerStyle={styles.body}>
              {children}
            </FormScroll>
          ) : (
            <View style={[styles.body, layout.shrink]}>{children}</View>
          )}
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </View>
      </KeyboardAvoidingView>
      {onTop ? <ToastHost inSheet /> : null}
    </SheetLayer>
  );
}

const styles = StyleSheet.create({
  keyboardLayer: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    width: '100%',
    maxWidth: size.column,
    maxHeight: '92%',
    alignSelf: 'center',
    backgroundColor: colors.panel,
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: space.sm,
    borderRadius: radius.round,
    backgroundColor: colors.line,
  },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.xl,
    paddingRight: space.sm,
    paddingVertical: space.xs,
  },
  body: { paddingHorizontal: space.xl, paddingBottom: space.md, gap: space.md },
  footer: {
    paddingHorizontal: space.xl,
    paddingTop: space.md,
    gap: space.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.line,
  },
});
