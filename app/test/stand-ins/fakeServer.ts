import { normalizeForSearch } from '@upwell/contract';
import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { createFakeDatabase } from './fakeDatabase';
import { createAnswerRoutes } from './routes/answerRoutes';
import { createFakeAuth } from './routes/authRoutes';
import { createCommentRoutes } from './routes/commentRoutes';
import { createDashboardRoutes } from './routes/dashboardRoutes';
import { createDirectoryRoutes } from './routes/directoryRoutes';
import { createNotificationRoutes } from './routes/notificationRoutes';
import { createQuestionRoutes } from './routes/questionRoutes';
import { createVoteRoutes } from './routes/voteRoutes';

/** An in-memory fake of the server's routes and events. The API contract tests keep it faithful. */
export function createFakeServer() {
  const database = createFakeDatabase();
  const auth = createFakeAuth(database);
  const emitter = new EventEmitter().setMaxListeners(0);

  const server = {
    database,
    auth,
    emitter,

    /** `getPayload` receives the recipient's id. With `roomId`, only joined sockets get the event. */
    emitToMembers(memberIds, name, getPayload, roomId) {
      emitter.emit('event', { memberIds, name, getPayload, roomId });
    },

    emitToRoom(questionId, name, getPayload) {
      server.emitToMembers(
        database.getReaderIds(database.questions.get(questionId)),
        name,
        getPayload,
        questionId,
      );
    },

    /** The methods of `Api` that need a sign-in, as synchronous functions. */
    createRoutes: viewerId => ({
      ...createDirectoryRoutes(server, viewerId),
      ...createQuestionRoutes(server, viewerId),
      ...createAnswerRoutes(server, viewerId),
      ...createVoteRoutes(server, viewerId),
      ...createCommentRoutes(server, viewerId),
      ...createDashboardRoutes(server, viewerId),
      ...createNotificationRoutes(server, viewerId),
      signOut: () => auth.endSessions(viewerId),
    }),

    /** Returns the member's fields and their routes: `bob.setVote(answer.id, { value: 1 })`. */
    addMember(displayName, fields = {}) {
      const email = `${normalizeForSearch(displayName).replaceAll(' ', '.')}@example.com`;
      const member = {
        id: randomUUID(),
        displayName,
        email,
        role: 'member',
        pushOptIn: true,
        emailOptIn: true,
        ...fields,
      };
      const password = randomUUID();
      database.members.set(member.id, member);
      auth.passwords.set(member.email, password);
      return { ...member, password, ...server.createRoutes(member.id) };
    },

    addGroup(name, members) {
      const group = { id: randomUUID(), name, memberIds: members.map(member => member.id) };
      database.groups.set(group.id, group);
      return group;
    },
  };
  return server;
}
