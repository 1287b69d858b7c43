export { createDiskFileStore } from './disk-file-store';
export type { FileStore } from './file-store';
export { createS3FileStore } from './s3-file-store';
export { s3SettingsSchema } from './s3-settings';
export { withTemporaryFile } from './temporary-file';
