import { randomUUID } from 'node:crypto';
import { signInEndpoint } from '@tender-finder/domain/accounts';
import { listCompaniesEndpoint } from '@tender-finder/domain/companies';
import {
  type Entity,
  type FieldValues,
  type Mutation,
  type RowChange,
  syncCompanyEndpoint,
} from '@tender-finder/domain/sync';
import type { Instant } from '@tender-finder/domain/time';
import { callEndpoint } from '../call-endpoint';
import { SAMPLE_ACCOUNT } from './account';

export interface NewRow {
  entity: Entity;
  fields: FieldValues;
}

export interface SampleSession {
  user: { accessToken: string };
  company: { cnpj: string; legalName: string };
  /** The company's rows and tombstones at sign-in. */
  changes: RowChange[];
  serverTime: Instant;
  createRows(rows: NewRow[]): Promise<unknown>;
}

/** Undefined when the developer has changed the password or deleted the company. */
export async function openSampleSession(
  apiUrl: string,
): Promise<SampleSession | undefined> {
  const { body: user } = await callEndpoint(apiUrl, signInEndpoint, {
    body: SAMPLE_ACCOUNT,
  });
  const companies = await callEndpoint(apiUrl, listCompaniesEndpoint, { user });
  const company = companies.body.items?.[0];
  if (!company) return undefined;

  const sendMutations = (mutations: Mutation[]) =>
    callEndpoint(apiUrl, syncCompanyEndpoint, {
      user,
      params: { companyId: company.id },
      body: { mutations },
    });
  const { changes, serverTime } = (await sendMutations([])).body;
  return {
    user,
    company,
    changes,
    serverTime,
    createRows: (rows) =>
      sendMutations(
        rows.map(({ entity, fields }) => ({
          id: randomUUID(),
          deviceId: randomUUID(),
          entity: entity.name,
          rowId: randomUUID(),
          op: 'create',
          fields,
          baseVersion: 0,
          editedAt: serverTime,
        })),
      ),
  };
}
