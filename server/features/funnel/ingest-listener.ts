import { isDeepStrictEqual } from 'node:util';
import { toCardTender } from '@tender-finder/domain/funnel';
import { enqueueJob } from '../../platform/jobs';
import type { IngestListener } from '../ingest';
import { republishCardsJob } from './jobs';
import { listTrackingCards } from './queries';

export const funnelIngestListener: IngestListener = {
  async onTendersChanged(tx, changes) {
    const controlNumbers = changes
      .filter(
        ({ before, after }) =>
          !isDeepStrictEqual(toCardTender(before), toCardTender(after)),
      )
      .map(({ after }) => after.controlNumber);
    if (controlNumbers.length > 0)
      await enqueueJob(tx, republishCardsJob, { controlNumbers });
  },
  async listTrackedTenders(tx, controlNumbers) {
    const cards = await listTrackingCards(tx, controlNumbers);
    return cards.map(({ controlNumber }) => controlNumber);
  },
};
