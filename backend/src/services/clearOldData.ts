import { DAY, instant } from '../clock';
import type { Context } from './Context';
import { defectsNamingPhoto, trashPhotos, type PhotoFilter } from './photoTrash';
import { bury } from './records';
import { SESSION_IDLE_MS } from './sessions';
import { clearAbandonedUploads } from './uploadFolders';
import { lockAccount, write } from './write';

/** A device that was offline for weeks may still send the defect that names a photo. */
const UNATTACHED_PHOTO_MS = 30 * DAY;
/** Longer than a session, since a signed-out device keeps its queue. */
const WRITE_ID_MS = 365 * DAY;

async function clearExpiredLinks(context: Context): Promise<void> {
  const now = instant(context.clock);
  const owners = await context.db
    .selectFrom('shares')
    .select('userId')
    .distinct()
    .where('expiresAt', '<=', now)
    .execute();
  for (const owner of owners) {
    await write(context, owner, async (write) => {
      const expired = await write.db
        .selectFrom('shares')
        .select('id')
        .where('userId', '=', owner.userId)
        .where('expiresAt', '<=', now)
        .execute();
      await bury(
        write,
        'share',
        expired.map(({ id }) => id),
      );
    });
  }
}

async function clearUnattachedPhotos({ db, clock }: Context): Promise<void> {
  const isAbandoned: PhotoFilter = (eb) =>
    eb.and([
      eb('touchedAt', '<', instant(clock, -UNATTACHED_PHOTO_MS)),
      eb.not(eb.exists(defectsNamingPhoto(eb))),
    ]);
  const owners = await db
    .selectFrom('photos')
    .select('userId')
    .distinct()
    .where(isAbandoned)
    .execute();
  for (const { userId } of owners) {
    await db.transaction().execute(async (trx) => {
      await lockAccount(trx, userId);
      await trashPhotos(trx, instant(clock), (eb) =>
        eb.and([eb('userId', '=', userId), isAbandoned(eb)]),
      );
    });
  }
}

export async function clearOldData(context: Context): Promise<void> {
  const { db, clock } = context;
  await db.deleteFrom('signIns').where('expiresAt', '<=', instant(clock)).execute();
  await db.deleteFrom('sessions').where('usedAt', '<', instant(clock, -SESSION_IDLE_MS)).execute();
  await db.deleteFrom('writes').where('createdAt', '<', instant(clock, -WRITE_ID_MS)).execute();
  await clearExpiredLinks(context);
  await clearUnattachedPhotos(context);
  await clearAbandonedUploads();
}
