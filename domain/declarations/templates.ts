import type { CompanySize } from '../companies';
import type { Signer } from './legal-details';

export interface DeclarationTemplate {
  /** Part of the preview's URL. */
  id: string;
  /** Completes "Declaração de". */
  subject: string;
  /** When buyers ask for it. */
  usage: string;
  signer: Signer;
  statements: Statement[];
}

interface Statement {
  /** Completes "A empresa declara que". */
  text: string;
  /** Of Lei 14.133. Kept out of `text`, because state-owned buyers follow another law. */
  article?: string;
}

const SMALL_BUSINESS_NAMES = {
  MEI: 'microempreendedor individual (MEI), modalidade de microempresa',
  ME: 'microempresa (ME)',
  EPP: 'empresa de pequeno porte (EPP)',
};

function buildNoMinorsTemplate(
  employsApprentices: boolean,
): DeclarationTemplate {
  const apprenticeStatement = {
    text: 'emprega menor, a partir de 14 (quatorze) anos, na condição de aprendiz',
  };
  return {
    id: 'no_minors',
    subject: 'não emprego de menores',
    usage: 'Quase sempre exigida',
    signer: 'representative',
    statements: [
      {
        text: 'não emprega menor de 18 (dezoito) anos em trabalho noturno, perigoso ou insalubre, nem menor de 16 (dezesseis) anos em qualquer trabalho, salvo na condição de aprendiz, a partir de 14 (quatorze) anos, em cumprimento ao art. 7º, XXXIII, da Constituição Federal',
        article: 'art. 68, VI',
      },
      ...(employsApprentices ? [apprenticeStatement] : []),
    ],
  };
}

function buildSmallBusinessTemplate(
  size: keyof typeof SMALL_BUSINESS_NAMES,
): DeclarationTemplate {
  return {
    id: 'small_business',
    subject: `enquadramento como ${size}`,
    usage: 'Para usar os benefícios de ME/EPP',
    signer: 'representative',
    statements: [
      {
        text: `está enquadrada como ${SMALL_BUSINESS_NAMES[size]}, nos termos do art. 3º da Lei Complementar nº 123/2006, não incorre em nenhuma das vedações do § 4º desse artigo e está apta ao tratamento favorecido dos arts. 42 a 49 da mesma lei`,
      },
      {
        text: 'não celebrou, no ano-calendário de realização da licitação, contratos com a Administração Pública cujos valores somados ultrapassem a receita bruta máxima admitida para o enquadramento como empresa de pequeno porte, considerado o valor anual dos contratos com vigência superior a 1 (um) ano',
        article: 'art. 4º, §§ 2º e 3º',
      },
    ],
  };
}

const GENERAL_TEMPLATES: DeclarationTemplate[] = [
  {
    id: 'disability_quota',
    subject: 'reserva de cargos',
    usage: 'Sempre exigida',
    signer: 'representative',
    statements: [
      {
        text: 'cumpre as exigências de reserva de cargos para pessoa com deficiência e para reabilitado da Previdência Social, previstas em lei e em outras normas específicas',
        article: 'art. 63, IV',
      },
    ],
  },
  {
    id: 'labor_costs',
    subject: 'integralidade dos custos trabalhistas',
    usage: 'Sempre exigida',
    signer: 'representative',
    statements: [
      {
        text: 'inclui em sua proposta econômica a integralidade dos custos para atendimento dos direitos trabalhistas assegurados na Constituição Federal, nas leis trabalhistas, nas normas infralegais, nas convenções coletivas de trabalho e nos termos de ajustamento de conduta vigentes na data de entrega das propostas',
        article: 'art. 63, § 1º',
      },
    ],
  },
  {
    id: 'qualification',
    subject: 'cumprimento dos requisitos de habilitação',
    usage: 'Comum nos editais',
    signer: 'representative',
    statements: [
      {
        text: 'atende aos requisitos de habilitação definidos no edital e responde pela veracidade das informações prestadas, na forma da lei',
        article: 'art. 63, I',
      },
    ],
  },
  {
    id: 'no_impediment',
    subject: 'inexistência de impedimentos',
    usage: 'Comum nos editais',
    signer: 'representative',
    statements: [
      {
        text: 'não está impossibilitada de licitar ou contratar em decorrência de sanção, nem atua em substituição a pessoa que esteja',
        article: 'art. 14, III e § 1º',
      },
      {
        text: 'não é autora do anteprojeto, do projeto básico ou do projeto executivo relativos ao objeto, nem mantém com o autor vínculo que a impeça de disputar a licitação',
        article: 'art. 14, I e II',
      },
      {
        text: 'não mantém vínculo técnico, comercial, econômico, financeiro, trabalhista ou civil com dirigente do órgão ou entidade contratante, nem com agente público que atue na licitação, na fiscalização ou na gestão do contrato, e não tem titular ou sócio que deles seja cônjuge, companheiro ou parente em linha reta, colateral ou por afinidade, até o terceiro grau',
        article: 'art. 14, IV',
      },
      {
        text: 'não concorre, nesta licitação, com empresa que seja sua controladora, controlada ou coligada',
        article: 'art. 14, V',
      },
      {
        text: 'não foi condenada judicialmente, com trânsito em julgado, nos 5 (cinco) anos anteriores à divulgação do edital, por exploração de trabalho infantil, por submissão de trabalhadores a condições análogas às de escravo ou por contratação de adolescentes nos casos vedados pela legislação trabalhista',
        article: 'art. 14, VI',
      },
    ],
  },
  {
    id: 'no_forced_labor',
    subject: 'inexistência de trabalho degradante ou forçado',
    usage: 'Comum nos editais',
    signer: 'representative',
    statements: [
      {
        text: 'não tem empregados executando trabalho degradante ou forçado, em observância ao art. 1º, III e IV, e ao art. 5º, III, da Constituição Federal',
      },
    ],
  },
  {
    id: 'local_conditions',
    subject: 'conhecimento das condições locais',
    usage: 'Se o edital pedir',
    signer: 'representative',
    statements: [
      {
        text: 'tomou conhecimento de todas as informações e das condições locais para o cumprimento das obrigações objeto da licitação',
        article: 'art. 67, VI',
      },
    ],
  },
  {
    id: 'site_visit_waiver',
    subject: 'dispensa de vistoria',
    usage: 'Substitui a visita; quem assina é o responsável técnico',
    signer: 'technicalLead',
    statements: [
      {
        text: 'opta por não realizar a vistoria prévia e tem conhecimento pleno das condições e peculiaridades da contratação',
        article: 'art. 63, § 3º',
      },
    ],
  },
];

/** The declarations that a company of this size can make. */
export function listDeclarationTemplates(
  size: CompanySize,
  employsApprentices: boolean,
): DeclarationTemplate[] {
  return [
    buildNoMinorsTemplate(employsApprentices),
    ...(size === 'other' ? [] : [buildSmallBusinessTemplate(size)]),
    ...GENERAL_TEMPLATES,
  ];
}
