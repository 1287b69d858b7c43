import {
  billingProblems,
  type PurchaseRestriction,
} from '@tender-finder/domain/billing';
import type { PurchaseOutcome } from './purchase-store';

export const PURCHASE_RESTRICTION_MESSAGES: Record<
  PurchaseRestriction,
  string
> = {
  store_unavailable: billingProblems.storeUnavailable.message,
  other_store:
    'Você já assina por outra loja. Mude de plano por lá, para não pagar duas vezes.',
  not_admin:
    'O plano da empresa é o dos administradores. Peça a um deles para assinar.',
};

export const UNCONFIRMED_PURCHASE_MESSAGE =
  'A loja confirmou o pagamento, mas nosso servidor não respondeu. A assinatura será ativada sozinha: não compre de novo.';

export const PURCHASE_OUTCOME_MESSAGES: Partial<
  Record<PurchaseOutcome, string>
> = {
  pending:
    'Pagamento pendente. A assinatura começa assim que a loja confirmar.',
  not_found: 'Nenhuma assinatura ativa nesta conta da loja.',
};
