export { describeNotice } from './describe-edit';
export { OfflineNotice } from './offline-notice';
export type { OutboxEntry, SideEffect } from './outbox';
export { hasUnsentEdits, type Replica } from './replica';
export { syncScreens } from './screens';
export { SyncBanner } from './sync-banner';
export { SyncContext, useSync } from './sync-context';
export { SyncStore } from './sync-store';
