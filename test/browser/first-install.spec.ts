import { test } from './support/installation-test.js';
import { expectHeading, uploadMemberFile } from './support/portal.js';
import { askQuestion, getButton, getField, getQuestionCard, getTab } from './support/screens.js';
import { expect } from './support/test.js';

const PASSWORD = 'seven lanterns on a pier';
const TITLE = 'How can we answer tickets faster?';

async function signInForFirstTime(page, { mailbox }, email) {
  const findCode = () =>
    mailbox.mails
      .filter(mail => mail.to === email)
      .map(mail => mail.text)
      .join('\n')
      .match(/^\d{8}$/m)?.[0];

  await getField(page, 'Work email').fill(email);
  await getButton(page, 'Continue with company SSO').click();
  await page.getByText('First time, or forgot your password?').click();
  await expect.poll(findCode).toBeDefined();
  await getField(page, 'Code').fill(findCode());
  await getField(page, 'New password').fill(PASSWORD);
  await getButton(page, 'Save and sign in').click();
  await expect(getTab(page, 'Invited')).toBeVisible();
}

test("the production build goes from an empty database to a team's first question", async ({
  server,
  openApp,
}) => {
  await server.runAdminCommand(
    'create-org',
    '--name=Acme',
    '--domain=acme.example',
    '--admin=ana@acme.example',
  );

  await test.step('the admin sets a password and imports members', async () => {
    const page = await openApp(null);
    await signInForFirstTime(page, server, 'ana@acme.example');
    await page.goto('/admin');
    await getField(page, 'Work email').fill('ana@acme.example');
    await getButton(page, 'Continue').click();
    await getField(page, 'Password').fill(PASSWORD);
    await getButton(page, 'Sign in').click();
    await uploadMemberFile(page, [
      'Name;Email;Groups',
      'Zoë Müller;zoe@acme.example;Support|Design',
      'Li Wei;li@acme.example;Support',
      'Omar Haddad;omar@acme.example;Design',
    ]);
    await getButton(page, 'Import 3 members').click();
    await expectHeading(page, 'Import complete');
  });

  await test.step('an imported member asks their team', async () => {
    const page = await openApp(null);
    await signInForFirstTime(page, server, 'zoe@acme.example');
    await askQuestion(page, TITLE, { invitees: [{ displayName: 'Support' }] });
  });

  await test.step('exactly the team is invited', async () => {
    const page = await openApp(null);
    await signInForFirstTime(page, server, 'li@acme.example');
    await expect(getQuestionCard(page, TITLE)).toBeVisible();
    const listRecipients = () =>
      server.mailbox.mails
        .filter(mail => mail.text.includes(TITLE))
        .map(mail => mail.to)
        .sort();
    await expect.poll(listRecipients).toEqual(['li@acme.example', 'zoe@acme.example']);
  });
});
