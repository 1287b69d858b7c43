export { NotificationBanner } from './notification-banner';
export { NotificationContext } from './notification-context';
export { NotificationStore } from './notification-store';
export { eraseReminders } from './reminder-scheduler';
export { useIncomingLinks } from './use-incoming-links';
export { usePermissionPrompt } from './use-permission-prompt';
export { useRefreshOnPush } from './use-refresh-on-push';
