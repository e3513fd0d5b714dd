import { createContext, type ReactNode, use } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, space } from '@/constants/theme';
import { FormScroll } from './FormScroll';
import { Header, type HeaderProps } from './Header';
import { layout } from './layout';
import { fillingStyle } from './paintHints';
import { View } from './View';

interface Props extends HeaderProps {
  children: ReactNode;
  /** Stays below the content and above the keyboard. It holds the main action. */
  footer?: ReactNode;
  /** Turn off when the content is a list or scrolls by itself. */
  scroll?: boolean;
  /** A screen above the dock leaves the bottom safe area to it. */
  docked?: boolean;
}

/** What every screen shows beneath its header. */
export const BelowHeaderContext = createContext<ReactNode>(null);

export function Footer({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.footer}>{children}</View>;
}

export function Screen({ children, footer, scroll = true, docked, ...header }: Props): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const belowHeader = use(BelowHeaderContext);
  return (
    <View style={[fillingStyle, styles.screen, { paddingBottom: docked ? 0 : bottom }]}>
      <KeyboardAvoidingView behavior="padding" style={layout.fill}>
        <Header {...header} />
        {belowHeader}
        {scroll ? (
          <FormScroll contentContainerStyle={layout.page}>{children}</FormScroll>
        ) : (
          <View style={layout.fill}>{children}</View>
        )}
        {footer ? <Footer>{footer}</Footer> : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: colors.page },
  footer: {
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    gap: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.line,
  },
});
