import type { ImagePickerAsset } from 'expo-image-picker';

// A browser's picker leaves no files behind.
export function originalsSince(_time: number): ImagePickerAsset[] {
  return [];
}

export function eraseOriginals(): void {}
