import type { Settings } from '../settings';
import type { FileStore } from './fileStore';

export async function s3Store(settings: Settings): Promise<FileStore> {
  // Loaded on demand: the SDK is large, and a server that stores in a folder never needs it.
  const { S3 } = await import('@aws-sdk/client-s3');
  const Bucket = settings.S3_BUCKET;
  const s3 = new S3({
    endpoint: settings.S3_ENDPOINT,
    region: settings.S3_REGION,
    credentials: {
      accessKeyId: settings.S3_ACCESS_KEY_ID ?? '',
      secretAccessKey: settings.S3_SECRET_ACCESS_KEY ?? '',
    },
    forcePathStyle: true,
    requestChecksumCalculation: 'WHEN_REQUIRED',
    requestHandler: { connectionTimeout: 5000, socketTimeout: 30_000 },
  });
  return {
    put: async (Key, Body) => {
      await s3.putObject({ Bucket, Key, Body });
    },
    get: async (Key) => {
      const { Body } = await s3.getObject({ Bucket, Key });
      if (!Body) throw new Error('The file store answered with no content.');
      return Buffer.from(await Body.transformToByteArray());
    },
    remove: async (Key) => {
      await s3.deleteObject({ Bucket, Key });
    },
  };
}
