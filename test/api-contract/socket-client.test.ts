import { SocketServer } from '@upwell/server';
import { expect } from 'vitest';
import { postAnswer, postQuestion } from '../../app/test/support/fixture';
import { realBackendTest as test, recordEvents } from './backends';

const TWO_HOURS_MS = 2 * 60 * 60 * 1000;

async function expectLiveAnswer(log, author, question) {
  const answer = await postAnswer(author, question);
  await expect.poll(() => log.payloads['answer:new']).toMatchObject([{ id: answer.id }]);
}

test('after a dropped transport, the client reconnects and rejoins its rooms', async ({
  server,
  alice,
  bob,
}) => {
  const question = await postQuestion(alice);
  const log = await recordEvents(alice, question);
  for (const socket of server.app.get(SocketServer).getLocalSockets()) socket.conn.close();

  await expect.poll(() => log.connectCount).toBe(2);
  await expectLiveAnswer(log, bob, question);
});

test('after its token expires, the client reconnects with a refreshed one', async ({
  server,
  alice,
  bob,
}) => {
  const question = await postQuestion(alice);
  const log = await recordEvents(alice, question);
  server.clock.advance(TWO_HOURS_MS);

  await expect.poll(() => log.connectCount).toBe(2);
  await expectLiveAnswer(log, bob, question);
});

test('a room stays joined while one of two subscribers remains', async ({ alice, bob }) => {
  const question = await postQuestion(alice);
  const log = await recordEvents(alice);
  const leaveQuestion = alice.realtime.joinQuestion(question.id);
  alice.realtime.joinQuestion(question.id);
  await alice.realtime.waitForJoins();
  leaveQuestion();
  await expectLiveAnswer(log, bob, question);
});
