import { LIMITS, photoPathOf } from '@chagok/contract';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FieldFrame, type FieldProps } from '@/components/ui/FieldFrame';
import { layout } from '@/components/ui/layout';
import { View } from '@/components/ui/View';
import { dismissToast, showUndoToast } from '@/lib/feedback/toast';
import {
  interruptedPick,
  keepPicked,
  type PhotoProblem,
  type PhotoSource,
  type Picked,
  pickPhotos,
} from '@/lib/photos/pickPhotos';
import { PhotoGrid } from './PhotoGrid';

const PHOTO_LIMITS = {
  limit: LIMITS.photosPerDefect,
  megabytes: LIMITS.photoBytes / 1024 ** 2,
  megapixels: LIMITS.photoPixels / 1e6,
};

interface Props extends Pick<FieldProps, 'error' | 'frameRef'> {
  paths: string[];
  isPreparing: boolean;
  /** When the pick began that was open as the app was ended, if one was. */
  interruptedSince?: number;
  /** The camera or the library covers the app now, or no longer. */
  onPicking: (isPicking: boolean) => void;
  onPreparing: (isPreparing: boolean) => void;
  onChange: (change: (paths: string[]) => string[]) => void;
}

export function PhotosField(props: Props): ReactNode {
  const { paths, error, frameRef, isPreparing, interruptedSince } = props;
  const { onPicking, onPreparing, onChange } = props;
  const { t } = useTranslation();
  const [problems, setProblems] = useState<PhotoProblem[]>([]);
  const [undoToast, setUndoToast] = useState<number>();
  const room = LIMITS.photosPerDefect - paths.length;

  const add = async (picked: Picked): Promise<void> => {
    onPreparing(true);
    const kept = await keepPicked(picked, room);
    if (kept.ids.length > 0) onChange((shown) => [...shown, ...kept.ids.map(photoPathOf)]);
    setProblems(kept.problems);
    onPreparing(false);
    onPicking(false);
  };
  const pick = (source: PhotoSource): void => {
    // New photos may take the place to which the removed one would return.
    setUndoToast(undefined);
    onPicking(true);
    void pickPhotos(source, room).then(add);
  };
  const addLatest = useEffectEvent(add);
  useEffect(() => {
    if (interruptedSince)
      void interruptedPick(interruptedSince).then((picked) => addLatest(picked));
  }, [interruptedSince]);

  const remove = (path: string): void => {
    const at = paths.indexOf(path);
    onChange((shown) => shown.filter((kept) => kept !== path));
    const undo = (): void => onChange((shown) => [...shown.slice(0, at), path, ...shown.slice(at)]);
    setUndoToast(showUndoToast(t('defects.photos.removed'), undo));
  };
  useEffect(
    () => (undoToast === undefined ? undefined : () => dismissToast(undoToast)),
    [undoToast],
  );

  return (
    <FieldFrame
      label={t('defects.photos.label', { count: paths.length, limit: LIMITS.photosPerDefect })}
      hint={isPreparing ? t('defects.photos.preparing') : undefined}
      error={error}
      frameRef={frameRef}
    >
      <View style={layout.stack}>
        {paths.length > 0 ? <PhotoGrid paths={paths} onRemove={remove} /> : null}
        {room > 0 ? (
          <View style={layout.wrap}>
            {(['camera', 'library'] as const).map((source) => (
              <Button
                key={source}
                kind="outlined"
                icon={source === 'camera' ? 'camera-outline' : 'images-outline'}
                label={t(`defects.photos.${source}`)}
                disabled={isPreparing}
                onPress={() => pick(source)}
                style={styles.source}
              />
            ))}
          </View>
        ) : null}
        {problems.map((problem) => (
          <View key={problem} role="alert">
            <Banner tone="caution" text={t(`defects.photos.problems.${problem}`, PHOTO_LIMITS)}>
              {problem === 'cameraDenied' ? (
                <Button
                  kind="text"
                  label={t('settings.enableInSystem')}
                  onPress={() => Linking.openSettings()}
                />
              ) : null}
            </Banner>
          </View>
        ))}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ source: { flexGrow: 1, maxWidth: '100%' } });
