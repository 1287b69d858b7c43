import { formatCnpj } from '../companies';
import {
  type Html,
  html,
  type PageFrame,
  type PrintableDocument,
  renderDocument,
} from '../printing';
import { isStateOwnedBuyer, type Tender } from '../tenders';
import { formatCpf, type LegalDetails, type Signer } from './legal-details';
import {
  buildPageFrame,
  formatAddress,
  formatNoticeReference,
  type SigningContext,
} from './page-frame';
import type { DeclarationTemplate } from './templates';

/** One signed text, as both the preview and the printed page show it. */
export interface Declaration extends PageFrame {
  paragraph: string;
  /** Numbered below `paragraph`. Empty when that holds the only statement. */
  clauses: string[];
}

interface DeclarationContent extends Pick<
  DeclarationTemplate,
  'signer' | 'statements'
> {
  title: string;
}

function describeSigner(details: LegalDetails, signer: Signer): string {
  if (signer === 'technicalLead')
    return `responsável técnico, ${details.technicalLeadName}, registro profissional ${details.technicalLeadRegistration}`;
  const rgText =
    details.representativeRg && `, RG nº ${details.representativeRg}`;
  return `representante legal, ${details.representativeName}, ${details.representativeRole}, CPF nº ${formatCpf(details.representativeCpf)}${rgText}`;
}

function buildDeclaration(
  context: SigningContext,
  { title, signer, statements }: DeclarationContent,
): Declaration {
  const { company, details, tender } = context;
  const citesArticles = !tender || !isStateOwnedBuyer(tender);
  const opening = `A empresa ${company.legalName}, inscrita no CNPJ sob o nº ${formatCnpj(company.cnpj)}, com sede no endereço ${formatAddress(context)}, por intermédio de seu ${describeSigner(details, signer)}, DECLARA, sob as penas da lei, que`;
  const clauses = statements.map(({ text, article }, index) => {
    const citation =
      article && citesArticles ? ` (${article}, da Lei nº 14.133/2021)` : '';
    return `${text}${citation}${index === statements.length - 1 ? '.' : ';'}`;
  });
  const frame = buildPageFrame(context, title, signer);
  return clauses.length === 1
    ? { ...frame, paragraph: [opening, ...clauses].join(' '), clauses: [] }
    : { ...frame, paragraph: `${opening}:`, clauses };
}

function toContent(template: DeclarationTemplate): DeclarationContent {
  return { ...template, title: `Declaração de ${template.subject}` };
}

function isSignedByRepresentative({ signer }: DeclarationTemplate): boolean {
  return signer === 'representative';
}

export function canUnifyDeclarations(
  templates: DeclarationTemplate[],
): boolean {
  return templates.filter(isSignedByRepresentative).length > 1;
}

function unifyTemplates(
  templates: DeclarationTemplate[],
): DeclarationContent[] {
  return [
    {
      title: 'Declaração unificada',
      signer: 'representative',
      statements: templates
        .filter(isSignedByRepresentative)
        .flatMap(({ statements }) => statements),
    },
    ...templates
      .filter((template) => !isSignedByRepresentative(template))
      .map(toContent),
  ];
}

/** With `isUnified`, all that the representative signs becomes one declaration. */
export function buildDeclarations(
  context: SigningContext,
  templates: DeclarationTemplate[],
  { isUnified = false } = {},
): Declaration[] {
  const contents =
    isUnified && canUnifyDeclarations(templates)
      ? unifyTemplates(templates)
      : templates.map(toContent);
  return contents.map((content) => buildDeclaration(context, content));
}

function renderBody({ paragraph, clauses }: Declaration): Html {
  const opening = html`<p>${paragraph}</p>`;
  if (clauses.length === 0) return opening;
  const listItems = clauses.map((clause) => html`<li>${clause}</li>`);
  return html`${opening}
    <ol>
      ${listItems}
    </ol>`;
}

export function renderDeclarations(
  declarations: Declaration[],
  tender: Tender | undefined,
): PrintableDocument {
  const noun = declarations.length === 1 ? 'Declaração' : 'Declarações';
  return renderDocument(
    tender ? `${noun} ${formatNoticeReference(tender)}` : noun,
    declarations.map((declaration) => ({
      ...declaration,
      body: renderBody(declaration),
    })),
  );
}
