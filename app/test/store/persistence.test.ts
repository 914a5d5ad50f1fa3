import { beforeEach, describe, expect, jest, test } from '@jest/globals';
import { showToast } from '../../src/components/common/showToast';
import {
  answerSortChosen,
  pressVoteArrow,
  selectAnswer,
  selectAnswerSort,
  selectQuestion,
  selectSessionStatus,
  signOut,
} from '../../src/store';
import { getRankingQuery, selectAnswerIds } from '../../src/store/lists/answerListSelectors';
import { loadNextPage } from '../../src/store/lists/listThunks';
import { MAX_SNAPSHOT_LENGTH } from '../../src/store/persistence/cacheSnapshot';
import { getCacheKey, SESSION_KEY } from '../../src/store/persistence/storageKeys';
import { castVote, postAnswer, postQuestion } from '../support/fixture';
import { flushPromises, startStore } from '../support/startStore';
import {
  getCommentDraft,
  listCommentTexts,
  openQuestion,
  queueComment,
  startOnQuestion,
  typeComment,
} from './openQuestion';

jest.mock('../../src/components/common/showToast');
beforeEach(() => void jest.clearAllMocks());

async function stopStore(store) {
  await jest.runOnlyPendingTimersAsync();
  store.stop();
}

async function startOffline(device) {
  const instance = device.createInstance();
  await instance.setOffline(true);
  return { device: instance, store: await startStore(instance) };
}

describe('after a restart without a connection', () => {
  test('the question is readable, and its answers sortable', async () => {
    const { store, device, question, answer, bob, carol } = await startOnQuestion();
    const newerAnswer = postAnswer(bob, question);
    castVote(carol, answer);
    await stopStore(store);

    const { select } = (await startOffline(device)).store;
    const query = getRankingQuery(question.id);
    expect(select(selectQuestion, question.id).title).toBe(question.title);
    expect(select(selectAnswerIds, query)).toEqual([answer.id, newerAnswer.id]);
    expect(select(selectAnswerIds, { ...query, sort: 'newest' })).toEqual([
      newerAnswer.id,
      answer.id,
    ]);
  });

  test('a queued vote still shows as pending', async () => {
    const { store, device, answer } = await startOnQuestion();
    await device.setOffline(true);
    store.dispatch(pressVoteArrow(answer, 1));
    await stopStore(store);

    const { select } = (await startOffline(device)).store;
    expect(select(selectAnswer, answer.id)).toMatchObject({ score: 1, isVotePending: true });
  });

  test('the chosen sort is remembered', async () => {
    const { store, device } = await startOnQuestion();
    store.dispatch(answerSortChosen('newest'));
    await stopStore(store);
    expect((await startOffline(device)).store.select(selectAnswerSort)).toBe('newest');
  });
});

test('the stored cache keeps the most recent questions within its size limit', async () => {
  const { store, device, alice, bob } = await startOnQuestion();
  const questions = Array.from({ length: 15 }, () => postQuestion(bob));
  for (const question of questions) {
    for (let count = 0; count < 40; count++) postAnswer(bob, question, 'x'.repeat(1000));
    await openQuestion(device, store, question);
    await store.dispatch(loadNextPage(getRankingQuery(question.id)));
    jest.advanceTimersByTime(1);
  }
  await stopStore(store);

  const snapshot = device.disk.entries.get(getCacheKey(alice.id));
  const storedQuestionIds = JSON.parse(snapshot).map(list => list.query.questionId);
  expect(snapshot.length).toBeLessThanOrEqual(MAX_SNAPSHOT_LENGTH);
  expect(storedQuestionIds).toContain(questions.at(-1).id);
  expect(storedQuestionIds).not.toContain(questions[0].id);
});

describe('corrupt storage', () => {
  test.each(['{"cut off', '[{"query":7}]', '42'])(
    'a cache and session of %s lose no draft or queued comment',
    async corruptValue => {
      const { store, device, answer, alice } = await startOnQuestion();
      await device.setOffline(true);
      queueComment(store, answer, 'Queued');
      typeComment(store, answer, 'Draft');
      await stopStore(store);
      device.disk.entries.set(getCacheKey(alice.id), corruptValue).set(SESSION_KEY, corruptValue);

      const restartedStore = await startStore(device.createInstance());
      expect(getCommentDraft(restartedStore, answer).text).toBe('Draft');
      expect(listCommentTexts(alice, answer)).toEqual(['Queued']);
    },
  );

  test('one corrupt queue entry does not affect the others', async () => {
    const { store, device, answer, alice } = await startOnQuestion();
    await device.setOffline(true);
    const corruptId = queueComment(store, answer, 'First');
    queueComment(store, answer, 'Second');
    await stopStore(store);
    device.disk.entries.set(
      [...device.disk.entries.keys()].find(key => key.endsWith(corruptId)),
      '{',
    );

    await startStore(device.createInstance());
    expect(listCommentTexts(alice, answer)).toEqual(['Second']);
  });
});

describe('full storage', () => {
  test('the cache is evicted to store a draft', async () => {
    const { store, device, answer } = await startOnQuestion();
    await jest.runOnlyPendingTimersAsync();
    device.disk.capacity = [...device.disk.entries.values()].join('').length;
    typeComment(store, answer, 'Draft');
    await stopStore(store);

    expect(getCommentDraft((await startOffline(device)).store, answer).text).toBe('Draft');
  });

  test('with no room at all, the member is warned once and posting still works', async () => {
    const { store, device, answer, alice } = await startOnQuestion();
    device.disk.capacity = 0;
    for (const text of ['First', 'Second']) {
      queueComment(store, answer, text);
      await flushPromises();
    }
    expect(listCommentTexts(alice, answer)).toEqual(['First', 'Second']);
    expect(showToast.mock.calls).toEqual([
      [expect.stringContaining('storage is full'), { tone: 'error' }],
    ]);
  });
});

describe('two tabs', () => {
  async function startTwoOfflineTabs() {
    const firstTab = await startOnQuestion();
    await firstTab.device.setOffline(true);
    return { ...firstTab, firstTab, secondTab: await startOffline(firstTab.device) };
  }

  async function reconnectTabs(...tabs) {
    await flushPromises();
    await Promise.all(tabs.map(tab => tab.device.setOffline(false)));
    await flushPromises();
  }

  test('send each queued action once, in order', async () => {
    const { firstTab, secondTab, answer, alice } = await startTwoOfflineTabs();
    queueComment(secondTab.store, answer, 'First');
    jest.advanceTimersByTime(1);
    queueComment(firstTab.store, answer, 'Second');
    await reconnectTabs(firstTab, secondTab);

    expect(listCommentTexts(alice, answer)).toEqual(['First', 'Second']);
    expect(
      [firstTab, secondTab].flatMap(tab => tab.device.network.getRequests('createComment')),
    ).toHaveLength(2);
  });

  test('the open tab sends what the closed tab queued', async () => {
    const { firstTab, secondTab, answer, alice } = await startTwoOfflineTabs();
    queueComment(firstTab.store, answer, 'Left behind');
    await stopStore(firstTab.store);
    await reconnectTabs(secondTab);
    expect(listCommentTexts(alice, answer)).toEqual(['Left behind']);
  });

  test('the later of two conflicting votes wins', async () => {
    const { firstTab, secondTab, answer, alice } = await startTwoOfflineTabs();
    secondTab.store.dispatch(pressVoteArrow(answer, 1));
    jest.advanceTimersByTime(1);
    firstTab.store.dispatch(pressVoteArrow(answer, -1));
    await reconnectTabs(firstTab);
    await reconnectTabs(secondTab);
    expect(alice.getAnswer(answer.id).myVote).toBe(-1);
  });

  test('refused text returns to the draft once, in both', async () => {
    const { firstTab, secondTab, answer, question, carol } = await startTwoOfflineTabs();
    queueComment(firstTab.store, answer, 'Too late');
    carol.closeQuestion(question.id);
    await reconnectTabs(firstTab, secondTab);
    expect([firstTab, secondTab].map(tab => getCommentDraft(tab.store, answer).text)).toEqual([
      'Too late',
      'Too late',
    ]);
  });

  test('signing out in one signs out the other', async () => {
    const { firstTab, secondTab } = await startTwoOfflineTabs();
    await firstTab.store.dispatch(signOut());
    await flushPromises();
    expect(secondTab.store.select(selectSessionStatus)).toBe('signedOut');
  });
});
