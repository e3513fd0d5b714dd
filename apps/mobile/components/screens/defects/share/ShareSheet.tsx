import { LIMITS, type ShareLink } from '@chagok/contract';
import { type ReactNode, useState } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { layout } from '@/components/ui/layout';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { API_URL } from '@/lib/api/apiUrl';
import { useFormat } from '@/lib/i18n/useFormat';
import { usePlanData } from '@/lib/plan/usePlanData';
import { createShareLink, type ShareProblem } from '@/lib/shares/createShareLink';
import { useIsOnline } from '@/lib/sync/syncStatus';
import { DefectChoices } from './DefectChoices';
import { SendButtons } from './SendButtons';

interface Props {
  /** Skips the choosing, to send this one again. */
  activeLink?: ShareLink;
  onClose: () => void;
}

/** Chooses defects, then sends their link. It is one sheet, as iOS cannot swap two at once. */
export function ShareSheet({ activeLink, onClose }: Props): ReactNode {
  const { t, instant } = useFormat();
  const { plan, defects } = usePlanData();
  const isOnline = useIsOnline();
  const [link, setLink] = useState(activeLink);
  const [ticked, setTicked] = useState<ReadonlySet<string>>(
    new Set(defects.length === 1 ? defects.map(({ id }) => id) : []),
  );
  const [isCreating, setCreating] = useState(false);
  const [failure, setFailure] = useState<ShareProblem | null>(null);

  if (link) {
    const url = `${API_URL}/s/${link.token}`;
    return (
      <Sheet
        title={t('defects.share.linkTitle')}
        onClose={onClose}
        footer={<SendButtons url={url} planName={plan.name} />}
      >
        <View style={layout.card}>
          <Text selectable>{url}</Text>
        </View>
        <Text ink="secondary">{t('defects.share.expires', { time: instant(link.expiresAt) })}</Text>
      </Sheet>
    );
  }

  const chosen = defects.filter(({ id }) => ticked.has(id));
  const problem = isOnline ? failure : 'offline';
  const create = async (): Promise<void> => {
    setFailure(null);
    setCreating(true);
    const outcome = await createShareLink(chosen);
    setCreating(false);
    if (typeof outcome === 'string') setFailure(outcome);
    else setLink(outcome);
  };

  return (
    <Sheet
      title={t('defects.share.title')}
      scroll={false}
      onClose={onClose}
      footer={
        <>
          {problem ? (
            <Banner
              tone={problem === 'offline' ? 'caution' : 'bad'}
              text={t(`defects.share.problems.${problem}`, { limit: LIMITS.linksPerUser })}
            />
          ) : null}
          <Button
            label={t('defects.share.create')}
            disabled={chosen.length === 0 || !isOnline}
            busy={isCreating}
            onPress={create}
          />
        </>
      }
    >
      <DefectChoices defects={defects} ticked={ticked} onChange={setTicked} />
    </Sheet>
  );
}
