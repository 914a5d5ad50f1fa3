import { jest } from '@jest/globals';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { getQuestionPath } from '@upwell/contract';
import { StyleSheet } from 'react-native';
import { createFixture, postAnswers, postQuestion, renderApp } from '../support';

export const advanceTime = durationMs => act(() => jest.advanceTimersByTimeAsync(durationMs));

/** Bob's question with Carol's "Answer 1" to "Answer `answerCount`". Alice holds the device. */
export function createQuestionFixture(answerCount, questionFields) {
  const fixture = createFixture();
  const question = postQuestion(fixture.bob, questionFields);
  const answers = postAnswers(fixture.carol, question, answerCount);
  const openScreen = (subpath = '', device = fixture.device) =>
    renderApp(device, { path: getQuestionPath(question.id) + subpath });
  return { ...fixture, question, answers, openScreen };
}

export function getCard(text) {
  const card = screen
    .getAllByTestId('answer-card')
    .map(within)
    .find(scope => scope.queryByText(text));
  if (!card) throw new Error(`No answer card contains ${text}`);
  return card;
}

/** The numbers of the mounted "Answer N" rows, from top to bottom. */
export function getRowNumbers() {
  return screen
    .getAllByTestId('answer-cell')
    .map(cell => ({
      top: StyleSheet.flatten(cell.props.style).top,
      text: within(cell).queryByText(/^Answer \d+$/),
    }))
    .filter(row => row.text)
    .sort((first, second) => first.top - second.top)
    .map(row => Number(/\d+/.exec(row.text.children.join(''))));
}

export async function scrollList(y) {
  const nativeEvent = {
    contentOffset: { x: 0, y },
    contentSize: { width: 400, height: 10_000 },
    layoutMeasurement: { width: 400, height: 900 },
  };
  fireEvent.scroll(screen.getByTestId('answer-list'), { nativeEvent });
  // FlashList mounts rows ahead of the offset until it sees that scrolling has stopped.
  await advanceTime(200);
}
