import {
  addDays,
  type CalendarDate,
  countDaysBetween,
  toBrasiliaDate,
  toBrasiliaDateTime,
} from '@tender-finder/domain/time';
import {
  isRecordListed,
  isRecordOpen,
  type SourceTender,
} from '../source-records';
import { createRandom } from './random';
import { generateTender } from './tender';

/** No sample tender stays open for longer. */
export const MAX_OPEN_DAYS = 45;
/** A lower bound on the days for which the average sample tender is open. */
const MEAN_OPEN_DAYS = 14;
const SEQUENCES_PER_BUYER_DAY = 2000;

/** The same date always gives the same tenders; a higher count only adds more. */
export function generateDayTenders(
  publicationDate: CalendarDate,
  { count, meanItemCount }: { count: number; meanItemCount?: number },
): SourceTender[] {
  const dayOfYear = countDaysBetween(
    `${publicationDate.slice(0, 4)}-01-01`,
    publicationDate,
  );
  const countByBuyer = new Map<string, number>();

  function allocateSequence(buyerCnpj: string): number {
    const buyerCount = (countByBuyer.get(buyerCnpj) ?? 0) + 1;
    countByBuyer.set(buyerCnpj, buyerCount);
    return dayOfYear * SEQUENCES_PER_BUYER_DAY + buyerCount;
  }

  return Array.from({ length: count }, (_, index) =>
    generateTender(createRandom(`tender ${publicationDate} ${index}`), {
      publicationDate,
      allocateSequence,
      meanItemCount,
    }),
  );
}

/** Yields exactly `count` tenders that are open at `now`, one day in memory at a time. */
export function* generateOpenTenders({
  now,
  count,
  meanItemCount,
}: {
  now: Date;
  count: number;
  meanItemCount?: number;
}): Generator<SourceTender> {
  const timestamp = toBrasiliaDateTime(now);
  // The constant term covers the variance of small counts.
  const dayOptions = {
    count: Math.ceil(count / MEAN_OPEN_DAYS) + 10,
    meanItemCount,
  };
  let remainingCount = count;
  for (let age = 0; age <= MAX_OPEN_DAYS && remainingCount > 0; age++) {
    const tenders = generateDayTenders(
      addDays(toBrasiliaDate(now), -age),
      dayOptions,
    )
      .filter(
        ({ header }) =>
          isRecordListed(header, timestamp) && isRecordOpen(header, timestamp),
      )
      .slice(0, remainingCount);
    remainingCount -= tenders.length;
    yield* tenders;
  }
}
