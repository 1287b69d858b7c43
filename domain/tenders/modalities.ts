import { z } from 'zod';

export interface Modality {
  code: number;
  name: string;
}

/** PNCP's modalities, the most used first. */
export const MODALITIES: readonly Modality[] = [
  { code: 6, name: 'Pregão eletrônico' },
  { code: 8, name: 'Dispensa' },
  { code: 4, name: 'Concorrência eletrônica' },
  { code: 12, name: 'Credenciamento' },
  { code: 9, name: 'Inexigibilidade' },
  { code: 7, name: 'Pregão presencial' },
  { code: 5, name: 'Concorrência presencial' },
  { code: 15, name: 'Chamada pública' },
  { code: 1, name: 'Leilão eletrônico' },
  { code: 13, name: 'Leilão presencial' },
  { code: 11, name: 'Pré-qualificação' },
  { code: 3, name: 'Concurso' },
  { code: 10, name: 'Manifestação de interesse' },
  { code: 2, name: 'Diálogo competitivo' },
  { code: 14, name: 'Inaplicabilidade da licitação' },
  { code: 16, name: 'Concorrência eletrônica internacional' },
  { code: 17, name: 'Concorrência presencial internacional' },
  { code: 18, name: 'Pregão eletrônico internacional' },
  { code: 19, name: 'Pregão presencial internacional' },
];

/** PNCP's table grows, so codes missing from `MODALITIES` are valid. */
export const modalityCodeSchema = z.int().min(1).max(999);

export function findModalityName(code: number): string | undefined {
  return MODALITIES.find((modality) => modality.code === code)?.name;
}
