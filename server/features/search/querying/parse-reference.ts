import { buildControlNumber } from '@tender-finder/domain/tenders';

const CONTROL_NUMBER =
  /(?<cnpj>[0-9A-Z]{14})-1-(?<sequence>\d{1,6})(?:\/|%2F|-)(?<year>\d{4})/;
const PNCP_LINK =
  /(?<cnpj>[0-9A-Z]{14})\/(?:COMPRAS\/)?(?<year>\d{4})\/(?<sequence>\d{1,6})/;
const CNPJ = /^\w{2}\.\w{3}\.\w{3}\/\w{4}-\d{2}$|^\d[0-9A-Z]{11}\d{2}$/;

/** Reads a pasted control number or link to PNCP. */
export function parseControlNumber(query: string): string | undefined {
  const text = query.toUpperCase();
  const parts = (CONTROL_NUMBER.exec(text) ?? PNCP_LINK.exec(text))?.groups;
  if (!parts?.cnpj) return undefined;
  return buildControlNumber({
    cnpj: parts.cnpj,
    year: Number(parts.year),
    sequence: Number(parts.sequence),
  });
}

export function parseBuyerCnpj(query: string): string | undefined {
  return CNPJ.exec(query.toUpperCase())?.[0].replace(/\W/g, '');
}
