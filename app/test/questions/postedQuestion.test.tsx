import { describe, expect, jest, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { Share } from 'react-native';
import { createFixture, postAnswer, postQuestion, postQuestionTo, renderApp } from '../support';
import { enterText, pressButton, pressControl } from '../support/userActions';
import { chooseMember, listOwnQuestions, openEditForm, openForm, openMenu } from './interactions';

const ASKER_ACTIONS = ['Who is invited', 'Edit question', 'Close question', 'Delete question'];

const listAskerActions = () => ASKER_ACTIONS.filter(name => screen.queryByRole('button', { name }));

async function saveChanges() {
  await pressButton('Continue');
  await pressButton('Save changes');
}

describe('the menu', () => {
  test("offers an invitee none of the asker's actions", async () => {
    const { device, bob } = createFixture();
    await openMenu(device, postQuestion(bob));
    expect(listAskerActions()).toEqual([]);
  });

  test('offers neither Edit nor Close on a closed question', async () => {
    const { device, alice } = createFixture();
    await openMenu(device, alice.closeQuestion(postQuestion(alice).id));
    expect(listAskerActions()).toEqual(['Who is invited', 'Delete question']);
  });

  test('shares the web link and the app link, without the title', async () => {
    const { device, bob } = createFixture();
    const question = postQuestion(bob);
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    await openMenu(device, question);

    await pressButton('Share link');

    const path = `questions/${question.id}`;
    expect(share).toHaveBeenCalledWith({
      message: `https://upwell.example.com/app/${path}\n\nOpen in the Upwell app: com.upwell.app://${path}`,
    });
  });

  test.each([
    ['Close question', 'closed'],
    ['Cancel', 'open'],
  ])('Close, then "%s", leaves the question %s', async (choice, expectedStatus) => {
    const { device, alice } = createFixture();
    const question = postQuestion(alice);
    await openMenu(device, question);

    await pressButton('Close question');
    await pressButton(choice);

    expect(alice.getQuestion(question.id).status).toBe(expectedStatus);
  });

  test('a confirmed Delete removes the question and returns to Home', async () => {
    const { device, alice } = createFixture();
    await openMenu(device, postQuestion(alice));

    await pressButton('Delete question');
    await pressButton('Delete');

    expect(await screen.findByRole('heading', { name: 'Questions' })).toBeVisible();
    expect(listOwnQuestions(alice)).toEqual([]);
  });

  test('Delete says that it needs a connection', async () => {
    const { device, alice } = createFixture();
    await openMenu(device, postQuestion(alice));
    await act(() => device.setOffline(true));

    await pressButton('Delete question');
    await pressButton('Delete');

    expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();
  });

  test('"Who is invited" marks the members left out of a group', async () => {
    const { device, server, alice, bob, carol } = createFixture();
    const groupIds = [server.addGroup('Support', [bob, carol]).id];
    await openMenu(device, postQuestionTo(alice, [], { groupIds, excludedIds: [carol.id] }));

    await pressButton('Who is invited');
    await pressButton('Support');

    expect(screen.getByLabelText('Support')).toHaveTextContent(
      /carol\.chen@example\.comNot invited/,
    );
    expect(screen.getAllByText('Not invited')).toHaveLength(1);
  });
});

describe('Ask again', () => {
  test('posts a second question with the same text and audience', async () => {
    const { device, alice, bob } = createFixture();
    const question = postQuestionTo(alice, [bob], { details: 'Every quarter.' });
    await openMenu(device, alice.closeQuestion(question.id));

    await pressButton('Ask again');
    await pressButton('Continue');
    await pressButton('Ask 1 person');

    const content = { title: question.title, details: 'Every quarter.', inviteeIds: [bob.id] };
    expect(listOwnQuestions(alice)).toMatchObject([content, content]);
  });

  test("does not widen a colleague's private question to everyone", async () => {
    const { device, alice, bob } = createFixture();
    await openMenu(device, postQuestionTo(bob, [alice]));

    await pressButton('Ask again');
    await pressButton('Continue');

    expect(screen.getByText('Nobody chosen yet')).toBeVisible();
  });

  test('overwrites a draft only after a confirmation', async () => {
    const { device, bob } = createFixture();
    const question = postQuestion(bob);
    await openForm(device);
    await enterText('Your question', 'My unfinished thought');
    await pressButton('Close');
    await pressButton(question.title);
    await pressButton('Question actions');

    await pressButton('Ask again');
    await pressButton('Keep draft');

    await pressButton('Back');
    await pressButton('New question');
    expect(screen.getByDisplayValue('My unfinished thought')).toBeVisible();
  });
});

describe('editing', () => {
  test('saving returns to the question, marked as edited', async () => {
    const { device, alice } = createFixture();
    await openEditForm(device, postQuestion(alice));

    await enterText('Your question', 'A clearer title');
    await saveChanges();

    expect(await screen.findByRole('heading', { name: 'A clearer title' })).toBeVisible();
    expect(screen.getByText(/edited/)).toBeVisible();
  });

  test('saving does not revert a change made on another device', async () => {
    const { device, alice } = createFixture();
    const { id } = postQuestion(alice);
    await openEditForm(device, { id });
    await enterText('Your question', 'From the phone');
    await act(async () => alice.updateQuestion(id, { details: 'From the laptop' }));

    await saveChanges();

    expect(alice.getQuestion(id)).toMatchObject({
      title: 'From the phone',
      details: 'From the laptop',
    });
  });

  test('the audience can be narrowed from everyone to one person', async () => {
    const { device, alice, bob } = createFixture();
    await openEditForm(device, postQuestion(alice));

    await pressButton('Continue');
    await pressControl('tab', 'Teams and people');
    await chooseMember(bob);
    await pressButton('Save changes');

    expect(await screen.findByText('1 invited')).toBeVisible();
  });

  test.each([
    ['Named', false, /will see that you asked/],
    ['Anonymous', true, /have already seen your name/],
  ])('changing to %s explains its effect first', async (choice, anonymous, expectedWarning) => {
    const { device, alice } = createFixture();
    const question = postQuestion(alice, { anonymous: !anonymous });
    await openEditForm(device, question);

    await pressControl('radio', choice);
    await saveChanges();
    expect(screen.getByText(expectedWarning)).toBeVisible();
    expect(device.network.getRequests('updateQuestion')).toEqual([]);
    await pressButton(/^Make it/);

    expect(alice.getQuestion(question.id).anonymous).toBe(anonymous);
  });

  test('the first answer locks anonymity, even in an open form, which says why', async () => {
    const { device, alice, bob } = createFixture();
    const question = postQuestion(alice, { anonymous: true });
    await openEditForm(device, question);
    await pressControl('radio', 'Named');

    await act(async () => postAnswer(bob, question));

    expect(screen.getByRole('radio', { name: 'Anonymous', checked: true })).toBeDisabled();
    expect(screen.getByText(/locked because someone has already answered/)).toBeVisible();
  });

  test('an anonymous answer locks the audience, and the form says why', async () => {
    const { device, alice, bob } = createFixture();
    const question = postQuestionTo(alice, [bob], { anonymous: true });
    postAnswer(bob, question);
    await openEditForm(device, question);

    await pressButton('Continue');

    expect(screen.getByText(/Adding or removing people could reveal who/)).toBeVisible();
    expect(screen.queryByRole('tab', { name: 'Everyone' })).toBeNull();
  });

  test('a question that closes during the edit keeps the typed text', async () => {
    const { device, alice } = createFixture();
    const question = postQuestion(alice);
    await openEditForm(device, question);
    await enterText('Details', 'More context');

    await act(async () => alice.closeQuestion(question.id));

    expect(screen.getByText(/can no longer be edited/)).toBeVisible();
    expect(screen.getByDisplayValue('More context')).toBeVisible();
  });

  test("a link to the form of a colleague's question is refused", async () => {
    const { device, bob } = createFixture();
    await renderApp(device, { path: `ask/${postQuestion(bob).id}` });
    expect(await screen.findByText('Only the author can do this')).toBeVisible();
  });
});
