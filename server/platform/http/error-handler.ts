import {
  commonProblems,
  type Problem,
  type ProblemType,
} from '@tender-finder/domain/api';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isDatabaseOutage } from '../database';
import { ProblemError } from './problem-error';

export function sendProblem(
  reply: FastifyReply,
  { status, code }: ProblemType,
  detail: string,
): void {
  const problem: Problem = { status, code, detail };
  reply.code(status).type('application/problem+json').send(problem);
}

export function handleError(
  error: FastifyError | ProblemError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  if (error instanceof ProblemError) {
    sendProblem(reply, error.problem, error.message);
  } else if (error.statusCode === 413) {
    sendProblem(reply, commonProblems.payloadTooLarge, error.message);
  } else if (error.statusCode !== undefined && error.statusCode < 500) {
    sendProblem(reply, commonProblems.invalidRequest, error.message);
  } else if (
    error.code === 'ERR_STREAM_PREMATURE_CLOSE' &&
    request.socket.destroyed
  ) {
    sendProblem(
      reply,
      commonProblems.invalidRequest,
      'The client disconnected',
    );
  } else if (error.statusCode === 503 || isDatabaseOutage(error)) {
    request.log.warn({ err: error }, 'Request failed during an outage');
    sendProblem(
      reply,
      commonProblems.unavailable,
      'A backing service is unavailable',
    );
  } else {
    request.log.error({ err: error }, 'Request failed');
    sendProblem(reply, commonProblems.internalError, 'Unexpected error');
  }
}
