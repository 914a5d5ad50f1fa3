import { expect, test } from '@jest/globals';
import { ANSWER_SORTS, QUESTION_TABS } from '@upwell/contract';
import fc from 'fast-check';
import { selectAnswer, selectUnreadCount } from '../../src/store';
import { selectAnswerIds } from '../../src/store/lists/answerListSelectors';
import {
  selectCommentIds,
  selectNotificationList,
  selectQuestionList,
} from '../../src/store/lists/listSelectors';
import { refreshList } from '../../src/store/lists/listThunks';
import { selectComment } from '../../src/store/viewSelectors';
import {
  castVote,
  postAnswer,
  postComment,
  postQuestion,
  postQuestionTo,
} from '../support/fixture';
import { flushPromises } from '../support/startStore';
import { startOnQuestion } from './openQuestion';

const ALL_ITEMS = { limit: 100 };

/** Alice's store with every list loaded. The thread is that of her own answer. */
async function startOnAllLists() {
  const fixture = await startOnQuestion();
  const { store, question, alice, bob } = fixture;
  const ownAnswer = postAnswer(alice, question);
  const comment = postComment(bob, ownAnswer);
  castVote(bob, ownAnswer);
  const queries = [
    ...QUESTION_TABS.map(tab => ({ kind: 'questions', tab })),
    ...ANSWER_SORTS.map(sort => ({ kind: 'answers', questionId: question.id, sort })),
    { kind: 'comments', questionId: question.id, answerId: ownAnswer.id },
    { kind: 'notifications' },
  ];
  const otherQuestion = postQuestion(bob);
  await Promise.all(queries.map(query => store.dispatch(refreshList(query))));
  return { ...fixture, ownAnswer, comment, otherQuestion, queries };
}

const omitBookkeeping = ({ revision, isPending, isVotePending, ...fields }) => fields;

function selectItems({ select }, query) {
  const selectors = {
    questions: () => select(selectQuestionList, query),
    answers: () => select(selectAnswerIds, query).map(id => select(selectAnswer, id)),
    comments: () => select(selectCommentIds, query).map(id => select(selectComment, id)),
    notifications: () => select(selectNotificationList),
  };
  return selectors[query.kind]().map(omitBookkeeping);
}

function fetchItems(member, { kind, tab, sort, questionId, answerId }) {
  const routes = {
    questions: () => member.listQuestions({ tab, ...ALL_ITEMS }),
    answers: () => member.listAnswers(questionId, { sort, ...ALL_ITEMS }),
    comments: () => member.listComments(answerId, ALL_ITEMS),
    notifications: () => member.listNotifications(ALL_ITEMS),
  };
  return routes[kind]().items.map(omitBookkeeping);
}

function expectStoreToEqualServer({ store, alice, queries }) {
  for (const query of queries) expect(selectItems(store, query)).toEqual(fetchItems(alice, query));
  expect(store.select(selectUnreadCount)).toBe(alice.listNotifications().unreadCount);
}

const CHANGES_BY_EVENT = {
  'answer:new': ({ dave, question }) => postAnswer(dave, question),
  'answer:update': ({ bob, answer }, text) => bob.updateAnswer(answer.id, { text }),
  'answer:deleted': ({ bob, answer }) => bob.deleteAnswer(answer.id),
  'vote:update': ({ dave, answer }, _text, value) => castVote(dave, answer, value),
  'vote:mine': ({ alice, answer }, _text, value) => castVote(alice, answer, value),
  'comment:new': ({ dave, ownAnswer }) => postComment(dave, ownAnswer),
  'comment:update': ({ bob, comment }, text) => bob.updateComment(comment.id, { text }),
  'comment:deleted': ({ bob, comment }) => bob.deleteComment(comment.id),
  'question:new': ({ alice }) => postQuestion(alice),
  'question:update': ({ carol, question }, title) => carol.updateQuestion(question.id, { title }),
  'question:closed': ({ bob, otherQuestion }) => bob.closeQuestion(otherQuestion.id),
  'question:revoked': ({ bob, otherQuestion }) => bob.deleteQuestion(otherQuestion.id),
  'notification:new': ({ dave }) => postQuestion(dave),
  'notification:update': ({ dave, ownAnswer }) => castVote(dave, ownAnswer),
  'notification:stale': ({ alice }) => alice.markNotificationsRead(),
};

test.each(Object.keys(CHANGES_BY_EVENT))(
  'old state plus %s equals a fresh fetch',
  async eventName => {
    const fixture = await startOnAllLists();
    const receivedNames = [];
    fixture.device.realtime.subscribe({ onEvent: event => receivedNames.push(event.name) });
    CHANGES_BY_EVENT[eventName](fixture, 'Edited text');
    await flushPromises();

    expect(receivedNames).toContain(eventName);
    expectStoreToEqualServer(fixture);
  },
);

test('a question that I am added to appears on Home', async () => {
  const fixture = await startOnAllLists();
  const { alice, bob, carol } = fixture;
  bob.updateQuestion(postQuestionTo(bob, [carol]).id, { inviteeIds: [alice.id] });
  await flushPromises();
  expectStoreToEqualServer(fixture);
});

test('events in any order, some of them twice, end on a fresh fetch', async () => {
  const changeArbitrary = fc.tuple(
    fc.constantFrom(...Object.keys(CHANGES_BY_EVENT)),
    fc.constantFrom(1, -1, 0),
  );
  const property = fc.asyncProperty(
    fc.array(changeArbitrary, { maxLength: 15, size: 'max' }),
    fc.gen(),
    async (changes, generate) => {
      const fixture = await startOnAllLists();
      const takeEvents = fixture.device.realtime.holdEvents();
      for (const [index, [eventName, value]] of changes.entries()) {
        try {
          CHANGES_BY_EVENT[eventName](fixture, `Edit number ${index}`, value);
        } catch (error) {
          // An earlier change has deleted this one's target.
          if (!['gone', 'no_access'].includes(error.code)) throw error;
        }
      }

      const events = takeEvents();
      const deliveries = [...events, ...generate(fc.subarray, events)];
      for (const { name, payload } of generate(fc.shuffledSubarray, deliveries, {
        minLength: deliveries.length,
      })) {
        fixture.device.realtime.emit(name, payload);
      }
      await flushPromises();
      expectStoreToEqualServer(fixture);
      fixture.store.stop();
    },
  );
  await fc.assert(property, { seed: 8, numRuns: 100 });
});
