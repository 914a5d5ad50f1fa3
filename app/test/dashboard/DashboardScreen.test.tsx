import { expect, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { getQuestionPath } from '@upwell/contract';
import {
  castVote,
  createFixture,
  postAnswer,
  postComment,
  postQuestion,
  renderApp,
} from '../support';
import { pressButton } from '../support/userActions';

const openDashboard = (device, question) =>
  renderApp(device, { path: `${getQuestionPath(question.id)}/results` });

async function openAnsweredQuestion() {
  const { device, alice, bob, carol, dave } = createFixture();
  const question = postQuestion(alice);
  const [worst, , best] = ['Worst', 'Unrated', 'Best'].map(text => postAnswer(bob, question, text));
  castVote(carol, best);
  castVote(dave, best);
  castVote(carol, worst, -1);
  castVote(dave, worst, -1);
  postComment(carol, best, 'I agree.');
  await openDashboard(device, question);
  return { bob, best };
}

test('shows the four totals', async () => {
  await openAnsweredQuestion();
  for (const label of ['Participants: 3', 'Answers: 3', 'Votes: 4', 'Comments: 1']) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
});

test('shows the participation rate', async () => {
  await openAnsweredQuestion();
  expect(screen.getByText('60% took part')).toBeOnTheScreen();
  expect(screen.getByText('3 of 5 invited')).toBeOnTheScreen();
});

test('gives each bar a text equivalent, best first', async () => {
  await openAnsweredQuestion();
  const labels = screen.getAllByLabelText(/^Score/).map(bar => bar.props.accessibilityLabel);
  expect(labels).toEqual(['Score 2: Best', 'Score 0: Unrated', 'Score -2: Worst']);
});

test("a bar opens its answer's thread", async () => {
  await openAnsweredQuestion();
  await pressButton('Score 2: Best');
  expect(await screen.findByText('I agree.')).toBeOnTheScreen();
});

test('a deleted answer leaves the chart and the totals live', async () => {
  const { bob, best } = await openAnsweredQuestion();
  await act(async () => bob.deleteAnswer(best.id));
  expect(await screen.findByLabelText('Votes: 2')).toBeOnTheScreen();
  expect(screen.queryByText('Best')).toBeNull();
});

test('an invitee sees the results only once the question closes', async () => {
  const { device, bob } = createFixture();
  const question = postQuestion(bob);
  await openDashboard(device, question);
  expect(screen.getByText('Results open when the question closes')).toBeOnTheScreen();
  await act(async () => bob.closeQuestion(question.id));
  expect(await screen.findByText('No answers to rank')).toBeOnTheScreen();
});

test('losing access removes the results', async () => {
  const { device, bob } = createFixture();
  const question = bob.closeQuestion(postQuestion(bob).id);
  await openDashboard(device, question);
  await act(async () => bob.deleteQuestion(question.id));
  expect(screen.getByText('You no longer have access to this question')).toBeOnTheScreen();
  expect(screen.queryByText('Top five answers')).toBeNull();
});

test('a failed load can be retried', async () => {
  const { device, alice } = createFixture();
  const restoreRoute = device.network.failRoute('getDashboard');
  await openDashboard(device, postQuestion(alice));
  restoreRoute();
  await pressButton('Try again');
  expect(await screen.findByText('0% took part')).toBeOnTheScreen();
});
