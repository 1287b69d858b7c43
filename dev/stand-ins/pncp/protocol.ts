export type Query = Record<string, string | undefined>;

/** Fastify answers a thrown error with its `statusCode` and `message`. */
export function createRefusal(statusCode: number, message: string): Error {
  return Object.assign(new Error(message), { statusCode });
}

export function requireParameter(query: Query, name: string): string {
  const value = query[name];
  if (value === undefined)
    throw createRefusal(
      400,
      `Required request parameter '${name}' is not present`,
    );
  return value;
}

export function slicePage<Row>(
  rows: Row[],
  page: number,
  pageSize: number,
): Row[] {
  if (
    ![page, pageSize].every((value) => Number.isInteger(value) && value >= 1)
  ) {
    throw createRefusal(400, 'must be greater than or equal to 1');
  }
  return rows.slice((page - 1) * pageSize, page * pageSize);
}
