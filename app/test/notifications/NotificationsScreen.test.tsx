import { describe, expect, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { createFakePushChannel } from '../stand-ins/fakePushChannel';
import {
  castVote,
  createFixture,
  postAnswer,
  postComment,
  postQuestion,
  renderApp,
} from '../support';
import { pressButton } from '../support/userActions';

const openNotifications = device => renderApp(device, { path: 'notifications' });

describe('the list', () => {
  test('says what will appear while it is empty', async () => {
    await openNotifications(createFixture().device);
    expect(await screen.findByText('No notifications yet')).toBeOnTheScreen();
  });

  test('receives an invitation live, with its title as typed', async () => {
    const { device, bob } = createFixture();
    const title = "<img src=x> {{count}} $t(a) 100%_'";
    await openNotifications(device);
    await act(async () => postQuestion(bob, { title }));
    expect(await screen.findByText(title)).toBeOnTheScreen();
  });

  test('shows several votes as one row', async () => {
    const { device, alice, bob, carol, dave } = createFixture();
    const answer = postAnswer(alice, postQuestion(alice));
    await openNotifications(device);
    await act(async () => [bob, carol, dave].forEach(voter => castVote(voter, answer)));
    expect(await screen.findByText(/on your answer/)).toHaveTextContent(
      '3 new votes on your answer',
    );
  });

  test('opens the thread of a comment', async () => {
    const { device, alice, bob } = createFixture();
    postComment(bob, postAnswer(alice, postQuestion(alice)), 'Who writes the agenda?');
    await openNotifications(device);
    await pressButton(/New comment on your answer/);
    expect(await screen.findByText('Who writes the agenda?')).toBeOnTheScreen();
  });

  test('opens the results of a closed question', async () => {
    const { device, bob } = createFixture();
    bob.closeQuestion(postQuestion(bob).id);
    await openNotifications(device);
    await pressButton(/Question closed/);
    expect(await screen.findByText('Top five answers')).toBeOnTheScreen();
  });

  test('says so when the related question is gone', async () => {
    const { device, bob } = createFixture();
    postQuestion(bob);
    await openNotifications(device);
    device.network.isForbidden = true;
    await pressButton(/You're invited/);
    expect(await screen.findByText('You no longer have access to this question')).toBeOnTheScreen();
  });

  test('stays readable offline', async () => {
    const { device, bob } = createFixture();
    const question = postQuestion(bob);
    await openNotifications(device);
    await act(() => device.setOffline(true));
    expect(await screen.findByText("You're offline")).toBeOnTheScreen();
    expect(screen.getByText(question.title)).toBeOnTheScreen();
  });
});

describe('the tab badge', () => {
  test('rises while another tab is open', async () => {
    const { device, bob } = createFixture();
    await renderApp(device, { path: 'profile' });
    await act(async () => postQuestion(bob));
    expect(await screen.findByLabelText('Notifications, 1 unread')).toBeOnTheScreen();
  });

  test('drops by one when a notification is opened', async () => {
    const { device, bob } = createFixture();
    bob.closeQuestion(postQuestion(bob).id);
    await openNotifications(device);
    await pressButton(/Question closed/);
    await pressButton('Back');
    expect(await screen.findByLabelText('Notifications, 1 unread')).toBeOnTheScreen();
  });

  test('clears with "Mark all read"', async () => {
    const { device, alice, bob } = createFixture();
    postQuestion(bob);
    await openNotifications(device);
    await pressButton('Mark all read');
    expect(screen.queryByLabelText(/unread/i)).toBeNull();
    expect(alice.listNotifications({}).unreadCount).toBe(0);
  });
});

describe('an alert', () => {
  async function receiveInvitation({ permission = 'granted', pushOptIn = true } = {}) {
    const { device, alice, bob } = createFixture();
    alice.updateProfile({ pushOptIn });
    const pushChannel = createFakePushChannel(device, permission);
    await renderApp(device, { path: 'profile', services: { pushChannel } });
    await act(async () => postQuestion(bob, { details: 'We meet too often.' }));
  }

  test('opens its question', async () => {
    await receiveInvitation();
    await pressButton('Open');
    expect(await screen.findByText('We meet too often.')).toBeOnTheScreen();
  });

  test.each([{ pushOptIn: false }, { permission: 'denied' }])(
    'is not shown with %j',
    async options => {
      await receiveInvitation(options);
      expect(screen.getByLabelText('Notifications, 1 unread')).toBeOnTheScreen();
      expect(screen.queryByRole('alert')).toBeNull();
    },
  );
});
