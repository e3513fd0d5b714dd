import { LIMITS, photoIdOf, type ShareLink } from '@chagok/contract';
import { type ReactNode, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { PlanScreen } from '@/components/screens/plan/PlanScreen';
import { SyncRefreshControl } from '@/components/sync/SyncRefreshControl';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { layout, longList, longListHeader } from '@/components/ui/layout';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { useFormat } from '@/lib/i18n/useFormat';
import { usePlanData } from '@/lib/plan/usePlanData';
import { useWaitingPhotoIds } from '@/lib/sync/waitingPhotos';
import { DefectRow } from './DefectRow';
import { DefectSheet } from './form/DefectSheet';
import { useDefectForm } from './form/useDefectForm';
import { ActiveLinks } from './share/ActiveLinks';
import { ShareSheet } from './share/ShareSheet';

export function DefectsScreen(): ReactNode {
  const { t, digits } = useFormat();
  const { plan, defects } = usePlanData();
  const waiting = useWaitingPhotoIds();
  const form = useDefectForm(plan.id);
  const [sharing, setSharing] = useState<{ link?: ShareLink } | null>(null);
  const isFull = defects.length >= LIMITS.defectsPerPlan;
  const fixed = defects.filter(({ status }) => status === 'fixed').length;

  return (
    <PlanScreen
      footer={
        <>
          {isFull ? (
            <Text ink="caution">
              {t('defects.limit', { limit: digits(LIMITS.defectsPerPlan) })}
            </Text>
          ) : null}
          <View style={layout.wrap}>
            {defects.length > 0 ? (
              <Button
                kind="outlined"
                icon="share-outline"
                label={t('defects.share.open')}
                onPress={() => setSharing({})}
                style={styles.share}
              />
            ) : null}
            <Button
              icon="add"
              label={t('defects.add')}
              disabled={isFull}
              onPress={form.add}
              style={styles.add}
            />
          </View>
        </>
      }
    >
      <FlatList
        {...longList}
        data={defects}
        renderItem={({ item }) => (
          <DefectRow
            defect={item}
            isWaiting={item.photoPaths.some((path) => waiting.has(photoIdOf(path)))}
            onPress={form.edit}
          />
        )}
        refreshControl={<SyncRefreshControl />}
        ListHeaderComponent={
          <View style={longListHeader}>
            <ActiveLinks onOpen={(link) => setSharing({ link })} />
            <Section
              title={t('defects.title')}
              aside={
                defects.length > 0
                  ? t('defects.tally', { open: defects.length - fixed, fixed })
                  : undefined
              }
            />
          </View>
        }
        ListEmptyComponent={<EmptyState title={t('defects.empty')} hint={t('defects.emptyHint')} />}
      />
      {form.opened ? (
        <DefectSheet
          opened={form.opened}
          latest={defects.find(({ id }) => id === form.opened?.id)}
          onClose={form.close}
        />
      ) : null}
      {sharing ? <ShareSheet activeLink={sharing.link} onClose={() => setSharing(null)} /> : null}
    </PlanScreen>
  );
}

const styles = StyleSheet.create({
  share: { flexGrow: 1 },
  add: { flexGrow: 3 },
});
