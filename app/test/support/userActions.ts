import { act, fireEvent, fireEventAsync, screen } from '@testing-library/react-native';

/** Does not wait for the handler, which may itself be waiting for a dialog. */
export const pressElement = element => act(async () => void fireEvent.press(element));

export async function pressControl(role, name, scope = screen) {
  await pressElement(await scope.findByRole(role, { name }));
}

export const pressButton = (name, scope) => pressControl('button', name, scope);

export async function enterText(label, text) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

export async function submitEmail(email) {
  await enterText('Work email', email);
  await pressButton('Continue with company SSO');
}

export async function signInWithPassword({ email, password }) {
  await submitEmail(email);
  await enterText('Password', password);
  await pressButton('Sign in');
}
