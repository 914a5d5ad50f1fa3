// Set-up and steps for the specs of voting and of the answer list.
import { postAnswer, postQuestion } from '@upwell/server/test-support/content';
import { getQuestionPath } from '@upwell/contract';

/** The brackets keep one answer's text from containing another's. */
export const getAnswerText = number => `Answer [${number}]`;

/** A question with `answerCount` answers, numbered from 1 and oldest first, all by `author`. */
export async function postQuestionWithAnswers(author, answerCount) {
  const question = await postQuestion(author);
  const answers = [];
  for (let number = 1; number <= answerCount; number++) {
    answers.push(await postAnswer(author, question, getAnswerText(number)));
  }
  return { question, answers, path: getQuestionPath(question.id) };
}

export const getAnswerList = page => page.getByTestId('answer-list');

/** Scrolls by `distance`, and resolves once the list has handled the scroll event. */
export function scrollAnswerList(page, distance) {
  return getAnswerList(page).evaluate(async (list, top) => {
    list.scrollTop += top;
    await new Promise(requestAnimationFrame);
    await new Promise(requestAnimationFrame);
  }, distance);
}

/** The numbers of the answers in the list's viewport, from top to bottom. */
export function getVisibleNumbers(page) {
  return getAnswerList(page).evaluate(list => {
    const viewport = list.getBoundingClientRect();
    return [...list.querySelectorAll('[data-testid="answer-card"]')]
      .map(card => ({ bounds: card.getBoundingClientRect(), text: card.textContent }))
      .filter(({ bounds }) => bounds.bottom > viewport.top && bounds.top < viewport.bottom)
      .sort((first, second) => first.bounds.top - second.bounds.top)
      .map(({ text }) => Number(/\[(\d+)\]/.exec(text)?.[1]));
  });
}
