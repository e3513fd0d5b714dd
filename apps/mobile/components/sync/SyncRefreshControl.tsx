import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { colors } from '@/constants/theme';
import { showToast } from '@/lib/feedback/toast';
import { requireEngine } from '@/lib/sync/activeEngine';

/** Pull to refresh. Its props come from the scroll view, which puts itself inside on Android. */
export function SyncRefreshControl(props: Partial<RefreshControlProps>): ReactNode {
  const { t } = useTranslation();
  const [isRefreshing, setRefreshing] = useState(false);
  const refresh = async (): Promise<void> => {
    setRefreshing(true);
    if (!(await requireEngine().refresh())) showToast(t('sync.refreshFailed'), 'failed');
    setRefreshing(false);
  };
  return (
    <RefreshControl
      {...props}
      refreshing={isRefreshing}
      onRefresh={refresh}
      colors={[colors.primary]}
      tintColor={colors.primary}
    />
  );
}
