import { DAY_MS } from '@tender-finder/domain/time';
import { expect, it } from 'vitest';
import { loadChecklistData } from '../../../server/features/vault';
import { pruneVaultJob } from '../../../server/features/vault/jobs';
import { enqueueJob } from '../../../server/platform/jobs';
import { createUser } from '../../support/server/accounts';
import { createCompany } from '../../support/server/companies';
import { sendMutations } from '../../support/server/sync';
import { startSharedTestServer } from '../../support/server/test-server';
import { createDocument } from '../../support/server/vault';

const server = await startSharedTestServer();
const CONTROL_NUMBER = '00000000000100-1-000001/2027';

async function createSwitches(controlNumbers: (string | null)[]) {
  const user = await createUser(server);
  const company = await createCompany(server, user);
  const { body } = await sendMutations(
    server,
    { user, company },
    controlNumbers.map((controlNumber) => ({
      entity: 'checklistSwitch',
      op: 'create',
      fields: { controlNumber, itemId: 'cndt', isRequired: false },
    })),
  );
  return { company, statuses: body.results.map(({ status }) => status) };
}

it('keeps one switch per item for the company and one per tender', async () => {
  const { statuses } = await createSwitches([
    null,
    null,
    CONTROL_NUMBER,
    CONTROL_NUMBER,
  ]);

  expect(statuses).toEqual(['applied', 'merged', 'applied', 'merged']);
});

it('loads the longest-lasting document of each type and restriction', async () => {
  const company = await createCompany(server, await createUser(server));
  await createDocument(server, company, { expiresAt: '2026-12-31' });
  await createDocument(server, company, { expiresAt: '2027-03-01' });
  await createDocument(server, company, { restriction: 'positive' });

  const { documents } = await loadChecklistData(server.db, company.id);

  expect(documents).toEqual([
    { type: 'federal_cnd', expiresAt: null, restriction: 'positive' },
    { type: 'federal_cnd', expiresAt: '2027-03-01', restriction: null },
  ]);
});

it("prunes a tender's switches after two years, but not the company's", async () => {
  const { company } = await createSwitches([null, CONTROL_NUMBER]);
  server.clock.advance(731 * DAY_MS);

  await enqueueJob(server.db, pruneVaultJob, {});
  await server.runJobs();

  expect(
    (await loadChecklistData(server.db, company.id)).switches,
  ).toMatchObject([{ controlNumber: null }]);
});
