import type { Readable } from 'node:stream';
import {
  DeleteObjectCommand,
  GetObjectCommand,
  NoSuchKey,
  PutObjectCommand,
  S3Client,
} from '@aws-sdk/client-s3';
import { SECOND_MS } from '@tender-finder/domain/time';
import type { FileStore } from './file-store';
import type { S3Options } from './s3-settings';
import { withTemporaryFile } from './temporary-file';

const CONNECTION_TIMEOUT_MS = 5 * SECOND_MS;
const IDLE_TIMEOUT_MS = 30 * SECOND_MS;

export function createS3FileStore({
  endpoint,
  region,
  bucket,
  accessKeyId,
  secretAccessKey,
}: S3Options): FileStore {
  const client = new S3Client({
    // With these four given, the SDK consults neither its credential chain nor
    // instance metadata.
    endpoint,
    region,
    credentials: { accessKeyId, secretAccessKey },
    defaultsMode: 'standard',
    forcePathStyle: true,
    // Many S3-compatible servers reject the SDK's default trailing checksums.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    // A stream cannot be sent twice. Devices and jobs do their own retrying.
    maxAttempts: 1,
    requestHandler: {
      connectionTimeout: CONNECTION_TIMEOUT_MS,
      socketTimeout: IDLE_TIMEOUT_MS,
    },
  });

  return {
    // S3 needs the length first, and an upload's is known only at its end.
    write: (key, content) =>
      withTemporaryFile(content, async (file) => {
        const { size } = await file.stat();
        await client.send(
          new PutObjectCommand({
            Bucket: bucket,
            Key: key,
            ContentLength: size,
            Body: file.createReadStream({ start: 0 }),
          }),
        );
      }),
    async read(key) {
      try {
        const { Body } = await client.send(
          new GetObjectCommand({ Bucket: bucket, Key: key }),
        );
        return Body as Readable;
      } catch (error) {
        if (error instanceof NoSuchKey) return undefined;
        throw error;
      }
    },
    async remove(key) {
      await client.send(new DeleteObjectCommand({ Bucket: bucket, Key: key }));
    },
  };
}
