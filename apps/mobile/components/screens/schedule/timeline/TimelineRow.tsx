import { createContext, memo, type ReactNode, use } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { layout } from '@/components/ui/layout';
import { selfContainedStyle, stackedStyle } from '@/components/ui/paintHints';
import { Pill } from '@/components/ui/Pill';
import { type Ink, Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { View } from '@/components/ui/View';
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

// Its parts read the item from here, so that new dates redraw the texts and not the boxes around them.
const ItemContext = createContext({} as TimelineItem);

function Title(): ReactNode {
  const { name, status, overdue, pinned, isStray, hasAcceptedRisk, price, isPriced } =
    use(ItemContext);
  const { t } = useFormat();
  return (
    <View style={styles.title}>
      <Text variant="rowTitle" ink={status === 'done' ? 'secondary' : 'text'} style={layout.shrink}>
        {name}
      </Text>
      {status === 'todo' ? null : (
        <Pill tone={status === 'done' ? 'good' : 'note'} label={t(`common.status.${status}`)} />
      )}
      {overdue ? <Pill tone="bad" label={t('schedule.overdue')} /> : null}
      {pinned ? (
        <Pill
          tone={isStray ? 'caution' : 'note'}
          icon="pin"
          label={t(isStray ? 'timeline.stray.pill' : 'schedule.pinned')}
        />
      ) : null}
      {hasAcceptedRisk ? <Pill label={t('schedule.riskAccepted')} /> : null}
      {price ? (
        <Text
          variant={isPriced ? 'detail' : 'caption'}
          ink={isPriced ? 'text' : 'secondary'}
          style={styles.price}
        >
          {price}
        </Text>
      ) : null}
    </View>
  );
}

function Details(): ReactNode {
  const { when, isMoved, caution, notes, tasks } = use(ItemContext);
  return (
    <>
      <Text variant="detail" ink={isMoved ? 'note' : 'text'}>
        {when}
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
    </>
  );
}

function Gaps(): ReactNode {
  const { wait, gap, isShared } = use(ItemContext);
  return (
    <>
      {wait ? <Gap icon="hourglass-outline" text={wait} /> : null}
      {gap ? <Gap icon="pause-outline" text={gap} /> : null}
      {isShared ? <Bracket /> : null}
    </>
  );
}

/** Runs down the edge of the rows that share days, so that they read as one. */
function Bracket(): ReactNode {
  const { joinsNext } = use(ItemContext);
  return <View style={[styles.bracket, !joinsNext && styles.bracketEnd]} />;
}

type FrameProps = Pick<TimelineItem, 'id' | 'code' | 'number' | 'joinsNext'> & {
  onOpen: (id: string) => void;
};

function Frame({ id, code, number, joinsNext, onOpen }: FrameProps): ReactNode {
  return (
    <View role="listitem" style={[styles.item, !joinsNext && layout.hairline]}>
      <Touchable onPress={() => onOpen(id)} style={styles.row}>
        <ProcessBadge process={{ id, code }} number={number} />
        <View style={styles.body}>
          <Title />
          <Details />
        </View>
      </Touchable>
      <Gaps />
    </View>
  );
}

export const TimelineRow = memo(function TimelineRow(props: TimelineItem & FrameProps): ReactNode {
  const { id, code, number, joinsNext, onOpen } = props;
  return (
    <ItemContext value={props}>
      <Frame id={id} code={code} number={number} joinsNext={joinsNext} onOpen={onOpen} />
    </ItemContext>
  );
});

const styles = StyleSheet.create({
  item: { ...selfContainedStyle, ...stackedStyle },
  row: {
    width: '100%',
    outlineOffset: -2,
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
  bracket: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    width: space.xs,
    backgroundColor: colors.outline,
  },
  bracketEnd: { bottom: space.sm },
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
