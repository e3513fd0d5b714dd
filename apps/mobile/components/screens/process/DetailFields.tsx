import { type Plan, processDetailsSchema, type ScheduledProcess } from '@chagok/contract';
import { OWN_CODE } from '@chagok/scheduler';
import type { ReactNode } from 'react';
import { layout } from '@/components/ui/layout';
import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import { View } from '@/components/ui/View';
import { dialNumber } from '@/lib/crews/dialNumber';
import { typedText } from '@/lib/forms/typedSchemas';
import { useAutoSave } from '@/lib/forms/useAutoSave';
import { useFormat } from '@/lib/i18n/useFormat';
import { saveDetails } from '@/lib/schedule/scheduleActions';
import { CrewContact } from '../crews/CrewContact';
import { CostsRow } from '../costs/CostsRow';
import { EstimateField } from './EstimateField';

interface Props {
  plan: Plan;
  process: ScheduledProcess;
}

interface DetailTextProps extends Pick<TextFieldProps, 'hint' | 'inputMode' | 'multiline'> {
  planId: string;
  processId: string;
  name: 'name' | 'contactName' | 'contactPhone' | 'notes';
  stored: string;
}

function DetailText({ planId, processId, name, stored, ...input }: DetailTextProps): ReactNode {
  const { t } = useFormat();
  const rules = processDetailsSchema.shape[name];
  const { field } = useAutoSave({
    stored,
    toText: String,
    schema: typedText(t, name === 'name' ? rules.min(1) : rules),
    save: (text) => saveDetails(planId, processId, { [name]: text }),
  });
  return <TextField {...input} {...field} label={t(`process.${name}`)} />;
}

/** Everything here is stored at once, and moves no date. */
export function DetailFields({ plan, process }: Props): ReactNode {
  const format = useFormat();
  const { t } = format;
  const { id, estimateKrw, contactPhone } = process;
  const ids = { planId: plan.id, processId: id };

  return (
    <>
      {process.code === OWN_CODE ? <DetailText {...ids} name="name" stored={process.name} /> : null}
      <View style={layout.stack}>
        <EstimateField
          {...ids}
          estimateKrw={estimateKrw}
          label={t('process.estimate')}
          hint={t('input.krwHint')}
        />
        <CostsRow {...ids} />
      </View>
      <DetailText {...ids} name="contactName" stored={process.contactName} />
      <View style={layout.stack}>
        <DetailText
          {...ids}
          name="contactPhone"
          stored={contactPhone}
          inputMode="tel"
          hint={contactPhone && !dialNumber(contactPhone) ? t('process.notDialable') : undefined}
        />
        <CrewContact process={process} />
      </View>
      <DetailText {...ids} name="notes" stored={process.notes} multiline />
    </>
  );
}
