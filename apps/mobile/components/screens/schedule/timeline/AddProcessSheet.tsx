import { LIMITS, processDetailsSchema } from '@chagok/contract';
import { catalogueEntry, OWN_CODE } from '@chagok/scheduler';
import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { ChoiceField } from '@/components/ui/ChoiceField';
import { FormSheet } from '@/components/ui/FormSheet';
import { TextField } from '@/components/ui/TextField';
import { typedDays, typedText } from '@/lib/forms/typedSchemas';
import { useField } from '@/lib/forms/useField';
import { useFormat } from '@/lib/i18n/useFormat';
import { stepSchedule } from '@/lib/schedule/scheduleActions';
import type { ScheduleView } from '@/lib/schedule/scheduleView';

const KINDS = ['own', 'short', 'visit'] as const;
const FIRST = 'first';

interface Added<Days> {
  kind: (typeof KINDS)[number];
  name: string;
  trade: string;
  workDays: Days;
  afterId: string;
}

function addedSchema(t: TFunction): z.ZodType<Added<number>, Added<string>> {
  const shared = {
    trade: z.string(),
    workDays: typedDays(t, 1, LIMITS.workDays),
    afterId: z.string(),
  };
  return z.discriminatedUnion('kind', [
    z.object({
      ...shared,
      kind: z.literal(['own', 'short']),
      name: typedText(t, processDetailsSchema.shape.name.min(1)),
    }),
    z.object({ ...shared, kind: z.literal('visit'), name: z.string().transform(() => '') }),
  ]);
}

export function AddProcessSheet({
  view,
  onClose,
}: {
  view: ScheduleView;
  onClose: () => void;
}): ReactNode {
  const { t, processName } = useFormat();
  const { processes } = view.schedule;
  const trades = [...new Set(processes.map(({ code }) => code))].filter(catalogueEntry);
  const { control, handleSubmit } = useForm<Added<string>, unknown, Added<number>>({
    resolver: zodResolver(addedSchema(t)),
    defaultValues: {
      kind: 'own',
      name: '',
      trade: trades[0] ?? '',
      workDays: '1',
      afterId: processes.at(-1)?.id ?? FIRST,
    },
  });
  const kind = useField(control, 'kind');
  const name = useField(control, 'name');
  const trade = useField(control, 'trade');

  const submit = handleSubmit(async (added) => {
    const code = added.kind === 'visit' ? added.trade : OWN_CODE;
    const afterId = added.afterId === FIRST ? null : added.afterId;
    const edit = {
      type: 'add',
      id: randomUUID(),
      code,
      name: added.name,
      workDays: added.workDays,
      afterId,
      shortVisit: added.kind === 'short',
    } as const;
    if (await stepSchedule(view.plan.id, [edit])) onClose();
  });

  const placeLabel = (id: string): string => {
    const process = processes.find((it) => it.id === id);
    return process ? processName(process) : t('schedule.add.first');
  };

  return (
    <FormSheet
      title={t('schedule.add.title')}
      saveLabel={t('common.add')}
      dirty={name.value !== ''}
      onSave={submit}
      onClose={onClose}
    >
      <ChoiceField
        {...kind}
        label={t('schedule.add.kind')}
        options={KINDS.filter((it) => it !== 'visit' || trades.length > 0)}
        labelOf={(it) => t(it === 'short' ? 'site.sharing.short' : `schedule.add.${it}`)}
      />
      {kind.value !== 'visit' ? (
        <TextField {...name} label={t('process.name')} />
      ) : (
        <ChoiceField
          {...trade}
          label={t('schedule.add.trade')}
          options={trades}
          labelOf={(code) => processName({ code, name: '', secondVisit: false })}
        />
      )}
      <TextField
        {...useField(control, 'workDays')}
        label={t('process.workDays')}
        inputMode="numeric"
      />
      <ChoiceField
        {...useField(control, 'afterId')}
        label={t('schedule.add.after')}
        options={[FIRST, ...processes.map(({ id }) => id)]}
        labelOf={placeLabel}
      />
    </FormSheet>
  );
}
