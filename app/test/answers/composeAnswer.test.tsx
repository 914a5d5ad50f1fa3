import { describe, expect, jest, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { IDLE_DELAY_MS } from '../../src/hooks/answers/useDisplayOrder';
import { JUST_POSTED_DURATION_MS } from '../../src/hooks/answers/useJustPostedIds';
import { castVote, postAnswer } from '../support';
import { enterText, pressButton } from '../support/userActions';
import { advanceTime, createQuestionFixture, getCard, getRowNumbers } from './support';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

async function submitAnswer(text) {
  await pressButton(/^(Write an answer|Answer anonymously)$/);
  await enterText('Answer', text);
  await pressButton('Post answer');
}

describe('a new answer', () => {
  test('shows first and highlighted, then moves to its rank', async () => {
    const { bob, answers, openScreen } = createQuestionFixture(1);
    castVote(bob, answers[0]);
    await openScreen();
    await submitAnswer('Answer 2');
    expect(getRowNumbers()).toEqual([2, 1]);
    expect(getCard('Answer 2').getByText('Posted')).toBeOnTheScreen();

    await advanceTime(JUST_POSTED_DURATION_MS);
    await advanceTime(IDLE_DELAY_MS);
    expect(getRowNumbers()).toEqual([1, 2]);
  });

  test('is pending offline, and posted on reconnect', async () => {
    const { device, bob, question, openScreen } = createQuestionFixture(0);
    await openScreen();
    await act(() => device.setOffline(true));
    await submitAnswer('Fewer meetings');
    expect(screen.getByText('Pending')).toBeOnTheScreen();

    await act(() => device.setOffline(false));
    expect(screen.queryByText('Pending')).toBeNull();
    expect(bob.getQuestion(question.id).answerCount).toBe(1);
  });

  test.each([
    ['This field is required', '     '],
    ['Use at least 2 characters', 'a'],
    ['Use at most 1000 characters', '😀'.repeat(1001)],
  ])('is refused under the field with "%s"', async (message, text) => {
    await createQuestionFixture(0).openScreen();
    await submitAnswer(text);
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText('Answer')).toHaveDisplayValue(text);
  });

  test('is counted in code points', async () => {
    await createQuestionFixture(0).openScreen('/compose');
    await enterText('Answer', '😀'.repeat(1000));
    expect(screen.getByText('1000 / 1000')).toBeOnTheScreen();
  });

  test('keeps its draft across a restart', async () => {
    const { device, openScreen } = createQuestionFixture(0);
    const { unmount } = await openScreen('/compose');
    await enterText('Answer', 'Half a thought');
    await advanceTime(1000);
    unmount();
    await openScreen('/compose', device.createInstance());
    expect(screen.getByLabelText('Answer')).toHaveDisplayValue('Half a thought');
  });

  test('lists a similar answer, which can be upvoted there', async () => {
    const { dave, question, openScreen } = createQuestionFixture(0);
    const answer = postAnswer(dave, question, 'Send an agenda before meetings');
    await openScreen('/compose');
    await enterText('Answer', 'Send the agenda before meetings');
    await advanceTime(1000);
    await pressButton('Upvote', getCard(answer.text));
    expect(dave.getAnswer(answer.id).score).toBe(1);
  });

  test('stays copyable when the question closes before it is sent', async () => {
    const { device, bob, question, openScreen } = createQuestionFixture(0);
    await openScreen();
    await act(() => device.setOffline(true));
    await submitAnswer('Too late');
    bob.closeQuestion(question.id);
    await act(() => device.setOffline(false));
    await pressButton(/Your answer was not posted/);
    await pressButton('Copy text');
    expect(setStringAsync).toHaveBeenLastCalledWith('Too late');
  });
});

describe('anonymity', () => {
  test('the writer sees the size of the audience', async () => {
    await createQuestionFixture(0, { anonymous: true }).openScreen('/compose');
    expect(screen.getByText('Anonymous among 5 people')).toBeOnTheScreen();
  });

  test('a small audience must be confirmed', async () => {
    const { alice, bob, dave, question, openScreen } = createQuestionFixture(0, {
      anonymous: true,
    });
    bob.updateQuestion(question.id, { audience: 'selected', inviteeIds: [alice.id, dave.id] });
    await openScreen();
    await submitAnswer('Fewer meetings');
    expect(bob.getQuestion(question.id).answerCount).toBe(0);
    await pressButton('Post anyway');
    expect(bob.getQuestion(question.id).answerCount).toBe(1);
  });

  test('an answer queued as anonymous is posted under a name only with consent', async () => {
    const { device, bob, question, openScreen } = createQuestionFixture(0, { anonymous: true });
    await openScreen();
    await act(() => device.setOffline(true));
    await submitAnswer('A frank opinion');
    bob.updateQuestion(question.id, { anonymous: false });
    await act(() => device.setOffline(false));

    await pressButton(/Your answer was not posted/);
    expect(screen.getByText('This question is no longer anonymous')).toBeOnTheScreen();
    expect(screen.getByLabelText('Answer')).toHaveDisplayValue('A frank opinion');
    await pressButton('Post answer');
    expect(bob.getQuestion(question.id).answerCount).toBe(0);
    await pressButton('Post with my name');
    expect(bob.getQuestion(question.id).answerCount).toBe(1);
  });
});

describe('an edit', () => {
  async function startEdit() {
    const fixture = createQuestionFixture(0);
    postAnswer(fixture.alice, fixture.question, 'First version');
    await fixture.openScreen();
    await pressButton('Answer actions');
    await pressButton('Edit answer');
    await enterText('Answer', 'Second version');
    return fixture;
  }

  test('shows in the list as edited', async () => {
    await startEdit();
    await pressButton('Save changes');
    expect(getCard('Second version').getByText(/edited/)).toBeOnTheScreen();
  });

  test('needs a connection, and keeps its text without one', async () => {
    const { device } = await startEdit();
    await act(() => device.setOffline(true));
    await pressButton('Save changes');
    expect(screen.getByRole('alert')).toHaveTextContent(/can't be reached/);
    expect(screen.getByLabelText('Answer')).toHaveDisplayValue('Second version');
  });

  test('can be discarded', async () => {
    await startEdit();
    await pressButton('Discard draft');
    await pressButton('Discard');
    await pressButton('Answer actions');
    await pressButton('Edit answer');
    expect(screen.getByLabelText('Answer')).toHaveDisplayValue('First version');
  });
});
