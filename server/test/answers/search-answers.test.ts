import { expect } from 'vitest';
import { castVote, getIds, listAll, postAnswer, postQuestion } from '../support/content.js';
import { test } from '../support/standard-test.js';

const listIds = async (member, question, query) =>
  getIds(await listAll(member, `/questions/${question.id}/answers`, { limit: 1, ...query }));

test.for([
  ['Más CAFÉ gratis', 'mas cafe'],
  ['Меньше СОВЕЩАНИЙ', 'совещаний'],
  ['减少会议时间', '会议'],
  ['نَحْتَاجُ اجتماعات أقل', 'نحتاج'],
  ['Cut 100% of it', '%'],
])('search finds "%s" by "%s"', async ([text, q], { alice }) => {
  const question = await postQuestion(alice);
  const answer = await postAnswer(alice, question, text);
  await postAnswer(alice, question, 'Unrelated');

  expect(await listIds(alice, question, { q })).toEqual([answer.id]);
});

test.for(['newest', 'popular'])(
  'the filters apply in the %s order',
  async (sort, { alice, bob }) => {
    const question = await postQuestion(alice);
    const own = await postAnswer(alice, question);
    await castVote(alice, await postAnswer(bob, question));
    const unvoted = [await postAnswer(bob, question), await postAnswer(bob, question)];

    expect(await listIds(alice, question, { sort, filter: 'mine' })).toEqual([own.id]);
    expect(await listIds(alice, question, { sort, filter: 'unvoted' })).toEqual(
      getIds(unvoted).reverse(),
    );
  },
);

test.for([
  ['Too many status meetings. Keep Wednesdays free of them.', 'No meeting on Wednesday'],
  ['我们应该减少会议时间', '减少会议'],
])('"%s" is offered as similar to "%s"', async ([text, draft], { alice, bob }) => {
  const question = await postQuestion(alice);
  const answer = await postAnswer(bob, question, text);
  await postAnswer(bob, question, 'Purchase approvals take nine days.');

  const { body } = await alice.post(`/questions/${question.id}/similar-answers`, { text: draft });

  expect(getIds(body.items)).toEqual([answer.id]);
});
