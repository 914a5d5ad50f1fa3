import { io } from 'socket.io-client';
import { onTestFinished, vi } from 'vitest';

/** Connects as `member` until the test ends, and records every event. */
export async function connectSocket(server, member) {
  const socket = io(server.url, {
    auth: { token: member.token },
    transports: ['websocket'],
    reconnection: false,
    forceNew: true,
  });
  onTestFinished(() => void socket.close());
  const events = [];
  socket.onAny((name, payload) => events.push({ name, payload }));
  await new Promise((resolve, reject) =>
    socket.once('connect', resolve).once('connect_error', reject),
  );

  const getPayloads = name =>
    events.filter(event => event.name === name).map(event => event.payload);

  return {
    socket,
    events,
    getPayloads,
    joinQuestion: question => socket.emitWithAck('question:join', { questionId: question.id }),
    waitForEvent: (name, isMatch = () => true) =>
      vi.waitUntil(() => getPayloads(name).find(isMatch), { timeout: 20_000, interval: 10 }),
  };
}

export async function connectToQuestion(server, member, question) {
  const client = await connectSocket(server, member);
  const reply = await client.joinQuestion(question);
  if (!reply.ok) throw new Error(`question:join was refused with code ${reply.code}`);
  return client;
}
