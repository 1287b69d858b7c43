import type { Clock } from '@tender-finder/domain/time';
import type { WidgetSnapshot } from '@tender-finder/domain/widgets';
import type { Storage } from './storage/storage';

export interface WidgetsDependencies {
  storage: Storage;
  clock: Clock;
}

/** The home-screen widgets. Browsers have none. */
export interface Widgets {
  show(snapshot: WidgetSnapshot): void;
}

/** Where `Storage` keeps the last snapshot. */
export const WIDGET_SNAPSHOT_KEY = 'widgetSnapshot';
