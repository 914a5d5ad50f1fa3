import { beforeEach, describe, expect, jest, test } from '@jest/globals';
import { showToast } from '../../src/components/common/showToast';
import {
  postCommentDraft,
  pressVoteArrow,
  selectAnswer,
  selectIsOffline,
  selectQuestion,
  selectRejectedDrafts,
} from '../../src/store';
import { selectPendingActions } from '../../src/store/queue/queueSelectors';
import { MAX_SERVER_ERROR_RETRIES } from '../../src/store/queue/queueSender';
import { selectComment } from '../../src/store/viewSelectors';
import { flushPromises, startStore } from '../support/startStore';
import {
  getCommentDraft,
  listCommentTexts,
  queueAnswer,
  queueComment,
  startOnQuestion,
  typeComment,
} from './openQuestion';

jest.mock('../../src/components/common/showToast');
beforeEach(() => void jest.clearAllMocks());

const LONGER_THAN_ANY_BACKOFF_MS = 60_000;

async function setOffline(device, isOffline) {
  await device.setOffline(isOffline);
  await flushPromises();
}

describe('offline', () => {
  test('a comment is pending until the connection returns', async () => {
    const { store, device, answer } = await startOnQuestion();
    await setOffline(device, true);
    const commentId = queueComment(store, answer, 'Later');
    await flushPromises();
    expect(store.select(selectComment, commentId)).toMatchObject({
      text: 'Later',
      isPending: true,
    });

    await setOffline(device, false);
    expect(store.select(selectComment, commentId)).toMatchObject({
      text: 'Later',
      isPending: false,
    });
  });

  test('a queued answer to an anonymous question shows no name', async () => {
    const { store, question } = await startOnQuestion({ anonymous: true });
    const answerId = queueAnswer(store, question, 'Fewer meetings');
    expect(store.select(selectAnswer, answerId).authorLabel).toBe('Anonymous');
  });

  test('a lost reply and a restart give one comment and one notification', async () => {
    const { store, device, answer, bob } = await startOnQuestion();
    const replies = device.network.holdReplies('createComment');
    device.realtime.holdEvents();
    queueComment(store, answer, 'Once');
    await flushPromises();
    replies.drop();
    store.stop();

    const restartedDevice = device.createInstance();
    const restartedStore = await startStore(restartedDevice);
    expect(restartedDevice.network.getRequests('createComment')).toHaveLength(1);
    expect(restartedStore.select(selectPendingActions)).toEqual([]);
    expect(listCommentTexts(bob, answer)).toEqual(['Once']);
    expect(bob.listNotifications().items.filter(item => item.type === 'comment')).toHaveLength(1);
  });

  test('three actions and an expired token give one refresh, and are stored in order', async () => {
    const { store, device, server, answer, bob } = await startOnQuestion();
    await setOffline(device, true);
    for (const text of ['First', 'Second', 'Third']) queueComment(store, answer, text);
    server.auth.expireAccessTokens();

    await setOffline(device, false);
    expect(device.network.getRequests('requestTokens')).toHaveLength(1);
    expect(listCommentTexts(bob, answer)).toEqual(['First', 'Second', 'Third']);
  });

  test('the order survives a restart and a clock that is set back', async () => {
    const { store, device, answer, bob } = await startOnQuestion();
    await setOffline(device, true);
    queueComment(store, answer, 'First');
    jest.setSystemTime(Date.now() - 3_600_000);
    queueComment(store, answer, 'Second');
    await flushPromises();
    store.stop();

    await startStore(device.createInstance());
    expect(listCommentTexts(bob, answer)).toEqual(['First', 'Second']);
  });

  test('the queue resumes when requests succeed again, without a socket reconnect', async () => {
    const { store, device, answer, bob } = await startOnQuestion();
    device.network.isOffline = true;
    queueComment(store, answer, 'Later');
    await jest.advanceTimersByTimeAsync(LONGER_THAN_ANY_BACKOFF_MS);
    expect(store.select(selectIsOffline)).toBe(true);

    device.network.isOffline = false;
    await jest.advanceTimersByTimeAsync(LONGER_THAN_ANY_BACKOFF_MS);
    expect(store.select(selectIsOffline)).toBe(false);
    expect(listCommentTexts(bob, answer)).toEqual(['Later']);
  });
});

describe('a transient failure', () => {
  test('429 waits for Retry-After', async () => {
    const { store, device, answer, bob } = await startOnQuestion();
    device.network.failRoute('createComment', 'rate_limited', { times: 1, retryAfterSeconds: 30 });
    queueComment(store, answer, 'Later');
    await jest.advanceTimersByTimeAsync(29_000);
    expect(device.network.getRequests('createComment')).toHaveLength(1);

    await jest.advanceTimersByTimeAsync(LONGER_THAN_ANY_BACKOFF_MS);
    expect(listCommentTexts(bob, answer)).toEqual(['Later']);
  });

  test('503 is retried for as long as it lasts', async () => {
    const { store, device, answer, bob } = await startOnQuestion();
    device.network.failRoute('createComment', 'unavailable', { times: 20 });
    queueComment(store, answer, 'Later');
    await jest.advanceTimersByTimeAsync(20 * LONGER_THAN_ANY_BACKOFF_MS);
    expect(listCommentTexts(bob, answer)).toEqual(['Later']);
  });

  test('an action that keeps giving 500 stops blocking the queue', async () => {
    const { store, device, answer, bob } = await startOnQuestion();
    device.network.failRoute('createComment', 'internal');
    queueComment(store, answer, 'Never');
    store.dispatch(pressVoteArrow(answer, 1));
    await jest.advanceTimersByTimeAsync(LONGER_THAN_ANY_BACKOFF_MS);

    expect(device.network.getRequests('createComment')).toHaveLength(1 + MAX_SERVER_ERROR_RETRIES);
    expect(getCommentDraft(store, answer)).toMatchObject({ text: 'Never', rejection: 'internal' });
    expect(bob.getAnswer(answer.id).score).toBe(1);
  });
});

describe('a refusal', () => {
  test.each([
    [
      'question_closed',
      'This question is closed',
      ({ carol, question }) => carol.closeQuestion(question.id),
    ],
    [
      'no_access',
      'You no longer have access to this question',
      ({ carol, question }) => carol.deleteQuestion(question.id),
    ],
    ['gone', 'This item has been deleted', ({ bob, answer }) => bob.deleteAnswer(answer.id)],
  ])('%s drops the comment with a toast and keeps its text', async (code, reason, changeServer) => {
    const fixture = await startOnQuestion();
    const { store, device, answer } = fixture;
    await setOffline(device, true);
    queueComment(store, answer, 'Too late');
    changeServer(fixture);
    await setOffline(device, false);

    expect(store.select(selectPendingActions)).toEqual([]);
    expect(showToast).toHaveBeenCalledWith(expect.stringContaining(reason), { tone: 'error' });
    expect(store.select(selectRejectedDrafts)).toMatchObject([
      { text: 'Too late', rejection: code },
    ]);
  });

  test('keeps every dropped comment and the text being typed', async () => {
    const { store, answer, question, carol } = await startOnQuestion();
    queueComment(store, answer, 'First');
    queueComment(store, answer, 'Second');
    typeComment(store, answer, 'Unfinished');
    carol.closeQuestion(question.id);
    await flushPromises();
    expect(getCommentDraft(store, answer).text).toBe('Unfinished\n\nFirst\n\nSecond');
  });

  test('an answer queued as anonymous is not published under a name', async () => {
    const { store, device, carol } = await startOnQuestion();
    const question = carol.createQuestion({
      title: 'What worries you?',
      anonymous: true,
      audience: 'org',
    });
    await setOffline(device, true);
    queueAnswer(store, question, 'My manager');
    carol.updateQuestion(question.id, { anonymous: false });
    await setOffline(device, false);

    expect(carol.listAnswers(question.id).items).toEqual([]);
    expect(store.select(selectRejectedDrafts)).toMatchObject([
      { text: 'My manager', rejection: 'terms_changed' },
    ]);
    expect(store.select(selectQuestion, question.id).anonymous).toBe(false);
  });

  test('id_taken keeps the text, and posts nothing more', async () => {
    const { store, device, answer, alice } = await startOnQuestion();
    await setOffline(device, true);
    const id = queueComment(store, answer, 'Original');
    alice.createComment(answer.id, { id, text: 'Edited on another device' });
    await setOffline(device, false);

    expect(getCommentDraft(store, answer)).toMatchObject({
      text: 'Original',
      rejection: 'id_taken',
    });
    expect(listCommentTexts(alice, answer)).toEqual(['Edited on another device']);
  });

  test('403 removes the question and its answers from the cache', async () => {
    const { store, device, answer, question } = await startOnQuestion();
    device.network.isForbidden = true;
    store.dispatch(pressVoteArrow(answer, 1));
    await flushPromises();
    expect(store.select(selectQuestion, question.id)).toBeUndefined();
    expect(store.select(selectAnswer, answer.id)).toBeUndefined();
  });

  test('403 for an unknown answer leaves its question readable', async () => {
    const { store, question } = await startOnQuestion();
    store.dispatch(pressVoteArrow({ id: 'unknown', questionId: question.id }, 1));
    await flushPromises();
    expect(store.select(selectQuestion, question.id).title).toBe(question.title);
  });
});

test('a comment of 501 emoji is refused before it is queued, and stays a draft', async () => {
  const { store, answer } = await startOnQuestion();
  typeComment(store, answer, '😀'.repeat(501));
  expect(store.dispatch(postCommentDraft(answer)).failure.fieldIssues).toEqual({
    text: { code: 'too_long', limit: 500 },
  });
  expect(getCommentDraft(store, answer).text).toBe('😀'.repeat(501));
});
