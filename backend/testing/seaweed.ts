import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { CreateBucketCommand, ListObjectsV2Command, type S3Client } from '@aws-sdk/client-s3';
import { s3Client, s3Store, type S3Settings } from '../src/storage/s3Store';
import type { Environment } from './chagok';
import { onFreePorts } from './ports';
import { Program } from './Program';

const KEYS = { accessKeyId: 'test', secretAccessKey: 'test-secret' };

const settingsOf = (endpoint: string, bucket = ''): S3Settings => ({
  ...KEYS,
  endpoint,
  bucket,
  region: 'us-east-1',
});
const clientOf = (endpoint: string): S3Client => s3Client(settingsOf(endpoint));

/** Makes an empty bucket, and gives the settings that name it. */
export async function newBucket(
  endpoint: string,
  Bucket = `test-${randomUUID()}`,
): Promise<Environment> {
  await clientOf(endpoint).send(new CreateBucketCommand({ Bucket }));
  return {
    S3_ENDPOINT: endpoint,
    S3_BUCKET: Bucket,
    S3_ACCESS_KEY_ID: KEYS.accessKeyId,
    S3_SECRET_ACCESS_KEY: KEYS.secretAccessKey,
  };
}

/** SeaweedFS makes a bucket's volumes at its first write, which can take seconds. */
export async function warmBucket(endpoint: string, bucket: string): Promise<void> {
  await (await s3Store(settingsOf(endpoint, bucket))).put('ready', Buffer.alloc(100));
}

export async function namesInBucket(endpoint: string, Bucket: string): Promise<string[]> {
  const { Contents = [] } = await clientOf(endpoint).send(new ListObjectsV2Command({ Bucket }));
  return Contents.map(({ Key = '' }) => Key);
}

interface Seaweed {
  endpoint: string;
  stop(): Promise<void>;
}

const PORT_FLAGS = ['s3', 'master', 'volume', 'filer'].flatMap((part) => [
  `${part}.port`,
  `${part}.port.grpc`,
]);

async function startOn(ports: number[]): Promise<Seaweed> {
  const folder = mkdtempSync(join(tmpdir(), 'chagok-seaweed-'));
  const config = join(folder, 's3.json');
  const credentials = [{ accessKey: KEYS.accessKeyId, secretKey: KEYS.secretAccessKey }];
  const identity = { name: 'test', credentials, actions: ['Admin', 'Read', 'Write', 'List'] };
  writeFileSync(config, JSON.stringify({ identities: [identity] }));

  const server = new Program(
    'weed',
    [
      'server',
      `-dir=${folder}`,
      ...['-ip=127.0.0.1', '-ip.bind=127.0.0.1', '-master.telemetry=false'],
      // Each bucket takes volumes of its own, and each test takes a bucket.
      ...['-master.volumeSizeLimitMB=64', '-volume.max=2000'],
      ...['-s3', '-s3.port.iceberg=0', `-s3.config=${config}`],
      ...PORT_FLAGS.map((flag, index) => `-${flag}=${ports[index]}`),
    ],
    { cwd: folder },
  );
  const endpoint = `http://127.0.0.1:${ports[0]}`;
  await server.waitFor(() => newBucket(endpoint, 'ready'));
  await server.waitFor(() => warmBucket(endpoint, 'ready').then(() => true));
  return {
    endpoint,
    async stop() {
      await server.stop();
      rmSync(folder, { recursive: true, force: true });
    },
  };
}

/** Starts a throwaway SeaweedFS, an S3 server, on loopback. */
export function startSeaweed(): Promise<Seaweed> {
  return onFreePorts(PORT_FLAGS.length, startOn);
}
