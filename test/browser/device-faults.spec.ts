import { getAnswerPath } from '@upwell/contract';
import { SessionsService } from '@upwell/server';
import { listAll, postAnswer, postQuestion } from '@upwell/server/test-support/content';
import { CONNECTION_FAILURE } from './support/console-monitor.js';
import {
  expectScore,
  getButton,
  getCommentRows,
  getField,
  getVisibleText,
  submitPassword,
  writeComment,
} from './support/screens.js';
import { assignPassword } from './support/sessions.js';
import { expect, test as baseTest } from './support/test.js';

const test = baseTest.extend({
  answer: async ({ bob }, provide) => provide(await postAnswer(bob, await postQuestion(bob))),
  /** Alice's page, on the answer's thread, once that is in the stored cache. */
  async threadPage({ openApp, consoleMonitor, alice, answer }, provide) {
    consoleMonitor.allowMessages(CONNECTION_FAILURE);
    const page = await openApp(alice, getAnswerPath(answer.questionId, answer.id));
    await page.waitForFunction(
      text => Object.values(localStorage).join().includes(text),
      answer.text,
    );
    await provide(page);
  },
  listPostedTexts: ({ bob, answer }, provide) =>
    provide(async () =>
      (await listAll(bob, `/answers/${answer.id}/comments`)).map(comment => comment.text),
    ),
});

const isApiUrl = url => !url.pathname.startsWith('/app/');

/** Cuts off the API but not the app's files, as on a phone, where the app is installed. */
const blockApi = page => page.context().route(isApiUrl, route => route.abort());
const unblockApi = page => page.context().unroute(isApiUrl);

async function openSecondTab(page) {
  const secondPage = await page.context().newPage();
  await secondPage.goto(page.url());
  await expect(getField(secondPage, 'Comment')).toBeVisible();
  return secondPage;
}

test('a queued comment and vote survive a restart offline, and are sent afterwards', async ({
  threadPage: page,
  answer,
  bob,
  listPostedTexts,
}) => {
  await blockApi(page);
  await writeComment(page, 'From the train');
  await getButton(page, 'Upvote').click();
  await page.reload();
  await expect(getVisibleText(page, "You're offline")).toBeVisible();
  await expect(getCommentRows(page)).toHaveText([/Pending.*From the train/]);
  await expectScore(page, answer.text, 1);

  await unblockApi(page);
  await expect.poll(async () => (await bob.get(`/answers/${answer.id}`)).body.score).toBe(1);
  expect(await listPostedTexts()).toEqual(['From the train']);
});

test('two tabs send each queued comment once, in order', async ({
  threadPage: page,
  listPostedTexts,
}) => {
  const secondPage = await openSecondTab(page);
  await page.context().setOffline(true);
  await writeComment(page, 'First');
  await writeComment(secondPage, 'Second');
  await writeComment(page, 'Third');
  await page.context().setOffline(false);

  await expect.poll(listPostedTexts).toEqual(['First', 'Second', 'Third']);
  for (const tab of [page, secondPage]) {
    await expect(getCommentRows(tab)).toHaveCount(3);
    await expect(tab.getByText('Pending')).toHaveCount(0);
  }
});

test('two tabs that refresh their tokens at once both stay signed in', async ({
  threadPage: page,
  listPostedTexts,
}) => {
  const tabs = [page, await openSecondTab(page)];
  for (const round of [1, 2]) {
    await Promise.all(tabs.map(tab => tab.reload()));
    for (const tab of tabs) await writeComment(tab, 'Still here');
    await expect.poll(listPostedTexts).toHaveLength(round * tabs.length);
  }
});

test('a corrupt cache and session lose neither the draft nor the queue', async ({
  threadPage: page,
  listPostedTexts,
}) => {
  await blockApi(page);
  await writeComment(page, 'Queued');
  await getField(page, 'Comment').fill('Draft');
  await page.addInitScript(() => {
    for (const key of Object.keys(localStorage)) {
      if (/\/(cache|session)$/.test(key)) localStorage.setItem(key, '{"cut off');
    }
  });
  await unblockApi(page);
  await page.reload();

  await expect(getField(page, 'Comment')).toHaveValue('Draft');
  await expect.poll(listPostedTexts).toEqual(['Queued']);
});

test('a draft survives a restart when the storage is full', async ({ threadPage: page }) => {
  await page.evaluate(() => {
    for (let length = 2 ** 23; length >= 1; length /= 2) {
      try {
        localStorage.setItem(
          'padding',
          (localStorage.getItem('padding') ?? '') + 'x'.repeat(length),
        );
      } catch {
        // Over the quota: the next, shorter piece may fit.
      }
    }
  });
  await getField(page, 'Comment').fill('Draft');
  await page.reload();
  await expect(getField(page, 'Comment')).toHaveValue('Draft');
});

test('an expired sign-in returns to Sign-in and keeps the screen and its draft', async ({
  threadPage: page,
  server,
  consoleMonitor,
  alice,
}) => {
  const password = await assignPassword(server, alice);
  consoleMonitor.allowMessages(/status of 401/);
  await getField(page, 'Comment').fill('Half a thought');

  await server.app.get(SessionsService).endMemberSessions(alice.id);
  await submitPassword(page, alice.email, password);
  await expect(getField(page, 'Comment')).toHaveValue('Half a thought');
});

test('a sign-out without a connection is completed at the next start', async ({
  threadPage: page,
}) => {
  await blockApi(page);
  await page.goto('profile');
  await getButton(page, 'Sign out').click();
  await expect(getField(page, 'Work email')).toBeVisible();

  await unblockApi(page);
  await page.reload();
  await expect.poll(() => page.context().cookies()).toEqual([]);
  await expect(getField(page, 'Work email')).toBeVisible();
});
