import { Injectable } from '@nestjs/common';
import type { Comment, ServerEventPayloads } from '@upwell/contract';
import { getMemberRoom, getQuestionRoom } from '../sockets/rooms.js';
import { SocketServer } from '../sockets/socket-server.js';

@Injectable()
export class CommentPublisher {
  constructor(private readonly sockets: SocketServer) {}

  publishCreated(authorId: string, comment: Comment): void {
    const authorRoom = getMemberRoom(authorId);
    this.sockets.io.to(authorRoom).emit('comment:new', comment);
    this.sockets.io
      .to(getQuestionRoom(comment.questionId))
      .except(authorRoom)
      .emit('comment:new', { ...comment, isMine: false });
  }

  publishUpdated({ isMine, ...sharedFields }: Comment): void {
    this.sockets.io
      .to(getQuestionRoom(sharedFields.questionId))
      .emit('comment:update', sharedFields);
  }

  publishDeleted(deletion: ServerEventPayloads['comment:deleted']): void {
    this.sockets.io.to(getQuestionRoom(deletion.questionId)).emit('comment:deleted', deletion);
  }
}
