import { Injectable, type OnModuleInit } from '@nestjs/common';
import type { VoteRequest, VoteResult } from '@upwell/contract';
import { DataSource } from 'typeorm';
import type { ContentViewer } from '../access/viewer.js';
import { Clock } from '../core/clock.js';
import { JobRunner } from '../jobs/job-runner.js';
import { NotificationPublisher } from '../notifications/notification.publisher.js';
import { saveVerdict } from './save-verdict.js';
import { type SavedVote, saveVote, type Vote } from './save-vote.js';
import { pruneScoreChanges } from './score-changes.js';
import { VotePublisher } from './vote.publisher.js';

@Injectable()
export class VotesService implements OnModuleInit {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly jobs: JobRunner,
    private readonly publisher: VotePublisher,
    private readonly notificationPublisher: NotificationPublisher,
  ) {}

  onModuleInit(): void {
    this.jobs.scheduleEveryMinute('prune_score_changes', () =>
      pruneScoreChanges(this.dataSource.manager, this.clock.now()),
    );
  }

  async castVote(
    viewer: ContentViewer,
    answerId: string,
    { value, verdict }: VoteRequest,
  ): Promise<VoteResult> {
    const saved = await this.storeVote(
      { voter: viewer, answerId, value, now: this.clock.now() },
      verdict,
    );
    const {
      questionId,
      authorId: recipientId,
      notificationId,
      upCount,
      downCount,
      voteRevision,
    } = saved;
    const score = { id: answerId, score: saved.score, upCount, downCount, voteRevision };

    if (saved.isChanged) {
      this.publisher.publishChange({ questionId, voterId: viewer.id, value, score });
      if (notificationId)
        this.notificationPublisher.publishCreated([{ id: notificationId, recipientId }]);
      else this.notificationPublisher.publishVoteCount({ id: answerId, recipientId });
    }
    return { myVote: value, ...score };
  }

  private storeVote(vote: Vote, verdict: VoteRequest['verdict']): Promise<SavedVote> {
    if (!verdict) return saveVote(this.dataSource.manager, vote);
    return this.dataSource.transaction(async manager => {
      const saved = await saveVote(manager, vote);
      await saveVerdict(manager, vote, verdict);
      return saved;
    });
  }
}
