import { getAnswerPath, getQuestionPath } from '@upwell/contract';
import {
  castVote,
  postAnswer,
  postComment,
  postQuestion,
} from '@upwell/server/test-support/content';
import { CONNECTION_FAILURE } from './support/console-monitor.js';
import { recordNetwork } from './support/network-recorder.js';
import {
  askQuestion,
  expectAnswerOrder,
  expectScore,
  expectTotals,
  getAnswerCard,
  getButton,
  getField,
  getQuestionCard,
  getTab,
  getVisibleText,
  writeAnswer,
} from './support/screens.js';
import { expect, test } from './support/test.js';
import { auditVoteRows } from './support/vote-audit.js';

const TITLE = 'What should we stop doing?';
const VOTE_ARROWS = /^(Upvote|Downvote)$/;

test('a new organization shows the empty message in all three tabs', async ({ openApp, alice }) => {
  const page = await openApp(alice);

  for (const name of ['Invited', 'Mine', 'Closed']) {
    await getTab(page, name).click();
    await expect(page.getByRole('tab', { name, selected: true })).toBeVisible();
    await expect(getVisibleText(page, 'No questions yet. Ask your team something.')).toBeVisible();
  }
});

test('an invitee sees a named question under Invited and is notified', async ({
  openApp,
  alice,
  bob,
}) => {
  const [alicePage, bobPage] = await Promise.all([openApp(alice), openApp(bob)]);

  await askQuestion(alicePage, TITLE, { invitees: [bob] });

  await expect(getQuestionCard(bobPage, TITLE)).toContainText(alice.displayName);
  await getTab(bobPage, 'Notifications, 1 unread').click();
  await expect(getButton(bobPage, /You're invited to answer/)).toContainText(TITLE);
});

test('an anonymous question and its answer show and send no author', async ({
  openApp,
  alice,
  bob,
}) => {
  const [alicePage, bobPage] = await Promise.all([openApp(alice, 'about:blank'), openApp(bob)]);
  const network = recordNetwork(alicePage);
  await alicePage.goto('');

  await askQuestion(alicePage, TITLE, { anonymous: true });
  await getQuestionCard(bobPage, TITLE).click();
  await writeAnswer(bobPage, 'Weekly reports');

  await expect(getAnswerCard(alicePage, 'Weekly reports')).toContainText('Anonymous');
  await getButton(alicePage, 'Back').click();
  await getTab(alicePage, 'Mine').click();
  await expect(getQuestionCard(alicePage, TITLE)).toContainText('Anonymous');
  await expect(getQuestionCard(alicePage, TITLE)).not.toContainText(alice.displayName);
  const received = [...(await network.getResponseBodies()), ...network.frames].join('\n');
  expect(received).toContain('Weekly reports');
  for (const identifier of ['authorId', bob.id, bob.displayName, bob.email]) {
    expect(received).not.toContain(identifier);
  }
});

test('an author can neither see vote arrows nor vote on their own answer', async ({
  openApp,
  alice,
  bob,
  carol,
}) => {
  const question = await postQuestion(alice);
  const ownAnswer = await postAnswer(bob, question, 'By Bob');
  await postAnswer(carol, question, 'By Carol');

  const page = await openApp(bob, getQuestionPath(question.id));

  await expect(getButton(getAnswerCard(page, 'By Carol'), VOTE_ARROWS)).toHaveCount(2);
  await expectScore(page, 'By Bob', 0);
  await expect(getButton(getAnswerCard(page, 'By Bob'), VOTE_ARROWS)).toHaveCount(0);
  expect(await bob.put(`/answers/${ownAnswer.id}/vote`, { value: 1 })).toMatchObject({
    status: 422,
    body: { code: 'own_answer' },
  });
});

test('a second upvote removes the vote, and only one vote record ever exists', async ({
  openApp,
  server,
  alice,
  bob,
  carol,
}) => {
  const question = await postQuestion(alice);
  const answer = await postAnswer(bob, question);
  const countVoteRows = await auditVoteRows(server, answer);
  const page = await openApp(carol, getQuestionPath(question.id));
  await expectScore(page, answer.text, 0);

  await getButton(page, 'Upvote').tap();
  await expectScore(page, answer.text, 1);
  await expect.poll(countVoteRows).toEqual({ inserted: 1, remaining: 1 });

  await getButton(page, 'Upvote').tap();
  await expectScore(page, answer.text, 0);
  await expect.poll(countVoteRows).toEqual({ inserted: 1, remaining: 0 });
});

test('Popular sorts answers by score, and Newest by time', async ({
  openApp,
  organization,
  alice,
  bob,
}) => {
  const question = await postQuestion(alice);
  const voters = await organization.addMembers(5);
  for (const [text, score] of [
    ['First idea', 2],
    ['Second idea', 5],
    ['Third idea', -1],
  ]) {
    const answer = await postAnswer(bob, question, text);
    for (const voter of voters.slice(0, Math.abs(score))) {
      await castVote(voter, answer, Math.sign(score));
    }
  }
  const page = await openApp(alice, getQuestionPath(question.id));

  await getTab(page, 'Popular').click();
  await expectAnswerOrder(page, ['Second idea', 'First idea', 'Third idea']);

  await getTab(page, 'Newest').click();
  await expectAnswerOrder(page, ['Third idea', 'Second idea', 'First idea']);
});

test('a comment notifies the author once, and the notification opens the thread', async ({
  openApp,
  alice,
  bob,
  carol,
}) => {
  const question = await postQuestion(carol);
  const answer = await postAnswer(alice, question);
  const [alicePage, bobPage] = await Promise.all([
    openApp(alice, 'notifications'),
    openApp(bob, getAnswerPath(question.id, answer.id)),
  ]);

  await getField(bobPage, 'Comment').fill('Who would write it?');
  await getButton(bobPage, 'Post comment').click();

  const notification = getButton(alicePage, /New comment on your answer/);
  await expect(notification).toHaveCount(1);
  await notification.click();
  await expect(alicePage).toHaveURL(getAnswerPath(question.id, answer.id));
  await expect(getVisibleText(alicePage, 'Who would write it?')).toBeVisible();
});

test('closing removes the composer and arrows for everyone, and opens the Dashboard', async ({
  openApp,
  alice,
  bob,
  carol,
  dave,
}) => {
  const question = await postQuestion(alice);
  const answer = await postAnswer(carol, question);
  await Promise.all([castVote(bob, answer), castVote(dave, answer), postComment(bob, answer)]);
  const pages = await Promise.all(
    [alice, bob].map(member => openApp(member, getQuestionPath(question.id))),
  );
  const [alicePage, bobPage] = pages;
  for (const page of pages) {
    await expect(getButton(page, 'Write an answer')).toBeVisible();
    await expect(getButton(page, VOTE_ARROWS)).toHaveCount(2);
  }

  await getButton(alicePage, 'Question actions').click();
  await getButton(alicePage, 'Close question').click();
  await getButton(alicePage.getByLabel('Close this question?'), 'Close question').click();

  for (const page of pages) {
    await expect(getVisibleText(page, 'This question is closed')).toBeVisible();
    await expect(getButton(page, 'Write an answer')).toHaveCount(0);
    await expect(getButton(page, VOTE_ARROWS)).toHaveCount(0);
  }
  await getButton(bobPage, 'See the results').click();
  await expectTotals(bobPage, { Participants: 3, Answers: 1, Votes: 2, Comments: 1 });
  await expect(getVisibleText(bobPage, '60% took part')).toBeVisible();
});

test('an edited answer shows its new text and "edited"', async ({ openApp, alice, bob }) => {
  const question = await postQuestion(alice);
  await postAnswer(bob, question);
  const pages = await Promise.all(
    [bob, alice].map(member => openApp(member, getQuestionPath(question.id))),
  );
  const [bobPage] = pages;

  await getButton(bobPage, 'Answer actions').click();
  await getButton(bobPage, 'Edit answer').click();
  await getField(bobPage, 'Answer').fill('End on time.');
  await getButton(bobPage, 'Save changes').click();

  for (const page of pages)
    await expect(getAnswerCard(page, 'End on time.')).toContainText('edited');
});

test('a deleted answer leaves every list and the Dashboard totals', async ({
  openApp,
  alice,
  bob,
  carol,
}) => {
  const question = await postQuestion(alice);
  const answer = await postAnswer(bob, question, 'By Bob');
  await Promise.all([
    postAnswer(carol, question, 'By Carol'),
    castVote(carol, answer),
    postComment(carol, answer),
  ]);
  const path = getQuestionPath(question.id);
  const [dashboardPage, bobPage, carolPage] = await Promise.all([
    openApp(alice, `${path}/results`),
    openApp(bob, path),
    openApp(carol, path),
  ]);
  await expectTotals(dashboardPage, { Participants: 2, Answers: 2, Votes: 1, Comments: 1 });
  await expectAnswerOrder(carolPage, ['By Bob', 'By Carol']);

  await getButton(getAnswerCard(bobPage, 'By Bob'), 'Answer actions').click();
  await getButton(bobPage, 'Delete answer').click();
  await getButton(bobPage, 'Delete').click();

  for (const page of [bobPage, carolPage]) {
    await expectAnswerOrder(page, ['By Carol']);
    await getTab(page, 'Newest').click();
    await expectAnswerOrder(page, ['By Carol']);
  }
  await expectTotals(dashboardPage, { Participants: 1, Answers: 1, Votes: 0, Comments: 0 });
  await expect(getVisibleText(dashboardPage, 'By Bob')).toHaveCount(0);
});

test('a comment posted offline is pending until the connection returns', async ({
  openApp,
  consoleMonitor,
  alice,
  bob,
}) => {
  consoleMonitor.allowMessages(CONNECTION_FAILURE);
  const question = await postQuestion(alice);
  const answer = await postAnswer(alice, question);
  const page = await openApp(bob, getAnswerPath(question.id, answer.id));
  await getField(page, 'Comment').fill('Written on the train');

  await page.context().setOffline(true);
  await getButton(page, 'Post comment').click();
  await expect(getVisibleText(page, "You're offline")).toBeVisible();
  await expect(getVisibleText(page, 'Pending')).toBeVisible();

  await page.context().setOffline(false);
  await expect(getVisibleText(page, 'Pending')).toHaveCount(0);
  await expect(getVisibleText(page, 'Written on the train')).toBeVisible();
  const { body } = await alice.get(`/answers/${answer.id}/comments`);
  expect(body.items).toMatchObject([{ text: 'Written on the train' }]);
});
