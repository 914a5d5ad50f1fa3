import { getQuestionPath } from '@upwell/contract';
import { SessionsService } from '@upwell/server';
import { listAll, postQuestion, postQuestionTo } from '@upwell/server/test-support/content';
import { startTestServer } from '@upwell/server/test-support/test-server';
import { expectAccessible } from './support/accessibility.js';
import { CONNECTION_FAILURE } from './support/console-monitor.js';
import {
  checkDirectoryEntry,
  clickButton,
  completeWritingStep,
  getTitleField,
} from './support/question-form.js';
import { submitPassword } from './support/screens.js';
import { assignPassword } from './support/sessions.js';
import { expect, test } from './support/test.js';
import { WEB_EXPORT_DIRECTORY } from './support/web-export.js';

const TITLE = 'What slows down our releases?';

const listOwnQuestions = member => listAll(member, '/questions', { tab: 'mine' });
const getQuestionHeading = page => page.getByRole('heading', { name: TITLE });

test.describe('writing', () => {
  test('the whole draft survives a reload', async ({ openApp, alice }) => {
    const page = await openApp(alice, 'ask');
    await page.getByRole('radio', { name: 'Anonymous' }).check();
    await completeWritingStep(page, TITLE);
    await page.getByRole('tab', { name: 'Teams and people' }).click();
    await checkDirectoryEntry(page, 'Bob');
    await page.getByRole('radio', { name: '1 week' }).check();

    await page.reload();

    await expect(page.getByText('Anonymous · 1 person · closes in 1 week')).toBeVisible();
    await clickButton(page, 'Back');
    await expect(getTitleField(page)).toHaveValue(TITLE);
  });

  test('the draft survives an expired sign-in', async ({
    openApp,
    server,
    alice,
    consoleMonitor,
  }) => {
    consoleMonitor.allowMessages(/status of 401/);
    const password = await assignPassword(server, alice);
    const page = await openApp(alice, 'ask');
    await completeWritingStep(page, TITLE);
    await expect(page.getByRole('button', { name: 'Ask 5 people' })).toBeVisible();

    await server.app.get(SessionsService).endMemberSessions(alice.id);
    await submitPassword(page, alice.email, password);
    await clickButton(page, 'Back');

    await expect(getTitleField(page)).toHaveValue(TITLE);
  });

  test('only similar questions that the member may see are offered', async ({
    openApp,
    alice,
    bob,
    carol,
  }) => {
    await postQuestion(bob, { title: TITLE });
    await postQuestionTo(bob, [carol], { title: 'What slows down our secret releases?' });
    const page = await openApp(alice, 'ask');

    await getTitleField(page).fill('What slows down releases?');

    await expect(page.getByRole('button', { name: 'Already open' })).toContainText(TITLE);
    await expectAccessible(page);
  });

  test('a retry after a lost reply makes one question', async ({
    openApp,
    alice,
    consoleMonitor,
  }) => {
    consoleMonitor.allowMessages(CONNECTION_FAILURE);
    const page = await openApp(alice, 'ask');
    await completeWritingStep(page, TITLE);
    await page.getByRole('radio', { name: '1 day' }).check();
    async function dropReply(route) {
      await route.fetch();
      await route.abort('timedout');
    }
    await page.route('**/questions', dropReply, { times: 1 });

    await clickButton(page, 'Ask 5 people');
    await expect(page.getByText('Your draft is saved')).toBeVisible();
    await clickButton(page, 'Ask 5 people');

    await expect(getQuestionHeading(page)).toBeVisible();
    expect(await listOwnQuestions(alice)).toHaveLength(1);
  });
});

test.describe('audience', () => {
  test('groups and people are mixed, counted once, and partly left out', async ({
    openApp,
    organization,
    alice,
    bob,
    carol,
    dave,
  }) => {
    const zoe = await organization.addMember('Zoë Müller');
    await organization.addGroup('Support', [bob, carol]);
    await organization.addGroup('Design', [carol, dave]);
    const page = await openApp(alice, 'ask');
    await completeWritingStep(page, TITLE);
    await page.getByRole('tab', { name: 'Teams and people' }).click();

    await checkDirectoryEntry(page, 'MULL', 'Zoë Müller');
    await checkDirectoryEntry(page, 'Support');
    await checkDirectoryEntry(page, 'Design');
    await expect(page.getByRole('button', { name: 'Ask 4 people' })).toBeVisible();
    await expectAccessible(page);
    await clickButton(page, 'Choose people in Design');
    await page.getByRole('checkbox', { name: 'Dave Diaz' }).uncheck();
    await expectAccessible(page);
    await clickButton(page, 'Done');
    await clickButton(page, 'Ask 3 people');

    await expect(getQuestionHeading(page)).toBeVisible();
    const [{ id }] = await listOwnQuestions(alice);
    const { body: question } = await alice.get(`/questions/${id}`);
    expect(new Set(question.inviteeIds)).toEqual(new Set([zoe.id, bob.id, carol.id]));
  });
});

test.describe('closing date', () => {
  const NOW = new Date('2027-03-20T12:00:00Z');
  const testInMarch = test.extend({
    // eslint-disable-next-line no-empty-pattern -- Playwright reads the dependencies from this pattern.
    async server({}, provide) {
      const server = await startTestServer({ webAppDirectory: WEB_EXPORT_DIRECTORY });
      server.clock.advance(NOW - Date.now());
      await provide(server);
      await server.stop();
    },
    openInTimeZone: ({ openApp }, provide) =>
      provide(async (member, path, timezoneId) => {
        const page = await openApp(member, 'about:blank', { timezoneId });
        await page.clock.setSystemTime(NOW);
        await page.goto(path);
        return page;
      }),
  });

  testInMarch(
    "a date after a daylight saving change is shown in each reader's time zone",
    async ({ openInTimeZone, alice, bob }) => {
      const page = await openInTimeZone(alice, 'ask', 'Europe/Berlin');
      await completeWritingStep(page, TITLE);

      await page.getByRole('radio', { name: 'Pick…' }).check();
      await page.getByLabel('Closing date and time').fill('2027-03-29T17:00');
      await expect(page.getByText('Monday 29 March, 17:00 your time')).toBeVisible();
      await clickButton(page, 'Ask 5 people');

      await expect(page.getByText('Closes Monday 29 March, 17:00')).toBeVisible();
      const [question] = await listOwnQuestions(alice);
      expect(question.closesAt).toBe('2027-03-29T15:00:00.000Z');
      const bobPage = await openInTimeZone(bob, getQuestionPath(question.id), 'America/New_York');
      await expect(bobPage.getByText('Closes Monday 29 March, 11:00')).toBeVisible();
    },
  );

  test('a date can be typed segment by segment', async ({ openApp, alice }) => {
    const page = await openApp(alice, 'ask/audience');
    await page.getByRole('radio', { name: 'Pick…' }).check();
    const dateField = page.getByLabel('Closing date and time');

    await dateField.pressSequentially('03092099');

    await expect(dateField).toHaveValue(/^2099-03-09T\d\d:00$/);
  });

  test('an incomplete date is refused, not posted as no date', async ({ openApp, alice }) => {
    const page = await openApp(alice, 'ask');
    await completeWritingStep(page, TITLE);
    await page.getByRole('radio', { name: 'Pick…' }).check();

    await page.getByLabel('Closing date and time').press('Backspace');
    await clickButton(page, 'Ask 5 people');

    await expect(page.getByText('Check the closing date')).toBeVisible();
    expect(await listOwnQuestions(alice)).toEqual([]);
  });
});

test.describe("the browser's back button", () => {
  test('returns from step 2 to step 1, and then to Home', async ({ openApp, alice }) => {
    const page = await openApp(alice);
    await clickButton(page, 'New question');
    await completeWritingStep(page, TITLE);
    await expect(page).toHaveURL(/\/ask\/audience$/);

    await page.goBack();
    await expect(getTitleField(page)).toHaveValue(TITLE);
    await page.goBack();
    await expect(page.getByRole('heading', { name: 'Questions' })).toBeVisible();
  });

  test('returns from a posted question to Home, not to the form', async ({ openApp, alice }) => {
    const page = await openApp(alice);
    await clickButton(page, 'New question');
    await completeWritingStep(page, TITLE);
    await clickButton(page, 'Ask 5 people');
    await expect(page).toHaveURL(/\/questions\//);

    await page.goBack();

    await expect(page.getByRole('heading', { name: 'Questions' })).toBeVisible();
  });
});
