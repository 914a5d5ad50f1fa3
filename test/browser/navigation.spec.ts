import { getQuestionPath } from '@upwell/contract';
import { postAnswer, postQuestion } from '@upwell/server/test-support/content';
import { CONNECTION_FAILURE } from './support/console-monitor.js';
import { getButton, getField, getQuestionCard, getTab, getVisibleText } from './support/screens.js';
import { expect, test } from './support/test.js';

const DETAILS = 'We meet too often.';

async function requestPasswordCode(page, email) {
  await getField(page, 'Work email').fill(email);
  await getButton(page, 'Continue with company SSO').click();
  await getButton(page, 'First time, or forgot your password?').click();
  await expect(getField(page, 'Code')).toBeVisible();
}

test('a link survives a reload and a first sign-in', async ({ openApp, server, alice, bob }) => {
  const question = await postQuestion(alice, { details: DETAILS });
  const page = await openApp(null, getQuestionPath(question.id));
  await expect(getField(page, 'Work email')).toBeVisible();
  await page.reload();

  await requestPasswordCode(page, bob.email);
  await server.waitForJobs();
  const mails = server.mails.filter(mail => mail.to === bob.email);
  const [code] = mails.flatMap(mail => mail.text.match(/(?<=\s)\d{8}\b/) ?? []);
  await getField(page, 'Code').fill(code);
  await getField(page, 'New password').fill('tidal maple lantern 42');
  await getButton(page, 'Save and sign in').click();

  await expect(getVisibleText(page, DETAILS)).toBeVisible();
});

test("the browser's back and forward buttons move between screens", async ({
  openApp,
  alice,
  bob,
}) => {
  const question = await postQuestion(alice, { details: DETAILS });
  const page = await openApp(bob);
  await getQuestionCard(page, question.title).click();
  await expect(page).toHaveURL(getQuestionPath(question.id));

  await page.goBack();
  await expect(getTab(page, 'Invited')).toBeVisible();
  await page.goForward();
  await expect(getVisibleText(page, DETAILS)).toBeVisible();
});

test("the browser's back button returns from Set password to Sign-in", async ({ openApp, bob }) => {
  const page = await openApp(null);
  await requestPasswordCode(page, bob.email);
  await page.goBack();
  await expect(getField(page, 'Work email')).toHaveValue(bob.email);
});

test('Back on a linked screen leads to Home', async ({ openApp, alice }) => {
  const question = await postQuestion(alice);
  const page = await openApp(alice, getQuestionPath(question.id));
  await getButton(page, 'Back').click();
  await expect(getTab(page, 'Invited')).toBeVisible();
  await expect(page).toHaveURL('/app/');
});

test('an unknown path opens Home', async ({ openApp, alice }) => {
  const page = await openApp(alice, 'no/such/screen');
  await expect(getTab(page, 'Invited')).toBeVisible();
});

test('signing out leaves no screen in the URL', async ({ openApp, alice }) => {
  const page = await openApp(alice, 'profile');
  await getButton(page, 'Sign out').click();
  await expect(getField(page, 'Work email')).toBeVisible();
  await expect(page).toHaveURL('/app/');
});

test('a screen whose download failed loads on a retry', async ({
  openApp,
  consoleMonitor,
  alice,
  bob,
}) => {
  consoleMonitor.allowMessages(CONNECTION_FAILURE);
  const question = await postQuestion(alice);
  const answer = await postAnswer(alice, question);
  const page = await openApp(bob);
  await expect(getTab(page, 'Invited')).toBeVisible();
  await page.route('**/QuickVoteScreen-*.js', route => route.abort(), { times: 1 });
  await page.goto(`${getQuestionPath(question.id)}/quick-vote`);

  await getButton(page, 'Try again').click();
  await expect(getVisibleText(page, answer.text)).toBeVisible();
});
