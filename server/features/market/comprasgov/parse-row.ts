import type { CatalogEntry } from '@tender-finder/domain/catalog';
import { toSentenceCase } from '@tender-finder/domain/tenders';
import { calendarDateSchema } from '@tender-finder/domain/time';
import { z } from 'zod';
import { cleanSourceText, sourceAmountSchema } from '../../ingest';
import type { AwardRecord } from '../history/award-record';
import { identifySupplier, maskCpfs } from '../history/identify-supplier';

const PURCHASE_ID_LENGTH = 17;

const textSchema = z.string().transform(cleanSourceText);

const requiredColumns = {
  id_compra: z.string().regex(/^\d{1,17}$/),
  numero_item_compra: z.string().regex(/^\d{1,15}$/),
  codigo_item_catalogo: z.string(),
  descricao_item: textSchema,
  quantidade: sourceAmountSchema,
  preco_unitario: sourceAmountSchema,
  data_resultado: z
    .string()
    .transform((timestamp) => timestamp.slice(0, 10))
    .pipe(calendarDateSchema),
  ni_fornecedor: z.string(),
  nome_fornecedor: textSchema,
  nome_uasg: textSchema,
  estado: z
    .string()
    .trim()
    .toUpperCase()
    .regex(/^([A-Z]{2})?$/),
};

// The files of services lack most of the optional columns.
const rowSchema = z.object({
  ...requiredColumns,
  nome_unidade_fornecimento: z.string().default(''),
  capacidade_unidade_fornecimento: sourceAmountSchema,
  sigla_unidade_medida: z.string().default(''),
  nome_unidade_medida: z.string().default(''),
  nome_pdm: z.string().default(''),
});
type Row = z.output<typeof rowSchema>;

export interface PriceRow {
  /** Undefined when the price or the quantity is zero. */
  award: AwardRecord | undefined;
  catalogName: string;
}

/** Writes the unit as PNCP shows it for the same item: `CAIXA 100 UN`. */
function buildUnit(row: Row): string {
  const capacity = row.capacidade_unidade_fornecimento?.replace('.', ',');
  const content = capacity ? `${capacity} ${row.sigla_unidade_medida}` : '';
  return cleanSourceText(
    row.nome_unidade_fornecimento
      ? `${row.nome_unidade_fornecimento} ${content}`
      : row.nome_unidade_medida || row.sigla_unidade_medida,
  );
}

function toAwardRecord(row: Row): AwardRecord | undefined {
  if (!row.preco_unitario || !row.quantidade) return undefined;
  return {
    purchase: {
      key: row.id_compra.padStart(PURCHASE_ID_LENGTH, '0'),
      controlNumber: null,
      buyerCnpj: null,
      buyerName: row.nome_uasg,
      uf: row.estado,
    },
    itemNumber: Number(row.numero_item_compra),
    product: {
      description: maskCpfs(row.descricao_item),
      unit: buildUnit(row),
      catalogCode:
        /^0*([1-9]\d{0,8})$/.exec(row.codigo_item_catalogo)?.[1] ?? null,
    },
    supplier: identifySupplier(row.ni_fornecedor, row.nome_fornecedor),
    quantity: row.quantidade,
    unitValue: row.preco_unitario,
    estUnitValue: null,
    awardedOn: row.data_resultado,
  };
}

/** A description is the name and then its attributes: `SERINGA, CAPACIDADE: 10 ML`. */
export function buildCatalogName(
  sourceName: string,
  description: string,
): CatalogEntry['name'] {
  const [firstPhrase = ''] = description.split(',');
  return toSentenceCase(cleanSourceText(sourceName || firstPhrase));
}

/**
 * Returns a parser for the rows under `header`, whose names may be in any
 * order and case. The parser returns undefined for an unreadable row.
 */
export function createRowParser(
  header: string[],
): (fields: string[]) => PriceRow | undefined {
  const names = header.map((name) => name.trim().toLowerCase());
  const missingNames = Object.keys(requiredColumns).filter(
    (name) => !names.includes(name),
  );
  if (missingNames.length > 0)
    throw new Error(`The header lacks the columns ${missingNames.join(', ')}`);
  const columns = rowSchema
    .keyof()
    .options.map((name) => [name, names.indexOf(name)] as const);

  return (fields) => {
    const values: Record<string, string | undefined> = {};
    for (const [name, index] of columns) values[name] = fields[index];
    const row = rowSchema.safeParse(values).data;
    return row && { award: toAwardRecord(row), catalogName: row.nome_pdm };
  };
}
