import Big from 'big.js';
import { z } from 'zod';
import { type Decimal, decimalInputSchema } from '../numbers';

/** The years for which Resolução CGSN 190/2026 sets the brackets below. */
export const SIMPLES_TABLE_LABEL =
  'Tabela de 2027 e 2028 (Resolução CGSN 190/2026)';

const simplesAnnexSchema = z.enum(['I', 'II', 'III', 'IV', 'V']);
type SimplesAnnex = z.infer<typeof simplesAnnexSchema>;

export const SIMPLES_ANNEXES = simplesAnnexSchema.options;

export const SIMPLES_ANNEX_ACTIVITIES: Record<SimplesAnnex, string> = {
  I: 'comércio e indústria sem IPI',
  II: 'indústria com IPI',
  III: 'serviços em geral',
  IV: 'obras, limpeza e vigilância',
  V: 'serviços profissionais',
};

const MAX_REVENUE = 4_800_000;
const LAST_BRACKET_FLOOR = 3_600_000;
const REVENUE_CEILINGS = [
  180_000,
  360_000,
  720_000,
  1_800_000,
  LAST_BRACKET_FLOOR,
  MAX_REVENUE,
];

/** One value for each of `REVENUE_CEILINGS`. */
const BRACKETS: Record<
  SimplesAnnex,
  { nominalPercents: Decimal[]; deductions: number[] }
> = {
  I: {
    nominalPercents: ['4', '7.3', '9.5', '10.7', '14.3', '18.9'],
    deductions: [0, 5_940, 13_860, 22_500, 87_300, 378_000],
  },
  II: {
    nominalPercents: ['4.5', '7.8', '10', '11.2', '14.7', '29.9'],
    deductions: [0, 5_940, 13_860, 22_500, 85_500, 720_000],
  },
  III: {
    nominalPercents: ['6', '11.2', '13.5', '16', '21', '32.9'],
    deductions: [0, 9_360, 17_640, 35_640, 125_640, 648_000],
  },
  IV: {
    nominalPercents: ['4.5', '9', '10.2', '14', '22', '32.9'],
    deductions: [0, 8_100, 12_420, 39_780, 183_780, 828_000],
  },
  V: {
    nominalPercents: ['15.5', '18', '19.5', '20.5', '23', '30.4'],
    deductions: [0, 4_500, 9_900, 17_100, 62_100, 540_000],
  },
};

export const simplesInputSchema = z.object({
  annex: simplesAnnexSchema,
  /** RBT12: the gross revenue of twelve months. */
  revenue: decimalInputSchema.refine(
    (value) => new Big(value).lte(MAX_REVENUE),
    'O Simples Nacional vai até R$ 4.800.000,00 por ano',
  ),
});
type SimplesInput = z.output<typeof simplesInputSchema>;

/** The effective rate of LC 123 art. 18 §1-A, as a percentage with up to four places. */
export function calculateSimplesRate({
  annex,
  revenue,
}: SimplesInput): Decimal {
  const amount = new Big(revenue);
  const index = REVENUE_CEILINGS.findIndex((ceiling) => amount.lte(ceiling));
  const nominalPercent = BRACKETS[annex].nominalPercents[index];
  const deduction = BRACKETS[annex].deductions[index];
  if (nominalPercent === undefined || deduction === undefined)
    throw new RangeError(`revenue ${revenue} exceeds ${MAX_REVENUE}`);
  if (amount.eq(0)) return nominalPercent;
  return new Big(nominalPercent)
    .minus(new Big(deduction).times(100).div(amount))
    .round(4, Big.roundHalfUp)
    .toFixed();
}

/** What the effective rate leaves out, or what changes it. */
export function listSimplesCaveats({ annex, revenue }: SimplesInput): string[] {
  const caveats: string[] = [];
  if (annex === 'IV')
    caveats.push('O anexo IV não inclui o INSS patronal: some-o ao custo.');
  if (annex === 'V')
    caveats.push(
      'Com folha de 28% ou mais da receita (fator R), vale o anexo III.',
    );
  if (new Big(revenue).gt(LAST_BRACKET_FLOOR))
    caveats.push('Nesta faixa, ICMS, ISS e IBS são pagos à parte.');
  return caveats;
}
