import { randomUUID } from 'node:crypto';
import { detectChanges } from '@tender-finder/domain/change-watch';
import type { Clock } from '@tender-finder/domain/time';
import { enqueueJob } from '../../platform/jobs';
import { listTrackingCards } from '../funnel';
import type { IngestListener } from '../ingest';
import { announceChangeJob } from './jobs';

export function createChangeWatchIngestListener(clock: Clock): IngestListener {
  return {
    async onTendersChanged(tx, tenderChanges) {
      const cards = await listTrackingCards(
        tx,
        tenderChanges.map(({ after }) => after.controlNumber),
      );
      const trackedNumbers = new Set(cards.map((card) => card.controlNumber));
      for (const tenderChange of tenderChanges) {
        const { controlNumber } = tenderChange.after;
        const changes = detectChanges(tenderChange);
        if (!trackedNumbers.has(controlNumber) || changes.length === 0)
          continue;
        const event = {
          id: randomUUID(),
          detectedAt: clock.now().toISOString(),
          changes,
        };
        await enqueueJob(tx, announceChangeJob, { controlNumber, event });
      }
    },
  };
}
