import { postQuestion, postQuestionTo } from '@upwell/server/test-support/content';
import { expectAccessible } from './support/accessibility.js';
import { getQuestionCard } from './support/screens.js';
import { expect, test } from './support/test.js';

test('an invitation appears live at the top of the list, with its unread badge', async ({
  openApp,
  alice,
  bob,
}) => {
  await Promise.all(Array.from({ length: 8 }, () => postQuestion(alice)));
  const page = await openApp(bob);
  await expect(getQuestionCard(page, 'meetings').first()).toBeVisible();

  const { title } = await postQuestionTo(alice, [bob], { title: 'Posted just now' });

  await expect(getQuestionCard(page, title)).toBeInViewport({ ratio: 1 });
  await expect(getQuestionCard(page, title).getByText('New', { exact: true })).toBeVisible();
  await expectAccessible(page);
});

test('a card that arrives live comes first in the focus order', async ({ openApp, alice, bob }) => {
  const olderQuestion = await postQuestion(alice);
  const page = await openApp(bob);
  await getQuestionCard(page, olderQuestion.title).focus();
  const { title } = await postQuestion(alice, { title: 'Posted just now' });
  await expect(getQuestionCard(page, title)).toBeVisible();

  await page.keyboard.press('Shift+Tab');

  await expect(getQuestionCard(page, title)).toBeFocused();
});

test('scrolling pages to the oldest card, which ends above the floating button', async ({
  openApp,
  alice,
  bob,
}) => {
  const { title } = await postQuestion(alice, { title: 'The oldest question' });
  await Promise.all(Array.from({ length: 44 }, () => postQuestion(alice)));
  const page = await openApp(bob);
  await getQuestionCard(page, 'meetings').first().hover();
  const buttonBox = await page.getByRole('button', { name: 'New question' }).boundingBox();

  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    const cardBox = await getQuestionCard(page, title).boundingBox({ timeout: 500 });
    expect(cardBox.y + cardBox.height).toBeLessThan(buttonBox.y);
  }).toPass({ intervals: [100] });
});

test('search finds a question by its details', async ({ openApp, alice, bob }) => {
  const other = await postQuestion(alice);
  const { title } = await postQuestion(alice, {
    title: "<img src=x> {{count}} $t(a) 100%_'",
    details: 'About the café.',
  });
  const page = await openApp(bob);
  await expect(getQuestionCard(page, other.title)).toBeVisible();

  await page.getByRole('button', { name: 'Search questions' }).click();
  await page.getByRole('searchbox').fill('CAFE');

  await expect(getQuestionCard(page, other.title)).toBeHidden();
  await expect(page.getByText(title, { exact: true })).toBeVisible();
});

test('a title of 150 wide letters stays in its card at 320 points', async ({
  openApp,
  alice,
  bob,
}) => {
  const { title } = await postQuestion(alice, { title: 'W'.repeat(150) });
  const viewport = { width: 320, height: 640 };
  const page = await openApp(bob, '', { viewport });
  const getTextRightEdge = element => element.getBoundingClientRect().left + element.scrollWidth;
  const cardRightEdge = viewport.width - 16;

  expect(await page.getByText(title).evaluate(getTextRightEdge)).toBeLessThan(cardRightEdge);
  await getQuestionCard(page, title).click();
  const heading = page.getByRole('heading', { name: title });
  expect(await heading.evaluate(getTextRightEdge)).toBeLessThan(cardRightEdge);
});
