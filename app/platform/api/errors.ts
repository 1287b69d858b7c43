import { commonProblems, type ProblemType } from '@tender-finder/domain/api';

/** A failure with pt-BR text for the screen, beside its technical `message`. */
export class UserFacingError extends Error {
  constructor(
    message: string,
    readonly userMessage: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

/** The API answered with a problem. */
export class ApiError extends UserFacingError {
  constructor(
    readonly problem: ProblemType,
    detail: string,
  ) {
    super(`${problem.code}: ${detail}`, problem.message);
  }
}

/** The API did not answer. */
export class NetworkError extends UserFacingError {
  constructor(
    readonly isTimeout: boolean,
    cause?: unknown,
  ) {
    super(
      isTimeout ? 'The request timed out' : 'The API is unreachable',
      'Sem conexão',
      { cause },
    );
  }
}

export function isProblem(error: unknown, problem: ProblemType): boolean {
  return error instanceof ApiError && error.problem.code === problem.code;
}

/** No answer, or an answer that says the server is in trouble. */
export function isApiUnavailable(error: unknown): boolean {
  return (
    error instanceof NetworkError ||
    (error instanceof ApiError && error.problem.status >= 500)
  );
}

export function getUserMessage(error: unknown): string {
  return error instanceof UserFacingError
    ? error.userMessage
    : commonProblems.internalError.message;
}
