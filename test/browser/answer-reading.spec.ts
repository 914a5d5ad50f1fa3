import { castVote, postAnswer } from '@upwell/server/test-support/content';
import { expectAccessible } from './support/accessibility.js';
import { getAnswerText, postQuestionWithAnswers } from './support/answer-list.js';
import { CONNECTION_FAILURE } from './support/console-monitor.js';
import {
  expectAnswerOrder,
  getAnswerCard,
  getButton,
  getQuestionCard,
  getTab,
  getVisibleText,
} from './support/screens.js';
import { expect, test } from './support/test.js';

test("answers since my last visit are marked, and looking clears Home's badge", async ({
  openApp,
  alice,
  bob,
}) => {
  const { question } = await postQuestionWithAnswers(bob, 1);
  await alice.post(`/questions/${question.id}/visit`);
  await postAnswer(bob, question, getAnswerText(2));
  const page = await openApp(alice);
  const questionCard = getQuestionCard(page, question.title);
  await expect(questionCard).toContainText('1 new');

  await questionCard.tap();
  await expect(getAnswerCard(page, getAnswerText(2))).toContainText('New');
  await expect(getAnswerCard(page, getAnswerText(1))).not.toContainText('New');

  await getButton(page, 'Back').tap();
  await expect(questionCard).not.toContainText('1 new');
});

test('search combines with the filters in either order', async ({ openApp, alice, bob }) => {
  const { path, question } = await postQuestionWithAnswers(bob, 1);
  await castVote(alice, await postAnswer(bob, question, 'Un CAFÉ mejor'));
  await postAnswer(bob, question, 'A cafe downstairs');
  await postAnswer(alice, question, 'Close the café');
  const page = await openApp(alice, path);

  await getButton(page, 'Search and filter').tap();
  await page.getByRole('searchbox').fill('cafe');
  await expectAnswerOrder(page, ['mejor', 'Close', 'downstairs']);
  await getTab(page, 'Newest').tap();
  await expectAnswerOrder(page, ['Close', 'downstairs', 'mejor']);
  await page.getByRole('radio', { name: 'Not voted' }).tap();
  await expectAnswerOrder(page, ['downstairs']);
  await page.getByRole('radio', { name: 'Mine' }).tap();
  await expectAnswerOrder(page, ['Close']);
  await expectAccessible(page);

  await page.getByRole('searchbox').fill('会议');
  await expect(page.getByText('No matching answers')).toBeVisible();
});

test('only a long answer folds, and "Read more" shows all of its lines', async ({
  openApp,
  alice,
  bob,
}) => {
  const { path, question } = await postQuestionWithAnswers(bob, 1);
  await postAnswer(bob, question, 'A line\n'.repeat(12));
  const page = await openApp(alice, path);
  const countLines = () =>
    page
      .getByText('A line')
      .evaluate(text => text.clientHeight / parseFloat(getComputedStyle(text).lineHeight));
  await expect(getButton(page, 'Read more')).toHaveCount(1);
  expect(await countLines()).toBeLessThan(12);

  await getButton(page, 'Read more').tap();

  await expect.poll(countLines).toBe(12);
});

test('links, markup, right-to-left text and long words lay out at 320 points', async ({
  openApp,
  server,
  alice,
  bob,
}) => {
  const { path, question } = await postQuestionWithAnswers(bob, 0);
  const texts = [
    `See ${server.url}/help`,
    'نحتاج اجتماعات أقل!',
    'W'.repeat(60),
    "<img src=x> {{count}} $t(a) 100%_' 🎉",
  ];
  for (const text of texts) await postAnswer(bob, question, text);
  const page = await openApp(alice, path, { viewport: { width: 320, height: 1100 } });

  for (const text of texts) {
    const getRightEdge = element => element.getBoundingClientRect().left + element.scrollWidth;
    expect(await page.getByText(text, { exact: true }).evaluate(getRightEdge)).toBeLessThan(304);
  }
  await expect(page.getByText(texts[1])).toHaveCSS('direction', 'rtl');

  const popup = page.context().waitForEvent('page');
  await page.getByRole('link').tap();
  await expect(await popup).toHaveURL(`${server.url}/help`);
});

test('Tab follows the rows in their order on screen after a reorder', async ({
  openApp,
  alice,
  bob,
  carol,
}) => {
  const { path, answers } = await postQuestionWithAnswers(bob, 2);
  const page = await openApp(alice, path);
  await expectAnswerOrder(page, [2, 1].map(getAnswerText));
  await castVote(carol, answers[0]);
  await expectAnswerOrder(page, [1, 2].map(getAnswerText));

  await getButton(getAnswerCard(page, getAnswerText(1)), 'Answer actions').press('Tab');

  await expect(getButton(getAnswerCard(page, getAnswerText(2)), 'Upvote')).toBeFocused();
});

test('cached answers can be read and sorted offline after a restart', async ({
  openApp,
  consoleMonitor,
  alice,
  bob,
  carol,
}) => {
  consoleMonitor.allowMessages(CONNECTION_FAILURE);
  const { path, answers } = await postQuestionWithAnswers(bob, 3);
  await castVote(carol, answers[0]);
  const page = await openApp(alice, path);
  await page.waitForFunction(id => JSON.stringify(localStorage).includes(id), answers[0].id);

  // Only the app's own files still load, as they do on a phone.
  await page.route(
    url => !url.pathname.startsWith('/app/'),
    route => route.abort('internetdisconnected'),
  );
  await page.reload();

  await expect(getVisibleText(page, "You're offline")).toBeVisible();
  await expectAnswerOrder(page, [1, 3, 2].map(getAnswerText));
  await getTab(page, 'Newest').tap();
  await expectAnswerOrder(page, [3, 2, 1].map(getAnswerText));
});
