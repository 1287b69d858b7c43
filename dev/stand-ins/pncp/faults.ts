import type { FastifyInstance } from 'fastify';
import { z } from 'zod';

const JSON_TYPE = 'application/json';

/** PNCP's recorded ways of failing, as `[status, content type, body]`. */
const FAULT_REPLIES = {
  throttled: [
    429,
    'text/html',
    '<html><h1>Limite de requisições excedido</h1><p>Support ID: 1234567890</p></html>',
  ],
  database_error: [500, JSON_TYPE, 'Erro na comunicação com o banco de dados.'],
  unavailable: [503, 'text/html', '<html>Service Unavailable</html>'],
  refused: [
    422,
    JSON_TYPE,
    '{"status":"422","message":"Data Inicial inválida."}',
  ],
  not_found: [404, JSON_TYPE, '{"status":"404"}'],
  empty: [204, JSON_TYPE, ''],
} as const;

export const faultSchema = z.object({
  /** `hang` never answers. */
  type: z.enum([
    'hang',
    ...(Object.keys(FAULT_REPLIES) as (keyof typeof FAULT_REPLIES)[]),
  ]),
  /** A regular expression for the path and query. Omit to match every call. */
  urlPattern: z.string().optional(),
  /** How many calls fail. Omit to fail until the faults are cleared. */
  count: z.int().min(1).optional(),
});
export type Fault = z.infer<typeof faultSchema>;

export function registerFaults(http: FastifyInstance) {
  let faults: {
    type: Fault['type'];
    pattern: RegExp;
    remainingCount: number;
  }[] = [];

  http.addHook('onRequest', ({ url }, reply, next) => {
    const fault = faults.find(
      ({ pattern, remainingCount }) => remainingCount > 0 && pattern.test(url),
    );
    if (!fault || !url.startsWith('/api/')) return next();
    fault.remainingCount--;
    if (fault.type === 'hang') return;
    const [status, contentType, body] = FAULT_REPLIES[fault.type];
    reply.code(status).type(contentType).send(body);
  });

  return {
    injectFault({ type, urlPattern = '', count = Infinity }: Fault): void {
      faults.push({
        type,
        pattern: new RegExp(urlPattern),
        remainingCount: count,
      });
    },
    clearFaults(): void {
      faults = [];
    },
  };
}
