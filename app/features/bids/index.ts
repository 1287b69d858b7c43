export { FunnelSummaryBar } from './results/funnel-summary-bar';
export { describeResultLine } from './results/result-appearance';
export { ResultSection } from './results/result-section';
export { useBidResult } from './results/use-bid-result';
export { bidScreens } from './screens';
