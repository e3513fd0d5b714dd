import { startActivityAsync } from 'expo-intent-launcher';
import { showToast } from '@/lib/feedback/toast';
import { i18n } from '@/lib/i18n/i18n';
import { writeExport } from '@/lib/outside/exportedFiles';
import { exportCalendar } from '../exportCalendar';
import type { AddToCalendar } from './index';

const GRANT_READ_URI_PERMISSION = 1;

/** The calendar app opens the file and imports it, so this needs no permission. */
export const addToCalendar: AddToCalendar = (view, format) =>
  exportCalendar(view, format, (name, content, type) =>
    startActivityAsync('android.intent.action.VIEW', {
      data: writeExport(name, content).contentUri,
      type,
      flags: GRANT_READ_URI_PERMISSION,
    }).catch(() => showToast(i18n.t('crews.noCalendarApp'), 'failed')),
  );
