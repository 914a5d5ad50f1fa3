import { expect, jest, test } from '@jest/globals';
import { act, render, renderHook } from '@testing-library/react-native';
import { useCallback } from 'react';
import { Provider } from 'react-redux';
import { useAnswerDraft, useAnswerList, useApiQuery, useCachedAnswer } from '../../src/hooks/data';
import { pressVoteArrow } from '../../src/store';
import { ServicesContext } from '../../src/store/hooks';
import { castVote, postAnswer, postAnswers, postQuestion } from '../support/fixture';
import { flushPromises } from '../support/startStore';
import { startOnQuestion } from './openQuestion';

function createWrapper({ store, device }) {
  return function Wrapper({ children }) {
    return (
      <ServicesContext value={device.services}>
        <Provider store={store}>{children}</Provider>
      </ServicesContext>
    );
  };
}

async function actAndFlush(change = () => {}) {
  await act(async () => {
    change();
    await flushPromises();
  });
}

async function renderAnswerList(fixture) {
  const { result } = renderHook(() => useAnswerList(fixture.question.id, { sort: 'popular' }), {
    wrapper: createWrapper(fixture),
  });
  await actAndFlush();
  return result;
}

test('a vote renders only its own row again', async () => {
  const fixture = await startOnQuestion();
  const answers = postAnswers(fixture.bob, fixture.question, 5);
  const onRender = jest.fn();
  function Row({ id }) {
    onRender(useCachedAnswer(id).id);
    return null;
  }
  render(
    <>
      {answers.map(({ id }) => (
        <Row key={id} id={id} />
      ))}
    </>,
    { wrapper: createWrapper(fixture) },
  );
  onRender.mockClear();

  await actAndFlush(() => fixture.store.dispatch(pressVoteArrow(answers[2], 1)));
  expect(new Set(onRender.mock.calls.flat())).toEqual(new Set([answers[2].id]));
});

test('a score change that keeps the order keeps the identity of the list', async () => {
  const fixture = await startOnQuestion();
  const list = await renderAnswerList(fixture);
  const { items } = list.current;
  await actAndFlush(() => castVote(fixture.carol, fixture.answer));
  expect(list.current.items).toBe(items);
});

test.each([
  ['a reconnect', device => device.realtime.restoreConnection()],
  ['a return from the background', device => device.returnFromBackground()],
])('%s refetches a mounted list', async (_name, triggerResync) => {
  const fixture = await startOnQuestion();
  const list = await renderAnswerList(fixture);
  await actAndFlush(fixture.device.realtime.dropConnection);
  const missedAnswer = postAnswer(fixture.bob, fixture.question);

  await actAndFlush(() => triggerResync(fixture.device));
  expect(list.current.items).toContain(missedAnswer.id);
});

test('a list that regains access is refetched and live again', async () => {
  const fixture = await startOnQuestion();
  const { question, bob, carol } = fixture;
  const list = await renderAnswerList(fixture);
  await actAndFlush(() =>
    carol.updateQuestion(question.id, { audience: 'selected', inviteeIds: [bob.id] }),
  );
  expect(list.current.items).toEqual([]);

  await actAndFlush(() => carol.updateQuestion(question.id, { audience: 'org' }));
  await actAndFlush(() => postAnswer(bob, question));
  expect(list.current.items).toHaveLength(2);
});

test('a request for more during a refetch is carried out afterwards', async () => {
  const fixture = await startOnQuestion();
  fixture.device.realtime.holdEvents();
  postAnswers(fixture.bob, fixture.question, 29);
  const replies = fixture.device.network.holdReplies('listAnswers');
  const list = await renderAnswerList(fixture);

  await actAndFlush(list.current.loadMore);
  await actAndFlush(replies.release);
  await actAndFlush();
  expect(list.current.items).toHaveLength(30);
});

test('a slow reply to an earlier query does not replace the current one', async () => {
  const fixture = await startOnQuestion();
  const { network } = fixture.device;
  const slowReplies = network.holdReplies('searchDirectory');
  const { result, rerender } = renderHook(
    q => useApiQuery(useCallback(api => api.searchDirectory({ q }), [q])),
    { wrapper: createWrapper(fixture), initialProps: 'Bob' },
  );
  await actAndFlush();

  network.holdReplies('searchDirectory').release();
  rerender('Carol');
  await actAndFlush();
  await actAndFlush(slowReplies.release);
  expect(result.current.data.members).toMatchObject([{ displayName: 'Carol Chen' }]);
});

test('an answer draft stays flagged after the anonymity changes, however it is edited', async () => {
  const fixture = await startOnQuestion();
  const question = postQuestion(fixture.carol, { anonymous: true });
  const { result } = renderHook(() => useAnswerDraft(question.id), {
    wrapper: createWrapper(fixture),
  });
  await actAndFlush(() => result.current.setText('My manager'));
  await actAndFlush(() => fixture.carol.updateQuestion(question.id, { anonymous: false }));
  await actAndFlush(() => result.current.setText('My manager is'));
  expect(result.current.hasTermsChanged).toBe(true);
});
