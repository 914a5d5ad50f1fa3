import { jest } from '@jest/globals';
import { act, render } from '@testing-library/react-native';
import { APP_SCHEME } from '@upwell/contract';
import { Linking } from 'react-native';
import { createApp } from '../../App';

/**
 * Renders the real app on a fake device, opened by a link to `path`, and lets its first requests
 * finish. `services` adds to the device's services, such as a `pushChannel`.
 *
 *     const { device, bob } = createFixture();
 *     const question = postQuestion(bob);
 *     await renderApp(device, { path: getQuestionPath(question.id) });
 *     await act(async () => postAnswer(bob, question));
 *
 * To restart the app, `unmount` it and render `device.createInstance()`.
 */
export async function renderApp(device, { path, services } = {}) {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(path ? `${APP_SCHEME}://${path}` : null);
  const App = createApp({ ...device.services, ...services });
  const view = render(<App />);
  await act(async () => {});
  return view;
}
