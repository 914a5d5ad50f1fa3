import { Injectable } from '@nestjs/common';
import type { Comment, ServerEventPayloads } from '@upwell/contract';
import { RoomBroadcaster } from '../sockets/room-broadcaster.js';
import { getMemberRoom, getQuestionRoom } from '../sockets/rooms.js';

@Injectable()
export class CommentPublisher {
  constructor(private readonly broadcaster: RoomBroadcaster) {}

  publishCreated(authorId: string, comment: Comment): void {
    const authorRoom = getMemberRoom(authorId);
    const others = { room: getQuestionRoom(comment.questionId), exceptRoom: authorRoom };
    this.broadcaster.emitEvent({ room: authorRoom }, 'comment:new', comment);
    this.broadcaster.emitEvent(others, 'comment:new', { ...comment, isMine: false });
  }

  publishUpdated({ isMine, ...sharedFields }: Comment): void {
    const room = getQuestionRoom(sharedFields.questionId);
    this.broadcaster.emitEvent({ room }, 'comment:update', sharedFields);
  }

  publishDeleted(deletion: ServerEventPayloads['comment:deleted']): void {
    const room = getQuestionRoom(deletion.questionId);
    this.broadcaster.emitEvent({ room }, 'comment:deleted', deletion);
  }
}
