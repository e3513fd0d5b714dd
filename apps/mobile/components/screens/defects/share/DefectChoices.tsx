import { type Defect, LIMITS } from '@chagok/contract';
import type { Dispatch, ReactNode, SetStateAction } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { CheckMark } from '@/components/ui/CheckMark';
import { longList } from '@/components/ui/layout';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { DefectRow } from '../DefectRow';

interface Props {
  defects: readonly Defect[];
  ticked: ReadonlySet<string>;
  onChange: Dispatch<SetStateAction<ReadonlySet<string>>>;
}

export function DefectChoices({ defects, ticked, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const open = defects.filter(({ status }) => status === 'open');
  const hasAllOpen = open.every(({ id }) => ticked.has(id));

  const toggle = (...group: Defect[]): void =>
    onChange((before) => {
      const ids = group.map(({ id }) => id);
      const hadAll = ids.every((id) => before.has(id));
      return new Set(hadAll ? [...before].filter((id) => !ids.includes(id)) : [...before, ...ids]);
    });

  return (
    <FlatList
      {...longList}
      contentContainerStyle={undefined}
      data={defects}
      renderItem={({ item }) => (
        <DefectRow defect={item} checked={ticked.has(item.id)} onPress={toggle} />
      )}
      ListHeaderComponent={
        <>
          <Text ink="secondary">{t('defects.share.hint', { days: LIMITS.shareDays })}</Text>
          {open.length > 1 ? (
            <Row
              title={t('defects.share.allOpen')}
              leading={<CheckMark checked={hasAllOpen} />}
              checked={hasAllOpen}
              onPress={() => toggle(...open)}
            />
          ) : null}
        </>
      }
    />
  );
}
