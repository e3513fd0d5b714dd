import { randomUUID } from 'node:crypto';
import { PlainError } from '../PlainError';
import { photoFileName } from '../services/photoTrash';
import type { Storage } from './openStorage';

// The database names one file, and the store that holds that file is its photo store.

const PHOTOS_SAMPLED = 20;

async function holdsNewestPhotos({ db, files }: Storage): Promise<boolean> {
  const photos = await db
    .selectFrom('photos')
    .select('fileKey')
    .orderBy('touchedAt', 'desc')
    .limit(PHOTOS_SAMPLED)
    .execute();
  const found = await Promise.all(
    photos.map(({ fileKey }) => files.get(photoFileName(fileKey, 'thumb'))),
  );
  return photos.length > 0 && found.every(Boolean);
}

/** The file is written before it is named, so instances that start together find it. */
async function nameMarker({ db, files }: Storage): Promise<void> {
  const marker = `store-${randomUUID()}`;
  const isNew = !(await db.selectFrom('photos').select('id').limit(1).executeTakeFirst());
  if (isNew) await files.put(marker, Buffer.alloc(0));
  await db
    .insertInto('photoStore')
    .values({ id: 1, marker })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Refuses a photo store other than the one that the database's other instances use. */
export async function requireSharedPhotos(storage: Storage): Promise<void> {
  const { db, files } = storage;
  const named = db.selectFrom('photoStore').select('marker');
  if (!(await named.executeTakeFirst())) await nameMarker(storage);
  const { marker } = await named.executeTakeFirstOrThrow();
  if (await files.get(marker)) return;
  // The photos are older than the marker, or were moved here.
  if (await holdsNewestPhotos(storage)) return files.put(marker, Buffer.alloc(0));
  throw new PlainError(
    'The database at DATABASE_URL keeps its photos elsewhere, and photos stored here would be lost to its other instances. ' +
      'Give every instance the same S3_BUCKET, or one shared DATA_DIR. ' +
      `If this is the right place, create the empty file ${marker} in the bucket, or in DATA_DIR/photos/st.`,
  );
}
