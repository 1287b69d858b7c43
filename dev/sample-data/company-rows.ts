import { randomUUID } from 'node:crypto';
import {
  type AlertProfileFields,
  EMPTY_ALERT_CRITERIA,
} from '@tender-finder/domain/alerts';
import {
  type LegalDetails,
  legalDetailsEntity,
} from '@tender-finder/domain/declarations';
import type { Entity, Fields, Scope } from '@tender-finder/domain/sync';
import {
  addDays,
  fromBrasiliaTime,
  toBrasiliaDate,
} from '@tender-finder/domain/time';
import { reminderHandler } from '../../server/features/agenda';
import { alertProfileHandler } from '../../server/features/alerts';
import { pricingRatesHandler } from '../../server/features/calculator';
import { legalDetailsHandler } from '../../server/features/declarations';
import { type EntityHandler, publishChange } from '../../server/features/sync';
import type { Context } from '../../server/platform/context';
import type { SampleAccount } from './account';

const SAMPLE_LEGAL_DETAILS: LegalDetails = {
  ...legalDetailsEntity.defaults,
  street: 'Avenida Exemplo',
  streetNumber: '1500',
  district: 'Centro',
  postalCode: '30130010',
  representativeName: 'Representante de Demonstração',
  representativeCpf: '11144477735',
  representativeRole: 'Sócio-administrador',
};

export const SAMPLE_RATES = {
  overheadPct: '8',
  marginPct: '18',
  taxPct: '5.32',
};

const SAMPLE_ALERT_PROFILES: AlertProfileFields[] = [
  {
    ...EMPTY_ALERT_CRITERIA,
    name: 'Limpeza – MG, SP',
    keywords: ['material de limpeza', 'detergente', 'saco para lixo'],
    excludedWords: ['automotivo'],
    ufs: ['MG', 'SP'],
    active: true,
  },
  {
    ...EMPTY_ALERT_CRITERIA,
    name: 'Papéis',
    keywords: ['papel A4', 'papel higiênico'],
    valueMax: '500000',
    active: true,
  },
];

const SAMPLE_REMINDERS = [
  {
    title: 'Pedir cotação de papel A4 ao fornecedor',
    daysAhead: 1,
    time: '10:00',
  },
  { title: 'Atualizar o cadastro no SICAF', daysAhead: 5, time: '14:00' },
];

/** The sample company's alerts, reminders, legal details and calculator percentages. */
export async function createSampleCompanyRows(
  context: Context,
  { companyId, userId }: SampleAccount,
): Promise<void> {
  const scope: Scope = { kind: 'company', id: companyId };
  const today = toBrasiliaDate(context.clock.now());

  function createRow<E extends Entity>(
    handler: EntityHandler<E>,
    rowId: string,
    fields: Fields<E>,
  ): Promise<void> {
    return context.db.transaction().execute(async (db) => {
      const writeContext = { ...context, db, scope, userId };
      await publishChange(writeContext, {
        scope,
        entity: handler.entity,
        rowIds: [rowId],
      });
      await handler.create?.(writeContext, rowId, fields);
    });
  }

  await createRow(legalDetailsHandler, companyId, SAMPLE_LEGAL_DETAILS);
  await createRow(pricingRatesHandler, companyId, SAMPLE_RATES);
  for (const profile of SAMPLE_ALERT_PROFILES)
    await createRow(alertProfileHandler, randomUUID(), profile);
  for (const { title, daysAhead, time } of SAMPLE_REMINDERS) {
    await createRow(reminderHandler, randomUUID(), {
      title,
      dueAt: fromBrasiliaTime(addDays(today, daysAhead), time).toISOString(),
      linkedControlNumber: null,
      done: false,
    });
  }
}
