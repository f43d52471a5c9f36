import type { Refusal } from '@hct/domain/sync';
import type { z } from 'zod';

/** A request that the API turns down on purpose. Its message is shown to people and holds no health data. */
export class Refused extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly fields?: Record<string, string>,
  ) {
    super(message);
  }

  get body(): Refusal {
    return { code: this.code, message: this.message, fields: this.fields };
  }
}

export const noAccess = (): Refused => new Refused(403, 'noAccess', 'No access.');

export const notFound = (): Refused => new Refused(404, 'notFound', 'Not found.');

export const signedOut = (): Refused => new Refused(401, 'signedOut', 'Please sign in again.');

export const invalid = (fields: Record<string, string>): Refused =>
  new Refused(400, 'invalid', `Check these fields: ${Object.keys(fields).join(', ')}.`, fields);

export function parseOrRefuse<Schema extends z.ZodType>(schema: Schema, value: unknown): z.output<Schema> {
  const { data, error } = schema.safeParse(value);
  if (error) throw invalid(Object.fromEntries(error.issues.map(({ path, message }) => [path.join('.'), message])));
  return data;
}
