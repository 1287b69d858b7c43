import {
  getUnsubscribePageEndpoint,
  unsubscribeEndpoint,
} from '@tender-finder/domain/digest';
import { html, type Html } from '@tender-finder/domain/printing';
import { z } from 'zod';
import type { Context } from '../../platform/context';
import { defineRoute, type Download, type Route } from '../../platform/http';
import { turnDigestOff } from '../settings';
import { COLORS, renderPage } from './render-page';

function createPage(title: string, content: Html): Download {
  return {
    content: renderPage(title, content),
    contentType: 'text/html; charset=utf-8',
  };
}

async function findUserIdByToken(
  { db }: Context,
  token: string,
): Promise<string | undefined> {
  if (!z.uuid().safeParse(token).success) return undefined;
  const state = await db
    .selectFrom('digestState')
    .select('userId')
    .where('unsubscribeToken', '=', token)
    .executeTakeFirst();
  return state?.userId;
}

export function createDigestRoutes(context: Context): Route[] {
  return [
    defineRoute(getUnsubscribePageEndpoint, () =>
      createPage(
        'Parar de receber o resumo diário?',
        html`<p>Seus alertas continuam no aplicativo.</p>
          <form method="post">
            <button
              style="min-height: 48px; padding: 0 20px; border: 0; border-radius: 12px; background: ${COLORS.primary}; color: white; font: inherit; font-weight: bold; cursor: pointer"
            >
              Parar de receber
            </button>
          </form>`,
      ),
    ),

    defineRoute(unsubscribeEndpoint, async ({ query }) => {
      const userId = await findUserIdByToken(context, query.token);
      if (!userId) {
        return createPage(
          'Este link não é válido',
          html`<p>
            Use o link do último resumo recebido, ou desligue o resumo em
            Configurações.
          </p>`,
        );
      }
      await turnDigestOff(context, userId);
      return createPage(
        'Resumo diário desligado',
        html`<p>Para voltar a recebê-lo, ligue o resumo em Configurações.</p>`,
      );
    }),
  ];
}
