import { getMunicipalities } from '@brazilian-utils/brazilian-utils';
import type { AlertCriteria } from '@tender-finder/domain/alerts';
import { capitalize } from '@tender-finder/domain/text';
import { DAY_MS } from '@tender-finder/domain/time';
import { sql } from 'kysely';
import { loadKeywords } from '../server/features/search';
import type { Database } from '../server/platform/database';
import type { PncpStandIn, TenderDraft } from './stand-ins/pncp';
import type { SourceChange } from './stand-ins/pncp/tender-changes';

const MAX_TENDERS_PER_PROFILE = 3;
const POSTPONEMENT_MS = 7 * DAY_MS;

function buildMatchingDraft(
  criteria: AlertCriteria,
  product: string,
): TenderDraft {
  const { ufs, cities, valueMin, valueMax, modalities } = criteria;
  const city = getMunicipalities().find(({ code, stateCode }) =>
    cities.length > 0 ? code === cities[0] : stateCode === (ufs[0] ?? 'SP'),
  );
  return {
    header: {
      objetoCompra: `Aquisição de ${product} para as secretarias municipais`,
      modalidadeId: modalities[0] ?? 6,
      valorTotalEstimado: Number(valueMax ?? valueMin ?? 48_500),
      unidadeOrgao: {
        ufSigla: city?.stateCode,
        municipioNome: city?.name,
        codigoIbge: city?.code,
      },
    },
    items: [{ descricao: capitalize(product) }],
  };
}

/** Publishes a tender for the first products of each active profile. Returns their control numbers. */
export async function publishMatchingTenders(
  db: Database,
  pncp: PncpStandIn,
): Promise<string[]> {
  const profiles = await db
    .selectFrom('alertProfile')
    .selectAll()
    .where('active', '=', true)
    .execute();
  const controlNumbers: string[] = [];
  for (const profile of profiles) {
    const keywords = await loadKeywords(db, profile);
    for (const { label } of keywords.slice(0, MAX_TENDERS_PER_PROFILE))
      controlNumbers.push(
        pncp.publishTender(buildMatchingDraft(profile, label)),
      );
  }
  return controlNumbers;
}

/** Changes the tender under analysis that closes last. By default it is postponed by a week. */
export async function changeTrackedTender(
  db: Database,
  pncp: PncpStandIn,
  change?: SourceChange,
): Promise<string> {
  const { controlNumber, proposalCloseAt } = await db
    .selectFrom('card')
    .innerJoin('tender', 'tender.controlNumber', 'card.controlNumber')
    .select(['card.controlNumber', 'proposalCloseAt'])
    .where(sql`placement ->> 'column'`, '=', 'analysis')
    .where('proposalCloseAt', 'is not', null)
    .$narrowType<{ proposalCloseAt: string }>()
    .orderBy('proposalCloseAt', 'desc')
    .executeTakeFirstOrThrow(
      () => new Error('No card is in the analysis column'),
    );
  const closeAt = new Date(
    Date.parse(proposalCloseAt) + POSTPONEMENT_MS,
  ).toISOString();
  pncp.changeTender(controlNumber, change ?? { type: 'postpone', closeAt });
  return controlNumber;
}
