import { describe, expect, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { getSwipeVerdict } from '../../src/components/quickVote/verdicts';
import { castVote, postAnswer } from '../support';
import { enterText, pressButton } from '../support/userActions';
import { advanceTime, createQuestionFixture } from './support';

const OFFER = /Help the best answers rise/;
const getCardText = () => screen.getByTestId('quick-vote-text').children.join('');
const findCurrentAnswer = answers => answers.find(answer => answer.text === getCardText());

describe('the offer', () => {
  test('appears with the fifth unrated answer', async () => {
    const { alice, dave, question, answers, openScreen } = createQuestionFixture(5);
    castVote(alice, answers[0]);
    await openScreen();
    expect(screen.queryByText(OFFER)).toBeNull();
    await act(async () => postAnswer(dave, question));
    await advanceTime(2000);
    expect(screen.getByText(OFFER)).toBeOnTheScreen();
  });

  test('follows the posting of an answer', async () => {
    await createQuestionFixture(5).openScreen();
    await pressButton('Write an answer');
    await enterText('Answer', 'My idea');
    await pressButton('Post answer');
    await pressButton(/Now rate the others/);
    expect(screen.getByText('1 of 5')).toBeOnTheScreen();
  });

  test('ends once the answers are skipped', async () => {
    await createQuestionFixture(5).openScreen();
    await pressButton(OFFER);
    for (let count = 0; count < 5; count++) await pressButton('Skip');
    await pressButton('See the ranking');
    expect(screen.getByRole('tab', { name: 'Popular' })).toBeSelected();
    expect(screen.queryByText(OFFER)).toBeNull();
  });
});

test.each([
  ['Up', 1],
  ['Down', -1],
  ['Skip', 0],
])('%s records a verdict and shows the next answer', async (name, value) => {
  const { device, answers, openScreen } = createQuestionFixture(2);
  await openScreen('/quick-vote');
  const answer = findCurrentAnswer(answers);
  await pressButton(name);
  expect(device.network.getRequests('setVote')).toEqual([
    [answer.id, { value, verdict: 'record' }],
  ]);
  expect(screen.getByText('2 of 2')).toBeOnTheScreen();
  expect(getCardText()).not.toBe(answer.text);
});

test('undo removes the vote and shows its answer again', async () => {
  const { bob, answers, openScreen } = createQuestionFixture(2);
  await openScreen('/quick-vote');
  const answer = findCurrentAnswer(answers);
  await pressButton('Up');
  await pressButton('Undo last vote');
  expect(getCardText()).toBe(answer.text);
  expect(bob.getAnswer(answer.id).score).toBe(0);
});

test('a batch continues offline and after the reconnect', async () => {
  const { device, bob, answers, openScreen } = createQuestionFixture(3);
  await openScreen('/quick-vote');
  const answer = findCurrentAnswer(answers);
  await act(() => device.setOffline(true));
  await pressButton('Up');
  await act(() => device.setOffline(false));
  expect(screen.getByText('2 of 3')).toBeOnTheScreen();
  expect(bob.getAnswer(answer.id).score).toBe(1);
});

test.each([
  ['is deleted', ({ carol }, answer) => carol.deleteAnswer(answer.id)],
  ['gets my vote on another device', ({ alice }, answer) => castVote(alice, answer)],
])('an answer that %s leaves the batch', async (_name, changeAnswer) => {
  const fixture = createQuestionFixture(2);
  await fixture.openScreen('/quick-vote');
  const answer = findCurrentAnswer(fixture.answers);
  await act(async () => changeAnswer(fixture, answer));
  expect(screen.getByText('1 of 1')).toBeOnTheScreen();
  expect(getCardText()).not.toBe(answer.text);
});

test('closing the question ends the batch', async () => {
  const { bob, question, openScreen } = createQuestionFixture(2);
  await openScreen('/quick-vote');
  await act(async () => bob.closeQuestion(question.id));
  expect(screen.getByText('This question is closed')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Up')).toBeNull();
});

test('an empty batch says that nothing is left', async () => {
  await createQuestionFixture(0).openScreen('/quick-vote');
  expect(screen.getByText('You are all caught up')).toBeOnTheScreen();
});

test('a failed batch can be retried', async () => {
  const { device, openScreen } = createQuestionFixture(1);
  const restoreRoute = device.network.failRoute('getQuickVoteBatch');
  await openScreen('/quick-vote');
  restoreRoute();
  await pressButton('Try again');
  expect(getCardText()).toBe('Answer 1');
});

test.each([
  [10, -120, 1],
  [10, 120, -1],
  [120, 10, 0],
  [-120, 10, 0],
  [20, -20, null],
])('a swipe by (%i, %i) gives the verdict %p', (x, y, expected) => {
  expect(getSwipeVerdict(x, y)).toBe(expected);
});
