import { type ReactNode, use } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { layout } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { space, tones } from '@/constants/theme';
import { PlanIdContext } from '@/lib/plan/usePlanData';
import { planDataOf } from '@/lib/store/accountData';
import { withEngine } from '@/lib/sync/activeEngine';
import type { Notice } from '@/lib/store/deviceState';
import { useAccount } from '@/lib/store/useAccount';
import { useDeviceState } from '@/lib/sync/useDeviceState';

/** What is true now, as the draft may have changed since the notice was raised. */
function wordingOf(notice: Notice, hasDraft: boolean): Notice | 'savedBeneathDraft' | null {
  if (hasDraft) return notice === 'savedElsewhere' ? 'savedBeneathDraft' : notice;
  return notice === 'removalUndone' ? null : 'savedElsewhere';
}

/** What another device did to this screen's plan. It stays until it is answered or dismissed. */
export function OtherSaveNotice(): ReactNode {
  const { t } = useTranslation();
  const planId = use(PlanIdContext);
  const wording = useDeviceState(({ notices, drafts }) => {
    const notice = notices.get(planId);
    return notice && wordingOf(notice, Boolean(drafts.get(planId)?.change));
  });
  const name = useAccount((data) => planDataOf(data, planId)?.plan.name);
  if (!wording || name === undefined) return null;
  return (
    <View style={[layout.row, styles.notice]}>
      <Text role="alert" variant="detail" ink="note" style={layout.fill}>
        {t(`sync.notice.${wording}`, { name })}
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
