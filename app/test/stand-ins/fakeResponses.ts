import {
  ANONYMOUS_LABEL,
  ApiError,
  collectFieldIssues,
  isQuestionOpen,
  MAX_UNREAD_COUNT,
  normalizeForSearch,
  pageQuerySchema,
} from '@upwell/contract';

export function parseRequest(schema, request) {
  const { data, error } = schema.safeParse(request);
  if (error) throw ApiError.forFields(collectFieldIssues(error.issues));
  return data;
}

export function matchesSearch(text, searchText = '') {
  return normalizeForSearch(searchText)
    .split(' ')
    .every(word => normalizeForSearch(text).includes(word));
}

/** Whether two texts share at least two words of four or more letters. */
export function isSimilarText(first, second) {
  const getWords = text => new Set(normalizeForSearch(text).match(/\p{L}{4,}/gu));
  return [...getWords(first)].filter(word => getWords(second).has(word)).length >= 2;
}

const remainingIdsByCursor = new Map();

/** A cursor stands for the ids that followed its page, so later pages keep the first one's order. */
export function createPage(rows, request, toItem) {
  const { cursor, limit } = parseRequest(pageQuerySchema, request);
  const ids = cursor ? remainingIdsByCursor.get(cursor) : rows.map(row => row.id);
  if (!ids) throw ApiError.forFields({ cursor: { code: 'invalid' } });

  const rowsById = new Map(rows.map(row => [row.id, row]));
  const remainingIds = ids.filter(id => rowsById.has(id));
  const nextCursor = remainingIds.length > limit ? `cursor-${remainingIdsByCursor.size}` : null;
  if (nextCursor) remainingIdsByCursor.set(nextCursor, remainingIds.slice(limit));
  return { items: remainingIds.slice(0, limit).map(id => toItem(rowsById.get(id))), nextCursor };
}

function toAuthoredItem(database, viewerId, item) {
  const { anonymous } = database.questions.get(item.questionId ?? item.id);
  const { id, authorId, createdAt, editedAt, revision } = item;
  const authorLabel = anonymous ? ANONYMOUS_LABEL : database.members.get(authorId).displayName;
  return { id, authorLabel, isMine: authorId === viewerId, createdAt, editedAt, revision };
}

export function toQuestion(database, viewerId, question) {
  const { title, details, anonymous, audience, closesAt, termsVersion, answerCountRevision } =
    question;
  const isMine = question.authorId === viewerId;
  const isOpen = isQuestionOpen(question, new Date());
  const answers = database.listAnswers(question.id);
  const lastVisitedAt = question.visits.get(viewerId) ?? null;
  const newAnswers = answers.filter(
    answer => lastVisitedAt && answer.createdAt > lastVisitedAt && answer.authorId !== viewerId,
  );
  return {
    ...toAuthoredItem(database, viewerId, question),
    title,
    details,
    anonymous,
    audience,
    closesAt,
    termsVersion,
    answerCountRevision,
    lastVisitedAt,
    orgId: database.organization.id,
    inviteeCount: database.getInviteeIds(question).length,
    activeInviteeCount: database.getInviteeIds(question).length,
    ...(isMine && { inviteeIds: [...question.inviteeIds] }),
    groupNames:
      anonymous && !isMine ? [] : question.groupIds.map(id => database.groups.get(id).name),
    status: isOpen ? 'open' : 'closed',
    closedAt: isOpen ? null : (question.closedAt ?? closesAt),
    answerCount: answers.length,
    newAnswerCount: Math.min(newAnswers.length, MAX_UNREAD_COUNT),
  };
}

export function toScore({ id, votes, voteRevision }) {
  const upCount = [...votes.values()].filter(value => value === 1).length;
  const downCount = votes.size - upCount;
  return { id, score: upCount - downCount, upCount, downCount, voteRevision };
}

export function toUnscoredAnswer(database, viewerId, answer) {
  return {
    ...toAuthoredItem(database, viewerId, answer),
    questionId: answer.questionId,
    text: answer.text,
  };
}

export function toAnswer(database, viewerId, answer) {
  return {
    ...toUnscoredAnswer(database, viewerId, answer),
    ...toScore(answer),
    myVote: answer.votes.get(viewerId) ?? 0,
    commentCount: database.listComments(answer.id).length,
    status: 'active',
  };
}

/** The answer without the fields that depend on the viewer. */
export function toSharedAnswer(database, answer) {
  const { isMine, myVote, ...sharedFields } = toAnswer(database, null, answer);
  return sharedFields;
}

export function toComment(database, viewerId, comment) {
  const { questionId, answerId, text } = comment;
  return {
    ...toAuthoredItem(database, viewerId, comment),
    questionId,
    answerId,
    text,
    status: 'active',
  };
}

export const toMemberSummary = ({ id, displayName, email }) => ({ id, displayName, email });

export const toGroupSummary = ({ id, name, memberIds }) => ({
  id,
  name,
  memberCount: memberIds.length,
});
