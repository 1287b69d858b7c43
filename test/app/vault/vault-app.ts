import {
  type CertificateReading,
  documentEntity,
  type DocumentFields,
  readCertificateEndpoint,
  uploadFileEndpoint,
} from '@tender-finder/domain/vault';
import { screen } from '@testing-library/react-native';
import { mockEndpoint } from '../../support/app/api-server';
import { pressControl } from '../../support/app/interactions';
import { createTestApp, TEST_COMPANY } from '../../support/app/render-app';
import { buildCard } from '../../support/builders/funnel';
import {
  buildDocumentFields,
  buildFileContent,
} from '../../support/builders/vault';

export function mockReading(overrides: Partial<CertificateReading> = {}) {
  mockEndpoint(readCertificateEndpoint, () => ({
    type: 'cndt',
    issuer: 'TST',
    issuedAt: '2027-01-02',
    expiresAt: '2027-07-01',
    expirySource: 'printed',
    result: 'negative',
    notValidForTenders: false,
    cnpj: null,
    cnpjRoot: null,
    isOtherCompany: false,
    ...overrides,
  }));
}

export function buildCardClosingAt(proposalCloseAt: string) {
  const card = buildCard();
  return { ...card, tender: { ...card.tender, proposalCloseAt } };
}

export async function createVaultApp() {
  const app = await createTestApp();
  const uploadedRefs: string[] = [];
  const fileDetails = {
    contentType: 'application/pdf',
    sizeBytes: 2048,
  } as const;
  app.sync.deriveFields = () => fileDetails;
  mockEndpoint(
    uploadFileEndpoint,
    ({ params }) => void uploadedRefs.push(params.fileRef),
  );

  async function pickFile(
    content = buildFileContent('pdf'),
    buttonName = 'Escolher arquivo',
  ) {
    app.filesToPick.push({ name: 'certidao.pdf', content });
    await pressControl(buttonName);
  }

  return {
    ...app,
    uploadedRefs,
    pickFile,
    putDocument: (overrides: Partial<DocumentFields>) =>
      app.sync.putRow(TEST_COMPANY.id, documentEntity, {
        ...buildDocumentFields(overrides),
        ...fileDetails,
      }),
    /** In the open form, picks a readable PDF and saves. */
    async addCertificate() {
      mockReading();
      await pickFile();
      await screen.findByText(/Confira antes de salvar/);
      await pressControl('Salvar');
    },
  };
}
