import {
  type CardFields,
  COLUMN_LABELS,
  FUNNEL_COLUMNS,
  listColumnCards,
} from '@tender-finder/domain/funnel';
import type { Tender } from '@tender-finder/domain/tenders';
import type { Context } from '../../platform/context';
import {
  type SpreadsheetColumn,
  writeSpreadsheet,
} from '../../platform/spreadsheet';
import { listMembers } from '../companies';
import { listCompanyCards } from '../funnel';
import { listTendersByControlNumber } from '../tenders';
import { TENDER_COLUMNS } from './tender-columns';

type FunnelRow = Tender & { card: CardFields; assigneeName: string | null };

const CARD_COLUMNS: SpreadsheetColumn<FunnelRow>[] = [
  {
    header: 'Etapa',
    type: 'text',
    getValue: ({ card }) => COLUMN_LABELS[card.placement.column],
  },
  {
    header: 'Valor da proposta',
    type: 'money',
    width: 20,
    getValue: ({ card }) => card.bidValue,
  },
  { header: 'Responsável', type: 'text', getValue: (row) => row.assigneeName },
  ...TENDER_COLUMNS,
  {
    header: 'Anotações',
    type: 'text',
    width: 60,
    getValue: ({ card }) => card.notes,
  },
];

/** The cards in the board's order. */
export async function exportFunnel(
  context: Context,
  companyId: string,
): Promise<Buffer> {
  const { db } = context;
  const cards = await listCompanyCards(db, companyId);
  const [tenders, members] = await Promise.all([
    listTendersByControlNumber(
      db,
      cards.map(({ controlNumber }) => controlNumber),
    ),
    listMembers(db, companyId),
  ]);
  const tendersByNumber = new Map(
    tenders.map((tender) => [tender.controlNumber, tender]),
  );
  const rows = FUNNEL_COLUMNS.flatMap((column) =>
    listColumnCards(cards, column),
  ).flatMap((card) => {
    const tender = tendersByNumber.get(card.controlNumber);
    const assignee = members.find(({ id }) => id === card.assigneeId);
    return tender
      ? { ...tender, card, assigneeName: assignee?.name ?? null }
      : [];
  });
  return writeSpreadsheet({ name: 'Funil', columns: CARD_COLUMNS, rows });
}
