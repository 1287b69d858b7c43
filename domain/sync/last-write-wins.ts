import type { Mutation } from './mutation';

/** The last edit of one field. A create leaves none, so defaults never beat edits. */
export interface FieldStamp {
  version: number;
  deviceId: string;
  updatedAtMs: number;
}

export type FieldStamps = Record<string, FieldStamp>;

type Edit = Pick<Mutation, 'deviceId' | 'baseVersion' | 'editedAt'>;

/** A device whose clock runs ahead must not block later edits. */
function getEditTimeMs({ editedAt }: Edit, now: Date): number {
  return Math.min(Date.parse(editedAt), now.getTime());
}

/** Clocks decide only between edits made without sight of each other. */
export function isWinningEdit(
  edit: Edit,
  stamp: FieldStamp | undefined,
  now: Date,
): boolean {
  return (
    stamp === undefined ||
    stamp.version <= edit.baseVersion ||
    stamp.deviceId === edit.deviceId ||
    getEditTimeMs(edit, now) >= stamp.updatedAtMs
  );
}

export function createFieldStamp(
  edit: Edit,
  previous: FieldStamp | undefined,
  version: number,
  now: Date,
): FieldStamp {
  return {
    version,
    deviceId: edit.deviceId,
    updatedAtMs: Math.max(getEditTimeMs(edit, now), previous?.updatedAtMs ?? 0),
  };
}
