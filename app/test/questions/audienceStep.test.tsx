import { describe, expect, test } from '@jest/globals';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createFixture, postQuestionTo } from '../support';
import { enterText, pressButton, pressControl } from '../support/userActions';
import { chooseMember, listOwnQuestions, openAudienceStep, openPicker } from './interactions';

describe('the audience picker', () => {
  test("offers the member's own groups before any typing", async () => {
    const { device, server, alice, bob } = createFixture();
    server.addGroup('Support', [alice, bob]);
    server.addGroup('Finance', [bob]);

    await openPicker(device);

    expect(screen.getByRole('checkbox')).toHaveTextContent(/Support/);
  });

  test('restores a recent audience in one tap', async () => {
    const { device, alice, bob, carol } = createFixture();
    postQuestionTo(alice, [bob, carol]);
    await openPicker(device);

    await pressButton('Recently used');

    expect(await screen.findByRole('button', { name: 'Ask 2 people' })).toBeVisible();
  });

  test('counts a member of two groups once', async () => {
    const { device, server, bob, carol, dave } = createFixture();
    server.addGroup('Team North', [bob, carol]);
    server.addGroup('Team South', [carol, dave]);
    await openPicker(device);

    await enterText('Search teams and people', 'team');
    await pressControl('checkbox', 'Team North');
    await pressControl('checkbox', 'Team South');

    expect(await screen.findByRole('button', { name: 'Ask 3 people' })).toBeVisible();
  });

  test('leaves out a member who is unchecked in their group', async () => {
    const { device, server, alice, bob, carol } = createFixture();
    server.addGroup('Support', [alice, bob, carol]);
    await openPicker(device);

    await pressControl('checkbox', 'Support');
    await pressButton('Choose people in Support');
    await pressControl('checkbox', carol.email);
    await pressButton('Done');
    await pressButton('Ask 2 people');

    expect(new Set(listOwnQuestions(alice)[0].inviteeIds)).toEqual(new Set([alice.id, bob.id]));
  });

  test('removes a choice through its chip', async () => {
    const { device, bob, carol } = createFixture();
    await openPicker(device);
    await chooseMember(bob);
    await chooseMember(carol);

    await pressButton('Remove Bob Baker');

    expect(await screen.findByRole('button', { name: 'Ask 1 person' })).toBeVisible();
  });

  test('tells chosen namesakes apart by their address', async () => {
    const { device, server, bob } = createFixture();
    const namesake = server.addMember('Bob Baker', { email: 'robert@example.com' });
    await openPicker(device);

    await chooseMember(bob);
    await chooseMember(namesake);

    expect(screen.getByRole('button', { name: /^Remove .*robert@example\.com/ })).toBeVisible();
  });

  test('refuses an empty selection without a request', async () => {
    const { device } = createFixture();
    await openPicker(device);

    await pressButton('Ask');

    expect(screen.getByText('Invite at least one other person')).toBeVisible();
    expect(device.network.getRequests('createQuestion')).toEqual([]);
  });

  test('reports a chosen member who has left the organization', async () => {
    const { device, server, bob } = createFixture();
    await openPicker(device);
    await chooseMember(bob);
    server.database.members.delete(bob.id);

    await pressButton('Ask 1 person');

    expect(screen.getByText(/is not an active member/)).toBeVisible();
  });

  test('drops an outdated head count while the new one is slow', async () => {
    const { device, bob } = createFixture();
    await openPicker(device);
    await chooseMember(bob);
    device.network.holdReplies('countAudience');

    await pressControl('tab', 'Everyone');

    expect(await screen.findByRole('button', { name: 'Ask' })).toBeVisible();
  });
});

describe('the closing date', () => {
  /** Like the native dialog, `applyChoice` changes only its own part of the dialog's value. */
  async function confirmAndroidDialog(expectedMode, applyChoice) {
    const [{ mode, value, onValueChange }] = DateTimePickerAndroid.open.mock.lastCall;
    expect(mode).toBe(expectedMode);
    await act(async () => onValueChange({}, new Date(applyChoice(new Date(value)))));
  }

  async function pickDate(year, monthIndex, day, hour) {
    await pressControl('radio', 'Pick…');
    if (Platform.OS === 'ios') {
      const picker = screen.getByLabelText('Closing date and time');
      const date = new Date(year, monthIndex, day, hour);
      return act(async () => fireEvent(picker, 'valueChange', {}, date));
    }
    await pressButton('Closing date and time');
    await confirmAndroidDialog('date', date => date.setFullYear(year, monthIndex, day));
    await confirmAndroidDialog('time', date => date.setHours(hour, 0));
  }

  test("the native picker sets a date and time in the device's time zone", async () => {
    const { device, alice } = createFixture();
    await openAudienceStep(device);

    await pickDate(2099, 2, 29, 17);
    expect(screen.getByText('Sunday 29 March 2099, 17:00 your time')).toBeVisible();
    await pressButton('Ask 5 people');

    expect(listOwnQuestions(alice)[0].closesAt).toBe(new Date(2099, 2, 29, 17).toISOString());
  });

  test('a past date is refused without a request', async () => {
    const { device } = createFixture();
    await openAudienceStep(device);

    await pickDate(2020, 0, 1, 9);
    await pressButton('Ask 5 people');

    expect(screen.getByText('Choose a time in the future')).toBeVisible();
    expect(device.network.getRequests('createQuestion')).toEqual([]);
  });
});
