import { describe, expect, test } from '@jest/globals';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createFixture, postAnswer, postQuestion, renderApp } from '../support';
import { enterText, pressButton, pressControl } from '../support/userActions';

const EMPTY_MESSAGE = 'No questions yet. Ask your team something.';
const MILLISECONDS_PER_HOUR = 3_600_000;

describe('tabs', () => {
  test.each([
    ['Invited', ['Topic from Bob']],
    ['Mine', ['Topic from Alice']],
    ['Closed', ['Topic that has closed']],
  ])('%s lists its own questions', async (tab, expectedTitles) => {
    const { device, alice, bob } = createFixture();
    postQuestion(bob, { title: 'Topic from Bob' });
    postQuestion(alice, { title: 'Topic from Alice' });
    bob.closeQuestion(postQuestion(bob, { title: 'Topic that has closed' }).id);
    await renderApp(device);

    await pressControl('tab', tab);

    expect(screen.getAllByText(/^Topic/).map(text => text.props.children)).toEqual(expectedTitles);
  });

  test('an empty tab suggests asking', async () => {
    await renderApp(createFixture().device);
    expect(await screen.findByText(EMPTY_MESSAGE)).toBeVisible();
  });
});

describe('cards', () => {
  test('a named question shows its asker', async () => {
    const { device, bob } = createFixture();
    postQuestion(bob);
    await renderApp(device);
    expect(await screen.findByText(/Bob Baker/)).toBeVisible();
  });

  test('a right-to-left override in a name cannot reach the text around it', async () => {
    const { device, server } = createFixture();
    postQuestion(server.addMember('Mallory\u202E'));
    await renderApp(device);
    expect(await screen.findByText('\u2068Mallory\u2069')).toBeVisible();
  });

  test('a near closing date counts down', async () => {
    const { device, bob } = createFixture();
    postQuestion(bob, {
      closesAt: new Date(Date.now() + 5.5 * MILLISECONDS_PER_HOUR).toISOString(),
    });
    await renderApp(device);
    expect(await screen.findByText('Closes in 5 h')).toBeVisible();
  });

  test('a new question appears live with its unread badge', async () => {
    const { device, bob } = createFixture();
    await renderApp(device);

    await act(async () => postQuestion(bob, { title: 'Posted just now' }));

    expect(await screen.findByRole('button', { name: 'Posted just now' })).toHaveTextContent(/New/);
  });

  test('opening a question clears its badge', async () => {
    const { device, bob } = createFixture();
    const question = postQuestion(bob);
    await renderApp(device);

    await pressButton(question.title);
    await pressButton('Back');

    expect(await screen.findByRole('button', { name: question.title })).not.toHaveTextContent(
      /New/,
    );
  });

  test('returning to Home shows the answers posted meanwhile', async () => {
    const { device, alice, bob } = createFixture();
    const question = postQuestion(bob);
    alice.visitQuestion(question.id);
    await renderApp(device);

    await act(async () => fireEvent.press(screen.getByLabelText('Profile')));
    await act(async () => [postAnswer(bob, question), postAnswer(bob, question)]);
    await act(async () => fireEvent.press(screen.getByLabelText('Home')));

    expect(await screen.findByText('2 new')).toBeVisible();
    expect(screen.getByLabelText('2 answers')).toBeVisible();
  });
});

describe('search', () => {
  test('a title with markup and placeholders is found and shown as typed', async () => {
    const { device, bob } = createFixture();
    const { title } = postQuestion(bob, { title: "<img src=x> {{count}} $t(a) 100%_'" });
    const other = postQuestion(bob);
    await renderApp(device);

    await pressButton('Search questions');
    await enterText('Search questions', "100%_'");

    await waitFor(() => expect(screen.queryAllByText(other.title).length).toBe(0));
    expect(await screen.findByText(title)).toBeVisible();
  });

  test('no match is told apart from an empty tab', async () => {
    await renderApp(createFixture().device);
    await pressButton('Search questions');
    await enterText('Search questions', 'budget');
    expect(await screen.findByText('No matching questions')).toBeVisible();
  });

  test('text over the limit gets an error under the field', async () => {
    await renderApp(createFixture().device);
    await pressButton('Search questions');
    await enterText('Search questions', 'a'.repeat(201));
    expect(screen.getByRole('alert')).toHaveTextContent('Use at most 200 characters');
  });
});

describe('loading', () => {
  test('a skeleton shows until the first page arrives', async () => {
    const { device } = createFixture();
    device.network.holdReplies('listQuestions');
    await renderApp(device);
    expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeVisible();
  });

  test('a failed load can be retried', async () => {
    const { device, bob } = createFixture();
    const question = postQuestion(bob);
    const restoreRoute = device.network.failRoute('listQuestions');
    await renderApp(device);

    restoreRoute();
    await pressButton('Try again');

    expect(await screen.findByText(question.title)).toBeVisible();
  });

  test('pulling refreshes the counts', async () => {
    const { device, bob } = createFixture();
    const question = postQuestion(bob);
    await renderApp(device);
    await act(async () => postAnswer(bob, question));

    await act(async () => fireEvent(screen.getByText(question.title), 'refresh'));

    expect(await screen.findByLabelText('1 answer')).toBeVisible();
  });

  test('a failed refresh says so and keeps the cards', async () => {
    const { device, bob } = createFixture();
    const question = postQuestion(bob);
    await renderApp(device);
    device.network.failRoute('listQuestions');

    await act(async () => fireEvent(screen.getByText(question.title), 'refresh'));

    expect(await screen.findByText(/could not be refreshed/)).toBeVisible();
    expect(screen.getByText(question.title)).toBeVisible();
  });
});

test('after a reconnect, a covered Home refetches only on return', async () => {
  const { device, bob } = createFixture();
  postQuestion(bob, { title: 'First topic' });
  await renderApp(device);
  await pressButton(/First topic/);
  const requestCount = device.network.getRequests('listQuestions').length;

  await act(async () => device.realtime.dropConnection());
  postQuestion(bob, { title: 'Missed topic' });
  await act(async () => device.realtime.restoreConnection());
  expect(device.network.getRequests('listQuestions')).toHaveLength(requestCount);

  await pressButton('Back');
  expect(await screen.findByText('Missed topic')).toBeVisible();
});
