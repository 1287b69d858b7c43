import type {
  TenderAttachment,
  TenderItem,
} from '@tender-finder/domain/tenders';
import type { Instant } from '@tender-finder/domain/time';
import type { Database } from '../../platform/database';
import type { HeaderChange, RowDifference, StoredTender } from '../tenders';

export interface TenderChange {
  /** Its `itemCount` is null when the items are being loaded for the first time. */
  before: StoredTender;
  after: StoredTender;
  items: RowDifference<TenderItem>;
  /** Empty when the attachments are being loaded for the first time. */
  newAttachments: TenderAttachment[];
}

export interface IngestRun {
  id: number;
  startedAt: Instant;
  endedAt: Instant;
  /** False when a list could not be read to its end. */
  isComplete: boolean;
}

/**
 * How other features follow ingest. Each method runs inside ingest's
 * transaction `tx`, so its writes commit with the change, exactly once.
 */
export interface IngestListener {
  /** Tenders that are new, or that have new items. */
  onTendersStored?(tx: Database, tenders: StoredTender[]): Promise<void>;
  /** Known tenders whose header, items or attachments changed. */
  onTendersChanged?(tx: Database, changes: TenderChange[]): Promise<void>;
  /** Closes the batch of all that was stored since the previous run ended. */
  onRunEnded?(tx: Database, run: IngestRun): Promise<void>;
  /**
   * Returns those of `controlNumbers` that users track. Their details load
   * first and also after closing, and they are never pruned.
   */
  listTrackedTenders?(
    tx: Database,
    controlNumbers: string[],
  ): Promise<string[]>;
}

export type TenderWrite = HeaderChange &
  Partial<Pick<TenderChange, 'items' | 'newAttachments'>>;

export async function notifyListeners(
  tx: Database,
  listeners: IngestListener[],
  writes: TenderWrite[],
): Promise<void> {
  const storedTenders: StoredTender[] = [];
  const changes: TenderChange[] = [];
  for (const {
    before,
    after,
    items = { added: [], updated: [], removed: [] },
    newAttachments = [],
  } of writes) {
    if (before === null || items.added.length > 0) storedTenders.push(after);
    if (before !== null) changes.push({ before, after, items, newAttachments });
  }
  for (const listener of listeners) {
    if (storedTenders.length > 0)
      await listener.onTendersStored?.(tx, storedTenders);
    if (changes.length > 0) await listener.onTendersChanged?.(tx, changes);
  }
}

export async function findTrackedControlNumbers(
  tx: Database,
  listeners: IngestListener[],
  tenders: { controlNumber: string }[],
): Promise<Set<string>> {
  const controlNumbers = tenders.map((tender) => tender.controlNumber);
  const trackedNumbers: string[] = [];
  for (const listener of listeners) {
    trackedNumbers.push(
      ...((await listener.listTrackedTenders?.(tx, controlNumbers)) ?? []),
    );
  }
  return new Set(trackedNumbers);
}
