import { getAnswerPath, getCommentPath, getQuestionPath } from '@upwell/contract';
import { InputError } from '../organizations/input-error.js';

const UUID_PATTERN = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

export interface ContentReference {
  kind: 'question' | 'answer' | 'comment';
  id: string;
}

/** The link must end exactly as the app writes it: a damaged one must not select the parent item. */
export function parseContentLink(link: string): ContentReference {
  const [questionId = '', answerId = '', commentId = ''] = link.match(UUID_PATTERN) ?? [];
  const candidates = [
    { kind: 'question', id: questionId, path: getQuestionPath(questionId) },
    { kind: 'answer', id: answerId, path: getAnswerPath(questionId, answerId) },
    { kind: 'comment', id: commentId, path: getCommentPath(questionId, answerId, commentId) },
  ] as const;
  const match = candidates.find(({ id, path }) => id && link.endsWith(`/${path}`));
  if (!match) throw new InputError({ link: 'Use the whole link of a question, answer or comment' });
  return match;
}
