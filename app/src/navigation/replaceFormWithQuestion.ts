import { CommonActions, type NavigationState, type Route } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';

function isFormStep({ name }: Route<string>): boolean {
  return name === 'QuestionForm' || name === 'QuestionAudience';
}

function isQuestionDetail({ name, params = {} }: Route<string>, questionId: string): boolean {
  return name === 'QuestionDetail' && 'questionId' in params && params.questionId === questionId;
}

/** An action that removes both steps of the form and ends on the question, in one transition. */
export function replaceFormWithQuestion(state: NavigationState, questionId: string) {
  const routes = state.routes.filter(route => !isFormStep(route));
  const topRoute = routes.at(-1);
  if (!topRoute || !isQuestionDetail(topRoute, questionId)) {
    routes.push({ key: randomUUID(), name: 'QuestionDetail', params: { questionId } });
  }
  return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
}
