import { type Html, html } from '@tender-finder/domain/printing';
import {
  deletionInstructionsEndpoint,
  privacyNoticeEndpoint,
  termsEndpoint,
} from '@tender-finder/domain/privacy';
import { PRODUCT_NAME, SOURCE_DISCLAIMER } from '@tender-finder/domain/text';
import { formatLongDate } from '@tender-finder/domain/time';
import type { Download } from '../../../platform/http';
import type { Operator } from '../operator-settings';

/** Update it with any change to the pages' text. */
const REVISION_DATE = '2027-01-08';

const STYLES = html`<style>
  :root {
    color-scheme: light dark;
    --page: #f5f7f6;
    --text: #14201c;
    --muted: #55635e;
    --primary: #0b5d4b;
    --border: #e4e9e7;
  }
  @media (prefers-color-scheme: dark) {
    :root {
      --page: #0e1513;
      --text: #e8f0ed;
      --muted: #a2b2ac;
      --primary: #6fd3b5;
      --border: #2a3733;
    }
  }
  body {
    max-width: 42rem;
    margin: 0 auto;
    padding: 1.5rem 1.25rem 3rem;
    background: var(--page);
    color: var(--text);
    font:
      1rem/1.6 Inter,
      system-ui,
      sans-serif;
    overflow-wrap: break-word;
  }
  h1 {
    margin-bottom: 0;
    font-size: 1.75rem;
    line-height: 1.2;
  }
  h2 {
    margin: 2rem 0 0.5rem;
    font-size: 1.2rem;
  }
  a {
    color: var(--primary);
    font-weight: 600;
  }
  ul,
  ol {
    padding-left: 1.25rem;
  }
  li {
    margin: 0.5rem 0;
  }
  aside {
    padding: 0.75rem 1rem;
    border: 1px solid var(--border);
    border-radius: 12px;
  }
  nav {
    display: flex;
    flex-wrap: wrap;
    gap: 0.75rem 1.5rem;
    margin-top: 2.5rem;
    padding-top: 1rem;
    border-top: 1px solid var(--border);
  }
  .note {
    color: var(--muted);
    font-size: 0.875rem;
  }
</style>`;

function describeOperator(operator: Operator | undefined): Html {
  if (!operator) {
    return html`<strong
        >O responsável por este serviço ainda não preencheu seus dados.</strong
      >
      Faltam a razão social, o CNPJ, o endereço, o contato do encarregado e a
      lista de fornecedores.`;
  }
  return html`O ${PRODUCT_NAME} é oferecido por
    <strong>${operator.name}</strong>, CNPJ ${operator.cnpj},
    ${operator.address}. Contato:
    <a href="mailto:${operator.email}">${operator.email}</a>. Encarregado de
    dados pessoais: ${operator.dataOfficer}.`;
}

export function renderPage(
  title: string,
  operator: Operator | undefined,
  body: Html,
): Download {
  const page = html`<!doctype html>
    <html lang="pt-BR">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · ${PRODUCT_NAME}</title>
        ${STYLES}
      </head>
      <body>
        <header><a href="/">${PRODUCT_NAME}</a></header>
        <main>
          <h1>${title}</h1>
          <p class="note">Versão de ${formatLongDate(REVISION_DATE)}</p>
          <aside>${describeOperator(operator)}</aside>
          ${body}
        </main>
        <footer>
          <nav>
            <a href="${termsEndpoint.path}">Termos de uso</a>
            <a href="${privacyNoticeEndpoint.path}">Privacidade</a>
            <a href="${deletionInstructionsEndpoint.path}">Exclusão de conta</a>
          </nav>
          <p class="note">${SOURCE_DISCLAIMER}</p>
        </footer>
      </body>
    </html>`;
  return { content: page.markup, contentType: 'text/html; charset=utf-8' };
}
