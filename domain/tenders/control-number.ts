import { z } from 'zod';

const CONTROL_NUMBER = /^([0-9A-Z]{14})-1-(\d{6})\/(\d{4})$/;

/** PNCP's key for a tender: `{cnpj}-1-{6-digit sequence}/{year}`. */
export const controlNumberSchema = z.string().regex(CONTROL_NUMBER);

export interface ControlNumberParts {
  cnpj: string;
  year: number;
  sequence: number;
}

export function splitControlNumber(controlNumber: string): ControlNumberParts {
  const match = CONTROL_NUMBER.exec(controlNumber);
  if (!match) {
    throw new Error(
      `controlNumber "${controlNumber}" is not {cnpj}-1-{sequence}/{year}`,
    );
  }
  const [, cnpj = '', sequence, year] = match;
  return { cnpj, year: Number(year), sequence: Number(sequence) };
}

export function buildControlNumber({
  cnpj,
  year,
  sequence,
}: ControlNumberParts): string {
  return `${cnpj}-1-${String(sequence).padStart(6, '0')}/${year}`;
}

export function buildPncpPageUrl(controlNumber: string): string {
  const { cnpj, year, sequence } = splitControlNumber(controlNumber);
  return `https://pncp.gov.br/app/editais/${cnpj}/${year}/${sequence}`;
}
