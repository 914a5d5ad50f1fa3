import {
  answerPageSchema,
  answerSchema,
  audienceCountSchema,
  audienceSelectionSchema,
  commentPageSchema,
  commentSchema,
  dashboardSchema,
  directoryResultSchema,
  groupMemberPageSchema,
  memberPageSchema,
  notificationPageSchema,
  profileSchema,
  questionPageSchema,
  questionSchema,
  quickVoteBatchSchema,
  quickVoteCountSchema,
  recentAudiencesSchema,
  signInMethodSchema,
  similarAnswersSchema,
  similarQuestionsSchema,
  unreadCountSchema,
  visitSchema,
  voteResultSchema,
} from '@upwell/contract';
import type * as z from 'zod/mini';
import type { TokenManager } from '../tokens/tokenManager';
import type { Api } from './api';
import type { HttpRequest, HttpTransport } from './httpTransport';

// Ids can come from a link, so they are escaped.
const toQuestionPath = (id: string) => `/questions/${encodeURIComponent(id)}`;
const toAnswerPath = (id: string) => `/answers/${encodeURIComponent(id)}`;
const toCommentPath = (id: string) => `/comments/${encodeURIComponent(id)}`;
const toGroupPath = (id: string) => `/directory/groups/${encodeURIComponent(id)}`;

export function createHttpApi(transport: HttpTransport, tokenManager: TokenManager): Api {
  function sendRequest(request: HttpRequest): Promise<unknown> {
    return tokenManager.runWithToken(token => transport({ ...request, token }));
  }

  async function getJson<Reply>(
    path: string,
    schema: z.ZodMiniType<Reply>,
    query?: HttpRequest['query'],
  ) {
    return schema.parse(await sendRequest({ method: 'GET', path, query }));
  }

  async function sendJson<Reply>(
    method: HttpRequest['method'],
    path: string,
    schema: z.ZodMiniType<Reply>,
    body?: object,
  ) {
    return schema.parse(await sendRequest({ method, path, body }));
  }

  async function deleteResource(path: string) {
    await sendRequest({ method: 'DELETE', path });
  }

  return {
    async startSignIn(body) {
      return signInMethodSchema.parse(
        await transport({ method: 'POST', path: '/auth/start', body }),
      );
    },
    async sendCode(body) {
      await transport({ method: 'POST', path: '/auth/code', body });
    },
    async setPassword(body) {
      await transport({ method: 'POST', path: '/auth/password', body });
    },
    signIn: grant => tokenManager.signIn(grant),
    async signOut() {
      await sendRequest({ method: 'POST', path: '/auth/sign-out' });
    },
    clearTokens: () => tokenManager.clearTokens(),

    getProfile: () => getJson('/me', profileSchema),
    updateProfile: body => sendJson('PATCH', '/me', profileSchema, body),
    listMembers: page => getJson('/members', memberPageSchema, page),

    searchDirectory: query => getJson('/directory', directoryResultSchema, query),
    countAudience: body => sendJson('POST', '/directory/count', audienceCountSchema, body),
    listRecentAudiences: () => getJson('/directory/recent-audiences', recentAudiencesSchema),
    listGroupMembers: (id, page) =>
      getJson(`${toGroupPath(id)}/members`, groupMemberPageSchema, page),

    listQuestions: query => getJson('/questions', questionPageSchema, query),
    getQuestion: id => getJson(toQuestionPath(id), questionSchema),
    createQuestion: body => sendJson('POST', '/questions', questionSchema, body),
    updateQuestion: (id, body) => sendJson('PATCH', toQuestionPath(id), questionSchema, body),
    closeQuestion: id => sendJson('POST', `${toQuestionPath(id)}/close`, questionSchema),
    deleteQuestion: id => deleteResource(toQuestionPath(id)),
    visitQuestion: id => sendJson('POST', `${toQuestionPath(id)}/visit`, visitSchema),
    getQuestionAudience: id => getJson(`${toQuestionPath(id)}/audience`, audienceSelectionSchema),
    getQuestionSelection: id => getJson(`${toQuestionPath(id)}/selection`, audienceSelectionSchema),
    findSimilarQuestions: body =>
      sendJson('POST', '/questions/similar', similarQuestionsSchema, body),
    getDashboard: id => getJson(`${toQuestionPath(id)}/dashboard`, dashboardSchema),

    listAnswers: (id, query) => getJson(`${toQuestionPath(id)}/answers`, answerPageSchema, query),
    getAnswer: id => getJson(toAnswerPath(id), answerSchema),
    createAnswer: body => sendJson('POST', '/answers', answerSchema, body),
    updateAnswer: (id, body) => sendJson('PATCH', toAnswerPath(id), answerSchema, body),
    deleteAnswer: id => deleteResource(toAnswerPath(id)),
    findSimilarAnswers: (id, body) =>
      sendJson('POST', `${toQuestionPath(id)}/similar-answers`, similarAnswersSchema, body),

    setVote: (id, body) => sendJson('PUT', `${toAnswerPath(id)}/vote`, voteResultSchema, body),
    getQuickVoteBatch: id => getJson(`${toQuestionPath(id)}/quick-vote`, quickVoteBatchSchema),
    getQuickVoteCount: id =>
      getJson(`${toQuestionPath(id)}/quick-vote/count`, quickVoteCountSchema),

    listComments: (id, page) => getJson(`${toAnswerPath(id)}/comments`, commentPageSchema, page),
    createComment: (id, body) =>
      sendJson('POST', `${toAnswerPath(id)}/comments`, commentSchema, body),
    updateComment: (id, body) => sendJson('PATCH', toCommentPath(id), commentSchema, body),
    deleteComment: id => deleteResource(toCommentPath(id)),

    listNotifications: page => getJson('/notifications', notificationPageSchema, page),
    markNotificationsRead: body => sendJson('POST', '/notifications/read', unreadCountSchema, body),
  };
}
