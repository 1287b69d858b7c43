import type { SampleBuyer } from './buyers';
import type { SampleSector } from './catalog';
import type { Random } from './random';

const PREFIXES: Record<SampleSector['kind'], string[]> = {
  goods: [
    'Aquisição de',
    'Aquisição parcelada de',
    'Registro de preços para futura e eventual aquisição de',
    'Contratação de empresa para o fornecimento de',
    'O objeto da presente licitação é a escolha da proposta mais vantajosa para a aquisição de',
  ],
  services: [
    'Prestação de serviços de',
    'Contratação de empresa especializada na prestação de serviços de',
    'Registro de preços para eventual contratação de serviços de',
  ],
  works: [
    'Execução de obra de',
    'Contratação de empresa de engenharia para',
    'Contratação, por empreitada global, de obra de',
  ],
};

const SUFFIXES = [
  '',
  '.',
  ', pelo período de 12 (doze) meses.',
  ', conforme especificações do Termo de Referência.',
  ', conforme condições, quantidades e exigências estabelecidas no edital e seus anexos.',
];

const UPPER_CASE_SHARE = 0.35;
const PORTAL_TAG_SHARE = 0.12;

/** Writes a tender's object in one of the styles that buyers use. */
export function generateObject(
  random: Random,
  sector: SampleSector,
  { unidadeOrgao: unit }: SampleBuyer,
): string {
  const purpose = random.pickOne([
    '',
    ` para a ${unit.nomeUnidade}`,
    `, para atender às necessidades da ${unit.nomeUnidade}`,
    `, em atendimento ao Município de ${unit.municipioNome}/${unit.ufSigla}`,
  ]);
  const prefix = random.pickOne(PREFIXES[sector.kind]);
  const text = `${prefix} ${random.pickOne(sector.subjects)}${purpose}${random.pickOne(SUFFIXES)}`;
  const tag = random.nextBoolean(PORTAL_TAG_SHARE)
    ? '[Portal de Compras] - '
    : '';
  return (
    tag + (random.nextBoolean(UPPER_CASE_SHARE) ? text.toUpperCase() : text)
  );
}
