// `npm run screenshots` writes the README's pictures from the sample data.
import { join } from 'node:path';
import { test } from '../browser/support/sample-test.js';
import {
  getAnswerCard,
  getButton,
  getField,
  getQuestionCard,
  getTab,
  getVisibleText,
} from '../browser/support/screens.js';
import { expect } from '../browser/support/test.js';

const OUTPUT_DIRECTORY = join(import.meta.dirname, '../../docs/images');
const LARGE_QUESTION_TITLE = 'What is the one thing slowing your team down?';
const TOP_ANSWER = 'Purchase approvals';

/** Waits for `text`, and then until two consecutive captures are identical. */
async function captureScreen(page, fileName, text) {
  await expect(getVisibleText(page, text).first()).toBeVisible();
  const captureImage = () => page.screenshot({ path: join(OUTPUT_DIRECTORY, fileName) });
  await expect.poll(async () => (await captureImage()).equals(await captureImage())).toBe(true);
}

test('Home', async ({ openApp, sampleAdmin }) => {
  const page = await openApp(sampleAdmin);
  await expect(getTab(page, /unread/)).toBeVisible();
  await captureScreen(page, 'home.png', LARGE_QUESTION_TITLE);
});

test('New Question', async ({ openApp, sampleAdmin }) => {
  const page = await openApp(sampleAdmin, 'ask');
  await getField(page, 'Your question').fill('What would make the late shift easier?');
  await getField(page, 'Details').fill('We will try the top two ideas next month.');
  await page.getByRole('radio', { name: /^Anonymous/ }).tap();
  await captureScreen(page, 'ask.png', 'Draft saved');
});

test('Question Detail and Answer Thread', async ({ openApp, sampleAdmin }) => {
  const page = await openApp(sampleAdmin);
  await getQuestionCard(page, LARGE_QUESTION_TITLE).tap();
  await getButton(getAnswerCard(page, TOP_ANSWER), 'Upvote').tap();
  await captureScreen(page, 'question.png', TOP_ANSWER);

  await getButton(getAnswerCard(page, TOP_ANSWER), /comments$/).tap();
  await captureScreen(page, 'thread.png', 'headset');
});

test('Quick vote', async ({ openApp, sampleAdmin }) => {
  const page = await openApp(sampleAdmin);
  await getQuestionCard(page, LARGE_QUESTION_TITLE).tap();
  await getButton(page, /Help the best answers rise/).tap();
  await getButton(page, 'Up').tap();
  await captureScreen(page, 'quick-vote.png', '2 of 10');
});

test('Dashboard', async ({ openApp, sampleAdmin }) => {
  const page = await openApp(sampleAdmin);
  await getTab(page, 'Closed').tap();
  await getQuestionCard(page, 'Which customer problem').tap();
  await getButton(page, 'See the results').tap();
  await captureScreen(page, 'results.png', 'Top five answers');
});
