import { expect, jest, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';
import * as answerMenu from '../../src/components/answers/useAnswerMenu';
import { castVote, postAnswer } from '../support';
import { pressButton } from '../support/userActions';
import { advanceTime, createQuestionFixture, getCard } from './support';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
}));

test('taps on up, up, down and up give scores of 1, 0, -1 and 1', async () => {
  await createQuestionFixture(1).openScreen();
  for (const [arrow, score] of [
    ['Upvote', 1],
    ['Upvote', 0],
    ['Downvote', -1],
    ['Upvote', 1],
  ]) {
    await pressButton(arrow);
    expect(screen.getByLabelText(new RegExp(`^Score ${score}:`))).toBeOnTheScreen();
  }
});

test('the arrow and the score change before the server has the vote', async () => {
  const { device, openScreen } = createQuestionFixture(1);
  await openScreen();
  device.network.delayMs = 5000;
  await pressButton('Upvote');
  expect(screen.getByRole('button', { name: 'Upvote' })).toBeSelected();
  expect(screen.getByLabelText('Score 1: 1 up, 0 down')).toBeOnTheScreen();
});

test('a vote renders only its own row again', async () => {
  await createQuestionFixture(4).openScreen();
  // Each card calls this hook once per render.
  const cardRenders = jest.spyOn(answerMenu, 'useAnswerMenu');
  await pressButton('Upvote', getCard('Answer 2'));
  expect(new Set(cardRenders.mock.calls.map(([answer]) => answer.text))).toEqual(
    new Set(['Answer 2']),
  );
});

test('a vote plays a light haptic', async () => {
  await createQuestionFixture(1).openScreen();
  impactAsync.mockClear();
  await pressButton('Upvote');
  expect(impactAsync.mock.calls).toEqual([['light']]);
});

test('a screen reader hears the action and the new score', async () => {
  await createQuestionFixture(1).openScreen();
  await pressButton('Downvote');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Downvoted. Score -1',
  );
});

test('an offline vote is pending, also after a restart, until it is sent', async () => {
  const { device, bob, answers, openScreen } = createQuestionFixture(1);
  const { unmount } = await openScreen();
  await act(() => device.setOffline(true));
  await pressButton('Upvote');
  await advanceTime(1000);
  unmount();

  const restartedDevice = device.createInstance();
  await restartedDevice.setOffline(true);
  await openScreen('', restartedDevice);
  expect(screen.getByLabelText('Vote pending')).toBeOnTheScreen();

  await act(() => restartedDevice.setOffline(false));
  expect(screen.queryByLabelText('Vote pending')).toBeNull();
  expect(bob.getAnswer(answers[0].id).score).toBe(1);
});

test('a refused vote rolls back with a toast that says why', async () => {
  const { device, openScreen } = createQuestionFixture(1);
  await openScreen();
  device.network.failRoute('setVote', 'question_closed');
  await pressButton('Upvote');
  expect(screen.getByRole('alert')).toHaveTextContent(/This question is closed/);
  expect(screen.getByLabelText(/^Score 0:/)).toBeOnTheScreen();
});

test('my own answer has no arrows', async () => {
  const { alice, question, openScreen } = createQuestionFixture(1);
  postAnswer(alice, question, 'My idea');
  await openScreen();
  expect(getCard('My idea').queryByLabelText(/^(Up|Down)vote$/)).toBeNull();
  expect(getCard('Answer 1').getByLabelText('Upvote')).toBeOnTheScreen();
});

test('a tap on the score shows ups and downs apart', async () => {
  const { bob, dave, answers, openScreen } = createQuestionFixture(1);
  castVote(bob, answers[0], 1);
  castVote(dave, answers[0], -1);
  await openScreen();
  await pressButton(/^Score 0:/);
  expect(screen.getByLabelText(/^Score 0:/)).toHaveTextContent('+1−1');
});

test('only top answers with a positive score carry rank badges', async () => {
  const { bob, dave, answers, openScreen } = createQuestionFixture(3);
  castVote(bob, answers[0]);
  castVote(dave, answers[0]);
  castVote(bob, answers[1]);
  await openScreen();
  expect(getCard('Answer 1').getByText('1st')).toBeOnTheScreen();
  expect(getCard('Answer 2').getByText('2nd')).toBeOnTheScreen();
  expect(screen.queryByText('3rd')).toBeNull();
});
