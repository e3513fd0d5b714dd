import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { layout } from '@/components/ui/layout';
import { dotted } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { changeLine, changeMessage, type CrewChange } from '@/lib/crews/crewChanges';
import { useFormat } from '@/lib/i18n/useFormat';
import { ContactButtons } from './ContactButtons';

interface Props {
  planName: string;
  changes: CrewChange[];
  onClose: () => void;
}

export function TellCrewsSheet({ planName, changes, onClose }: Props): ReactNode {
  const format = useFormat();
  const { t } = format;
  return (
    <Sheet
      title={t('crews.title')}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      <Text ink="secondary">{t('crews.intro', { count: changes.length })}</Text>
      {changes.map((change) => {
        const { id, contactName, contactPhone } = change.process;
        const name = format.processName(change.process);
        return (
          <View key={id} style={[layout.stack, layout.hairline, styles.crew]}>
            <View style={layout.tight}>
              <Text variant="rowTitle">{name}</Text>
              <Text>{changeLine(change, format)}</Text>
              <Text variant="detail" ink="secondary">
                {dotted(contactName, contactPhone || t('crews.noPhone'))}
              </Text>
            </View>
            <ContactButtons
              name={name}
              typedPhone={contactPhone}
              message={changeMessage(change, planName, format)}
            />
          </View>
        );
      })}
    </Sheet>
  );
}

const styles = StyleSheet.create({ crew: { paddingBottom: space.md } });
