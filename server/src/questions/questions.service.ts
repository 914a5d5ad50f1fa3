import { Injectable } from '@nestjs/common';
import {
  ApiError,
  type AudienceSelection,
  type CreateQuestionRequest,
  isAnonymityLocked,
  isAudienceLocked,
  type Question,
  type UpdateQuestionRequest,
  type Visit,
} from '@upwell/contract';
import { hash, randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { DataSource, type EntityManager } from 'typeorm';
import { assertAuthor } from '../access/authorship.js';
import { assertOpen, QuestionAccess } from '../access/question-access.js';
import type { ContentViewer } from '../access/viewer.js';
import { Clock } from '../core/clock.js';
import { QuestionVisitEntity } from '../database/entities/question-visit.entity.js';
import { QuestionEntity } from '../database/entities/question.entity.js';
import { insertOnce } from '../database/insert-once.js';
import { runTransaction } from '../database/transaction.js';
import { describeSelection } from '../directory/audience-selection.js';
import { announceQuestionJob } from '../notifications/announcements.service.js';
import { buildSearchText } from '../search/search-text.js';
import {
  loadSelection,
  resolveAudience,
  resolveAudienceChange,
  saveAudience,
} from './question-audience.js';
import { QuestionPublisher } from './question.publisher.js';
import { loadQuestion } from './question.queries.js';

type ContentFields = Pick<CreateQuestionRequest, 'title' | 'details' | 'anonymous' | 'closesAt'>;

function toContentColumns({ title, details = '', anonymous, closesAt }: ContentFields) {
  const searchText = buildSearchText(title, details);
  return { title, details, searchText, anonymous, closesAt: closesAt ? new Date(closesAt) : null };
}

function hashRequest(request: CreateQuestionRequest): string {
  const idLists = [request.inviteeIds, request.groupIds, request.excludedIds];
  const sortedIds = idLists.map((ids = []) => ids.toSorted());
  return hash('sha256', JSON.stringify([toContentColumns(request), request.audience, sortedIds]));
}

function assertClosesAfter(now: Date, { closesAt }: { closesAt: Date | null }): void {
  if (closesAt && closesAt <= now) throw ApiError.forFields({ closesAt: { code: 'past_date' } });
}

async function saveVisit(
  manager: EntityManager,
  viewer: ContentViewer,
  questionId: string,
  visitedAt: Date,
): Promise<void> {
  const visit = { questionId, memberId: viewer.id, orgId: viewer.orgId, visitedAt };
  await manager.upsert(QuestionVisitEntity, visit, ['questionId', 'memberId']);
}

@Injectable()
export class QuestionsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly access: QuestionAccess,
    private readonly publisher: QuestionPublisher,
  ) {}

  getQuestion(viewer: ContentViewer, questionId: string): Promise<Question> {
    return loadQuestion(this.dataSource.manager, viewer, questionId, this.clock.now());
  }

  async getAudience(viewer: ContentViewer, questionId: string): Promise<AudienceSelection> {
    assertAuthor(await this.access.requireQuestion(viewer, questionId));
    const { manager } = this.dataSource;
    return describeSelection(manager, viewer.orgId, await loadSelection(manager, questionId));
  }

  /** The groups and members that the asker picked, which may expand to other people by now. */
  async getSelection(viewer: ContentViewer, questionId: string): Promise<AudienceSelection> {
    assertAuthor(await this.access.requireQuestion(viewer, questionId));
    const { manager } = this.dataSource;
    const question = await manager.findOneByOrFail(QuestionEntity, { id: questionId });
    return describeSelection(manager, viewer.orgId, {
      ...question,
      inviteeIds: question.individualIds,
    });
  }

  async recordVisit(viewer: ContentViewer, questionId: string): Promise<Visit> {
    await this.access.requireQuestion(viewer, questionId);
    const now = this.clock.now();
    await saveVisit(this.dataSource.manager, viewer, questionId, now);
    return { lastVisitedAt: now.toISOString() };
  }

  createQuestion(viewer: ContentViewer, request: CreateQuestionRequest): Promise<Question> {
    const { id = randomUUID() } = request;
    const identity = {
      id,
      orgId: viewer.orgId,
      authorId: viewer.id,
      requestHash: hashRequest(request),
    };
    const content = toContentColumns(request);
    const now = this.clock.now();

    return runTransaction(this.dataSource, async ({ manager, afterCommit }) => {
      const isNew = await insertOnce(manager, QuestionEntity, identity, {
        ...content,
        audience: request.audience,
        createdAt: now,
      });
      if (!isNew) return loadQuestion(manager, viewer, id, now);

      assertClosesAfter(now, content);
      const audience = await resolveAudience(manager, viewer, request);
      await saveAudience(manager, { ...identity, createdAt: now }, audience);
      await saveVisit(manager, viewer, id, now);
      await announceQuestionJob.enqueue(manager, [
        { questionId: id, type: 'invite', actorId: viewer.id },
      ]);
      const question = await loadQuestion(manager, viewer, id, now);
      afterCommit(() => this.publisher.publishCreated(viewer.id, question));
      return question;
    });
  }

  updateQuestion(
    viewer: ContentViewer,
    questionId: string,
    request: UpdateQuestionRequest,
  ): Promise<Question> {
    return this.access.runLocked(viewer, questionId, 'exclusive', async transaction => {
      const { manager, question, now, afterCommit } = transaction;
      assertAuthor(question);
      assertOpen(question);
      const previous = await loadQuestion(manager, viewer, questionId, now);
      const content = toContentColumns({ ...previous, ...request });
      assertClosesAfter(now, content);
      const newAudience = await resolveAudienceChange(manager, viewer, previous, request);
      if (!newAudience && isDeepStrictEqual(content, toContentColumns(previous))) return previous;

      const changesAnonymity = content.anonymous !== previous.anonymous;
      if (changesAnonymity && isAnonymityLocked(previous)) throw new ApiError('anonymity_locked');
      if (newAudience && isAudienceLocked(previous)) throw new ApiError('anonymity_locked');

      if (newAudience) {
        await saveAudience(
          manager,
          { ...previous, createdAt: new Date(previous.createdAt) },
          newAudience,
        );
        await announceQuestionJob.enqueue(manager, [
          { questionId, type: 'invite', actorId: viewer.id },
        ]);
      }
      const changesTerms = changesAnonymity || (content.anonymous && newAudience !== undefined);
      await manager.update(QuestionEntity, questionId, {
        ...content,
        termsVersion: previous.termsVersion + Number(changesTerms),
        editedAt: now,
        revision: () => 'revision + 1',
      });

      const current = await loadQuestion(manager, viewer, questionId, now);
      if (newAudience) afterCommit(() => this.publisher.revokeAccess(viewer.id, previous, current));
      afterCommit(() => this.publisher.publishUpdated(viewer.id, current));
      return current;
    });
  }

  deleteQuestion(viewer: ContentViewer, questionId: string): Promise<void> {
    return this.access.runLocked(viewer, questionId, 'exclusive', async transaction => {
      const { manager, question, now, afterCommit } = transaction;
      assertAuthor(question);
      const previous = await loadQuestion(manager, viewer, questionId, now);
      await manager.update(QuestionEntity, questionId, { status: 'deleted' });
      afterCommit(() => this.publisher.revokeAccess(viewer.id, previous));
    });
  }

  /** Deletes for the operator, who needs no access. Throws `gone` if there is nothing to delete. */
  async removeQuestion(questionId: string): Promise<void> {
    const question = await this.dataSource.manager.findOneBy(QuestionEntity, { id: questionId });
    if (!question || question.status === 'deleted') throw new ApiError('gone');
    await this.deleteQuestion({ id: question.authorId, orgId: question.orgId }, questionId);
  }
}
