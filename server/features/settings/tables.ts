import type { UserSettings } from '@tender-finder/domain/settings';

declare module '../../platform/database' {
  interface Tables {
    userSettings: UserSettings & { userId: string; id: string };
  }
}
