import { toSentenceCase } from '@tender-finder/domain/tenders';
import { calendarDateSchema } from '@tender-finder/domain/time';
import { z } from 'zod';
import { cleanSourceText, sourceAmountSchema } from '../../ingest';
import type { AwardRecord } from '../history/award-record';
import { identifySupplier, maskCpfs } from '../history/identify-supplier';
import { normalizeCatalogCode } from '../prices/product-profile';

const PURCHASE_ID_LENGTH = 17;

const requiredColumns = {
  id_compra: z.string().regex(/^\d{1,17}$/),
  numero_item_compra: z.string().regex(/^\d{1,15}$/),
  codigo_item_catalogo: z.string(),
  descricao_item: z.string(),
  quantidade: z.string(),
  preco_unitario: z.string(),
  data_resultado: z.string(),
  ni_fornecedor: z.string(),
  nome_fornecedor: z.string(),
  nome_uasg: z.string(),
  estado: z.string().regex(/^([a-z]{2})?$/i),
};

// The files of services lack most of the optional columns.
const rowSchema = z.object({
  ...requiredColumns,
  nome_unidade_fornecimento: z.string(),
  capacidade_unidade_fornecimento: z.string(),
  sigla_unidade_medida: z.string(),
  nome_unidade_medida: z.string(),
  nome_pdm: z.string(),
});
type Row = z.output<typeof rowSchema>;

export interface PriceRow {
  /** Undefined when the price or the quantity is zero. */
  award: AwardRecord | undefined;
  catalogName: string;
}

/** A file repeats the same descriptions, names and amounts many times over. */
function memoize<Arguments extends string[], Result>(
  compute: (...texts: Arguments) => Result,
): (...texts: Arguments) => Result {
  const results = new Map<string, Result>();
  return (...texts) => {
    const key = texts.join('\n');
    if (!results.has(key)) {
      // A field is a slice of a chunk of the file, which a copy lets go of.
      results.set(structuredClone(key), structuredClone(compute(...texts)));
    }
    return results.get(key) as Result;
  };
}

/** Writes the unit as PNCP shows it for the same item: `CAIXA 100 UN`. */
function buildUnit(row: Row): string {
  const capacity = Number(row.capacidade_unidade_fornecimento);
  const content = capacity
    ? `${String(capacity).replace('.', ',')} ${row.sigla_unidade_medida}`
    : '';
  return row.nome_unidade_fornecimento
    ? `${row.nome_unidade_fornecimento} ${content}`
    : row.nome_unidade_medida || row.sigla_unidade_medida;
}

function createRowReader(): (row: Row) => PriceRow | undefined {
  const readText = memoize((text: string) => maskCpfs(cleanSourceText(text)));
  const readAmount = memoize(
    (text: string) => sourceAmountSchema.safeParse(text).data,
  );
  const readDate = memoize(
    (text: string) => calendarDateSchema.safeParse(text).data,
  );
  const readSupplier = memoize((taxId: string, name: string) =>
    identifySupplier(taxId, cleanSourceText(name)),
  );

  return (row) => {
    const quantity = readAmount(row.quantidade);
    const unitValue = readAmount(row.preco_unitario);
    const awardedOn = readDate(row.data_resultado.slice(0, 10));
    const catalogName = row.nome_pdm;
    if (quantity === null || unitValue === null)
      return { award: undefined, catalogName };
    if (!quantity || !unitValue || !awardedOn) return undefined;
    const award = {
      purchase: {
        key: row.id_compra.padStart(PURCHASE_ID_LENGTH, '0'),
        controlNumber: null,
        buyerCnpj: null,
        buyerName: readText(row.nome_uasg),
        uf: row.estado.toUpperCase(),
      },
      itemNumber: Number(row.numero_item_compra),
      product: {
        description: readText(row.descricao_item),
        unit: readText(buildUnit(row)),
        catalogCode: normalizeCatalogCode(row.codigo_item_catalogo) ?? null,
      },
      supplier: readSupplier(row.ni_fornecedor, row.nome_fornecedor),
      partIndex: 0,
      quantity,
      unitValue,
      estUnitValue: null,
      awardedOn,
    };
    return { award, catalogName };
  };
}

/** A description is the name and then its attributes: `SERINGA, CAPACIDADE: 10 ML`. */
export function buildCatalogName(
  sourceName: string,
  description: string,
): string {
  const [firstPhrase = ''] = description.split(',', 1);
  return toSentenceCase(cleanSourceText(sourceName) || firstPhrase.trim());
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
  const readRow = createRowReader();

  return (fields) => {
    if (fields.length !== header.length)
      throw new Error(
        `A row has ${fields.length} fields, expected ${header.length}`,
      );
    const values: Record<string, string> = {};
    for (const [name, index] of columns)
      values[name] = fields[index]?.trim() ?? '';
    const row = rowSchema.safeParse(values).data;
    return row && readRow(row);
  };
}
