import { AppState } from 'react-native';
import { i18n } from '@/lib/i18n/i18n';
import { currentFormat } from '@/lib/i18n/useFormat';
import { calendarOf } from '@/lib/schedule/namedCalendar';
import { currentAccount, subscribeToAccount } from '@/lib/store/useAccount';
import {
  cancelReminders,
  checkNotifyPermission,
  setReminders,
  useNotifyPermission,
} from './deviceReminders';
import { upcomingReminders } from './upcomingReminders';

/** Lets the edit that caused it be drawn first, and makes one pass of a burst of edits. */
const SETTLE_MS = 300;

function reset(): void {
  const permission = useNotifyPermission.getState();
  if (permission === null) return;
  const { user, plans, offDays } = currentAccount();
  const isOn = user.notificationsOn && permission === 'granted';
  void setReminders(
    isOn ? upcomingReminders(plans, calendarOf(offDays), new Date(), currentFormat()) : [],
  );
}

/**
 * Keeps this device's reminders in step with the open account, whichever device changed it.
 * The function that it returns cancels them all.
 */
export function followReminders(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const resetSoon = (): void => {
    clearTimeout(timer);
    timer = setTimeout(reset, SETTLE_MS);
  };
  const stopAccount = subscribeToAccount(resetSoon);
  const stopPermission = useNotifyPermission.subscribe(resetSoon);
  const appState = AppState.addEventListener('change', (state) => {
    // Timers stop in the background, so a save just before leaving cannot wait for one.
    reset();
    if (state === 'active') void checkNotifyPermission();
  });
  i18n.on('languageChanged', resetSoon);
  void checkNotifyPermission();
  resetSoon();

  return () => {
    clearTimeout(timer);
    stopAccount();
    stopPermission();
    appState.remove();
    i18n.off('languageChanged', resetSoon);
    void cancelReminders();
  };
}
