import { createHash, randomFillSync, randomUUID } from 'node:crypto';

export const crypto = {
  randomUUID: () => randomUUID(),
  getRandomValues: (array: Uint8Array) => randomFillSync(array),
  digestStringAsync: async (
    algorithm: string,
    text: string,
    { encoding }: { encoding: 'hex' | 'base64' },
  ) => createHash(algorithm.replace('-', '')).update(text).digest(encoding),
};
