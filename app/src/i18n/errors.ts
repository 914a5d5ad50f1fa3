import type { ErrorCode, FieldIssue } from '@upwell/contract';
import { i18n } from './i18n';

/** A refusal by the API, or a request that got no reply. */
export type FailureCode = ErrorCode | 'offline';

export function translateError(code: FailureCode): string {
  return i18n.t(`codes.${code}`, { ns: 'errors' });
}

export function translateFieldIssue(issue: FieldIssue | undefined): string | undefined {
  return issue && i18n.t(`fields.${issue.code}`, { ns: 'errors', limit: issue.limit });
}
