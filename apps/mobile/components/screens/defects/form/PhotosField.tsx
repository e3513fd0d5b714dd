import { LIMITS, photoPathOf } from '@chagok/contract';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { layout } from '@/components/ui/layout';
import {
  keepPicked,
  type PhotoProblem,
  type PhotoSource,
  pickPhotos,
} from '@/lib/photos/pickPhotos';
import { PhotoGrid } from './PhotoGrid';

const PHOTO_LIMITS = {
  limit: LIMITS.photosPerDefect,
  megabytes: LIMITS.photoBytes / 1024 ** 2,
  megapixels: LIMITS.photoPixels / 1e6,
};

interface Props {
  paths: string[];
  error?: string;
  isPreparing: boolean;
  /** The camera or the library is about to cover the app. */
  onLeave: () => void;
  onPreparing: (isPreparing: boolean) => void;
  onAdd: (paths: string[]) => void;
  onRemove: (path: string) => void;
}

export function PhotosField(props: Props): ReactNode {
  const { paths, error, isPreparing, onLeave, onPreparing, onAdd, onRemove } = props;
  const { t } = useTranslation();
  const [problems, setProblems] = useState<PhotoProblem[]>([]);
  const room = LIMITS.photosPerDefect - paths.length;

  const pick = (source: PhotoSource): Promise<void> =>
    pickPhotos(source, room).then(async (picked) => {
      if (picked.assets.length === 0 && !picked.problem) return;
      onPreparing(true);
      const kept = await keepPicked(picked, room);
      if (kept.ids.length > 0) onAdd(kept.ids.map(photoPathOf));
      setProblems(kept.problems);
      onPreparing(false);
    });
  const finishInterruptedPick = useEffectEvent(() => pick('interrupted'));
  useEffect(() => void finishInterruptedPick(), []);

  return (
    <FieldFrame
      label={t('defects.photos.label', { count: paths.length, limit: LIMITS.photosPerDefect })}
      hint={isPreparing ? t('defects.photos.preparing') : undefined}
      error={error}
    >
      <View style={layout.stack}>
        {paths.length > 0 ? <PhotoGrid paths={paths} onRemove={onRemove} /> : null}
        {room > 0 ? (
          <View style={layout.wrap}>
            {(['camera', 'library'] as const).map((source) => (
              <Button
                key={source}
                kind="outlined"
                icon={source === 'camera' ? 'camera-outline' : 'images-outline'}
                label={t(`defects.photos.${source}`)}
                disabled={isPreparing}
                onPress={() => {
                  onLeave();
                  void pick(source);
                }}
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
