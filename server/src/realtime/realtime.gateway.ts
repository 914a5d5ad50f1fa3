import { Injectable, type OnModuleDestroy, type OnModuleInit } from '@nestjs/common';
import {
  ApiError,
  opaqueStringSchema,
  type RoomAcknowledgement,
  roomRequestSchema,
} from '@upwell/contract';
import { QuestionAccess } from '../access/question-access.js';
import { MemberRateLimiter } from '../auth/member-rate-limiter.js';
import { SessionsService } from '../auth/sessions.service.js';
import { Clock } from '../core/clock.js';
import { describeError, Logger } from '../core/logger.js';
import {
  getMemberRoom,
  getOrganizationRoom,
  getQuestionRoom,
  getSessionRoom,
} from '../sockets/rooms.js';
import { type MemberSocket, SocketServer } from '../sockets/socket-server.js';

const EXPIRY_CHECK_INTERVAL_MS = 500;

/** Authenticates sockets, and decides which rooms they are in. */
@Injectable()
export class RealtimeGateway implements OnModuleInit, OnModuleDestroy {
  private expiryTimer?: NodeJS.Timeout;

  constructor(
    private readonly sockets: SocketServer,
    private readonly sessions: SessionsService,
    private readonly rateLimiter: MemberRateLimiter,
    private readonly access: QuestionAccess,
    private readonly clock: Clock,
    private readonly logger: Logger,
  ) {}

  onModuleInit(): void {
    this.sockets.io.use((socket, next) => {
      this.authenticateSocket(socket).then(
        () => next(),
        error => next(new Error(this.toErrorCode(error))),
      );
    });
    this.sockets.io.on('connection', socket => this.handleConnection(socket));
    this.expiryTimer = setInterval(() => this.disconnectExpiredSockets(), EXPIRY_CHECK_INTERVAL_MS);
  }

  onModuleDestroy(): void {
    clearInterval(this.expiryTimer);
  }

  private async authenticateSocket(socket: MemberSocket): Promise<void> {
    const { data: token } = opaqueStringSchema.safeParse(socket.handshake.auth.token);
    if (!token) throw new ApiError('unauthenticated');
    socket.data.viewer = await this.sessions.authenticateToken(token);
    await this.rateLimiter.countRequest(socket.data.viewer.id);
  }

  private handleConnection(socket: MemberSocket): void {
    const { id, orgId, sessionId } = socket.data.viewer;
    socket.join([getMemberRoom(id), getOrganizationRoom(orgId), getSessionRoom(sessionId)]);
    // A sign-out or deactivation during the handshake found this socket in no room.
    this.sessions
      .authenticateToken(socket.handshake.auth.token)
      .catch(() => socket.disconnect(true));
    socket.on(
      'question:join',
      this.createRoomListener(socket, questionId => this.joinQuestion(socket, questionId)),
    );
    socket.on(
      'question:leave',
      this.createRoomListener(socket, questionId => socket.leave(getQuestionRoom(questionId))),
    );
  }

  private async joinQuestion(socket: MemberSocket, questionId: string): Promise<void> {
    const room = getQuestionRoom(questionId);
    await this.access.requireQuestion(socket.data.viewer, questionId);
    socket.join(room);
    try {
      // An eviction between the first check and the join would have missed this socket.
      await this.access.requireQuestion(socket.data.viewer, questionId);
    } catch (error) {
      socket.leave(room);
      throw error;
    }
  }

  private createRoomListener(socket: MemberSocket, handler: (questionId: string) => unknown) {
    return async (...eventArguments: unknown[]) => {
      let reply: RoomAcknowledgement = { ok: true };
      try {
        await this.rateLimiter.countRequest(socket.data.viewer.id);
        const { data: request } = roomRequestSchema.safeParse(eventArguments[0]);
        if (!request) throw new ApiError('invalid');
        await handler(request.questionId);
      } catch (error) {
        reply = { ok: false, code: this.toErrorCode(error) };
      }
      const acknowledge = eventArguments.at(-1);
      if (typeof acknowledge === 'function') acknowledge(reply);
    };
  }

  private disconnectExpiredSockets(): void {
    const now = this.clock.now();
    for (const socket of this.sockets.getLocalSockets()) {
      if (socket.data.viewer.tokenExpiresAt <= now) socket.disconnect(true);
    }
  }

  private toErrorCode(error: unknown) {
    if (error instanceof ApiError) return error.code;
    this.logger.error({ error: describeError(error) }, 'Socket event failed');
    return 'unavailable';
  }
}
