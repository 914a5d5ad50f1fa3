import { Injectable } from '@nestjs/common';
import type { Answer, ServerEventPayloads } from '@upwell/contract';
import { RoomBroadcaster } from '../sockets/room-broadcaster.js';
import { getMemberRoom, getQuestionRoom } from '../sockets/rooms.js';

@Injectable()
export class AnswerPublisher {
  constructor(private readonly broadcaster: RoomBroadcaster) {}

  publishCreated(authorId: string, answer: ServerEventPayloads['answer:new']): void {
    const authorRoom = getMemberRoom(authorId);
    const others = { room: getQuestionRoom(answer.questionId), exceptRoom: authorRoom };
    this.broadcaster.emitEvent({ room: authorRoom }, 'answer:new', answer);
    this.broadcaster.emitEvent(others, 'answer:new', { ...answer, isMine: false });
  }

  publishUpdated({ isMine, myVote, ...sharedFields }: Answer): void {
    const room = getQuestionRoom(sharedFields.questionId);
    this.broadcaster.emitEvent({ room }, 'answer:update', sharedFields);
  }

  publishDeleted(deletion: ServerEventPayloads['answer:deleted']): void {
    const room = getQuestionRoom(deletion.questionId);
    this.broadcaster.emitEvent({ room }, 'answer:deleted', deletion);
  }
}
