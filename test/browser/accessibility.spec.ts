import { getAnswerPath, getQuestionPath } from '@upwell/contract';
import {
  castVote,
  closeQuestion,
  postAnswer,
  postComment,
  postQuestion,
  postQuestionTo,
} from '@upwell/server/test-support/content';
import { expectAccessible } from './support/accessibility.js';
import { getButton, getField, getTab, getVisibleText } from './support/screens.js';
import { expect, test } from './support/test.js';

/** Waits for `text`, so that axe checks the loaded screen and not its skeleton. */
async function expectAccessibleScreen(page, text) {
  await expect(getVisibleText(page, text).first()).toBeVisible();
  await expectAccessible(page);
}

test.describe('axe finds no serious or critical violation', () => {
  test('on Sign-in and Set password', async ({ openApp, alice }) => {
    const page = await openApp(null);
    await getButton(page, 'Continue with company SSO').click();
    await expectAccessibleScreen(page, /required|valid email/);

    await getField(page, 'Work email').fill(alice.email);
    await getButton(page, 'Continue with company SSO').click();
    await expectAccessibleScreen(page, 'forgot your password?');

    await getVisibleText(page, 'forgot your password?').click();
    await expectAccessibleScreen(page, 'Choose a password');
  });

  test('on Home and Notifications', async ({ openApp, alice, bob }) => {
    const closesAt = new Date(Date.now() + 3_600_000).toISOString();
    await postQuestion(bob, { anonymous: true, closesAt });
    const { title } = await postQuestion(bob);
    const page = await openApp(alice);
    await expectAccessibleScreen(page, title);

    await getTab(page, 'Mine').click();
    await expectAccessibleScreen(page, 'No questions yet');

    await getTab(page, /^Notifications/).click();
    await expectAccessibleScreen(page, "You're invited to answer");
  });

  test('on Profile and Members', async ({ openApp, admin, alice }) => {
    const page = await openApp(admin, 'profile');
    await expectAccessibleScreen(page, 'Notifications are off');

    await getButton(page, /^Members/).click();
    await expectAccessibleScreen(page, alice.email);
  });

  test('on New Question', async ({ openApp, organization, alice, bob, carol }) => {
    await organization.addGroup('Board', [bob, carol]);
    const page = await openApp(alice, 'ask');
    await getField(page, 'Your question').fill('What should we stop doing?');
    await expectAccessibleScreen(page, 'Draft saved');

    await getButton(page, 'Continue').click();
    await getTab(page, 'Teams and people').click();
    await page.getByLabel('Search teams and people').fill('Bo');
    await expectAccessibleScreen(page, bob.email);

    await getButton(page, /^Choose people in/).click();
    await expectAccessibleScreen(page, carol.email);
  });

  test('on Question Detail, its menu and the invitee list', async ({ openApp, alice, bob }) => {
    const question = await postQuestionTo(alice, [bob]);
    await castVote(alice, await postAnswer(bob, question, 'Upvoted idea'), 1);
    await castVote(alice, await postAnswer(bob, question, 'Downvoted idea'), -1);
    await postAnswer(alice, question, 'Own idea');
    const page = await openApp(alice, getQuestionPath(question.id));
    await expectAccessibleScreen(page, 'Own idea');

    await getButton(page, 'Question actions').click();
    await expectAccessibleScreen(page, 'Close question');

    await getButton(page, 'Close question').click();
    await expectAccessibleScreen(page, 'Close this question?');

    await page.goto(`${getQuestionPath(question.id)}/invitees`);
    await expectAccessibleScreen(page, bob.email);
  });

  test('on Compose Answer and Quick vote', async ({ openApp, alice, bob }) => {
    const question = await postQuestion(bob, { anonymous: true });
    const answer = await postAnswer(bob, question);
    const page = await openApp(alice, `${getQuestionPath(question.id)}/compose`);
    await expectAccessibleScreen(page, 'Anonymous among');

    await page.goto(`${getQuestionPath(question.id)}/quick-vote`);
    await expectAccessibleScreen(page, answer.text);

    await getButton(page, 'Up').click();
    await expectAccessibleScreen(page, 'Thanks for voting');
  });

  test('on Answer Thread and Dashboard', async ({ openApp, alice, bob }) => {
    const question = await postQuestion(bob);
    const answer = await postAnswer(bob, question);
    await castVote(alice, answer);
    const comment = await postComment(alice, answer);
    const page = await openApp(alice, getAnswerPath(question.id, answer.id));
    await expectAccessibleScreen(page, comment.text);

    await closeQuestion(bob, question);
    await page.goto(`${getQuestionPath(question.id)}/results`);
    await expectAccessibleScreen(page, 'Top five answers');
  });
});
