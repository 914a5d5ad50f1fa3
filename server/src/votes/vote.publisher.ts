import { Injectable, type OnApplicationShutdown } from '@nestjs/common';
import type { AnswerScore, VoteValue } from '@upwell/contract';
import { bufferTime, filter, Subject } from 'rxjs';
import { coalesceCalls } from '../core/coalesce-calls.js';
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
  // Batches merge while an update waits or is being sent, so a busy instance sends fewer of them.
  private readonly flushScores = coalesceCalls(questionId => this.emitUnsentScores(questionId));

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
    for (const { questionId, voterId, value, score } of batch) {
      this.addUnsentScore(questionId, score);
      const voterRoom = getMemberRoom(voterId);
      if (!this.sockets.hasLocalSockets(voterRoom)) continue;
      local.to(voterRoom).emit('vote:mine', { questionId, myVote: value, ...score });
    }
    for (const questionId of this.unsentScores.keys()) void this.flushScores(questionId);
  }

  private addUnsentScore(questionId: string, score: AnswerScore): void {
    const scores = this.unsentScores.get(questionId) ?? new Map<string, AnswerScore>();
    this.unsentScores.set(questionId, scores);
    if (score.voteRevision > (scores.get(score.id)?.voteRevision ?? 0)) scores.set(score.id, score);
  }

  private emitUnsentScores(questionId: string): Promise<void> {
    if (!this.unsentScores.has(questionId)) return Promise.resolve();
    return this.broadcaster.emitLocally({ room: getQuestionRoom(questionId) }, () => {
      const answers = [...(this.unsentScores.get(questionId)?.values() ?? [])];
      this.unsentScores.delete(questionId);
      return ['vote:update', { questionId, answers }];
    });
  }
}
