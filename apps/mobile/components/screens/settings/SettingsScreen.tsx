import type { ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { ChoiceField } from '@/components/ui/ChoiceField';
import { longList } from '@/components/ui/layout';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { space } from '@/constants/theme';
import { LANGUAGES } from '@/lib/i18n/i18n';
import { chooseLanguage } from '@/lib/i18n/language';
import { useFormat } from '@/lib/i18n/useFormat';
import { offDaysByDate } from '@/lib/schedule/offDaysByDate';
import { useAccount } from '@/lib/store/useAccount';
import { AccountSection } from './AccountSection';
import { NotificationsRow } from './NotificationsRow';
import { OffDayActions } from './OffDayActions';
import { OffDayRow } from './OffDayRow';

export function SettingsScreen(): ReactNode {
  const { t, language } = useFormat();
  const offDays = useAccount((account) => account.offDays);
  return (
    <Screen title={t('settings.title')} back="/" scroll={false}>
      <FlatList
        {...longList}
        data={offDaysByDate(offDays)}
        keyExtractor={({ date }) => date}
        renderItem={({ item }) => <OffDayRow {...item} />}
        ListHeaderComponent={
          <View style={styles.above}>
            <NotificationsRow />
            <ChoiceField
              label={t('settings.language')}
              options={LANGUAGES}
              labelOf={(option) => t(`settings.languages.${option}`)}
              value={language}
              onChange={chooseLanguage}
            />
            <Section title={t('settings.offDays.title')}>
              <Text variant="detail" ink="secondary">
                {t('settings.offDays.hint')}
              </Text>
            </Section>
          </View>
        }
        ListFooterComponent={
          <View style={styles.below}>
            <OffDayActions />
            <AccountSection />
          </View>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  above: { gap: space.xl },
  below: { gap: space.xxl, paddingTop: space.md },
});
