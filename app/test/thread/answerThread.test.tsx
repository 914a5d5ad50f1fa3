import { describe, expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { getAnswerPath, getCommentPath } from '@upwell/contract';
import { setStringAsync } from 'expo-clipboard';
import {
  createFixture,
  postAnswer,
  postComment,
  postQuestion,
  postQuestionTo,
  renderApp,
} from '../support';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

function createThread(createQuestion = ({ carol }) => postQuestion(carol)) {
  const fixture = createFixture();
  const question = createQuestion(fixture);
  const answer = postAnswer(fixture.bob, question);
  const openThread = (path = getAnswerPath(question.id, answer.id)) =>
    renderApp(fixture.device, { path });
  const listPostedTexts = () =>
    fixture.bob.listComments(answer.id).items.map(comment => comment.text);
  return { ...fixture, question, answer, openThread, listPostedTexts };
}

async function pressButton(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => void fireEvent.press(button));
}

const typeComment = async text =>
  fireEvent.changeText(await screen.findByLabelText('Comment'), text);
const getRows = () => screen.queryAllByTestId('comment-row');

async function submitComment(text) {
  await typeComment(text);
  await pressButton('Post comment');
}

describe('reading', () => {
  test('comments are listed oldest first, and a new one arrives live', async () => {
    const { openThread, answer, carol, dave } = createThread();
    postComment(carol, answer, 'Older remark');
    await openThread();
    await act(async () => postComment(dave, answer, 'Newer remark'));

    expect(screen.getAllByText(/ remark/).map(node => node.children.join(''))).toEqual([
      'Older remark',
      'Newer remark',
    ]);
    expect(screen.getByText('2 comments')).toBeOnTheScreen();
  });

  test('an anonymous thread shows no name or initial, and states the size of the audience', async () => {
    const { openThread, answer, dave } = createThread(({ carol }) =>
      postQuestion(carol, { anonymous: true }),
    );
    postComment(dave, answer);
    await openThread();

    expect(within(getRows()[0]).getByText('Anonymous')).toBeOnTheScreen();
    expect(screen.queryByText(/Dave|DD/, { includeHiddenElements: true })).toBeNull();
    expect(screen.getByText('Anonymous among 5 people')).toBeOnTheScreen();
  });

  test('a failed load can be retried', async () => {
    const { openThread, device, answer, carol } = createThread();
    postComment(carol, answer, 'There all along');
    const restoreRoute = device.network.failRoute('listComments');
    await openThread();
    restoreRoute();
    await pressButton('Try again');
    expect(await screen.findByText('There all along')).toBeOnTheScreen();
  });

  test('a link that pairs an answer with another question opens nothing', async () => {
    const { openThread, answer, carol } = createThread();
    await openThread(getAnswerPath(postQuestion(carol, { anonymous: true }).id, answer.id));
    expect(await screen.findByText('You no longer have access to this question')).toBeOnTheScreen();
  });
});

describe('posting', () => {
  test('an offline comment is marked pending until it syncs', async () => {
    const { openThread, device, listPostedTexts } = createThread();
    await openThread();
    await act(() => device.setOffline(true));
    await submitComment('From the train');
    expect(within(getRows()[0]).getByText('Pending')).toBeOnTheScreen();

    await act(() => device.setOffline(false));
    expect(screen.queryByText('Pending')).toBeNull();
    expect(listPostedTexts()).toEqual(['From the train']);
  });

  test.each([
    ['white space', '   ', 'This field is required'],
    ['501 emoji', '😀'.repeat(501), 'Use at most 500 characters'],
  ])('%s is refused under the field', async (_name, text, expectedMessage) => {
    const { openThread, listPostedTexts } = createThread();
    await openThread();
    await submitComment(text);
    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(listPostedTexts()).toEqual([]);
  });

  test('500 emoji are posted', async () => {
    const { openThread, listPostedTexts } = createThread();
    await openThread();
    await submitComment('😀'.repeat(500));
    expect(listPostedTexts()).toEqual(['😀'.repeat(500)]);
  });

  test('a small anonymous audience is confirmed first', async () => {
    const { openThread, listPostedTexts } = createThread(({ alice, bob, carol }) =>
      postQuestionTo(carol, [alice, bob], { anonymous: true }),
    );
    await openThread();
    await submitComment('Risky');
    expect(listPostedTexts()).toEqual([]);

    await pressButton('Post anyway');
    expect(listPostedTexts()).toEqual(['Risky']);
  });
});

describe('the comment menu', () => {
  test('a long press edits my comment', async () => {
    const { openThread, answer, alice } = createThread();
    postComment(alice, answer, 'Frist');
    await openThread();
    fireEvent(screen.getByText('Frist'), 'longPress');
    await pressButton('Edit comment');
    await typeComment('First');
    await pressButton('Save comment');
    expect(getRows()[0]).toHaveTextContent(/edited.*First/);
  });

  test('an edit without a connection says so and keeps its text', async () => {
    const { openThread, device, answer, alice } = createThread();
    postComment(alice, answer);
    await openThread();
    await pressButton('Comment actions');
    await pressButton('Edit comment');
    await act(() => device.setOffline(true));
    await typeComment('Better wording');
    await pressButton('Save comment');

    expect(screen.getByRole('alert')).toHaveTextContent(/can't be reached/);
    expect(screen.getByLabelText('Comment')).toHaveDisplayValue('Better wording');
  });

  test('the button deletes my comment after a confirmation', async () => {
    const { openThread, answer, alice } = createThread();
    postComment(alice, answer);
    await openThread();
    for (const name of ['Comment actions', 'Delete comment', 'Delete']) await pressButton(name);
    expect(screen.getByText('No comments yet')).toBeOnTheScreen();
    expect(screen.getByText('0 comments')).toBeOnTheScreen();
  });

  test("a colleague's comment can be linked to, but not changed", async () => {
    const { openThread, question, answer, carol } = createThread();
    const comment = postComment(carol, answer);
    await openThread();
    await pressButton('Comment actions');
    expect(screen.queryByRole('button', { name: /(Edit|Delete) comment/ })).toBeNull();

    await pressButton('Copy link');
    expect(setStringAsync).toHaveBeenLastCalledWith(
      carol.getProfile().webAppUrl + getCommentPath(question.id, answer.id, comment.id),
    );
  });
});

describe('when commenting ends', () => {
  test.each([
    [/This question is closed/, ({ carol, question }) => carol.closeQuestion(question.id)],
    ['This item has been deleted', ({ bob, answer }) => bob.deleteAnswer(answer.id)],
    [
      'You no longer have access to this question',
      ({ carol, question }) => carol.deleteQuestion(question.id),
    ],
  ])(
    '%s replaces the box and the arrows, and typed text can be copied',
    async (expectedMessage, changeServer) => {
      const thread = createThread();
      await thread.openThread();
      await typeComment(`Half a thought on ${thread.answer.id}`);
      await act(async () => changeServer(thread));

      expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
      expect(screen.queryByLabelText(/^(Comment|Upvote)$/)).toBeNull();
      await pressButton('Copy text');
      expect(setStringAsync).toHaveBeenLastCalledWith(`Half a thought on ${thread.answer.id}`);
    },
  );

  test('a comment queued on a question that was then deleted is reachable from Home', async () => {
    const { openThread, device, question, carol } = createThread();
    const view = await openThread();
    await act(() => device.setOffline(true));
    await submitComment('Worth keeping');
    view.unmount();
    carol.deleteQuestion(question.id);

    await renderApp(device.createInstance());
    await pressButton(/1 text was not posted/);
    expect(screen.getByText('Worth keeping')).toBeOnTheScreen();
  });
});
