export { DeadlineTag } from './deadline-tag';
export { TenderRow } from './tender-row';
export { usePinnedTenders } from './use-pinned-tenders';
export { type TenderQuery, useRecentTenders, useTender } from './use-tender';
