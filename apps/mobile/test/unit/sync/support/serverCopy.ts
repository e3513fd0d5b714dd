import type { Api } from '@chagok/backend';

/** Parents first. */
const TABLES = [
  'history',
  'sessions',
  'writes',
  'tombstones',
  'offDays',
  'plans',
  'processes',
  'planItems',
  'expenses',
  'defects',
  'defectPhotos',
  'shares',
  'photos',
] as const;

/** As a server that is restored to before the account was made. */
export async function forgetAccount({ context }: Api, userId: string) {
  await context.db.deleteFrom('users').where('id', '=', userId).execute();
}

/** Copies an account's rows and files, as a folder copy or `pg_dump` does. Gives the way back. */
export async function copyAccount(api: Api, userId: string) {
  const { db, files } = api.context;
  const users = await db.selectFrom('users').selectAll().where('id', '=', userId).execute();
  const tables = await Promise.all(
    TABLES.map((table) => db.selectFrom(table).selectAll().where('userId', '=', userId).execute()),
  );
  const names = (tables.at(-1) as { fileKey: string }[]).flatMap(({ fileKey }) =>
    ['full', 'thumb'].map((size) => `${fileKey.slice(0, 2)}/${fileKey}.${size}.jpg`),
  );
  const photos = await Promise.all(names.map((name) => files.get(name)));

  return async () => {
    await forgetAccount(api, userId);
    await db.insertInto('users').values(users).execute();
    for (const [index, rows] of tables.entries()) {
      if (rows.length > 0) await db.insertInto(TABLES[index]).values(rows).execute();
    }
    for (const [index, name] of names.entries()) await files.put(name, photos[index]!);
  };
}
