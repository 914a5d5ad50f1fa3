import { getQuestionPath } from '@upwell/contract';
import { listAll, postQuestion, postQuestionTo } from '@upwell/server/test-support/content';
import { expectAccessible } from './support/accessibility.js';
import { CONNECTION_FAILURE } from './support/console-monitor.js';
import {
  checkDirectoryEntry,
  chooseMenuItem,
  clickButton,
  completeWritingStep,
} from './support/question-form.js';
import { submitPassword } from './support/screens.js';
import { assignPassword } from './support/sessions.js';
import { expect, test } from './support/test.js';

const NO_ACCESS = 'You no longer have access to this question';

test.describe('reaching people', () => {
  test("the invitation mail's link opens the question after sign-in and a reload", async ({
    openApp,
    server,
    alice,
    bob,
  }) => {
    const password = await assignPassword(server, bob);
    const { title } = await postQuestionTo(alice, [bob]);
    await server.waitForJobs();
    const invitation = server.mails.find(mail => mail.to === bob.email);
    const [link] = invitation.text.match(/http\S+\/questions\/\S+/);

    const page = await openApp(null, link);
    await submitPassword(page, bob.email, password);
    await expect(page.getByRole('heading', { name: title })).toBeVisible();
    await page.reload();

    await expect(page.getByRole('heading', { name: title })).toBeVisible();
  });

  test('a copied link grants no access', async ({ openApp, alice, bob, carol, consoleMonitor }) => {
    consoleMonitor.allowMessages(/status of 403/);
    const question = await postQuestionTo(alice, [bob]);
    const permissions = ['clipboard-read', 'clipboard-write'];
    const page = await openApp(alice, getQuestionPath(question.id), { permissions });

    await chooseMenuItem(page, 'Copy link');
    await expect(page.getByText('Link copied')).toBeVisible();
    const link = await page.evaluate(() => navigator.clipboard.readText());

    expect(link).toBe(page.url());
    const carolPage = await openApp(carol, link);
    await expect(carolPage.getByText(NO_ACCESS)).toBeVisible();
  });
});

test.describe('afterwards', () => {
  test('an edit reaches a reader live, marked as edited', async ({ openApp, alice, bob }) => {
    const path = getQuestionPath((await postQuestion(alice)).id);
    const [page, bobPage] = await Promise.all([openApp(alice, path), openApp(bob, path)]);
    await expect(bobPage.getByText('5 invited')).toBeVisible();

    await chooseMenuItem(page, 'Edit question');
    await completeWritingStep(page, 'A clearer title');
    await clickButton(page, 'Save changes');

    await expect(bobPage.getByRole('heading', { name: 'A clearer title' })).toBeVisible();
    await expect(bobPage.getByText('edited')).toBeVisible();
  });

  test("after an edit, the browser's back button leads to Home", async ({ openApp, alice }) => {
    const { title } = await postQuestion(alice);
    const page = await openApp(alice);
    await page.getByRole('tab', { name: 'Mine' }).click();
    await page.getByRole('button', { name: title }).click();
    await chooseMenuItem(page, 'Edit question');
    await completeWritingStep(page, 'A clearer title');
    await clickButton(page, 'Save changes');
    await expect(page).toHaveURL(/\/questions\//);

    await page.goBack();

    await expect(page.getByRole('button', { name: 'A clearer title' })).toBeVisible();
  });

  test('a changed audience takes effect at once on open screens', async ({
    openApp,
    alice,
    bob,
    carol,
  }) => {
    const question = await postQuestionTo(alice, [bob]);
    const path = getQuestionPath(question.id);
    const [page, bobPage, carolPage] = await Promise.all([
      openApp(alice, path),
      openApp(bob, path),
      openApp(carol),
    ]);
    await expect(bobPage.getByRole('heading', { name: question.title })).toBeVisible();
    await expect(carolPage.getByText('No questions yet')).toBeVisible();

    await chooseMenuItem(page, 'Edit question');
    await clickButton(page, 'Continue');
    await clickButton(page, 'Remove Bob Baker');
    await checkDirectoryEntry(page, 'Carol');
    await clickButton(page, 'Save changes');

    await expect(bobPage.getByText(NO_ACCESS)).toBeVisible();
    await expect(carolPage.getByRole('button', { name: question.title })).toBeVisible();
  });

  test('the asker sees who is invited', async ({ openApp, alice, bob }) => {
    const page = await openApp(alice, getQuestionPath((await postQuestionTo(alice, [bob])).id));
    await chooseMenuItem(page, 'Who is invited');
    await expect(page.getByText(bob.email)).toBeVisible();
    await expectAccessible(page);
  });

  test('a closed question can be asked again', async ({ openApp, alice, bob }) => {
    const { id, title } = await postQuestionTo(alice, [bob]);
    const page = await openApp(alice, getQuestionPath(id));

    await chooseMenuItem(page, 'Close question');
    await clickButton(page, 'Close question');
    await expect(page.getByText('Question closed', { exact: true })).toBeVisible();
    await chooseMenuItem(page, 'Ask again');
    await clickButton(page, 'Continue');
    await clickButton(page, 'Ask 1 person');

    await expect(page.getByText('Question posted')).toBeVisible();
    expect(await listAll(alice, '/questions', { tab: 'mine' })).toMatchObject([
      { title, status: 'open' },
      { title, status: 'closed' },
    ]);
  });

  test('an answer queued as anonymous returns to the composer when the question goes named', async ({
    openApp,
    alice,
    bob,
    consoleMonitor,
  }) => {
    consoleMonitor.allowMessages(CONNECTION_FAILURE);
    consoleMonitor.allowMessages(/status of 409/);
    const answerText = 'My manager ignores our feedback.';
    const question = await postQuestion(alice, { anonymous: true });
    const path = getQuestionPath(question.id);
    const [alicePage, bobPage] = await Promise.all([openApp(alice, path), openApp(bob, path)]);

    await clickButton(bobPage, 'Answer anonymously');
    await bobPage.getByRole('textbox', { name: 'Answer' }).fill(answerText);
    await bobPage.context().setOffline(true);
    await clickButton(bobPage, 'Post answer');
    await expect(bobPage.getByText('Pending')).toBeVisible();

    await chooseMenuItem(alicePage, 'Edit question');
    await alicePage.getByRole('radio', { name: 'Named' }).check();
    await clickButton(alicePage, 'Continue');
    await clickButton(alicePage, 'Save changes');
    await clickButton(alicePage, 'Make it named');
    await expect(alicePage.getByText('Changes saved')).toBeVisible();

    await bobPage.context().setOffline(false);
    await bobPage.getByRole('button', { name: 'Your answer was not posted' }).click();

    await expect(bobPage.getByText('This question is no longer anonymous')).toBeVisible();
    await expect(bobPage.getByRole('textbox', { name: 'Answer' })).toHaveValue(answerText);
    expect(await listAll(alice, `/questions/${question.id}/answers`)).toEqual([]);
  });
});
