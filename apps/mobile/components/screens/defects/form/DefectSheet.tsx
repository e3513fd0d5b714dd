import { DEFECT_STATUSES, DEFECT_TYPES, defectFieldsSchema, photoIdOf } from '@chagok/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useForm, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '@/components/ui/ChoiceField';
import { FormSheet } from '@/components/ui/FormSheet';
import { TextField } from '@/components/ui/TextField';
import { defectCommit } from '@/lib/defects/defectCommit';
import {
  type DefectDraft,
  discardDefectDraft,
  forgetDefectDraft,
  storeDefectDraft,
} from '@/lib/defects/defectDrafts';
import { changedFields } from '@/lib/forms/changedFields';
import { typedText } from '@/lib/forms/typedSchemas';
import { useField } from '@/lib/forms/useField';
import { removePhotoFile } from '@/lib/photos/photoFiles';
import { commit } from '@/lib/store/commit';
import { useAccount } from '@/lib/store/useAccount';
import { PhotosField } from './PhotosField';

const rules = defectFieldsSchema.shape;

interface Props {
  draft: DefectDraft;
  onClose: () => void;
}

export function DefectSheet({ draft, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const userId = useAccount(({ user }) => user.id);
  const [isPreparing, setPreparing] = useState(false);
  const { control, handleSubmit, getValues } = useForm({
    resolver: zodResolver(
      defectFieldsSchema.extend({
        location: typedText(t, rules.location),
        notes: typedText(t, rules.notes),
      }),
    ),
    defaultValues: draft.entry,
  });
  const { isSubmitting } = useFormState({ control });
  const typed = useWatch({ control });
  const photos = useField(control, 'photoPaths');
  const status = useField(control, 'status');
  const { planId, id, isNew, initial } = draft;
  const isDirty = changedFields(initial, { ...initial, ...typed }) !== null;

  const keepDraft = (): void => {
    // This copy is only a safety net. If storage is failing, Save says so.
    storeDefectDraft(userId, { ...draft, entry: getValues() }).catch(() => undefined);
  };
  const followTyping = useEffectEvent(() =>
    isDirty ? keepDraft() : forgetDefectDraft(userId, draft),
  );
  useEffect(() => void followTyping(), [typed]);

  const discard = (): void => {
    void discardDefectDraft(userId, { ...draft, entry: getValues() });
    onClose();
  };
  const save = handleSubmit(async (entry) => {
    if (!(await commit(defectCommit({ ...draft, entry })))) return;
    void forgetDefectDraft(userId, draft);
    onClose();
  });
  const remove = async (): Promise<void> => {
    if (await commit({ writes: [{ type: 'deleteDefect', planId, id }] })) discard();
  };
  const removePhoto = (path: string): void => {
    photos.onChange(photos.value.filter((kept) => kept !== path));
    if (!initial.photoPaths.includes(path)) void removePhotoFile(photoIdOf(path));
  };

  return (
    <FormSheet
      title={t(isNew ? 'defects.add' : 'defects.edit')}
      dirty={isDirty}
      busy={isSubmitting || isPreparing}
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
        isPreparing={isPreparing}
        onLeave={keepDraft}
        onPreparing={setPreparing}
        onAdd={(paths) => photos.onChange([...getValues('photoPaths'), ...paths])}
        onRemove={removePhoto}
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
