import {
  bidSheetEntity,
  buildEmptySheet,
  type ChosenItem,
} from '@tender-finder/domain/bids';
import {
  buildNewCardFields,
  cardEntity,
  createPlacement,
} from '@tender-finder/domain/funnel';
import { getTenderEndpoint } from '@tender-finder/domain/tenders';
import { addDays, toBrasiliaDate } from '@tender-finder/domain/time';
import Big from 'big.js';
import { callEndpoint } from '../call-endpoint';
import type { DevServer } from '../server';
import { SAMPLE_RATES } from './company-rows';
import { type NewRow, openSampleSession, type SampleSession } from './session';

const SAMPLE_BRAND = 'Exemplo';
const RIVAL = {
  cnpj: '20321273000145',
  legalName: 'Distribuidora Concorrente Ltda',
};

/** Each line's cost as a share of the estimate. The third prices above it. */
const COST_RATIOS = [0.62, 0.68, 0.79, 0.58, 0.7, 0.66];

const DECIDED_ITEMS = [
  {
    name: 'Detergente neutro 500 ml',
    unit: 'Frasco',
    quantity: 4800,
    unitCost: 1.42,
    awardedPrice: 1.89,
    isWon: true,
  },
  {
    name: 'Água sanitária 2 litros',
    unit: 'Frasco',
    quantity: 1500,
    unitCost: 3.1,
    awardedPrice: 4.17,
    isWon: true,
  },
  {
    name: 'Saco para lixo 100 litros',
    unit: 'Pacote',
    quantity: 600,
    unitCost: 24.5,
    awardedPrice: 32,
    isWon: false,
  },
];

function buildSheetRow(
  controlNumber: string,
  chosenItems: ChosenItem[],
): NewRow {
  return {
    entity: bidSheetEntity,
    fields: { ...buildEmptySheet(controlNumber, SAMPLE_RATES), chosenItems },
  };
}

async function createOpenBid(
  { apiUrl }: DevServer,
  session: SampleSession,
): Promise<void> {
  const controlNumber = session.changes
    .filter(({ entity, fields }) => entity === cardEntity.name && fields)
    .map(({ fields }) => cardEntity.fieldsSchema.parse(fields))
    .find(({ placement }) => placement.column === 'preparing')?.controlNumber;
  if (!controlNumber) return;

  const { body: tender } = await callEndpoint(apiUrl, getTenderEndpoint, {
    user: session.user,
    params: { controlNumber },
  });
  const chosenItems = COST_RATIOS.flatMap((ratio, index) => {
    const item = tender.items[index];
    if (!item) return [];
    const unitCost = item.estUnitValue
      ? new Big(item.estUnitValue).times(ratio).toFixed(2)
      : undefined;
    return { number: item.number, unitCost, brand: SAMPLE_BRAND };
  });
  await session.createRows([buildSheetRow(controlNumber, chosenItems)]);
}

/** Has the source publish a tender that closed last week, and then a partial win. */
async function createDecidedBid(
  { standIns: { pncp }, controlUrl }: DevServer,
  session: SampleSession,
): Promise<void> {
  const runIngest = (): Promise<Response> =>
    fetch(`${controlUrl}/ingest`, { method: 'POST' });
  const controlNumber = pncp.publishTender({
    header: {
      objetoCompra: 'Aquisição de saneantes para as unidades de saúde',
      valorTotalEstimado: 41_856,
      dataEncerramentoProposta: `${addDays(toBrasiliaDate(session.serverTime), -7)}T09:00:00`,
    },
    items: DECIDED_ITEMS.map(({ name, unit, quantity, unitCost }) => ({
      descricao: name,
      unidadeMedida: unit,
      quantidade: quantity,
      valorUnitarioEstimado: new Big(unitCost).times(1.6).round(2).toNumber(),
    })),
  });
  await runIngest();

  const placement = createPlacement([], { column: 'session', index: 0 });
  await session.createRows([
    {
      entity: cardEntity,
      fields: { ...buildNewCardFields([], controlNumber), placement },
    },
    buildSheetRow(
      controlNumber,
      DECIDED_ITEMS.map(({ unitCost }, index) => ({
        number: index + 1,
        unitCost: String(unitCost),
        brand: SAMPLE_BRAND,
      })),
    ),
  ]);
  pncp.changeTender(controlNumber, {
    type: 'publish_results',
    results: DECIDED_ITEMS.map(({ awardedPrice, isWon }, index) => {
      const winner = isWon ? session.company : RIVAL;
      return {
        numeroItem: index + 1,
        niFornecedor: winner.cnpj,
        nomeRazaoSocialFornecedor: winner.legalName,
        valorUnitarioHomologado: awardedPrice,
      };
    }),
  });
  await runIngest();
}

/** One sheet being priced and one with a result, unless the sample company has ever had a sheet. */
export async function createSampleBids(server: DevServer): Promise<void> {
  const session = await openSampleSession(server.apiUrl);
  if (
    !session ||
    session.changes.some(({ entity }) => entity === bidSheetEntity.name)
  )
    return;
  await createOpenBid(server, session);
  await createDecidedBid(server, session);
}
