import { randomInt } from 'node:crypto';
import type { CompanyProfile } from '@tender-finder/domain/companies';
import { addDays, toBrasiliaDate } from '@tender-finder/domain/time';
import {
  buildTenderPurchase,
  parseItemResults,
  runHistoryTransaction,
  storeAwards,
} from '../../../server/features/market';
import { buildTender, buildTenderItem } from '../builders/tenders';
import { createUser } from './accounts';
import { createSubscription } from './billing';
import { createCompany } from './companies';
import type { ServerFixture } from './server-fixture';

export interface AwardFields {
  description?: string;
  unit?: string;
  catalogCode?: string;
  quantity?: number;
  unitValue?: number;
  estUnitValue?: number;
  awardedOn?: string;
  supplierTaxId?: string;
  supplierName?: string;
  /** By default, each award is a purchase of its own. */
  controlNumber?: string;
  buyerCnpj?: string;
  uf?: string;
}

/** Stores awards as if they had been read from PNCP's item results. */
export function createAwards(server: ServerFixture, awards: AwardFields[]) {
  const defaultDate = addDays(toBrasiliaDate(server.clock.now()), -30);
  const records = awards.flatMap((award) => {
    const result = {
      niFornecedor: award.supplierTaxId ?? '11222333000181',
      nomeRazaoSocialFornecedor:
        award.supplierName ?? 'FORNECEDORA EXEMPLO LTDA',
      quantidadeHomologada: award.quantity ?? 100,
      valorUnitarioHomologado: award.unitValue ?? 10,
      dataResultado: award.awardedOn,
    };
    const item = buildTenderItem({
      number: randomInt(1, 2 ** 40),
      description: award.description ?? 'Detergente neutro 500 ml',
      unit: award.unit ?? 'Unidade',
      catalogCode: award.catalogCode ?? null,
      estUnitValue: award.estUnitValue?.toString() ?? null,
    });
    const purchase = buildTenderPurchase(buildTender(award));
    return parseItemResults([result], { purchase, item, defaultDate });
  });
  return runHistoryTransaction(server.db, (tx) =>
    storeAwards(tx, records, 'pncp'),
  );
}

/** The `user` and `params` of a call to a paid route. */
export async function createSubscriber(
  server: ServerFixture,
  profile: Partial<CompanyProfile> = {},
) {
  const user = await createUser(server);
  const company = await createCompany(server, user, profile);
  await createSubscription(server, user);
  return { user, params: { companyId: company.id } };
}
