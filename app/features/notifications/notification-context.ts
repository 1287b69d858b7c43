import { createContext } from 'react';
import type { NotificationStore } from './notification-store';

/** Undefined where the platform has no notifier. */
export const NotificationContext = createContext<NotificationStore | undefined>(
  undefined,
);
