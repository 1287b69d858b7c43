import { z } from 'zod';

/** One way in which an endpoint can refuse a request. */
export interface ProblemType {
  /** Stable identifier, sent as `code` in the problem+json body. */
  readonly code: string;
  readonly status: number;
  /** The pt-BR text that the app shows for this code. */
  readonly message: string;
}

export function defineProblem(
  code: string,
  status: number,
  message: string,
): ProblemType {
  return { code, status, message };
}

/** Problems that an endpoint may return without listing them. */
export const commonProblems = {
  invalidRequest: defineProblem(
    'invalid_request',
    400,
    'Confira os dados informados e tente de novo.',
  ),
  unauthenticated: defineProblem(
    'unauthenticated',
    401,
    'Sua sessão terminou. Entre novamente.',
  ),
  notAMember: defineProblem('not_a_member', 403, 'sem acesso a esta empresa'),
  adminRequired: defineProblem(
    'admin_required',
    403,
    'Só administradores da empresa podem fazer isso.',
  ),
  subscriptionRequired: defineProblem(
    'subscription_required',
    402,
    'Este recurso faz parte da assinatura.',
  ),
  notFound: defineProblem(
    'not_found',
    404,
    'Não encontramos o que você procura.',
  ),
  payloadTooLarge: defineProblem(
    'payload_too_large',
    413,
    'O conteúdo enviado é grande demais.',
  ),
  rateLimited: defineProblem(
    'rate_limited',
    429,
    'Muitas tentativas. Aguarde alguns minutos e tente de novo.',
  ),
  internalError: defineProblem(
    'internal_error',
    500,
    'Algo deu errado do nosso lado. Tente de novo.',
  ),
  unavailable: defineProblem(
    'unavailable',
    503,
    'O serviço está indisponível no momento. Tente de novo em instantes.',
  ),
} as const;

/** An RFC 9457 problem+json body. */
export const problemSchema = z.object({
  status: z.int(),
  code: z.string(),
  detail: z.string(),
});
export type Problem = z.infer<typeof problemSchema>;
