import { Injectable } from '@nestjs/common';
import type { Question } from '@upwell/contract';
import { getMemberRoom, getOrganizationRoom, getQuestionRoom } from '../sockets/rooms.js';
import { SocketServer } from '../sockets/socket-server.js';
import { toInviteeView } from './question.queries.js';

/** The rooms of everyone with access. Never empty: to Socket.IO, no rooms means all sockets. */
function getAccessRooms(askerId: string, { audience, orgId, inviteeIds = [] }: Question): string[] {
  return audience === 'org'
    ? [getOrganizationRoom(orgId)]
    : [askerId, ...inviteeIds].map(getMemberRoom);
}

/** Every `Question` passed in is the asker's view, which holds `inviteeIds`. */
@Injectable()
export class QuestionPublisher {
  constructor(private readonly sockets: SocketServer) {}

  publishCreated(askerId: string, question: Question): void {
    this.toAsker(askerId).emit('question:new', question);
    this.toInvitees(askerId, question).emit('question:new', {
      ...toInviteeView(question),
      lastVisitedAt: null,
    });
  }

  publishUpdated(askerId: string, question: Question): void {
    const { lastVisitedAt, newAnswerCount, ...update } = question;
    this.toAsker(askerId).emit('question:update', update);
    this.toInvitees(askerId, question).emit('question:update', toInviteeView(update));
  }

  publishClosed(askerId: string, question: Question, closedAt: Date): void {
    this.sockets.io.to(getAccessRooms(askerId, question)).emit('question:closed', {
      questionId: question.id,
      closedAt: closedAt.toISOString(),
      revision: question.revision,
    });
  }

  /** Ends delivery to everyone with access to `previous` who has none to `current`. */
  revokeAccess(askerId: string, previous: Question, current?: Question): void {
    const remainingRooms = current ? getAccessRooms(askerId, current) : [];
    this.sockets.evictFromRoom(getQuestionRoom(previous.id), remainingRooms);
    this.sockets.io
      .to(getAccessRooms(askerId, previous))
      .except(remainingRooms)
      .emit('question:revoked', { questionId: previous.id });
  }

  private toAsker(askerId: string) {
    return this.sockets.io.to(getMemberRoom(askerId));
  }

  private toInvitees(askerId: string, question: Question) {
    return this.sockets.io.to(getAccessRooms(askerId, question)).except(getMemberRoom(askerId));
  }
}
