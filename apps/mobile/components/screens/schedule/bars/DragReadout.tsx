import { toDay } from '@chagok/scheduler';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { colors, size, space } from '@/constants/theme';
import { dotted } from '@/lib/i18n/dotted';
import type { Format } from '@/lib/i18n/format';
import { useFormat } from '@/lib/i18n/useFormat';
import type { ScheduleView } from '@/lib/schedule/scheduleView';
import { strayOf } from '@/lib/schedule/strayPin';
import { riskReason } from '@/lib/schedule/wording';
import type { PinPreview } from './pinPreview';

interface Props {
  preview: PinPreview;
  view: ScheduleView;
  /** Where a warning goes, clear of the finger. */
  warningPlace: { top: number } | { bottom: number };
}

function outcome({ process, moved, finishShift }: PinPreview, { t }: Format): string {
  if (process.status !== 'todo') return t(`bars.drag.${process.status}`);
  if (!moved) return t('bars.drag.unmoved');
  if (finishShift === 0) return t('bars.drag.sameFinish');
  const count = Math.abs(finishShift);
  return t(finishShift > 0 ? 'bars.drag.later' : 'bars.drag.earlier', { count });
}

/** What letting go would do. It lies over the toolbar, so nothing shifts under the finger. */
export function DragReadout({ preview, view, warningPlace }: Props): ReactNode {
  const format = useFormat();
  const { t } = format;
  const { process, warnings } = preview;
  const { calendar, schedule } = view;
  const { start } = process;
  const name = format.processName(process);
  const stray = preview.moved && strayOf(process, { ...schedule, processes: preview.processes });
  const reason = warnings[0]
    ? riskReason(warnings[0], format)
    : stray && t(`timeline.stray.${stray}`, { name, date: format.dateWithYear(start) });
  const offName = process.awayDates.includes(start)
    ? t('bars.drag.away')
    : !calendar.isWorkDay(toDay(start)) &&
      (calendar.nameOf(start, format) ?? t('schedule.weekend'));

  return (
    <View role="status" testID="drag-readout" style={styles.layer}>
      <View style={styles.strip}>
        <Text variant="strong" ink="onPrimary" numberOfLines={1}>
          {dotted(format.date(start), name)}
        </Text>
        <Text variant="caption" ink="onPrimary" numberOfLines={1}>
          {dotted(offName, outcome(preview, format))}
        </Text>
      </View>
      {reason ? (
        <View style={[styles.warning, warningPlace]}>
          <Banner
            tone="caution"
            text={
              warnings.length > 1
                ? t('bars.drag.moreRisks', { reason, count: warnings.length - 1 })
                : reason
            }
          />
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  strip: {
    justifyContent: 'center',
    minHeight: size.touch + space.xs,
    paddingHorizontal: space.lg,
    backgroundColor: colors.active,
  },
  warning: { position: 'absolute', left: space.sm, right: space.sm },
});
