import { isStateOwnedBuyer, type Tender } from '../tenders';
import { type CalendarDate, formatDate, toBrasiliaDate } from '../time';
import {
  isBusinessDay,
  isCertainBusinessDay,
  subtractBusinessDays,
} from './business-days';

/** The modalities of art. 28. Direct purchases and auxiliary procedures are outside art. 164. */
const COMPETITIVE_MODALITY_CODES = [1, 2, 3, 4, 5, 6, 7, 13, 16, 17, 18, 19];

const CHALLENGE_BUSINESS_DAYS = 3;

const CHALLENGE_CAVEAT = 'Confira o edital e os feriados locais.';

type ChallengedTender = Pick<
  Tender,
  'modalityCode' | 'legalBasis' | 'proposalCloseAt' | 'status'
>;

/** The last day to challenge a notice or ask about it (Lei 14.133 art. 164). */
interface ChallengeDates {
  /** By the strict reading: three whole days in between, doubtful ones not counted. */
  safeDate: CalendarDate;
  /** By the usual reading: the third business day before the session. */
  usualDate: CalendarDate;
}

/** The closing day stands for the session's, which the source does not publish. */
export function findChallengeDates(
  tender: ChallengedTender,
): ChallengeDates | undefined {
  if (
    !tender.proposalCloseAt ||
    tender.status !== 'published' ||
    !COMPETITIVE_MODALITY_CODES.includes(tender.modalityCode) ||
    isStateOwnedBuyer(tender)
  ) {
    return undefined;
  }
  const closingDate = toBrasiliaDate(tender.proposalCloseAt);
  return {
    safeDate: subtractBusinessDays(
      closingDate,
      CHALLENGE_BUSINESS_DAYS + 1,
      isCertainBusinessDay,
    ),
    usualDate: subtractBusinessDays(
      closingDate,
      CHALLENGE_BUSINESS_DAYS,
      isBusinessDay,
    ),
  };
}

/** The day to announce for a challenge: the safe one and, once that has passed, the usual one. */
export function findChallengeDeadline(
  tender: ChallengedTender,
  today: CalendarDate,
): { date: CalendarDate; description: string } | undefined {
  const dates = findChallengeDates(tender);
  if (!dates || dates.usualDate < today) return undefined;
  if (dates.safeDate < today) {
    return {
      date: dates.usualDate,
      description: `Contagem usual: a data segura (${formatDate(dates.safeDate)}) já passou. ${CHALLENGE_CAVEAT}`,
    };
  }
  return {
    date: dates.safeDate,
    description: `Data segura. ${CHALLENGE_CAVEAT}`,
  };
}
