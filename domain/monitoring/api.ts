import { z } from 'zod';
import { defineEndpoint } from '../api';

const okSchema = z.object({ status: z.literal('ok') });

export const getHealthEndpoint = defineEndpoint({
  method: 'GET',
  path: '/healthz',
  summary: 'Check that the process is alive',
  access: 'public',
  response: okSchema,
});

export const getReadinessEndpoint = defineEndpoint({
  method: 'GET',
  path: '/readyz',
  summary: 'Check that the process can reach its database',
  access: 'public',
  response: okSchema,
});
