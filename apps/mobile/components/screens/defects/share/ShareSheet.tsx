import { type Defect, LIMITS, type ShareLink } from '@chagok/contract';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { CheckMark } from '@/components/ui/CheckMark';
import { longList } from '@/components/ui/longList';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { usePlanData } from '@/lib/plan/usePlanData';
import { createShareLink, type ShareProblem } from '@/lib/shares/createShareLink';
import { useIsOnline } from '@/lib/sync/useIsOnline';
import { DefectRow } from '../DefectRow';

interface Props {
  onCreated: (link: ShareLink) => void;
  onClose: () => void;
}

/** Chooses the defects for a new link. */
export function ShareSheet({ onCreated, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { defects } = usePlanData();
  const isOnline = useIsOnline();
  const [ticked, setTicked] = useState<ReadonlySet<string>>(
    new Set(defects.length === 1 ? defects.map(({ id }) => id) : []),
  );
  const [isCreating, setCreating] = useState(false);
  const [failure, setFailure] = useState<ShareProblem | null>(null);

  const chosen = defects.filter(({ id }) => ticked.has(id));
  const open = defects.filter(({ status }) => status === 'open');
  const hasAllOpen = open.every(({ id }) => ticked.has(id));
  const problem = isOnline ? failure : 'offline';

  const toggle = (group: readonly Defect[]): void =>
    setTicked((before) => {
      const ids = group.map(({ id }) => id);
      const hadAll = ids.every((id) => before.has(id));
      return new Set(hadAll ? [...before].filter((id) => !ids.includes(id)) : [...before, ...ids]);
    });
  const toggleOne = (defect: Defect): void => toggle([defect]);
  const create = async (): Promise<void> => {
    setFailure(null);
    setCreating(true);
    const outcome = await createShareLink(chosen);
    setCreating(false);
    if (typeof outcome === 'string') setFailure(outcome);
    else onCreated(outcome);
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
              text={t(`defects.share.problems.${problem}`)}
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
      <FlatList
        {...longList}
        contentContainerStyle={undefined}
        data={defects}
        renderItem={({ item }) => (
          <DefectRow defect={item} checked={ticked.has(item.id)} onPress={toggleOne} />
        )}
        ListHeaderComponent={
          <>
            <Text ink="secondary">{t('defects.share.hint', { days: LIMITS.shareDays })}</Text>
            {open.length > 1 ? (
              <Row
                title={t('defects.share.allOpen')}
                leading={<CheckMark checked={hasAllOpen} />}
                checked={hasAllOpen}
                onPress={() => toggle(open)}
              />
            ) : null}
          </>
        }
      />
    </Sheet>
  );
}
