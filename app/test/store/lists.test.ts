import { describe, expect, test } from '@jest/globals';
import fc from 'fast-check';
import { loadQuestion, pressVoteArrow, selectQuestion } from '../../src/store';
import {
  getRankingQuery,
  selectAnswerIds,
  selectTopAnswerIds,
} from '../../src/store/lists/answerListSelectors';
import { selectList } from '../../src/store/lists/listsSlice';
import { loadNextPage, refreshList } from '../../src/store/lists/listThunks';
import {
  castVote,
  createFixture,
  postAnswer,
  postAnswers,
  postQuestion,
  postQuestionTo,
} from '../support/fixture';
import { flushPromises, startStore } from '../support/startStore';
import { openQuestion, queueAnswer } from './openQuestion';

/** Alice's store on the first page of Popular. `answers` is oldest first, so it starts unloaded. */
async function startOnAnswers(answerCount) {
  const fixture = createFixture();
  const question = postQuestion(fixture.carol);
  const answers = postAnswers(fixture.bob, question, answerCount);
  const store = await startStore(fixture.device);
  await openQuestion(fixture.device, store, question);
  return { ...fixture, question, answers, store, query: getRankingQuery(question.id) };
}

describe('paging', () => {
  test('shows every answer once, in the true order, while votes move answers across the cursor', async () => {
    const voteArbitrary = fc.tuple(
      fc.constantFrom('carol', 'dave', 'admin'),
      fc.nat(89),
      fc.constantFrom(1, -1, 0),
    );
    const property = fc.asyncProperty(
      fc.infiniteStream(fc.array(voteArbitrary)),
      async voteBatches => {
        const fixture = await startOnAnswers(90);
        const { store, query, answers, question, alice } = fixture;
        while (store.select(selectList, query).nextCursor) {
          for (const [voter, index, value] of voteBatches.next().value)
            castVote(fixture[voter], answers[index], value);
          await store.dispatch(loadNextPage(query));
        }
        const expectedIds = alice
          .listAnswers(question.id, { limit: 100 })
          .items.map(answer => answer.id);
        expect(store.select(selectAnswerIds, query)).toEqual(expectedIds);
        store.stop();
      },
    );
    await fc.assert(property, { seed: 5, numRuns: 15 });
  });

  test('an unloaded answer that rises into the loaded pages appears', async () => {
    const { store, query, answers, carol } = await startOnAnswers(45);
    castVote(carol, answers[0]);
    await flushPromises();
    expect(store.select(selectAnswerIds, query)[0]).toBe(answers[0].id);
  });

  test('an unloaded answer that drops in rank is not fetched', async () => {
    const { device, answers, carol } = await startOnAnswers(45);
    castVote(carol, answers[0], -1);
    await flushPromises();
    expect(device.network.getRequests('getAnswer')).toEqual([]);
  });

  test('a failed page keeps the list and can be retried', async () => {
    const { store, device, query } = await startOnAnswers(30);
    device.network.failRoute('listAnswers', 'unavailable', { times: 1 });
    await store.dispatch(loadNextPage(query));
    expect(store.select(selectList, query).failure).toMatchObject({
      code: 'unavailable',
      mode: 'append',
    });

    await store.dispatch(loadNextPage(query));
    expect(store.select(selectAnswerIds, query)).toHaveLength(30);
  });

  test('an expired cursor reloads from the top, one page deeper', async () => {
    const { store, device, query } = await startOnAnswers(45);
    device.network.failRoute('listAnswers', 'invalid', {
      times: 1,
      fieldIssues: { cursor: { code: 'invalid' } },
    });
    await store.dispatch(loadNextPage(query));
    expect(store.select(selectAnswerIds, query)).toHaveLength(40);
  });
});

describe('a refetch', () => {
  test('after missed events equals a fresh fetch', async () => {
    const { store, device, query, question, answers, alice, bob, carol } =
      await startOnAnswers(200);
    for (let pageCount = 1; pageCount < 4; pageCount++) await store.dispatch(loadNextPage(query));
    device.realtime.dropConnection();
    bob.deleteAnswer(answers[150].id);
    castVote(carol, answers[0]);
    postAnswer(bob, question);

    await store.dispatch(refreshList(query));
    const loadedCount = store.select(selectAnswerIds, query).length;
    const firstPage = alice.listAnswers(question.id, { limit: 100 });
    const secondPage = alice.listAnswers(question.id, {
      limit: loadedCount - 100,
      cursor: firstPage.nextCursor,
    });
    expect(store.select(selectAnswerIds, query)).toEqual(
      [...firstPage.items, ...secondPage.items].map(answer => answer.id),
    );
  });

  test('keeps the loaded answers when missed answers have pushed them down', async () => {
    const { store, device, query, question, bob } = await startOnAnswers(90);
    const loadedIds = store.select(selectAnswerIds, query);
    device.realtime.dropConnection();
    postAnswers(bob, question, 30);

    await store.dispatch(refreshList(query));
    expect(store.select(selectAnswerIds, query)).toEqual(expect.arrayContaining(loadedIds));
  });

  test('includes the page that was being appended when it started', async () => {
    const { store, query } = await startOnAnswers(45);
    void store.dispatch(loadNextPage(query));
    await store.dispatch(refreshList(query));
    expect(store.select(selectAnswerIds, query)).toHaveLength(40);
  });

  async function refetchAround({ store, device, query }, changeServer) {
    const replies = device.network.holdReplies('listAnswers');
    void store.dispatch(refreshList(query));
    await flushPromises();
    const result = changeServer();
    replies.release();
    await flushPromises();
    return result;
  }

  test('keeps an answer that arrived while it was in flight', async () => {
    const fixture = await startOnAnswers(3);
    const answer = await refetchAround(fixture, () => postAnswer(fixture.bob, fixture.question));
    expect(fixture.store.select(selectAnswerIds, fixture.query)).toContain(answer.id);
  });

  test('does not restore an answer that was deleted while it was in flight', async () => {
    const fixture = await startOnAnswers(1);
    await refetchAround(fixture, () => fixture.bob.deleteAnswer(fixture.answers[0].id));
    expect(fixture.store.select(selectAnswerIds, fixture.query)).toEqual([]);
  });

  test('shows an unloaded answer that rose while the first page was in flight', async () => {
    const fixture = await startOnAnswers(0);
    const question = postQuestion(fixture.carol);
    const [oldestAnswer] = postAnswers(fixture.bob, question, 45);
    const query = getRankingQuery(question.id);
    fixture.device.realtime.joinQuestion(question.id);
    await refetchAround({ ...fixture, query }, () => castVote(fixture.carol, oldestAnswer));
    expect(fixture.store.select(selectAnswerIds, query)[0]).toBe(oldestAnswer.id);
  });
});

describe('the true order', () => {
  test('includes a queued vote', async () => {
    const { store, query, answers } = await startOnAnswers(3);
    store.dispatch(pressVoteArrow(answers[0], 1));
    expect(store.select(selectAnswerIds, query)[0]).toBe(answers[0].id);
  });

  test('includes a queued answer once, before and after it is sent', async () => {
    const { store, query, question } = await startOnAnswers(0);
    const answerId = queueAnswer(store, question, 'Mine');
    expect(store.select(selectAnswerIds, query)).toEqual([answerId]);
    await flushPromises();
    expect(store.select(selectAnswerIds, query)).toEqual([answerId]);
  });

  test('ranks only answers with a positive score', async () => {
    const { store, question, answers, carol } = await startOnAnswers(5);
    castVote(carol, answers[2]);
    expect(store.select(selectTopAnswerIds, question.id)).toEqual([answers[2].id]);
  });

  test('of a search takes in only the new answers that match', async () => {
    const { store, query, question, bob } = await startOnAnswers(3);
    const searchQuery = { ...query, q: 'CAFE' };
    await store.dispatch(refreshList(searchQuery));
    const matchingAnswer = postAnswer(bob, question, 'A better café');
    postAnswer(bob, question, 'A better canteen');
    expect(store.select(selectAnswerIds, searchQuery)).toEqual([matchingAnswer.id]);
  });
});

describe('lost access', () => {
  test('is not undone by a late reply', async () => {
    const { store, device, question, carol } = await startOnAnswers(1);
    const replies = device.network.holdReplies('getQuestion');
    const lateRequest = store.dispatch(loadQuestion(question.id));
    await flushPromises();
    carol.deleteQuestion(question.id);
    replies.release();
    await lateRequest;
    expect(store.select(selectQuestion, question.id)).toBeUndefined();
  });

  test('is undone by a new invitation', async () => {
    const { store, alice, bob, carol } = await startOnAnswers(0);
    const question = postQuestionTo(carol, [alice]);
    carol.updateQuestion(question.id, { inviteeIds: [bob.id] });
    carol.updateQuestion(question.id, { inviteeIds: [alice.id] });
    expect(store.select(selectQuestion, question.id).title).toBe(question.title);
  });
});
