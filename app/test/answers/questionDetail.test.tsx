import { describe, expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { getAnswerPath } from '@upwell/contract';
import { setStringAsync } from 'expo-clipboard';
import { castVote, postAnswer } from '../support';
import { enterText, pressButton, pressElement } from '../support/userActions';
import { advanceTime, createQuestionFixture, getCard, getRowNumbers } from './support';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

describe('states', () => {
  test('a question without answers invites the first one', async () => {
    await createQuestionFixture(0).openScreen();
    expect(screen.getByText('No answers yet')).toBeOnTheScreen();
  });

  test('a skeleton shows while the answers load', async () => {
    const { device, openScreen } = createQuestionFixture(1);
    device.network.holdReplies('listAnswers');
    await openScreen();
    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  test('a failed first page can be retried', async () => {
    const { device, openScreen } = createQuestionFixture(1);
    const restoreRoute = device.network.failRoute('listAnswers');
    await openScreen();
    restoreRoute();
    await pressButton('Try again');
    expect(getRowNumbers()).toEqual([1]);
  });

  test('closing removes the arrows and the composer', async () => {
    const { bob, question, openScreen } = createQuestionFixture(1);
    await openScreen();
    await act(async () => bob.closeQuestion(question.id));
    expect(screen.queryByLabelText('Upvote')).toBeNull();
    expect(screen.queryByLabelText('Write an answer')).toBeNull();
    expect(screen.getByLabelText('See the results')).toBeOnTheScreen();
  });

  test('the question closes at its closing time without an event', async () => {
    await createQuestionFixture(1, {
      closesAt: new Date(Date.now() + 2000).toISOString(),
    }).openScreen();
    expect(screen.getByLabelText('Upvote')).toBeOnTheScreen();
    await advanceTime(2000);
    expect(screen.queryByLabelText('Upvote')).toBeNull();
  });

  test('lost access replaces the question and its answers', async () => {
    const { bob, question, openScreen } = createQuestionFixture(1);
    await openScreen();
    await act(async () => bob.deleteQuestion(question.id));
    expect(screen.getByText('You no longer have access to this question')).toBeOnTheScreen();
    expect(screen.queryByText('Answer 1')).toBeNull();
  });

  test('the results link tells an invitee when results open', async () => {
    await createQuestionFixture(0).openScreen();
    await pressButton(/^Results/);
    expect(screen.getByRole('alert')).toHaveTextContent('Results open when the question closes');
  });
});

describe('reading', () => {
  test('only answers since the last visit are marked as new', async () => {
    const { alice, dave, question, openScreen } = createQuestionFixture(1);
    alice.visitQuestion(question.id);
    postAnswer(dave, question, 'Answer 2');
    await openScreen();
    expect(getCard('Answer 2').getByText('New')).toBeOnTheScreen();
    expect(getCard('Answer 1').queryByText('New')).toBeNull();
  });

  test('opening the question records the visit', async () => {
    const { alice, question, openScreen } = createQuestionFixture(0);
    await openScreen();
    expect(alice.getQuestion(question.id).lastVisitedAt).not.toBeNull();
  });

  test.each([
    ['CAFE', 'Un café mejor'],
    ['tea', 'No matching answers'],
    ['x'.repeat(201), 'Use at most 200 characters'],
  ])('search %# shows its outcome', async (searchText, expectedText) => {
    const { dave, question, openScreen } = createQuestionFixture(1);
    postAnswer(dave, question, 'Un café mejor');
    await openScreen();
    await pressButton('Search and filter');
    await enterText('Search answers', searchText);
    await advanceTime(1000);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(screen.queryByText('Answer 1')).toBeNull();
  });

  test.each([
    ['Mine', [3]],
    ['Not voted', [2]],
  ])('the filter %s lists its answers', async (name, expectedNumbers) => {
    const { alice, question, answers, openScreen } = createQuestionFixture(2);
    castVote(alice, answers[0]);
    postAnswer(alice, question, 'Answer 3');
    await openScreen();
    await pressButton('Search and filter');
    await pressElement(screen.getByRole('radio', { name }));
    expect(getRowNumbers()).toEqual(expectedNumbers);
  });

  test('"Read more" unfolds a long answer', async () => {
    await createQuestionFixture(1).openScreen();
    expect(screen.queryByText('Read more')).toBeNull();
    fireEvent(screen.getByText('Answer 1'), 'textLayout', { nativeEvent: { lines: Array(12) } });
    await pressButton('Read more');
    expect(screen.getByText('Answer 1').props.numberOfLines).toBeUndefined();
  });

  test('an Arabic answer runs and aligns right to left', async () => {
    const { dave, question, openScreen } = createQuestionFixture(0);
    const { text } = postAnswer(dave, question, 'نحتاج اجتماعات أقل!');
    await openScreen();
    expect(screen.getByText(text)).toHaveStyle({ writingDirection: 'rtl', textAlign: 'right' });
  });

  test('a name that ends in U+202E cannot reverse the rest of the byline', async () => {
    const { server, question, openScreen } = createQuestionFixture(0);
    postAnswer(server.addMember('Mallory\u202E'), question);
    await openScreen();
    expect(screen.getByText('\u2068Mallory\u2069 · now')).toBeOnTheScreen();
  });
});

describe('answer menu', () => {
  test("a long press on another member's answer offers copying only", async () => {
    await createQuestionFixture(1).openScreen();
    fireEvent(screen.getByText('Answer 1'), 'longPress');
    expect(screen.queryByLabelText(/^(Edit|Delete) answer$/)).toBeNull();
    await pressButton('Copy text');
    expect(setStringAsync).toHaveBeenLastCalledWith('Answer 1');
  });

  test('"Copy link" copies the address of the thread', async () => {
    const { alice, question, answers, openScreen } = createQuestionFixture(1);
    await openScreen();
    await pressButton('Answer actions');
    await pressButton('Copy link');
    expect(setStringAsync).toHaveBeenLastCalledWith(
      alice.getProfile().webAppUrl + getAnswerPath(question.id, answers[0].id),
    );
  });

  test('after closing, my answer can be deleted with confirmation but not edited', async () => {
    const { alice, bob, question, openScreen } = createQuestionFixture(0);
    postAnswer(alice, question);
    bob.closeQuestion(question.id);
    await openScreen();
    await pressButton('Answer actions');
    expect(screen.queryByLabelText('Edit answer')).toBeNull();
    await pressButton('Delete answer');
    expect(bob.getQuestion(question.id).answerCount).toBe(1);
    await pressButton('Delete');
    expect(bob.getQuestion(question.id).answerCount).toBe(0);
    expect(screen.getByText('No answers')).toBeOnTheScreen();
  });
});
