import {
  FREE_LIMITS,
  type LimitedEntityName,
  type PaidFeature,
} from '@tender-finder/domain/billing';

export type PaywallReason = PaidFeature | LimitedEntityName | 'expired';

interface Headline {
  title: string;
  message: string;
}

const DEFAULT_HEADLINE: Headline = {
  title: 'Venda mais ao governo',
  message: 'Tudo para achar, precificar e ganhar licitações.',
};

export const PAYWALL_REASONS: Record<PaywallReason, Headline> = {
  fit: {
    title: 'Nota de aderência',
    message: 'Veja de 0 a 100 quanto cada licitação combina com a sua empresa.',
  },
  referencePrices: {
    title: 'Preços de referência',
    message:
      'Saiba quanto o governo pagou por cada item antes de dar seu lance.',
  },
  competitors: {
    title: 'Concorrentes',
    message: 'Descubra quem vence no seu ramo, onde e por qual preço.',
  },
  declarations: {
    title: 'Declarações prontas',
    message: 'Gere em PDF, já preenchidas com os dados da empresa.',
  },
  overview: {
    title: 'Todas as empresas',
    message:
      'Prazos, documentos e alertas de todos os seus clientes em uma tela.',
  },
  widgets: {
    title: 'Widgets',
    message: 'Prazos e oportunidades na tela inicial do celular.',
  },
  bids: {
    title: 'Propostas por item',
    message: 'Cadastre seus produtos e monte a proposta item a item.',
  },
  card: {
    title: 'Funil sem limite',
    message: `O plano gratuito acompanha até ${FREE_LIMITS.card} licitações.`,
  },
  document: {
    title: 'Cofre sem limite',
    message: `O plano gratuito guarda até ${FREE_LIMITS.document} documentos.`,
  },
  alertProfile: {
    title: 'Alertas sem limite',
    message: `O plano gratuito inclui ${FREE_LIMITS.alertProfile} alerta.`,
  },
  expired: {
    title: 'A assinatura venceu',
    message:
      'Seus dados continuam aqui, somente para leitura. Renove para voltar a editar.',
  },
};

/** `reason` comes from the URL, so it may be any text. */
export function getPaywallHeadline(
  reason: PaywallReason | undefined,
): Headline {
  return reason && Object.hasOwn(PAYWALL_REASONS, reason)
    ? PAYWALL_REASONS[reason]
    : DEFAULT_HEADLINE;
}
