import { LIMITS } from '@chagok/contract';
import { randomUUID } from 'expo-crypto';
import * as ImagePicker from 'expo-image-picker';
import { keepPhoto, type PhotoOutcome } from './keepPhoto';
import { eraseOriginals, originalsSince } from './pickerFiles';

export type PhotoSource = 'camera' | 'library';

export type PhotoProblem =
  | Exclude<PhotoOutcome, 'kept'>
  | 'cameraDenied'
  | 'cameraFailed'
  | 'interrupted'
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

/**
 * The outcome of a pick that was open when the app was ended. Android keeps the result if it ended
 * only the activity. If it killed the process, only the camera's file is left.
 */
export async function interruptedPick(since: number): Promise<Picked> {
  const result = await ImagePicker.getPendingResultAsync().catch(() => null);
  const assets = (result && 'assets' in result && result.assets) || originalsSince(since);
  return { assets, problem: assets.length > 0 ? undefined : 'interrupted' };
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
  eraseOriginals();
  return { ids, problems: [...problems] };
}
