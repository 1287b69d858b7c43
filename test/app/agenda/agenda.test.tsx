import { describe, expect, test } from '@jest/globals';
import {
  reminderEntity,
  type ReminderFields,
} from '@tender-finder/domain/agenda';
import {
  DEFAULT_USER_SETTINGS,
  userSettingsEntity,
} from '@tender-finder/domain/settings';
import { screen, waitFor } from '@testing-library/react-native';
import {
  fillField,
  pressAlertButton,
  pressControl,
} from '../../support/app/interactions';
import {
  createTestApp,
  renderApp,
  TEST_COMPANY,
  TEST_USER,
} from '../../support/app/render-app';
import { USER_SCOPE } from '../../support/app/sync-stand-in';
import {
  mockOpenTender,
  putTrackingCard,
} from '../../support/app/tracked-tender';
import { buildReminderFields } from '../../support/builders/agenda';

async function openAgenda(
  reminder: Partial<ReminderFields> = {},
  reminderLeadDays = [7, 1],
) {
  const app = await createTestApp();
  app.sync.putRow(
    TEST_COMPANY.id,
    reminderEntity,
    buildReminderFields(reminder),
  );
  app.sync.putRow(USER_SCOPE, userSettingsEntity, {
    ...DEFAULT_USER_SETTINGS,
    id: TEST_USER.id,
    reminderLeadDays,
  });
  await app.launch('agenda');
  await screen.findAllByText('Enviar amostras');
  return app;
}

describe('the list', () => {
  test('a challenge date opens its tender', async () => {
    const app = await createTestApp();
    putTrackingCard(app, mockOpenTender());
    await app.launch('agenda');

    await pressControl(/Último dia para impugnar/);

    expect(
      await screen.findByText(/Impugnação e esclarecimentos até 18\/01\/2027/),
    ).toBeTruthy();
  });

  test('warns on the user’s own lead days', async () => {
    await openAgenda({}, [3]);

    expect(
      await screen.findByText('Lembrete em 3 dias (20 jan às 09:00)'),
    ).toBeTruthy();
  });

  test('a missed reminder is listed as overdue', async () => {
    await openAgenda({ dueAt: '2027-01-04T12:00:00.000Z' });

    expect(screen.getByText('Atrasados')).toBeTruthy();
  });

  test('a day of the month narrows the list', async () => {
    await openAgenda();

    await pressControl('Mostrar o mês');
    await pressControl('21 de janeiro de 2027');

    expect(await screen.findByText('Nada neste dia')).toBeTruthy();
  });

  test('exports a calendar file', async () => {
    const { sharedFiles } = await openAgenda();

    await pressControl('Exportar para o calendário');

    expect(sharedFiles[0]?.content.toString()).toContain(
      'SUMMARY:Lembrete: Enviar amostras',
    );
  });
});

describe('a reminder', () => {
  test('is saved at its typed date and time in Brasília', async () => {
    const { sync } = await renderApp('agenda');

    await pressControl('Novo lembrete');
    await fillField('O que lembrar', 'Pedir cotação');
    await fillField('Data', '12/1/27');
    await fillField('Hora (Brasília)', '14h30');
    await pressControl('Salvar');

    await waitFor(() =>
      expect(sync.mutations).toMatchObject([
        {
          fields: { title: 'Pedir cotação', dueAt: '2027-01-12T17:30:00.000Z' },
        },
      ]),
    );
  });

  test('moves to a day picked from the calendar while offline', async () => {
    const { setConnected } = await openAgenda();
    await setConnected(false);

    await pressControl(/Lembrete às 09:00/);
    await pressControl('Escolher no calendário');
    await pressControl('9 de janeiro de 2027');
    await pressControl('Salvar');

    expect(await screen.findByText('Amanhã · sábado, 9 jan')).toBeTruthy();
  });

  test('can be reopened after it is done', async () => {
    await openAgenda();
    await pressControl('Concluir: Enviar amostras');

    await pressControl('Ver concluídos (1)');
    await pressControl(/Enviar amostras/, 'checkbox');

    expect(await screen.findByText('Lembrete às 09:00')).toBeTruthy();
  });

  test('is deleted after a confirmation', async () => {
    await openAgenda();

    await pressControl(/Lembrete às 09:00/);
    await pressControl('Excluir lembrete');
    await pressAlertButton('Excluir');

    expect(await screen.findByText('Nenhum prazo pela frente')).toBeTruthy();
  });

  test('that no longer exists says so', async () => {
    await renderApp('agenda/lembrete?reminderId=unknown');

    expect(await screen.findByText('Lembrete não encontrado')).toBeTruthy();
  });
});
