import { expect, test } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { IDLE_DELAY_MS } from '../../src/hooks/answers/useDisplayOrder';
import { castVote, postAnswer } from '../support';
import { pressButton, pressElement } from '../support/userActions';
import { advanceTime, createQuestionFixture, getCard, getRowNumbers, scrollList } from './support';

const chooseSort = name => pressElement(screen.getByRole('tab', { name }));

function fireTouch(eventName, touches) {
  fireEvent(screen.getByTestId('answer-list'), eventName, { nativeEvent: { touches } });
}

/** Scrolls to the end, and resolves to the number in each row that was mounted on the way. */
async function collectRowNumbers(rowCount) {
  const numbers = new Set();
  for (let offset = 0; offset <= rowCount * 100; offset += 500) {
    await scrollList(offset + 100);
    const mountedNumbers = getRowNumbers();
    expect(new Set(mountedNumbers).size).toBe(mountedNumbers.length);
    mountedNumbers.forEach(number => numbers.add(number));
  }
  return [...numbers];
}

test('the sort switch answers from the cache, and is remembered after a restart', async () => {
  const { device, bob, answers, openScreen } = createQuestionFixture(3);
  castVote(bob, answers[0]);
  const { unmount } = await openScreen();
  expect(getRowNumbers()).toEqual([1, 3, 2]);

  await act(() => device.setOffline(true));
  await chooseSort('Newest');
  expect(getRowNumbers()).toEqual([3, 2, 1]);

  unmount();
  await openScreen('', device.createInstance());
  expect(screen.getByRole('tab', { name: 'Newest' })).toBeSelected();
});

test('at the top, a score changes at once and its row follows after an idle moment', async () => {
  const { bob, answers, openScreen } = createQuestionFixture(3);
  await openScreen();
  await act(async () => castVote(bob, answers[0]));
  expect(getCard('Answer 1').getByLabelText(/^Score 1:/)).toBeOnTheScreen();
  expect(getRowNumbers()).toEqual([3, 2, 1]);

  await advanceTime(IDLE_DELAY_MS);
  expect(getRowNumbers()).toEqual([1, 3, 2]);
});

test('under a finger, rows stay put while ten answers arrive and one row overtakes another', async () => {
  const { alice, bob, dave, question, answers, openScreen } = createQuestionFixture(4);
  await openScreen();
  fireTouch('touchStart', [{}]);
  await act(async () => {
    for (let index = 0; index < 10; index++) postAnswer(dave, question, `Late idea ${index}`);
    castVote(bob, answers[0]);
  });
  await advanceTime(IDLE_DELAY_MS * 2);
  expect(getRowNumbers()).toEqual([4, 3, 2, 1]);
  expect(screen.getByLabelText('10 new answers')).toBeOnTheScreen();

  await pressButton('Upvote', getCard('Answer 2'));
  expect(alice.getAnswer(answers[1].id).myVote).toBe(1);
});

test('rows stay put when the touch turns into a drag', async () => {
  const { bob, answers, openScreen } = createQuestionFixture(2);
  await openScreen();
  fireEvent(screen.getByTestId('answer-list'), 'scrollBeginDrag');
  fireTouch('touchCancel', []);
  await act(async () => castVote(bob, answers[0]));
  await advanceTime(IDLE_DELAY_MS);
  expect(getRowNumbers()).toEqual([2, 1]);
});

test('rows move once the finger has lifted', async () => {
  const { bob, answers, openScreen } = createQuestionFixture(2);
  await openScreen();
  fireTouch('touchStart', [{}]);
  await act(async () => castVote(bob, answers[0]));
  fireTouch('touchEnd', []);
  await advanceTime(IDLE_DELAY_MS);
  expect(getRowNumbers()).toEqual([1, 2]);
});

test.each([
  ['the pill', () => pressButton('Ranking changed')],
  ['choosing the same sort', () => chooseSort('Popular')],
  [
    'a refresh',
    () => act(() => screen.getByTestId('answer-list').props.refreshControl.props.onRefresh()),
  ],
])('a scrolled reader gets the true order only through %s', async (_name, applyOrder) => {
  const { bob, answers, openScreen } = createQuestionFixture(3);
  await openScreen();
  await scrollList(100);
  await act(async () => castVote(bob, answers[0]));
  await advanceTime(IDLE_DELAY_MS * 2);
  expect(getRowNumbers()).toEqual([3, 2, 1]);

  await applyOrder();
  // The mocked ScrollView does not report the scroll to the top.
  await scrollList(0);
  expect(getRowNumbers()).toEqual([1, 3, 2]);
  expect(screen.queryByLabelText('Ranking changed')).toBeNull();
});

test('edits and deletions reach a scrolled reader at once', async () => {
  const { carol, answers, openScreen } = createQuestionFixture(3);
  await openScreen();
  await scrollList(100);
  await act(async () => {
    carol.updateAnswer(answers[0].id, { text: 'Answer 10' });
    carol.deleteAnswer(answers[1].id);
  });
  expect(getRowNumbers()).toEqual([3, 10]);
  expect(getCard('Answer 10').getByText(/edited/)).toBeOnTheScreen();
});

test('all 45 answers appear when the 20th drops in rank and the 30th rises after the first page', async () => {
  const { bob, answers, openScreen } = createQuestionFixture(45);
  await openScreen();
  await scrollList(100);
  await act(async () => {
    castVote(bob, answers.at(-20), -1);
    castVote(bob, answers.at(-30), 1);
  });
  expect(await collectRowNumbers(45)).toHaveLength(45);
});

test('a failed page offers a retry in place', async () => {
  const { device, openScreen } = createQuestionFixture(50);
  await openScreen();
  const restoreRoute = device.network.failRoute('listAnswers');
  await scrollList(3200);
  expect(screen.getByText("The rest of the list didn't load")).toBeOnTheScreen();

  restoreRoute();
  await pressButton('Try again');
  await scrollList(4200);
  expect(screen.getByText('Answer 1')).toBeOnTheScreen();
});

test('after a dropped socket, missed changes arrive without moving the rows', async () => {
  const { device, bob, carol, answers, openScreen } = createQuestionFixture(3);
  await openScreen();
  await scrollList(100);
  await act(async () => device.realtime.dropConnection());
  castVote(bob, answers[0]);
  carol.deleteAnswer(answers[1].id);
  await act(() => device.realtime.restoreConnection());
  expect(getRowNumbers()).toEqual([3, 1]);
  expect(getCard('Answer 1').getByLabelText(/^Score 1:/)).toBeOnTheScreen();
});
