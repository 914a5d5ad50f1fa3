// Locators and steps that several specs share. They use roles and labels, as a screen reader does.
import { expect } from '@playwright/test';

/** `name` is the whole accessible name, or a pattern. */
export const getButton = (scope, name) => scope.getByRole('button', { name, exact: true });
export const getTab = (scope, name) => scope.getByRole('tab', { name, exact: true });
export const getField = (scope, name) => scope.getByRole('textbox', { name, exact: true });

/** Screens under the current one stay in the document, hidden. */
export const getVisibleText = (scope, text) => scope.getByText(text).filter({ visible: true });

export const getQuestionCard = (page, title) => page.getByRole('button', { name: title });
export const getAnswerCards = page => page.getByTestId('answer-card').filter({ visible: true });
export const getAnswerCard = (page, text) => getAnswerCards(page).filter({ hasText: text });

export async function submitPassword(page, email, password) {
  await getField(page, 'Work email').fill(email);
  await getButton(page, 'Continue with company SSO').click();
  await getField(page, 'Password').fill(password);
  await getButton(page, 'Sign in').click();
}

export async function signIn(page, email, password) {
  await submitPassword(page, email, password);
  await expect(getTab(page, 'Invited')).toBeVisible();
}

/** Starts on Home and ends on Question Detail. Without `invitees`, asks the whole organization. */
export async function askQuestion(page, title, { anonymous = false, invitees = [] } = {}) {
  await getButton(page, 'New question').click();
  await getField(page, 'Your question').fill(title);
  await page.getByRole('radio', { name: anonymous ? /^Anonymous/ : /^Named/ }).click();
  await getButton(page, 'Continue').click();
  if (invitees.length > 0) await getTab(page, 'Teams and people').click();
  for (const { displayName } of invitees) {
    await page.getByLabel('Search teams and people').fill(displayName);
    await page.getByRole('checkbox', { name: displayName }).click();
  }
  await getButton(page, /^Ask \d+/).click();
  await expect(getButton(page, 'Question actions')).toBeVisible();
}

/** Starts and ends on Question Detail. */
export async function writeAnswer(page, text) {
  await getButton(page, /^(Write an answer|Answer anonymously)$/).click();
  await getField(page, 'Answer').fill(text);
  await getButton(page, 'Post answer').click();
  await expect(getAnswerCard(page, text)).toBeVisible();
}

export async function expectScore(page, answerText, score) {
  await expect(getButton(getAnswerCard(page, answerText), /^Score/)).toHaveAccessibleName(
    new RegExp(`^Score ${score}:`),
  );
}

/** Compares screen positions, because a recycling list keeps its rows in any document order. */
export async function expectAnswerOrder(page, expectedTexts) {
  const readCardTexts = () =>
    getAnswerCards(page).evaluateAll(cards =>
      cards
        .sort((left, right) => left.getBoundingClientRect().top - right.getBoundingClientRect().top)
        .map(card => card.textContent),
    );
  await expect
    .poll(readCardTexts)
    .toEqual(expectedTexts.map(text => expect.stringContaining(text)));
}

/** `totals` maps the label of a Dashboard tile to its number. */
export async function expectTotals(page, totals) {
  for (const [label, total] of Object.entries(totals)) {
    await expect(page.getByRole('group', { name: `${label}:` })).toHaveAccessibleName(
      `${label}: ${total}`,
    );
  }
}

export const getCommentRows = page => page.getByTestId('comment-row').filter({ visible: true });

/** Starts and ends on Answer Thread. */
export async function writeComment(page, text) {
  await getField(page, 'Comment').fill(text);
  await getButton(page, 'Post comment').click();
  await expect(getField(page, 'Comment')).toHaveValue('');
}
