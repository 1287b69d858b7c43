import { buffer } from 'node:stream/consumers';
import { expect, it } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';
import yazl from 'yazl';
import { readProductFile } from '../../../server/features/products/reading/read-product-file';
import { readZip } from '../../support/read-zip';

const HEADER = ['Produto', 'Unidade', 'Custo', 'Código'];

function writeWorkbook(rowsBySheet: Record<string, unknown[][]>) {
  const sheets = Object.entries(rowsBySheet).map(([sheet, data]) => ({
    sheet,
    data,
  }));
  return writeXlsxFile(sheets as never).toBuffer();
}

/** A workbook with a header, one good row, and `rowXml` below them. */
async function writeWorkbookWithRow(rowXml: string) {
  const parts = await readZip(
    await writeWorkbook({ Lista: [HEADER, ['Giz', 'CX', 3]] }),
  );
  const archive = new yazl.ZipFile();
  for (const [name, content] of parts) {
    const xml = content
      .toString()
      .replace('</sheetData>', `${rowXml}</sheetData>`);
    archive.addBuffer(Buffer.from(xml), name);
  }
  archive.end();
  return buffer(archive.outputStream);
}

function buildRowXml(costCellXml: string) {
  return `<row r="3"><c r="A3" t="inlineStr"><is><t>Cola</t></is></c>${costCellXml}</row>`;
}

it('takes a number cell as it is', async () => {
  const content = await writeWorkbook({
    Lista: [['Custos'], [], HEADER, ['Giz', 'CX', 1.234, '007']],
  });

  expect(await readProductFile(content)).toMatchObject({
    items: [{ name: 'Giz', unit: 'CX', unitCost: '1.234', code: '007' }],
    problems: [],
  });
});

it('reads every sheet that has a list', async () => {
  const content = await writeWorkbook({
    Capa: [['Tabela de 2027']],
    Papelaria: [HEADER, ['Giz', 'CX', 3]],
    Limpeza: [
      ['Custo', 'Descrição', 'Un.'],
      ['R$ 2,50', 'Sabão', 'UN'],
    ],
  });

  expect(await readProductFile(content)).toMatchObject({
    items: [{ name: 'Giz' }, { name: 'Sabão', unitCost: '2.5' }],
    problems: [],
  });
});

it('names the sheet and the line of a cost that became a date', async () => {
  const date = { value: new Date('2027-05-01'), format: 'dd/mm/yyyy' };
  const content = await writeWorkbook({
    Capa: [['Tabela']],
    Limpeza: [HEADER, [], ['Sabão', 'UN', date]],
  });

  expect((await readProductFile(content)).problems).toMatchObject([
    {
      message: expect.stringMatching(/^Aba “Limpeza” · Linha 3.*01\/05\/2027/),
    },
  ]);
});

it('rounds the result of a formula to four places', async () => {
  const content = await writeWorkbookWithRow(
    buildRowXml('<c r="C3"><f>10/3</f><v>3.3333333333333335</v></c>'),
  );

  expect((await readProductFile(content)).items[1].unitCost).toBe('3.3333');
});

it('names a row whose formula failed', async () => {
  const content = await writeWorkbookWithRow(
    buildRowXml('<c r="C3" t="e"><f>1/0</f><v>#DIV/0!</v></c>'),
  );

  expect(await readProductFile(content)).toMatchObject({
    items: [{ name: 'Giz' }],
    problems: [{ line: 3 }],
  });
});

it('ignores an empty cell that is formatted far from the list', async () => {
  const content = await writeWorkbookWithRow(
    '<row r="99999"><c r="XFD99999"/></row>',
  );

  expect((await readProductFile(content)).items).toHaveLength(1);
});

it.each([
  ['unpacks to 30 MB', () => ' '.repeat(30_000_000)],
  [
    'fills its very last cell',
    () => '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>',
  ],
  ['names a row past any limit', () => '<row r="9e15"/>'],
])('refuses a workbook that %s', async (_name, buildXml) => {
  const content = await writeWorkbookWithRow(buildXml());

  await expect(readProductFile(content)).rejects.toMatchObject({
    problem: { code: 'file_too_large' },
  });
});

it('explains a workbook that was cut short', async () => {
  const content = await writeWorkbook({ Lista: [HEADER] });

  expect(
    (await readProductFile(content.subarray(0, 500))).problems,
  ).toMatchObject([
    { message: expect.stringContaining('Salve como CSV UTF-8 ou XLSX') },
  ]);
});
