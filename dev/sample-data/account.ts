import type { CompanyProfile } from '@tender-finder/domain/companies';
import { DAY_MS } from '@tender-finder/domain/time';
import type { ServerDependencies } from '../../server/dependencies';
import { hashNewPassword } from '../../server/features/accounts';
import { createCompany } from '../../server/features/companies';
import { APP_STORE_ENVIRONMENT } from '../stand-ins/stores';

export const SAMPLE_ACCOUNT = {
  email: 'demo@exemplo.test',
  password: 'licitar-demo-2027',
};

const SAMPLE_COMPANY: CompanyProfile = {
  legalName: 'Distribuidora Exemplo Ltda',
  cnpj: '12ABC34501DE35',
  size: 'ME',
  uf: 'MG',
  city: 'Belo Horizonte',
  ibgeCityCode: '3106200',
  keywords: [
    'material de limpeza',
    'detergente',
    'papel higiênico',
    'saco para lixo',
    'papel A4',
  ],
  catalogCodes: [],
  regionUfs: ['MG', 'SP'],
  regionCities: [],
  valueMin: '5000',
  valueMax: '500000',
  modalities: [6, 8],
};

export interface SampleAccount {
  userId: string;
  companyId: string;
}

/** Returns undefined when an earlier start has already created the account. */
export async function createSampleAccount(
  dependencies: ServerDependencies,
): Promise<SampleAccount | undefined> {
  const { db, clock } = dependencies;
  const now = clock.now();
  const user = await db
    .insertInto('userAccount')
    .values({
      name: 'Conta de Demonstração',
      email: SAMPLE_ACCOUNT.email,
      passwordHash: await hashNewPassword(SAMPLE_ACCOUNT.password),
      emailConfirmedAt: now,
      createdAt: now,
    })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!user) return undefined;

  await db
    .insertInto('subscription')
    .values({
      store: 'app_store',
      purchaseId: `${APP_STORE_ENVIRONMENT}/1`,
      plan: 'm12',
      status: 'active',
      willRenew: true,
      userId: user.id,
      expiresAt: new Date(now.getTime() + 365 * DAY_MS),
    })
    .execute();
  const company = await createCompany(dependencies, user.id, SAMPLE_COMPANY);
  return { userId: user.id, companyId: company.id };
}
