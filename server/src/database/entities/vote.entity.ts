import type { VoteDirection } from '@upwell/contract';
import { Column, Entity, PrimaryGeneratedColumn } from 'typeorm';
import { TimestampColumn } from './timestamp-column.js';

@Entity('votes')
export class VoteEntity {
  @PrimaryGeneratedColumn('uuid') id!: string;
  @Column('uuid') orgId!: string;
  @Column('uuid') answerId!: string;
  @Column('uuid') voterId!: string;
  @Column('smallint') value!: VoteDirection;
  @TimestampColumn() createdAt!: Date;
}
