import type { Endpoint } from '@tender-finder/domain/api';
import { UserFacingError } from '../api/errors';

/** The `upload` of the endpoint that will receive the file. */
export type SizeLimit = NonNullable<Endpoint['upload']>;

export interface PickedFile {
  name: string;
  content: Uint8Array<ArrayBuffer>;
}

/** Each method resolves to undefined when the user cancels, and rejects past `limit`. */
export interface FilePicker {
  pickFile: (
    contentTypes: string[],
    limit: SizeLimit,
  ) => Promise<PickedFile | undefined>;
  /** Phones only: a mobile browser's file dialog already offers photos and the camera. */
  pickPhoto?: (
    source: 'camera' | 'library',
    limit: SizeLimit,
  ) => Promise<PickedFile | undefined>;
}

/** Checked before reading, so that an oversized file never enters memory. */
export function assertFileSize(
  sizeBytes: number,
  { maxBytes, tooLargeProblem }: SizeLimit,
): void {
  if (sizeBytes > maxBytes)
    throw new UserFacingError(
      `sizeBytes ${sizeBytes} exceeds maxBytes ${maxBytes}`,
      tooLargeProblem.message,
    );
}
