import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Text } from '@/components/ui/Text';
import { colors, space } from '@/constants/theme';

interface Props {
  title: string;
  hint: string;
  children?: ReactNode;
}

/** For when there is no screen to show. It needs no provider, so the error boundary can use it. */
export function FullScreenMessage({ title, hint, children }: Props): ReactNode {
  return (
    <ScrollView style={styles.page} contentContainerStyle={styles.content}>
      <Text role="heading" variant="sheetTitle">
        {title}
      </Text>
      <Text ink="secondary">{hint}</Text>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  content: { flexGrow: 1, justifyContent: 'center', padding: space.xxl, gap: space.md },
});
