import type { AudienceKind } from '@upwell/contract';
import { Column, Entity, PrimaryColumn } from 'typeorm';
import { TimestampColumn } from './timestamp-column.js';

@Entity('questions')
export class QuestionEntity {
  @PrimaryColumn('uuid') id!: string;
  @Column('uuid') orgId!: string;
  @Column('uuid') authorId!: string;
  @Column('boolean') anonymous!: boolean;
  @Column('text') title!: string;
  @Column('text') details!: string;
  /** `buildSearchText(title, details)`. */
  @Column('text') searchText!: string;
  @Column('text') audience!: AudienceKind;
  // The selection that the audience was expanded from. Access follows `question_invitees` alone.
  @Column('uuid', { array: true }) groupIds!: string[];
  @Column('uuid', { array: true }) individualIds!: string[];
  @Column('uuid', { array: true }) excludedIds!: string[];
  @Column('integer') inviteeCount!: number;
  @Column('integer') termsVersion!: number;
  @Column('text') status!: 'open' | 'closed' | 'deleted';
  @Column('integer') answerCount!: number;
  @Column('integer') answerCountRevision!: number;
  @Column('integer') revision!: number;
  /** A digest of the creating request, which identifies a retry of it. */
  @Column('text') requestHash!: string;
  @TimestampColumn({ nullable: true }) closesAt!: Date | null;
  @TimestampColumn({ nullable: true }) closedAt!: Date | null;
  @TimestampColumn() createdAt!: Date;
  @TimestampColumn({ nullable: true }) editedAt!: Date | null;
}
