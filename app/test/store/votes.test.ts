import { describe, expect, jest, test } from '@jest/globals';
import fc from 'fast-check';
import { showToast } from '../../src/components/common/showToast';
import { pressVoteArrow, selectAnswer, setVote } from '../../src/store';
import { castVote, postAnswer } from '../support/fixture';
import { flushPromises } from '../support/startStore';
import { startOnQuestion } from './openQuestion';

jest.mock('../../src/components/common/showToast');

describe('a tap on an arrow', () => {
  test('changes the score before any request is sent', async () => {
    const { store, device, answer } = await startOnQuestion();
    store.dispatch(pressVoteArrow(answer, 1));
    expect(store.select(selectAnswer, answer.id)).toMatchObject({
      score: 1,
      myVote: 1,
      isVotePending: true,
    });
    expect(device.network.getRequests('setVote')).toEqual([]);
  });

  test('up, up, down, up gives 1, 0, -1, 1, and the socket echo adds nothing', async () => {
    const { store, answer } = await startOnQuestion();
    const scores = [];
    for (const direction of [1, 1, -1, 1]) {
      store.dispatch(pressVoteArrow(answer, direction));
      await flushPromises();
      scores.push(store.select(selectAnswer, answer.id).score);
    }
    expect(scores).toEqual([1, 0, -1, 1]);
  });

  test('twenty taps during a request add one request, with the last value', async () => {
    const { store, device, answer } = await startOnQuestion();
    const replies = device.network.holdReplies('setVote');
    for (const direction of [...Array(20).fill(1), -1]) {
      store.dispatch(pressVoteArrow(answer, direction));
      await flushPromises();
    }
    expect(device.network.getRequests('setVote')).toHaveLength(1);

    replies.release();
    await flushPromises();
    expect(device.network.getRequests('setVote').map(([, { value }]) => value)).toEqual([1, -1]);
  });

  test('keeps the Quick vote verdict of the vote that it replaces', async () => {
    const { store, device, answer } = await startOnQuestion();
    store.dispatch(setVote(answer, { value: 1, verdict: 'record' }));
    store.dispatch(pressVoteArrow(answer, -1));
    await flushPromises();
    expect(device.network.getRequests('setVote')).toEqual([
      [answer.id, { value: -1, verdict: 'record' }],
    ]);
  });
});

test('a vote on an answer that is not cached is sent', async () => {
  const { store, device, alice, bob, question } = await startOnQuestion();
  device.realtime.holdEvents();
  const uncachedAnswer = postAnswer(bob, question);
  store.dispatch(setVote(uncachedAnswer, { value: 1, verdict: 'record' }));
  await flushPromises();
  expect(alice.getAnswer(uncachedAnswer.id).myVote).toBe(1);
});

test('a vote:update that includes my vote before its reply does not count it twice', async () => {
  const { store, device, answer } = await startOnQuestion();
  device.network.holdReplies('setVote');
  const takeEvents = device.realtime.holdEvents();
  store.dispatch(pressVoteArrow(answer, 1));
  await flushPromises();

  const { name, payload } = takeEvents().find(event => event.name === 'vote:update');
  device.realtime.emit(name, payload);
  expect(store.select(selectAnswer, answer.id).score).toBe(1);
});

test('a queued vote builds on the votes that arrived before the tap', async () => {
  const { store, answer, carol } = await startOnQuestion();
  castVote(carol, answer);
  store.dispatch(pressVoteArrow(answer, 1));
  expect(store.select(selectAnswer, answer.id).score).toBe(2);
});

test('a late reply does not undo a newer score', async () => {
  const { store, device, answer, carol } = await startOnQuestion();
  const replies = device.network.holdReplies('setVote');
  store.dispatch(pressVoteArrow(answer, 1));
  await flushPromises();
  castVote(carol, answer);

  replies.release();
  await flushPromises();
  expect(store.select(selectAnswer, answer.id)).toMatchObject({
    score: 2,
    myVote: 1,
    isVotePending: false,
  });
});

test('my vote from another device shows live', async () => {
  const { store, answer, alice } = await startOnQuestion();
  castVote(alice, answer, -1);
  expect(store.select(selectAnswer, answer.id)).toMatchObject({ score: -1, myVote: -1 });
});

test('a refused vote rolls back with a toast that says why', async () => {
  const { store, answer, question, carol } = await startOnQuestion();
  store.dispatch(pressVoteArrow(answer, 1));
  carol.closeQuestion(question.id);
  await flushPromises();

  expect(store.select(selectAnswer, answer.id)).toMatchObject({ score: 0, myVote: 0 });
  expect(showToast).toHaveBeenLastCalledWith(
    'This question is closed. Your vote was not counted.',
    { tone: 'error' },
  );
});

test('my vote counts exactly once under any order of taps, replies and repeated events', async () => {
  const stepArbitrary = fc.oneof(
    fc.record({ type: fc.constant('tap'), direction: fc.constantFrom(1, -1) }),
    fc.record({ type: fc.constant('event'), index: fc.nat() }),
    fc.record({ type: fc.constantFrom('reply', 'colleagueUpvote') }),
  );
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { maxLength: 30, size: 'max' }),
    async steps => {
      const { store, device, server, answer, alice } = await startOnQuestion();
      const events = [];
      let replies = device.network.holdReplies('setVote');
      let colleagueCount = 0;
      let shownColleagueCount = 0;

      for (const step of steps) {
        const takeEvents = device.realtime.holdEvents();
        const event = events[step.index % events.length];
        if (event) device.realtime.emit(event.name, event.payload);
        if (step.type === 'tap') store.dispatch(pressVoteArrow(answer, step.direction));
        if (step.type === 'colleagueUpvote')
          castVote(server.addMember(`Voter ${++colleagueCount}`), answer);
        if (step.type === 'reply') {
          replies.release();
          replies = device.network.holdReplies('setVote');
        }
        await flushPromises();
        events.push(...takeEvents());

        // Colleagues only add upvotes, so their shown share never falls, nor exceeds the true one.
        const { upCount, downCount, myVote } = store.select(selectAnswer, answer.id);
        expect(downCount).toBe(Number(myVote === -1));
        expect(upCount - Number(myVote === 1)).toBeGreaterThanOrEqual(shownColleagueCount);
        shownColleagueCount = upCount - Number(myVote === 1);
        expect(shownColleagueCount).toBeLessThanOrEqual(colleagueCount);
      }

      replies.release();
      await flushPromises();
      for (const { name, payload } of events.reverse()) device.realtime.emit(name, payload);
      expect(store.select(selectAnswer, answer.id)).toMatchObject(alice.getAnswer(answer.id));
      store.stop();
    },
  );
  await fc.assert(property, { seed: 4, numRuns: 100 });
});
