import type { ProductFields } from '@tender-finder/domain/products';
import { foldText } from '@tender-finder/domain/text';
import type { Cell, TableRow } from './table';

type Field = keyof ProductFields;

export interface Header {
  row: TableRow;
  /** The index of each field's column. */
  columns: Partial<Record<Field, number>> & { name: number; unitCost: number };
  /** The titles of the columns that are equally likely to hold the cost. */
  costTitles: Cell[];
}

const MAX_TITLE_ROW_COUNT = 50;
const MAX_COLUMN_COUNT = 500;
const MAX_TITLE_LENGTH = 80;
const SAMPLE_ROW_COUNT = 20;

const FILLER_WORDS = new Set(
  'de do da dos em por r rs brl reais opcional'.split(' '),
);

/** Tested against `normalizeTitle`, the most certain first. */
const TITLE_PATTERNS: Record<Field, RegExp[]> = {
  name: [
    /^(nome|desc|descr|descricao) (prod|produtos?|item|material|mercadoria|servico)$/,
    /^(produtos?( servicos?)?|nome|name|product( name)?)$/,
    /^(desc|descr|descricao|description|discriminacao|especificacao)( (completa|resumida|detalhada|tecnica|comercial))?$/,
    /^(mercadorias?|material|materiais|medicamentos?|servicos?|artigos?|item|itens)$/,
  ],
  unit: [
    /^(unidades?|unid|und|un|u m|um|unit)( (medida|med|fornecimento|venda|compra|comercial))?$/,
    /^(medida|embalagem|emb|apresentacao)$/,
  ],
  unitCost: [
    /^((preco|valor|vlr?|pr|p) )?custo (unitario|unit|unidade|unid|und|un)$/,
    /^(((preco|valor|vlr?|pr|p) )?custos?|(unit )?cost)$/,
    /^(?!.*\b(total|centro|data|margem)\b).*\bcusto\b/,
    /^(preco|valor|vlr?) ((unitario|unit|ultima) )?compra$/,
    /^(preco|valor|vlr?|pr|v|p) (unitario|unit|unidade|unid|und|un)$/,
    /^(precos?|valor|price)$/,
  ],
  brand: [/^(marcas?|brand)\b/, /^(fabricante|laboratorio)$/],
  code: [
    /^(codigo|cod|code|sku)( (prod|produto|item|interno))?$/,
    /^(referencia|ref)$/,
    /^((codigo|cod) )?(barras|ean|gtin|catmat)$/,
  ],
};

/** `Preço de custo (R$)`, `PRECO_CUSTO` and `precoCusto` all give `preco custo`. */
function normalizeTitle(cell: Cell): string {
  const title = String(cell).slice(0, MAX_TITLE_LENGTH);
  return foldText(title.replace(/(?<=\p{Ll}{2})(?=\p{Lu}\p{Ll})/gu, ' '))
    .split(/[^a-z0-9%]+/)
    .filter((word) => word && !FILLER_WORDS.has(word))
    .join(' ');
}

/** For each pattern of `field` that some title matches, the indexes of those titles. */
function listCandidates(titles: string[], field: Field): number[][] {
  return TITLE_PATTERNS[field]
    .map((pattern) =>
      titles.flatMap((title, index) => (pattern.test(title) ? index : [])),
    )
    .filter((indexes) => indexes.length > 0);
}

function hasMostlyWords(rows: TableRow[], column: number): boolean {
  const wordRows = rows.filter(({ cells }) =>
    /\p{L}{3}([\s,]|$)/u.test(String(cells[column] ?? '')),
  );
  return wordRows.length > rows.length / 2;
}

function readHeader(row: TableRow, sampleRows: TableRow[]): Header | undefined {
  const titles = row.cells.slice(0, MAX_COLUMN_COUNT).map(normalizeTitle);
  const findColumn = (field: Field): number | undefined =>
    listCandidates(titles, field)[0]?.[0];
  const nameColumns = listCandidates(titles, 'name').flat();
  // Stock systems put a code under "Produto" and the name under "Descrição".
  const name =
    nameColumns.find((column) => hasMostlyWords(sampleRows, column)) ??
    nameColumns[0];
  const [costColumns = []] = listCandidates(titles, 'unitCost');
  const [unitCost] = costColumns;
  if (name === undefined || unitCost === undefined) return undefined;
  return {
    row,
    columns: {
      name,
      unitCost,
      unit: findColumn('unit'),
      brand: findColumn('brand'),
      code: findColumn('code'),
    },
    costTitles: row.cells.filter((_, index) => costColumns.includes(index)),
  };
}

/** The first row that titles both a name and a cost column. */
export function findHeader(rows: TableRow[]): Header | undefined {
  for (const [index, row] of rows.slice(0, MAX_TITLE_ROW_COUNT).entries()) {
    const header = readHeader(
      row,
      rows.slice(index + 1, index + 1 + SAMPLE_ROW_COUNT),
    );
    if (header) return header;
  }
  return undefined;
}
