import type { LinkingOptions } from '@react-navigation/native';
import { getAnswerPath, getQuestionPath } from '@upwell/contract';
import type { RootStackParamList } from './types';

const QUESTION_PATH = getQuestionPath(':questionId');

export type RootLinking = LinkingOptions<RootStackParamList>;

export const linkingConfig = {
  // Puts Home under a linked screen, so that Back has somewhere to go.
  initialRouteName: 'Tabs',
  screens: {
    Tabs: { screens: { Home: '', Notifications: 'notifications', Profile: 'profile' } },
    QuestionForm: 'ask/:questionId?',
    QuestionAudience: 'ask/:questionId?/audience',
    QuestionDetail: QUESTION_PATH,
    QuestionInvitees: `${QUESTION_PATH}/invitees`,
    ComposeAnswer: `${QUESTION_PATH}/compose`,
    QuickVote: `${QUESTION_PATH}/quick-vote`,
    AnswerThread: getAnswerPath(':questionId', ':answerId'),
    Dashboard: `${QUESTION_PATH}/results`,
    Members: 'members',
    UnpostedTexts: 'not-posted',
  },
} satisfies RootLinking['config'];
