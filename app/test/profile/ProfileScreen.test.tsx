import { describe, expect, jest, test } from '@jest/globals';
import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { getQuestionPath } from '@upwell/contract';
import { openBrowserAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import { createFakePushChannel } from '../stand-ins/fakePushChannel';
import { createFakeDevice, createFixture, postQuestion, renderApp } from '../support';
import { enterText, pressButton } from '../support/userActions';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));

const SWITCH_VALUE_PROP = Platform.select({ ios: 'value', android: 'on' });

const switchOff = name => fireEventAsync(screen.getByLabelText(name), 'valueChange', false);

async function openProfile(permission) {
  const fixture = createFixture();
  const pushChannel = permission && createFakePushChannel(fixture.device, permission);
  await renderApp(fixture.device, { path: 'profile', services: { pushChannel } });
  return { ...fixture, pushChannel };
}

async function openProfileWithDraft(text) {
  const fixture = createFixture();
  const question = postQuestion(fixture.bob);
  await renderApp(fixture.device, { path: `${getQuestionPath(question.id)}/compose` });
  await enterText('Answer', text);
  await pressButton('Close');
  await fireEventAsync.press(screen.getByLabelText('Profile'));
  return { ...fixture, question };
}

describe('Profile', () => {
  test("shows the member's name and organization", async () => {
    const { alice } = await openProfile();
    expect(screen.getByText('Alice Archer')).toBeOnTheScreen();
    expect(screen.getByText(alice.getProfile().organization.name)).toBeOnTheScreen();
  });

  test.each([
    ['Alerts', { pushOptIn: false, emailOptIn: true }],
    ['Email', { pushOptIn: true, emailOptIn: false }],
  ])('the %s toggle is saved', async (name, expected) => {
    const { alice } = await openProfile('granted');
    await switchOff(name);
    expect(alice.getProfile()).toMatchObject(expected);
  });

  test('a toggle that fails to save is restored with a message', async () => {
    const { device } = await openProfile();
    device.network.failRoute('updateProfile');
    await switchOff('Email');
    expect(screen.getByLabelText('Email')).toHaveProp(SWITCH_VALUE_PROP, true);
    expect(screen.getByRole('alert')).toHaveTextContent(/Something went wrong/);
  });

  test.each([
    ['the permission is denied', 'denied'],
    ['there is no push channel', undefined],
  ])('"Notifications are off" replaces the alerts toggle when %s', async (_, permission) => {
    await openProfile(permission);
    expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Alerts')).toBeNull();
  });

  test('a permission granted in the background applies on return', async () => {
    const { device, pushChannel } = await openProfile('denied');
    pushChannel.permission = 'granted';
    await act(async () => device.returnFromBackground());
    expect(screen.getByLabelText('Alerts')).toBeOnTheScreen();
  });

  test("Help opens the server's help pages", async () => {
    await openProfile();
    await pressButton('Help');
    expect(openBrowserAsync).toHaveBeenCalledWith(
      'https://upwell.example.com/help',
      expect.anything(),
    );
  });

  test('Sign out returns to Sign-in', async () => {
    await openProfile();
    await pressButton('Sign out');
    expect(await screen.findByLabelText('Work email')).toBeOnTheScreen();
  });

  test('a draft stays readable after its question is deleted', async () => {
    const { bob, question } = await openProfileWithDraft('An unfinished thought');
    await act(async () => bob.deleteQuestion(question.id));
    await pressButton('Not posted');
    expect(await screen.findByText('An unfinished thought')).toBeOnTheScreen();
  });

  test('Sign out warns first when a draft is unsent', async () => {
    const { device } = await openProfileWithDraft('An unfinished thought');
    await pressButton('Sign out');
    expect(screen.getByText('Sign out and lose unsent work?')).toBeOnTheScreen();
    expect(device.network.getRequests('signOut')).toEqual([]);
  });
});

describe('Members', () => {
  test('an admin sees the members and their roles', async () => {
    const { server, admin } = createFixture();
    await renderApp(createFakeDevice(server, admin), { path: 'profile' });
    await pressButton('Members');
    expect(await screen.findByText('Bob Baker')).toBeOnTheScreen();
    expect(screen.getAllByText('Member')).toHaveLength(4);
    expect(screen.getAllByText('Admin')).toHaveLength(1);
  });

  test('a member has no link to it', async () => {
    await openProfile();
    expect(screen.queryByRole('button', { name: 'Members' })).toBeNull();
  });

  test('a member who opens its link is refused', async () => {
    await renderApp(createFixture().device, { path: 'members' });
    expect(await screen.findByText('Only admins can see this')).toBeOnTheScreen();
  });

  test('a failed load can be retried', async () => {
    const { server, admin } = createFixture();
    const device = createFakeDevice(server, admin);
    const restoreRoute = device.network.failRoute('listMembers');
    await renderApp(device, { path: 'members' });
    restoreRoute();
    await pressButton('Try again');
    expect(await screen.findByText('Bob Baker')).toBeOnTheScreen();
  });
});
