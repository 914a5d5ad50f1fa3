import { Injectable, type OnApplicationShutdown } from '@nestjs/common';
import type { AnswerScore, VoteValue } from '@upwell/contract';
import { bufferTime, filter, Subject } from 'rxjs';
import { RoomBroadcaster } from '../sockets/room-broadcaster.js';
import { getMemberRoom, getQuestionRoom } from '../sockets/rooms.js';
import { SocketServer } from '../sockets/socket-server.js';

// An event for each vote would cost votes × sockets. This caps a room at five events a second.
const BATCH_INTERVAL_MS = 200;

interface ScoreChange {
  questionId: string;
  voterId: string;
  value: VoteValue;
  score: AnswerScore;
}

@Injectable()
export class VotePublisher implements OnApplicationShutdown {
  private readonly changes = new Subject<ScoreChange>();
  /** The newest score of each answer, by question id and then by answer id. */
  private readonly unsentScores = new Map<string, Map<string, AnswerScore>>();

  constructor(
    private readonly sockets: SocketServer,
    private readonly broadcaster: RoomBroadcaster,
  ) {
    this.changes
      .pipe(
        bufferTime(BATCH_INTERVAL_MS),
        filter(batch => batch.length > 0),
      )
      .subscribe(sockets.createChannel('votes', batch => this.emitToLocalSockets(batch)));
  }

  publishChange(change: ScoreChange): void {
    this.changes.next(change);
  }

  /** Flushes the last batch. */
  onApplicationShutdown(): void {
    this.changes.complete();
  }

  private emitToLocalSockets(batch: ScoreChange[]): void {
    const { local } = this.sockets.io;
    const queuedQuestionIds = new Set(this.unsentScores.keys());
    for (const { questionId, voterId, value, score } of batch) {
      this.addUnsentScore(questionId, score);
      const voterRoom = getMemberRoom(voterId);
      if (!this.sockets.hasLocalSockets(voterRoom)) continue;
      local.to(voterRoom).emit('vote:mine', { questionId, myVote: value, ...score });
    }
    for (const [questionId, scores] of this.unsentScores) {
      if (!queuedQuestionIds.has(questionId)) this.queueUpdate(questionId, scores);
    }
  }

  private addUnsentScore(questionId: string, score: AnswerScore): void {
    const scores = this.unsentScores.get(questionId) ?? new Map<string, AnswerScore>();
    this.unsentScores.set(questionId, scores);
    if (score.voteRevision > (scores.get(score.id)?.voteRevision ?? 0)) scores.set(score.id, score);
  }

  /** Later batches add to `scores` while the update waits, so a busy instance sends fewer updates. */
  private queueUpdate(questionId: string, scores: Map<string, AnswerScore>): void {
    this.broadcaster.emitLocally({ room: getQuestionRoom(questionId) }, () => {
      this.unsentScores.delete(questionId);
      return ['vote:update', { questionId, answers: [...scores.values()] }];
    });
  }
}
