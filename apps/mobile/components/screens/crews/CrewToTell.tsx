import type { Booking } from '@chagok/scheduler';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CheckMark } from '@/components/ui/CheckMark';
import { layout } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { View } from '@/components/ui/View';
import { space } from '@/constants/theme';
import { changeLine, crewMessage, type Site } from '@/lib/crews/crewMessage';
import type { Crew } from '@/lib/crews/crewsOf';
import { dotted } from '@/lib/i18n/dotted';
import { useFormat } from '@/lib/i18n/useFormat';
import { ContactButtons } from './ContactButtons';

interface Props {
  crew: Crew<Booking>;
  site: Site;
  isTold: boolean;
  onChange: (isTold: boolean) => void;
}

export function CrewToTell({ crew, site, isTold, onChange }: Props): ReactNode {
  const format = useFormat();
  const { t } = format;
  const { jobs, contactName, contactPhone } = crew;
  const name = jobs.map(format.processName).join(', ');
  const toldOn = jobs
    .flatMap((job) => job.toldOn ?? [])
    .sort()
    .at(-1);
  return (
    <View style={[layout.stack, layout.hairline, styles.crew]}>
      <View style={layout.row}>
        <View style={[layout.fill, layout.tight]}>
          {jobs.map((job) => (
            <View key={job.processId} style={layout.tight}>
              <Text variant="rowTitle">{format.processName(job)}</Text>
              <Text>{changeLine(job, format)}</Text>
            </View>
          ))}
          <Text variant="detail" ink="secondary">
            {dotted(
              contactName,
              contactPhone || t('crews.noPhone'),
              toldOn && t('crews.toldOn', { date: format.date(toldOn) }),
            )}
          </Text>
        </View>
        <Touchable
          role="checkbox"
          rapid={false}
          aria-checked={isTold}
          aria-label={`${t('crews.tick')}: ${name}`}
          onPress={() => onChange(!isTold)}
          style={styles.tick}
        >
          <CheckMark checked={isTold} />
          <Text variant="caption" ink={isTold ? 'good' : 'secondary'}>
            {t('crews.tick')}
          </Text>
        </Touchable>
      </View>
      <ContactButtons
        name={name}
        typedPhone={contactPhone}
        message={crewMessage(jobs, site, format)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  crew: { paddingBottom: space.md },
  tick: { alignItems: 'center', justifyContent: 'center' },
});
