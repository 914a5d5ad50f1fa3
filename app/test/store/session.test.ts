import { describe, expect, test } from '@jest/globals';
import {
  loadQuestion,
  selectHasSessionExpired,
  selectIsOffline,
  selectProfile,
  selectSessionStatus,
  selectUnsentCount,
  signIn,
  signOut,
  updateProfile,
} from '../../src/store';
import { SESSION_KEY } from '../../src/store/persistence/storageKeys';
import { createFakeDevice } from '../stand-ins/fakeDevice';
import { createFixture, postQuestionTo, toPasswordGrant } from '../support/fixture';
import { flushPromises, startStore } from '../support/startStore';
import {
  getCommentDraft,
  listCommentTexts,
  queueComment,
  startOnQuestion,
  typeComment,
} from './openQuestion';

test('a new device starts signed out', async () => {
  const store = await startStore(createFakeDevice(createFixture().server));
  expect(store.select(selectSessionStatus)).toBe('signedOut');
});

test('a network error during a refresh means offline, not signed out', async () => {
  const { store, device, server, question } = await startOnQuestion();
  server.auth.expireAccessTokens();
  device.network.failRoute('requestTokens', 'offline');
  await store.dispatch(loadQuestion(question.id));
  expect(store.select(selectSessionStatus)).toBe('signedIn');
  expect(store.select(selectIsOffline)).toBe(true);
});

test('a failed profile change is undone', async () => {
  const { store, device } = await startOnQuestion();
  device.network.failRoute('updateProfile');
  const update = store.dispatch(updateProfile({ emailOptIn: false }));
  expect(store.select(selectProfile).emailOptIn).toBe(false);
  await update;
  expect(store.select(selectProfile).emailOptIn).toBe(true);
});

async function startWithUnsentText() {
  const fixture = await startOnQuestion();
  await fixture.device.setOffline(true);
  queueComment(fixture.store, fixture.answer, 'Secret queued');
  typeComment(fixture.store, fixture.answer, 'Secret draft');
  await flushPromises();
  return fixture;
}

describe('an expired sign-in', () => {
  async function startExpired() {
    const fixture = await startWithUnsentText();
    fixture.server.auth.endSessions(fixture.alice.id);
    await fixture.device.setOffline(false);
    fixture.device.returnFromBackground();
    await flushPromises();
    return fixture;
  }

  test('returns to Sign-in', async () => {
    const { store } = await startExpired();
    expect(store.select(selectSessionStatus)).toBe('signedOut');
    expect(store.select(selectHasSessionExpired)).toBe(true);
  });

  test('keeps the draft and the queue for the same member', async () => {
    const { store, alice, answer } = await startExpired();
    await store.dispatch(signIn(toPasswordGrant(alice)));
    await flushPromises();
    expect(getCommentDraft(store, answer).text).toBe('Secret draft');
    expect(listCommentTexts(alice, answer)).toEqual(['Secret queued']);
  });

  test('shows and sends nothing as another member', async () => {
    const { store, dave, answer } = await startExpired();
    await store.dispatch(signIn(toPasswordGrant(dave)));
    await flushPromises();
    expect(JSON.stringify(store.getState())).not.toContain('Secret');
    expect(listCommentTexts(dave, answer)).toEqual([]);
  });
});

describe('sign-out', () => {
  test('can warn of drafts and queued actions', async () => {
    const { store } = await startWithUnsentText();
    expect(store.select(selectUnsentCount)).toBe(2);
  });

  test('wipes the stored data, offline too', async () => {
    const { store, device } = await startWithUnsentText();
    await store.dispatch(signOut());
    expect([...device.disk.entries]).toEqual([[SESSION_KEY, 'null']]);
  });

  test('leaves no draft, queued comment or slow reply for the next member', async () => {
    const { store, device, answer, alice, carol, dave } = await startOnQuestion();
    const privateQuestion = postQuestionTo(carol, [alice], { title: 'Secret question' });
    const slowReplies = device.network.holdReplies('getQuestion');
    void store.dispatch(loadQuestion(privateQuestion.id));
    device.network.failRoute('createComment', 'unavailable', { times: 1 });
    queueComment(store, answer, 'Secret queued');
    typeComment(store, answer, 'Secret draft');
    await flushPromises();

    await store.dispatch(signOut());
    await store.dispatch(signIn(toPasswordGrant(dave)));
    slowReplies.release();
    await flushPromises();

    expect(store.select(selectProfile).id).toBe(dave.id);
    expect(JSON.stringify([store.getState(), ...device.disk.entries])).not.toContain('Secret');
    expect(listCommentTexts(dave, answer)).toEqual([]);
  });
});
