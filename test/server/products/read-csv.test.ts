import { productFieldsSchema } from '@tender-finder/domain/products';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { readProductFile } from '../../../server/features/products/reading/read-product-file';
import { buildProduct } from '../../support/builders/products';

const SEED = 20270108;
const HEADER = 'Produto;Unidade;Custo\n';
const ROWS = 'Sabão em pó;CX;1.234,56\nAçúcar 1 kg;PCT;4,5\n';
const EXPECTED_ITEMS = [
  buildProduct({ name: 'Sabão em pó', unit: 'CX', unitCost: '1234.56' }),
  buildProduct({ name: 'Açúcar 1 kg', unit: 'PCT', unitCost: '4.5' }),
];

function readText(text: string) {
  return readProductFile(Buffer.from(text));
}

function readCosts(costs: string[]) {
  return readText(
    HEADER + costs.map((cost, index) => `Papel ${index};UN;${cost}`).join('\n'),
  );
}

it.each(
  Object.entries({
    semicolons: HEADER + ROWS,
    'a byte order mark and CRLF': `\ufeff${HEADER}${ROWS}`.replaceAll(
      '\n',
      '\r\n',
    ),
    'CR line endings': (HEADER + ROWS).replaceAll('\n', '\r'),
    tabs: (HEADER + ROWS).replaceAll(';', '\t'),
    'a sep line': `sep=;\n${HEADER}${ROWS}`,
    'decomposed accents': (HEADER + ROWS).normalize('NFD'),
    'a title and blank rows': `Tabela de custos, 2027, janeiro\n;;\n\n${HEADER};;\n${ROWS}\n \n`,
    'a total row': `${HEADER}${ROWS}TOTAL GERAL;;1.239,06`,
    'a sum with no label': `${HEADER}${ROWS};;1.239,06`,
    'a second header line and a rule': `${HEADER};(un);R$\n-----\n${ROWS}`,
    'computed numbers': `${HEADER}Sabão em pó;CX;1,23456E+03\nAçúcar 1 kg;PCT;4,499999999999999`,
    'a repeated header': HEADER + ROWS + HEADER,
    'trailing delimiters': HEADER + ROWS.replaceAll('\n', ';;\n'),
    'commas and quotes':
      'Produto,Unidade,Custo\n"Sabão em pó",CX,"1.234,56"\n"Açúcar\n1 kg",PCT,"4,50"',
    'English numbers':
      'Produto,Unidade,Custo\nSabão em pó,CX,"1,234.56"\nAçúcar 1 kg,PCT,4.5',
    'currency signs and padding': `${HEADER} Sabão  em pó ; "CX"; R$\u00a01.234,56 \nAçúcar 1 kg;PCT;4,50 R$`,
    'other names and order':
      'Item;PREÇO DE CUSTO (R$);Preço de venda;Un.;DESCRIÇÃO;Custo total\n1;1234,56;9;CX;Sabão em pó;7\n2;4,5;9;PCT;Açúcar 1 kg;7',
    'codes under Produto':
      'Produto;Descricao;UND;vlr_custo\nA-17;Sabão em pó;CX;1234,56\n18;Açúcar 1 kg;PCT;4,5',
  }),
)('reads a file with %s like a clean one', async (_name, text) => {
  expect(await readText(text)).toEqual({ items: EXPECTED_ITEMS, problems: [] });
});

it('keeps the leading zeros of a code', async () => {
  const { items } = await readText(
    'Código;Produto;Un;Custo\n007;Giz;UN;1\n="008";Cola;UN;2',
  );

  expect(items.map(({ code }) => code)).toEqual(['007', '008']);
});

it.each([
  'Tubo 1/2" soldável',
  'Total Flex 1 L',
  '=SOMA(A1)',
  'MAÇÃ NÃO ORGÂNICA',
])('keeps the name %s', async (name) => {
  expect((await readText(`${HEADER}${name};UN;2`)).items).toMatchObject([
    { name },
  ]);
});

describe('an ambiguous cost', () => {
  it.each([
    [['1.234', '2,50'], '1234'],
    [['1.234', '2.50'], '1.234'],
    [['1.234', '0.125'], '1.234'],
    [['1,234', '2.50'], '1234'],
    [['1,234', '7'], '1.234'],
  ])('in the column %j reads as %s', async (costs, expectedCost) => {
    expect((await readCosts(costs)).items[0].unitCost).toBe(expectedCost);
  });

  it.each([[['1.234', '7']], [['1.234', '2,50', '2.50']]])(
    'in the column %j is named with its fix',
    async (costs) => {
      expect((await readCosts(costs)).problems).toMatchObject([
        {
          line: 2,
          message: expect.stringMatching(
            /^Linha 2.*“1\.234”.*1\.234,00 ou 1,2340/,
          ),
        },
      ]);
    },
  );
});

it.each([
  [';UN;2', 'Falta o nome'],
  ['Cola;UN;', 'Falta o custo'],
  ['Cola;UN;a combinar', 'não é um valor em reais'],
  ['Cola;UN;10%', 'não é um valor em reais'],
  ['Cola;UN;US$ 3', 'não é um valor em reais'],
  ['Cola;UN;-R$ 2,00', 'é negativo'],
  ['Cola;UN;7891234567895', 'abaixo de R$ 10 bilhões'],
  ['Cola;branca;UN;2', 'mais colunas'],
  ['"Cola;UN;2', 'aspas fora do lugar'],
  ['SabÃ£o;UN;2', 'acentos corrompidos'],
  ['Sab\ufffdo;UN;2', 'acentos corrompidos'],
])('names the bad row %s and keeps the rest', async (row, expectedCause) => {
  expect(await readText(`${HEADER}\n${row}\n${ROWS}`)).toMatchObject({
    items: EXPECTED_ITEMS,
    problems: [{ line: 3, message: expect.stringContaining(expectedCause) }],
  });
});

it('does not drop the cents of an unquoted cost in a file of commas', async () => {
  expect(await readText('Produto,Un,Custo,Marca\nCola,UN,2,50,')).toMatchObject(
    { items: [], problems: [{ line: 2 }] },
  );
});

it('counts the lines inside a quoted field', async () => {
  const { problems } = await readText(`${HEADER}"Cola\nbranca";UN;2\nGiz;UN;x`);

  expect(problems).toMatchObject([{ line: 4 }]);
});

it('keeps the first of two rows for one product', async () => {
  expect(await readText(`${HEADER}${ROWS}SABAO EM PO;cx;9`)).toMatchObject({
    items: EXPECTED_ITEMS,
    problems: [
      { line: 4, message: expect.stringContaining('já está na linha 2') },
    ],
  });
});

it.each([
  [
    'Windows-1252 text',
    Buffer.from(HEADER + ROWS, 'latin1'),
    'Salve como CSV UTF-8 ou XLSX',
  ],
  [
    'UTF-16 text',
    Buffer.from(HEADER, 'utf16le'),
    'Salve como CSV UTF-8 ou XLSX',
  ],
  ['no header', Buffer.from(ROWS), 'Não achamos as colunas'],
  [
    'only a selling price',
    Buffer.from(`Produto;Un;Preço de venda\n${ROWS}`),
    'Não achamos as colunas',
  ],
  [
    'two cost columns',
    Buffer.from('Produto;Custo 2026;Custo 2027\nGiz;1;2'),
    'mais de uma coluna de custo',
  ],
  ['no rows', Buffer.from(HEADER), 'Não há produtos'],
])(
  'explains why a file with %s gives no product',
  async (_name, content, expectedCause) => {
    expect(await readProductFile(content)).toMatchObject({
      items: [],
      problems: [{ message: expect.stringContaining(expectedCause) }],
    });
  },
);

it('gives valid products or a problem for any text', async () => {
  const fragment = fc.oneof(
    fc.constantFrom(
      HEADER,
      ROWS,
      ';',
      ',',
      '"',
      '\n',
      '\r',
      '\t',
      '1.234',
      'R$',
      '1e999',
      'PK\x03\x04',
    ),
    fc.string({ unit: 'binary' }),
  );
  const property = fc.asyncProperty(
    fc.constantFrom('', HEADER),
    fc.array(fragment, { maxLength: 40, size: 'max' }),
    async (header, fragments) => {
      const { items, problems } = await readText(header + fragments.join(''));

      expect(productFieldsSchema.array().parse(items)).toEqual(items);
      expect(items.length + problems.length).toBeGreaterThan(0);
    },
  );

  await fc.assert(property, { seed: SEED, numRuns: 500 });
});
