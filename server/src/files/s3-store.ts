import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import type { Readable } from 'node:stream';

import { S3 } from '@aws-sdk/client-s3';

import type { Settings } from '../settings';

import type { FileStore } from './file-store';

type S3Settings = Pick<Settings, keyof Settings & `S3_${string}`>;

export function createS3Store(settings: S3Settings): FileStore {
  const Bucket = settings.S3_BUCKET;
  const s3 = new S3({
    endpoint: settings.S3_ENDPOINT,
    region: settings.S3_REGION,
    credentials: {
      accessKeyId: settings.S3_ACCESS_KEY_ID ?? '',
      secretAccessKey: settings.S3_SECRET_ACCESS_KEY ?? '',
    },
    forcePathStyle: true,
    // Many S3-compatible servers do not know the newer checksums.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    requestHandler: {
      connectionTimeout: 5_000,
      socketTimeout: 120_000,
      // Each download holds a socket for as long as its phone takes, so the default 50 would queue.
      httpAgent: { maxSockets: Infinity },
      httpsAgent: { maxSockets: Infinity },
    },
  });

  return {
    async put(Key, path) {
      const { size } = await stat(path);
      const Body = createReadStream(path);
      await s3.putObject({ Bucket, Key, Body, ContentLength: size }).finally(() => Body.destroy());
    },

    async read(Key, range) {
      const Range = range && `bytes=${range.start}-${range.end}`;
      const { Body } = await s3.getObject({ Bucket, Key, Range });
      return Body as Readable;
    },

    async remove(Key) {
      await s3.deleteObject({ Bucket, Key });
    },
  };
}
