import type { Role } from '@upwell/contract';
import { Column, Entity, PrimaryGeneratedColumn } from 'typeorm';
import { TimestampColumn } from './timestamp-column.js';

@Entity('members')
export class MemberEntity {
  @PrimaryGeneratedColumn('uuid') id!: string;
  @Column('uuid') orgId!: string;
  @Column('text') displayName!: string;
  @Column('text') email!: string;
  /** `buildSearchText(displayName, email)`. */
  @Column('text') searchText!: string;
  @Column('text') role!: Role;
  @Column('boolean') pushOptIn!: boolean;
  @Column('boolean') emailOptIn!: boolean;
  @Column('text', { nullable: true, select: false }) passwordHash!: string | null;
  @TimestampColumn() createdAt!: Date;
  @TimestampColumn({ nullable: true }) deactivatedAt!: Date | null;
}
