/** With the files to itself, SQLite need not check them for others' changes at every edit. */
export const LOCKING_MODE = 'EXCLUSIVE';

/** A reloaded page waits this long for the one that it replaces. */
const GRACE_MS = 700;

let lock: Promise<void> | undefined;

/** Only one tab can have the database's files. It keeps them until it is closed. */
export async function lockDatabase(onWaiting: () => void): Promise<void> {
  lock ??= new Promise((granted, failed) => {
    const holdForGood = (): Promise<never> => new Promise(() => granted());
    navigator.locks.request('chagok-database', holdForGood).catch(failed);
  });
  const timer = setTimeout(onWaiting, GRACE_MS);
  await lock.finally(() => clearTimeout(timer));
}
