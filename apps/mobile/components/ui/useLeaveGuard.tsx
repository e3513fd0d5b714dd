import { useNavigation } from 'expo-router';
import {
  CommonActions,
  type NavigationAction,
  usePreventRemove,
} from 'expo-router/react-navigation';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useBrowserBack } from '@/lib/forms/useBrowserBack';
import { ConfirmSheet } from './ConfirmSheet';

interface LeaveGuard {
  /** Render it anywhere in the screen. */
  guardSheet: ReactNode;
  /** Call it before navigating away after a save. */
  allowLeaving: () => void;
}

/** Asks before Back, a swipe or a link drops what was typed: all of a form, or one field's text. */
export function useLeaveGuard(dirty: boolean, loses: 'all' | 'field' = 'all'): LeaveGuard {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const allowed = useRef(false);
  const [held, setHeld] = useState<NavigationAction | null>(null);
  useBrowserBack(dirty, () => setHeld(CommonActions.goBack()));

  usePreventRemove(dirty, ({ data }) => {
    if (allowed.current) navigation.dispatch(data.action);
    else setHeld(data.action);
  });

  const allowLeaving = (): void => {
    allowed.current = true;
  };

  return {
    allowLeaving,
    guardSheet: held && (
      <ConfirmSheet
        title={t(loses === 'all' ? 'common.unsaved.title' : 'common.unsaved.fieldTitle')}
        message={t(loses === 'all' ? 'common.unsaved.message' : 'common.unsaved.fieldMessage')}
        confirmLabel={t('common.discard')}
        onConfirm={() => {
          allowLeaving();
          navigation.dispatch(held);
        }}
        onClose={() => setHeld(null)}
      />
    ),
  };
}
