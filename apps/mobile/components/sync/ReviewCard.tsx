import { type ReactNode, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { layout } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { dotted } from '@/lib/i18n/dotted';
import { useFormat } from '@/lib/i18n/useFormat';
import { withEngine } from '@/lib/sync/activeEngine';
import { describeCause, describeRetry } from '@/lib/sync/describeReview';
import { keyOfRef } from '@/lib/sync/rules/excerpts';
import type { Review } from '@/lib/sync/rules/reviews';
import { ExcerptView } from './ExcerptView';

const PAGE = 20;

export function ReviewCard({
  review,
  onDiscard,
}: {
  review: Review;
  onDiscard: () => void;
}): ReactNode {
  const format = useFormat();
  const { t } = format;
  const [shownCount, setShownCount] = useState(PAGE);
  const { id, cause, planName, at, excerpts, standing, canRetry } = review;
  const why = describeCause(review, format);
  const hiddenCount = excerpts.length - shownCount;
  // Keeping the record loses nothing, so that needs no question.
  const isRemoval = cause === 'removalUndone';

  return (
    <View role="group" aria-label={why} style={layout.card}>
      <View style={layout.tight}>
        <Text ink="caution">{why}</Text>
        <Text variant="detail" ink="secondary">
          {dotted(planName, format.instant(at))}
        </Text>
      </View>
      {excerpts.slice(0, shownCount).map((excerpt) => (
        <ExcerptView key={keyOfRef(excerpt)} excerpt={excerpt} standing={standing} />
      ))}
      {hiddenCount > 0 ? (
        <Button
          kind="outlined"
          label={t('sync.showMore', { count: Math.min(hiddenCount, shownCount) })}
          onPress={() => setShownCount(shownCount * 2)}
        />
      ) : null}
      <View style={layout.row}>
        <Button
          kind={isRemoval || standing ? 'outlined' : 'danger'}
          label={t(
            isRemoval ? 'sync.answer.keep' : standing ? 'sync.answer.keepNew' : 'common.discard',
          )}
          onPress={isRemoval ? () => void withEngine((engine) => engine.discard(id)) : onDiscard}
          style={layout.fill}
        />
        {canRetry ? (
          <Button
            kind={isRemoval ? 'danger' : 'outlined'}
            label={describeRetry(review, format)}
            onPress={() => void withEngine((engine) => engine.retry(id))}
            style={layout.fill}
          />
        ) : null}
      </View>
    </View>
  );
}
