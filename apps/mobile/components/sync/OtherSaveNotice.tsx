import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { layout } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { space, tones } from '@/constants/theme';
import { planDataOf } from '@/lib/store/accountData';
import { withEngine } from '@/lib/sync/activeEngine';
import type { Notice } from '@/lib/store/deviceState';
import { useAccount } from '@/lib/store/useAccount';
import { useDeviceState } from '@/lib/sync/useDeviceState';

function ScheduleNotice({ planId, notice }: { planId: string; notice: Notice }): ReactNode {
  const { t } = useTranslation();
  const name = useAccount((data) => planDataOf(data, planId)?.plan.name);
  if (name === undefined) return null;
  return (
    <View style={[layout.row, styles.notice]}>
      <Text role="alert" variant="detail" ink="note" style={layout.fill}>
        {t(`sync.notice.${notice}`, { name })}
      </Text>
      <IconButton
        icon="close"
        ink="note"
        label={t('sync.dismiss')}
        onPress={() => void withEngine((engine) => engine.dismissNotice(planId))}
      />
    </View>
  );
}

/** What another device's save did to a schedule. Each stays until it is answered or dismissed. */
export function OtherSaveNotice(): ReactNode {
  const notices = useDeviceState((state) => state.notices);
  return [...notices].map(([planId, notice]) => (
    <ScheduleNotice key={planId} planId={planId} notice={notice} />
  ));
}

const styles = StyleSheet.create({
  notice: {
    paddingLeft: space.lg,
    paddingRight: space.sm,
    paddingVertical: space.xs,
    backgroundColor: tones.note.fill,
    borderBottomWidth: 1,
    borderBottomColor: tones.note.border,
  },
});
