import { Column, Entity, PrimaryColumn } from 'typeorm';
import { TimestampColumn } from './timestamp-column.js';

@Entity('question_visits')
export class QuestionVisitEntity {
  @PrimaryColumn('uuid') questionId!: string;
  @PrimaryColumn('uuid') memberId!: string;
  @Column('uuid') orgId!: string;
  @TimestampColumn() visitedAt!: Date;
}
