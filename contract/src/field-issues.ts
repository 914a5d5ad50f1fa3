import * as z from 'zod/mini';

export const fieldIssueSchema = z.object({
  code: z.enum([
    'required',
    'invalid',
    'too_short',
    'too_long',
    'too_many',
    'unstorable_characters',
    'nothing_visible',
    'invalid_email',
    'invalid_code',
    'common_password',
    'past_date',
    'empty_audience',
    'unknown_member',
    'unknown_group',
  ]),
  limit: z.optional(z.number()),
});

/** Why a field was refused, in a form that the app can translate. */
export type FieldIssue = z.infer<typeof fieldIssueSchema>;
export type FieldIssues = Record<string, FieldIssue>;

const MESSAGES: Record<FieldIssue['code'], string> = {
  required: 'This field is required',
  invalid: 'This value is not valid',
  too_short: 'Use at least {limit} characters',
  too_long: 'Use at most {limit} characters',
  too_many: 'The maximum is {limit}',
  unstorable_characters: 'This text contains characters that cannot be saved',
  nothing_visible: 'Enter some visible text',
  invalid_email: 'Enter a valid email address',
  invalid_code: 'This code is wrong or has expired',
  common_password: 'This password is too common',
  past_date: 'Choose a time in the future',
  empty_audience: 'Invite at least one other person',
  unknown_member: 'Someone you chose is not an active member of your organization',
  unknown_group: 'A team you chose is not in your organization',
};

export function formatFieldIssue({ code, limit }: FieldIssue): string {
  return MESSAGES[code].replace('{limit}', String(limit));
}

function toFieldIssue(issue: z.core.$ZodIssue): FieldIssue {
  if (issue.code === 'custom') return fieldIssueSchema.parse(issue.params ?? { code: 'invalid' });
  if (issue.code === 'too_big') {
    const code = issue.origin === 'string' ? 'too_long' : 'too_many';
    return { code, limit: Number(issue.maximum) };
  }
  return { code: 'invalid' };
}

/** Keeps the first issue of each top-level field. An issue with the whole input goes under `body`. */
export function collectFieldIssues(issues: readonly z.core.$ZodIssue[]): FieldIssues {
  const fieldIssues: FieldIssues = {};
  for (const issue of issues) {
    fieldIssues[String(issue.path[0] ?? 'body')] ??= toFieldIssue(issue);
  }
  return fieldIssues;
}
