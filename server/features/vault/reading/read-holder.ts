import { isValidCnpj, normalizeCnpj } from '@tender-finder/domain/companies';
import type { CertificateReading } from '@tender-finder/domain/vault';

const ROOT_LENGTH = 8;

const CNPJ =
  /\b[\da-z]{2}\.?[\da-z]{3}\.?[\da-z]{3}[/.]?[\da-z]{4} ?-? ?\d\d\b/g;
const CNPJ_ROOT =
  /(?:cnpj[ (]+(?:base|raiz|basico)\)?|(?:base|raiz) do cnpj):? ?(?:no )?((?=[a-z.]*\d)[\da-z]{2}\.?[\da-z]{3}\.?[\da-z]{3})\b/;

const ISSUER_WORD =
  /prefeitura|municipio d|secretaria|tribunal|cartorio|procuradoria|governo/;
const HOLDER_WORD =
  /certid|certific|contribuinte|nome|razao|empresa|requerente|interessad|contra\b|inscrit|cpf|ltda/;
const PARTY_WORD = new RegExp(
  `(${ISSUER_WORD.source})|${HOLDER_WORD.source}`,
  'g',
);

/** A letterhead or a footer may carry the issuer's own CNPJ. */
function isIssuerCnpj(text: string, index: number): boolean {
  const textBefore = text.slice(Math.max(0, index - 200), index);
  return [...textBefore.matchAll(PARTY_WORD)].at(-1)?.[1] !== undefined;
}

/** Branches share the root of the head office's CNPJ, so only roots are compared. */
export function readHolder(
  normalizedText: string,
  companyCnpj: string,
): Pick<CertificateReading, 'cnpj' | 'cnpjRoot' | 'isOtherCompany'> {
  const companyRoot = companyCnpj.slice(0, ROOT_LENGTH);
  const candidates = [...normalizedText.matchAll(CNPJ)]
    .map(({ 0: text, index }) => ({ cnpj: normalizeCnpj(text), index }))
    .filter(({ cnpj }) => isValidCnpj(cnpj));
  const holder =
    candidates.find(({ cnpj }) => cnpj.startsWith(companyRoot)) ??
    candidates.find(({ index }) => !isIssuerCnpj(normalizedText, index));

  const printedNumber = holder?.cnpj ?? CNPJ_ROOT.exec(normalizedText)?.[1];
  const cnpjRoot = printedNumber
    ? normalizeCnpj(printedNumber).slice(0, ROOT_LENGTH)
    : null;
  return {
    cnpj: holder?.cnpj ?? null,
    cnpjRoot,
    isOtherCompany: cnpjRoot !== null && cnpjRoot !== companyRoot,
  };
}
