import { pickFields, type Plan, planDetailsSchema } from '@chagok/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormSheet } from '@/components/ui/FormSheet';
import { TextField } from '@/components/ui/TextField';
import { changedFields } from '@/lib/forms/changedFields';
import { typedText } from '@/lib/forms/typedSchemas';
import { useField } from '@/lib/forms/useField';
import { useFollowedRecord } from '@/lib/forms/useFollowedRecord';
import { commitFromSheet } from '@/lib/store/commit';
import { useOpenForm } from '@/lib/store/openForms';
import type { FormWrite } from '@/lib/store/write';

const FIELDS = ['address', 'workHours', 'siteContact'] as const;

/** What the notice and the crews' messages say of the site. All of it is optional. */
export function SiteSheet({ plan, onClose }: { plan: Plan; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const [opened] = useState(() => pickFields(plan, FIELDS));
  const { shape } = planDetailsSchema;
  const { control, getValues, resetField, handleSubmit } = useForm({
    resolver: zodResolver(
      z.object({
        address: typedText(t, shape.address),
        workHours: typedText(t, shape.workHours),
        siteContact: typedText(t, shape.siteContact),
      }),
    ),
    defaultValues: opened,
  });
  const { isDirty } = useFormState({ control });
  const seen = useFollowedRecord(
    { getValues, resetField },
    { opened, latest: pickFields(plan, FIELDS), toValues: (site) => site },
  );
  const writesOf = (fields: typeof opened): FormWrite[] => {
    const body = changedFields(seen, fields);
    return body ? [{ type: 'updatePlan', planId: plan.id, body, seen }] : [];
  };
  useOpenForm(() => writesOf(getValues()));

  const save = handleSubmit((fields) => commitFromSheet({ writes: writesOf(fields) }, onClose));
  const texts = (name: (typeof FIELDS)[number]): { label: string; hint: string } => ({
    label: t(`pages.site.${name}`),
    hint: t(`pages.site.${name}Hint`),
  });

  return (
    <FormSheet title={t('pages.site.open')} dirty={isDirty} onSave={save} onClose={onClose}>
      <TextField {...useField(control, 'address')} {...texts('address')} />
      <TextField {...useField(control, 'workHours')} {...texts('workHours')} />
      <TextField {...useField(control, 'siteContact')} {...texts('siteContact')} onSubmit={save} />
    </FormSheet>
  );
}
