import { DEFECT_STATUSES, DEFECT_TYPES, defectFieldsSchema, photoIdOf } from '@chagok/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '@/components/ui/ChoiceField';
import { FormSheet } from '@/components/ui/FormSheet';
import { TextField } from '@/components/ui/TextField';
import { type DefectEntry, type DefectForm, defectWrites, entryOf } from '@/lib/defects/defectForm';
import {
  discardDefectForm,
  forgetDefectForm,
  storeDefectForm,
} from '@/lib/defects/storedDefectForms';
import { changedFields } from '@/lib/forms/changedFields';
import { typedText } from '@/lib/forms/typedSchemas';
import { useField } from '@/lib/forms/useField';
import { useFollowedRecord } from '@/lib/forms/useFollowedRecord';
import { commit } from '@/lib/store/commit';
import { useOpenForm } from '@/lib/store/openForms';
import { useAccount } from '@/lib/store/useAccount';
import { PhotosField } from './PhotosField';

const rules = defectFieldsSchema.shape;

interface Props {
  opened: DefectForm;
  /** The defect as it is stored now. */
  latest: DefectEntry | undefined;
  onClose: () => void;
}

export function DefectSheet({ opened, latest, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { planId, id, isNew } = opened;
  const userId = useAccount(({ user }) => user.id);
  const [isPreparing, setPreparing] = useState(false);
  const [pickingSince, setPickingSince] = useState(opened.pickingSince);
  const [pickedIds, setPickedIds] = useState(opened.droppedIds ?? []);
  const { control, handleSubmit, getValues, resetField } = useForm({
    resolver: zodResolver(
      defectFieldsSchema.extend({
        location: typedText(t, rules.location),
        notes: typedText(t, rules.notes),
      }),
    ),
    defaultValues: opened.entry,
  });
  const typed = useWatch({ control });
  const photos = useField(control, 'photoPaths');
  const status = useField(control, 'status');
  const initial = useFollowedRecord(
    { getValues, resetField },
    { opened: opened.initial, latest, toValues: entryOf },
  );
  const isDirty = changedFields(initial, { ...initial, ...typed }) !== null;

  const formOf = (entry = getValues()): DefectForm => {
    const shownIds = entry.photoPaths.map(photoIdOf);
    const droppedIds = pickedIds.filter((picked) => !shownIds.includes(picked));
    return { planId, id, isNew, initial, entry, droppedIds, pickingSince };
  };
  const keep = useEffectEvent(() =>
    isDirty || pickingSince || pickedIds.length > 0
      ? storeDefectForm(userId, formOf())
      : forgetDefectForm(userId, formOf()),
  );
  // This copy is only a safety net. If storage is failing, Save says so.
  useEffect(() => void keep().catch(() => undefined), [typed, initial, pickingSince]);
  useOpenForm(() => defectWrites(formOf()));

  const discard = (): void => {
    void discardDefectForm(userId, formOf());
    onClose();
  };
  const save = handleSubmit(async (entry) => {
    if (!(await commit({ writes: defectWrites(formOf(entry)) }))) return;
    void forgetDefectForm(userId, formOf(entry));
    onClose();
  });
  const remove = async (): Promise<void> => {
    if (await commit({ writes: [{ type: 'deleteDefect', planId, id, seen: initial }] })) discard();
  };
  const changePhotos = (change: (paths: string[]) => string[]): void => {
    const before = getValues('photoPaths');
    const own = before.filter((path) => !initial.photoPaths.includes(path)).map(photoIdOf);
    setPickedIds((ids) => [...new Set([...ids, ...own])]);
    photos.onChange(change(before));
  };

  return (
    <FormSheet
      title={t(isNew ? 'defects.add' : 'defects.edit')}
      dirty={isDirty}
      busy={isPreparing}
      onSave={save}
      onClose={discard}
      deletion={
        isNew
          ? undefined
          : {
              title: t('defects.deleteTitle'),
              message: t('defects.deleteMessage'),
              onConfirm: remove,
            }
      }
    >
      <PhotosField
        paths={photos.value}
        error={photos.error && t('defects.photos.required')}
        frameRef={photos.frameRef}
        isPreparing={isPreparing}
        interruptedSince={opened.pickingSince}
        onPicking={(isPicking) => setPickingSince(isPicking ? Date.now() : undefined)}
        onPreparing={setPreparing}
        onChange={changePhotos}
      />
      {isNew ? null : (
        <ChoiceField
          {...status}
          label={t('defects.status')}
          options={DEFECT_STATUSES}
          labelOf={(option) => t(`defects.statuses.${option}`)}
        />
      )}
      <ChoiceField
        {...useField(control, 'type')}
        label={t('defects.type')}
        options={DEFECT_TYPES}
        labelOf={(type) => t(`defects.types.${type}`)}
      />
      <TextField
        {...useField(control, 'location')}
        label={t('defects.location')}
        hint={typed.location ? undefined : t('defects.locationHint')}
      />
      <TextField {...useField(control, 'notes')} label={t('defects.notes')} multiline />
    </FormSheet>
  );
}
