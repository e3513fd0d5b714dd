import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { inject, onTestFinished } from 'vitest';
import { newDatabase } from '../../testing/postgres';
import { namesInBucket, newBucket } from '../../testing/seaweed';

export function tempFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'chagok-test-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** Settings for empty storage: PostgreSQL and S3 under `npm run test:services`, else a folder. */
export async function newStorage() {
  const services = inject('services');
  return {
    DATA_DIR: tempFolder(),
    ...(services && {
      DATABASE_URL: await newDatabase(services.postgres),
      ...(await newBucket(services.s3)),
    }),
  };
}

export async function photoFilesIn(storage) {
  const names = storage.S3_BUCKET
    ? await namesInBucket(storage.S3_ENDPOINT, storage.S3_BUCKET)
    : readdirSync(join(storage.DATA_DIR, 'photos'), { recursive: true });
  return names.filter((name) => name.endsWith('.jpg'));
}

/** Every row of every table, in a fixed order. */
export async function allRows(db) {
  const tables = await db.introspection.getTables();
  const rows = {};
  for (const { name } of tables) {
    const unordered = await db.selectFrom(name).selectAll().execute();
    rows[name] = unordered.map((row) => JSON.stringify(row)).sort();
  }
  return rows;
}
