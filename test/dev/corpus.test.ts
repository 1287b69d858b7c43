import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { expect, onTestFinished, test } from 'vitest';
import { loadOpenCorpusTenders } from '../../dev/corpus';
import { completeDraft } from '../../dev/stand-ins/pncp/tender-draft';
import { TEST_NOW } from '../support/test-clock';

const now = new Date(TEST_NOW);

function buildHeader(header = {}) {
  return completeDraft({ header }, now).header;
}

async function writeCorpus(recordsByName: Record<string, object[]>) {
  const directory = await mkdtemp(join(tmpdir(), 'corpus-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  for (const [name, records] of Object.entries(recordsByName)) {
    const lines = records.map((record) => JSON.stringify(record));
    await writeFile(
      join(directory, `${name}.jsonl.gz`),
      gzipSync(lines.join('\n')),
    );
  }
  return directory;
}

test('reads missing files as empty', async () => {
  expect(await loadOpenCorpusTenders(await writeCorpus({}), now)).toEqual([]);
});

test('reads an item whose text holds a Unicode line separator', async () => {
  const header = buildHeader();
  const item = {
    numeroControlePNCP: header.numeroControlePNCP,
    descricao: 'Luva\u2028M',
  };
  const directory = await writeCorpus({ tenders: [header], items: [item] });

  expect(await loadOpenCorpusTenders(directory, now)).toMatchObject([
    { items: [item] },
  ]);
});

test('leaves out tenders that are closed, unpublished or without an object', async () => {
  const tenders = [
    buildHeader({ dataEncerramentoProposta: '2027-01-08T11:59:00' }),
    buildHeader({ dataPublicacaoPncp: '2027-01-08T12:01:00' }),
    buildHeader({ objetoCompra: undefined }),
  ];

  expect(
    await loadOpenCorpusTenders(await writeCorpus({ tenders }), now),
  ).toEqual([]);
});
