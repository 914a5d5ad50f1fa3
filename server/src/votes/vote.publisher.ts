import { Injectable, type OnApplicationShutdown } from '@nestjs/common';
import type { AnswerScore, VoteValue } from '@upwell/contract';
import { bufferTime, filter, Subject } from 'rxjs';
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

/** The newest score of each answer, by question id and then by answer id. */
function collectLatestScores(changes: ScoreChange[]): Map<string, Map<string, AnswerScore>> {
  const scoresByQuestion = new Map<string, Map<string, AnswerScore>>();
  for (const { questionId, score } of changes) {
    const scores = scoresByQuestion.get(questionId) ?? new Map<string, AnswerScore>();
    scoresByQuestion.set(questionId, scores);
    if (score.voteRevision > (scores.get(score.id)?.voteRevision ?? 0)) scores.set(score.id, score);
  }
  return scoresByQuestion;
}

@Injectable()
export class VotePublisher implements OnApplicationShutdown {
  private readonly changes = new Subject<ScoreChange>();

  constructor(private readonly sockets: SocketServer) {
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
      const voterRoom = getMemberRoom(voterId);
      if (!this.sockets.hasLocalSockets(voterRoom)) continue;
      local.to(voterRoom).emit('vote:mine', { questionId, myVote: value, ...score });
    }
    for (const [questionId, scores] of collectLatestScores(batch)) {
      local
        .to(getQuestionRoom(questionId))
        .emit('vote:update', { questionId, answers: [...scores.values()] });
    }
  }
}
