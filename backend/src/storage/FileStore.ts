/** Where photo files live. Names are made by the server and never come from a request. */
export interface FileStore {
  /** Resolves once the bytes would survive a power cut. */
  put(name: string, bytes: Buffer): Promise<void>;
  get(name: string): Promise<Buffer | undefined>;
  /** Removing a missing file is no error. */
  remove(name: string): Promise<void>;
}
