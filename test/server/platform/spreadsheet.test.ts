import { readSheet } from 'read-excel-file/node';
import { expect, test } from 'vitest';
import {
  type SpreadsheetColumn,
  writeSpreadsheet,
} from '../../../server/platform/spreadsheet';
import { readZip } from '../../support/read-zip';

type ColumnType = SpreadsheetColumn<string>['type'];

function writeCell(type: ColumnType, value: string) {
  return writeSpreadsheet({
    name: 'Teste',
    columns: [{ header: 'Valor', type, getValue: (row) => row }],
    rows: [value],
  });
}

async function readWrittenCell(type: ColumnType, value: string) {
  const [, [cell]] = await readSheet(await writeCell(type, value));
  return cell;
}

test.each(['=1+1', '+55 31', '-2', '@SUM(A1)', '<b>&"'])(
  'the text %s reads back unchanged',
  async (text) => {
    expect(await readWrittenCell('text', text)).toBe(text);
  },
);

test('text that starts like a formula writes no formula', async () => {
  const files = await readZip(await writeCell('text', '=1+1'));
  expect(files.get('xl/worksheets/sheet1.xml')?.toString()).not.toContain(
    '<f>',
  );
});

test('money is a number', async () => {
  expect(await readWrittenCell('money', '48500.57')).toBe(48_500.57);
});

test('an instant shows Brasília time', async () => {
  expect(await readWrittenCell('dateTime', '2027-01-22T15:00:00.000Z')).toEqual(
    new Date('2027-01-22T12:00:00Z'),
  );
});

test("text is cut to Excel's cell limit", async () => {
  expect(await readWrittenCell('text', 'a'.repeat(40_000))).toHaveLength(
    32_767,
  );
});
