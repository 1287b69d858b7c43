export { DeadlineTag } from './deadline-tag';
export { TenderRow } from './tender-row';
export { TrackedTenderField } from './tracked-tender-field';
export { usePinnedTenders } from './use-pinned-tenders';
export { type TenderQuery, useRecentTenders, useTender } from './use-tender';
