import {
  collectFieldIssues,
  createQuestionSchema,
  type FieldIssue,
  type FieldIssues,
} from '@upwell/contract';
import type { QuestionValues } from '../../store';
import { isSelectionEmpty } from './audienceSelection';
import { toCreateRequest } from './questionValues';

export type FormField = 'title' | 'details' | 'audience' | 'closesAt';
export type FormIssues = Partial<Record<FormField, FieldIssue>>;

/** The request's four audience fields are one field of the form. */
export function toFormIssues(issues: FieldIssues = {}): FormIssues {
  const { title, details, closesAt, audience, inviteeIds, groupIds, excludedIds } = issues;
  return { title, details, closesAt, audience: audience ?? inviteeIds ?? groupIds ?? excludedIds };
}

export function validateValues(values: QuestionValues, now: Date): FormIssues {
  const { error } = createQuestionSchema.safeParse(toCreateRequest(values));
  const issues = toFormIssues(error && collectFieldIssues(error.issues));
  if (values.audience === 'selected' && isSelectionEmpty(values.selection)) {
    issues.audience = { code: 'empty_audience' };
  }
  if (values.closesAt && new Date(values.closesAt) <= now) issues.closesAt = { code: 'past_date' };
  return issues;
}

export function hasIssues(issues: FormIssues): boolean {
  return Object.values(issues).some(issue => issue !== undefined);
}

/** Whether `issue` only means that the writer has not finished yet. */
export function isIncompleteInput({ code }: FieldIssue): boolean {
  return code === 'required' || code === 'too_short' || code === 'empty_audience';
}
