import { STATUS_CODES } from 'node:http';
import {
  DeleteObjectCommand,
  GetObjectCommand,
  HeadBucketCommand,
  NoSuchKey,
  PutObjectCommand,
  S3Client,
  S3ServiceException,
} from '@aws-sdk/client-s3';
import type { FileStore } from './FileStore';

export interface S3Settings {
  bucket: string;
  region: string;
  /** Absent for Amazon's own S3. */
  endpoint?: string;
  accessKeyId: string;
  secretAccessKey: string;
}

// The SDK is pinned to a release that supports Node 20, so its warning about later ones is noise.
process.env.AWS_SDK_JS_NODE_VERSION_SUPPORT_WARNING_DISABLED = 'true';

export function s3Client({ region, endpoint, accessKeyId, secretAccessKey }: S3Settings): S3Client {
  return new S3Client({
    region,
    endpoint,
    forcePathStyle: endpoint !== undefined,
    // With explicit keys the SDK never asks a metadata service for any.
    credentials: { accessKeyId, secretAccessKey },
    // Several S3-compatible stores refuse the checksums that the SDK adds by default.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    requestHandler: { connectionTimeout: 5_000, socketTimeout: 20_000 },
  });
}

/** Opens the bucket, and fails if it cannot be reached with these keys. */
export async function s3Store(settings: S3Settings): Promise<FileStore> {
  const client = s3Client(settings);
  const Bucket = settings.bucket;
  await client.send(new HeadBucketCommand({ Bucket })).catch((error: unknown) => {
    if (!(error instanceof S3ServiceException)) throw error;
    // An answer to HEAD has no body, so the SDK's own message says nothing.
    const status = error.$metadata.httpStatusCode ?? 0;
    throw new Error(`${status} ${STATUS_CODES[status]}`);
  });
  return {
    async put(Key, Body) {
      await client.send(new PutObjectCommand({ Bucket, Key, Body, ContentType: 'image/jpeg' }));
    },
    async get(Key) {
      try {
        const { Body } = await client.send(new GetObjectCommand({ Bucket, Key }));
        return Body && Buffer.from(await Body.transformToByteArray());
      } catch (error) {
        if (error instanceof NoSuchKey) return undefined;
        throw error;
      }
    },
    async remove(Key) {
      await client.send(new DeleteObjectCommand({ Bucket, Key }));
    },
  };
}
