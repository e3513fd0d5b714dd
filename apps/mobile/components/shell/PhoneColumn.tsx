import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { View } from '@/components/ui/View';
import { colors, size } from '@/constants/theme';

/** On a wide window the app keeps a phone's width. */
export function PhoneColumn({ children }: { children: ReactNode }): ReactNode {
  return (
    <View style={styles.window}>
      <View role="main" style={styles.column}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, alignItems: 'center', backgroundColor: colors.line },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: size.column,
    overflow: 'hidden',
    backgroundColor: colors.page,
  },
});
