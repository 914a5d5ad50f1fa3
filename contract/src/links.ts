/** The phone app's URL scheme, in reverse-domain form as RFC 8252 requires. */
export const APP_SCHEME = 'com.upwell.app';

/**
 * Where SSO returns to, relative to the web app's URL or to `APP_SCHEME://`. The query holds
 * `state` and either `code` or `error`.
 */
export const SSO_REDIRECT_PATH = 'sso-callback';

/** Where an identity provider returns to, on the server. */
export const SSO_PROVIDER_CALLBACK_PATH = '/auth/sso/callback';

/** Relative to the web app's URL or to `APP_SCHEME://`. */
export function getQuestionPath(questionId: string): string {
  return `questions/${questionId}`;
}

export function getAnswerPath(questionId: string, answerId: string): string {
  return `${getQuestionPath(questionId)}/answers/${answerId}`;
}

export function getCommentPath(questionId: string, answerId: string, commentId: string): string {
  return `${getAnswerPath(questionId, answerId)}?commentId=${commentId}`;
}
