import type { EndpointInput } from '@tender-finder/domain/api';
import type { CompanyProfile } from '@tender-finder/domain/companies';
import {
  type FitPart,
  getFitEndpoint,
  listFitScoresEndpoint,
  searchByFitEndpoint,
} from '@tender-finder/domain/fit';
import type { ChecklistSwitch } from '@tender-finder/domain/vault';
import { buildRequiredDocuments } from '../../support/builders/vault';
import { createSubscriber } from '../../support/server/market';
import type { ServerFixture } from '../../support/server/server-fixture';
import {
  type MutationOverrides,
  sendMutations,
} from '../../support/server/sync';
import { createDocument } from '../../support/server/vault';

interface TenderKey {
  controlNumber: string;
}

/** A subscriber whose company has `profile`. */
export async function createFitClient(
  server: ServerFixture,
  profile: Partial<CompanyProfile> = {},
) {
  const { user, params } = await createSubscriber(server, profile);
  const company = { id: params.companyId };
  const sendMutation = (mutation: MutationOverrides) =>
    sendMutations(server, { user, company }, [mutation]);
  const requestFit = ({ controlNumber }: TenderKey) =>
    server.call(getFitEndpoint, { user, params: { ...params, controlNumber } });

  return {
    requestFit,
    async getReason(tender: TenderKey, part: FitPart) {
      const { body } = await requestFit(tender);
      return body.reasons.find((reason) => reason.part === part);
    },
    /** In the order of `tenders`. */
    async listScores(tenders: TenderKey[]) {
      const controlNumbers = tenders.map(({ controlNumber }) => controlNumber);
      const { body } = await server.call(listFitScoresEndpoint, {
        user,
        params,
        body: { controlNumbers },
      });
      return controlNumbers.map(
        (controlNumber) =>
          body.items.find((item) => item.controlNumber === controlNumber)
            ?.score,
      );
    },
    async search(query: EndpointInput<typeof searchByFitEndpoint>['query']) {
      const { body } = await server.call(searchByFitEndpoint, {
        user,
        params,
        query,
      });
      return body;
    },
    async createDocuments(documents = buildRequiredDocuments()) {
      for (const fields of documents)
        await createDocument(server, company, fields);
    },
    createSwitch: (fields: ChecklistSwitch) =>
      sendMutation({ entity: 'checklistSwitch', op: 'create', fields }),
    updateProfile: (fields: Partial<CompanyProfile>) =>
      sendMutation({
        entity: 'company',
        op: 'update',
        rowId: company.id,
        fields,
      }),
  };
}
