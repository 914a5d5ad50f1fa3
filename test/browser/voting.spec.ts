import { closeQuestion, listAll, postAnswer } from '@upwell/server/test-support/content';
import { expectAccessible } from './support/accessibility.js';
import { getAnswerText, postQuestionWithAnswers } from './support/answer-list.js';
import { CONNECTION_FAILURE } from './support/console-monitor.js';
import {
  expectScore,
  getAnswerCard,
  getButton,
  getField,
  getVisibleText,
  writeAnswer,
} from './support/screens.js';
import { expect, test } from './support/test.js';

const FIRST_ANSWER = getAnswerText(1);
const VOTE_ROUTE = '**/answers/*/vote';

async function getStoredScore(member, answer) {
  return (await member.get(`/answers/${answer.id}`)).body.score;
}

test('twenty taps during a slow request show at once, and send only the last vote', async ({
  openApp,
  alice,
  bob,
}) => {
  const { path, answers } = await postQuestionWithAnswers(bob, 1);
  const page = await openApp(alice, path);
  const heldRoutes = [];
  await page.route(VOTE_ROUTE, route => void heldRoutes.push(route));

  await getButton(page, 'Upvote').tap();
  await expect.poll(() => heldRoutes.length).toBe(1);
  await getButton(page, 'Upvote').click({ clickCount: 18 });
  await getButton(page, 'Downvote').tap();
  await expectScore(page, FIRST_ANSWER, -1);
  expect(heldRoutes).toHaveLength(1);

  await heldRoutes[0].continue();
  await expect.poll(() => heldRoutes.length).toBe(2);
  await heldRoutes[1].continue();
  await expect.poll(() => getStoredScore(bob, answers[0])).toBe(-1);
  expect(heldRoutes.map(route => route.request().postDataJSON().value)).toEqual([1, -1]);
});

test('three members who vote at the same moment all see the stored counts', async ({
  openApp,
  alice,
  bob,
  carol,
  dave,
}) => {
  const { path, answers } = await postQuestionWithAnswers(dave, 1);
  const pages = await Promise.all([alice, bob, carol].map(member => openApp(member, path)));
  const tapSequences = [
    ['Upvote'],
    ['Upvote', 'Upvote', 'Downvote', 'Upvote'],
    ['Upvote', 'Downvote'],
  ];

  await Promise.all(
    pages.map(async (page, index) => {
      for (const arrow of tapSequences[index]) await getButton(page, arrow).tap();
    }),
  );

  for (const page of pages) await expect(getButton(page, 'Score 1: 2 up, 1 down')).toBeVisible();
  expect(await getStoredScore(dave, answers[0])).toBe(1);
});

test('my vote shows on my other device, and a colleague gets only the score', async ({
  openApp,
  alice,
  bob,
  carol,
}) => {
  const { path } = await postQuestionWithAnswers(carol, 1);
  const [phone, laptop, colleaguePage] = await Promise.all([
    openApp(alice, path),
    openApp(alice, path),
    openApp(bob, 'about:blank'),
  ]);
  const frames = [];
  colleaguePage.on('websocket', socket =>
    socket.on('framereceived', frame => frames.push(frame.payload)),
  );
  await colleaguePage.goto(path);
  for (const page of [laptop, colleaguePage]) await expectScore(page, FIRST_ANSWER, 0);

  await getButton(phone, 'Upvote').tap();

  await expect(getButton(laptop, 'Upvote')).toHaveAttribute('aria-pressed', 'true');
  await expectScore(colleaguePage, FIRST_ANSWER, 1);
  await expect(getButton(colleaguePage, 'Upvote')).toHaveAttribute('aria-pressed', 'false');
  expect(frames.join()).toContain('vote:update');
  expect(frames.join()).not.toMatch(new RegExp(`${alice.id}|${alice.displayName}|myVote`));
});

test('a vote queued offline rolls back with a reason when the question has closed', async ({
  openApp,
  consoleMonitor,
  alice,
  bob,
}) => {
  consoleMonitor.allowMessages(CONNECTION_FAILURE);
  consoleMonitor.allowMessages(/status of 409/);
  const { path, question } = await postQuestionWithAnswers(bob, 1);
  const page = await openApp(alice, path);
  await expectScore(page, FIRST_ANSWER, 0);
  await page.context().setOffline(true);
  await getButton(page, 'Upvote').tap();
  await expect(page.getByRole('img', { name: 'Vote pending' })).toBeVisible();

  await closeQuestion(bob, question);
  await page.context().setOffline(false);

  await expect(page.getByRole('alert')).toContainText('This question is closed');
  await expectScore(page, FIRST_ANSWER, 0);
});

test('Quick vote takes buttons, keys, swipes and undo, and leads back to the ranking', async ({
  openApp,
  alice,
  bob,
}) => {
  const { path, question } = await postQuestionWithAnswers(bob, 6);
  const [page, authorPage] = await Promise.all([openApp(alice, path), openApp(bob, path)]);
  await writeAnswer(page, 'My own idea');
  await getButton(page, /Now rate the others/).tap();

  async function swipeCard(deltaX, deltaY) {
    await page.mouse.move(195, 380);
    await page.mouse.down();
    await page.mouse.move(195 + deltaX, 380 + deltaY, { steps: 8 });
    await page.mouse.up();
  }

  await getButton(page, 'Down').tap();
  await getButton(page, 'Undo last vote').tap();
  await expect(getButton(page, /^Score/)).toHaveCount(0);

  const expectedScores = { 'My own idea': 0 };
  const steps = [
    [0, () => getButton(page, 'Skip').tap()],
    [-1, () => page.keyboard.press('ArrowDown')],
    [0, () => page.keyboard.press('ArrowRight')],
    [1, () => swipeCard(0, -160)],
    [-1, () => swipeCard(0, 160)],
    [0, () => swipeCard(160, 0)],
  ];
  for (const [index, [score, giveVerdict]] of steps.entries()) {
    await expect(page.getByText(`${index + 1} of 6`)).toBeVisible();
    expectedScores[await page.getByTestId('quick-vote-text').first().textContent()] = score;
    await giveVerdict();
  }

  await expect(page.getByText('Thanks for voting')).toBeVisible();
  await expectAccessible(page);
  await getButton(page, 'See the ranking').tap();
  const readScores = async () =>
    (await listAll(bob, `/questions/${question.id}/answers`)).map(answer => [
      answer.text,
      answer.score,
    ]);
  await expect.poll(async () => Object.fromEntries(await readScores())).toEqual(expectedScores);
  const bestText = Object.keys(expectedScores).find(text => expectedScores[text] === 1);
  for (const viewer of [page, authorPage])
    await expect(getAnswerCard(viewer, bestText)).toContainText('1st');
});

test('a similar answer can be upvoted from the composer', async ({ openApp, alice, bob }) => {
  const { path, question } = await postQuestionWithAnswers(bob, 0);
  const { text } = await postAnswer(bob, question, 'Keep Wednesdays free of meetings');
  const [page, authorPage] = await Promise.all([
    openApp(alice, `${path}/compose`),
    openApp(bob, path),
  ]);

  await getField(page, 'Answer').fill('No meetings on Wednesdays');
  await expect(getVisibleText(page, 'Already suggested?')).toBeVisible();
  await getButton(getAnswerCard(page, text), 'Upvote').tap();

  await expectScore(authorPage, text, 1);
  await expect(getField(page, 'Answer')).toHaveValue('No meetings on Wednesdays');
});
