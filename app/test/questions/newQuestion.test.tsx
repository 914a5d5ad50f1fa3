import { describe, expect, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { createFixture, postQuestion, renderApp } from '../support';
import { enterText, pressButton, pressControl } from '../support/userActions';
import {
  chooseMember,
  listOwnQuestions,
  openAudienceStep,
  openForm,
  openPicker,
} from './interactions';

async function postAndLoseReply(device) {
  const replies = device.network.holdReplies('createQuestion');
  await pressButton('Ask 5 people');
  await act(async () => replies.drop());
}

describe('writing', () => {
  test('a title alone posts a named question to everyone', async () => {
    const { device, alice } = createFixture();
    await renderApp(device);

    await pressButton('New question');
    await enterText('Your question', '如何改进会议');
    await pressButton('Continue');
    await pressButton('Ask 5 people');

    expect(await screen.findByRole('heading', { name: '如何改进会议' })).toBeVisible();
    expect(listOwnQuestions(alice)).toMatchObject([
      { anonymous: false, audience: 'org', closesAt: null },
    ]);
  });

  test.each([
    ['five spaces', '     ', 'This field is required'],
    ['four characters', 'Why?', 'Use at least 5 characters'],
    ['zero-width spaces', '\u200B'.repeat(5), 'Enter some visible text'],
    ['151 emoji', '😀'.repeat(151), 'Use at most 150 characters'],
  ])('a title of %s is refused under its field', async (_name, title, expectedError) => {
    await openAudienceStep(createFixture().device, title);
    expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
    expect(screen.getByLabelText('Your question')).toHaveProp('value', title);
  });

  test('an unfinished title shows no error before Continue', async () => {
    await openForm(createFixture().device);
    await enterText('Your question', 'Why');
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('the counter counts code points', async () => {
    await openForm(createFixture().device);
    await enterText('Your question', '😀'.repeat(150));
    expect(screen.getByText('150 / 150')).toBeVisible();
  });

  test('a similar open question is offered and opens', async () => {
    const { device, bob } = createFixture();
    const question = postQuestion(bob, { title: 'What slows down our releases?' });
    await openForm(device);

    await enterText('Your question', 'What slows down releases?');
    await pressButton('Already open');

    expect(await screen.findByRole('heading', { name: question.title })).toBeVisible();
  });

  test('a link straight to step 2 returns to the missing title', async () => {
    await renderApp(createFixture().device, { path: 'ask/audience' });
    await pressButton('Ask 5 people');
    expect(await screen.findByText('This field is required')).toBeVisible();
  });

  test("the server's refusal of the title returns to its field", async () => {
    const { device } = createFixture();
    device.network.failRoute('createQuestion', 'invalid', {
      fieldIssues: { title: { code: 'too_long', limit: 10 } },
    });
    await openAudienceStep(device);

    await pressButton('Ask 5 people');

    expect(await screen.findByText('Use at most 10 characters')).toBeVisible();
  });
});

describe('the draft', () => {
  test('survives a restart with its audience and closing date', async () => {
    const { device, bob } = createFixture();
    const view = await openPicker(device);
    await chooseMember(bob);
    await pressControl('radio', '3 days');
    await act(async () => view.unmount());

    await openForm(device.createInstance());

    expect(await screen.findByDisplayValue('What slows us down?')).toBeVisible();
    await pressButton('Continue');
    expect(await screen.findByText('Named · 1 person · closes in 3 days')).toBeVisible();
  });

  test('is discarded after a confirmation', async () => {
    await openForm(createFixture().device);
    await enterText('Your question', 'Never mind');

    await pressButton('Discard draft');
    await pressButton('Discard');

    expect(screen.getByLabelText('Your question')).toHaveDisplayValue('');
  });

  test('is gone once it is posted', async () => {
    await openAudienceStep(createFixture().device);
    await pressButton('Ask 5 people');

    await pressButton('Back');
    await pressButton('New question');

    expect(screen.getByLabelText('Your question')).toHaveDisplayValue('');
  });
});

describe('posting', () => {
  test('offline, it says so and keeps the draft', async () => {
    const { device } = createFixture();
    await openAudienceStep(device, 'Written on a train');
    await act(() => device.setOffline(true));

    await pressButton('Ask 5 people');

    expect(screen.getByRole('alert')).toHaveTextContent(/needs a connection/);
    await pressButton('Back');
    expect(screen.getByDisplayValue('Written on a train')).toBeVisible();
  });

  test('a double tap sends one request', async () => {
    const { device } = createFixture();
    await openAudienceStep(device);
    device.network.holdReplies('createQuestion');

    await pressButton('Ask 5 people');
    await pressButton('Ask 5 people');

    expect(device.network.getRequests('createQuestion')).toHaveLength(1);
  });

  test('a retry after a lost reply makes one question', async () => {
    const { device, alice } = createFixture();
    await openAudienceStep(device, 'Sent twice');
    await postAndLoseReply(device);

    await pressButton('Ask 5 people');

    expect(await screen.findByRole('heading', { name: 'Sent twice' })).toBeVisible();
    expect(listOwnQuestions(alice)).toHaveLength(1);
  });

  describe('a draft changed after a lost reply', () => {
    async function postChangedDraft(device) {
      await openAudienceStep(device, 'First wording');
      await postAndLoseReply(device);
      await pressButton('Back');
      await enterText('Your question', 'Second wording');
      await pressButton('Continue');
      await pressButton('Ask 5 people');
    }

    test('leads to the version that was posted', async () => {
      await postChangedDraft(createFixture().device);
      await pressButton('See what was posted');
      expect(await screen.findByRole('heading', { name: 'First wording' })).toBeVisible();
    });

    test('is kept, and can be posted as a second question', async () => {
      const { device, alice } = createFixture();
      await postChangedDraft(device);

      await pressButton('Back to draft');
      await pressButton('Ask 5 people');

      expect(listOwnQuestions(alice)).toMatchObject([
        { title: 'Second wording' },
        { title: 'First wording' },
      ]);
    });
  });
});

describe('an anonymous question', () => {
  async function openAnonymousAudienceStep(device) {
    await openForm(device);
    await enterText('Your question', 'What is hard to say?');
    await pressControl('radio', 'Anonymous');
    await pressButton('Continue');
  }

  test('to five people needs no confirmation', async () => {
    const { device, alice } = createFixture();
    await openAnonymousAudienceStep(device);
    await pressButton('Ask 5 people');
    expect(listOwnQuestions(alice)).toMatchObject([{ anonymous: true }]);
  });

  test.each([
    ['Continue anyway', 1],
    ['Cancel', 0],
  ])('to fewer than five warns first, and "%s" posts %i', async (choice, expectedCount) => {
    const { device, server, alice, bob, carol, dave } = createFixture();
    server.addGroup('Support', [alice, bob, carol, dave]);
    await openAnonymousAudienceStep(device);
    await pressControl('tab', 'Teams and people');
    await pressControl('checkbox', 'Support');

    await pressButton('Ask 4 people');
    expect(screen.getByRole('heading', { name: 'Only 4 people are invited' })).toBeVisible();
    await pressButton(choice);

    expect(listOwnQuestions(alice)).toHaveLength(expectedCount);
  });

  test('is not posted while its head count is unknown', async () => {
    const { device, alice } = createFixture();
    device.network.failRoute('countAudience');
    await openAnonymousAudienceStep(device);

    await pressButton('Ask');

    expect(screen.getByRole('alert')).toHaveTextContent(/went wrong/);
    expect(listOwnQuestions(alice)).toEqual([]);
  });
});
