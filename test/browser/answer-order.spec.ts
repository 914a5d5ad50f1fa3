import { castVote, postAnswer } from '@upwell/server/test-support/content';
import {
  getAnswerList,
  getAnswerText,
  getVisibleNumbers,
  postQuestionWithAnswers,
  scrollAnswerList,
} from './support/answer-list.js';
import { CONNECTION_FAILURE } from './support/console-monitor.js';
import {
  expectScore,
  getAnswerCard,
  getAnswerCards,
  getButton,
  getTab,
  writeAnswer,
} from './support/screens.js';
import { expect, test } from './support/test.js';

const getCard = (page, number) => getAnswerCard(page, getAnswerText(number));

function expectFirstNumbers(page, expectedNumbers) {
  const readNumbers = async () => (await getVisibleNumbers(page)).slice(0, expectedNumbers.length);
  return expect.poll(readNumbers).toEqual(expectedNumbers);
}

/** Scrolls past the first rows, and resolves to the number and bounds of a row in view. */
async function scrollDown(page) {
  await getAnswerCards(page).first().waitFor();
  await scrollAnswerList(page, 1500);
  await expect.poll(async () => (await getVisibleNumbers(page)).length).toBeGreaterThan(4);
  const number = (await getVisibleNumbers(page))[2];
  return { number, bounds: await getCard(page, number).boundingBox() };
}

test('the sort switch stays reachable while scrolling, and is remembered', async ({
  openApp,
  alice,
  bob,
  carol,
}) => {
  const { path, answers } = await postQuestionWithAnswers(bob, 30);
  await castVote(carol, answers[0]);
  const page = await openApp(alice, path);
  await expectFirstNumbers(page, [1, 30]);
  await scrollDown(page);

  await expect(getTab(page, 'Newest')).toBeInViewport();
  await getTab(page, 'Newest').tap();
  await expectFirstNumbers(page, [30, 29]);

  await page.reload();
  await expectFirstNumbers(page, [30, 29]);
});

test('coming back from a thread restores the scroll position', async ({
  openApp,
  alice,
  bob,
  carol,
}) => {
  const { path, answers } = await postQuestionWithAnswers(bob, 30);
  const page = await openApp(alice, path);
  const { number, bounds } = await scrollDown(page);

  await getButton(getCard(page, number), '0 comments').tap();
  await castVote(carol, answers[number - 1]);
  await expectScore(page, getAnswerText(number), 1);
  await getButton(page, 'Back').tap();

  await expect(getButton(page, 'Ranking changed')).toBeVisible();
  expect(await getCard(page, number).boundingBox()).toEqual(bounds);
});

test('an answer rises for an idle reader, and waits behind the pill for a scrolled one', async ({
  openApp,
  alice,
  bob,
  carol,
  dave,
}) => {
  const { path, answers } = await postQuestionWithAnswers(bob, 30);
  const [idlePage, scrolledPage] = await Promise.all([openApp(alice, path), openApp(carol, path)]);
  await expectFirstNumbers(idlePage, [30]);
  const { number, bounds } = await scrollDown(scrolledPage);

  await castVote(dave, answers[number - 1]);

  await expectFirstNumbers(idlePage, [number, 30]);
  await expectScore(scrolledPage, getAnswerText(number), 1);
  expect(await getCard(scrolledPage, number).boundingBox()).toEqual(bounds);
  await getButton(scrolledPage, 'Ranking changed').tap();
  await expectFirstNumbers(scrolledPage, [number, 30]);
});

test('under a finger, rows keep their order through ten new answers and a rank change, and the touched row gets the vote', async ({
  openApp,
  alice,
  bob,
  carol,
}) => {
  const { path, question, answers } = await postQuestionWithAnswers(bob, 4);
  const [page, idlePage] = await Promise.all([openApp(alice, path), openApp(carol, path)]);
  const arrow = getButton(getCard(page, 2), 'Upvote');
  const bounds = await arrow.boundingBox();
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [{ x: bounds.x + 20, y: bounds.y + 20 }],
  });

  for (let number = 5; number < 15; number++)
    await postAnswer(bob, question, getAnswerText(number));
  await castVote(carol, answers[0]);
  await expectFirstNumbers(idlePage, [1, 14]);

  await expect(getButton(page, '10 new answers')).toBeVisible();
  expect(await arrow.boundingBox()).toEqual(bounds);
  // Chromium does not turn so long a touch into a tap, so the same spot is clicked instead.
  await page.mouse.click(bounds.x + 20, bounds.y + 20);
  await expect.poll(async () => (await alice.get(`/answers/${answers[1].id}`)).body.myVote).toBe(1);
});

test('rows stay put under a pointer, and move once it leaves', async ({
  openApp,
  alice,
  bob,
  carol,
}) => {
  const { path, answers } = await postQuestionWithAnswers(bob, 3);
  const [page, idlePage] = await Promise.all([openApp(alice, path), openApp(carol, path)]);
  await getCard(page, 2).hover();
  await expectFirstNumbers(idlePage, [3, 2, 1]);

  await castVote(carol, answers[0]);
  await expectFirstNumbers(idlePage, [1, 3, 2]);
  expect(await getVisibleNumbers(page)).toEqual([3, 2, 1]);

  await page.mouse.move(195, 30);
  await expectFirstNumbers(page, [1, 3, 2]);
});

test('my new answer is shown at once, although it ranks last', async ({
  openApp,
  alice,
  bob,
  carol,
}) => {
  const { path, answers } = await postQuestionWithAnswers(bob, 30);
  await Promise.all(answers.map(answer => castVote(carol, answer)));
  const page = await openApp(alice, path);
  await scrollDown(page);
  // The request stays in flight, so the test does not race the end of the highlight.
  await page.route('**/answers', () => {});

  await writeAnswer(page, getAnswerText(31));

  await expectFirstNumbers(page, [31, 30]);
});

test('scrolling to the end shows each answer once while votes cross the cursor', async ({
  openApp,
  alice,
  bob,
  carol,
}) => {
  const { path, answers } = await postQuestionWithAnswers(bob, 90);
  const page = await openApp(alice, path);
  await getAnswerCards(page).first().waitFor();
  await scrollAnswerList(page, 400);
  await castVote(carol, answers.at(-20), -1);
  await castVote(carol, answers.at(-70), 1);

  const numbersByOffset = new Map();
  await expect(async () => {
    const rows = await page
      .getByTestId('answer-cell')
      .evaluateAll(cells =>
        cells.map(cell => [cell.offsetTop, /\[(\d+)\]/.exec(cell.textContent)?.[1]]),
      );
    for (const [offset, number] of rows) if (number) numbersByOffset.set(offset, number);
    expect(rows.length).toBeLessThan(40);
    await scrollAnswerList(page, 300);
    expect(new Set(numbersByOffset.values()).size).toBe(90);
  }).toPass({ intervals: [0], timeout: 60_000 });

  expect(numbersByOffset.size).toBe(90);
});

test('search keeps the keyboard focus when it is opened from a scrolled list', async ({
  openApp,
  alice,
  bob,
}) => {
  const { path } = await postQuestionWithAnswers(bob, 30);
  const page = await openApp(alice, path);
  await scrollDown(page);

  await getButton(page, 'Search and filter').tap();
  await expectFirstNumbers(page, [30]);
  await page.keyboard.type('[3]');

  await expect.poll(() => getVisibleNumbers(page)).toEqual([3]);
});

test('a failed page is retried in place', async ({ openApp, consoleMonitor, alice, bob }) => {
  consoleMonitor.allowMessages(/status of 500/);
  const { path } = await postQuestionWithAnswers(bob, 21);
  const page = await openApp(alice, 'about:blank');
  await page.route(/cursor=/, route =>
    route.fulfill({ status: 500, json: { code: 'internal', message: '' } }),
  );
  await page.goto(path);
  await getAnswerCards(page).first().waitFor();
  await scrollAnswerList(page, 5000);
  await expect(getButton(getAnswerList(page), 'Try again')).toBeVisible();

  await page.unrouteAll();
  await getButton(page, 'Try again').tap();

  await expect(getCard(page, 1)).toBeInViewport();
});

test('after a lost connection, missed changes arrive and the reader keeps their place', async ({
  openApp,
  consoleMonitor,
  alice,
  bob,
  carol,
}) => {
  consoleMonitor.allowMessages(CONNECTION_FAILURE);
  const { path, answers } = await postQuestionWithAnswers(bob, 30);
  const page = await openApp(alice, path);
  const { number, bounds } = await scrollDown(page);

  await page.context().setOffline(true);
  await expect(page.getByRole('status')).toHaveText(/You're offline/);
  await castVote(carol, answers[number - 1]);
  await bob.delete(`/answers/${answers.at(-1).id}`);
  await page.context().setOffline(false);

  await expectScore(page, getAnswerText(number), 1);
  await expect(page.getByRole('heading', { name: '29 answers' })).toBeVisible();
  await expect.poll(() => getCard(page, number).boundingBox()).toEqual(bounds);
});
