import { ApiError, isQuestionOpen } from '@upwell/contract';

/** The fake server's rows, for one organization, with the lookups that every route starts from. */
export function createFakeDatabase() {
  let lastTimestamp = 0;

  const database = {
    organization: { id: '00000000-0000-4000-8000-000000000001', name: 'Example Company' },
    members: new Map(),
    groups: new Map(),
    questions: new Map(),
    answers: new Map(),
    comments: new Map(),
    notifications: [],

    /** Strictly increasing, so that the order of creation is also the order by time. */
    createTimestamp() {
      lastTimestamp = Math.max(Date.now(), lastTimestamp + 1);
      return new Date(lastTimestamp).toISOString();
    },

    getInviteeIds: question =>
      question.audience === 'org' ? [...database.members.keys()] : question.inviteeIds,

    getReaderIds: question =>
      question.isDeleted
        ? []
        : [...new Set([question.authorId, ...database.getInviteeIds(question)])],

    canRead: (memberId, question) => database.getReaderIds(question).includes(memberId),

    listAnswers: questionId =>
      [...database.answers.values()].filter(row => row.questionId === questionId && !row.isDeleted),

    listComments: answerId =>
      [...database.comments.values()].filter(row => row.answerId === answerId && !row.isDeleted),

    findQuestion(viewerId, questionId) {
      const question = database.questions.get(questionId);
      if (!question || !database.canRead(viewerId, question)) throw new ApiError('no_access');
      return question;
    },

    findAnswer(viewerId, answerId) {
      const answer = database.answers.get(answerId);
      const question = database.findQuestion(viewerId, answer?.questionId);
      if (answer.isDeleted) throw new ApiError('gone');
      return { question, answer };
    },

    findComment(viewerId, commentId) {
      const comment = database.comments.get(commentId);
      const parents = database.findAnswer(viewerId, comment?.answerId);
      if (comment.isDeleted) throw new ApiError('gone');
      return { ...parents, comment };
    },
  };
  return database;
}

export function assertOpen(question) {
  if (!isQuestionOpen(question, new Date())) throw new ApiError('question_closed');
}

export function assertAuthor(viewerId, item) {
  if (item.authorId !== viewerId) throw new ApiError('not_author');
}

/** A create request may repeat a stored id only with the same author and content. */
export function assertSameContent(storedItem, fields) {
  const isSame = Object.entries(fields).every(([name, value]) => storedItem[name] === value);
  if (!isSame) throw new ApiError('id_taken');
}
