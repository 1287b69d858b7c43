export { funnelTab } from './screens';
export { TrackButton } from './track-button';
export { TrackedTenderPrefetch } from './tracked-tender-prefetch';
export { useFunnel } from './use-funnel';
