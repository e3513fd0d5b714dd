import path from 'node:path';

const PACKAGE_DIR = path.dirname(require.resolve('expo-file-system/package.json'));

/** Expo's own in-memory file system, held here so that files outlive a restart of the app. */
export class Disk {
  readonly nativeModule = jest.requireActual(path.join(PACKAGE_DIR, 'mocks/FileSystem'));

  constructor() {
    this.nativeModule.__resetMockFileSystem();
  }

  read = (uri: string): Uint8Array => new this.nativeModule.FileSystemFile(uri).bytesSync();

  writeToCache(name: string, bytes: Uint8Array) {
    const uri = this.nativeModule.cacheDirectory + name;
    new this.nativeModule.FileSystemFile(uri).write(bytes);
    return uri;
  }

  /** The system may empty the cache folder whenever the app is not running. */
  purgeCache() {
    const cache = new this.nativeModule.FileSystemDirectory(this.nativeModule.cacheDirectory);
    cache.delete();
    cache.create({ intermediates: true });
  }
}
