import { type Href, router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, size, space } from '@/constants/theme';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { View } from './View';

export interface HeaderProps {
  title: string;
  /** Gives a back chevron. It leads here when there is no history, as after a reload. */
  back?: Href;
  /** Icon buttons at the right. */
  actions?: ReactNode;
}

export function goBack(fallback: Href): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}

export function Header({ title, back, actions }: HeaderProps): ReactNode {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: top, minHeight: size.header + top }]}>
      {back ? (
        <IconButton icon="chevron-back" label={t('common.back')} onPress={() => goBack(back)} />
      ) : null}
      <Text
        role="heading"
        variant={back ? 'heading' : 'pageTitle'}
        numberOfLines={1}
        style={[styles.title, back ? styles.centred : styles.wordmark]}
      >
        {title}
      </Text>
      <View style={styles.actions}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.sm,
    backgroundColor: colors.page,
    borderBottomWidth: 1,
    borderBottomColor: colors.line,
  },
  title: { flex: 1 },
  centred: { textAlign: 'center' },
  wordmark: { marginLeft: space.sm },
  actions: { flexDirection: 'row', gap: space.sm, minWidth: size.touch },
});
