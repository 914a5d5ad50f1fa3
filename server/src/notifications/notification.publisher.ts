import { Injectable, type OnModuleDestroy } from '@nestjs/common';
import { bufferTime, filter, Subject } from 'rxjs';
import sql, { type Sql } from 'sql-template-tag';
import { DataSource } from 'typeorm';
import { describeError, Logger } from '../core/logger.js';
import { getMemberRoom } from '../sockets/rooms.js';
import { SocketServer } from '../sockets/socket-server.js';
import type { CreatedNotification } from './notification-insert.js';
import { findNotifications, toNotification } from './notification.queries.js';

const VOTE_COUNT_INTERVAL_MS = 1000;

interface VotedAnswer {
  id: string;
  /** The answer's author. */
  recipientId: string;
}

/** Each instance loads and emits only the notifications of members who are connected to it. */
@Injectable()
export class NotificationPublisher implements OnModuleDestroy {
  readonly publishCreated: (notifications: CreatedNotification[]) => void;
  private readonly votedAnswers = new Subject<VotedAnswer>();

  constructor(
    private readonly sockets: SocketServer,
    private readonly dataSource: DataSource,
    private readonly logger: Logger,
  ) {
    this.publishCreated = this.createChannel(
      'notification:new',
      ids => sql`notification.id = ANY(${ids})`,
    );
    const publishVoteCounts = this.createChannel(
      'notification:update',
      answerIds => sql`
        notification.type = 'vote' AND (notification.answer_id, notification.created_at)
          IN (SELECT id, vote_notified_at FROM answers WHERE id = ANY(${answerIds}))`,
    );
    this.votedAnswers
      .pipe(
        bufferTime(VOTE_COUNT_INTERVAL_MS),
        filter(answers => answers.length > 0),
      )
      .subscribe(answers =>
        publishVoteCounts([...new Map(answers.map(answer => [answer.id, answer])).values()]),
      );
  }

  publishVoteCount(answer: VotedAnswer): void {
    this.votedAnswers.next(answer);
  }

  publishStale(recipientId: string): void {
    this.sockets.io.to(getMemberRoom(recipientId)).emit('notification:stale', {});
  }

  onModuleDestroy(): void {
    this.votedAnswers.complete();
  }

  private createChannel(
    event: 'notification:new' | 'notification:update',
    buildCondition: (ids: string[]) => Sql,
  ) {
    return this.sockets.createChannel(
      event,
      async (targets: (CreatedNotification | VotedAnswer)[]) => {
        const ids = targets
          .filter(({ recipientId }) => this.sockets.hasLocalSockets(getMemberRoom(recipientId)))
          .map(({ id }) => id);
        if (ids.length === 0) return;
        try {
          for (const row of await findNotifications(this.dataSource.manager, buildCondition(ids))) {
            this.sockets.io.local
              .to(getMemberRoom(row.recipientId))
              .emit(event, toNotification(row));
          }
        } catch (error) {
          // The notifications are stored, so clients get them with their next fetch.
          this.logger.warn({ event, error: describeError(error) }, 'Notification event not sent');
        }
      },
    );
  }
}
