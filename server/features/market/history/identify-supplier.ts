import { hash } from 'node:crypto';
import {
  formatCnpj,
  isValidCnpj,
  normalizeCnpj,
} from '@tender-finder/domain/companies';
import type { Supplier } from '@tender-finder/domain/market';
import { foldText } from '@tender-finder/domain/text';

const CPF = /(?<!\d)\d{3}[. ]?(\d{3})[. ]?(\d{3})[-./ ]?\d{2}(?!\d)/g;
const CPF_LENGTH = 11;
const CNPJ_LENGTH = 14;
const UNKNOWN_NAME = 'Fornecedor não informado';

/** `***.456.789-**`, as the federal government publishes CPFs. */
export function maskCpfs(text: string): string {
  return text.replace(CPF, '***.$1.$2-**');
}

function buildOpaqueId(...parts: string[]): string {
  return hash('sha256', parts.join()).slice(0, 20);
}

/** Source records are never rejected for their check digits. */
function readCnpj(number: string): string | undefined {
  if (/^[0-9A-Z]{12}\d\d$/.test(number)) return number;
  // Systems that store the number as an integer drop its leading zeros.
  const paddedNumber = number.padStart(CNPJ_LENGTH, '0');
  return number.length > CPF_LENGTH && isValidCnpj(paddedNumber)
    ? paddedNumber
    : undefined;
}

/** Some systems pad a CPF with zeros to the length of a CNPJ. */
function readCpf(number: string): string | undefined {
  const isPaddedCpf = /^000\d{11}$/.test(number) && !isValidCnpj(number);
  return isPaddedCpf || /^\d{9,11}$/.test(number)
    ? number.padStart(CPF_LENGTH, '0').slice(-CPF_LENGTH)
    : undefined;
}

/**
 * `sourceTaxId` is a CNPJ, a CPF, a foreign id or empty. The result holds no
 * whole CPF, although a sole trader's legal name ends with one.
 */
export function identifySupplier(
  sourceTaxId: string,
  sourceName: string,
): Supplier {
  const name = maskCpfs(sourceName) || UNKNOWN_NAME;
  const number = normalizeCnpj(sourceTaxId);
  const cpf = readCpf(number);
  const cnpj = cpf ? undefined : readCnpj(number);
  if (cnpj) return { id: cnpj, name, taxId: formatCnpj(cnpj) };

  const nameWords = foldText(name).match(/[a-z0-9]+/g) ?? [];
  if (!cpf)
    return { id: buildOpaqueId(number || nameWords.join()), name, taxId: null };
  // A hash of the whole CPF could be reversed by trying the five hidden digits.
  const taxId = maskCpfs(cpf);
  return { id: buildOpaqueId(taxId, nameWords[0] ?? ''), name, taxId };
}
