import { expect } from '@playwright/test';

const MAX_TAB_PRESSES = 40;

/** Presses Tab until `locator` has the focus. */
export async function tabToElement(locator) {
  await expect(locator).toBeVisible();
  for (let pressCount = 0; pressCount < MAX_TAB_PRESSES; pressCount++) {
    if (await locator.evaluate(element => element === document.activeElement)) return;
    await locator.page().keyboard.press('Tab');
  }
  throw new Error(`${locator} did not receive the focus within ${MAX_TAB_PRESSES} Tab presses`);
}

/** Tabs to the control, expects a visible focus ring on it, and presses `key`. */
export async function activateControl(locator, key = 'Enter') {
  await tabToElement(locator);
  await expect(locator).not.toHaveCSS('outline-style', 'none');
  await locator.page().keyboard.press(key);
}
