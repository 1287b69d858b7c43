import { toBrasiliaDateTime } from '@tender-finder/domain/time';
import { z } from 'zod';
import type {
  ItemRecord,
  ResultRecord,
  SourceTender,
} from '../../source-records';

const STATUS_CODES = { resume: 1, revoke: 2, annul: 3, suspend: 4 };
const AWARDED_ITEM_FIELDS = { temResultado: true, situacaoCompraItem: 2 };

const itemFieldsSchema = z.looseObject({ numeroItem: z.int() });

/** What a buyer can do to a tender. Records take PNCP's field names. */
export const tenderChangeSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('postpone'),
    closeAt: z.iso.datetime({ offset: true }),
  }),
  z.object({ type: z.enum(['suspend', 'resume', 'revoke', 'annul']) }),
  z.object({ type: z.literal('delete') }),
  z.object({ type: z.literal('edit_header'), fields: z.looseObject({}) }),
  /** Edits the item with that `numeroItem`, or adds it. */
  z.object({ type: z.literal('put_item'), item: itemFieldsSchema }),
  z.object({ type: z.literal('add_attachment'), title: z.string() }),
  z.object({
    type: z.literal('publish_results'),
    results: z.array(itemFieldsSchema),
  }),
]);
export type SourceChange = z.infer<typeof tenderChangeSchema>;

export type ServedTender = SourceTender & { isDeleted?: boolean };

function putItem(tender: SourceTender, fields: ItemRecord): void {
  const item = tender.items.find(
    ({ numeroItem }) => numeroItem === fields.numeroItem,
  );
  if (item) Object.assign(item, fields);
  else tender.items.push(fields);
}

function publishResult(
  tender: SourceTender,
  result: ResultRecord,
  timestamp: string,
): void {
  const { numeroItem } = result;
  const item = tender.items.find(
    (candidate) => candidate.numeroItem === numeroItem,
  );
  const earlierResults = tender.results.filter(
    (candidate) => candidate.numeroItem === numeroItem,
  );
  tender.results.push({
    sequencialResultado: earlierResults.length + 1,
    situacaoCompraItemResultadoId: 1,
    tipoPessoa: 'PJ',
    quantidadeHomologada: item?.quantidade,
    valorUnitarioHomologado: item?.valorUnitarioEstimado,
    dataResultado: timestamp.slice(0, 10),
    ...result,
  });
  putItem(tender, { numeroItem, ...AWARDED_ITEM_FIELDS });
  tender.header.valorTotalHomologado = tender.results.reduce(
    (sum, { quantidadeHomologada = 0, valorUnitarioHomologado = 0 }) =>
      sum + quantidadeHomologada * valorUnitarioHomologado,
    0,
  );
}

export function applyChange(
  tender: ServedTender,
  change: SourceChange,
  timestamp: string,
): void {
  const { header } = tender;
  header.dataAtualizacaoGlobal = timestamp;
  switch (change.type) {
    case 'postpone':
      header.dataEncerramentoProposta = toBrasiliaDateTime(change.closeAt);
      break;
    case 'delete':
      tender.isDeleted = true;
      break;
    case 'edit_header':
      Object.assign(header, change.fields);
      break;
    case 'put_item':
      putItem(tender, change.item);
      break;
    case 'add_attachment':
      tender.files.push({
        sequencialDocumento: tender.files.length + 1,
        titulo: change.title,
        tipoDocumentoNome: 'Outros Documentos',
        dataPublicacaoPncp: timestamp,
      });
      break;
    case 'publish_results':
      for (const result of change.results)
        publishResult(tender, result, timestamp);
      break;
    default:
      header.situacaoCompraId = STATUS_CODES[change.type];
  }
}
