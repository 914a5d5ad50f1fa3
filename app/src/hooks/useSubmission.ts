import { ApiError, collectFieldIssues } from '@upwell/contract';
import { useState } from 'react';
import type { ZodMiniType } from 'zod/mini';
import { type Failure, toFailure } from '../store/result';

/** Throws the `ApiError` that the server would answer with if `input` is not valid. */
export function parseFields<Fields>(schema: ZodMiniType<Fields>, input: unknown): Fields {
  const result = schema.safeParse(input);
  if (!result.success) throw ApiError.forFields(collectFieldIssues(result.error.issues));
  return result.data;
}

/** Runs one submission at a time, and keeps the failure that it throws or resolves to. */
export function useSubmission() {
  const [isBusy, setIsBusy] = useState(false);
  const [failure, setFailure] = useState<Failure>();

  async function runSubmission(submit: () => Promise<Failure | undefined> | Promise<void>) {
    if (isBusy) return;
    setIsBusy(true);
    setFailure(undefined);
    try {
      setFailure((await submit()) ?? undefined);
    } catch (error) {
      setFailure(toFailure(error));
    }
    setIsBusy(false);
  }

  return { isBusy, failure, clearFailure: () => setFailure(undefined), runSubmission };
}
