import {
  DEFAULT_USER_SETTINGS,
  type UserSettings,
  userSettingsEntity,
} from '@tender-finder/domain/settings';
import { syncUserEndpoint } from '@tender-finder/domain/sync';
import {
  addDays,
  DAY_MS,
  MINUTE_MS,
  toBrasiliaDate,
} from '@tender-finder/domain/time';
import { describe, expect, test, vi } from 'vitest';
import { queueDigestsJob } from '../../../server/features/digest';
import { sendDigest } from '../../../server/features/digest/send-digest';
import { enqueueJob } from '../../../server/platform/jobs';
import type { TestUser } from '../../support/server/accounts';
import { createCard } from '../../support/server/funnel';
import { buildMutation } from '../../support/server/sync';
import { createDocument } from '../../support/server/vault';
import { CHAIRS, startAlertFixture } from '../alerts/alert-fixture';

const { server, createAccount, createAlertAccount, runBatch } =
  await startAlertFixture();

const SECTION_TEXTS = {
  alerts: 'Alerta: Cadeira – SP',
  deadlines: 'Antecipada de',
  documents: 'Documento vence em 3 dias',
};

/** Has a new hit, a tracked tender whose closing moved to two days ahead, and an expiring document. */
async function createAccountWithNews(profileName = 'Cadeira – SP') {
  const account = await createAlertAccount({ name: profileName });
  const today = toBrasiliaDate(server.clock.now());
  const [record] = await runBatch([
    { objetoCompra: 'Aquisição de pneus' },
    CHAIRS,
  ]);
  await createCard(server, account.company, {
    controlNumber: record.numeroControlePNCP,
  });
  await runBatch([
    { ...record, dataEncerramentoProposta: `${addDays(today, 2)}T09:00:00` },
  ]);
  await createDocument(server, account.company, {
    expiresAt: addDays(today, 3),
  });
  server.clock.advance(6 * MINUTE_MS);
  return account;
}

function listMail({ email }: TestUser) {
  return server.sentMail.filter(({ to }) => to === email);
}

async function sendAndListMail(user: TestUser) {
  await sendDigest(server.dependencies, user.id);
  return listMail(user);
}

async function syncSettings(user: TestUser, fields?: Partial<UserSettings>) {
  const mutation = buildMutation({
    entity: userSettingsEntity.name,
    op: 'create',
    rowId: user.id,
    fields: { ...DEFAULT_USER_SETTINGS, ...fields },
  });
  const { body } = await server.call(syncUserEndpoint, {
    user,
    body: { cursor: null, mutations: fields ? [mutation] : [] },
  });
  return { ...DEFAULT_USER_SETTINGS, ...body.changes[0]?.fields };
}

describe('content', () => {
  test('lists changes, coming deadlines and new hits', async () => {
    const { user } = await createAccountWithNews();

    await enqueueJob(server.db, queueDigestsJob, {});
    await server.runJobs();

    const [{ subject, text }] = listMail(user);
    expect(subject).toBe(
      'Seu resumo: 1 licitação alterada, 2 prazos próximos e 1 nova licitação',
    );
    for (const sectionText of Object.values(SECTION_TEXTS))
      expect(text).toContain(sectionText);
  });

  test.each(Object.entries(SECTION_TEXTS))(
    'obeys the %s toggle',
    async (kind, sectionText) => {
      const { user } = await createAccountWithNews();
      await syncSettings(user, {
        notifPrefs: { ...DEFAULT_USER_SETTINGS.notifPrefs, [kind]: false },
      });

      const [{ text }] = await sendAndListMail(user);

      expect(text).not.toContain(sectionText);
    },
  );

  test("escapes users' text in the HTML part", async () => {
    const { user } = await createAccountWithNews('<b>Móveis</b>');

    const [{ html }] = await sendAndListMail(user);

    expect(html).toContain('&lt;b&gt;Móveis&lt;/b&gt;');
  });

  test("does not repeat the previous day's hits and changes", async () => {
    const { user } = await createAccountWithNews();
    await sendAndListMail(user);
    server.clock.advance(DAY_MS);

    const [, { subject }] = await sendAndListMail(user);

    expect(subject).toBe('Seu resumo: 2 prazos próximos');
  });
});

describe('delivery', () => {
  test('sends nothing when the digest is empty', async () => {
    const { user } = await createAccount();

    expect(await sendAndListMail(user)).toEqual([]);
  });

  test('sends nothing to an unconfirmed address', async () => {
    const { user } = await createAccountWithNews();
    await server.db
      .updateTable('userAccount')
      .set({ emailConfirmedAt: null })
      .where('id', '=', user.id)
      .execute();

    expect(await sendAndListMail(user)).toEqual([]);
  });

  test('sends nothing when the digest is turned off', async () => {
    const { user } = await createAccountWithNews();
    await syncSettings(user, { emailDigest: false });

    expect(await sendAndListMail(user)).toEqual([]);
  });

  test('sends once a day, also from concurrent and repeated jobs', async () => {
    const { user } = await createAccountWithNews();

    await Promise.all([sendAndListMail(user), sendAndListMail(user)]);

    expect(await sendAndListMail(user)).toHaveLength(1);
  });

  test('a retry sends the digest that the mail server refused', async () => {
    const { user } = await createAccountWithNews();
    vi.spyOn(server.dependencies.mailer, 'send').mockRejectedValueOnce(
      new Error('SMTP 451'),
    );
    await expect(sendAndListMail(user)).rejects.toThrow('SMTP 451');

    expect(await sendAndListMail(user)).toMatchObject([
      { text: expect.stringContaining(SECTION_TEXTS.alerts) },
    ]);
  });
});

describe('unsubscribing', () => {
  async function receiveUnsubscribeUrl() {
    const { user } = await createAccountWithNews();
    const [{ headers }] = await sendAndListMail(user);
    expect(headers?.['List-Unsubscribe-Post']).toBe(
      'List-Unsubscribe=One-Click',
    );
    const { pathname, search } = new URL(
      headers!['List-Unsubscribe'].slice(1, -1),
    );
    return { user, url: server.url + pathname + search };
  }

  test.each([
    ['URL-encoded', new URLSearchParams()],
    ['multipart', new FormData()],
  ])(
    'a %s one-click POST turns only the digest off, without signing in',
    async (_name, body) => {
      const { user, url } = await receiveUnsubscribeUrl();
      await syncSettings(user, { reminderLeadDays: [3] });
      body.set('List-Unsubscribe', 'One-Click');

      await fetch(url, { method: 'POST', body });

      expect(await syncSettings(user)).toMatchObject({
        emailDigest: false,
        reminderLeadDays: [3],
      });
    },
  );

  test('works for a user who has never changed a setting', async () => {
    const { user, url } = await receiveUnsubscribeUrl();

    await fetch(url, { method: 'POST' });

    expect((await syncSettings(user)).emailDigest).toBe(false);
  });

  test('a GET shows a form and changes nothing', async () => {
    const { user, url } = await receiveUnsubscribeUrl();

    const response = await fetch(url);

    expect(await response.text()).toContain('<form method="post">');
    expect((await syncSettings(user)).emailDigest).toBe(true);
  });

  test('a truncated link says that it is not valid', async () => {
    const { url } = await receiveUnsubscribeUrl();

    const response = await fetch(url.slice(0, -4), { method: 'POST' });

    expect(await response.text()).toContain('Este link não é válido');
  });
});
