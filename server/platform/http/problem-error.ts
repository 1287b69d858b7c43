import type { ProblemType } from '@tender-finder/domain/api';

/** Thrown to refuse a request. `detail` is technical English for developers. */
export class ProblemError extends Error {
  override readonly name = 'ProblemError';

  constructor(
    readonly problem: ProblemType,
    detail: string,
  ) {
    super(detail);
  }
}
