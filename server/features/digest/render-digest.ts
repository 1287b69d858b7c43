import { unsubscribeEndpoint } from '@tender-finder/domain/digest';
import { buildCompanyLink } from '@tender-finder/domain/notifications';
import { formatCount } from '@tender-finder/domain/numbers';
import { html, type Html } from '@tender-finder/domain/printing';
import { formatList } from '@tender-finder/domain/text';
import type { MailMessage } from '../../platform/mail';
import type { DigestEntry, DigestSection } from './collect-sections';
import { COLORS, renderPage } from './render-page';

export interface CompanyDigest {
  companyId: string;
  legalName: string;
  sections: DigestSection[];
}

const SECTION_KINDS = {
  changes: {
    heading: 'Mudanças',
    singular: 'licitação alterada',
    plural: 'licitações alteradas',
    path: '/alertas?view=changes',
  },
  deadlines: {
    heading: 'Prazos e vencimentos',
    singular: 'prazo próximo',
    plural: 'prazos próximos',
    path: '/agenda',
  },
  hits: {
    heading: 'Novas licitações',
    singular: 'nova licitação',
    plural: 'novas licitações',
    path: '/alertas',
  },
};

const FOOTER_TEXT = 'Horários de Brasília. Confira sempre o edital.';
const UNSUBSCRIBE_LABEL = 'Parar de receber este resumo';

type LinkedEntry = Omit<DigestEntry, 'path'> & { url: string };

interface LinkedSection {
  heading: string;
  entries: LinkedEntry[];
}

function linkSections(
  { companyId, sections }: CompanyDigest,
  publicUrl: string,
): LinkedSection[] {
  return sections.map(({ kind, totalCount, entries }) => {
    const { heading, singular, plural, path: listPath } = SECTION_KINDS[kind];
    const unlistedCount = totalCount - entries.length;
    const overflowEntry = {
      title: `Ver mais ${formatCount(unlistedCount, singular, plural)}`,
      details: [],
      path: listPath,
    };
    return {
      heading,
      entries: (unlistedCount > 0 ? [...entries, overflowEntry] : entries).map(
        ({ path, ...entry }) => ({
          ...entry,
          url: publicUrl + buildCompanyLink(path, companyId),
        }),
      ),
    };
  });
}

function formatSubject(companies: CompanyDigest[]): string {
  const sections = companies.flatMap((company) => company.sections);
  const counts = Object.entries(SECTION_KINDS).flatMap(
    ([kind, { singular, plural }]) => {
      const count = sections
        .filter((section) => section.kind === kind)
        .reduce((sum, { totalCount }) => sum + totalCount, 0);
      return count > 0 ? formatCount(count, singular, plural) : [];
    },
  );
  return `Seu resumo: ${formatList(counts)}`;
}

function renderSectionText({ heading, entries }: LinkedSection): string {
  const paragraphs = entries.map(({ title, details, url }) =>
    [title, ...details, url].join('\n'),
  );
  return [heading.toUpperCase(), ...paragraphs].join('\n\n');
}

function renderEntryHtml({ title, details, url }: LinkedEntry): Html {
  return html`<div
    style="padding: 10px 0; border-top: 1px solid ${COLORS.border}"
  >
    <a
      href="${url}"
      style="color: ${COLORS.primary}; font-weight: bold; text-decoration: none"
      >${title}</a
    >
    ${details.map((detail) => html`<div style="color: ${COLORS.muted}; font-size: 13px">${detail}</div>`)}
  </div>`;
}

function renderSectionHtml({ heading, entries }: LinkedSection): Html {
  return html`<h3 style="margin: 16px 0 8px; font-size: 15px">${heading}</h3>
    ${entries.map(renderEntryHtml)}`;
}

export function renderDigest(
  companies: CompanyDigest[],
  {
    publicUrl,
    unsubscribeToken,
  }: { publicUrl: string; unsubscribeToken: string },
): Omit<MailMessage, 'to'> {
  const unsubscribeUrl = `${publicUrl}${unsubscribeEndpoint.path}?token=${unsubscribeToken}`;
  const blocks = companies.map((company) => ({
    legalName: company.legalName,
    sections: linkSections(company, publicUrl),
  }));
  const htmlBlocks = blocks.map(
    ({ legalName, sections }) =>
      html`<h2 style="margin: 24px 0 0; font-size: 18px">${legalName}</h2>
        ${sections.map(renderSectionHtml)}`,
  );
  return {
    subject: formatSubject(companies),
    text: [
      ...blocks.flatMap(({ legalName, sections }) => [
        `== ${legalName} ==`,
        ...sections.map(renderSectionText),
      ]),
      FOOTER_TEXT,
      `${UNSUBSCRIBE_LABEL}: ${unsubscribeUrl}`,
    ].join('\n\n'),
    html: renderPage(
      'Seu resumo de hoje',
      html`${htmlBlocks}
        <p style="margin: 24px 0 0; color: ${COLORS.muted}; font-size: 13px">
          ${FOOTER_TEXT}
          <a href="${unsubscribeUrl}" style="color: inherit"
            >${UNSUBSCRIBE_LABEL}</a
          >
        </p>`,
    ),
    headers: {
      'List-Unsubscribe': `<${unsubscribeUrl}>`,
      'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
      'Auto-Submitted': 'auto-generated',
    },
  };
}
