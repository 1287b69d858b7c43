import { z } from 'zod';
import { httpUrlSchema, requiredText } from '../setting-schemas';

export const s3SettingsSchema = z
  .object({
    S3_ENDPOINT: httpUrlSchema,
    S3_REGION: z.string().default('us-east-1'),
    S3_BUCKET: requiredText,
    S3_ACCESS_KEY_ID: requiredText,
    S3_SECRET_ACCESS_KEY: requiredText,
  })
  .transform((settings) => ({
    endpoint: settings.S3_ENDPOINT,
    region: settings.S3_REGION,
    bucket: settings.S3_BUCKET,
    accessKeyId: settings.S3_ACCESS_KEY_ID,
    secretAccessKey: settings.S3_SECRET_ACCESS_KEY,
  }));
export type S3Options = z.output<typeof s3SettingsSchema>;
