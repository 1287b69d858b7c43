import { buffer } from 'node:stream/consumers';
import { productProblems } from '@tender-finder/domain/products';
import yauzl from 'yauzl';
import yazl from 'yazl';
import { ProblemError } from '../../../platform/http';

const LIMITS = {
  entryCount: 2000,
  /** 5,000 rows of 80 columns take about 15 MB. */
  unpackedBytes: 25_000_000,
  sheetCount: 100,
  cellCount: 10_000_000,
};

const TAG = /<(?:\w+:)?(c|row|sheet)\s[^<]*/g;
const ADDRESS_ATTRIBUTE = /\br\s*=\s*["']([A-Z]*)([^"']*)/g;

function assertLimit(name: keyof typeof LIMITS, value: number): void {
  if (value <= LIMITS[name]) return;
  throw new ProblemError(
    productProblems.fileTooLarge,
    `The workbook's ${name} of ${value} exceeds ${LIMITS[name]}`,
  );
}

function toColumnNumber(letters: string): number {
  return [...letters].reduce(
    (number, letter) => number * 26 + parseInt(letter, 36) - 9,
    0,
  );
}

/** The reader allocates every cell up to the last filled one, and every row up to the last named one. */
function measureXml(xml: string): { sheetCount: number; cellCount: number } {
  let sheetCount = 0;
  let lastRow = 0;
  let lastFilledRow = 0;
  let lastFilledColumn = 0;
  for (const [tag, tagName] of xml.matchAll(TAG)) {
    if (tagName === 'sheet') sheetCount += 1;
    for (const [, letters = '', digits] of tag.matchAll(ADDRESS_ATTRIBUTE)) {
      lastRow = Math.max(lastRow, Number(digits));
      if (tag.endsWith('/>')) continue;
      lastFilledRow = Math.max(lastFilledRow, Number(digits));
      lastFilledColumn = Math.max(lastFilledColumn, toColumnNumber(letters));
    }
  }
  return {
    sheetCount,
    cellCount: Math.max(lastRow, lastFilledRow * lastFilledColumn),
  };
}

/**
 * Refuses a workbook that would exhaust memory, since the XLSX reader has no
 * limits. Returns a copy with only the parts that were measured.
 */
export async function limitWorkbook(content: Buffer): Promise<Buffer> {
  const archive = await yauzl.fromBufferPromise(content);
  assertLimit('entryCount', archive.entryCount);
  const copy = new yazl.ZipFile();
  let unpackedBytes = 0;
  let sheetCount = 0;
  let maxCellCount = 0;
  for await (const entry of archive.eachEntry()) {
    if (!/\.(xml|rels)$/.test(entry.fileName)) continue;
    // yauzl fails when an entry unpacks to more than it declares.
    unpackedBytes += entry.uncompressedSize;
    assertLimit('unpackedBytes', unpackedBytes);
    const xml = await buffer(await archive.openReadStreamPromise(entry));
    const size = measureXml(xml.toString());
    sheetCount += size.sheetCount;
    maxCellCount = Math.max(maxCellCount, size.cellCount);
    copy.addBuffer(xml, entry.fileName, { compress: false });
  }
  assertLimit('sheetCount', sheetCount);
  // Several sheets may name the same part.
  assertLimit('cellCount', sheetCount * maxCellCount);
  copy.end();
  return buffer(copy.outputStream);
}
