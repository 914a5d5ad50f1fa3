import { collectFieldIssues, formatFieldIssue } from '@upwell/contract';
import type * as z from 'zod/mini';

/** A refused change to an organization. Its messages are written for the admin or operator. */
export class InputError extends Error {
  override readonly name = 'InputError';

  constructor(readonly fieldErrors: Record<string, string>) {
    super(
      Object.entries(fieldErrors)
        .map(([field, message]) => `${field}: ${message}`)
        .join('\n'),
    );
  }
}

export function collectFieldErrors(error: z.core.$ZodError): Record<string, string> {
  const fieldIssues = Object.entries(collectFieldIssues(error.issues));
  return Object.fromEntries(fieldIssues.map(([field, issue]) => [field, formatFieldIssue(issue)]));
}

export function parseInput<Schema extends z.ZodMiniType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (!result.success) throw new InputError(collectFieldErrors(result.error));
  return result.data;
}
