import { Injectable } from '@nestjs/common';
import type { Answer, ServerEventPayloads } from '@upwell/contract';
import { getMemberRoom, getQuestionRoom } from '../sockets/rooms.js';
import { SocketServer } from '../sockets/socket-server.js';

@Injectable()
export class AnswerPublisher {
  constructor(private readonly sockets: SocketServer) {}

  publishCreated(authorId: string, answer: ServerEventPayloads['answer:new']): void {
    const authorRoom = getMemberRoom(authorId);
    this.sockets.io.to(authorRoom).emit('answer:new', answer);
    this.toQuestion(answer)
      .except(authorRoom)
      .emit('answer:new', { ...answer, isMine: false });
  }

  publishUpdated({ isMine, myVote, ...sharedFields }: Answer): void {
    this.toQuestion(sharedFields).emit('answer:update', sharedFields);
  }

  publishDeleted(deletion: ServerEventPayloads['answer:deleted']): void {
    this.toQuestion(deletion).emit('answer:deleted', deletion);
  }

  private toQuestion({ questionId }: { questionId: string }) {
    return this.sockets.io.to(getQuestionRoom(questionId));
  }
}
