import { Column, Entity, PrimaryGeneratedColumn } from 'typeorm';
import { TimestampColumn } from './timestamp-column.js';

@Entity('sessions')
export class SessionEntity {
  @PrimaryGeneratedColumn('uuid') id!: string;
  @Column('uuid') memberId!: string;
  @Column('text') tokenHash!: string;
  @TimestampColumn() tokenExpiresAt!: Date;
}
