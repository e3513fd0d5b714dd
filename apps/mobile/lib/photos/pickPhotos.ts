import { LIMITS } from '@chagok/contract';
import { randomUUID } from 'expo-crypto';
import * as ImagePicker from 'expo-image-picker';
import { keepPhoto, type PhotoOutcome } from './keepPhoto';

/** `interrupted` is a pick that was open when Android ended the app. */
export type PhotoSource = 'camera' | 'library' | 'interrupted';

export type PhotoProblem =
  | Exclude<PhotoOutcome, 'kept'>
  | 'cameraDenied'
  | 'cameraFailed'
  | 'libraryFailed'
  | 'tooLarge'
  | 'tooMany';

export interface Picked {
  assets: ImagePicker.ImagePickerAsset[];
  problem?: PhotoProblem;
}

export interface KeptPhotos {
  ids: string[];
  problems: PhotoProblem[];
}

async function launch(source: PhotoSource, room: number): Promise<Picked> {
  if (source === 'interrupted') {
    const result = await ImagePicker.getPendingResultAsync();
    return { assets: (result && 'assets' in result && result.assets) || [] };
  }
  // The system's photo picker needs no permission.
  if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
    return { assets: [], problem: 'cameraDenied' };
  }
  const { assets } =
    source === 'camera'
      ? await ImagePicker.launchCameraAsync({ mediaTypes: 'images' })
      : await ImagePicker.launchImageLibraryAsync({
          mediaTypes: 'images',
          allowsMultipleSelection: true,
          selectionLimit: room,
        });
  return { assets: assets ?? [] };
}

/** Opens the camera or the library. `room` must be at least 1, as the picker takes 0 for "any". */
export function pickPhotos(source: PhotoSource, room: number): Promise<Picked> {
  const problem = source === 'library' ? 'libraryFailed' : 'cameraFailed';
  return launch(source, room).catch(() => ({ assets: [], problem }));
}

/** Keeps the usable ones, one at a time to spare memory. Not every picker heeds the limit. */
export async function keepPicked({ assets, problem }: Picked, room: number): Promise<KeptPhotos> {
  const ids: string[] = [];
  const problems = new Set(problem ? [problem] : []);
  for (const asset of assets) {
    const { width, height, fileSize = 0 } = asset;
    if (ids.length >= room) problems.add('tooMany');
    else if (width * height > LIMITS.photoPixels || fileSize > LIMITS.photoBytes)
      problems.add('tooLarge');
    else {
      const id = randomUUID();
      const outcome = await keepPhoto(id, asset);
      if (outcome === 'kept') ids.push(id);
      else problems.add(outcome);
    }
  }
  return { ids, problems: [...problems] };
}
