import { loadQuestion, postAnswerDraft, postCommentDraft } from '../../src/store';
import { textDraftChanged } from '../../src/store/drafts/textDraftsSlice';
import { getRankingQuery } from '../../src/store/lists/answerListSelectors';
import { refreshList } from '../../src/store/lists/listThunks';
import { createFixture, postAnswer, postQuestion } from '../support/fixture';
import { startStore } from '../support/startStore';

/** Does what Question Detail does when it opens. */
export async function openQuestion(device, store, question) {
  device.realtime.joinQuestion(question.id);
  await store.dispatch(loadQuestion(question.id));
  await store.dispatch(refreshList(getRankingQuery(question.id)));
}

/** Alice's store, open on a question by Carol that has one answer by Bob. */
export async function startOnQuestion(questionFields = {}) {
  const fixture = createFixture();
  const question = postQuestion(fixture.carol, questionFields);
  const answer = postAnswer(fixture.bob, question);
  const store = await startStore(fixture.device);
  await openQuestion(fixture.device, store, question);
  return { ...fixture, question, answer, store };
}

export function queueAnswer(store, { id, termsVersion }, text) {
  store.dispatch(textDraftChanged({ key: `answer:${id}`, text, termsVersion }));
  return store.dispatch(postAnswerDraft(id)).data;
}

export function typeComment(store, answer, text) {
  store.dispatch(textDraftChanged({ key: `comment:${answer.id}`, text }));
}

export function queueComment(store, answer, text) {
  typeComment(store, answer, text);
  return store.dispatch(postCommentDraft(answer)).data;
}

export const getCommentDraft = (store, answer) =>
  store.getState().textDrafts[`comment:${answer.id}`];

export const listCommentTexts = (member, answer) =>
  member.listComments(answer.id).items.map(comment => comment.text);
