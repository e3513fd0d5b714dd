import { open } from 'node:fs/promises';
import { join } from 'node:path';
import type { Kysely } from 'kysely';
import pLimit from 'p-limit';
import { z } from 'zod';
import type { Database } from '../database/openDatabase';
import type { PhotoRow, Tables } from '../database/tables';
import { PHOTO_SIZES, photoFileName } from '../services/photoTrash';
import type { FileStore } from '../storage/FileStore';
import { folderStore } from '../storage/folderStore';

// A backup is a folder: a file of JSON lines for each table, the photo files, and a manifest that
// is written last. It names no database, so it restores into either.

export type Row = Record<string, string | number | null>;

/** Each table with its key, parents first. What only this storage needs is left out. */
export const BACKED_UP_TABLES = {
  users: ['id'],
  history: ['userId', 'version'],
  deletedAccounts: ['idHash'],
  sessions: ['tokenHash'],
  writes: ['userId', 'id'],
  tombstones: ['userId', 'kind', 'id'],
  offDays: ['id'],
  plans: ['id'],
  processes: ['id'],
  planItems: ['id'],
  expenses: ['id'],
  defects: ['id'],
  defectPhotos: ['defectId', 'position'],
  shares: ['id'],
  photos: ['id'],
  kakaoUnlinks: ['kakaoId'],
} satisfies {
  [
    Table in Exclude<keyof Tables, 'signIns' | 'photoTrash' | 'photoStore'>
  ]: (keyof Tables[Table])[];
};

export const manifestSchema = z.object({
  format: z.literal(1),
  createdAt: z.string(),
  /** The schema that the rows have. */
  migration: z.string(),
  /** Row counts by table, in the order in which to load them. */
  rows: z.record(z.string().regex(/^\w+$/), z.int()),
  /** Photos whose files could not be copied. Their rows are not restored. */
  goneFileKeys: z.array(z.string()),
  /** Those of them that their owners had not deleted meanwhile. */
  lostFileKeys: z.array(z.string()).default([]),
});

export type Manifest = z.infer<typeof manifestSchema>;

export const manifestFile = (folder: string): string => join(folder, 'manifest.json');
export const rowsFile = (folder: string, table: string): string => join(folder, `${table}.jsonl`);
export const photosOf = (folder: string): FileStore => folderStore(join(folder, 'photos'));

/** A backup may be of an older schema than the one that `Tables` describes. */
export function anySchema(db: Database): Kysely<Record<string, Row>> {
  return db as unknown as Kysely<Record<string, Row>>;
}

export async function* readRows<Shape = Row>(
  folder: string,
  table: string,
): AsyncGenerator<Shape[]> {
  let batch: Shape[] = [];
  for await (const line of (await open(rowsFile(folder, table))).readLines()) {
    batch.push(JSON.parse(line));
    if (batch.length < 200) continue;
    yield batch;
    batch = [];
  }
  if (batch.length > 0) yield batch;
}

/** Copies the files of the backup's photos, and gives the keys of those that `from` lacks whole. */
export async function copyPhotos(
  folder: string,
  from: FileStore,
  to: FileStore,
): Promise<string[]> {
  const missing = new Set<string>();
  for await (const photos of readRows<PhotoRow>(folder, 'photos')) {
    await pLimit(8).map(photos, async ({ fileKey, bytes }) => {
      const names = PHOTO_SIZES.map((size) => photoFileName(fileKey, size));
      const files = await Promise.all(
        names.map(async (name) => ({ name, data: (await from.get(name)) ?? Buffer.alloc(0) })),
      );
      if (files.reduce((sum, { data }) => sum + data.length, 0) !== bytes) missing.add(fileKey);
      else for (const { name, data } of files) await to.put(name, data);
    });
  }
  return [...missing];
}
