import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { layout } from '@/components/ui/layout';
import { Pill } from '@/components/ui/Pill';
import { type Ink, Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, space } from '@/constants/theme';
import { useFormat } from '@/lib/i18n/useFormat';
import { BADGE_SIZE, ProcessBadge } from '../ProcessBadge';
import type { TimelineItem } from './timelineItem';

const GAP_ICON = 14;

function Note({ text, ink }: { text: string; ink: Ink }): ReactNode {
  return (
    <Text variant="caption" ink={ink}>
      {text}
    </Text>
  );
}

function Gap({ icon, text }: { icon: IconName; text: string }): ReactNode {
  return (
    <View style={styles.gap}>
      <Icon name={icon} size={GAP_ICON} ink="neutral" />
      <Text variant="caption" ink="neutral" style={layout.fill}>
        {text}
      </Text>
    </View>
  );
}

type TitleProps = Pick<
  TimelineItem,
  'name' | 'status' | 'overdue' | 'pinned' | 'hasAcceptedRisk' | 'estimateKrw'
>;

function Title(props: TitleProps): ReactNode {
  const { name, status, overdue, pinned, hasAcceptedRisk, estimateKrw } = props;
  const { t, krw } = useFormat();
  return (
    <View style={styles.title}>
      <Text variant="rowTitle" ink={status === 'done' ? 'secondary' : 'text'} style={layout.shrink}>
        {name}
      </Text>
      {status === 'todo' ? null : (
        <Pill tone={status === 'done' ? 'good' : 'note'} label={t(`common.status.${status}`)} />
      )}
      {overdue ? <Pill tone="bad" label={t('schedule.overdue')} /> : null}
      {pinned ? <Pill tone="note" icon="pin" label={t('schedule.pinned')} /> : null}
      {hasAcceptedRisk ? <Pill label={t('schedule.riskAccepted')} /> : null}
      <Text
        variant={estimateKrw === null ? 'caption' : 'detail'}
        ink={estimateKrw === null ? 'secondary' : 'text'}
        style={styles.price}
      >
        {estimateKrw === null ? t('schedule.noPrice') : krw(estimateKrw)}
      </Text>
    </View>
  );
}

export const TimelineRow = memo(function TimelineRow(
  props: TimelineItem & { onOpen: (id: string) => void },
): ReactNode {
  const { id, code, number, when, was, caution, notes, tasks, wait, gap, onOpen } = props;
  return (
    <View role="listitem" style={layout.hairline}>
      <Touchable onPress={() => onOpen(id)} style={styles.row}>
        <ProcessBadge process={{ id, code }} number={number} />
        <View style={styles.body}>
          <Title
            name={props.name}
            status={props.status}
            overdue={props.overdue}
            pinned={props.pinned}
            hasAcceptedRisk={props.hasAcceptedRisk}
            estimateKrw={props.estimateKrw}
          />
          <Text variant="detail">
            {when}
            {was ? <Note text={` · ${was}`} ink="note" /> : null}
          </Text>
          {caution ? (
            <View style={styles.caution}>
              <Icon name="warning" size={GAP_ICON} ink="caution" />
              <Text variant="caption" ink="caution" style={layout.fill}>
                {caution}
              </Text>
            </View>
          ) : null}
          {notes ? <Note text={notes} ink="neutral" /> : null}
          {tasks ? <Note text={tasks} ink="secondary" /> : null}
        </View>
      </Touchable>
      {wait ? <Gap icon="hourglass-outline" text={wait} /> : null}
      {gap ? <Gap icon="pause-outline" text={gap} /> : null}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: 7,
    backgroundColor: colors.panel,
  },
  body: { flex: 1, gap: 1 },
  title: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    minHeight: BADGE_SIZE,
  },
  price: { marginLeft: 'auto' },
  caution: { flexDirection: 'row', gap: space.xs },
  gap: {
    flexDirection: 'row',
    gap: space.md + (BADGE_SIZE - GAP_ICON) / 2,
    paddingLeft: space.lg + (BADGE_SIZE - GAP_ICON) / 2,
    paddingRight: space.sm,
    paddingVertical: space.xs,
    backgroundColor: colors.recessed,
  },
});
