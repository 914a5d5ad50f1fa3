import { getQuestionPath } from '@upwell/contract';
import { castVote, postAnswer, postQuestion } from '@upwell/server/test-support/content';
import { activateControl, tabToElement } from './support/keyboard.js';
import {
  expectAnswerOrder,
  expectScore,
  getButton,
  getField,
  getQuestionCard,
  getTab,
} from './support/screens.js';
import { expect, test } from './support/test.js';

test('a member asks a colleague by keyboard alone', async ({ openApp, alice, bob }) => {
  const title = 'Which report can we drop?';
  const page = await openApp(alice);

  await activateControl(getButton(page, 'New question'));
  await tabToElement(getField(page, 'Your question'));
  await page.keyboard.type(title);
  await activateControl(page.getByRole('radio', { name: /^Named/ }), 'Space');
  await activateControl(getButton(page, 'Continue'));
  await activateControl(getTab(page, 'Teams and people'));
  await tabToElement(page.getByLabel('Search teams and people'));
  await page.keyboard.type('Bob');
  await activateControl(page.getByRole('checkbox', { name: bob.displayName }), 'Space');
  await activateControl(getButton(page, 'Ask 1 person'));

  await expect(getButton(page, 'Question actions')).toBeVisible();
  expect((await bob.get('/questions')).body.items).toMatchObject([{ title, audience: 'selected' }]);
});

test('a member opens a question and votes by keyboard alone', async ({ openApp, alice, bob }) => {
  const question = await postQuestion(alice);
  const answer = await postAnswer(alice, question);
  const page = await openApp(bob);
  await activateControl(getQuestionCard(page, question.title));

  await activateControl(getButton(page, 'Upvote'), 'Enter');
  await expectScore(page, answer.text, 1);

  await activateControl(getButton(page, 'Downvote'), 'Space');
  await expectScore(page, answer.text, -1);
});

test('a member sorts answers by keyboard alone', async ({ openApp, alice, bob }) => {
  const question = await postQuestion(alice);
  await castVote(bob, await postAnswer(alice, question, 'Older idea'));
  await postAnswer(alice, question, 'Newer idea');
  const page = await openApp(bob, getQuestionPath(question.id));

  await activateControl(getTab(page, 'Newest'), 'Enter');
  await expectAnswerOrder(page, ['Newer idea', 'Older idea']);

  await activateControl(getTab(page, 'Popular'), 'Space');
  await expectAnswerOrder(page, ['Older idea', 'Newer idea']);
});
