import { ANSWER_COMPARATORS, ApiError, isQuestionOpen, TOP_ANSWER_COUNT } from '@upwell/contract';
import { toSharedAnswer } from '../fakeResponses';

export function createDashboardRoutes({ database }, viewerId) {
  return {
    getDashboard(questionId) {
      const question = database.findQuestion(viewerId, questionId);
      if (question.authorId !== viewerId && isQuestionOpen(question, new Date()))
        throw new ApiError('results_not_ready');
      const answers = database.listAnswers(questionId);
      const comments = answers.flatMap(answer => database.listComments(answer.id));
      const voterIds = answers.flatMap(answer => [...answer.votes.keys()]);
      const activeIds = [...voterIds, ...[...answers, ...comments].map(item => item.authorId)];
      const inviteeIds = database.getInviteeIds(question);
      const participants = inviteeIds.filter(id => activeIds.includes(id)).length;
      return {
        topAnswers: answers
          .map(answer => toSharedAnswer(database, answer))
          .sort(ANSWER_COMPARATORS.popular)
          .slice(0, TOP_ANSWER_COUNT),
        participants,
        invitees: inviteeIds.length,
        answers: answers.length,
        votes: voterIds.length,
        comments: comments.length,
        participationRate: participants / inviteeIds.length,
      };
    },
  };
}
