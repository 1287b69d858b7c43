import { describe, expect, jest, test } from '@jest/globals';
import { commonProblems } from '@tender-finder/domain/api';
import { cardEntity } from '@tender-finder/domain/funnel';
import { syncCompanyEndpoint } from '@tender-finder/domain/sync';
import {
  downloadFileEndpoint,
  MAX_FILE_BYTES,
  uploadFileEndpoint,
} from '@tender-finder/domain/vault';
import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { HttpResponse } from 'msw';
import { Linking } from 'react-native';
import { SessionStore } from '../../../app/features/accounts';
import { createPlatform } from '../../../app/platform/platform';
import {
  buildProblemResponse,
  mockEndpoint,
} from '../../support/app/api-server';
import {
  fillField,
  pressAlertButton,
  pressControl,
} from '../../support/app/interactions';
import { TEST_COMPANY, TEST_USER } from '../../support/app/render-app';
import { buildFileContent } from '../../support/builders/vault';
import { buildCardClosingAt, createVaultApp, mockReading } from './vault-app';

describe('the list', () => {
  test('explains how to add the first document', async () => {
    await (await createVaultApp()).launch('cofre');

    expect(
      await screen.findByText('Guarde aqui as suas certidões'),
    ).toBeOnTheScreen();
  });

  test('sorts by expiry and states each status', async () => {
    const app = await createVaultApp();
    for (const expiresAt of [null, '2027-07-04', '2027-01-05', '2027-01-18'])
      app.putDocument({ expiresAt });
    await app.launch('cofre');

    const tags = await screen.findAllByText(/^(venceu|em \d|4 jul|não vence)/);

    expect(tags.map((tag) => tag.props.children)).toEqual([
      'venceu há 3 dias',
      'em 10 dias',
      '4 jul',
      'não vence',
    ]);
  });

  test('filters by a count of the summary', async () => {
    const app = await createVaultApp();
    app.putDocument({ title: 'Antiga', expiresAt: '2027-01-05' });
    app.putDocument({ title: 'Atual' });
    await app.launch('cofre');

    await pressControl(/vencido/);

    expect(screen.getByText('Antiga')).toBeOnTheScreen();
    expect(screen.queryByText('Atual')).toBeNull();
  });

  test('warns of an expiry before a tracked tender closes', async () => {
    const app = await createVaultApp();
    app.putDocument({ expiresAt: '2027-02-27' });
    app.sync.putRow(
      TEST_COMPANY.id,
      cardEntity,
      buildCardClosingAt('2027-03-01T12:00:00.000Z'),
    );
    await app.launch('cofre');

    expect(await screen.findByText('em 50 dias')).toBeOnTheScreen();
  });

  test("links an expiring certificate to its issuer's site", async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    const app = await createVaultApp();
    app.putDocument({ type: 'cndt', expiresAt: '2027-01-18' });
    await app.launch('cofre');

    await pressControl('Emitir nova');

    expect(openUrl).toHaveBeenCalledWith('https://cndt-certidao.tst.jus.br/');
  });
});

describe('adding', () => {
  async function openForm(path = 'cofre/guardar') {
    const app = await createVaultApp();
    await app.launch(path);
    return app;
  }

  test('fills the form from a PDF and sends the file with its document', async () => {
    const app = await openForm();
    await app.addCertificate();

    await waitFor(() => expect(app.sync.mutations).toHaveLength(1));
    expect(app.sync.mutations[0]?.fields).toEqual({
      type: 'cndt',
      title: 'Débitos trabalhistas',
      issuer: 'TST',
      issuedAt: '2027-01-02',
      expiresAt: '2027-07-01',
      restriction: null,
      fileRef: app.uploadedRefs[0],
    });
  });

  test('keeps what the user typed before the PDF was read', async () => {
    const app = await openForm();
    await fillField('Nome', 'CNDT da matriz');
    mockReading();

    await app.pickFile();

    await screen.findByDisplayValue('01/07/2027');
    expect(screen.getByLabelText('Nome')).toHaveDisplayValue('CNDT da matriz');
  });

  test.each([
    [{ result: 'positive' }, /Esta certidão é positiva/],
    [{ notValidForTenders: true }, /diz que não vale para licitações/],
    [
      { isOtherCompany: true, cnpj: '90021382000122' },
      /90.021.382\/0001-22.*outra empresa/,
    ],
    [{ type: 'fgts_crf' }, /parece ser “Regularidade do FGTS”/],
  ] as const)('warns of %o', async (reading, warning) => {
    const app = await openForm('cofre/guardar?type=cndt');
    mockReading(reading);

    await app.pickFile();

    expect(await screen.findByText(warning)).toBeOnTheScreen();
  });

  test.each([
    [/não é um PDF, JPG ou PNG/, () => buildFileContent('heic')],
    [/passa de 20 MB/, () => buildFileContent('pdf', MAX_FILE_BYTES + 1)],
  ])('refuses a file on the device with %s', async (message, buildContent) => {
    const app = await openForm();

    await app.pickFile(buildContent());

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  test.each([
    ['', /ou marque que não vence/],
    ['1/1/27', /anterior à emissão/],
  ])('refuses the expiry "%s"', async (expiry, message) => {
    const app = await openForm('cofre/guardar?type=cndt');
    await app.pickFile(buildFileContent('jpeg'), 'Tirar foto');
    await fillField('Data de emissão', '2/1/27');
    await fillField('Válido até', expiry);

    await pressControl('Salvar');

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  test('keeps the form when the device cannot store the file', async () => {
    const app = await openForm();
    jest
      .spyOn(app.dependencies.localFiles, 'write')
      .mockRejectedValue(new Error('ENOSPC'));

    await app.addCertificate();

    expect(
      await screen.findByText(/armazenamento deste aparelho está cheio/),
    ).toBeOnTheScreen();
    expect(screen.getByDisplayValue('01/07/2027')).toBeOnTheScreen();
  });

  test('says so when an upload fails', async () => {
    const app = await openForm('cofre');
    mockEndpoint(uploadFileEndpoint, () =>
      buildProblemResponse(commonProblems.unavailable),
    );
    await pressControl('Adicionar documento');

    await app.addCertificate();

    expect(
      await screen.findByText(/O envio de um arquivo falhou/),
    ).toBeOnTheScreen();
  });
});

describe('a stored document', () => {
  async function openDocument() {
    const app = await createVaultApp();
    const path = `cofre/documento/${app.putDocument({ type: 'cndt', title: 'CNDT', expiresAt: '2027-01-10' })}`;
    mockEndpoint(downloadFileEndpoint, () => new HttpResponse('%PDF-stored'));
    await app.launch(path);
    return app;
  }

  async function viewDocument() {
    const app = await openDocument();
    await pressControl('Abrir');
    await waitFor(() => expect(app.viewedFiles).toHaveLength(1));
    return app;
  }

  test('opens in the viewer under its title', async () => {
    const app = await viewDocument();

    expect(app.viewedFiles[0]).toMatchObject({
      fileName: 'CNDT.pdf',
      contentType: 'application/pdf',
    });
  });

  test('can be shared offline once it has been opened', async () => {
    const app = await viewDocument();
    await app.setConnected(false);

    await pressControl('Compartilhar');

    await waitFor(() =>
      expect(app.sharedFiles[0]?.content.toString()).toBe('%PDF-stored'),
    );
  });

  test('leaves the device when access to the company is lost', async () => {
    const app = await viewDocument();
    mockEndpoint(syncCompanyEndpoint, () =>
      buildProblemResponse(commonProblems.notAMember),
    );

    await app.restart('mais');

    await waitFor(async () =>
      expect(await app.dependencies.localFiles.listKeys('')).toEqual([]),
    );
  });

  test('leaves the device on sign-out', async () => {
    const app = await viewDocument();

    await new SessionStore(createPlatform(app.dependencies)).signOut(
      TEST_USER.id,
    );

    expect(await app.dependencies.localFiles.listKeys('')).toEqual([]);
  });

  test('sends only the edited field', async () => {
    const app = await openDocument();
    await pressControl('Editar documento');
    await fillField('Nome', 'CNDT da matriz');

    await pressControl('Salvar');

    await waitFor(() =>
      expect(app.sync.mutations[0]?.fields).toEqual({
        title: 'CNDT da matriz',
      }),
    );
  });

  test('is renewed with a new file and dates, keeping its name', async () => {
    const app = await openDocument();
    await pressControl('Renovar');

    await app.addCertificate();

    await waitFor(() =>
      expect(app.sync.mutations[0]?.fields).toEqual({
        issuedAt: '2027-01-02',
        expiresAt: '2027-07-01',
        fileRef: app.uploadedRefs[0],
      }),
    );
  });

  test('is deleted after a confirmation', async () => {
    const app = await openDocument();

    await pressControl('Excluir documento');
    await pressAlertButton('Excluir');

    await waitFor(() =>
      expect(app.sync.mutations).toMatchObject([{ op: 'delete' }]),
    );
  });
});

describe('the checklist', () => {
  const card = buildCardClosingAt('2027-01-25T12:00:00.000Z');
  const tenderPath = `checklist?controlNumber=${encodeURIComponent(card.controlNumber)}`;

  async function openChecklist(path: string) {
    const app = await createVaultApp();
    app.putDocument({ expiresAt: '2027-01-18' });
    app.sync.putRow(TEST_COMPANY.id, cardEntity, card);
    await app.launch(path);
    return app;
  }

  test("judges a document against the tender's closing date", async () => {
    await openChecklist(tenderPath);

    expect(
      await screen.findByText('Vence em 18/01/2027, antes do encerramento'),
    ).toBeOnTheScreen();
  });

  test('adds a missing document from its row', async () => {
    const app = await openChecklist('checklist');
    await pressControl(/^Débitos trabalhistas/);

    await app.addCertificate();

    expect(
      await screen.findByText('2 de 8 documentos em dia'),
    ).toBeOnTheScreen();
  });

  test.each([
    ['checklist', null],
    [tenderPath, card.controlNumber],
  ])('switches an item off at %s', async (path, controlNumber) => {
    const app = await openChecklist(path);

    await fireEventAsync(
      await screen.findByLabelText('Exigir Cartão CNPJ'),
      'valueChange',
      false,
    );

    expect(await screen.findByText(/de 7 documentos em dia/)).toBeOnTheScreen();
    await waitFor(() =>
      expect(app.sync.mutations[0]?.fields).toEqual({
        controlNumber,
        itemId: 'cnpj_card',
        isRequired: false,
      }),
    );
  });
});
