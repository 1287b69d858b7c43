export { FitBadge, FitPaywallOverlay } from './fit-badge';
export { FitCard } from './fit-card';
export { FitScoresProvider } from './fit-scores-provider';
export { NoProductCaption, ScoredTenderRow } from './scored-tender-row';
export { useFit } from './use-fit';
export { useFitVersion } from './use-fit-version';
