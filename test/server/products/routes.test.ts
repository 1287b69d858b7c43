import {
  deleteProductsEndpoint,
  downloadProductTemplateEndpoint,
  importProductsEndpoint,
  type ItemChoice,
  listItemMatchesEndpoint,
  MAX_PRODUCT_COUNT,
  type ProductFields,
  readProductsEndpoint,
} from '@tender-finder/domain/products';
import { sql } from 'kysely';
import { readSheet } from 'read-excel-file/node';
import { describe, expect, it } from 'vitest';
import { buildProduct } from '../../support/builders/products';
import { createSubscriber } from '../../support/server/market';
import {
  type MutationOverrides,
  sendMutations,
} from '../../support/server/sync';
import { createTender } from '../../support/server/tenders';
import { startSharedTestServer } from '../../support/server/test-server';

const server = await startSharedTestServer();
const { controlNumber } = await createTender(server, {
  items: [
    {
      number: 10,
      description: 'Detergente neutro 500 ml',
      unit: 'Frasco',
      quantity: '100',
      estUnitValue: '2.45',
    },
    { number: 20, description: 'Arroz', unit: 'Unidade' },
    { number: 30, description: 'Vassoura de nylon', estUnitValue: null },
  ],
});

async function createClient() {
  const caller = await createSubscriber(server, { keywords: ['vassoura'] });
  const company = { id: caller.params.companyId };
  async function syncRows(entity: string, mutations: MutationOverrides[] = []) {
    const { body } = await sendMutations(
      server,
      { ...caller, company },
      mutations,
    );
    return body.changes.filter(
      (change) => change.entity === entity && change.fields,
    );
  }
  return {
    caller,
    syncRows,
    readText: (text: string) =>
      server.call(readProductsEndpoint, {
        ...caller,
        upload: Buffer.from(text),
      }),
    importItems: (items: ProductFields[]) =>
      server.call(importProductsEndpoint, { ...caller, body: { items } }),
    createChoice: (fields: Partial<ItemChoice>) =>
      syncRows('itemChoice', [
        {
          entity: 'itemChoice',
          op: 'create',
          fields: {
            controlNumber,
            itemNumber: 20,
            isOwn: true,
            productId: null,
            ...fields,
          },
        },
      ]),
    async listMatches() {
      const body = { controlNumbers: [controlNumber] };
      return (await server.call(listItemMatchesEndpoint, { ...caller, body }))
        .body.items[0].matches;
    },
  };
}

function buildProducts(count: number, nameLength = 10) {
  return Array.from({ length: count }, (_, index) =>
    buildProduct({ name: `Giz ${index} `.padEnd(nameLength, 'x') }),
  );
}

describe('reading a file', () => {
  it('stores nothing', async () => {
    const client = await createClient();

    const { body } = await client.readText('Produto;Un.;Custo\nGiz;CX;R$ 3,50');

    expect(body.items).toMatchObject([
      { name: 'Giz', unit: 'CX', unitCost: '3.5' },
    ]);
    expect(await client.syncRows('product')).toEqual([]);
  });

  it('knows every column of the template', async () => {
    const client = await createClient();
    const { bytes } = await server.call(downloadProductTemplateEndpoint, {
      user: client.caller.user,
    });
    const [header] = await readSheet(bytes);

    const { body } = await client.readText(
      `${header.join(';')}\nGiz;CX;3;Alfa;07`,
    );

    expect(body.items).toEqual([
      { name: 'Giz', unit: 'CX', unitCost: '3', brand: 'Alfa', code: '07' },
    ]);
  });

  it('refuses more than 5,000 products', async () => {
    const rows = buildProducts(MAX_PRODUCT_COUNT + 1).map(
      ({ name }) => `${name};UN;1`,
    );

    const reply = await (
      await createClient()
    ).readText(`Produto;Un;Custo\n${rows.join('\n')}`);

    expect(reply).toMatchObject({
      status: 413,
      body: { code: 'too_many_products' },
    });
  });

  it('refuses more than 5 MB', async () => {
    const { body } = await (
      await createClient()
    ).readText('x'.repeat(readProductsEndpoint.upload.maxBytes + 1));

    expect(body.code).toBe('file_too_large');
  });
});

describe('saving an import', () => {
  it('updates the product of an earlier one', async () => {
    const client = await createClient();
    await client.importItems([buildProduct()]);
    const [{ rowId }] = await client.syncRows('product');

    await client.importItems([buildProduct({ unitCost: '2' })]);

    expect(await client.syncRows('product')).toMatchObject([
      { rowId, fields: { unitCost: '2' } },
    ]);
  });

  it('takes 5,000 long names in one request', async () => {
    const { body } = await (
      await createClient()
    ).importItems(buildProducts(MAX_PRODUCT_COUNT, 250));

    expect(body).toEqual({ createdCount: MAX_PRODUCT_COUNT, updatedCount: 0 });
  });

  it("saves nothing when it would pass the company's limit", async () => {
    const client = await createClient();
    await client.importItems([buildProduct()]);

    const { body } = await client.importItems(buildProducts(MAX_PRODUCT_COUNT));

    expect(body.code).toBe('too_many_products');
    expect(await client.syncRows('product')).toHaveLength(1);
  });
});

it("deletes all of one company's products", async () => {
  const [client, otherClient] = [await createClient(), await createClient()];
  await client.importItems(buildProducts(2));
  await otherClient.importItems(buildProducts(2));

  await server.call(deleteProductsEndpoint, client.caller);

  expect(await client.syncRows('product')).toEqual([]);
  expect(await otherClient.syncRows('product')).toHaveLength(2);
});

describe('item matches', () => {
  it('come from products and keywords', async () => {
    const client = await createClient();
    const [{ rowId }] = await client.syncRows('product', [
      { entity: 'product', op: 'create', fields: buildProduct() },
    ]);

    expect(await client.listMatches()).toEqual([
      {
        itemNumber: 10,
        productId: rowId,
        keyword: null,
        hasSameUnit: true,
        estimatedValue: '245.00',
      },
      {
        itemNumber: 30,
        productId: null,
        keyword: 'vassoura',
        hasSameUnit: false,
        estimatedValue: null,
      },
    ]);
  });

  it('follow a product that was renamed', async () => {
    const client = await createClient();
    await client.importItems([buildProduct()]);
    const [{ productId }] = await client.listMatches();

    await client.syncRows('product', [
      {
        entity: 'product',
        op: 'update',
        rowId: productId!,
        fields: { name: 'Arroz' },
      },
    ]);

    expect((await client.listMatches())[0]).toMatchObject({
      itemNumber: 20,
      productId,
    });
  });

  it('compare the unit of a chosen product', async () => {
    const client = await createClient();
    await client.importItems([buildProduct({ name: 'Cereal' })]);
    const [{ rowId: productId }] = await client.syncRows('product');

    await client.createChoice({ productId });

    expect((await client.listMatches())[0]).toMatchObject({
      itemNumber: 20,
      productId,
      hasSameUnit: true,
    });
  });

  it("never use another company's product", async () => {
    const [client, otherClient] = [await createClient(), await createClient()];
    await otherClient.importItems([buildProduct()]);
    const [{ rowId: productId }] = await otherClient.syncRows('product');

    await client.createChoice({ productId });

    expect(await client.listMatches()).toMatchObject([
      { productId: null },
      { productId: null },
    ]);
  });
});

it('prunes only the choices that are over two years old', async () => {
  const client = await createClient();
  const [{ rowId }] = await client.createChoice({ itemNumber: 10 });
  await client.createChoice({ itemNumber: 20 });
  await sql`UPDATE sync_row SET updated_at = '2024-01-01' WHERE row_id = ${rowId}`.execute(
    server.db,
  );

  await sql`SELECT graphile_worker.add_job('prune_item_choices')`.execute(
    server.db,
  );
  await server.runJobs();

  expect(await client.syncRows('itemChoice')).toMatchObject([
    { fields: { itemNumber: 20 } },
  ]);
});
