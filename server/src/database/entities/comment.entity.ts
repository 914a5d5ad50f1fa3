import { Column, Entity, PrimaryColumn } from 'typeorm';
import { TimestampColumn } from './timestamp-column.js';

@Entity('comments')
export class CommentEntity {
  @PrimaryColumn('uuid') id!: string;
  @Column('uuid') orgId!: string;
  @Column('uuid') answerId!: string;
  @Column('uuid') authorId!: string;
  @Column('text') text!: string;
  @Column('text') status!: 'active' | 'deleted';
  @Column('integer') revision!: number;
  @TimestampColumn() createdAt!: Date;
  @TimestampColumn({ nullable: true }) editedAt!: Date | null;
}
