import { formatCount, formatNumber } from '@tender-finder/domain/numbers';
import { summarizeObject } from '@tender-finder/domain/tenders';
import { truncateText } from '@tender-finder/domain/text';
import type { CompanyNotice } from '../../notifications';
import type { BatchTender } from './batch-tenders';
import type { HitGroup } from './match-profile';

const MAX_LISTED_TENDER_COUNT = 2;
const MAX_SUMMARY_LENGTH = 80;

/** Returns the function that words a group's push. Each tender is summarized once. */
export function createNoticeBuilder(
  batchId: number,
  batchTenders: BatchTender[],
): (group: HitGroup) => CompanyNotice {
  const summariesByTender = new Map(
    batchTenders.map((tender) => [
      tender,
      truncateText(summarizeObject(tender.object), MAX_SUMMARY_LENGTH),
    ]),
  );
  return ({ profile, tenders }) => {
    const lines = tenders
      .slice(0, MAX_LISTED_TENDER_COUNT)
      .map((tender) => summariesByTender.get(tender));
    const unlistedCount = tenders.length - lines.length;
    if (unlistedCount > 0) lines.push(`e mais ${formatNumber(unlistedCount)}`);
    return {
      companyId: profile.companyId,
      key: `alert:${profile.number}:${batchId}`,
      kind: 'alerts',
      title: `${formatCount(tenders.length, 'nova licitação', 'novas licitações')} para ${profile.name}`,
      body: lines.join('\n'),
      path: `/alertas?alertProfileId=${profile.id}`,
    };
  };
}
