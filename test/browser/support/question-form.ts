// Steps of the question form and the question's menu.
import { getButton, getField } from './screens.js';

export const clickButton = (page, name) => getButton(page, name).click();

export const getTitleField = page => getField(page, 'Your question');

export async function completeWritingStep(page, title) {
  await getTitleField(page).fill(title);
  await clickButton(page, 'Continue');
}

export async function checkDirectoryEntry(page, searchText, name = searchText) {
  await page.getByRole('searchbox', { name: 'Search teams and people' }).fill(searchText);
  await page.getByRole('checkbox', { name }).check();
}

export async function chooseMenuItem(page, name) {
  await clickButton(page, 'Question actions');
  // The name of an item continues with its description.
  await clickButton(page, new RegExp(`^${name}`));
}
