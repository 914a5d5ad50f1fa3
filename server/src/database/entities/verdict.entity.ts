import type { VoteValue } from '@upwell/contract';
import { Column, Entity, PrimaryColumn } from 'typeorm';

/** What a member did with an answer in Quick vote. 0 is a skip. */
@Entity('verdicts')
export class VerdictEntity {
  @PrimaryColumn('uuid') memberId!: string;
  @PrimaryColumn('uuid') answerId!: string;
  @Column('uuid') orgId!: string;
  @Column('smallint') value!: VoteValue;
}
