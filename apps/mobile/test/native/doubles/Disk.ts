import path from 'node:path';

const PACKAGE_DIR = path.dirname(require.resolve('expo-file-system/package.json'));

/** Expo's own in-memory file system, held here so that files outlive a restart of the app. */
export class Disk {
  readonly nativeModule = jest.requireActual(path.join(PACKAGE_DIR, 'mocks/FileSystem'));
  private readonly writtenAt = new Map<string, number>();

  constructor() {
    this.nativeModule.__resetMockFileSystem();
    const { writtenAt } = this;
    // Expo's double counts writes for a clock, and gives no address for other apps.
    Object.defineProperties(this.nativeModule.FileSystemFile.prototype, {
      lastModified: {
        configurable: true,
        get() {
          return writtenAt.get(this.uri);
        },
      },
      contentUri: {
        configurable: true,
        get() {
          return this.uri.replace('file:', 'content:');
        },
      },
    });
  }

  /** The address of every file that the app has, outside its database. */
  files(
    folders = [this.nativeModule.documentDirectory, this.nativeModule.cacheDirectory],
  ): string[] {
    return folders
      .flatMap((uri) => new this.nativeModule.FileSystemDirectory(uri).listAsRecords())
      .flatMap(({ uri, isDirectory }) => (isDirectory ? this.files([uri]) : [uri]));
  }

  /** As another Android app reads a file. Android refuses it a `file:` address. */
  readContent = (uri: string) => {
    if (!uri.startsWith('content:')) throw new Error('FileUriExposedException');
    return this.read(uri.replace('content:', 'file:'));
  };

  read = (uri: string): Uint8Array => new this.nativeModule.FileSystemFile(uri).bytesSync();

  writeToCache(name: string, bytes: Uint8Array, time = Date.now()) {
    const uri = this.nativeModule.cacheDirectory + name;
    const folder = new this.nativeModule.FileSystemDirectory(uri.slice(0, uri.lastIndexOf('/')));
    folder.create({ intermediates: true, idempotent: true });
    new this.nativeModule.FileSystemFile(uri).write(bytes);
    this.writtenAt.set(uri, time);
    return uri;
  }

  /** The system may empty the cache folder whenever the app is not running. */
  purgeCache() {
    const cache = new this.nativeModule.FileSystemDirectory(this.nativeModule.cacheDirectory);
    cache.delete();
    cache.create({ intermediates: true });
  }
}
