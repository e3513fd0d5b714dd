import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { samplePhoto } from '../../../../../e2e/support/samplePhoto';

interface Disk {
  read(uri: string): Uint8Array;
  /** Writes to the purgeable cache, and gives the file's address. */
  writeToCache(name: string, bytes: Uint8Array): string;
}

const SHOT = { width: 2400, height: 1800 };

/** The camera, the photo library and the image manipulator, on real pixels. */
export class Photos {
  allowsCamera = true;
  /** How many photos the user chooses next in the library. With 0, either source is cancelled. */
  chosenCount = 1;
  /** Chosen in place of a photograph. */
  png?: Uint8Array;
  private isCameraGranted = false;
  private endApp?: () => void;
  private keepsResult = false;
  private pendingResult: unknown = null;

  constructor(private readonly disk: Disk) {}

  /** The next pick is never answered: `kill` runs instead. Android keeps the result only if its process lives. */
  interruptNextPick(kill: () => void, ended: 'activity' | 'process') {
    this.keepsResult = ended === 'activity';
    return new Promise<void>((resolve) => (this.endApp = resolve)).then(kill);
  }

  nativeModules() {
    const cameraStatus = async () => {
      const granted = this.isCameraGranted;
      return { granted, status: granted ? 'granted' : 'denied', canAskAgain: this.allowsCamera };
    };
    return {
      ExponentImagePicker: {
        ...(process.env.EXPO_OS === 'android' && {
          getPendingResultAsync: async () => {
            const result = this.pendingResult;
            this.pendingResult = null;
            return result;
          },
        }),
        getCameraPermissionsAsync: cameraStatus,
        requestCameraPermissionsAsync: () => {
          this.isCameraGranted = this.allowsCamera;
          return cameraStatus();
        },
        launchCameraAsync: async () => {
          if (!this.isCameraGranted) throw new Error('Missing camera permission');
          return this.choose(1);
        },
        // A `selectionLimit` of 0 means no limit.
        launchImageLibraryAsync: ({ allowsMultipleSelection = false, selectionLimit = 0 }) =>
          this.choose(allowsMultipleSelection ? selectionLimit || Infinity : 1),
      },
      ExpoImageManipulator: { manipulate: (uri: string) => this.manipulate(uri) },
    };
  }

  private async choose(limit: number) {
    const shoot = async (_: unknown, index: number) => {
      const name = `ImagePicker/${randomUUID()}.${this.png ? 'png' : 'jpeg'}`;
      const uri = this.disk.writeToCache(name, this.png ?? (await samplePhoto(index, SHOT)));
      return { uri, type: 'image', ...SHOT };
    };
    const assets = await Promise.all(
      Array.from({ length: Math.min(limit, this.chosenCount) }, shoot),
    );
    const result =
      assets.length > 0 ? { canceled: false, assets } : { canceled: true, assets: null };
    if (!this.endApp) return result;
    this.pendingResult = this.keepsResult ? result : null;
    this.endApp();
    this.endApp = undefined;
    return new Promise(() => {});
  }

  private manipulate(uri: string) {
    const image = sharp(Buffer.from(this.disk.read(uri)));
    const context = {
      release() {},
      resize({ width, height }: { width?: number; height?: number }) {
        image.resize(width, height, { fit: 'fill' });
        return context;
      },
      renderAsync: async () => {
        const { data, info } = await image.raw().toBuffer({ resolveWithObject: true });
        const size = { width: info.width, height: info.height };
        // As on Android, a JPEG turns what is transparent black.
        const saveAsync = async ({ format }: { format: 'jpeg' | 'png' | 'webp' }) => {
          const bytes = await sharp(data, { raw: info }).toFormat(format).toBuffer();
          return {
            ...size,
            uri: this.disk.writeToCache(`ImageManipulator/${randomUUID()}`, bytes),
          };
        };
        return { ...size, saveAsync, release() {} };
      },
    };
    return context;
  }
}
