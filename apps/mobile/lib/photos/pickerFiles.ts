import { Directory, File, Paths } from 'expo-file-system';
import type { ImagePickerAsset } from 'expo-image-picker';

/** The picker leaves each original here, with its location data. The camera writes here too. */
const folder = (): Directory => new Directory(Paths.cache, 'ImagePicker');

/** Some file systems keep times only to the second or two. */
const CLOCK_SLACK_MS = 2000;

/** What the picker took for a run of the app that was ended before it could be told. */
export function originalsSince(time: number): ImagePickerAsset[] {
  return (folder().exists ? folder().list() : [])
    .filter((entry) => entry instanceof File)
    .filter(({ size, lastModified }) => size > 0 && (lastModified ?? 0) > time - CLOCK_SLACK_MS)
    .map(({ uri, size }) => ({ uri, fileSize: size, width: 0, height: 0 }));
}

export function eraseOriginals(): void {
  if (folder().exists) folder().delete();
}
