import { getAnswerPath, getCommentPath } from '@upwell/contract';
import { postAnswer, postComment, postQuestion } from '@upwell/server/test-support/content';
import { expectAccessible } from './support/accessibility.js';
import { getButton, getCommentRows, getField, writeComment } from './support/screens.js';
import { expect, test } from './support/test.js';

async function createLongThread(member) {
  const answer = await postAnswer(member, await postQuestion(member));
  const comments = [];
  for (let index = 0; index < 60; index++)
    comments.push(await postComment(member, answer, `Remark ${index}.`));
  return { answer, comments };
}

test('a colleague sees a comment being posted, edited and deleted', async ({
  openApp,
  alice,
  bob,
}) => {
  const answer = await postAnswer(bob, await postQuestion(alice));
  const path = getAnswerPath(answer.questionId, answer.id);
  const [writerPage, readerPage] = await Promise.all([openApp(alice, path), openApp(bob, path)]);

  await writeComment(writerPage, 'Two teams frist?');
  await expect(getCommentRows(readerPage)).toHaveText([/Alice Archer.*Two teams frist\?/]);
  await expectAccessible(writerPage);

  await writerPage.getByText('Two teams frist?').hover();
  await writerPage.mouse.down();
  await expect(getButton(writerPage, 'Edit comment')).toBeVisible();
  await writerPage.mouse.up();
  await getButton(writerPage, 'Edit comment').click();
  await expect(getField(writerPage, 'Comment')).toBeFocused();
  await getField(writerPage, 'Comment').fill('Two teams first?');
  await getButton(writerPage, 'Save comment').click();
  await expect(getCommentRows(readerPage)).toHaveText([/edited.*Two teams first\?/]);

  for (const name of ['Comment actions', 'Delete comment', 'Delete'])
    await getButton(writerPage, name).click();
  await expect(readerPage.getByText('No comments yet')).toBeVisible();
});

test('a link scrolls to a comment beyond the first page', async ({ openApp, alice, bob }) => {
  const { answer, comments } = await createLongThread(bob);
  const page = await openApp(alice, getCommentPath(answer.questionId, answer.id, comments[45].id));
  await expect(page.getByText('Remark 45.')).toBeInViewport();
});

test('my comment on a long thread comes into view after the last one', async ({
  openApp,
  alice,
  bob,
}) => {
  const { answer } = await createLongThread(bob);
  const page = await openApp(alice, getAnswerPath(answer.questionId, answer.id));
  await writeComment(page, 'The last word');
  await expect(page.getByText('Remark 59.')).toBeInViewport();
  await expect(getCommentRows(page).filter({ hasText: 'The last word' })).toBeInViewport();
});
