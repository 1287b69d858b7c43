import {
  type Clock,
  fromBrasiliaTime,
  SECOND_MS,
  toBrasiliaDateTime,
} from '@tender-finder/domain/time';
import {
  isRecordListed,
  type SourceTender,
  type TenderRecord,
} from '../../source-records';
import {
  applyChange,
  type ServedTender,
  type SourceChange,
} from './tender-changes';
import { completeDraft, type TenderDraft } from './tender-draft';

export function getUpdateTimestamp(header: TenderRecord): string {
  return header.dataAtualizacaoGlobal ?? header.dataPublicacaoPncp ?? '';
}

/** Moves forward even when the clock stands still, as it does in tests. */
function getNextUpdateTimestamp(header: TenderRecord, now: Date): string {
  const [date = '', time] = getUpdateTimestamp(header).split('T');
  const earliest = new Date(fromBrasiliaTime(date, time).getTime() + SECOND_MS);
  return toBrasiliaDateTime(earliest > now ? earliest : now);
}

export function createTenderStore(
  clock: Clock,
  initialTenders: SourceTender[],
) {
  const tenders = new Map<string, ServedTender>(
    initialTenders.map((tender) => [tender.header.numeroControlePNCP, tender]),
  );

  return {
    findTender: (controlNumber: string) => tenders.get(controlNumber),

    /** A tender dated in the future appears once the clock reaches it. */
    listHeaders(): TenderRecord[] {
      const now = toBrasiliaDateTime(clock.now());
      return [...tenders.values()]
        .filter(
          ({ header, isDeleted }) => !isDeleted && isRecordListed(header, now),
        )
        .map(({ header }) => header);
    },

    /** Returns the control number. */
    publishTender(draft: TenderDraft = {}): string {
      const tender = completeDraft(draft, clock.now());
      tenders.set(tender.header.numeroControlePNCP, tender);
      return tender.header.numeroControlePNCP;
    },

    changeTender(controlNumber: string, change: SourceChange): void {
      const tender = tenders.get(controlNumber);
      if (!tender)
        throw new Error(`No tender has controlNumber ${controlNumber}`);
      applyChange(
        tender,
        change,
        getNextUpdateTimestamp(tender.header, clock.now()),
      );
    },
  };
}

export type TenderStore = ReturnType<typeof createTenderStore>;
