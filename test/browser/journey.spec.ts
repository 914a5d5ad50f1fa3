import { BLUEBIRD, SAMPLE_PASSWORD } from '@upwell/dev/sample-data/organizations';
import { seedOrganization } from '@upwell/dev/sample-data/seed-organization';
import { startTestServer } from '@upwell/server/test-support/test-server';
import { CONNECTION_FAILURE } from './support/console-monitor.js';
import { test } from './support/installation-test.js';
import {
  askQuestion,
  expectAnswerOrder,
  expectScore,
  getAnswerCard,
  getButton,
  getQuestionCard,
  signIn,
  writeAnswer,
} from './support/screens.js';

const TITLE = 'How should we welcome new colleagues?';
const BEST_ANSWER = 'Give each of them a buddy.';
const OTHER_ANSWER = 'Send them the handbook.';

test.beforeEach(async ({ server }) => {
  const seedingServer = await startTestServer({ databaseUrl: server.databaseUrl });
  await seedOrganization(seedingServer.app, BLUEBIRD);
  await seedingServer.stop();
});

async function expectRanking(page, bestScore, otherScore) {
  await expectScore(page, BEST_ANSWER, bestScore);
  await expectScore(page, OTHER_ANSWER, otherScore);
  await expectAnswerOrder(page, [BEST_ANSWER, OTHER_ANSWER]);
}

test('the best answer rises on three screens, and survives a server restart', async ({
  openApp,
  server,
  consoleMonitor,
}) => {
  test.slow();
  async function openAndSignIn({ email }) {
    const page = await openApp(null);
    await signIn(page, email, SAMPLE_PASSWORD);
    return page;
  }
  const pages = await Promise.all(BLUEBIRD.logins.map(openAndSignIn));
  const [noraPage, benPage, adaPage] = pages;

  await test.step('one member asks the organization, and two answer', async () => {
    await askQuestion(noraPage, TITLE);
    await getQuestionCard(benPage, TITLE).click();
    await writeAnswer(benPage, BEST_ANSWER);
    await getQuestionCard(adaPage, TITLE).click();
    await writeAnswer(adaPage, OTHER_ANSWER);
    await expectAnswerOrder(noraPage, [OTHER_ANSWER, BEST_ANSWER]);
  });

  await test.step('votes lift the older answer on every screen, without a reload', async () => {
    for (const page of [noraPage, adaPage]) {
      await getButton(getAnswerCard(page, BEST_ANSWER), 'Upvote').tap();
    }
    for (const page of pages) await expectRanking(page, 2, 0);
  });

  await test.step('after a restart, a device with no cache shows the same ranking', async () => {
    consoleMonitor.allowMessages(CONNECTION_FAILURE);
    await server.restart();
    const newPage = await openAndSignIn(BLUEBIRD.logins[1]);
    await getQuestionCard(newPage, TITLE).click();
    await expectRanking(newPage, 2, 0);
  });

  await test.step('the open screens are live again', async () => {
    await getButton(getAnswerCard(benPage, OTHER_ANSWER), 'Upvote').tap();
    for (const page of pages) await expectRanking(page, 2, 1);
  });
});
